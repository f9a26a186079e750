import { usePathname } from 'expo-router';
import { useEffect, useRef, useState } from 'react';

import { useForegroundListener } from '@/hooks/useForegroundListener';
import type { PhotoSource } from '@/services/photos';
import { useServices } from '@/services/ServicesContext';
import { useLedgerStore } from '@/state/LedgerStoreContext';
import type { FormDraft } from '@/storage/draftStorage';

interface PhotoPickerState {
  isCameraDenied: boolean;
  isPicking: boolean;
  hasFailed: boolean;
  /** Resolves to the path of the stored photo, or to null if none was added. */
  pickPhoto: (source: PhotoSource, formValues: FormDraft['values']) => Promise<string | null>;
}

export function usePhotoPicker(): PhotoPickerState {
  const { photoPicker, photoStorage, draftStorage } = useServices();
  const store = useLedgerStore();
  const pathname = usePathname();
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const [status, setStatus] = useState<'idle' | 'picking' | 'failed'>('idle');
  const isMounted = useRef(true);

  function refreshCameraPermission(): void {
    photoPicker.getCameraPermissionStatus().then(
      (permission) => setIsCameraDenied(permission === 'denied'),
      () => undefined,
    );
  }
  useEffect(refreshCameraPermission, [photoPicker]);
  useForegroundListener(refreshCameraPermission);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  async function importPickedPhoto(source: PhotoSource): Promise<string | null> {
    const result = await photoPicker.pickPhoto(source);
    if (result.status === 'cameraDenied') setIsCameraDenied(true);
    if (result.status !== 'picked') return null;
    const photoPath = await photoStorage.importPhoto(result.temporaryUri);
    if (isMounted.current) return photoPath;
    await store.discardPhotos([photoPath]);
    return null;
  }

  const pickPhoto: PhotoPickerState['pickPhoto'] = async (source, values) => {
    setStatus('picking');
    // The draft only guards against Android killing the app, so its failure does not block.
    await draftStorage.saveDraft({ pathname, values }).catch(() => undefined);
    const photoPath = await importPickedPhoto(source).catch(() => undefined);
    await draftStorage.clearDraft().catch(() => undefined);
    setStatus(photoPath === undefined ? 'failed' : 'idle');
    return photoPath ?? null;
  };

  return {
    isCameraDenied,
    isPicking: status === 'picking',
    hasFailed: status === 'failed',
    pickPhoto,
  };
}
