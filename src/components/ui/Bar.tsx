import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { motion, radius } from '@/theme/tokens';
import { createStylesHook } from '@/theme/useTheme';

export interface BarSegment {
  /** A fraction of the bar's width, from 0 to 1. */
  fraction: number;
  color: string;
}

interface BarProps {
  segments: readonly BarSegment[];
  /** The position, from 0 to 1, of an upright reference mark. */
  markerFraction?: number;
  height?: number;
  /** Grows from nothing when it appears. Every bar animates a later change. */
  growsOnMount?: boolean;
}

function GrowingSegment({
  fraction,
  color,
  growsOnMount,
}: BarSegment & Pick<BarProps, 'growsOnMount'>): ReactElement {
  const width = useSharedValue(growsOnMount ? 0 : fraction * 100);
  useEffect(() => {
    width.set(withTiming(fraction * 100, motion.slow));
  }, [fraction, width]);
  const widthStyle = useAnimatedStyle(() => ({ width: `${width.get()}%` }));
  return <Animated.View style={[{ backgroundColor: color }, widthStyle]} />;
}

/** Decorative: the figures that it draws always stand beside it as text. */
export function Bar({
  segments,
  markerFraction,
  height = 5,
  growsOnMount,
}: BarProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden>
      <View style={[styles.track, { height }]}>
        {segments.map((segment, index) => (
          <GrowingSegment key={index} {...segment} growsOnMount={growsOnMount} />
        ))}
      </View>
      {markerFraction !== undefined && (
        <View style={[styles.marker, { left: `${markerFraction * 100}%` }]} />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.neutralTint,
  },
  marker: {
    position: 'absolute',
    top: -4,
    bottom: -4,
    width: 2,
    marginLeft: -2,
    borderRadius: 1,
    backgroundColor: colors.secondary,
  },
}));
