import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radius, spacing } from '@/theme/tokens';
import { createStylesHook } from '@/theme/useTheme';
import { useIsCompact } from '@/hooks/useIsCompact';

import { RadioButton } from './RadioButton';
import { Text } from './Text';

export interface Option<Value> {
  value: Value;
  label: string;
}

export interface RadioGroupProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: RadioGroupProps<Value>): ReactElement {
  const styles = useStyles();
  const isCompact = useIsCompact();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <RadioButton
            key={option.label}
            label={option.label}
            isSelected={isSelected}
            onSelect={() => onChange(option.value)}
            style={[styles.segment, !isCompact && styles.equalSegment]}
          >
            <View style={[styles.face, isSelected && styles.selectedFace]}>
              <Text variant="button" color={isSelected ? 'text' : 'secondary'} align="center">
                {option.label}
              </Text>
            </View>
          </RadioButton>
        );
      })}
    </View>
  );
}

const SEGMENT_INSET = 3;

const useStyles = createStylesHook((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    backgroundColor: colors.inset,
    borderRadius: radius.md,
  },
  segment: { flexGrow: 1, padding: SEGMENT_INSET },
  equalSegment: { flexBasis: 0 },
  face: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radius.md - SEGMENT_INSET,
  },
  selectedFace: { backgroundColor: colors.raised, boxShadow: `0 1px 3px ${colors.shadow}` },
}));
