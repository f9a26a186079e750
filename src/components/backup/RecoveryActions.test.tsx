import { screen } from '@testing-library/react-native';

import { createPagedRepository } from '@/storage/pagedRepository';

import { createMemoryStorage } from '../../../dev/fakes/memoryStorage';
import { readFixture } from '../../../test/backupSupport';
import { pressButton } from '../../../test/userActions';
import { renderApp } from '../../../test/renderApp';

const UNREADABLE_ENTRIES = { 'ledger:manifest': '{"formatVer', 'ledger:pieces:1': '[]' };

async function launchUnreadable() {
  const storage = createMemoryStorage(Object.entries(UNREADABLE_ENTRIES));
  const app = await renderApp({ services: { repository: createPagedRepository(storage) } });
  return { ...app, storage };
}

test('a restore replaces the unreadable ledger and opens the Bench', async () => {
  const { files } = await launchUnreadable();
  files.setNextPickedFile(readFixture('format-v1/backup.zip'));

  await pressButton('Restore a backup');
  expect(screen.getByText("The ledger that couldn't be opened")).toBeOnTheScreen();
  await pressButton('Restore');

  expect(screen.getByRole('button', { name: /^Celadon tea bowl/ })).toBeOnTheScreen();
});

test('a refused file leaves the stored data untouched', async () => {
  const { files, storage } = await launchUnreadable();
  files.setNextPickedFile(readFixture('rezipped/encrypted.zip'));

  await pressButton('Restore a backup');

  expect(screen.getByText(/has a password/)).toBeOnTheScreen();
  expect(Object.fromEntries(storage.entries)).toEqual(UNREADABLE_ENTRIES);
});

test('Export stored data shares every stored value', async () => {
  const { files } = await launchUnreadable();

  await pressButton('Export stored data');

  const json = new TextDecoder().decode(files.sharedFiles[0].bytes);
  expect(JSON.parse(json)).toEqual(UNREADABLE_ENTRIES);
});
