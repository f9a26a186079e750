import type { SaveError } from '@/state/ledgerStore';

const SAVE_ERROR_MESSAGES: Record<SaveError['code'], string> = {
  writeFailed: "Couldn't save, try again",
  notFound: 'This is no longer in your ledger',
  insufficientStock: "There isn't enough in the jar",
  jarArchived: 'One of these jars is no longer on the shelf. Remove it and try again',
  jarInUse: 'This jar has been used in a repair, so it can only be archived',
  stockLimitExceeded: 'That is more than a jar can hold',
  returnDateInFuture: "The return date can't be in the future",
  stepChanged: 'This step has changed since, so it was left as it is',
};

export function getSaveErrorMessage(error: SaveError): string {
  return SAVE_ERROR_MESSAGES[error.code];
}
