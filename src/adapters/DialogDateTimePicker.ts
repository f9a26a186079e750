import {
  DateTimePickerAndroid,
  type AndroidNativeProps,
} from '@react-native-community/datetimepicker';
import { min } from 'date-fns/min';
import { useEffect, useEffectEvent } from 'react';

import type { DateTimePickerProps } from '@/services/dateTimePicker';

/** Resolves to null if the dialog is dismissed or cannot open. */
function openDialog(options: AndroidNativeProps): Promise<Date | null> {
  return new Promise((resolve) => {
    DateTimePickerAndroid.open({
      ...options,
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: () => resolve(null),
    });
  });
}

/** Android has no combined dialog, so `datetime` mode opens the date dialog, then the time one. */
async function pickValue({ mode, value, maximumDate }: DateTimePickerProps): Promise<Date | null> {
  const date = await openDialog({ mode: 'date', value, maximumDate });
  if (date === null || mode === 'date') return date;
  const dateTime = await openDialog({ mode: 'time', value: date });
  // The time dialog does not support `maximumDate`.
  return dateTime && maximumDate ? min([dateTime, maximumDate]) : dateTime;
}

/** The Android picker: opens the system dialogs on mount. Their colours come from the app theme. */
export function DialogDateTimePicker(props: DateTimePickerProps): null {
  const openDialogs = useEffectEvent(() => pickValue(props));
  const reportResult = useEffectEvent((value: Date | null) => {
    if (value !== null) props.onChange(value);
    props.onClose();
  });

  useEffect(() => {
    let isOpen = true;
    void openDialogs().then((value) => {
      if (!isOpen) return;
      isOpen = false;
      reportResult(value);
    });
    return () => {
      if (!isOpen) return;
      isOpen = false;
      // `dismiss` rejects when the activity is gone, and then so is the dialog.
      for (const mode of ['date', 'time'] as const) {
        DateTimePickerAndroid.dismiss(mode).catch(() => {});
      }
    };
  }, []);

  return null;
}
