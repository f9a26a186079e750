import { FORMAT_VERSION } from '@/domain/collections';
import type { Ledger } from '@/domain/schema';

import type { KeyValueStorage } from './keyValueStorage';
import type { LedgerRepository, LoadResult } from './ledgerRepository';
import {
  listPageKeys,
  MANIFEST_KEY,
  manifestSchema,
  serializeManifest,
  versionSchema,
  type PageIds,
} from './manifest';
import {
  getPageKey,
  hasSameSources,
  KEY_PREFIX,
  mapCollections,
  splitLedgerIntoPages,
  type CollectionName,
  type Page,
} from './pages';
import { readLedger } from './readLedger';

interface Commit {
  pages: Record<CollectionName, Page[]>;
  pageIds: PageIds;
}

const EMPTY_COMMIT: Commit = { pages: mapCollections(() => []), pageIds: mapCollections(() => []) };

/**
 * Writes changed pages under new keys, then the manifest that lists them. That one write is the
 * commit, so an interrupted save leaves the previous ledger whole. See docs/data-formats.md.
 */
export function createPagedRepository(storage: KeyValueStorage): LedgerRepository {
  /** Null until a load succeeds, which is what protects unreadable data from a save. */
  let lastCommit: Commit | null = null;
  /** Page keys that may exist in storage although the last commit does not list them. */
  let staleKeys = new Set<string>();
  let nextPageId = 1;
  /** What is on disk, as of the last load or commit. */
  let lastResult: LoadResult | null = null;
  /** iOS keeps a failed write in its read cache, so a load would see an uncommitted manifest. */
  let hasManifestWriteFailed = false;

  async function listLedgerKeys(): Promise<string[]> {
    return (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  }

  /** Treats every stored page as stale, and moves `nextPageId` past all of them. */
  function trackStoredPages(ledgerKeys: readonly string[]): void {
    staleKeys = new Set(ledgerKeys.filter((key) => key !== MANIFEST_KEY));
    for (const key of staleKeys) {
      const pageId = Number(key.slice(key.lastIndexOf(':') + 1));
      if (pageId >= nextPageId) nextPageId = pageId + 1;
    }
  }

  async function openLedger(emptyLedger: Ledger): Promise<LoadResult> {
    const ledgerKeys = await listLedgerKeys();
    trackStoredPages(ledgerKeys);
    if (ledgerKeys.length === 0) {
      // Without this manifest, an interrupted first save would look like a lost manifest.
      await storage.setItem(MANIFEST_KEY, serializeManifest(EMPTY_COMMIT.pageIds));
      lastCommit = EMPTY_COMMIT;
      return { status: 'loaded', ledger: emptyLedger, isFirstLaunch: true };
    }

    const manifestJson = await storage.getItem(MANIFEST_KEY);
    if (manifestJson === null) throw new Error(`Pages exist but ${MANIFEST_KEY} has no value`);
    const manifest: unknown = JSON.parse(manifestJson);
    const { formatVersion } = versionSchema.parse(manifest);
    if (formatVersion > FORMAT_VERSION) return { status: 'unsupportedVersion', formatVersion };

    const { pageIds } = manifestSchema.parse(manifest);
    const ledger = await readLedger(storage, pageIds, emptyLedger.settings);
    for (const key of listPageKeys(pageIds)) staleKeys.delete(key);
    lastCommit = { pages: splitLedgerIntoPages(ledger), pageIds };
    return { status: 'loaded', ledger, isFirstLaunch: false };
  }

  async function writeManifest(pageIds: PageIds): Promise<void> {
    try {
      await storage.setItem(MANIFEST_KEY, serializeManifest(pageIds));
      hasManifestWriteFailed = false;
    } catch (error) {
      hasManifestWriteFailed = true;
      throw error;
    }
  }

  async function commitLedger(ledger: Ledger, base: Commit): Promise<void> {
    const pages = splitLedgerIntoPages(ledger);
    const newEntries: [string, string][] = [];
    const pageIds = mapCollections((name) =>
      pages[name].map((page, index) => {
        const basePage = base.pages[name][index];
        const basePageId = base.pageIds[name][index];
        if (basePage && basePageId !== undefined && hasSameSources(basePage, page)) {
          return basePageId;
        }
        const pageId = nextPageId++;
        newEntries.push([getPageKey(name, pageId), JSON.stringify(page.getRows())]);
        return pageId;
      }),
    );

    // New keys count as stale until the commit, so a later save removes those of a failed one.
    for (const [key] of newEntries) staleKeys.add(key);
    if (newEntries.length > 0) await storage.multiSet(newEntries);
    await writeManifest(pageIds);
    lastCommit = { pages, pageIds };
    lastResult = { status: 'loaded', ledger, isFirstLaunch: false };

    for (const [key] of newEntries) staleKeys.delete(key);
    const replacedPageIds = mapCollections((name) =>
      base.pageIds[name].filter((pageId, index) => pageId !== pageIds[name][index]),
    );
    for (const key of listPageKeys(replacedPageIds)) staleKeys.add(key);
    await removeStalePages();
  }

  async function removeStalePages(): Promise<void> {
    if (staleKeys.size === 0) return;
    try {
      await storage.multiRemove([...staleKeys]);
      staleKeys.clear();
    } catch {
      // The save is already committed. The keys stay in `staleKeys` for the next one.
    }
  }

  return {
    async loadLedger(emptyLedger) {
      if (hasManifestWriteFailed && lastResult !== null) return lastResult;
      lastCommit = null;
      lastResult = await openLedger(emptyLedger).catch((error: unknown): LoadResult => ({
        status: 'unreadable',
        cause: String(error),
      }));
      return lastResult;
    },

    async saveLedger(ledger) {
      if (lastCommit === null) throw new Error('saveLedger requires a successful loadLedger');
      await commitLedger(ledger, lastCommit);
    },

    async replaceLedger(ledger) {
      if (lastCommit === null) trackStoredPages(await listLedgerKeys());
      await commitLedger(ledger, lastCommit ?? EMPTY_COMMIT);
    },

    async readRawEntries() {
      const entries: Record<string, string | null> = {};
      // One key at a time, so that a value that cannot be read does not hide the others.
      for (const key of await listLedgerKeys()) {
        entries[key] = await storage.getItem(key).catch(() => null);
      }
      return entries;
    },
  };
}
