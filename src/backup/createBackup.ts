import { lightFormat } from 'date-fns/lightFormat';

import { listLedgerPhotoPaths } from '@/domain/ledger';
import type { Ledger } from '@/domain/schema';
import type { ShareableFile } from '@/services/files';
import type { Services } from '@/services/services';

import { assertWithinLimit } from './BackupError';
import { createCheckpoint, type TaskOptions } from './checkpoint';
import { encodeLedgerDocument, LEDGER_ENTRY_NAME } from './ledgerDocument';
import { createZipWriter } from './zip/zipWriter';

export interface PreparedBackup {
  file: ShareableFile;
  photoCount: number;
  /** Photos that the ledger references and the phone no longer has. */
  missingPhotoCount: number;
}

/** Holds one photo in memory at a time. A failure or an abort leaves no file behind. */
export async function createBackup(
  ledger: Ledger,
  now: Date,
  { files, photoStorage }: Pick<Services, 'files' | 'photoStorage'>,
  options: TaskOptions = {},
): Promise<PreparedBackup> {
  const photoPaths = listLedgerPhotoPaths(ledger);
  const checkpoint = createCheckpoint(options, photoPaths.length);
  await checkpoint();
  assertWithinLimit('entryCount', photoPaths.length + 1);
  const ledgerBytes = encodeLedgerDocument({ createdAt: now.toISOString(), ledger });
  assertWithinLimit('ledgerBytes', ledgerBytes.length);

  const baseName = `Kintsugi backup ${lightFormat(now, 'yyyy-MM-dd HHmm')}`;
  const output = files.createOutputFile(baseName, 'zip');
  let archiveSize = 0;
  const zip = createZipWriter((bytes) => {
    archiveSize += bytes.length;
    assertWithinLimit('archiveBytes', archiveSize);
    output.write(bytes);
  }, checkpoint);

  try {
    await zip.addEntry(LEDGER_ENTRY_NAME, ledgerBytes);
    let photoCount = 0;
    for (const photoPath of photoPaths) {
      const bytes = await photoStorage.readPhoto(photoPath);
      await checkpoint(1);
      if (bytes === null) continue;
      assertWithinLimit('photoBytes', bytes.length);
      await zip.addEntry(photoPath, bytes);
      photoCount += 1;
    }
    await checkpoint();
    zip.end();
    return { file: output.finish(), photoCount, missingPhotoCount: photoPaths.length - photoCount };
  } catch (error) {
    output.discard();
    throw error;
  }
}
