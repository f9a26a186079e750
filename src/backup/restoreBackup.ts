import type { Ledger } from '@/domain/schema';
import type { Services } from '@/services/services';

import { createCheckpoint, type TaskOptions } from './checkpoint';
import type { Backup } from './openBackup';
import { replacePhotoPaths } from './photoPaths';
import { readZipEntry } from './zip/readZipEntry';

export interface RestoreTarget extends Pick<Services, 'photoStorage' | 'device'> {
  /** Whether this phone has shown the tracking prompt, which no other phone's backup can say. */
  trackingAsked: boolean;
  /** Replaces the stored ledger atomically. Rejects only if the ledger was not replaced. */
  commitLedger(ledger: Ledger): Promise<void>;
}

function areBytesEqual(first: Uint8Array, second: Uint8Array): boolean {
  if (first.length !== second.length) return false;
  // A loop, because `every` costs a function call for each byte without a JIT.
  for (let index = 0; index < first.length; index += 1) {
    if (first[index] !== second[index]) return false;
  }
  return true;
}

/**
 * Photos are written first and never over an existing file; the ledger's commit comes last. So a
 * kill at any point leaves the old or the new ledger with all of its photos, and the launch sweep
 * deletes the others. A failure or an abort deletes what was written.
 */
export async function restoreBackup(
  backup: Backup,
  { photoStorage, device, trackingAsked, commitLedger }: RestoreTarget,
  options: TaskOptions = {},
): Promise<void> {
  const totalSize = [...backup.photoEntries.values()].reduce(
    (total, entry) => total + entry.compressedSize,
    0,
  );
  const checkpoint = createCheckpoint(options, totalSize);
  const writtenPaths: string[] = [];
  const newPaths = new Map<string, string>();
  try {
    for (const [photoPath, entry] of backup.photoEntries) {
      const bytes = await readZipEntry(backup.file, entry, checkpoint);
      const storedBytes = await photoStorage.readPhoto(photoPath);
      if (storedBytes && areBytesEqual(storedBytes, bytes)) continue;
      const destinationPath = storedBytes ? `photos/${device.createId()}.jpg` : photoPath;
      await photoStorage.writePhoto(destinationPath, bytes);
      writtenPaths.push(destinationPath);
      newPaths.set(photoPath, destinationPath);
    }
    await checkpoint();
    const settings = { ...backup.ledger.settings, trackingAsked, lastBackupAt: backup.createdAt };
    await commitLedger({ ...replacePhotoPaths(backup.ledger, newPaths), settings });
  } catch (error) {
    await Promise.allSettled(writtenPaths.map((photoPath) => photoStorage.deletePhoto(photoPath)));
    throw error;
  }
}
