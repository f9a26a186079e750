import { assembleLedger, collectionsSchema } from '@/domain/collections';
import type { Ledger, Settings } from '@/domain/schema';

import type { KeyValueStorage } from './keyValueStorage';
import { listPageKeys, type PageIds } from './manifest';
import { getPageKey, mapCollections } from './pages';

/** Reads and validates the pages of a manifest. Throws if any is missing or invalid. */
export async function readLedger(
  storage: KeyValueStorage,
  pageIds: PageIds,
  defaultSettings: Settings,
): Promise<Ledger> {
  const pageKeys = listPageKeys(pageIds);
  const values = new Map(pageKeys.length === 0 ? [] : await storage.multiGet(pageKeys));
  const rows = mapCollections((name) =>
    pageIds[name].flatMap((pageId): unknown => {
      const key = getPageKey(name, pageId);
      const json = values.get(key);
      if (!json) throw new Error(`Page key ${key} is listed in the manifest but has no value`);
      return JSON.parse(json);
    }),
  );
  const settings = pageIds.settings.length === 0 ? defaultSettings : rows.settings[0];
  return assembleLedger(collectionsSchema.parse({ ...rows, settings }));
}
