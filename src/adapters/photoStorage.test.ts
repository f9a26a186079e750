import { PHOTO_PATH_PATTERN } from '@/domain/schema';

import { File, mockFileSystem, Paths } from '../../test/mocks/expoFileSystem';
import { unreleasedObjects, type MockImage } from '../../test/mocks/expoImageManipulator';
import { createPhotoStorage } from './photoStorage';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-file-system', () => jest.requireActual('../../test/mocks/expoFileSystem'));
jest.mock('expo-image-manipulator', () =>
  jest.requireActual('../../test/mocks/expoImageManipulator'),
);

const PHOTO_PATH = 'photos/restored.jpg';
const PHOTO_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);

const storage = createPhotoStorage();

function createPickedFile(overrides: Partial<MockImage> = {}, directory = Paths.cache) {
  const file = new File(directory, 'picked.heic');
  file.write(JSON.stringify({ format: 'heic', width: 4032, height: 3024, ...overrides }));
  return file.uri;
}

async function readStoredImage(photoPath: string): Promise<MockImage> {
  return JSON.parse(await new File(storage.getPhotoUri(photoPath)).text());
}

beforeEach(() => {
  mockFileSystem.reset();
  unreleasedObjects.clear();
});

describe('importPhoto', () => {
  it('returns a path relative to the document directory', async () => {
    const photoPath = await storage.importPhoto(createPickedFile());
    expect(photoPath).toMatch(PHOTO_PATH_PATTERN);
    expect(new File(Paths.document, photoPath).exists).toBe(true);
  });

  it.each([
    [4032, 3024, 2048, 1536],
    [3024, 4032, 1536, 2048],
    [2048, 2048, 2048, 2048],
    [640, 480, 640, 480],
    [10000, 1, 2048, 1],
  ])('stores %d×%d px as %d×%d px', async (width, height, expectedWidth, expectedHeight) => {
    const photoPath = await storage.importPhoto(createPickedFile({ width, height }));
    expect(await readStoredImage(photoPath)).toMatchObject({
      width: expectedWidth,
      height: expectedHeight,
    });
  });

  it('re-encodes a small JPEG too, which drops its location', async () => {
    const image = { format: 'jpeg', width: 640, height: 480 };
    const photoPath = await storage.importPhoto(
      createPickedFile({ ...image, location: '35N 135E' }),
    );
    expect(await readStoredImage(photoPath)).toEqual(image);
  });

  it('converts HEIC to JPEG', async () => {
    const photoPath = await storage.importPhoto(createPickedFile());
    expect((await readStoredImage(photoPath)).format).toBe('jpeg');
  });

  it('leaves no temporary file', async () => {
    const photoPath = await storage.importPhoto(createPickedFile());
    expect(mockFileSystem.listFileUris()).toEqual([storage.getPhotoUri(photoPath)]);
  });

  it('keeps a source file outside the cache directory', async () => {
    const sourceUri = createPickedFile({}, Paths.document);
    await storage.importPhoto(sourceUri);
    expect(new File(sourceUri).exists).toBe(true);
  });

  it('succeeds when the temporary file cannot be deleted', async () => {
    mockFileSystem.failNext('delete');
    const photoPath = await storage.importPhoto(createPickedFile());
    expect(await storage.listPhotoPaths()).toEqual([photoPath]);
  });

  it('rejects and leaves no file when the image cannot be decoded', async () => {
    const file = new File(Paths.cache, 'corrupt.jpg');
    file.write('not an image');
    await expect(storage.importPhoto(file.uri)).rejects.toThrow();
    expect(mockFileSystem.listFileUris()).toEqual([]);
  });

  it('rejects and leaves no file when the move fails', async () => {
    mockFileSystem.failNext('move');
    await expect(storage.importPhoto(createPickedFile())).rejects.toThrow('move failure');
    expect(mockFileSystem.listFileUris()).toEqual([]);
  });

  it('releases its native images', async () => {
    await storage.importPhoto(createPickedFile());
    expect(unreleasedObjects.size).toBe(0);
  });

  it('releases its native images when saving fails', async () => {
    const sourceUri = createPickedFile();
    mockFileSystem.failNext('write');
    await expect(storage.importPhoto(sourceUri)).rejects.toThrow('write failure');
    expect(unreleasedObjects.size).toBe(0);
  });
});

