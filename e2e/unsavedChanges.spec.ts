import { expect, fillFields, getField, openApp, pressButtons, test } from './support';

test.beforeEach(async ({ page }) => {
  await openApp(page, '/piece/rice-bowl', { fixture: 'showcase' });
  await pressButtons(page, 'Edit piece');
});

test('an unchanged form closes without a question', async ({ page }) => {
  await pressButtons(page, 'Close');

  await expect(page.getByRole('heading', { name: 'Rice bowl' })).toBeVisible();
});

test('Keep editing keeps the typed text', async ({ page }) => {
  await fillFields(page, { Name: 'Noodle bowl' });

  await pressButtons(page, 'Close', 'Keep editing');

  await expect(getField(page, 'Name')).toHaveValue('Noodle bowl');
});

test('Discard closes the form and leaves the piece unchanged', async ({ page }) => {
  await fillFields(page, { Name: 'Noodle bowl' });

  await pressButtons(page, 'Close', 'Discard');

  await expect(page.getByRole('heading', { name: 'Rice bowl' })).toBeVisible();
});
