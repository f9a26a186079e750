import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { ChipGroup } from '@/components/ui/ChipGroup';
import { Field } from '@/components/ui/Field';
import { SegmentedControl, type Option } from '@/components/ui/SegmentedControl';

import type { FormFieldProps } from './fieldProps';

const MAXIMUM_SEGMENT_COUNT = 3;

interface RadioFieldProps<Values extends FieldValues, Output, Value> extends FormFieldProps<
  Values,
  Output
> {
  options: readonly Option<Value>[];
  onValueChange?: (value: Value) => void;
}

export function RadioField<Values extends FieldValues, Output, Value>({
  control,
  name,
  label,
  hint,
  options,
  onValueChange,
}: RadioFieldProps<Values, Output, Value>): ReactElement {
  const { field } = useController({ control, name });
  const RadioGroup = options.length > MAXIMUM_SEGMENT_COUNT ? ChipGroup : SegmentedControl;
  return (
    <Field title={label} hint={hint}>
      <RadioGroup<Value>
        label={label}
        options={options}
        value={field.value}
        onChange={(value) => {
          field.onChange(value);
          onValueChange?.(value);
        }}
      />
    </Field>
  );
}
