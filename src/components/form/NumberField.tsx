import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { Field } from '@/components/ui/Field';
import { Input, type InputProps } from '@/components/ui/Input';
import { useFormatter } from '@/hooks/useFormatter';
import type { NumberFieldValue } from '@/text/fieldSchemas';

import type { FormFieldProps } from './fieldProps';

interface NumberInputProps extends Omit<InputProps, 'value'> {
  value: NumberFieldValue;
  /** Shows the currency symbol before the number. */
  isMoney?: boolean;
}

export function NumberInput({ value, isMoney, ...props }: NumberInputProps): ReactElement {
  const { currencySymbol, formatInputMoney, formatInputNumber } = useFormatter();
  const formatValue = isMoney ? formatInputMoney : formatInputNumber;
  return (
    <Input
      inputMode="decimal"
      // Off once typing starts: Android also selects on the first layout of a focused input,
      // and the next digit would then replace the ones before it.
      selectTextOnFocus={typeof value === 'number'}
      prefix={isMoney ? currencySymbol : undefined}
      value={typeof value === 'number' ? formatValue(value) : (value ?? '')}
      {...props}
    />
  );
}

interface NumberFieldProps<Values extends FieldValues, Output>
  extends FormFieldProps<Values, Output>, Omit<NumberInputProps, 'value'> {
  /** Called after the form has taken the typed text. */
  onValueChange?: () => void;
}

export function NumberField<Values extends FieldValues, Output>({
  control,
  name,
  title,
  hint,
  onValueChange,
  ...inputProps
}: NumberFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Field title={title ?? inputProps.label} hint={hint} error={error?.message}>
      <NumberInput
        ref={ref}
        value={value}
        onChangeText={(text) => {
          onChange(text);
          onValueChange?.();
        }}
        hasError={Boolean(error)}
        {...inputProps}
      />
    </Field>
  );
}
