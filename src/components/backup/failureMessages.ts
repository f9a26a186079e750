import { BackupError, type BackupProblem } from '@/backup/BackupError';
import { BACKUP_LIMITS, type BackupLimit } from '@/backup/limits';

import type { Failure } from './useFileTask';

const STORAGE_ADVICE = 'Check that your phone has free space, then try again.';

const LIMIT_MESSAGES: Record<BackupLimit, string> = {
  archiveBytes: `It is larger than ${BACKUP_LIMITS.archiveBytes / 1e9} GB, the most a backup can be.`,
  ledgerBytes: `Its records take more than ${BACKUP_LIMITS.ledgerBytes / 1e6} MB, the most a backup can hold.`,
  photoBytes: `One of its photos is larger than ${BACKUP_LIMITS.photoBytes / 1e6} MB, the most a backup can hold.`,
  entryCount: `It has more than ${BACKUP_LIMITS.entryCount / 1000} thousand files, the most a backup can hold.`,
};

function describeProblem(problem: BackupProblem): string {
  switch (problem.code) {
    case 'notZip':
      return "This isn't a zip file. Choose the zip that “Save a backup” made. If you unzipped it, zip its folder again.";
    case 'truncatedZip':
      return 'The end of this zip file is missing. Download or copy it again, and let it finish.';
    case 'damagedZip':
      return 'This zip file is damaged. Try another copy of it.';
    case 'encryptedZip':
      return 'This zip file has a password. Unzip it, then zip it again without one.';
    case 'unsupportedCompression':
      return "This zip file is compressed in a way the app can't read. Unzip it, then zip it again with the standard settings.";
    case 'ledgerNotFound':
      return "This zip file isn't a Kintsugi backup: it has no Kintsugi ledger in it.";
    case 'multipleLedgers':
      return 'This zip file holds more than one backup. Zip just the one you want.';
    case 'malformedLedger':
      return "The ledger.json file in it can't be read. It may have been edited, or saved as something other than UTF-8.";
    case 'newerFormat':
      return 'It was made by a newer version of Kintsugi. Update the app, then try again.';
    case 'invalidLedger':
      return `One of its records isn't valid (${problem.detail}).`;
    case 'stockMismatch':
      return `The stock of “${problem.jarLabel}” doesn't match that jar's history.`;
    case 'limitExceeded':
      return LIMIT_MESSAGES[problem.limit];
  }
}

function describeCause(error: unknown): string {
  return error instanceof BackupError ? describeProblem(error.problem) : STORAGE_ADVICE;
}

export function describeRestoreFailure(error: unknown): Failure {
  return {
    title: "Couldn't restore this file",
    message: `${describeCause(error)}\n\nNothing on this phone was changed.`,
  };
}

export function describeBackupFailure(error: unknown): Failure {
  return { title: "Couldn't make the backup", message: describeCause(error) };
}

export function describeExportFailure(): Failure {
  return { title: "Couldn't export", message: STORAGE_ADVICE };
}
