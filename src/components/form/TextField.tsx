import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { Field } from '@/components/ui/Field';
import { Input, type InputProps } from '@/components/ui/Input';

import type { FormFieldProps } from './fieldProps';

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  title,
  hint,
  ...inputProps
}: FormFieldProps<Values, Output> & InputProps): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Field title={title ?? inputProps.label} hint={hint} error={error?.message}>
      <Input
        ref={ref}
        value={value}
        onChangeText={onChange}
        hasError={Boolean(error)}
        {...inputProps}
      />
    </Field>
  );
}
