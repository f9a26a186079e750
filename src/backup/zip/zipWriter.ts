import { buf as calculateCrc32 } from 'crc-32';
import { Zip, type ZipInputFile } from 'fflate/browser';

export interface ZipWriter {
  addEntry(name: string, content: Uint8Array): void;
  end(): void;
}

/**
 * Passes each entry to `write` at once and keeps none of its content. Entries are stored, not
 * deflated: JPEGs do not shrink, and without a JIT deflate is 14 times slower than the CRC alone.
 */
export function createZipWriter(write: (bytes: Uint8Array) => void): ZipWriter {
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    write(chunk);
  });
  return {
    addEntry(name, content) {
      // Used in place of ZipPassThrough, whose CRC takes twice as long.
      const entry: ZipInputFile = {
        filename: name,
        compression: 0,
        size: content.length,
        crc: calculateCrc32(content),
      };
      zip.add(entry);
      entry.ondata?.(null, content as Uint8Array<ArrayBuffer>, true);
    },
    end: () => zip.end(),
  };
}
