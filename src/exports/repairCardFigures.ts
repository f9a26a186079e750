import { getSeamFinish, type SeamFinish } from '@/domain/progress';
import type { Jar, Repair } from '@/domain/schema';
import { createVesselSvg } from '@/illustrations/vesselSvg';
import type { PhotoStorage } from '@/services/photos';

/** About 350 dpi at the size of a figure on A4. */
const PHOTO_SIZE_PX = 1200;

export interface CardFigure {
  kind: 'photo' | 'drawing';
  /** A `data:` URI, because iOS cannot load a local file while printing. */
  uri: string;
  caption: string;
}

/**
 * "Before" is the break step's photo, and "After" that of the return or powder step. A cover photo
 * may show either state, so it appears alone, and only where those steps have none. The drawing
 * takes the place of a photo that was not taken or cannot be read.
 */
export async function loadCardFigures(
  repair: Repair,
  jars: readonly Jar[],
  photoStorage: PhotoStorage,
): Promise<CardFigure[]> {
  const { piece, steps } = repair;

  async function loadPhoto(photoPath: string | null): Promise<string | null> {
    return photoPath && photoStorage.readPhotoAsDataUri(photoPath, PHOTO_SIZE_PX).catch(() => null);
  }

  function createFigure(photoUri: string | null, finish: SeamFinish, caption: string): CardFigure {
    if (photoUri) return { kind: 'photo', uri: photoUri, caption };
    const svg = createVesselSvg(piece.kind, finish, '');
    return { kind: 'drawing', uri: `data:image/svg+xml,${encodeURIComponent(svg)}`, caption };
  }

  const finish = getSeamFinish(repair, jars);
  const beforeUri = await loadPhoto(steps.break.photoUri);
  const afterUri =
    (await loadPhoto(steps.return.photoUri)) ?? (await loadPhoto(steps.powder.photoUri));
  const coverUri = beforeUri || afterUri ? null : await loadPhoto(piece.coverPhotoUri);
  if (coverUri) return [createFigure(coverUri, finish, '')];

  const before = createFigure(beforeUri, 'crack', 'Before');
  if (!afterUri && finish === 'crack') return [before];
  return [before, createFigure(afterUri, finish, piece.status === 'returned' ? 'After' : 'So far')];
}
