import { useRouter } from 'expo-router';
import { useEffect } from 'react';

import { listSteps } from '@/domain/ledger';
import { useForegroundListener } from '@/hooks/useForegroundListener';
import { useServices } from '@/services/ServicesContext';
import { useLedgerStore } from '@/state/LedgerStoreContext';

/** Reconciles reminders on each return to the foreground, and opens the step of a tapped one. */
export function useReminderEvents(): void {
  const router = useRouter();
  const { reminders } = useServices();
  const store = useLedgerStore();

  useForegroundListener(() => void store.syncReminders());

  useEffect(
    () =>
      reminders.addTapListener((reminderId) => {
        const steps = store.state.getState().ledger.repairs.flatMap(listSteps);
        const step = steps.find((candidate) => candidate.reminderId === reminderId);
        if (step) router.navigate(`/piece/${step.pieceId}/step/${step.kind}`);
      }),
    [reminders, router, store],
  );
}
