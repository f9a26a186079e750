import { Platform } from 'react-native';

import { createDeviceServices } from './createDeviceServices';
import { DialogDateTimePicker } from './DialogDateTimePicker';
import { InlineDateTimePicker } from './InlineDateTimePicker';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-notifications', () => jest.requireActual('../../test/mocks/expoNotifications'));

it("provides the platform's date picker", () => {
  const expectedPicker = Platform.select<unknown>({
    ios: InlineDateTimePicker,
    android: DialogDateTimePicker,
  });
  expect(createDeviceServices().DateTimePicker).toBe(expectedPicker);
});

it('keeps a form draft across launches', async () => {
  const draft = { pathname: '/pieces/new', values: { name: 'Tea bowl', photoUri: null } };
  await createDeviceServices().draftStorage.saveDraft(draft);
  expect(await createDeviceServices().draftStorage.loadDraft()).toEqual(draft);
});
