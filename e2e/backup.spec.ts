import {
  chooseFile,
  downloadFile,
  expect,
  fillFields,
  getButton,
  openApp,
  pressButtons,
  test,
} from './support';

test('a downloaded backup restores pieces and photos after the data is wiped', async ({ page }) => {
  await openApp(page);
  await pressButtons(page, 'Load sample bench');
  await expect(page.getByText(/^2 on the bench/)).toBeVisible();
  await pressButtons(page, 'Add piece');
  await fillFields(page, { Name: 'Hagi cup' });
  await chooseFile(page, 'Choose photo', await page.screenshot());
  await expect(getButton(page, 'Remove photo')).toBeVisible();
  await pressButtons(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Hagi cup' })).toBeVisible();
  await openApp(page, '/settings');
  await pressButtons(page, /^Save a backup/);
  const backup = await downloadFile(page, 'Share');
  await expect(page.getByText(/^Last prepared/)).toBeVisible();

  const session = await page.context().newCDPSession(page);
  const { origin } = new URL(page.url());
  await session.send('Storage.clearDataForOrigin', { origin, storageTypes: 'all' });
  await openApp(page);
  await expect(page.getByText('No pieces on the bench')).toBeVisible();

  await openApp(page, '/settings');
  await chooseFile(page, /^Restore a backup/, backup);
  await pressButtons(page, 'Restore');
  await expect(page.getByText('Backup restored')).toBeVisible();

  await openApp(page);
  await expect(page.getByText(/^3 on the bench/)).toBeVisible();
  const photo = getButton(page, /^Hagi cup,/).locator('img');
  await expect(photo).toHaveJSProperty('naturalWidth', page.viewportSize()!.width);
});
