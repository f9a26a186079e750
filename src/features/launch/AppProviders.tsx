import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { FormatterContext } from '@/hooks/useFormatter';
import { useServices } from '@/services/ServicesContext';
import type { LedgerStore } from '@/state/ledgerStore';
import { LedgerStoreContext } from '@/state/LedgerStoreContext';
import { createToastStore, ToastStoreContext } from '@/state/toastStore';
import { createFormatter } from '@/text/formatter';
import { PALETTES } from '@/theme/palettes';
import { ColorSchemeContext, useResolvedColorScheme } from '@/theme/useTheme';

interface AppProvidersProps {
  store: LedgerStore;
  children: ReactNode;
}

export function AppProviders({ store, children }: AppProvidersProps): ReactElement {
  const { device } = useServices();
  const [toastStore] = useState(createToastStore);
  const { appearance, currencySymbol, currencyFractionDigits } = useStore(
    store.state,
    (state) => state.ledger.settings,
  );
  const formatter = useMemo(
    () => createFormatter(device.getLocale(), { currencySymbol, currencyFractionDigits }),
    [device, currencySymbol, currencyFractionDigits],
  );

  const scheme = useResolvedColorScheme(appearance);
  useEffect(() => device.setAppearance(appearance), [device, appearance]);
  useEffect(() => {
    // The window shows behind screen transitions and the keyboard.
    void SystemUI.setBackgroundColorAsync(PALETTES[scheme].background);
  }, [scheme]);

  return (
    <LedgerStoreContext value={store}>
      <ToastStoreContext value={toastStore}>
        <FormatterContext value={formatter}>
          <ColorSchemeContext value={scheme}>
            <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
            <KeyboardProvider>{children}</KeyboardProvider>
          </ColorSchemeContext>
        </FormatterContext>
      </ToastStoreContext>
    </LedgerStoreContext>
  );
}
