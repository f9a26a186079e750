import { unzipSync } from 'fflate';

import type { Ledger } from '@/domain/schema';

import {
  attachSixPhotos,
  BACKUP_TIME,
  createArchive,
  createBackupServices,
  createSampleLedger,
  createSixPhotos,
  getProblem,
} from '../../test/backupSupport';
import { createBackup } from './createBackup';
import { BACKUP_LIMITS } from './limits';

const ledger = attachSixPhotos(createSampleLedger());

test('the archive holds ledger.json and every photo, as another zip reader sees it', async () => {
  const { 'ledger.json': json, ...photos } = unzipSync(
    await createArchive(ledger, createSixPhotos()),
  );

  expect(JSON.parse(new TextDecoder().decode(json))).toMatchObject({
    formatVersion: 1,
    createdAt: '2027-01-11T09:30:00.000Z',
    pieces: ledger.repairs.map((repair) => repair.piece),
  });
  expect(photos).toEqual(Object.fromEntries(createSixPhotos()));
});

test('the file is named after the local date and time', async () => {
  const services = createBackupServices();

  await (await createBackup(ledger, BACKUP_TIME, services)).file.share();

  expect(services.files.sharedFiles[0].name).toBe('Kintsugi backup 2027-01-11 1030.zip');
});

test('a photo that the phone no longer has is skipped and counted', async () => {
  const services = createBackupServices(createSixPhotos());
  services.photoStorage.files.delete('photos/photo-bind.jpg');

  expect(await createBackup(ledger, BACKUP_TIME, services)).toMatchObject({
    photoCount: 5,
    missingPhotoCount: 1,
  });
});

test('each photo is written before the next one is read', async () => {
  const photos = createSixPhotos();
  const services = createBackupServices(photos);
  const write = jest.fn();
  const output = { ...services.files.createOutputFile('Backup', 'zip'), write };
  jest.spyOn(services.files, 'createOutputFile').mockReturnValue(output);
  const writtenCountsAtRead: number[] = [];
  jest.spyOn(services.photoStorage, 'readPhoto').mockImplementation(async (path) => {
    const chunks = write.mock.calls.flat();
    writtenCountsAtRead.push([...photos.values()].filter((bytes) => chunks.includes(bytes)).length);
    return photos.get(path)!;
  });

  await createBackup(ledger, BACKUP_TIME, services);

  expect(writtenCountsAtRead).toEqual([0, 1, 2, 3, 4, 5]);
});

test('an abort leaves no file', async () => {
  const services = createBackupServices();
  const controller = new AbortController();
  jest.spyOn(services.photoStorage, 'readPhoto').mockImplementation(async () => {
    controller.abort();
    return null;
  });

  const task = createBackup(ledger, BACKUP_TIME, services, { signal: controller.signal });

  await expect(task).rejects.toThrow('aborted');
  expect(services.files.getOpenFileCount()).toBe(0);
});

test('a failed write rejects and leaves no file', async () => {
  const services = createBackupServices();
  services.files.failNext('write');

  await expect(createBackup(ledger, BACKUP_TIME, services)).rejects.toThrow('write failure');
  expect(services.files.getOpenFileCount()).toBe(0);
});

describe('it refuses what restore would refuse:', () => {
  test('stock that differs from its history', async () => {
    const [jar, ...otherJars] = ledger.jars;
    const invalidLedger: Ledger = { ...ledger, jars: [{ ...jar, stock: 999 }, ...otherJars] };

    expect(await getProblem(createArchive(invalidLedger))).toEqual({
      code: 'stockMismatch',
      jarLabel: jar.label,
    });
  });

  test('a photo over the limit', async () => {
    const photos = new Map([
      ['photos/photo-cover.jpg', new Uint8Array(BACKUP_LIMITS.photoBytes + 1)],
    ]);

    expect(await getProblem(createArchive(ledger, photos))).toEqual({
      code: 'limitExceeded',
      limit: 'photoBytes',
    });
  });

  test.each(['archiveBytes', 'ledgerBytes', 'entryCount'] as const)(
    '%s over the limit',
    async (limit) => {
      const replacement = jest.replaceProperty(BACKUP_LIMITS as Record<string, number>, limit, 6);
      const problem = await getProblem(createArchive(ledger));
      replacement.restore();

      expect(problem).toEqual({ code: 'limitExceeded', limit });
    },
  );
});
