import * as ImagePicker from 'expo-image-picker';

import type { PhotoPicker, PickPhotoResult } from '@/services/photos';

const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: ['images'] };

function toPickPhotoResult(result: ImagePicker.ImagePickerResult): PickPhotoResult {
  const asset = result.assets?.[0];
  return asset ? { status: 'picked', temporaryUri: asset.uri } : { status: 'cancelled' };
}

/** On Android 7 to 9, `launchCameraAsync` also requests storage access and rejects if refused. */
function isPermissionError(error: unknown): boolean {
  return (
    error instanceof Error && 'code' in error && error.code === 'ERR_USER_REJECTED_PERMISSIONS'
  );
}

async function takePhoto(): Promise<PickPhotoResult> {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) return { status: 'cameraDenied' };
  try {
    return toPickPhotoResult(await ImagePicker.launchCameraAsync(PICKER_OPTIONS));
  } catch (error) {
    if (isPermissionError(error)) return { status: 'cameraDenied' };
    throw error;
  }
}

export function createPhotoPicker(): PhotoPicker {
  return {
    async pickPhoto(source) {
      if (source === 'camera') return takePhoto();
      // The system picker runs outside the app and needs no permission.
      return toPickPhotoResult(await ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS));
    },

    async getCameraPermissionStatus() {
      const { granted, canAskAgain } = await ImagePicker.getCameraPermissionsAsync();
      if (granted) return 'granted';
      // `status` is not used: Android also reports `denied` once an "Only this time" grant expires.
      return canAskAgain ? 'undetermined' : 'denied';
    },

    async getPendingPhotoUri() {
      const result = await ImagePicker.getPendingResultAsync();
      if (result === null || !('assets' in result)) return null;
      return result.assets?.[0]?.uri ?? null;
    },
  };
}
