import { useLocalSearchParams } from 'expo-router';

import { findRepair } from '@/domain/ledger';
import type { Repair } from '@/domain/schema';
import { useLedger } from '@/state/LedgerStoreContext';

/** The repair that the route's `pieceId` names, or undefined if there is none. */
export function useRouteRepair(): Repair | undefined {
  const { pieceId } = useLocalSearchParams<{ pieceId: string }>();
  return useLedger((ledger) => findRepair(ledger, pieceId));
}
