import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { EqualColumns } from '@/components/ui/EqualColumns';
import { deleteJar, setJarArchived } from '@/domain/commands/jars';
import { isJarUsed } from '@/domain/jarUsage';
import type { Jar } from '@/domain/schema';
import { useRunCommand } from '@/hooks/useRunCommand';
import { useShowToast } from '@/hooks/useShowToast';
import { useLedger } from '@/state/LedgerStoreContext';

interface JarActionsProps {
  jar: Jar;
  onBeforeDelete: () => void;
  onDeleted: () => void;
}

export function JarActions({ jar, onBeforeDelete, onDeleted }: JarActionsProps): ReactElement {
  const runCommand = useRunCommand();
  const showToast = useShowToast();
  const isUsed = useLedger((ledger) => isJarUsed(ledger.repairs, jar.id));
  const [isConfirming, setIsConfirming] = useState(false);

  async function toggleArchived(): Promise<void> {
    const archived = !jar.archived;
    if (!(await runCommand(setJarArchived, { jarId: jar.id, archived }))) return;
    showToast({ tone: 'success', message: archived ? 'Jar archived' : 'Jar is back on the shelf' });
  }

  async function confirmDelete(): Promise<void> {
    setIsConfirming(false);
    onBeforeDelete();
    if (await runCommand(deleteJar, { jarId: jar.id })) onDeleted();
  }

  return (
    <>
      <EqualColumns>
        <Button
          variant="quiet"
          icon="archive-outline"
          title={jar.archived ? 'Unarchive jar' : 'Archive jar'}
          onPress={toggleArchived}
        />
        {!isUsed && (
          <Button
            variant="quietDestructive"
            icon="trash-outline"
            title="Delete jar"
            onPress={() => setIsConfirming(true)}
          />
        )}
      </EqualColumns>
      {isConfirming && (
        <Dialog
          isVisible
          title={`Delete ${jar.label}?`}
          message="Its stock history is deleted too. This can't be undone."
          onCancel={() => setIsConfirming(false)}
          confirm={{ title: 'Delete', isDestructive: true, onPress: confirmDelete }}
        />
      )}
    </>
  );
}
