import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Ledger } from '@/domain/schema';
import type { PhotoStorage } from '@/services/photos';
import type { Services } from '@/services/services';
import { createDraftStorage } from '@/storage/draftStorage';
import type { LedgerRepository } from '@/storage/ledgerRepository';
import { createPagedRepository } from '@/storage/pagedRepository';

import { createFakeRepository } from '../fakes/fakeRepository';
import { createMemoryStorage } from '../fakes/memoryStorage';
import { generateLedger } from '../fixtures/generateLedger';
import { createNamedFixture } from '../fixtures/namedFixtures';
import { PHOTO_SUBJECTS } from '../fixtures/photoFixtures';
import { createBrowserPhotoStorage, encodePhoto } from './browserPhotoStorage';
import { drawPhoto } from './drawPhoto';
import type { PreviewParameters } from './parameters';

function createInitialLedger({ fixture, pieceCount, seed }: PreviewParameters): Ledger | undefined {
  const now = new Date();
  if (fixture !== undefined) return createNamedFixture(fixture, now);
  if (pieceCount !== undefined) return generateLedger({ pieceCount, seed, now });
  return undefined;
}

/** Null when the parameters ask for no particular stored state. */
async function createMemoryRepository(
  parameters: PreviewParameters,
): Promise<LedgerRepository | null> {
  const ledger = createInitialLedger(parameters);
  if (parameters.storage !== undefined) {
    const repository = createFakeRepository(ledger);
    repository.setLoadFailure(parameters.storage === 'newer' ? 'unsupportedVersion' : 'unreadable');
    return repository;
  }
  if (ledger === undefined) return null;
  const storage = createMemoryStorage();
  await createPagedRepository(storage).replaceLedger(ledger);
  // A second instance has nothing cached, so the app parses the pages as it does on a phone.
  return createPagedRepository(storage);
}

async function writeFixturePhotos(photoStorage: PhotoStorage): Promise<void> {
  for (const [photoPath, subject] of Object.entries(PHOTO_SUBJECTS)) {
    const photo = await encodePhoto(drawPhoto(subject));
    await photoStorage.writePhoto(photoPath, new Uint8Array(await photo.arrayBuffer()));
  }
}

async function rejectWrite(): Promise<never> {
  throw new Error('Simulated write failure (failWrites=1)');
}

export async function createPreviewStorage(
  parameters: PreviewParameters,
): Promise<Pick<Services, 'repository' | 'draftStorage' | 'photoStorage'>> {
  const memoryRepository = await createMemoryRepository(parameters);
  const repository = memoryRepository ?? createPagedRepository(AsyncStorage);
  // An in-memory ledger must not see the persistent photos: the launch would delete them as unused.
  const isPersistent = memoryRepository === null;
  const photoStorage = await createBrowserPhotoStorage(isPersistent);
  if (parameters.fixture === 'photos') await writeFixturePhotos(photoStorage);
  return {
    repository: parameters.failWrites
      ? { ...repository, saveLedger: rejectWrite, replaceLedger: rejectWrite }
      : repository,
    draftStorage: createDraftStorage(isPersistent ? AsyncStorage : createMemoryStorage()),
    photoStorage,
  };
}
