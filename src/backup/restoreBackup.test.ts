import { createEmptyLedger, listLedgerPhotoPaths } from '@/domain/ledger';
import type { Ledger } from '@/domain/schema';
import { createPagedRepository } from '@/storage/pagedRepository';

import { DEFAULT_LOCALE } from '../../dev/fakes/fakeDevice';
import { createMemoryStorage } from '../../dev/fakes/memoryStorage';
import {
  attachSixPhotos,
  BACKUP_TIME,
  createArchive,
  createBackupServices,
  createSampleLedger,
  createSixPhotos,
  openArchive,
  restoreArchive,
} from '../../test/backupSupport';
import { restoreBackup } from './restoreBackup';

const ledger = attachSixPhotos(createSampleLedger());
const photos = createSixPhotos();
let archive: Uint8Array;

beforeAll(async () => {
  archive = await createArchive(ledger, photos);
});

function listPhotoContents(photoLedger: Ledger, files: Map<string, Uint8Array>) {
  return listLedgerPhotoPaths(photoLedger).map((path) => files.get(path));
}

test('a wiped phone gets an equal ledger and six identical photos', async () => {
  const restored = await restoreArchive(archive);

  expect(restored.ledger).toEqual({
    ...ledger,
    settings: { ...ledger.settings, lastBackupAt: BACKUP_TIME.toISOString() },
  });
  expect(restored.photos).toEqual(photos);
  expect(Buffer.from(restored.photos.get('photos/photo-cover.jpg')!).toString('hex')).toContain(
    '504b0708',
  );
});

test("this phone's trackingAsked is kept", async () => {
  const settings = { ...ledger.settings, trackingAsked: true };

  const restored = await restoreArchive(await createArchive({ ...ledger, settings }));

  expect(restored.ledger.settings.trackingAsked).toBe(false);
});

test('an identical stored photo is reused', async () => {
  const restored = await restoreArchive(archive, createBackupServices(photos));

  expect(restored.photos).toEqual(photos);
});

test('a different stored photo is kept, and the incoming one gets a new path', async () => {
  const storedPhotos = createSixPhotos('photo', 'other');

  const restored = await restoreArchive(archive, createBackupServices(storedPhotos));

  expect(listPhotoContents(ledger, restored.photos)).toEqual([...storedPhotos.values()]);
  expect(listPhotoContents(restored.ledger, restored.photos)).toEqual([...photos.values()]);
});

describe('an interrupted restore', () => {
  // The same paths with other contents, so that an overwritten photo would be noticed.
  const currentLedger = attachSixPhotos(createSampleLedger());
  const currentPhotos = createSixPhotos('photo', 'current');
  // Six photos, then the pages, then the manifest, whose write is the commit.
  const WRITE_INDEXES_BEFORE_COMMIT = [0, 1, 2, 3, 4, 5, 6, 7];

  /** Restores until write `writeIndex`, runs `interrupt` before it, then loads as a launch does. */
  async function restoreUntil(
    writeIndex: number,
    interrupt: (controller: AbortController, kill: () => Promise<never>) => unknown,
  ) {
    const services = createBackupServices(currentPhotos);
    const storage = createMemoryStorage();
    const repository = createPagedRepository(storage);
    await repository.loadLedger(currentLedger);
    await repository.saveLedger(currentLedger);
    const backup = await openArchive(archive, services);

    await new Promise((finish) => {
      const controller = new AbortController();
      // A killed process runs no cleanup, as with a promise that never settles.
      const kill = () => new Promise<never>(() => finish(undefined));
      let writeCount = 0;
      function intercept<Name extends string>(target: Record<Name, Function>, name: Name) {
        const write = target[name];
        target[name] = async (...parameters: unknown[]) => {
          if (writeCount++ === writeIndex) await interrupt(controller, kill);
          return write(...parameters);
        };
      }
      intercept(services.photoStorage, 'writePhoto');
      for (const name of ['multiSet', 'setItem', 'multiRemove'] as const) intercept(storage, name);
      const target = { ...services, trackingAsked: false, commitLedger: repository.replaceLedger };
      restoreBackup(backup, target, { signal: controller.signal }).then(finish, finish);
    });

    const result = await createPagedRepository(storage).loadLedger(
      createEmptyLedger(DEFAULT_LOCALE),
    );
    if (result.status !== 'loaded') throw new Error(`The ledger loaded as ${result.status}`);
    return { ledger: result.ledger, photos: services.photoStorage.files };
  }

  test.each(WRITE_INDEXES_BEFORE_COMMIT)('changes nothing when write %i fails', async (index) => {
    const result = await restoreUntil(index, () => Promise.reject(new Error('Disk full')));

    expect(result).toEqual({ ledger: currentLedger, photos: currentPhotos });
  });

  test.each([0, 1, 2, 3, 4, 5])('changes nothing when aborted at photo %i', async (index) => {
    const result = await restoreUntil(index, (controller) => controller.abort());

    expect(result).toEqual({ ledger: currentLedger, photos: currentPhotos });
  });

  test.each(WRITE_INDEXES_BEFORE_COMMIT)(
    'leaves the current ledger and its photos when killed at write %i',
    async (index) => {
      const result = await restoreUntil(index, (_controller, kill) => kill());

      expect(result.ledger).toEqual(currentLedger);
      expect(listPhotoContents(result.ledger, result.photos)).toEqual([...currentPhotos.values()]);
    },
  );

  test('leaves the restored ledger and its photos when killed after the commit', async () => {
    const result = await restoreUntil(8, (_controller, kill) => kill());

    expect(result.ledger.repairs[0].piece.id).toBe(ledger.repairs[0].piece.id);
    expect(listPhotoContents(result.ledger, result.photos)).toEqual([...photos.values()]);
  });
});
