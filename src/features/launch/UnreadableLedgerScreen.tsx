import { useState, type ReactElement } from 'react';

import { RecoveryActions } from '@/components/backup/RecoveryActions';
import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { VesselHero } from '@/components/Vessel';

interface UnreadableLedgerScreenProps {
  isNewerFormat: boolean;
  /** This screen is unmounted if the ledger then loads. */
  onRetry: () => Promise<void>;
}

export function UnreadableLedgerScreen({
  isNewerFormat,
  onRetry,
}: UnreadableLedgerScreenProps): ReactElement {
  const [retryState, setRetryState] = useState<'idle' | 'running' | 'failed'>('idle');

  async function retryLoad(): Promise<void> {
    setRetryState('running');
    await onRetry();
    setRetryState('failed');
  }

  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState
          illustration={<VesselHero kind="bowl" finish="crack" />}
          title={isNewerFormat ? 'Update the app to open your ledger' : "Couldn't open your ledger"}
          message={
            isNewerFormat
              ? 'It was saved by a newer version of Kintsugi. Nothing has been changed or deleted.'
              : 'Nothing has been changed or deleted. Try again, or restore a backup.'
          }
        >
          {retryState === 'failed' && <Notice tone="error" message="It still can't be opened" />}
          <Button
            variant="primary"
            title="Retry"
            disabled={retryState === 'running'}
            onPress={retryLoad}
          />
          <RecoveryActions />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}
