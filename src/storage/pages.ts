import { listSteps } from '@/domain/ledger';
import type { Collections } from '@/domain/collections';
import type { Ledger } from '@/domain/schema';

export const KEY_PREFIX = 'ledger:';

export const COLLECTION_NAMES = [
  'pieces',
  'steps',
  'materialLines',
  'jars',
  'stockAdjustments',
  'settings',
] as const satisfies readonly (keyof Collections)[];

export type CollectionName = (typeof COLLECTION_NAMES)[number];

// Page sizes are part of the stored format: a loaded page is reused by its index.
// 20 repairs have 100 steps. Paging by repair keeps an edit from shifting later pages.
const REPAIRS_PER_PAGE = 20;
const ROWS_PER_PAGE = 100;

export interface Page {
  /** The immutable ledger objects behind the page. Equal identities mean equal rows. */
  sources: readonly object[];
  getRows: () => readonly object[];
}

export function getPageKey(collectionName: CollectionName, pageId: number): string {
  return `${KEY_PREFIX}${collectionName}:${pageId}`;
}

export function mapCollections<Value>(
  getValue: (collectionName: CollectionName) => Value,
): Record<CollectionName, Value> {
  const entries = COLLECTION_NAMES.map((name) => [name, getValue(name)]);
  return Object.fromEntries(entries) as Record<CollectionName, Value>;
}

function splitIntoPages<Source extends object>(
  allSources: readonly Source[],
  pageSize: number,
  getRows: (source: Source) => object | readonly object[] = (source) => source,
): Page[] {
  const pages: Page[] = [];
  for (let index = 0; index < allSources.length; index += pageSize) {
    const sources = allSources.slice(index, index + pageSize);
    pages.push({ sources, getRows: () => sources.flatMap(getRows) });
  }
  return pages;
}

export function splitLedgerIntoPages(ledger: Ledger): Record<CollectionName, Page[]> {
  const { repairs } = ledger;
  return {
    pieces: splitIntoPages(repairs, REPAIRS_PER_PAGE, (repair) => repair.piece),
    steps: splitIntoPages(repairs, REPAIRS_PER_PAGE, listSteps),
    materialLines: splitIntoPages(repairs, REPAIRS_PER_PAGE, (repair) => repair.materialLines),
    jars: splitIntoPages(ledger.jars, ROWS_PER_PAGE),
    stockAdjustments: splitIntoPages(ledger.stockAdjustments, ROWS_PER_PAGE),
    settings: splitIntoPages([ledger.settings], 1),
  };
}

export function hasSameSources(left: Page, right: Page): boolean {
  return (
    left.sources.length === right.sources.length &&
    left.sources.every((source, index) => source === right.sources[index])
  );
}
