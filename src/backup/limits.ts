const MEGABYTE = 1_000_000;

/** Backup and restore enforce the same limits. Sizes are uncompressed, in decimal bytes. */
export const BACKUP_LIMITS = {
  archiveBytes: 4000 * MEGABYTE,
  ledgerBytes: 200 * MEGABYTE,
  photoBytes: 25 * MEGABYTE,
  entryCount: 50_000,
} as const;

export type BackupLimit = keyof typeof BACKUP_LIMITS;
