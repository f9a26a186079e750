import { createDraftStorage } from '@/storage/draftStorage';

import { createFakeJpeg } from '../../dev/fakes/fakePhotoStorage';
import { createMemoryStorage } from '../../dev/fakes/memoryStorage';
import { createFakeServices } from '../../test/storeSupport';
import { recoverDraft } from './recoverDraft';

const CAMERA_URI = 'file:///cache/camera.jpg';
const DRAFT = {
  pathname: '/piece/bowl/step/fill',
  values: { notes: 'Sabi', hours: '1,5', photoUri: 'photos/old.jpg' },
};

async function createServicesWithDraft() {
  const services = createFakeServices();
  await services.draftStorage.saveDraft(DRAFT);
  return services;
}

it('recovers the values as they were typed', async () => {
  expect(await recoverDraft(await createServicesWithDraft())).toEqual(DRAFT);
});

it('recovers a draft once', async () => {
  const services = await createServicesWithDraft();
  await recoverDraft(services);
  expect(await recoverDraft(services)).toBeNull();
});

it('puts the photo that the camera took into the draft', async () => {
  const services = await createServicesWithDraft();
  services.photoPicker.setPendingPhotoUri(CAMERA_URI);
  const draft = await recoverDraft(services);
  const photo = await services.photoStorage.readPhoto(draft!.values.photoUri!);
  expect(photo).toEqual(createFakeJpeg(CAMERA_URI));
});

it('keeps the values and the old photo when the new one cannot be stored', async () => {
  const services = await createServicesWithDraft();
  services.photoPicker.setPendingPhotoUri(CAMERA_URI);
  services.photoStorage.failNextWrite();
  expect(await recoverDraft(services)).toEqual(DRAFT);
});

it('stores no pending photo without a draft', async () => {
  const services = createFakeServices();
  services.photoPicker.setPendingPhotoUri(CAMERA_URI);
  await recoverDraft(services);
  expect(services.photoStorage.files.size).toBe(0);
});

it('ignores a draft that cannot be parsed', async () => {
  const draftStorage = createDraftStorage(createMemoryStorage([['formDraft', '{"path']]));
  expect(await recoverDraft({ ...createFakeServices(), draftStorage })).toBeNull();
});
