import {
  ImageManipulator,
  SaveFormat,
  type ImageRef,
  type ImageResult,
} from 'expo-image-manipulator';

const JPEG_QUALITY = 0.85;

/**
 * Writes the image at `sourceUri` to a JPEG in the cache directory, upright and with its longer
 * side at most `maximumSize` px. Only pixels are encoded, so EXIF and GPS tags are dropped.
 * The caller deletes or moves the resulting file.
 */
export async function encodeJpeg(sourceUri: string, maximumSize: number): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(sourceUri);
  let image: ImageRef | undefined;
  try {
    image = await context.renderAsync();
    const scale = maximumSize / Math.max(image.width, image.height);
    if (scale < 1) {
      context.resize({
        width: Math.max(1, Math.round(image.width * scale)),
        height: Math.max(1, Math.round(image.height * scale)),
      });
      const resizedImage = await context.renderAsync();
      image.release();
      image = resizedImage;
    }
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  } finally {
    // A decoded 12-megapixel photo holds 48 MB of native memory until it is released.
    image?.release();
    context.release();
  }
}
