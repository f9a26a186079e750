import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { VesselHero } from '@/components/Vessel';
import { PALETTES } from '@/theme/palettes';
import { spacing } from '@/theme/tokens';
import { ColorSchemeContext, useResolvedColorScheme } from '@/theme/useTheme';

/** Replaces the root layout, so it can use none of that layout's providers. */
export function RenderErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const scheme = useResolvedColorScheme('system');
  useEffect(() => SplashScreen.hide(), []);
  return (
    <ColorSchemeContext value={scheme}>
      <ScrollView
        style={{ backgroundColor: PALETTES[scheme].background }}
        contentContainerStyle={{ flexGrow: 1, padding: spacing.lg, paddingVertical: spacing.xxxl }}
      >
        <EmptyState
          illustration={<VesselHero kind="plate" finish="crack" />}
          title="Something went wrong"
          message="This screen couldn't be shown. Everything you saved is safe."
        >
          <Button variant="primary" title="Try again" onPress={retry} />
        </EmptyState>
      </ScrollView>
    </ColorSchemeContext>
  );
}
