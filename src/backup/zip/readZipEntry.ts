import { buf as updateCrc32 } from 'crc-32';
import { Inflate } from 'fflate/browser';

import type { InputFile } from '@/services/files';

import { BackupError } from '../BackupError';
import type { Checkpoint } from '../checkpoint';
import { LOCAL_HEADER_SIGNATURE, readRange, type ZipEntry } from './centralDirectory';

const LOCAL_HEADER_SIZE = 30;
const STORED_METHOD = 0;
const DEFLATE_METHOD = 8;
/** Deflate expands at most 1,032 times, so one chunk cannot inflate past 34 MB. */
const CHUNK_SIZE = 32 * 1024;

async function findDataOffset(file: InputFile, { headerOffset }: ZipEntry): Promise<number> {
  const header = await readRange(file, headerOffset, LOCAL_HEADER_SIZE);
  if (header.getUint32(0, true) !== LOCAL_HEADER_SIGNATURE) {
    throw new BackupError({ code: 'damagedZip' });
  }
  return headerOffset + LOCAL_HEADER_SIZE + header.getUint16(26, true) + header.getUint16(28, true);
}

/**
 * Resolves to the entry's content after checking its size and CRC. It allocates `entry.size`
 * bytes and stops at the first chunk that exceeds them, so the caller's limit on `entry.size` also
 * holds for an entry that understates its size. `checkpoint` receives the count of bytes read.
 */
export async function readZipEntry(
  file: InputFile,
  entry: ZipEntry,
  checkpoint: Checkpoint,
): Promise<Uint8Array> {
  if (entry.isEncrypted) throw new BackupError({ code: 'encryptedZip' });
  if (![STORED_METHOD, DEFLATE_METHOD].includes(entry.compressionMethod)) {
    throw new BackupError({ code: 'unsupportedCompression' });
  }
  const dataOffset = await findDataOffset(file, entry);
  const content = new Uint8Array(entry.size);
  let contentLength = 0;
  let crc32 = 0;

  function appendContent(chunk: Uint8Array): void {
    // Throws a RangeError past `entry.size`.
    content.set(chunk, contentLength);
    contentLength += chunk.length;
    crc32 = updateCrc32(chunk, crc32);
  }
  const inflater = entry.compressionMethod === DEFLATE_METHOD ? new Inflate(appendContent) : null;

  for (let offset = 0; offset < entry.compressedSize; offset += CHUNK_SIZE) {
    const length = Math.min(CHUNK_SIZE, entry.compressedSize - offset);
    await checkpoint(length);
    const view = await readRange(file, dataOffset + offset, length);
    const chunk = new Uint8Array(view.buffer, view.byteOffset, view.byteLength);
    try {
      if (inflater) inflater.push(chunk, offset + length === entry.compressedSize);
      else appendContent(chunk);
    } catch (cause) {
      throw new BackupError({ code: 'damagedZip' }, { cause });
    }
  }

  if (contentLength !== entry.size || crc32 !== entry.crc32) {
    throw new BackupError({ code: 'damagedZip' });
  }
  return content;
}
