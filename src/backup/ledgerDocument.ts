import * as z from 'zod';

import {
  assembleLedger,
  collectionsSchema,
  flattenLedger,
  FORMAT_VERSION,
} from '@/domain/collections';
import type { Ledger } from '@/domain/schema';
import { versionSchema } from '@/storage/manifest';

import { assertConsistency } from './assertConsistency';
import { BackupError } from './BackupError';

export const LEDGER_ENTRY_NAME = 'ledger.json';

const headerSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  createdAt: z.iso.datetime({ precision: 3 }),
});

export interface LedgerDocument {
  createdAt: string;
  ledger: Ledger;
}

function parseDocumentPart<Output>(schema: z.ZodType<Output>, value: unknown): Output {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const detail = `${z.core.toDotPath(issue?.path ?? [])}: ${issue?.message}`;
  throw new BackupError({ code: 'invalidLedger', detail });
}

function validateDocument(value: unknown): LedgerDocument {
  const version = versionSchema.safeParse(value);
  if (!version.success) throw new BackupError({ code: 'ledgerNotFound' });
  if (version.data.formatVersion > FORMAT_VERSION) throw new BackupError({ code: 'newerFormat' });

  // Parsed separately, because extending `collectionsSchema` would discard its compiled parser.
  const collections = parseDocumentPart(collectionsSchema, value);
  const { createdAt } = parseDocumentPart(headerSchema, value);

  let ledger: Ledger;
  try {
    ledger = assembleLedger(collections);
  } catch (error) {
    const detail = error instanceof Error ? error.message : String(error);
    throw new BackupError({ code: 'invalidLedger', detail });
  }
  assertConsistency(ledger, collections);
  return { createdAt, ledger };
}

/** Throws the BackupError that a restore of the result would throw. */
export function encodeLedgerDocument({ createdAt, ledger }: LedgerDocument): Uint8Array {
  const document = { formatVersion: FORMAT_VERSION, createdAt, ...flattenLedger(ledger) };
  validateDocument(document);
  return new TextEncoder().encode(JSON.stringify(document));
}

export function decodeLedgerDocument(bytes: Uint8Array): LedgerDocument {
  let value: unknown;
  try {
    // TextDecoder drops a byte-order mark. `fatal` refuses text saved in another encoding, which
    // would otherwise restore with replacement characters.
    value = JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch (cause) {
    throw new BackupError({ code: 'malformedLedger' }, { cause });
  }
  return validateDocument(value);
}
