import { useState, type ReactElement, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { radius, spacing } from '@/theme/tokens';
import { getMaximumFontScale, getNumberFontScale, typography } from '@/theme/typography';
import { createStylesHook, useTheme } from '@/theme/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface InputProps extends Omit<TextInputProps, 'style'> {
  /** The accessible name. */
  label: string;
  icon?: IconName;
  prefix?: string;
  suffix?: string;
  hasError?: boolean;
  isCentered?: boolean;
  ref?: Ref<TextInput>;
}

/** What a full-width field leaves between its prefix and suffix on the narrowest phone. */
const NARROWEST_NUMBER_WIDTH = 150;

export function Input({
  label,
  icon,
  prefix,
  suffix,
  hasError,
  isCentered,
  onFocus,
  onBlur,
  ...props
}: InputProps): ReactElement {
  const { colors, scheme } = useTheme();
  const styles = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        styles.frame,
        isCentered && styles.centeredFrame,
        isFocused && styles.focusedFrame,
        hasError && styles.invalidFrame,
      ]}
    >
      {icon && <Icon name={icon} size={18} color="muted" />}
      {prefix ? (
        <Text aria-hidden variant="input" color="muted" style={styles.affix}>
          {prefix}
        </Text>
      ) : null}
      <TextInput
        aria-label={label}
        aria-invalid={hasError}
        keyboardAppearance={scheme}
        placeholderTextColor={colors.muted}
        selectionColor={colors.primaryEnd}
        maxFontSizeMultiplier={
          props.inputMode === 'decimal'
            ? getNumberFontScale('input', props.value ?? '', NARROWEST_NUMBER_WIDTH)
            : getMaximumFontScale('input')
        }
        // On an iOS number pad, which has no return key, this adds a Done bar.
        returnKeyType={props.multiline ? undefined : 'done'}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.text, props.multiline && styles.multiline, isCentered && styles.centered]}
        {...props}
      />
      {suffix ? (
        <Text aria-hidden variant="secondary" color="muted" style={styles.affix}>
          {suffix}
        </Text>
      ) : null}
    </View>
  );
}

/** `frame` is shared with the fields that look like an input but are not typed into. */
export const useInputStyles = createStylesHook((colors) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 48,
    paddingHorizontal: spacing.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.inset,
    backgroundColor: colors.inset,
  },
  centeredFrame: { paddingHorizontal: spacing.xs },
  focusedFrame: { borderColor: colors.primaryEnd },
  invalidFrame: { borderColor: colors.error },
  affix: { flexShrink: 0 },
  text: {
    ...typography.input,
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingVertical: spacing.sm,
    paddingHorizontal: 0,
    color: colors.text,
    // The frame shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 92, paddingVertical: spacing.md, textAlignVertical: 'top' },
  centered: { textAlign: 'center', fontFamily: typography.rowTitle.fontFamily },
}));
