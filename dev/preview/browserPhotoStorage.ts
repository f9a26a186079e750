import { createStore, del, entries, set } from 'idb-keyval';

import type { PhotoStorage } from '@/services/photos';

import { createFakeId } from '../fakes/createFakeId';

const STORED_PHOTO_SIZE = 2048;
const JPEG_TYPE = 'image/jpeg';
// Fails to decode without a request, as a missing file does on a phone.
const MISSING_PHOTO_URI = `data:${JPEG_TYPE};base64,`;

async function drawScaledImage(uri: string, maximumSize: number): Promise<HTMLCanvasElement> {
  const image = new Image();
  image.src = uri;
  await image.decode();
  const scale = Math.min(1, maximumSize / Math.max(image.width, image.height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.ceil(image.width * scale);
  canvas.height = Math.ceil(image.height * scale);
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas;
}

function encodeJpeg(canvas: HTMLCanvasElement): Promise<Blob> {
  return new Promise((resolve, reject) => {
    canvas.toBlob(
      (blob) => (blob ? resolve(blob) : reject(new Error('canvas.toBlob returned null'))),
      JPEG_TYPE,
    );
  });
}

/** Converts any image that the browser can decode to the stored format. */
export async function encodePhoto(uri: string): Promise<Blob> {
  return encodeJpeg(await drawScaledImage(uri, STORED_PHOTO_SIZE));
}

/** With `isPersistent`, photos are also kept in IndexedDB and survive a reload. */
export async function createBrowserPhotoStorage(isPersistent: boolean): Promise<PhotoStorage> {
  const store = isPersistent ? createStore('kintsugi-preview', 'photos') : null;
  const photosByPath = new Map<string, { blob: Blob; uri: string }>();

  function cachePhoto(photoPath: string, blob: Blob): void {
    photosByPath.set(photoPath, { blob, uri: URL.createObjectURL(blob) });
  }

  async function storePhoto(photoPath: string, blob: Blob): Promise<void> {
    if (photosByPath.has(photoPath)) throw new Error(`Photo ${photoPath} already exists`);
    if (store) await set(photoPath, blob, store);
    cachePhoto(photoPath, blob);
  }

  // getPhotoUri is synchronous, so every object URL is created up front.
  if (store) {
    for (const [photoPath, blob] of await entries<string, Blob>(store)) cachePhoto(photoPath, blob);
  }

  return {
    async importPhoto(temporaryUri) {
      const photoPath = `photos/${createFakeId()}.jpg`;
      await storePhoto(photoPath, await encodePhoto(temporaryUri));
      return photoPath;
    },
    getPhotoUri: (photoPath) => photosByPath.get(photoPath)?.uri ?? MISSING_PHOTO_URI,
    listPhotoPaths: async () => [...photosByPath.keys()],
    async readPhoto(photoPath) {
      const photo = photosByPath.get(photoPath);
      return photo ? new Uint8Array(await photo.blob.arrayBuffer()) : null;
    },
    async readPhotoAsDataUri(photoPath, maximumSize) {
      const photo = photosByPath.get(photoPath);
      return photo ? (await drawScaledImage(photo.uri, maximumSize)).toDataURL(JPEG_TYPE) : null;
    },
    writePhoto: (photoPath, bytes) =>
      storePhoto(photoPath, new Blob([bytes.slice()], { type: JPEG_TYPE })),
    async deletePhoto(photoPath) {
      if (store) await del(photoPath, store);
      photosByPath.delete(photoPath);
    },
  };
}
