import type { PhotoStorage } from '@/services/photos';

import { createFakeId } from './createFakeId';

const JPEG_START_MARKER = [0xff, 0xd8, 0xff];
const JPEG_END_MARKER = [0xff, 0xd9];

export interface FakePhotoStorage extends PhotoStorage {
  /** The live files by `photoPath`, for adding, inspecting or removing them. */
  readonly files: Map<string, Uint8Array>;
  /** Makes the next `importPhoto` or `writePhoto` reject. */
  failNextWrite(): void;
}

/** Bytes that have a JPEG's signature and differ by `content`. They do not decode to an image. */
export function createFakeJpeg(content: string): Uint8Array {
  const contentBytes = new TextEncoder().encode(content);
  return Uint8Array.from([...JPEG_START_MARKER, ...contentBytes, ...JPEG_END_MARKER]);
}

export function createFakePhotoStorage(): FakePhotoStorage {
  const files = new Map<string, Uint8Array>();
  let shouldFailNextWrite = false;

  async function writePhoto(photoPath: string, bytes: Uint8Array): Promise<void> {
    if (shouldFailNextWrite) {
      shouldFailNextWrite = false;
      throw new Error(`Simulated write failure for ${photoPath}`);
    }
    if (files.has(photoPath)) throw new Error(`Photo ${photoPath} already exists`);
    files.set(photoPath, bytes);
  }

  return {
    async importPhoto(temporaryUri) {
      const photoPath = `photos/${createFakeId()}.jpg`;
      await writePhoto(photoPath, createFakeJpeg(temporaryUri));
      return photoPath;
    },
    getPhotoUri: (photoPath) => `file:///documents/${photoPath}`,
    listPhotoPaths: async () => [...files.keys()],
    readPhoto: async (photoPath) => files.get(photoPath) ?? null,
    async readPhotoAsDataUri(photoPath) {
      const bytes = files.get(photoPath);
      return bytes ? `data:image/jpeg;base64,${Buffer.from(bytes).toString('base64')}` : null;
    },
    writePhoto,
    async deletePhoto(photoPath) {
      files.delete(photoPath);
    },
    files,
    failNextWrite() {
      shouldFailNextWrite = true;
    },
  };
}
