import type { ReactElement } from 'react';

import type { TextColor } from '@/theme/palettes';
import { radius, TOUCH_TARGET } from '@/theme/tokens';
import { createStylesHook } from '@/theme/useTheme';

import { Icon, type IconName } from './Icon';
import { PrimaryFill } from './PrimaryFill';
import { Touchable } from './Touchable';

const ICON_COLORS = {
  primary: 'onPrimary',
  outlined: 'text',
  inset: 'text',
  plain: 'muted',
} satisfies Record<string, TextColor>;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLORS;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  disabled,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.button, styles[variant]]}
    >
      {variant === 'primary' && <PrimaryFill borderRadius={TOUCH_TARGET / 2} />}
      <Icon name={icon} size={variant === 'primary' ? 24 : 21} color={ICON_COLORS[variant]} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  primary: { backgroundColor: colors.primaryEnd },
  outlined: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  inset: { backgroundColor: colors.neutralTint },
  plain: {},
}));
