import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import {
  MIME_TYPES,
  type Files,
  type FileType,
  type InputFile,
  type ShareableFile,
} from '@/services/files';

/**
 * Empties a cache subdirectory and returns a file in it, so each subdirectory holds one file at
 * most. A shared file cannot be deleted sooner: on Android the receiving app may still be reading
 * it after the share sheet closes.
 */
function allocateTemporaryFile(directoryName: string, fileName: string): File {
  const directory = new Directory(Paths.cache, 'transfers', directoryName);
  if (directory.exists) directory.delete();
  directory.create({ intermediates: true });
  return new File(directory, fileName);
}

function createShareableFile(file: File, type: FileType): ShareableFile {
  return { share: () => shareAsync(file.uri, { mimeType: MIME_TYPES[type] }) };
}

async function openPickedFile(uri: string): Promise<InputFile> {
  const file = allocateTemporaryFile('picked', 'input');
  const source = new File(uri);
  // On Android `uri` is the user's own document, which may not be seekable; on iOS it is a copy.
  await (Platform.OS === 'android' ? source.copy(file) : source.move(file));
  const handle = file.open(FileMode.ReadOnly);
  return {
    size: file.size,
    async read(offset, length) {
      handle.offset = offset;
      return handle.readBytes(length);
    },
    close() {
      handle.close();
      // The system may have purged the cache since the file was opened.
      if (file.exists) file.delete();
    },
  };
}

export function createFiles(): Files {
  return {
    createOutputFile(baseName, type) {
      const file = allocateTemporaryFile(type, `${baseName}.${type}`);
      file.create();
      const handle = file.open(FileMode.WriteOnly);
      return {
        write: (bytes) => handle.writeBytes(bytes),
        finish() {
          handle.close();
          return createShareableFile(file, type);
        },
        discard() {
          handle.close();
          file.delete();
        },
      };
    },

    async printToPdf(baseName, { html, pageWidthPt, pageHeightPt }) {
      const { uri } = await printToFileAsync({
        html,
        width: pageWidthPt,
        height: pageHeightPt,
        // Android would otherwise scale the page's text by the system font size.
        textZoom: 100,
      });
      const file = allocateTemporaryFile('pdf', `${baseName}.pdf`);
      await new File(uri).move(file);
      return createShareableFile(file, 'pdf');
    },

    async pickFile() {
      // Any type is offered because providers disagree on a zip's MIME type. Android's own copy
      // runs on the main thread, where a large backup would freeze the app.
      const { assets } = await getDocumentAsync({
        copyToCacheDirectory: Platform.OS !== 'android',
      });
      const asset = assets?.[0];
      return asset ? { size: asset.size, open: () => openPickedFile(asset.uri) } : null;
    },
  };
}
