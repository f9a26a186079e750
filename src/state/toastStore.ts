import { createContext, use } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';

export interface Toast {
  message: string;
  tone: 'success' | 'error';
  action?: { label: string; onPress: () => void };
}

interface ToastState {
  toast: Toast | null;
  /** The `performance.now()` at which `toast` appeared. */
  shownAtMs: number;
  /** Every focused screen and open sheet, in order of appearance. The last shows the toast. */
  outletIds: readonly string[];
}

export type ToastStore = StoreApi<ToastState>;

export function createToastStore(): ToastStore {
  return createStore<ToastState>(() => ({ toast: null, shownAtMs: 0, outletIds: [] }));
}

export const ToastStoreContext = createContext<ToastStore | null>(null);

export function useToastStore(): ToastStore {
  const store = use(ToastStoreContext);
  if (store === null) throw new Error('useToastStore requires a ToastStoreContext provider');
  return store;
}
