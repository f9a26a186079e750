import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useWindowDimensions, View } from 'react-native';

import { FieldError } from '@/components/ui/Field';
import { Column, Row, SplitRow } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { playHaptic } from '@/hooks/haptics';
import { useFormatter } from '@/hooks/useFormatter';
import { LIMITS } from '@/domain/limits';
import { readNumberField, type NumberFieldValue, type NumberRules } from '@/text/fieldSchemas';

import type { FormFieldProps } from './fieldProps';
import { NumberInput } from './NumberField';

interface StepperFieldProps<Values extends FieldValues, Output> extends Omit<
  FormFieldProps<Values, Output>,
  'hint'
> {
  rules: NumberRules;
  /** A line under the label, derived from the current number. */
  getHint?: (value: number) => string | undefined;
  onValueChange?: (value: NumberFieldValue) => void;
}

const INPUT_WIDTH = 68;

/** A number that can be stepped by `rules.increment`, or typed. */
export function StepperField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  title = label,
  rules,
  getHint,
  onValueChange,
}: StepperFieldProps<Values, Output>): ReactElement {
  const { fontScale } = useWindowDimensions();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const { affixes, increment, maximum = Infinity } = rules;
  // A typed number that breaks a rule, such as 1.3 hours, is still where stepping starts from.
  const lenientRules = { affixes, decimalCount: LIMITS.quantityDecimals };
  const number = readNumberField(value, lenientRules, useFormatter()) ?? 0;
  const hint = getHint?.(number);

  function changeValue(nextValue: NumberFieldValue): void {
    onChange(nextValue);
    onValueChange?.(nextValue);
  }

  function stepValue(direction: 1 | -1): void {
    playHaptic('selection');
    const size = increment?.size ?? 1;
    const stepCount = direction === 1 ? Math.floor(number / size) : Math.ceil(number / size);
    changeValue(Math.min((stepCount + direction) * size, maximum));
  }

  return (
    <Column gap="sm">
      <SplitRow>
        <Column style={{ flexShrink: 1 }}>
          <Text variant="button">{title}</Text>
          {hint ? (
            <Text variant="secondary" color="muted">
              {hint}
            </Text>
          ) : null}
        </Column>
        <Row gap="xs" style={{ marginLeft: 'auto' }}>
          <IconButton
            variant="inset"
            icon="remove"
            label={`Decrease ${label.toLowerCase()}`}
            disabled={number <= 0}
            onPress={() => stepValue(-1)}
          />
          <View style={{ width: INPUT_WIDTH * Math.min(fontScale, 2) }}>
            <NumberInput
              isCentered
              ref={ref}
              label={label}
              inputMode={rules.decimalCount === 0 ? 'numeric' : 'decimal'}
              placeholder="0"
              value={value}
              onChangeText={changeValue}
              hasError={Boolean(error)}
            />
          </View>
          <IconButton
            variant="inset"
            icon="add"
            label={`Increase ${label.toLowerCase()}`}
            disabled={number >= maximum}
            onPress={() => stepValue(1)}
          />
        </Row>
      </SplitRow>
      <FieldError message={error?.message} />
    </Column>
  );
}
