import type { Ledger } from '@/domain/schema';
import type { Services } from '@/services/services';
import { createDraftStorage } from '@/storage/draftStorage';

import { FakeDateTimePicker } from './FakeDateTimePicker';
import { createFakeDevice, type FakeDevice } from './fakeDevice';
import { createFakeFiles, type FakeFiles } from './fakeFiles';
import { createFakePhotoPicker, type FakePhotoPicker } from './fakePhotoPicker';
import { createFakePhotoStorage, type FakePhotoStorage } from './fakePhotoStorage';
import { createFakeReminders, type FakeReminders } from './fakeReminders';
import { createFakeRepository, type FakeRepository } from './fakeRepository';
import { createFakeTrackingPrompt, type FakeTrackingPrompt } from './fakeTrackingPrompt';
import { createMemoryStorage } from './memoryStorage';

export interface FakeServices extends Services {
  repository: FakeRepository;
  reminders: FakeReminders;
  photoPicker: FakePhotoPicker;
  photoStorage: FakePhotoStorage;
  files: FakeFiles;
  trackingPrompt: FakeTrackingPrompt;
  device: FakeDevice;
}

/** In-memory services with every permission granted. Without `ledger`, a fresh install. */
export function createFakeServices(ledger?: Ledger): FakeServices {
  return {
    repository: createFakeRepository(ledger),
    draftStorage: createDraftStorage(createMemoryStorage()),
    reminders: createFakeReminders(),
    photoPicker: createFakePhotoPicker(),
    photoStorage: createFakePhotoStorage(),
    files: createFakeFiles(),
    trackingPrompt: createFakeTrackingPrompt(),
    device: createFakeDevice(),
    DateTimePicker: FakeDateTimePicker,
  };
}
