import { openBackup } from '@/backup/openBackup';
import { restoreBackup } from '@/backup/restoreBackup';
import type { Ledger } from '@/domain/schema';
import { useFormatter } from '@/hooks/useFormatter';
import { useShowToast } from '@/hooks/useShowToast';
import { useServices } from '@/services/ServicesContext';
import { useLedgerStore } from '@/state/LedgerStoreContext';

import { BackupSummary } from './BackupSummary';
import { describeRestoreFailure } from './failureMessages';
import type { FileTask, TaskControls } from './useFileTask';

/** Returns the action that picks a file, checks it, asks, and restores it. */
export function useRestoreBackup({ runTask }: FileTask): () => Promise<void> {
  const { files, photoStorage, device } = useServices();
  const store = useLedgerStore();
  const { formatDateTime } = useFormatter();
  const showToast = useShowToast();

  async function commitLedger(ledger: Ledger): Promise<void> {
    const result = await store.restoreLedger(ledger);
    if (!result.ok) throw new Error(`restoreLedger failed with ${result.error.code}`);
  }

  async function runRestore({ showProgress, requestConfirmation }: TaskControls): Promise<void> {
    const pickedFile = await files.pickFile();
    if (pickedFile === null) return;
    const backup = await openBackup(pickedFile, photoStorage, showProgress('Checking the backup'));
    try {
      const { status, ledger } = store.state.getState();
      await requestConfirmation({
        title: 'Restore this backup?',
        message: `It was made on ${formatDateTime(new Date(backup.createdAt))}. Restoring can't be undone.`,
        details: (
          <BackupSummary backup={backup} currentLedger={status === 'loaded' ? ledger : null} />
        ),
        confirmTitle: 'Restore',
        isDestructive: true,
      });
      const { trackingAsked } = ledger.settings;
      const target = { photoStorage, device, trackingAsked, commitLedger };
      await restoreBackup(backup, target, showProgress('Restoring your ledger'));
    } finally {
      backup.file.close();
    }
    showToast({ tone: 'success', message: 'Backup restored' });
  }

  return () => runTask(runRestore, describeRestoreFailure);
}
