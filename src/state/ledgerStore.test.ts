import { deletePiece } from '@/domain/commands/pieces';
import { updateSettings } from '@/domain/commands/settings';
import { saveStep } from '@/domain/commands/steps';

import { createFakeJpeg } from '../../dev/fakes/fakePhotoStorage';
import { createLedgerFixture } from '../../test/ledgerFixture';
import {
  createLoadedStore,
  flushBackgroundTasks,
  getLedger,
  installFixtureClock,
} from '../../test/storeSupport';

installFixtureClock();

const WRITE_FAILED = { ok: false, error: { code: 'writeFailed' } };
const bench = createLedgerFixture().addJar('gold', { stock: 2 }).addPiece('bowl');

describe('executeCommand', () => {
  it('publishes the new ledger only after it is written', async () => {
    const { store, repository } = await createLoadedStore(bench.ledger);
    let finishWrite = () => {};
    jest
      .spyOn(repository, 'saveLedger')
      .mockReturnValue(new Promise((resolve) => (finishWrite = resolve)));

    const result = store.executeCommand(updateSettings, { hourlyWage: 20 });
    await flushBackgroundTasks();
    expect(getLedger(store).settings.hourlyWage).toBe(0);

    finishWrite();
    await result;
    expect(getLedger(store).settings.hourlyWage).toBe(20);
  });

  it('keeps the old values when the write fails', async () => {
    const { store, repository, executeSaveStep } = await createLoadedStore(bench.ledger);
    repository.failNextWrite();
    expect(await executeSaveStep('bowl', 'fill', { lines: [['gold', 1]] })).toEqual(WRITE_FAILED);
    expect(getLedger(store)).toBe(bench.ledger);
  });

  it('takes the stock once when a failed save is tried again', async () => {
    const { repository, executeSaveStep } = await createLoadedStore(bench.ledger);
    repository.failNextWrite();
    await executeSaveStep('bowl', 'fill', { lines: [['gold', 0.5]] });
    await executeSaveStep('bowl', 'fill', { lines: [['gold', 0.5]] });
    expect(repository.getStoredLedger().jars[0].stock).toBe(1.5);
  });

  it('saves no part of a refused step', async () => {
    const { repository, executeSaveStep } = await createLoadedStore(bench.ledger);
    await executeSaveStep('bowl', 'fill', { notes: 'Sabi', lines: [['gold', 3]] });
    expect(repository.getStoredLedger()).toBe(bench.ledger);
  });

  it('runs concurrent commands one at a time against the latest stock', async () => {
    const { store } = await createLoadedStore(bench.ledger);
    const results = await Promise.all(
      (['fill', 'powder'] as const).map((stepKind) => {
        const input = bench.createStepInput('bowl', stepKind, { lines: [['gold', 1.5]] });
        return store.executeCommand(saveStep, input);
      }),
    );
    expect(results).toMatchObject([{ ok: true }, { error: { availableQuantity: 0.5 } }]);
  });

  it('never writes a row that would not load', async () => {
    const { repository, executeCommand } = await createLoadedStore(bench.ledger);
    expect(await executeCommand(updateSettings, { hourlyWage: NaN })).toEqual(WRITE_FAILED);
    expect(repository.getStoredLedger()).toBe(bench.ledger);
  });
});

describe('restoreLedger', () => {
  const backup = createLedgerFixture().addPiece('vase').ledger;

  it('replaces an unreadable ledger', async () => {
    const { store, repository } = await createLoadedStore(bench.ledger);
    repository.setLoadFailure('unreadable');
    await store.loadLedger();
    await store.restoreLedger(backup);
    expect(store.state.getState()).toMatchObject({ status: 'loaded', ledger: backup });
  });

  it('keeps the current ledger when the write fails', async () => {
    const { store, repository } = await createLoadedStore(bench.ledger);
    repository.failNextWrite();
    expect(await store.restoreLedger(backup)).toEqual(WRITE_FAILED);
    expect(getLedger(store)).toBe(bench.ledger);
  });
});

describe('photo files', () => {
  const [COVER, FILL, VASE] = ['photos/cover.jpg', 'photos/fill.jpg', 'photos/vase.jpg'];
  const withPhotos = createLedgerFixture()
    .addPiece('bowl', { coverPhotoUri: COVER })
    .saveStep('bowl', 'fill', { photoUri: FILL })
    .addPiece('vase', { coverPhotoUri: VASE });

  async function createStoreWithPhotos({ ledger } = withPhotos) {
    const app = await createLoadedStore(ledger);
    for (const path of [COVER, FILL, VASE]) app.photoStorage.files.set(path, createFakeJpeg(path));
    return app;
  }

  it('are deleted with their piece', async () => {
    const { photoStorage, executeCommand } = await createStoreWithPhotos();
    await executeCommand(deletePiece, { pieceId: 'bowl' });
    expect(await photoStorage.listPhotoPaths()).toEqual([VASE]);
  });

  it('are deleted when a step replaces them', async () => {
    const { photoStorage, executeSaveStep } = await createStoreWithPhotos();
    await executeSaveStep('bowl', 'fill', { photoUri: 'photos/new.jpg' });
    expect(await photoStorage.listPhotoPaths()).toEqual([COVER, VASE]);
  });

  it('stay when the save that replaces them fails', async () => {
    const { photoStorage, repository, executeSaveStep } = await createStoreWithPhotos();
    repository.failNextWrite();
    await executeSaveStep('bowl', 'fill', { photoUri: 'photos/new.jpg' });
    expect(await photoStorage.listPhotoPaths()).toContain(FILL);
  });

  it('stay while another record references them', async () => {
    const fixture = withPhotos.saveStep('vase', 'fill', { photoUri: FILL });
    const { photoStorage, executeSaveStep } = await createStoreWithPhotos(fixture);
    await executeSaveStep('bowl', 'fill', { photoUri: null });
    expect(await photoStorage.listPhotoPaths()).toContain(FILL);
  });

  it('stay when a form that holds a new one is open during another save', async () => {
    const { photoStorage, executeCommand } = await createStoreWithPhotos();
    const unsavedPath = await photoStorage.importPhoto('file:///cache/new.jpg');
    await executeCommand(deletePiece, { pieceId: 'bowl' });
    expect(await photoStorage.listPhotoPaths()).toContain(unsavedPath);
  });

  it('are deleted by a restore unless the backup references them', async () => {
    const { store, photoStorage } = await createStoreWithPhotos();
    await store.restoreLedger(
      createLedgerFixture().addPiece('cup', { coverPhotoUri: FILL }).ledger,
    );
    await flushBackgroundTasks();
    expect(await photoStorage.listPhotoPaths()).toEqual([FILL]);
  });

  it('are discarded for a cancelled form only if the ledger does not reference them', async () => {
    const { store, photoStorage } = await createStoreWithPhotos();
    await store.discardPhotos([FILL, await photoStorage.importPhoto('file:///cache/new.jpg')]);
    expect(await photoStorage.listPhotoPaths()).toEqual([COVER, FILL, VASE]);
  });

  it('stop neither the save nor the other deletions when one cannot be deleted', async () => {
    const { photoStorage, executeCommand } = await createStoreWithPhotos();
    jest.spyOn(photoStorage, 'deletePhoto').mockRejectedValueOnce(new Error('Simulated failure'));
    expect(await executeCommand(deletePiece, { pieceId: 'bowl' })).toEqual({ ok: true });
    expect(await photoStorage.listPhotoPaths()).toEqual([COVER, VASE]);
  });
});
