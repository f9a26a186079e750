import { MIME_TYPES, type Files, type PickedFile, type ShareableFile } from '@/services/files';

import { chooseFile } from './chooseFile';

function createDownload(fileName: string, blob: Blob): ShareableFile {
  return {
    async share() {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(blob);
      link.download = fileName;
      link.click();
      URL.revokeObjectURL(link.href);
    },
  };
}

function createPickedFile(file: File): PickedFile {
  return {
    size: file.size,
    open: async () => ({
      size: file.size,
      read: async (offset, length) =>
        new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
      close() {},
    }),
  };
}

/** The preview's stand-in: a download for the share sheet, the file chooser for the picker. */
export function createBrowserFiles(): Files {
  return {
    createOutputFile(baseName, type) {
      const chunks: BlobPart[] = [];
      return {
        write: (bytes) => chunks.push(bytes.slice()),
        finish: () =>
          createDownload(`${baseName}.${type}`, new Blob(chunks, { type: MIME_TYPES[type] })),
        discard() {},
      };
    },

    // A web page cannot write a PDF, so this downloads the HTML that the phone would print.
    printToPdf: async (baseName, { html }) =>
      createDownload(`${baseName}.html`, new Blob([html], { type: 'text/html' })),

    async pickFile() {
      const file = await chooseFile();
      return file && createPickedFile(file);
    },
  };
}
