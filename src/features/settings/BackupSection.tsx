import type { ReactElement } from 'react';

import { describeExportFailure } from '@/components/backup/failureMessages';
import { FileTaskDialog } from '@/components/backup/FileTaskDialog';
import { useFileTask } from '@/components/backup/useFileTask';
import { useRestoreBackup } from '@/components/backup/useRestoreBackup';
import { ListCard } from '@/components/ui/Card';
import { Chevron, ListRow, RowIcon } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { exportPiecesCsv } from '@/exports/textExports';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/services/ServicesContext';
import { useLedger, useLedgerStore } from '@/state/LedgerStoreContext';

import { useSaveBackup } from './useSaveBackup';

export function BackupSection(): ReactElement {
  const services = useServices();
  const store = useLedgerStore();
  const { formatDateTime } = useFormatter();
  const lastBackupAt = useLedger((ledger) => ledger.settings.lastBackupAt);
  const task = useFileTask();
  const saveBackup = useSaveBackup(task);
  const restoreBackup = useRestoreBackup(task);

  async function shareSpreadsheet(): Promise<void> {
    await exportPiecesCsv(store.state.getState().ledger, services).share();
  }

  return (
    <Section title="Your data">
      <ListCard>
        <ListRow
          leading={<RowIcon name="archive-outline" tone="gold" />}
          title="Save a backup"
          // "Prepared", because the share sheet does not report whether the file was saved.
          subtitle={
            lastBackupAt
              ? `Last prepared ${formatDateTime(new Date(lastBackupAt))}`
              : 'No backup prepared yet'
          }
          trailing={<Chevron />}
          onPress={saveBackup}
        />
        <ListRow
          leading={<RowIcon name="arrow-undo-outline" />}
          title="Restore a backup"
          subtitle="Replaces this phone's ledger"
          trailing={<Chevron />}
          onPress={restoreBackup}
        />
        <ListRow
          leading={<RowIcon name="grid-outline" />}
          title="Export to spreadsheet"
          subtitle="A CSV file, one row per piece"
          trailing={<Chevron />}
          onPress={() => task.runTask(shareSpreadsheet, describeExportFailure)}
        />
      </ListCard>
      <FileTaskDialog task={task} />
    </Section>
  );
}
