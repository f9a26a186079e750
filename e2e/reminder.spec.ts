import type { Page } from '@playwright/test';

import { expect, getButton, openApp, pressButtons, test } from './support';

function getBanner(page: Page) {
  return getButton(page, /Plum bud vase: Bind ready to come out of the curing box/i);
}

test.beforeEach(async ({ page }) => {
  await page.clock.install();
  await openApp(page, '/piece/plum-bud-vase', { fixture: 'showcase', reminderDelaySeconds: 600 });
  await pressButtons(page, /^Bind,/, 'Now', 'Save');
  await expect(getButton(page, /^Bind, In progress/)).toBeVisible();
});

test('a reminder appears once its delay has passed', async ({ page }) => {
  await page.clock.fastForward('05:00');
  await expect(getBanner(page)).toBeHidden();

  await page.clock.fastForward('05:00');
  await expect(getBanner(page)).toBeVisible();
});

test('tapping a reminder opens its piece', async ({ page }) => {
  await pressButtons(page, 'Back');
  await expect(page).not.toHaveURL(/plum-bud-vase/);
  await page.clock.fastForward('10:00');

  await getBanner(page).click();

  await expect(page).toHaveURL(/\/piece\/plum-bud-vase/);
});

test('marking the step done cancels its reminder', async ({ page }) => {
  await pressButtons(page, /^Bind,/, 'Mark done');
  await expect(getButton(page, /^Bind, Done/)).toBeVisible();

  await page.clock.fastForward('10:00');

  // Not a retrying assertion, which would pass when the banner removed itself.
  expect(await getBanner(page).count()).toBe(0);
});
