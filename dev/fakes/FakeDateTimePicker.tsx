import type { ReactElement } from 'react';
import { TextInput } from 'react-native';

import type { DateTimePickerProps } from '@/services/dateTimePicker';

import { formatPickerText, submitPickerText } from './pickerText';

/** A text input named "<label> picker" that takes `2027-01-07` or `2027-01-07T16:00`. */
export function FakeDateTimePicker(props: DateTimePickerProps): ReactElement {
  return (
    <TextInput
      aria-label={`${props.label} picker`}
      defaultValue={formatPickerText(props.value, props.mode)}
      onChangeText={(text) => submitPickerText(text, props)}
      onSubmitEditing={props.onClose}
    />
  );
}
