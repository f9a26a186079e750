import NativeDateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';

import type { DateTimePickerProps } from '@/services/dateTimePicker';

/** The iOS picker: a calendar drawn in place, with a time row in `datetime` mode. */
export function InlineDateTimePicker({
  mode,
  label,
  value,
  maximumDate,
  colorScheme,
  accentColor,
  onChange,
}: DateTimePickerProps): ReactElement {
  return (
    <NativeDateTimePicker
      display="inline"
      mode={mode}
      accessibilityLabel={label}
      value={value}
      maximumDate={maximumDate}
      themeVariant={colorScheme}
      accentColor={accentColor}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}
