/**
 * Lists a zip's entries from its central directory. Field offsets are those of PKWARE's APPNOTE,
 * sections 4.3.12 to 4.3.16 and 4.5.3. docs/data-formats.md says why no library does this here.
 */
import type { InputFile } from '@/services/files';

import { assertWithinLimit, BackupError } from '../BackupError';

export const LOCAL_HEADER_SIGNATURE = 0x04034b50;
const CENTRAL_HEADER_SIGNATURE = 0x02014b50;
const END_RECORD_SIGNATURE = 0x06054b50;
const ZIP64_LOCATOR_SIGNATURE = 0x07064b50;

const CENTRAL_HEADER_SIZE = 46;
const END_RECORD_SIZE = 22;
const ZIP64_LOCATOR_SIZE = 20;
const ZIP64_END_RECORD_SIZE = 56;
const MAXIMUM_COMMENT_SIZE = 0xffff;
/** Bounds memory. Real archives need about 150 bytes for each entry. */
const MAXIMUM_DIRECTORY_SIZE = 50_000_000;

const ZIP64_EXTRA_FIELD_ID = 1;
const ZIP64_PLACEHOLDER = 0xffffffff;

export interface ZipEntry {
  /** With `/` as the separator, also where the archive has `\`. */
  name: string;
  isEncrypted: boolean;
  compressionMethod: number;
  crc32: number;
  size: number;
  compressedSize: number;
  headerOffset: number;
}

interface DirectoryLocation {
  entryCount: number;
  size: number;
  offset: number;
}

/** Reads exactly `length` bytes, or rejects with `damagedZip`. */
export async function readRange(
  file: InputFile,
  offset: number,
  length: number,
): Promise<DataView> {
  if (offset + length > file.size) throw new BackupError({ code: 'damagedZip' });
  const bytes = await file.read(offset, length);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

function getUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

async function findEndRecordOffset(file: InputFile): Promise<number> {
  const tailOffset = Math.max(0, file.size - END_RECORD_SIZE - MAXIMUM_COMMENT_SIZE);
  const tail = await readRange(file, tailOffset, file.size - tailOffset);
  for (let index = tail.byteLength - END_RECORD_SIZE; index >= 0; index -= 1) {
    // The signature alone can occur inside a photo; a real record's comment ends the file.
    const isEndRecord =
      tail.getUint32(index, true) === END_RECORD_SIGNATURE &&
      index + END_RECORD_SIZE + tail.getUint16(index + 20, true) === tail.byteLength;
    if (isEndRecord) return tailOffset + index;
  }
  const startsAsZip =
    file.size >= 4 && (await readRange(file, 0, 4)).getUint32(0, true) === LOCAL_HEADER_SIGNATURE;
  throw new BackupError({ code: startsAsZip ? 'truncatedZip' : 'notZip' });
}

async function locateDirectory(file: InputFile): Promise<DirectoryLocation> {
  const endOffset = await findEndRecordOffset(file);
  const locator = await readRange(
    file,
    Math.max(0, endOffset - ZIP64_LOCATOR_SIZE),
    ZIP64_LOCATOR_SIZE,
  );
  if (locator.getUint32(0, true) === ZIP64_LOCATOR_SIGNATURE) {
    const record = await readRange(file, getUint64(locator, 8), ZIP64_END_RECORD_SIZE);
    return {
      entryCount: getUint64(record, 32),
      size: getUint64(record, 40),
      offset: getUint64(record, 48),
    };
  }
  const record = await readRange(file, endOffset, END_RECORD_SIZE);
  return {
    entryCount: record.getUint16(10, true),
    size: record.getUint32(12, true),
    offset: record.getUint32(16, true),
  };
}

/** The zip64 extra field holds, in this order, each value that is a placeholder in the header. */
function applyZip64Field(entry: ZipEntry, directory: DataView, extraOffset: number): void {
  const placeholderKeys = (['size', 'compressedSize', 'headerOffset'] as const).filter(
    (key) => entry[key] === ZIP64_PLACEHOLDER,
  );
  if (placeholderKeys.length === 0) return;
  let fieldOffset = extraOffset;
  while (directory.getUint16(fieldOffset, true) !== ZIP64_EXTRA_FIELD_ID) {
    fieldOffset += 4 + directory.getUint16(fieldOffset + 2, true);
  }
  placeholderKeys.forEach((key, index) => {
    entry[key] = getUint64(directory, fieldOffset + 4 + index * 8);
  });
}

/** Throws a RangeError where a length points outside `directory`. */
function parseEntries(directory: DataView, entryCount: number): ZipEntry[] {
  const decoder = new TextDecoder();
  const entries: ZipEntry[] = [];
  let offset = 0;
  while (entries.length < entryCount) {
    if (directory.getUint32(offset, true) !== CENTRAL_HEADER_SIGNATURE) {
      throw new RangeError(`No central directory header at offset ${offset}`);
    }
    const nameOffset = offset + CENTRAL_HEADER_SIZE;
    const nameLength = directory.getUint16(offset + 28, true);
    const name = new Uint8Array(directory.buffer, directory.byteOffset + nameOffset, nameLength);
    const entry: ZipEntry = {
      name: decoder.decode(name).replaceAll('\\', '/'),
      isEncrypted: (directory.getUint16(offset + 8, true) & 1) === 1,
      compressionMethod: directory.getUint16(offset + 10, true),
      crc32: directory.getInt32(offset + 16, true),
      compressedSize: directory.getUint32(offset + 20, true),
      size: directory.getUint32(offset + 24, true),
      headerOffset: directory.getUint32(offset + 42, true),
    };
    applyZip64Field(entry, directory, nameOffset + nameLength);
    entries.push(entry);
    const extraLength = directory.getUint16(offset + 30, true);
    const commentLength = directory.getUint16(offset + 32, true);
    offset = nameOffset + nameLength + extraLength + commentLength;
  }
  return entries;
}

export async function listZipEntries(file: InputFile): Promise<ZipEntry[]> {
  const { entryCount, size, offset } = await locateDirectory(file);
  assertWithinLimit('entryCount', entryCount);
  if (size > MAXIMUM_DIRECTORY_SIZE) throw new BackupError({ code: 'damagedZip' });
  const directory = await readRange(file, offset, size);
  try {
    return parseEntries(directory, entryCount);
  } catch (cause) {
    throw new BackupError({ code: 'damagedZip' }, { cause });
  }
}
