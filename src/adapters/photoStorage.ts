import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import { PHOTO_PATH_PATTERN } from '@/domain/schema';
import type { PhotoStorage } from '@/services/photos';

import { encodeJpeg } from './encodeJpeg';

const PHOTO_DIRECTORY_NAME = 'photos';
const MAXIMUM_PHOTO_SIZE = 2048;

/** Resolved on every call, because an iOS update changes the document directory's path. */
function getPhotoFile(photoPath: string): File {
  if (!PHOTO_PATH_PATTERN.test(photoPath)) {
    throw new Error(`photoPath "${photoPath}" does not match ${PHOTO_PATH_PATTERN}`);
  }
  return new File(Paths.document, photoPath);
}

/** Never throws, and leaves a file outside the cache directory, which the app did not create. */
function deleteTemporaryFile(uri: string): void {
  if (!uri.startsWith(Paths.cache.uri)) return;
  try {
    const file = new File(uri);
    if (file.exists) file.delete();
  } catch {
    // The system purges the cache directory, so the operation that created the file still stands.
  }
}

/** Runs `operation` on the file at `uri`, then deletes that file, also if `operation` rejects. */
async function withTemporaryFile<Result>(
  uri: string,
  operation: (file: File) => Promise<Result>,
): Promise<Result> {
  try {
    return await operation(new File(uri));
  } finally {
    deleteTemporaryFile(uri);
  }
}

/** A rename within the app's container is atomic, and rejects if `photoFile` exists. */
async function moveToPhotoDirectory(source: File, photoFile: File): Promise<void> {
  photoFile.parentDirectory.create({ idempotent: true });
  await source.move(photoFile);
}

export function createPhotoStorage(): PhotoStorage {
  return {
    async importPhoto(temporaryUri) {
      const photoPath = `${PHOTO_DIRECTORY_NAME}/${randomUUID()}.jpg`;
      const jpeg = await withTemporaryFile(temporaryUri, () =>
        encodeJpeg(temporaryUri, MAXIMUM_PHOTO_SIZE),
      );
      await withTemporaryFile(jpeg.uri, (file) =>
        moveToPhotoDirectory(file, getPhotoFile(photoPath)),
      );
      return photoPath;
    },

    getPhotoUri: (photoPath) => getPhotoFile(photoPath).uri,

    async listPhotoPaths() {
      const directory = new Directory(Paths.document, PHOTO_DIRECTORY_NAME);
      if (!directory.exists) return [];
      return directory
        .list()
        .map((entry) => `${PHOTO_DIRECTORY_NAME}/${entry.name}`)
        .filter((photoPath) => PHOTO_PATH_PATTERN.test(photoPath));
    },

    async readPhoto(photoPath) {
      const photoFile = getPhotoFile(photoPath);
      return photoFile.exists ? photoFile.bytes() : null;
    },

    async readPhotoAsDataUri(photoPath, maximumSize) {
      const photoFile = getPhotoFile(photoPath);
      if (!photoFile.exists) return null;
      const jpeg = await encodeJpeg(photoFile.uri, maximumSize);
      const base64 = await withTemporaryFile(jpeg.uri, (file) => file.base64());
      return `data:image/jpeg;base64,${base64}`;
    },

    async writePhoto(photoPath, bytes) {
      const photoFile = getPhotoFile(photoPath);
      // `write` is not atomic, so it targets a temporary file.
      await withTemporaryFile(new File(Paths.cache, `${randomUUID()}.jpg`).uri, async (file) => {
        file.write(bytes);
        await moveToPhotoDirectory(file, photoFile);
      });
    },

    async deletePhoto(photoPath) {
      const photoFile = getPhotoFile(photoPath);
      if (photoFile.exists) photoFile.delete();
    },
  };
}
