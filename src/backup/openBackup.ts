import { listLedgerPhotoPaths } from '@/domain/ledger';
import type { InputFile, PickedFile } from '@/services/files';
import type { PhotoStorage } from '@/services/photos';

import { assertWithinLimit, BackupError } from './BackupError';
import { createCheckpoint, type Checkpoint, type TaskOptions } from './checkpoint';
import { decodeLedgerDocument, LEDGER_ENTRY_NAME, type LedgerDocument } from './ledgerDocument';
import { listZipEntries, type ZipEntry } from './zip/centralDirectory';
import { readZipEntry } from './zip/readZipEntry';

/** A validated backup. The caller closes `file`. */
export interface Backup extends LedgerDocument {
  file: InputFile;
  /** The intact entry of each photo, by the path that the ledger has for it. */
  photoEntries: ReadonlyMap<string, ZipEntry>;
  /** Photos that are absent from the file or damaged in it, and are not on this phone either. */
  missingPhotoCount: number;
}

/** A backup that was unzipped and zipped again has its files under one or more directories. */
function findLedgerEntry(entries: ZipEntry[]): ZipEntry {
  const [entry, otherEntry] = entries.filter(
    ({ name }) => name.split('/').at(-1) === LEDGER_ENTRY_NAME,
  );
  if (!entry) throw new BackupError({ code: 'ledgerNotFound' });
  if (otherEntry) throw new BackupError({ code: 'multipleLedgers' });
  return entry;
}

/** Entry names are only looked up: a file is written under its schema-checked ledger path. */
function findPhotoEntries(
  entries: ZipEntry[],
  rootDirectory: string,
  photoPaths: string[],
): Map<string, ZipEntry> {
  const entriesByName = new Map(entries.map((entry) => [entry.name, entry]));
  const photoEntries = new Map<string, ZipEntry>();
  let totalSize = 0;
  for (const photoPath of photoPaths) {
    const entry = entriesByName.get(rootDirectory + photoPath);
    if (!entry) continue;
    totalSize += entry.size;
    assertWithinLimit('photoBytes', entry.size);
    assertWithinLimit('archiveBytes', totalSize);
    photoEntries.set(photoPath, entry);
  }
  return photoEntries;
}

/** One damaged photo must not make years of records unrestorable, so it counts as missing. */
async function selectIntactEntries(
  file: InputFile,
  photoEntries: Map<string, ZipEntry>,
  checkpoint: Checkpoint,
): Promise<Map<string, ZipEntry>> {
  const intactEntries = new Map<string, ZipEntry>();
  for (const [photoPath, entry] of photoEntries) {
    try {
      await readZipEntry(file, entry, checkpoint);
      intactEntries.set(photoPath, entry);
    } catch (error) {
      if (!(error instanceof BackupError && error.problem.code === 'damagedZip')) throw error;
    }
  }
  return intactEntries;
}

async function validateBackup(
  file: InputFile,
  photoStorage: PhotoStorage,
  checkpoint: Checkpoint,
): Promise<Backup> {
  assertWithinLimit('archiveBytes', file.size);
  const entries = await listZipEntries(file);
  const ledgerEntry = findLedgerEntry(entries);
  assertWithinLimit('ledgerBytes', ledgerEntry.size);
  const document = decodeLedgerDocument(await readZipEntry(file, ledgerEntry, checkpoint));

  const rootDirectory = ledgerEntry.name.slice(0, -LEDGER_ENTRY_NAME.length);
  const photoPaths = listLedgerPhotoPaths(document.ledger);
  const presentEntries = findPhotoEntries(entries, rootDirectory, photoPaths);
  const photoEntries = await selectIntactEntries(file, presentEntries, checkpoint);
  const storedPaths = new Set(await photoStorage.listPhotoPaths());
  const missingPaths = photoPaths.filter(
    (photoPath) => !photoEntries.has(photoPath) && !storedPaths.has(photoPath),
  );
  await checkpoint();
  return { ...document, file, photoEntries, missingPhotoCount: missingPaths.length };
}

/** Validates the whole file and writes nothing. Rejects with a BackupError that names the cause. */
export async function openBackup(
  pickedFile: PickedFile,
  photoStorage: PhotoStorage,
  options: TaskOptions = {},
): Promise<Backup> {
  assertWithinLimit('archiveBytes', pickedFile.size ?? 0);
  const file = await pickedFile.open();
  try {
    return await validateBackup(file, photoStorage, createCheckpoint(options, file.size));
  } catch (error) {
    file.close();
    throw error;
  }
}
