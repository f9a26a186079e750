import { assembleLedger, collectionsSchema, flattenLedger } from '@/domain/collections';
import { LIMITS } from '@/domain/limits';
import { STEP_KINDS, type Ledger } from '@/domain/schema';

import { createMemoryStorage, type MemoryStorage } from '../../dev/fakes/memoryStorage';
import { createLedgerFixture, LedgerFixture, type StepChanges } from '../../test/ledgerFixture';
import {
  EMPTY_LEDGER,
  loadStoredLedger,
  openRepository,
  storeLedger,
} from '../../test/repositorySupport';
import { MANIFEST_KEY } from './manifest';
import { createPagedRepository } from './pagedRepository';

const ANDROID_READ_LIMIT_BYTES = 2_000_000;

function createBench(pieceCount: number, stepChanges: StepChanges = { lines: [['gold', 0.1]] }) {
  let fixture = createLedgerFixture().addJar('gold', { stock: 1000 });
  for (let index = 0; index < pieceCount; index += 1) {
    const pieceId = `piece-${index}`;
    fixture = fixture.addPiece(pieceId);
    for (const stepKind of STEP_KINDS) fixture = fixture.saveStep(pieceId, stepKind, stepChanges);
  }
  return fixture;
}

const bench = createBench(1);

async function createStorage(ledger: Ledger = bench.ledger) {
  const storage = createMemoryStorage();
  await storeLedger(storage, ledger);
  return storage;
}

function findPageKey({ entries }: MemoryStorage, collectionName: string) {
  return [...entries.keys()].find((key) => key.startsWith(`ledger:${collectionName}:`))!;
}

describe('loading', () => {
  it('reports the first launch once', async () => {
    const storage = createMemoryStorage();
    expect(await openRepository(storage)).toMatchObject({ isFirstLaunch: true });
    expect(await openRepository(storage)).toMatchObject({ isFirstLaunch: false });
  });

  it('returns what was saved', async () => {
    expect(await loadStoredLedger(await createStorage())).toEqual(bench.ledger);
  });

  it('succeeds on Retry after a read error', async () => {
    const storage = await createStorage();
    const repository = createPagedRepository(storage);
    jest.spyOn(storage, 'multiGet').mockRejectedValueOnce(new Error('Simulated read failure'));
    expect((await repository.loadLedger(EMPTY_LEDGER)).status).toBe('unreadable');
    expect(await repository.loadLedger(EMPTY_LEDGER)).toMatchObject({ ledger: bench.ledger });
  });
});

describe('saving', () => {
  it('leaves one page of each collection and the manifest, however often it runs', async () => {
    const storage = createMemoryStorage();
    const repository = await storeLedger(storage, bench.ledger);
    for (const quantity of [0.2, 0.3]) {
      const { ledger } = bench.saveStep('piece-0', 'fill', { lines: [['gold', quantity]] });
      await repository.saveLedger(ledger);
    }
    expect(storage.entries.size).toBe(7);
  });

  it('leaves keys that are not the ledger alone', async () => {
    const storage = createMemoryStorage([['formDraft', '{}']]);
    await storeLedger(storage, bench.ledger);
    expect(storage.entries.get('formDraft')).toBe('{}');
  });

  it.each([1, 200])('writes four pages for a material line among %d pieces', async (pieceCount) => {
    const storage = await createStorage(createBench(pieceCount).ledger);
    const { repository, ledger } = await openRepository(storage);
    const multiSet = jest.spyOn(storage, 'multiSet');
    await repository.saveLedger(
      new LedgerFixture(ledger).saveStep('piece-0', 'fill', { lines: [['gold', 0.2]] }).ledger,
    );
    expect(multiSet.mock.calls.flatMap(([entries]) => entries)).toHaveLength(4);
  });

  it('is refused before a load', async () => {
    const repository = createPagedRepository(await createStorage());
    await expect(repository.saveLedger(EMPTY_LEDGER)).rejects.toThrow(/loadLedger/);
  });
});

