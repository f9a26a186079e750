import type { ReactElement } from 'react';

import { exportStoredData } from '@/exports/textExports';
import { useServices } from '@/services/ServicesContext';

import { Button } from '../ui/Button';
import { describeExportFailure } from './failureMessages';
import { FileTaskDialog } from './FileTaskDialog';
import { useFileTask } from './useFileTask';
import { useRestoreBackup } from './useRestoreBackup';

/** The ways out of a ledger that cannot be loaded. */
export function RecoveryActions(): ReactElement {
  const services = useServices();
  const task = useFileTask();
  const restoreBackup = useRestoreBackup(task);

  async function shareStoredData(): Promise<void> {
    const file = await exportStoredData(services);
    await file.share();
  }

  return (
    <>
      <Button
        variant="outlined"
        icon="arrow-undo-outline"
        title="Restore a backup"
        onPress={restoreBackup}
      />
      <Button
        variant="quiet"
        icon="share-outline"
        title="Export stored data"
        onPress={() => task.runTask(shareStoredData, describeExportFailure)}
      />
      <FileTaskDialog task={task} />
    </>
  );
}
