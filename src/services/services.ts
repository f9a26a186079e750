import type { DraftStorage } from '@/storage/draftStorage';
import type { LedgerRepository } from '@/storage/ledgerRepository';

import type { DateTimePicker } from './dateTimePicker';
import type { Device, TrackingPrompt } from './device';
import type { Files } from './files';
import type { PhotoPicker, PhotoStorage } from './photos';
import type { Reminders } from './reminders';

/** Everything that depends on the device. An entry point passes one implementation in. */
export interface Services {
  repository: LedgerRepository;
  draftStorage: DraftStorage;
  reminders: Reminders;
  photoPicker: PhotoPicker;
  photoStorage: PhotoStorage;
  files: Files;
  trackingPrompt: TrackingPrompt;
  device: Device;
  DateTimePicker: DateTimePicker;
}
