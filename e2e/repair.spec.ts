import type { Page } from '@playwright/test';

import {
  expect,
  fillFields,
  getButton,
  openApp,
  pressButtons,
  selectRadio,
  selectTab,
  test,
} from './support';

async function setRates(page: Page, hourlyWage: string, dailyCuringCost: string) {
  await selectTab(page, 'Workshop');
  await fillFields(page, { 'Hourly wage': hourlyWage, 'Daily curing cost': dailyCuringCost });
}

async function addPiece(page: Page, name: string, replacementPrice: string) {
  await selectTab(page, 'Bench');
  await pressButtons(page, 'Add piece');
  await fillFields(page, { Name: name, 'Replacement price': replacementPrice });
  await pressButtons(page, 'Save');
}

async function completeStepWithCures(page: Page, stepName: RegExp, cureDays: number[]) {
  await pressButtons(page, stepName);
  for (const [index, dayCount] of cureDays.entries()) {
    if (index > 0) {
      await pressButtons(page, 'Start next coat');
      await expect(page.getByText(`Coat ${index + 1}`, { exact: true })).toBeVisible();
    }
    await fillFields(page, { 'Curing days': String(dayCount) });
  }
  await pressButtons(page, 'Mark done');
}

test('a repair through five steps keeps its total, verdict and stock after a reload', async ({
  page,
}) => {
  await openApp(page, '/shelf');
  await pressButtons(page, 'Add jar');
  await selectRadio(page, 'Gold');
  await fillFields(page, { Label: 'Keshifun', Stock: '2', 'Price per unit': '80', Yield: '50' });
  await pressButtons(page, 'Save');
  await setRates(page, '20', '1');
  await addPiece(page, 'Tea bowl', '120');

  await pressButtons(page, /^Break,/, 'Mark done', /^Bind,/);
  await fillFields(page, { Hours: '2', 'Curing days': '7' });
  await pressButtons(page, 'Mark done', /^Fill,/, 'Mark done');
  await pressButtons(page, /^Powder,/, 'Add material', /^Keshifun,/);
  await fillFields(page, { 'Quantity of Keshifun': '0.5' });
  await pressButtons(page, 'Mark done', /^Return,/, 'Mark done');
  await expect(getButton(page, /^Return, Done/)).toBeVisible();

  await page.reload();

  await expect(page.getByRole('group', { name: /^Total, \$87(\.00)?$/ })).toBeVisible();
  await expect(page.getByText('Worth mending')).toBeVisible();
  await openApp(page, '/shelf');
  await expect(getButton(page, /^Keshifun, Gold, 1\.5\sg/)).toBeVisible();
});

test('nine cures of one bowl are charged as 42 days', async ({ page }) => {
  await openApp(page, '/', { fixture: 'empty' });
  await addPiece(page, 'Tea bowl', '120');

  await completeStepWithCures(page, /^Break,/, [1]);
  await completeStepWithCures(page, /^Bind,/, [14]);
  await completeStepWithCures(page, /^Fill,/, [7, 2, 2, 3, 3, 3]);
  await completeStepWithCures(page, /^Powder,/, [7]);

  await expect(page.getByRole('group', { name: /^Curing,/ })).toHaveAccessibleName(
    /^Curing, \$21(\.00)?, 42 days × \$0\.50$/,
  );
});
