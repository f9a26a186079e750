import * as z from 'zod';

import type { KeyValueStorage } from './keyValueStorage';

const DRAFT_KEY = 'formDraft';

const formDraftSchema = z.object({
  /** The route of the form that was open. */
  pathname: z.string(),
  values: z.looseObject({ photoUri: z.string().nullable() }),
});

export type FormDraft = z.infer<typeof formDraftSchema>;

/** Holds one form's values while a picker is open, because Android may kill the app meanwhile. */
export interface DraftStorage {
  loadDraft(): Promise<FormDraft | null>;
  saveDraft(draft: FormDraft): Promise<void>;
  clearDraft(): Promise<void>;
}

export function createDraftStorage(storage: KeyValueStorage): DraftStorage {
  return {
    async loadDraft() {
      const json = await storage.getItem(DRAFT_KEY);
      return json === null ? null : formDraftSchema.parse(JSON.parse(json));
    },
    saveDraft: (draft) => storage.setItem(DRAFT_KEY, JSON.stringify(draft)),
    clearDraft: () => storage.multiRemove([DRAFT_KEY]),
  };
}
