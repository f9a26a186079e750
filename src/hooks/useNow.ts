import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useEffect, useState } from 'react';

import { isDue, listOpenCures } from '@/domain/curing';
import { useLedger } from '@/state/LedgerStoreContext';

import { useForegroundListener } from './useForegroundListener';

const REFRESH_INTERVAL_MS = 60_000;

/** The time, refreshed each minute, at midnight, on foreground and the moment a cure falls due. */
export function useNow(): Date {
  const [now, setNow] = useState(() => new Date());
  const nextDueAt = useLedger(
    ({ repairs }) => listOpenCures(repairs).find((cure) => !isDue(cure.dueAt, now))?.dueAt,
  );

  useEffect(() => {
    const refreshTime = Math.min(
      now.getTime() + REFRESH_INTERVAL_MS,
      startOfTomorrow().getTime(),
      nextDueAt === undefined ? Infinity : Date.parse(nextDueAt),
    );
    const timer = setTimeout(() => setNow(new Date()), Math.max(0, refreshTime - Date.now()));
    return () => clearTimeout(timer);
  }, [now, nextDueAt]);
  useForegroundListener(() => setNow(new Date()));

  return now;
}
