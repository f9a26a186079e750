import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { DISABLED_OPACITY, PRESSED_OPACITY, TOUCH_TARGET } from '@/theme/tokens';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** The accessible name. It replaces the text of the children for a screen reader. */
  label: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const MINIMUM_SIZE = { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET };

/** The base of every control: a role, a name, a 44-point target and press feedback. */
export function Touchable({ label, style, ...props }: TouchableProps): ReactElement {
  const restingOpacity = props.disabled ? DISABLED_OPACITY : 1;
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={({ pressed }) => [
        MINIMUM_SIZE,
        style,
        { opacity: pressed ? PRESSED_OPACITY : restingOpacity },
      ]}
      {...props}
    />
  );
}
