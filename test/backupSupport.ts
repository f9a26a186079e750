import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { BackupError } from '@/backup/BackupError';
import type { TaskOptions } from '@/backup/checkpoint';
import { createBackup } from '@/backup/createBackup';
import { openBackup } from '@/backup/openBackup';
import { restoreBackup } from '@/backup/restoreBackup';
import { loadSampleBench } from '@/domain/commands/sampleBench';
import { createEmptyLedger } from '@/domain/ledger';
import { STEP_KINDS, type Ledger } from '@/domain/schema';

import { createFakeId } from '../dev/fakes/createFakeId';
import { createFakeDevice, DEFAULT_LOCALE } from '../dev/fakes/fakeDevice';
import { createFakeFiles } from '../dev/fakes/fakeFiles';
import { createFakeJpeg, createFakePhotoStorage } from '../dev/fakes/fakePhotoStorage';

export const BACKUP_TIME = new Date('2027-01-11T09:30:00.000Z');

export function readFixture(path: string): Uint8Array {
  return new Uint8Array(readFileSync(join(__dirname, 'fixtures', path)));
}

export function createSampleLedger(): Ledger {
  const context = { now: BACKUP_TIME, createId: createFakeId };
  const result = loadSampleBench(createEmptyLedger(DEFAULT_LOCALE), undefined, context);
  if (!result.ok) throw new Error(`loadSampleBench failed with ${result.error.code}`);
  return result.ledger;
}

/** Gives the first piece a cover photo and a photo on each step, named `<prefix>-<position>`. */
export function attachSixPhotos(ledger: Ledger, prefix = 'photo'): Ledger {
  const [repair, ...otherRepairs] = ledger.repairs;
  const piece = { ...repair.piece, coverPhotoUri: `photos/${prefix}-cover.jpg` };
  const steps = { ...repair.steps };
  for (const kind of STEP_KINDS) {
    steps[kind] = { ...steps[kind], photoUri: `photos/${prefix}-${kind}.jpg` };
  }
  return { ...ledger, repairs: [{ ...repair, piece, steps }, ...otherRepairs] };
}

/** The files for `attachSixPhotos`. The cover contains a zip data descriptor's signature. */
export function createSixPhotos(prefix = 'photo', content = prefix): Map<string, Uint8Array> {
  return new Map([
    [`photos/${prefix}-cover.jpg`, createFakeJpeg(`${content} \x50\x4b\x07\x08 cover`)],
    ...STEP_KINDS.map(
      (kind) => [`photos/${prefix}-${kind}.jpg`, createFakeJpeg(`${content} ${kind}`)] as const,
    ),
  ]);
}

/** The services that backup and restore use, with `photos` already stored. */
export function createBackupServices(photos = new Map<string, Uint8Array>()) {
  const photoStorage = createFakePhotoStorage();
  for (const [path, bytes] of photos) photoStorage.files.set(path, bytes);
  return { photoStorage, files: createFakeFiles(), device: createFakeDevice() };
}

export type BackupServices = ReturnType<typeof createBackupServices>;

export async function createArchive(ledger: Ledger, photos?: Map<string, Uint8Array>) {
  const services = createBackupServices(photos);
  await (await createBackup(ledger, BACKUP_TIME, services)).file.share();
  return services.files.sharedFiles[0].bytes;
}

export async function openArchive(
  archive: Uint8Array,
  services = createBackupServices(),
  options?: TaskOptions,
) {
  services.files.setNextPickedFile(archive);
  return openBackup((await services.files.pickFile())!, services.photoStorage, options);
}

export async function restoreArchive(archive: Uint8Array, services = createBackupServices()) {
  const backup = await openArchive(archive, services);
  const commitLedger = jest.fn(async (_ledger: Ledger) => {});
  await restoreBackup(backup, { ...services, trackingAsked: false, commitLedger });
  return {
    ledger: commitLedger.mock.calls[0][0],
    photos: services.photoStorage.files,
    missingPhotoCount: backup.missingPhotoCount,
  };
}

/** The problem that `task` is refused with, or undefined if it succeeds. */
export async function getProblem(task: Promise<unknown>) {
  try {
    await task;
    return undefined;
  } catch (error) {
    if (error instanceof BackupError) return error.problem;
    throw error;
  }
}
