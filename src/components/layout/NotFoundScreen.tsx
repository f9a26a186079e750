import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { VesselHero } from '@/components/Vessel';

import { Header } from './Header';
import { Screen } from './Screen';
import { ScreenScrollView } from './ScreenScrollView';

export function NotFoundScreen({
  subject = 'Page',
}: {
  subject?: 'Page' | 'Piece' | 'Step' | 'Jar';
}): ReactElement {
  const router = useRouter();
  const isJar = subject === 'Jar';
  return (
    <Screen header={<Header leading="back" />}>
      <ScreenScrollView>
        <EmptyState
          illustration={<VesselHero kind="other" finish="crack" />}
          title={`${subject} not found`}
          message="It may have been deleted. Everything else in your ledger is as you left it."
        >
          <Button
            variant="primary"
            title={isJar ? 'Go to Shelf' : 'Go to Bench'}
            onPress={() => router.dismissTo(isJar ? '/shelf' : '/')}
          />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}
