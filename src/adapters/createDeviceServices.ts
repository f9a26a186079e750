import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import type { Services } from '@/services/services';
import { createDraftStorage } from '@/storage/draftStorage';
import { createPagedRepository } from '@/storage/pagedRepository';

import { createDevice } from './device';
import { DialogDateTimePicker } from './DialogDateTimePicker';
import { createFiles } from './files';
import { InlineDateTimePicker } from './InlineDateTimePicker';
import { createPhotoPicker } from './photoPicker';
import { createPhotoStorage } from './photoStorage';
import { createReminders } from './reminders';
import { createTrackingPrompt } from './trackingPrompt';

export function createDeviceServices(): Services {
  return {
    repository: createPagedRepository(AsyncStorage),
    draftStorage: createDraftStorage(AsyncStorage),
    reminders: createReminders(AsyncStorage),
    photoPicker: createPhotoPicker(),
    photoStorage: createPhotoStorage(),
    files: createFiles(),
    trackingPrompt: createTrackingPrompt(),
    device: createDevice(),
    DateTimePicker: Platform.OS === 'android' ? DialogDateTimePicker : InlineDateTimePicker,
  };
}
