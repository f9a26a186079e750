import { screen } from '@testing-library/react-native';
import { strToU8, unzipSync, zipSync } from 'fflate';

import { generateLedger } from '../../../dev/fixtures/generateLedger';
import {
  attachSixPhotos,
  BACKUP_TIME,
  createArchive,
  createSampleLedger,
  createSixPhotos,
} from '../../../test/backupSupport';
import { pressButton } from '../../../test/userActions';
import { flushPromises, renderApp } from '../../../test/renderApp';

const sampleLedger = attachSixPhotos(createSampleLedger());
let archive: Uint8Array;

beforeAll(async () => {
  archive = await createArchive(sampleLedger, createSixPhotos());
});

describe('Save a backup', () => {
  async function openSettings() {
    const app = await renderApp({
      ledger: sampleLedger,
      initialUrl: '/settings',
      now: BACKUP_TIME,
    });
    for (const [path, bytes] of createSixPhotos()) app.photoStorage.files.set(path, bytes);
    return app;
  }

  test('shares one zip with the ledger and its photos', async () => {
    const { files } = await openSettings();

    await pressButton(/^Save a backup/);
    expect(screen.getByText(/It holds 3 pieces, 4 jars, 6 photos/)).toBeOnTheScreen();
    await pressButton('Share');

    expect(Object.keys(unzipSync(files.sharedFiles[0].bytes))).toHaveLength(7);
  });

  test('shows when a backup was last prepared', async () => {
    await openSettings();

    await pressButton('Save a backup, No backup prepared yet');
    await pressButton('Share');

    expect(screen.getByText('Last prepared 11 Jan, 10:30')).toBeOnTheScreen();
  });

  test('records no date for a backup that never reached the share sheet', async () => {
    await openSettings();

    await pressButton(/^Save a backup/);
    await pressButton('Cancel');

    expect(screen.getByText('No backup prepared yet')).toBeOnTheScreen();
  });

  test('Cancel during progress closes the dialog and leaves no file', async () => {
    const { files, photoStorage } = await openSettings();
    let finishRead = (_bytes: null) => {};
    jest
      .spyOn(photoStorage, 'readPhoto')
      .mockReturnValueOnce(new Promise((resolve) => (finishRead = resolve)));
    await pressButton(/^Save a backup/);
    expect(screen.getByRole('progressbar', { name: 'Preparing your backup' })).toBeOnTheScreen();

    await pressButton('Cancel');
    finishRead(null);
    await flushPromises();

    expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull();
    expect(files.getOpenFileCount()).toBe(0);
  });

  test('counts the photos that the phone no longer has', async () => {
    const { photoStorage } = await openSettings();
    photoStorage.files.delete('photos/photo-bind.jpg');

    await pressButton(/^Save a backup/);

    expect(screen.getByText(/^1 photo is no longer on this phone/)).toBeOnTheScreen();
  });

  test('reports a failed write', async () => {
    const { files } = await openSettings();
    files.failNext('write');

    await pressButton(/^Save a backup/);

    expect(screen.getByRole('heading', { name: "Couldn't make the backup" })).toBeOnTheScreen();
  });
});

describe('Restore a backup', () => {
  const currentLedger = attachSixPhotos(generateLedger({ pieceCount: 5, now: BACKUP_TIME }), 'old');

  async function pickFile(bytes: Uint8Array | null) {
    const app = await renderApp({
      ledger: currentLedger,
      initialUrl: '/settings',
      now: BACKUP_TIME,
    });
    for (const [path, photo] of createSixPhotos('old')) app.photoStorage.files.set(path, photo);
    if (bytes) app.files.setNextPickedFile(bytes);
    await pressButton(/^Restore a backup/);
    return app;
  }

  test('shows what the file holds and what it replaces', async () => {
    await pickFile(archive);

    expect(screen.getByText(/made on 11 Jan, 10:30/)).toBeOnTheScreen();
    expect(screen.getByLabelText('In the backup, 3 pieces, 4 jars, 6 photos')).toBeOnTheScreen();
    expect(
      screen.getByLabelText(/^Replaced on this phone, Your settings, 5 pieces/),
    ).toBeOnTheScreen();
  });

  test('counts missing photos in the summary', async () => {
    await pickFile(zipSync({ 'ledger.json': unzipSync(archive)['ledger.json'] }));

    expect(screen.getByText(/^6 photos are missing or damaged/)).toBeOnTheScreen();
  });

  test('Restore replaces the ledger and its photos', async () => {
    const { repository, photoStorage } = await pickFile(archive);

    await pressButton('Restore');

    expect(screen.getByText('Backup restored')).toBeOnTheScreen();
    expect(repository.getStoredLedger().jars).toEqual(sampleLedger.jars);
    expect(photoStorage.files).toEqual(createSixPhotos());
  });

  test('Restore rebuilds the reminders', async () => {
    const { reminders } = await pickFile(archive);

    await pressButton('Restore');

    expect(await reminders.listScheduledReminders()).toMatchObject([
      { pieceName: 'Celadon tea bowl', stepKind: 'powder' },
    ]);
  });

  test('Cancel keeps the ledger and closes the file', async () => {
    const { repository, files } = await pickFile(archive);

    await pressButton('Cancel');

    expect(repository.getStoredLedger().repairs).toHaveLength(5);
    expect(files.getOpenFileCount()).toBe(0);
  });

  test('a failed commit is reported and keeps the ledger and its photos', async () => {
    const { repository, photoStorage } = await pickFile(archive);
    repository.failNextWrite();

    await pressButton('Restore');

    expect(screen.getByText(/Nothing on this phone was changed/)).toBeOnTheScreen();
    expect(repository.getStoredLedger().repairs).toHaveLength(5);
    expect(photoStorage.files).toEqual(createSixPhotos('old'));
  });

  test('closing the file picker shows no dialog', async () => {
    await pickFile(null);

    expect(screen.queryByRole('button', { name: /^(OK|Cancel)$/ })).toBeNull();
  });

  test.each([
    ['another kind of file', () => strToU8('Name,Kind'), /isn't a zip file/],
    ['a truncated zip', () => archive.slice(0, 500), /end of this zip file is missing/],
    [
      'a newer format',
      () => zipSync({ 'ledger.json': strToU8('{"formatVersion":999}') }),
      /newer version of Kintsugi/,
    ],
  ])('%s gets a message that names the cause', async (_description, getBytes, expectedMessage) => {
    await pickFile(getBytes());

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('Export to spreadsheet', () => {
  test('shares a CSV file with a row for each piece', async () => {
    const { files } = await renderApp({ ledger: sampleLedger, initialUrl: '/settings' });

    await pressButton(/^Export to spreadsheet/);

    const [{ name, bytes }] = files.sharedFiles;
    expect(name).toMatch(/\.csv$/);
    expect(new TextDecoder().decode(bytes).split('\r\n')).toHaveLength(4);
  });

  test('reports a share sheet that fails to open', async () => {
    const { files } = await renderApp({ initialUrl: '/settings' });
    files.failNext('share');

    await pressButton(/^Export to spreadsheet/);

    expect(screen.getByRole('heading', { name: "Couldn't export" })).toBeOnTheScreen();
  });
});
