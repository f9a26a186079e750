import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { playHaptic } from '@/hooks/haptics';
import { motion, radius } from '@/theme/tokens';
import { createStylesHook } from '@/theme/useTheme';

import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

const THUMB_SIZE = 27;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 2;

/** The whole row is the switch, which gives it a full-size target. */
export function SwitchRow({ value, onChange, ...props }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, motion.quick) }],
  }));
  return (
    <ListRow
      {...props}
      role="switch"
      label={props.title}
      aria-checked={value}
      onPress={() => {
        playHaptic('selection');
        onChange(!value);
      }}
      trailing={
        <View style={[styles.track, value && styles.activeTrack]}>
          <Animated.View style={[styles.thumb, thumbPosition]} />
        </View>
      }
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radius.pill,
    backgroundColor: colors.track,
  },
  activeTrack: { backgroundColor: colors.primaryEnd },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.pill,
    backgroundColor: colors.thumb,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  },
}));
