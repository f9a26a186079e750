import { useEffect, useRef, type ReactElement } from 'react';

import type { DateTimePickerProps } from '@/services/dateTimePicker';

import { formatPickerText, submitPickerText } from '../fakes/pickerText';

/** The browser's own date input, with the name and value format of FakeDateTimePicker. */
export function BrowserDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, label, value, maximumDate, colorScheme, accentColor } = props;
  const text = formatPickerText(value, mode);
  const inputRef = useRef<HTMLInputElement>(null);

  // Uncontrolled, because a controlled input would reset while a date is half typed.
  useEffect(() => {
    if (inputRef.current && inputRef.current.value !== text) inputRef.current.value = text;
  }, [text]);

  return (
    <input
      ref={inputRef}
      type={mode === 'date' ? 'date' : 'datetime-local'}
      aria-label={`${label} picker`}
      max={maximumDate && formatPickerText(maximumDate, mode)}
      onChange={(event) => submitPickerText(event.target.value, props)}
      style={{
        colorScheme,
        boxSizing: 'border-box',
        width: '100%',
        minHeight: 48,
        padding: '0 14px',
        border: `1px solid ${accentColor}`,
        borderRadius: 14,
        outlineColor: accentColor,
        background: 'transparent',
        font: '16px system-ui, sans-serif',
      }}
    />
  );
}
