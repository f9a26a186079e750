import type { Ledger } from '@/domain/schema';

export type LoadResult =
  | { status: 'loaded'; ledger: Ledger; isFirstLaunch: boolean }
  | { status: 'unreadable'; cause: string }
  | { status: 'unsupportedVersion'; formatVersion: number };

export interface LedgerRepository {
  /** Never rejects. `emptyLedger` supplies the settings until the first save. */
  loadLedger(emptyLedger: Ledger): Promise<LoadResult>;
  /** Stores all of `ledger` or none of it. Rejects unless the last load succeeded. */
  saveLedger(ledger: Ledger): Promise<void>;
  /** As `saveLedger`, but also overwrites unreadable data. For a confirmed restore only. */
  replaceLedger(ledger: Ledger): Promise<void>;
  /** Every stored key with its unparsed value, or null where the value cannot be read. */
  readRawEntries(): Promise<Record<string, string | null>>;
}
