import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { TextColor } from '@/theme/palettes';
import {
  getMaximumFontScale,
  getNumberFontScale,
  typography,
  type TextVariant,
} from '@/theme/typography';
import { useTheme } from '@/theme/useTheme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: TextColor;
  align?: 'center' | 'right';
}

const variantStyles = StyleSheet.create(typography);

const styles = StyleSheet.create({
  // Shrinks inside a row, so that long text wraps instead of overflowing.
  wrapping: { flexShrink: 1, minWidth: 0 },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});

/** The content width of a card on the narrowest phone. */
const NARROWEST_LINE_WIDTH = 254;

function getFontScaleLimit(variant: TextVariant, children: TextProps['children']): number {
  const isFigure = 'fontVariant' in typography[variant];
  return isFigure && typeof children === 'string'
    ? getNumberFontScale(variant, children, NARROWEST_LINE_WIDTH)
    : getMaximumFontScale(variant);
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={getFontScaleLimit(variant, props.children)}
      style={[
        variantStyles[variant],
        styles.wrapping,
        align && styles[align],
        { color: colors[color] },
        style,
      ]}
      {...props}
    />
  );
}
