import type { FakeServices } from '../../dev/fakes/createFakeServices';
import { createFakeJpeg } from '../../dev/fakes/fakePhotoStorage';
import { createFakeTrackingPrompt } from '../../dev/fakes/fakeTrackingPrompt';
import { createLedgerFixture, FIXTURE_NOW } from '../../test/ledgerFixture';
import {
  createFakeServices,
  flushBackgroundTasks,
  installFixtureClock,
} from '../../test/storeSupport';
import { launchApp } from './launchApp';
import { createLedgerStore } from './ledgerStore';

installFixtureClock();

async function runLaunch(services: FakeServices) {
  const store = createLedgerStore(services);
  const draft = await launchApp(store, services);
  await flushBackgroundTasks();
  return { ...store.state.getState(), draft };
}

describe('tracking prompt', () => {
  it.each([
    ['answered', 1],
    ['error', 1],
    ['undetermined', 2],
  ] as const)(
    'with the outcome %s is requested %d time(s) in two launches',
    async (outcome, count) => {
      const services = {
        ...createFakeServices(),
        trackingPrompt: createFakeTrackingPrompt(outcome),
      };
      expect((await runLaunch(services)).status).toBe('loaded');
      await runLaunch(services);
      expect(services.trackingPrompt.getRequestCount()).toBe(count);
    },
  );

  it('does not block the launch when its answer cannot be saved', async () => {
    const services = createFakeServices();
    services.repository.failNextWrite();
    expect((await runLaunch(services)).status).toBe('loaded');
  });
});

describe('reminders', () => {
  const { ledger } = createLedgerFixture()
    .addPiece('bowl')
    .saveStep('bowl', 'bind', { curingStart: FIXTURE_NOW.toISOString(), curingDays: 7 });

  it('are reconciled at launch', async () => {
    const services = createFakeServices(ledger);
    await runLaunch(services);
    expect(services.reminders.getScheduledReminders()).toHaveLength(1);
  });

  it('never ask for permission at launch', async () => {
    const services = createFakeServices(ledger);
    services.reminders.setPermissionStatus('undetermined');
    await runLaunch(services);
    expect(services.reminders.getPromptCount()).toBe(0);
  });
});

describe('photo sweep', () => {
  const [COVER, STRAY] = ['photos/cover.jpg', 'photos/stray.jpg'];
  const { ledger } = createLedgerFixture().addPiece('bowl', { coverPhotoUri: COVER });

  function addPhotos(services: FakeServices) {
    for (const path of [COVER, STRAY]) services.photoStorage.files.set(path, createFakeJpeg(path));
    return services;
  }

  it('deletes only the files that the ledger does not reference', async () => {
    const services = addPhotos(createFakeServices(ledger));
    await runLaunch(services);
    expect(await services.photoStorage.listPhotoPaths()).toEqual([COVER]);
  });

  it("keeps a saved draft's photo", async () => {
    const services = addPhotos(createFakeServices(ledger));
    await services.draftStorage.saveDraft({ pathname: '/piece/new', values: { photoUri: STRAY } });
    await runLaunch(services);
    expect(await services.photoStorage.listPhotoPaths()).toEqual([COVER, STRAY]);
  });

  it('keeps the photo that the camera took before the app was killed', async () => {
    const services = createFakeServices(ledger);
    await services.draftStorage.saveDraft({ pathname: '/piece/new', values: { photoUri: null } });
    services.photoPicker.setPendingPhotoUri('file:///cache/camera.jpg');
    const { draft } = await runLaunch(services);
    expect(await services.photoStorage.listPhotoPaths()).toEqual([draft?.values.photoUri]);
  });

  it('deletes nothing at first launch', async () => {
    const services = addPhotos(createFakeServices());
    await runLaunch(services);
    expect(await services.photoStorage.listPhotoPaths()).toEqual([COVER, STRAY]);
  });

  it.each(['unreadable', 'unsupportedVersion'] as const)(
    'deletes nothing when the load reports %s',
    async (failure) => {
      const services = addPhotos(createFakeServices(ledger));
      services.repository.setLoadFailure(failure);
      await runLaunch(services);
      expect(await services.photoStorage.listPhotoPaths()).toEqual([COVER, STRAY]);
    },
  );

  it('does not block the launch when the files cannot be listed', async () => {
    const services = createFakeServices(ledger);
    jest.spyOn(services.photoStorage, 'listPhotoPaths').mockRejectedValue(new Error('Simulated'));
    expect((await runLaunch(services)).status).toBe('loaded');
  });
});
