import { BACKUP_LIMITS, type BackupLimit } from './limits';

export type BackupProblem =
  | {
      code:
        | 'notZip'
        | 'truncatedZip'
        | 'damagedZip'
        | 'encryptedZip'
        | 'unsupportedCompression'
        | 'ledgerNotFound'
        | 'multipleLedgers'
        | 'malformedLedger'
        | 'newerFormat';
    }
  | { code: 'invalidLedger'; detail: string }
  | { code: 'stockMismatch'; jarLabel: string }
  | { code: 'limitExceeded'; limit: BackupLimit };

/** A refusal caused by the data. Any other error from src/backup is an I/O failure. */
export class BackupError extends Error {
  readonly problem: BackupProblem;

  constructor(problem: BackupProblem, options?: ErrorOptions) {
    super(`Backup data refused: ${JSON.stringify(problem)}`, options);
    this.name = 'BackupError';
    this.problem = problem;
  }
}

export function assertWithinLimit(limit: BackupLimit, value: number): void {
  if (value > BACKUP_LIMITS[limit]) throw new BackupError({ code: 'limitExceeded', limit });
}
