import * as z from 'zod';

import { FORMAT_VERSION } from '@/domain/collections';

import { COLLECTION_NAMES, getPageKey, KEY_PREFIX, type CollectionName } from './pages';

export const MANIFEST_KEY = `${KEY_PREFIX}manifest`;

/** iOS AsyncStorage writes a value atomically only if it is longer than 1,024 characters. */
const MINIMUM_MANIFEST_LENGTH = 1025;

export type PageIds = Record<CollectionName, number[]>;

export const versionSchema = z.object({ formatVersion: z.int().positive() });

export const manifestSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  pageIds: z.record(z.enum(COLLECTION_NAMES), z.array(z.int())),
});

export function serializeManifest(pageIds: PageIds): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, pageIds }).padEnd(MINIMUM_MANIFEST_LENGTH);
}

export function listPageKeys(pageIds: PageIds): string[] {
  return COLLECTION_NAMES.flatMap((name) => pageIds[name].map((id) => getPageKey(name, id)));
}
