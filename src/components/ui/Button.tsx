import type { ReactElement } from 'react';

import { useIsCompact } from '@/hooks/useIsCompact';
import type { TextColor } from '@/theme/palettes';
import { radius, spacing } from '@/theme/tokens';
import { createStylesHook } from '@/theme/useTheme';

import { Icon, type IconName } from './Icon';
import { PrimaryFill } from './PrimaryFill';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TEXT_COLORS = {
  /** The screen's one main action. */
  primary: 'onPrimary',
  /** On the screen's background. */
  outlined: 'text',
  /** Inside a card. */
  tinted: 'gold',
  inset: 'text',
  destructive: 'error',
  /** Text only. */
  link: 'gold',
  quiet: 'secondary',
  quietDestructive: 'error',
} satisfies Record<string, TextColor>;

export type ButtonVariant = keyof typeof TEXT_COLORS;

export interface ButtonProps {
  title: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** The accessible name, where `title` alone is ambiguous. It must start with `title`. */
  label?: string;
  disabled?: boolean;
}

export function Button({
  title,
  onPress,
  variant = 'inset',
  icon,
  label = title,
  disabled,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const isCompact = useIsCompact();
  const color = TEXT_COLORS[variant];
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.button, styles[variant]]}
    >
      {variant === 'primary' && <PrimaryFill borderRadius={radius.md} />}
      {icon && !isCompact && <Icon name={icon} size={18} color={color} />}
      <Text variant={variant === 'link' ? 'label' : 'button'} color={color} align="center">
        {title}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radius.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    maxWidth: '100%',
  },
  primary: { minHeight: 50, backgroundColor: colors.primaryEnd },
  outlined: {
    minHeight: 50,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
  tinted: { backgroundColor: colors.goldTint },
  inset: { backgroundColor: colors.neutralTint },
  destructive: { backgroundColor: colors.errorTint },
  link: { paddingHorizontal: spacing.xs, gap: spacing.xs },
  quiet: {},
  quietDestructive: {},
}));
