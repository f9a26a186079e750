/** An expo-image-manipulator over the mock file system, where an image is a JSON `MockImage`. */
import { File, Paths } from './expoFileSystem';

export interface MockImage {
  format: string;
  width: number;
  height: number;
  location?: string;
}

export const SaveFormat = { JPEG: 'jpeg' };

/** The contexts and images that hold native memory. */
export const unreleasedObjects = new Set<object>();

let savedFileCount = 0;

function retainObject<Value extends object>(value: Value) {
  unreleasedObjects.add(value);
  return Object.assign(value, { release: () => unreleasedObjects.delete(value) });
}

function createImageRef({ width, height }: Pick<MockImage, 'width' | 'height'>) {
  const image = retainObject({
    width,
    height,
    async saveAsync({ format }: { format: string }) {
      if (!unreleasedObjects.has(image)) throw new Error('The image was released');
      const file = new File(Paths.cache, `manipulated-${++savedFileCount}.jpg`);
      file.write(JSON.stringify({ format, width, height }));
      return { uri: file.uri, width, height };
    },
  });
  return image;
}

export const ImageManipulator = {
  manipulate(uri: string) {
    let targetSize: Pick<MockImage, 'width' | 'height'> | undefined;
    return retainObject({
      resize(size: typeof targetSize) {
        targetSize = size;
      },
      async renderAsync() {
        const source: MockImage = JSON.parse(await new File(uri).text());
        return createImageRef(targetSize ?? source);
      },
    });
  },
};
