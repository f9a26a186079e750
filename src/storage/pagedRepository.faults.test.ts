import { deletePiece } from '@/domain/commands/pieces';

import { createLedgerFixture, LedgerFixture } from '../../test/ledgerFixture';
import { IosAsyncStorage, type FaultKind } from '../../test/mocks/iosAsyncStorage';
import {
  EMPTY_LEDGER,
  loadStoredLedger,
  openRepository,
  storeLedger,
} from '../../test/repositorySupport';
import { MANIFEST_KEY } from './manifest';
import { createPagedRepository } from './pagedRepository';

type Edit = (fixture: LedgerFixture) => LedgerFixture;

/** 25 pieces, which is more than one page. */
let bench = createLedgerFixture().addJar('gold', { stock: 10 });
for (let index = 0; index < 25; index += 1) {
  const pieceId = `piece-${index}`;
  bench = bench.addPiece(pieceId).saveStep(pieceId, 'powder', { lines: [['gold', 0.1]] });
}

const EDITS: Record<string, Edit> = {
  'a material line': (fixture) => fixture.saveStep('piece-3', 'fill', { lines: [['gold', 0.5]] }),
  'a new piece': (fixture) => fixture.addPiece('vase'),
  'a deletion': (fixture) => fixture.applyCommand(deletePiece, { pieceId: 'piece-0' }),
  'a setting': (fixture) => fixture.updateSettings({ hourlyWage: 20 }),
};

function isFulfilled(task: Promise<unknown>) {
  return task.then(
    () => true,
    () => false,
  );
}

async function createStoredBench() {
  const storage = new IosAsyncStorage();
  await storeLedger(storage, bench.ledger);
  return storage;
}

/** Runs `attempt` once for each of its disk writes, and once more with no write faulted. */
async function runWithEachFault<Outcome extends { storage: IosAsyncStorage }>(
  attempt: (writeIndex: number) => Promise<Outcome>,
) {
  const { writeCount } = (await attempt(Infinity)).storage;
  const writeIndexes = Array.from({ length: writeCount + 1 }, (_, index) => index);
  return Promise.all(writeIndexes.map(attempt));
}

function saveWithEachFault(kind: FaultKind, edit: Edit) {
  return runWithEachFault(async (writeIndex) => {
    const storage = await createStoredBench();
    const { repository, ledger } = await openRepository(storage);
    const newLedger = edit(new LedgerFixture(ledger)).ledger;
    storage.injectFault(kind, writeIndex);
    const isSaved = await isFulfilled(repository.saveLedger(newLedger));
    storage.clearFault();
    return { storage, repository, isSaved, expectedLedger: isSaved ? newLedger : ledger };
  });
}

describe.each(Object.entries(EDITS))('saving %s', (_name, edit) => {
  it.each(['kill', 'fail'] as const)(
    'reloads the whole old or the whole new ledger, as reported, after a %s at each write',
    async (kind) => {
      const outcomes = await saveWithEachFault(kind, edit);
      expect(new Set(outcomes.map(({ isSaved }) => isSaved))).toEqual(new Set([false, true]));
      for (const { storage, expectedLedger } of outcomes) {
        expect(await loadStoredLedger(storage.restart())).toEqual(expectedLedger);
      }
    },
  );

  it('lets no part of a failed save into the next one', async () => {
    for (const { storage, repository, expectedLedger } of await saveWithEachFault('fail', edit)) {
      const { ledger } = new LedgerFixture(expectedLedger).addJar('tin');
      await repository.saveLedger(ledger);
      expect(await loadStoredLedger(storage.restart())).toEqual(ledger);
    }
  });

  it('does not load a failed save from the read cache', async () => {
    for (const { repository, expectedLedger } of await saveWithEachFault('fail', edit)) {
      expect(await repository.loadLedger(EMPTY_LEDGER)).toMatchObject({ ledger: expectedLedger });
    }
  });

  it('removes the pages that a killed save left, at the next save', async () => {
    for (const outcome of await saveWithEachFault('kill', edit)) {
      const storage = outcome.storage.restart();
      const { repository, ledger } = await openRepository(storage);
      await repository.saveLedger(ledger);
      // Two pages each of pieces, steps and lines; jars, adjustments, settings and the manifest.
      expect(await storage.restart().getAllKeys()).toHaveLength(10);
    }
  });
});

describe.each(['kill', 'fail'] as const)('with a %s at each write', (kind) => {
  it('reloads an empty ledger or the first save after an interrupted first launch', async () => {
    const outcomes = await runWithEachFault(async (writeIndex) => {
      const storage = new IosAsyncStorage();
      storage.injectFault(kind, writeIndex);
      return { storage, isSaved: await isFulfilled(storeLedger(storage, bench.ledger)) };
    });
    for (const { storage, isSaved } of outcomes) {
      const expectedLedger = isSaved ? bench.ledger : EMPTY_LEDGER;
      expect(await loadStoredLedger(storage.restart())).toEqual(expectedLedger);
    }
  });

  it('keeps unreadable data, on Retry too, unless the restore over it succeeded', async () => {
    const outcomes = await runWithEachFault(async (writeIndex) => {
      const storage = await createStoredBench();
      await storage.setItem(MANIFEST_KEY, '{'.padEnd(1025));
      const repository = createPagedRepository(storage);
      await repository.loadLedger(EMPTY_LEDGER);
      const rawEntries = await repository.readRawEntries();
      storage.injectFault(kind, writeIndex);
      const isRestored = await isFulfilled(repository.replaceLedger(bench.ledger));
      return { storage, repository, rawEntries, isRestored };
    });
    for (const { storage, repository, rawEntries } of outcomes.filter((run) => !run.isRestored)) {
      expect((await repository.loadLedger(EMPTY_LEDGER)).status).toBe('unreadable');
      const entriesAfterRestart = await createPagedRepository(storage.restart()).readRawEntries();
      expect(entriesAfterRestart).toMatchObject(rawEntries);
    }
    for (const { storage } of outcomes.filter((run) => run.isRestored)) {
      expect(await loadStoredLedger(storage.restart())).toEqual(bench.ledger);
    }
  });
});

it.each([0, 1])('opens on Retry after write %d of the first launch failed', async (writeIndex) => {
  const storage = new IosAsyncStorage();
  const repository = createPagedRepository(storage);
  storage.injectFault('fail', writeIndex);
  await repository.loadLedger(EMPTY_LEDGER);

  await repository.loadLedger(EMPTY_LEDGER);
  await repository.saveLedger(bench.ledger);

  expect(await loadStoredLedger(storage.restart())).toEqual(bench.ledger);
});
