import { createContext } from 'react';

import type { Services } from '@/services/services';
import type { FormDraft } from '@/storage/draftStorage';

/** The draft that launch recovered, until its form takes it. */
export const RecoveredDraftContext = createContext<{
  draft: FormDraft | null;
  releaseDraft: () => void;
}>({ draft: null, releaseDraft: () => undefined });

/**
 * The form that was open when Android killed the app behind the camera, with the photo that the
 * camera took. Never rejects: the typed values are recovered even if the photo cannot be.
 */
export async function recoverDraft({
  draftStorage,
  photoPicker,
  photoStorage,
}: Pick<Services, 'draftStorage' | 'photoPicker' | 'photoStorage'>): Promise<FormDraft | null> {
  const draft = await draftStorage.loadDraft().catch(() => null);
  if (draft === null) return null;

  const photoUri = await photoPicker
    .getPendingPhotoUri()
    .then((temporaryUri) => temporaryUri && photoStorage.importPhoto(temporaryUri))
    .catch(() => null);
  await draftStorage.clearDraft().catch(() => undefined);
  return { ...draft, values: { ...draft.values, photoUri: photoUri ?? draft.values.photoUri } };
}
