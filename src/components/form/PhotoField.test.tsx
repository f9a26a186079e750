import { fireEvent, screen } from '@testing-library/react-native';

import { listPhotoPaths } from '@/domain/ledger';
import type { PickPhotoResult } from '@/services/photos';

import { createFakePhotoPicker } from '../../../dev/fakes/fakePhotoPicker';
import { createFakeJpeg, createFakePhotoStorage } from '../../../dev/fakes/fakePhotoStorage';
import { addMaterialLine, getStoredRepair, renderRoute } from '../../../test/benchSupport';
import { createLedgerFixture } from '../../../test/ledgerFixture';
import { advanceTime, type RenderedApp } from '../../../test/renderApp';
import { changeAppState, fillFields, pressButton } from '../../../test/userActions';

const OLD_PATH = 'photos/old.jpg';
const NEW_URI = 'file:///cache/new.jpg';
const NEW_PHOTO: PickPhotoResult = { status: 'picked', temporaryUri: NEW_URI };
const STEP_URL = '/piece/bowl/step/bind';
const empty = createLedgerFixture().addJar('gold');
const bowl = empty.addPiece('bowl');
const withStepPhoto = bowl.saveStep('bowl', 'bind', { photoUri: OLD_PATH });
const withCoverPhoto = empty.addPiece('bowl', { coverPhotoUri: OLD_PATH });

function renderWithOldPhoto(url = STEP_URL, fixture = withStepPhoto) {
  const photoStorage = createFakePhotoStorage();
  photoStorage.files.set(OLD_PATH, createFakeJpeg(OLD_PATH));
  return renderRoute(url, fixture, { photoStorage });
}

/** The stored files are exactly those that the ledger references, and came from `sourceUris`. */
function expectPhotos({ photoStorage, repository }: RenderedApp, sourceUris: string[]) {
  const referencedPaths = repository.getStoredLedger().repairs.flatMap(listPhotoPaths);
  expect([...photoStorage.files.keys()]).toEqual(referencedPaths);
  expect([...photoStorage.files.values()]).toEqual(sourceUris.map(createFakeJpeg));
}

async function chooseNewPhoto(app: RenderedApp) {
  app.photoPicker.queueResult(NEW_PHOTO);
  await pressButton('Choose photo');
}

describe.each([
  ['a step photo', STEP_URL, withStepPhoto],
  ['a cover photo', '/piece/bowl/edit', withCoverPhoto],
])('%s', (_name, url, fixture) => {
  test('replacing it twice leaves only the last file', async () => {
    const app = await renderWithOldPhoto(url, fixture);
    await pressButton('Take photo');
    await chooseNewPhoto(app);
    await pressButton('Save');
    expect(app.photoPicker.getRequestedSources()).toEqual(['camera', 'library']);
    expectPhotos(app, [NEW_URI]);
  });

  test('removing it deletes the file', async () => {
    const app = await renderWithOldPhoto(url, fixture);
    await pressButton('Remove photo');
    await pressButton('Save');
    expectPhotos(app, []);
  });

  test('deleting the piece deletes the file', async () => {
    const app = await renderWithOldPhoto('/piece/bowl', fixture);
    await pressButton('Delete piece');
    await pressButton('Delete');
    expectPhotos(app, []);
  });
});

test('a discarded form keeps the old photo and leaves no stray file', async () => {
  const app = await renderWithOldPhoto();
  await chooseNewPhoto(app);
  await pressButton('Close');
  await pressButton('Discard');
  expectPhotos(app, [OLD_PATH]);
});

test('a failed save keeps the old photo and leaves no stray file', async () => {
  const app = await renderWithOldPhoto();
  await chooseNewPhoto(app);
  app.repository.failNextWrite();
  await pressButton('Save');
  await pressButton('Close');
  await pressButton('Discard');
  expectPhotos(app, [OLD_PATH]);
});