describe('getPhotoUri', () => {
  it("still locates a photo after the document directory's path changes", async () => {
    const photoPath = await storage.importPhoto(createPickedFile());
    const previousUri = storage.getPhotoUri(photoPath);
    mockFileSystem.relocateContainer();
    expect(new File(previousUri).exists).toBe(false);
    expect(new File(storage.getPhotoUri(photoPath)).exists).toBe(true);
  });
});

describe('listPhotoPaths', () => {
  it('is empty before the first photo', async () => {
    expect(await storage.listPhotoPaths()).toEqual([]);
  });

  it('lists photos and no other files', async () => {
    await storage.writePhoto(PHOTO_PATH, PHOTO_BYTES);
    new File(Paths.document, 'photos/.DS_Store').create();
    expect(await storage.listPhotoPaths()).toEqual([PHOTO_PATH]);
  });
});

describe('readPhoto', () => {
  it('returns the bytes that were written', async () => {
    await storage.writePhoto(PHOTO_PATH, PHOTO_BYTES);
    expect(await storage.readPhoto(PHOTO_PATH)).toEqual(PHOTO_BYTES);
  });

  it('returns null for a missing file', async () => {
    expect(await storage.readPhoto(PHOTO_PATH)).toBeNull();
  });
});

describe('readPhotoAsDataUri', () => {
  it('returns a JPEG of at most maximumSize', async () => {
    const photoPath = await storage.importPhoto(createPickedFile());
    const expectedBase64 = btoa(JSON.stringify({ format: 'jpeg', width: 800, height: 600 }));
    expect(await storage.readPhotoAsDataUri(photoPath, 800)).toBe(
      `data:image/jpeg;base64,${expectedBase64}`,
    );
  });

  it('keeps the photo and leaves no temporary file', async () => {
    const photoPath = await storage.importPhoto(createPickedFile());
    await storage.readPhotoAsDataUri(photoPath, 800);
    expect(mockFileSystem.listFileUris()).toEqual([storage.getPhotoUri(photoPath)]);
  });

  it('returns null for a missing file', async () => {
    expect(await storage.readPhotoAsDataUri(PHOTO_PATH, 800)).toBeNull();
  });
});

describe('writePhoto', () => {
  it.each(['write', 'move'] as const)('leaves no file when the %s fails', async (operation) => {
    mockFileSystem.failNext(operation);
    await expect(storage.writePhoto(PHOTO_PATH, PHOTO_BYTES)).rejects.toThrow(operation);
    expect(mockFileSystem.listFileUris()).toEqual([]);
  });

  it('rejects an existing photoPath and keeps its bytes', async () => {
    await storage.writePhoto(PHOTO_PATH, PHOTO_BYTES);
    await expect(storage.writePhoto(PHOTO_PATH, Uint8Array.of(1))).rejects.toThrow('exists');
    expect(await storage.readPhoto(PHOTO_PATH)).toEqual(PHOTO_BYTES);
  });

  it('rejects a photoPath outside the photo directory', async () => {
    await expect(storage.writePhoto('photos/../a.jpg', PHOTO_BYTES)).rejects.toThrow('photoPath');
    expect(mockFileSystem.listFileUris()).toEqual([]);
  });
});

describe('deletePhoto', () => {
  it('deletes the file', async () => {
    await storage.writePhoto(PHOTO_PATH, PHOTO_BYTES);
    await storage.deletePhoto(PHOTO_PATH);
    expect(mockFileSystem.listFileUris()).toEqual([]);
  });

  it('succeeds for a missing file', async () => {
    await expect(storage.deletePhoto(PHOTO_PATH)).resolves.toBeUndefined();
  });

  it('rejects when the native call throws', async () => {
    await storage.writePhoto(PHOTO_PATH, PHOTO_BYTES);
    mockFileSystem.failNext('delete');
    await expect(storage.deletePhoto(PHOTO_PATH)).rejects.toThrow('delete failure');
  });
});