describe.each<[string, string, (storage: MemoryStorage) => unknown]>([
  ['no manifest', 'unreadable', ({ entries }) => entries.delete(MANIFEST_KEY)],
  ['a truncated manifest', 'unreadable', ({ entries }) => entries.set(MANIFEST_KEY, '{"form')],
  ['no page', 'unreadable', (storage) => storage.entries.delete(findPageKey(storage, 'steps'))],
  [
    'a truncated page',
    'unreadable',
    (storage) => storage.entries.set(findPageKey(storage, 'pieces'), '[{"id'),
  ],
  [
    'an invalid row',
    'unreadable',
    (storage) => storage.entries.set(findPageKey(storage, 'settings'), '[{"hourlyWage":-1}]'),
  ],
  [
    'a line whose jar is missing',
    'unreadable',
    (storage) => storage.entries.set(findPageKey(storage, 'jars'), '[]'),
  ],
  [
    'a newer format',
    'unsupportedVersion',
    ({ entries }) => entries.set(MANIFEST_KEY, '{"formatVersion":999}'),
  ],
])('stored data with %s', (_case, expectedStatus, corruptStorage) => {
  async function loadCorruptStorage() {
    const storage = await createStorage();
    corruptStorage(storage);
    const originalEntries = Object.fromEntries(storage.entries);
    const repository = createPagedRepository(storage);
    const { status } = await repository.loadLedger(EMPTY_LEDGER);
    return { storage, originalEntries, repository, status };
  }

  it(`is reported as ${expectedStatus}`, async () => {
    expect((await loadCorruptStorage()).status).toBe(expectedStatus);
  });

  it('is never overwritten by a save, and can be exported as it is', async () => {
    const { repository, originalEntries } = await loadCorruptStorage();
    await expect(repository.saveLedger(EMPTY_LEDGER)).rejects.toThrow(/loadLedger/);
    expect(await repository.readRawEntries()).toEqual(originalEntries);
  });

  it('is replaced by a restore', async () => {
    const { storage, repository } = await loadCorruptStorage();
    await repository.replaceLedger(bench.ledger);
    expect(await loadStoredLedger(storage)).toEqual(bench.ledger);
    expect(storage.entries.size).toBe(7);
  });
});

it('exports the other raw values when one cannot be read', async () => {
  const storage = await createStorage();
  jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('Simulated read failure'));
  const values = Object.values(await createPagedRepository(storage).readRawEntries());
  expect(values.filter((value) => value !== null)).toHaveLength(6);
});

describe('on Android, which cannot read a value over 2 MB', () => {
  async function reloadOnAndroid(ledger: Ledger) {
    const storage = await createStorage(ledger);
    async function getItem(key: string) {
      const value = await storage.getItem(key);
      if (Buffer.byteLength(value ?? '') > ANDROID_READ_LIMIT_BYTES) {
        throw new Error(`Value of ${key} is too big to fit into CursorWindow`);
      }
      return value;
    }
    return loadStoredLedger({
      ...storage,
      getItem,
      multiGet: (keys) => Promise.all(keys.map(async (key) => [key, await getItem(key)] as const)),
    });
  }

  /** Pads each id and lengthens each number to the most that the schema and the forms allow. */
  function maximizeRowLengths(ledger: Ledger) {
    const json = JSON.stringify(flattenLedger(ledger), (key, value) => {
      if (typeof value === 'string' && /^id$|Id$/.test(key)) return value.padEnd(64, '_');
      if (key === 'reminderId') return '_'.repeat(64);
      return key === 'quantity' || key === 'unitPriceAtSave' ? 1.2345678901234567e-6 : value;
    });
    return assembleLedger(collectionsSchema.parse(JSON.parse(json)));
  }

  it('loads 200 pieces with full Japanese notes', async () => {
    const { ledger } = createBench(200, { notes: '金継ぎ漆'.repeat(500) });
    expect(await reloadOnAndroid(ledger)).toEqual(ledger);
  });

  it('loads the largest pages that the limits allow', async () => {
    const cure = { curingStart: '2027-01-11T09:00:00.000Z', curingDays: LIMITS.curingDays };
    const { ledger } = createBench(41, {
      ...cure,
      action: 'markDone',
      // JSON escapes a control character as six bytes, more than any other code point takes.
      notes: '\u0001'.repeat(LIMITS.notesLength),
      photoUri: `photos/${'a'.repeat(64)}.jpg`,
      completedCures: Array(LIMITS.completedCuresPerStep).fill(cure),
      lines: Array(LIMITS.materialLinesPerStep).fill(['gold', 0.1]),
    });
    const largestLedger = maximizeRowLengths(ledger);
    expect(await reloadOnAndroid(largestLedger)).toEqual(largestLedger);
  });
});
