import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

import type { DateTimePickerProps } from '@/services/dateTimePicker';

// The value formats of HTML's date and datetime-local inputs.
const FORMAT_BY_MODE = { date: 'yyyy-MM-dd', datetime: "yyyy-MM-dd'T'HH:mm" };

export function formatPickerText(value: Date, mode: DateTimePickerProps['mode']): string {
  return format(value, FORMAT_BY_MODE[mode]);
}

/** Calls `onChange` unless a native picker could not produce `text`: incomplete, or too late. */
export function submitPickerText(text: string, props: DateTimePickerProps): void {
  const value = parseISO(text);
  if (!isValid(value) || formatPickerText(value, props.mode) !== text) return;
  if (props.maximumDate && value > props.maximumDate) return;
  props.onChange(value);
}
