import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { radius, spacing } from '@/theme/tokens';
import { createStylesHook } from '@/theme/useTheme';

import type { RadioGroupProps } from './SegmentedControl';
import { RadioButton } from './RadioButton';
import { Text } from './Text';

/** Keeps a chip that wraps alone from stretching across its line. */
const MAXIMUM_CHIP_WIDTH = 120;

/** A radio group that wraps, for more options than a segmented control holds. */
export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
}: RadioGroupProps<Value>): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <RadioButton
            key={option.label}
            label={option.label}
            isSelected={isSelected}
            onSelect={() => onChange(option.value)}
            style={[styles.target, { maxWidth: MAXIMUM_CHIP_WIDTH * fontScale }]}
          >
            <View style={[styles.chip, isSelected && styles.selectedChip]}>
              <Text variant="label" color={isSelected ? 'gold' : 'secondary'} align="center">
                {option.label}
              </Text>
            </View>
          </RadioButton>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
  target: { flexGrow: 1, justifyContent: 'center', paddingVertical: spacing.xs },
  chip: {
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.inset,
    backgroundColor: colors.inset,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
  selectedChip: { backgroundColor: colors.goldTint, borderColor: colors.primaryEnd },
}));
