import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Ledger } from '@/domain/schema';

import type { LedgerState, LedgerStore } from './ledgerStore';

export const LedgerStoreContext = createContext<LedgerStore | null>(null);

export function useLedgerStore(): LedgerStore {
  const store = use(LedgerStoreContext);
  if (store === null) throw new Error('useLedgerStore requires a LedgerStoreContext provider');
  return store;
}

/** `selector` must return a primitive or an object whose identity is stable. */
export function useLedgerState<Value>(selector: (state: LedgerState) => Value): Value {
  return useStore(useLedgerStore().state, selector);
}

export function useLedger<Value>(selector: (ledger: Ledger) => Value): Value {
  return useLedgerState((state) => selector(state.ledger));
}
