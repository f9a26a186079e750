import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  mode: 'date' | 'datetime';
  /** The accessible name, such as "Curing start". */
  label: string;
  value: Date;
  maximumDate?: Date;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  onChange: (value: Date) => void;
  /** Called when a picker that has its own dialog closes, after any `onChange`. */
  onClose: () => void;
}

/**
 * Mounted below a date field while that field is expanded. iOS draws an inline picker and may
 * call `onChange` many times; Android opens its dialogs on mount and draws nothing.
 */
export type DateTimePicker = ComponentType<DateTimePickerProps>;
