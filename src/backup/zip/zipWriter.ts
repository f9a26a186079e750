import { buf as updateCrc32 } from 'crc-32';
import { Zip, type ZipInputFile } from 'fflate/browser';

import type { Checkpoint } from '../checkpoint';

const CRC_CHUNK_SIZE = 256 * 1024;

export interface ZipWriter {
  addEntry(name: string, content: Uint8Array): Promise<void>;
  end(): void;
}

async function calculateCrc32(content: Uint8Array, checkpoint: Checkpoint): Promise<number> {
  let crc32 = 0;
  for (let offset = 0; offset < content.length; offset += CRC_CHUNK_SIZE) {
    await checkpoint();
    crc32 = updateCrc32(content.subarray(offset, offset + CRC_CHUNK_SIZE), crc32);
  }
  return crc32;
}

/**
 * Passes each entry to `write` at once and keeps none of its content. Entries are stored, not
 * deflated: JPEGs do not shrink, and without a JIT deflate is 14 times slower than the CRC alone.
 */
export function createZipWriter(
  write: (bytes: Uint8Array) => void,
  checkpoint: Checkpoint,
): ZipWriter {
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    write(chunk);
  });
  return {
    async addEntry(name, content) {
      // Used in place of ZipPassThrough, whose CRC takes twice as long.
      const entry: ZipInputFile = {
        filename: name,
        compression: 0,
        size: content.length,
        crc: await calculateCrc32(content, checkpoint),
      };
      zip.add(entry);
      entry.ondata?.(null, content as Uint8Array<ArrayBuffer>, true);
    },
    end: () => zip.end(),
  };
}
