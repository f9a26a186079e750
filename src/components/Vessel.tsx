import { memo, useId, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Defs, Ellipse, RadialGradient, Stop, SvgXml } from 'react-native-svg';

import type { SeamFinish } from '@/domain/progress';
import type { PieceKind } from '@/domain/schema';
import { createVesselSvg } from '@/illustrations/vesselSvg';
import { useTheme } from '@/theme/useTheme';

interface VesselProps {
  kind: PieceKind;
  finish: SeamFinish;
  width: number;
}

const ASPECT_RATIO = 200 / 160;
const SHORT_SCREEN_HEIGHT = 640;

/** React's ids contain characters that `url(#…)` does not accept. */
export function useSvgId(): string {
  return useId().replace(/\W/g, '');
}

export const Vessel = memo(function Vessel({ kind, finish, width }: VesselProps): ReactElement {
  const svg = createVesselSvg(kind, finish, useSvgId());
  return (
    <View aria-hidden>
      <SvgXml xml={svg} width={width} height={width / ASPECT_RATIO} />
    </View>
  );
});

/** A soft gold light behind an illustration. */
export function Glow({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const gradientId = useSvgId();
  return (
    <View aria-hidden style={styles.glow}>
      <Svg style={StyleSheet.absoluteFill} width="100%" height="100%">
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset={0} stopColor={colors.primaryEnd} stopOpacity={0.3} />
            <Stop offset={0.6} stopColor={colors.primaryEnd} stopOpacity={0.09} />
            <Stop offset={1} stopColor={colors.primaryEnd} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Ellipse cx="50%" cy="50%" rx="50%" ry="50%" fill={`url(#${gradientId})`} />
      </Svg>
      <View>{children}</View>
    </View>
  );
}

export function VesselHero(props: Omit<VesselProps, 'width'>): ReactElement {
  // Smaller on a short screen, where it would push an empty state's buttons out of view.
  const width = useWindowDimensions().height < SHORT_SCREEN_HEIGHT ? 168 : 224;
  return (
    <Glow>
      <Vessel {...props} width={width} />
    </Glow>
  );
}

const styles = StyleSheet.create({
  glow: { width: '100%', maxWidth: 340, alignSelf: 'center', alignItems: 'center' },
});
