import { DarkTheme, DefaultTheme, Stack, ThemeProvider, useRouter, type Href } from 'expo-router';
import { useEffect, useMemo, useState, type ReactElement } from 'react';

import { RecoveredDraftContext } from '@/state/recoverDraft';
import type { FormDraft } from '@/storage/draftStorage';
import { useTheme } from '@/theme/useTheme';

import { useReminderEvents } from './useReminderEvents';

export function AppStack({ recoveredDraft }: { recoveredDraft: FormDraft | null }): ReactElement {
  const router = useRouter();
  const { colors, scheme } = useTheme();
  useReminderEvents();

  const [isDraftReleased, setIsDraftReleased] = useState(false);
  const draftContext = useMemo(
    () => ({
      draft: isDraftReleased ? null : recoveredDraft,
      releaseDraft: () => setIsDraftReleased(true),
    }),
    [isDraftReleased, recoveredDraft],
  );
  useEffect(() => {
    if (recoveredDraft) router.navigate(recoveredDraft.pathname as Href);
  }, [router, recoveredDraft]);

  const navigationTheme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [scheme, colors]);

  return (
    <ThemeProvider value={navigationTheme}>
      <RecoveredDraftContext value={draftContext}>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen
            name="settings"
            options={{ presentation: 'transparentModal', animation: 'fade' }}
          />
        </Stack>
      </RecoveredDraftContext>
    </ThemeProvider>
  );
}
