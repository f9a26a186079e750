import { createPhotoPicker } from './photoPicker';

jest.mock('expo-image-picker', () => ({
  getCameraPermissionsAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

const imagePicker = jest.requireMock('expo-image-picker');

const TEMPORARY_URI = 'file:///cache/ImagePicker/photo.heic';
const PICKED_RESULT = { canceled: false, assets: [{ uri: TEMPORARY_URI }] };
const CANCELLED_RESULT = { canceled: true, assets: null };

const picker = createPhotoPicker();

beforeEach(() => {
  jest.resetAllMocks();
  imagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
});

describe.each([
  ['camera', imagePicker.launchCameraAsync],
  ['library', imagePicker.launchImageLibraryAsync],
] as const)('picking from the %s', (source, launchPicker) => {
  it('returns the temporary URI', async () => {
    launchPicker.mockResolvedValue(PICKED_RESULT);
    expect(await picker.pickPhoto(source)).toEqual({
      status: 'picked',
      temporaryUri: TEMPORARY_URI,
    });
  });

  it('reports a cancellation', async () => {
    launchPicker.mockResolvedValue(CANCELLED_RESULT);
    expect(await picker.pickPhoto(source)).toEqual({ status: 'cancelled' });
  });

  it('rejects when the native call throws', async () => {
    launchPicker.mockRejectedValue(new Error('No activity found'));
    await expect(picker.pickPhoto(source)).rejects.toThrow('No activity found');
  });
});

describe('with the camera denied', () => {
  beforeEach(() => {
    imagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  });

  it('reports the denial without launching the camera', async () => {
    expect(await picker.pickPhoto('camera')).toEqual({ status: 'cameraDenied' });
    expect(imagePicker.launchCameraAsync).not.toHaveBeenCalled();
  });

  it('opens the library without a permission request', async () => {
    imagePicker.launchImageLibraryAsync.mockResolvedValue(PICKED_RESULT);
    expect(await picker.pickPhoto('library')).toMatchObject({ status: 'picked' });
    expect(imagePicker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
  });
});

it('reports a refusal of the storage permission on Android 9 as cameraDenied', async () => {
  imagePicker.launchCameraAsync.mockRejectedValue(
    Object.assign(new Error('Rejected'), { code: 'ERR_USER_REJECTED_PERMISSIONS' }),
  );
  expect(await picker.pickPhoto('camera')).toEqual({ status: 'cameraDenied' });
});

it.each([
  ['granted', { status: 'granted', granted: true, canAskAgain: true }],
  ['undetermined', { status: 'undetermined', granted: false, canAskAgain: true }],
  ['undetermined', { status: 'denied', granted: false, canAskAgain: true }],
  ['denied', { status: 'denied', granted: false, canAskAgain: false }],
])('reports the camera permission as %s for %j', async (expectedStatus, response) => {
  imagePicker.getCameraPermissionsAsync.mockResolvedValue(response);
  expect(await picker.getCameraPermissionStatus()).toBe(expectedStatus);
});

describe('getPendingPhotoUri', () => {
  it('returns the photo picked before the activity was destroyed', async () => {
    imagePicker.getPendingResultAsync.mockResolvedValue(PICKED_RESULT);
    expect(await picker.getPendingPhotoUri()).toBe(TEMPORARY_URI);
  });

  it.each([null, CANCELLED_RESULT, { code: 'ERR_FAILED', message: 'Failed' }])(
    'returns null for the result %j',
    async (result) => {
      imagePicker.getPendingResultAsync.mockResolvedValue(result);
      expect(await picker.getPendingPhotoUri()).toBeNull();
    },
  );
});
