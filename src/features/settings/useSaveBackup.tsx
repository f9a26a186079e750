import { createBackup } from '@/backup/createBackup';
import { formatContents } from '@/components/backup/BackupSummary';
import { describeBackupFailure } from '@/components/backup/failureMessages';
import type { FileTask, TaskControls } from '@/components/backup/useFileTask';
import { Notice } from '@/components/ui/Notice';
import { updateSettings } from '@/domain/commands/settings';
import { useServices } from '@/services/ServicesContext';
import { useLedgerStore } from '@/state/LedgerStoreContext';
import { formatCount } from '@/text/formatter';

/** Returns the action that prepares a backup and hands it to the share sheet. */
export function useSaveBackup({ runTask }: FileTask): () => Promise<void> {
  const services = useServices();
  const store = useLedgerStore();

  async function runBackup({ showProgress, requestConfirmation }: TaskControls): Promise<void> {
    const { ledger } = store.state.getState();
    const now = new Date();
    const options = showProgress('Preparing your backup');
    const backup = await createBackup(ledger, now, services, options);
    // The share sheet waits for a tap: iOS cannot present it over a dialog that is still opening.
    await requestConfirmation({
      title: 'Your backup is ready',
      message: `It holds ${formatContents(ledger, backup.photoCount)}. Keep it somewhere other than this phone, such as a cloud drive or a computer.`,
      details: backup.missingPhotoCount > 0 && (
        <Notice
          tone="warning"
          message={`${formatCount(backup.missingPhotoCount, 'photo is', 'photos are')} no longer on this phone and couldn't be included.`}
        />
      ),
      confirmTitle: 'Share',
    });
    await backup.file.share();
    // The backup is unaffected if this write fails; the row then keeps its earlier date.
    await store.executeCommand(updateSettings, { lastBackupAt: now.toISOString() });
  }

  return () => runTask(runBackup, describeBackupFailure);
}
