import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { ICON_FONT } from '@/components/ui/Icon';
import { useServices } from '@/services/ServicesContext';
import { launchApp } from '@/state/launchApp';
import { createLedgerStore } from '@/state/ledgerStore';
import type { FormDraft } from '@/storage/draftStorage';
import { FONT_FILES } from '@/theme/typography';

import { AppProviders } from './AppProviders';
import { AppStack } from './AppStack';
import { UnreadableLedgerScreen } from './UnreadableLedgerScreen';

void SplashScreen.preventAutoHideAsync();

export function RootLayout(): ReactElement | null {
  const services = useServices();
  const [store] = useState(() => createLedgerStore(services));
  const status = useStore(store.state, (state) => state.status);
  const [launch, setLaunch] = useState<{ draft: FormDraft | null }>();
  // If a font fails to load, the app opens in the system font.
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_FILES, ...ICON_FONT });

  useEffect(() => {
    void launchApp(store, services).then((draft) => setLaunch({ draft }));
  }, [store, services]);

  const isReady = launch !== undefined && (areFontsLoaded || fontError !== null);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppProviders store={store}>
      {status === 'loaded' ? (
        <AppStack recoveredDraft={launch.draft} />
      ) : (
        <UnreadableLedgerScreen
          isNewerFormat={status === 'unsupportedVersion'}
          onRetry={async () => setLaunch({ draft: await launchApp(store, services) })}
        />
      )}
    </AppProviders>
  );
}
