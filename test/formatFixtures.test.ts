/** The files under fixtures/format-v* are what released versions wrote. Never regenerate them. */
import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { FORMAT_VERSION } from '@/domain/collections';
import { calculateRepairCost } from '@/domain/cost';
import { createEmptyLedger } from '@/domain/ledger';
import type { Ledger } from '@/domain/schema';
import { createPagedRepository } from '@/storage/pagedRepository';

import { DEFAULT_LOCALE } from '../dev/fakes/fakeDevice';
import { createMemoryStorage } from '../dev/fakes/memoryStorage';
import { readFixture, restoreArchive } from './backupSupport';

async function loadStoredFixture(path: string): Promise<Ledger> {
  const entries = Object.entries<string>(JSON.parse(new TextDecoder().decode(readFixture(path))));
  const repository = createPagedRepository(createMemoryStorage(entries));
  const result = await repository.loadLedger(createEmptyLedger(DEFAULT_LOCALE));
  if (result.status !== 'loaded') throw new Error(`${path} loaded as ${JSON.stringify(result)}`);
  return result.ledger;
}

function summarizeLedger({ repairs, jars, settings }: Ledger) {
  return {
    names: repairs.map(({ piece }) => piece.name),
    totals: repairs.map((repair) => calculateRepairCost(repair, settings).total),
    stocks: jars.map((jar) => jar.stock),
  };
}

test('each format version has a fixture directory', () => {
  const expectedNames = Array.from(
    { length: FORMAT_VERSION },
    (_, index) => `format-v${index + 1}`,
  );

  expect(readdirSync(join(__dirname, 'fixtures'))).toEqual(expect.arrayContaining(expectedNames));
});

describe('format version 1', () => {
  const expectedSummary = {
    names: ['藍の大皿', 'Celadon tea bowl', 'Plum bud vase'],
    totals: [98.9, 90.32, 0],
    stocks: [23.6, 0.25, 1.95, 10],
  };

  test('its stored keys load', async () => {
    const ledger = await loadStoredFixture('format-v1/storage.json');

    expect(summarizeLedger(ledger)).toEqual(expectedSummary);
  });

  test('its backup restores with every photo', async () => {
    const { ledger, photos } = await restoreArchive(readFixture('format-v1/backup.zip'));

    expect(summarizeLedger(ledger)).toEqual(expectedSummary);
    expect(photos.size).toBe(6);
  });
});
