import type { ReactElement } from 'react';

import type { Backup } from '@/backup/openBackup';
import { listLedgerPhotoPaths } from '@/domain/ledger';
import type { Ledger } from '@/domain/schema';
import { formatCount } from '@/text/formatter';

import { Divider } from '../ui/Card';
import { Column } from '../ui/Flex';
import { ListRow, RowIcon } from '../ui/ListRow';
import { Notice } from '../ui/Notice';

/** `3 pieces, 4 jars, 6 photos` */
export function formatContents({ repairs, jars }: Ledger, photoCount: number): string {
  return [
    formatCount(repairs.length, 'piece'),
    formatCount(jars.length, 'jar'),
    photoCount === 0 ? 'no photos' : formatCount(photoCount, 'photo'),
  ].join(', ');
}

function describeReplacedData(ledger: Ledger | null): string {
  if (ledger === null) return "The ledger that couldn't be opened";
  if (ledger.repairs.length + ledger.jars.length === 0) return 'Your settings; the ledger is empty';
  return `Your settings, ${formatContents(ledger, listLedgerPhotoPaths(ledger).length)}`;
}

interface BackupSummaryProps {
  backup: Backup;
  /** Null when the stored ledger is unreadable. */
  currentLedger: Ledger | null;
}

export function BackupSummary({ backup, currentLedger }: BackupSummaryProps): ReactElement {
  const { ledger, photoEntries, missingPhotoCount } = backup;
  return (
    <Column>
      <ListRow
        leading={<RowIcon name="archive-outline" tone="gold" />}
        title="In the backup"
        subtitle={formatContents(ledger, photoEntries.size)}
      />
      <Divider />
      <ListRow
        leading={<RowIcon name="phone-portrait-outline" tone="error" />}
        title="Replaced on this phone"
        subtitle={describeReplacedData(currentLedger)}
      />
      {missingPhotoCount > 0 && (
        <Notice
          tone="warning"
          message={`${formatCount(missingPhotoCount, 'photo is', 'photos are')} missing or damaged, and will show a placeholder.`}
        />
      )}
    </Column>
  );
}
