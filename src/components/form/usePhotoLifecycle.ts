import { usePathname } from 'expo-router';
import { use, useEffect, useEffectEvent, useState } from 'react';

import { useLedgerStore } from '@/state/LedgerStoreContext';
import { RecoveredDraftContext } from '@/state/recoverDraft';
import type { FormDraft } from '@/storage/draftStorage';

/** When the form closes, deletes each photo that it held and the ledger does not reference. */
export function useUnsavedPhotoCleanup(photoPath: string | null): void {
  const store = useLedgerStore();
  const [heldPaths] = useState(() => new Set<string>());
  useEffect(() => {
    if (photoPath !== null) heldPaths.add(photoPath);
  }, [heldPaths, photoPath]);
  useEffect(() => () => void store.discardPhotos([...heldPaths]), [store, heldPaths]);
}

/** Calls `restoreValues` once if launch recovered a draft of the form on this route. */
export function useRecoveredDraft(restoreValues: (values: FormDraft['values']) => void): void {
  const { draft, releaseDraft } = use(RecoveredDraftContext);
  const pathname = usePathname();
  const takeDraft = useEffectEvent((values: FormDraft['values']) => {
    restoreValues(values);
    releaseDraft();
  });
  useEffect(() => {
    if (draft?.pathname === pathname) takeDraft(draft.values);
  }, [draft, pathname]);
}
