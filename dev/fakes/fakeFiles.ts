import type { Files, FileType, PickedFile, PrintJob, ShareableFile } from '@/services/files';

export interface SharedFile {
  name: string;
  /** For a PDF, the UTF-8 bytes of the HTML that it was printed from. */
  bytes: Uint8Array<ArrayBuffer>;
}

type Operation = 'write' | 'print' | 'share' | 'pick';

export interface FakeFiles extends Files {
  /** Every file that reached the share sheet, oldest first. */
  sharedFiles: SharedFile[];
  /** The next `pickFile` returns `bytes`. Without this call it resolves as cancelled. */
  setNextPickedFile(bytes: Uint8Array): void;
  failNext(operation: Operation): void;
  /** Output files not yet finished or discarded, plus input files not yet closed. */
  getOpenFileCount(): number;
}

function concatenateBytes(chunks: Uint8Array[]): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(chunks.reduce((total, chunk) => total + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

export function createFakeFiles(): FakeFiles {
  const sharedFiles: SharedFile[] = [];
  const failingOperations = new Set<Operation>();
  const openFiles = new Set<object>();
  let nextPickedBytes: Uint8Array | null = null;

  function throwIfFailing(operation: Operation): void {
    if (failingOperations.delete(operation)) throw new Error(`Injected ${operation} failure`);
  }

  function createShareableFile(file: SharedFile): ShareableFile {
    return {
      async share() {
        throwIfFailing('share');
        sharedFiles.push(file);
      },
    };
  }

  function createPickedFile(bytes: Uint8Array): PickedFile {
    return {
      size: bytes.length,
      async open() {
        const handle = {};
        openFiles.add(handle);
        return {
          size: bytes.length,
          async read(offset, length) {
            if (!openFiles.has(handle)) throw new Error('read was called on a closed InputFile');
            return bytes.slice(offset, offset + length);
          },
          close: () => openFiles.delete(handle),
        };
      },
    };
  }

  return {
    sharedFiles,
    setNextPickedFile(bytes) {
      nextPickedBytes = bytes;
    },
    failNext: (operation) => failingOperations.add(operation),
    getOpenFileCount: () => openFiles.size,

    createOutputFile(baseName: string, type: FileType) {
      const chunks: Uint8Array[] = [];
      openFiles.add(chunks);
      return {
        write(bytes) {
          throwIfFailing('write');
          chunks.push(bytes.slice());
        },
        finish() {
          openFiles.delete(chunks);
          const name = `${baseName}.${type}`;
          return createShareableFile({ name, bytes: concatenateBytes(chunks) });
        },
        discard: () => openFiles.delete(chunks),
      };
    },

    async printToPdf(baseName: string, { html }: PrintJob) {
      throwIfFailing('print');
      const name = `${baseName}.pdf`;
      return createShareableFile({ name, bytes: new TextEncoder().encode(html) });
    },

    async pickFile() {
      throwIfFailing('pick');
      const bytes = nextPickedBytes;
      nextPickedBytes = null;
      return bytes && createPickedFile(bytes);
    },
  };
}
