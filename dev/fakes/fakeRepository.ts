import type { Ledger } from '@/domain/schema';
import type { LedgerRepository, LoadResult } from '@/storage/ledgerRepository';

const LOAD_FAILURES = {
  unreadable: { status: 'unreadable', cause: 'Simulated read failure' },
  unsupportedVersion: { status: 'unsupportedVersion', formatVersion: 999 },
} satisfies Record<string, LoadResult>;

export type LoadFailure = keyof typeof LOAD_FAILURES;

export interface FakeRepository extends LedgerRepository {
  failNextWrite(): void;
  /** Every load fails in this way until it is set to null or `replaceLedger` succeeds. */
  setLoadFailure(failure: LoadFailure | null): void;
  /** Throws if nothing is stored, which is the case only before the first load. */
  getStoredLedger(): Ledger;
}

/** Without `initialLedger`, the first load is the app's first launch. */
export function createFakeRepository(initialLedger?: Ledger): FakeRepository {
  let storedLedger = initialLedger;
  let loadFailure: LoadFailure | null = null;
  let isLoaded = false;
  let shouldFailNextWrite = false;

  function writeLedger(ledger: Ledger): void {
    if (shouldFailNextWrite) {
      shouldFailNextWrite = false;
      throw new Error('Simulated write failure');
    }
    storedLedger = ledger;
  }

  return {
    async loadLedger(emptyLedger) {
      isLoaded = loadFailure === null;
      if (loadFailure !== null) return LOAD_FAILURES[loadFailure];
      const isFirstLaunch = storedLedger === undefined;
      storedLedger ??= emptyLedger;
      return { status: 'loaded', ledger: storedLedger, isFirstLaunch };
    },
    async saveLedger(ledger) {
      if (!isLoaded) throw new Error('saveLedger requires a successful loadLedger');
      writeLedger(ledger);
    },
    async replaceLedger(ledger) {
      writeLedger(ledger);
      loadFailure = null;
      isLoaded = true;
    },
    readRawEntries: async () => ({ ledger: storedLedger ? JSON.stringify(storedLedger) : null }),
    failNextWrite() {
      shouldFailNextWrite = true;
    },
    setLoadFailure(failure) {
      loadFailure = failure;
    },
    getStoredLedger() {
      if (storedLedger === undefined) throw new Error('No ledger is stored before the first load');
      return storedLedger;
    },
  };
}
