import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsCompact } from '@/hooks/useIsCompact';
import { joinSpoken } from '@/text/phrases';
import type { Tone } from '@/theme/palettes';
import { radius, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { Column, SplitRow } from './Flex';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

/** Decorative, so it gives its room to the text when that is large. */
export function RowIcon({
  name,
  tone = 'neutral',
}: {
  name: IconName;
  tone?: Tone;
}): ReactElement | null {
  const { colors } = useTheme();
  const isCompact = useIsCompact();
  if (isCompact) return null;
  return (
    <View style={[styles.icon, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon name={name} size={18} color={tone} />
    </View>
  );
}

export interface ListRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'aria-expanded' | 'disabled'
> {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** A figure after the title, which wraps below it when space is short. */
  value?: ReactNode;
  /** A fixed-width control or icon at the end of the row. */
  trailing?: ReactNode;
  /** The accessible name; by default the title and the subtitle. */
  label?: string;
  onPress?: () => void;
}

/** A row of a ListCard or a sheet. */
export function ListRow({
  title,
  subtitle,
  leading,
  value,
  trailing,
  label = joinSpoken(title, subtitle),
  onPress,
  ...props
}: ListRowProps): ReactElement {
  const isCompact = useIsCompact();
  const content = (
    <>
      {leading}
      <SplitRow grow>
        <Column style={[styles.text, isCompact && styles.fullWidthText]}>
          <Text variant="button">{title}</Text>
          {subtitle ? (
            <Text variant="secondary" color="muted">
              {subtitle}
            </Text>
          ) : null}
        </Column>
        {value}
      </SplitRow>
      {trailing}
    </>
  );
  return onPress ? (
    <Touchable label={label} onPress={() => onPress()} style={styles.row} {...props}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={label} style={styles.row}>
      {content}
    </View>
  );
}

export function Chevron(): ReactElement {
  return <Icon name="chevron-forward" size={16} color="muted" />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 120, gap: spacing.xxs },
  fullWidthText: { flexBasis: '100%' },
  icon: {
    width: 36,
    height: 36,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
