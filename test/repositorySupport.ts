import { createEmptyLedger } from '@/domain/ledger';
import type { Ledger } from '@/domain/schema';
import type { KeyValueStorage } from '@/storage/keyValueStorage';
import { createPagedRepository } from '@/storage/pagedRepository';

import { DEFAULT_LOCALE } from '../dev/fakes/fakeDevice';

export const EMPTY_LEDGER = createEmptyLedger(DEFAULT_LOCALE);

/** Loads `storage` through a new repository, as a launch does. Throws unless it is readable. */
export async function openRepository(storage: KeyValueStorage) {
  const repository = createPagedRepository(storage);
  const result = await repository.loadLedger(EMPTY_LEDGER);
  if (result.status !== 'loaded') throw new Error(`Load failed: ${JSON.stringify(result)}`);
  return { repository, ledger: result.ledger, isFirstLaunch: result.isFirstLaunch };
}

export async function loadStoredLedger(storage: KeyValueStorage) {
  return (await openRepository(storage)).ledger;
}

export async function storeLedger(storage: KeyValueStorage, ledger: Ledger) {
  const { repository } = await openRepository(storage);
  await repository.saveLedger(ledger);
  return repository;
}
