import type { PhotoPicker, PhotoSource, PickPhotoResult } from '@/services/photos';
import type { PermissionStatus } from '@/services/reminders';

import { createFakeId } from './createFakeId';

export interface FakePhotoPickerOptions {
  cameraPermissionStatus?: PermissionStatus;
  /** What the user answers when the camera permission prompt appears. */
  promptAnswer?: 'granted' | 'denied';
  /** Supplies the result when none is queued. By default a new photo is picked. */
  choosePhoto?: (source: PhotoSource) => Promise<PickPhotoResult>;
}

/** An Error makes `pickPhoto` reject, and a pending promise keeps the picker open. */
type QueuedResult = PickPhotoResult | Promise<PickPhotoResult> | Error;

export interface FakePhotoPicker extends PhotoPicker {
  queueResult(result: QueuedResult): void;
  getRequestedSources(): PhotoSource[];
  setCameraPermissionStatus(status: PermissionStatus): void;
  /** As if Android had killed the app after this photo was picked. Reported once. */
  setPendingPhotoUri(temporaryUri: string): void;
}

async function chooseNewPhoto(): Promise<PickPhotoResult> {
  return { status: 'picked', temporaryUri: `file:///cache/${createFakeId()}.jpg` };
}

export function createFakePhotoPicker(options: FakePhotoPickerOptions = {}): FakePhotoPicker {
  const { promptAnswer = 'granted', choosePhoto = chooseNewPhoto } = options;
  let cameraPermissionStatus = options.cameraPermissionStatus ?? 'granted';
  let pendingPhotoUri: string | null = null;
  const queuedResults: QueuedResult[] = [];
  const requestedSources: PhotoSource[] = [];

  return {
    async pickPhoto(source) {
      requestedSources.push(source);
      if (source === 'camera') {
        if (cameraPermissionStatus === 'undetermined') cameraPermissionStatus = promptAnswer;
        if (cameraPermissionStatus === 'denied') return { status: 'cameraDenied' };
      }
      const result = queuedResults.shift() ?? choosePhoto(source);
      if (result instanceof Error) throw result;
      return result;
    },
    getCameraPermissionStatus: async () => cameraPermissionStatus,
    async getPendingPhotoUri() {
      const temporaryUri = pendingPhotoUri;
      pendingPhotoUri = null;
      return temporaryUri;
    },
    queueResult(result) {
      queuedResults.push(result);
    },
    getRequestedSources: () => [...requestedSources],
    setCameraPermissionStatus(status) {
      cameraPermissionStatus = status;
    },
    setPendingPhotoUri(temporaryUri) {
      pendingPhotoUri = temporaryUri;
    },
  };
}