test('Save waits for a photo that is still being added', async () => {
  const app = await renderRoute(STEP_URL, bowl);
  app.photoPicker.queueResult(new Promise((resolve) => setTimeout(resolve, 500, NEW_PHOTO)));
  await pressButton('Take photo');
  expect(screen.getByText('Adding photo…')).toBeOnTheScreen();

  await pressButton('Save');
  await advanceTime(500);

  expectPhotos(app, [NEW_URI]);
});

test('a picker failure is reported and keeps the old photo', async () => {
  const app = await renderWithOldPhoto();
  app.photoPicker.queueResult(new Error('Simulated picker failure'));
  await pressButton('Choose photo');
  expect(screen.getByText("Couldn't add that photo, try again")).toBeOnTheScreen();
  await pressButton('Save');
  expectPhotos(app, [OLD_PATH]);
});

test('a photo opens full screen and closes again', async () => {
  await renderWithOldPhoto();
  await pressButton('View photo');
  expect(screen.getByLabelText('Photo')).toBeOnTheScreen();
  await pressButton('Close');
  expect(screen.queryByLabelText('Photo')).toBeNull();
});

test('a missing file shows the placeholder', async () => {
  await renderRoute(STEP_URL, withStepPhoto);
  fireEvent(screen.getByTestId('photo'), 'error', { nativeEvent: { error: 'No such file' } });
  expect(screen.getByText('Photo is missing')).toBeOnTheScreen();
});

describe('with the camera denied', () => {
  test('only the library is offered', async () => {
    const photoPicker = createFakePhotoPicker({
      cameraPermissionStatus: 'undetermined',
      promptAnswer: 'denied',
    });
    await renderRoute(STEP_URL, bowl, { photoPicker });
    await pressButton('Take photo');
    expect(screen.queryByLabelText('Take photo')).toBeNull();
    expect(screen.getByLabelText('Choose photo')).toBeEnabled();
  });

  test('the camera returns once it is allowed in the system settings', async () => {
    const photoPicker = createFakePhotoPicker({ cameraPermissionStatus: 'denied' });
    await renderRoute(STEP_URL, bowl, { photoPicker });
    photoPicker.setCameraPermissionStatus('granted');
    await changeAppState('active');
    expect(screen.getByLabelText('Take photo')).toBeOnTheScreen();
  });
});

describe('when the app is killed behind the camera', () => {
  async function killBehindCamera(app: RenderedApp) {
    app.photoPicker.queueResult(new Promise(() => {}));
    await pressButton('Take photo');
    app.photoPicker.setPendingPhotoUri(NEW_URI);
    await app.restartApp();
  }

  test('the step editor reopens with its draft and the new photo', async () => {
    const app = await renderWithOldPhoto();
    await fillFields({ Notes: 'Taped', 'Curing days': '7' });
    await pressButton('Start next coat');
    await addMaterialLine('Gold powder', '0.5');

    await killBehindCamera(app);
    expect(screen.getByLabelText('Quantity of Gold powder')).toHaveDisplayValue('0.5');
    await pressButton('Save');

    expect(getStoredRepair(app)).toMatchObject({
      steps: { bind: { notes: 'Taped', curingDays: 7, completedCures: [{ curingDays: 7 }] } },
      materialLines: [{ quantity: 0.5 }],
    });
    expectPhotos(app, [NEW_URI]);
  });

  test('New piece reopens with its draft and the new photo', async () => {
    const app = await renderRoute('/piece/new', empty);
    await pressButton(/^Add owner and fee/);
    await fillFields({ Name: 'Cup', Owner: 'Noor' });

    await killBehindCamera(app);
    expect(screen.getByLabelText('Owner')).toHaveDisplayValue('Noor');
    await pressButton('Save');

    expect(screen.getByText('Cup')).toBeOnTheScreen();
    expectPhotos(app, [NEW_URI]);
  });

  test('the recovered draft is not left without a question', async () => {
    await killBehindCamera(await renderWithOldPhoto());
    await pressButton('Close');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});
