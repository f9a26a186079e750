import type { Control, FieldPath, FieldValues } from 'react-hook-form';

/** Binds a field to one value of a form. Only that field renders again as the user types. */
export interface FormFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** The accessible name, and the visible label unless `title` is given. */
  label: string;
  title?: string;
  hint?: string;
}
