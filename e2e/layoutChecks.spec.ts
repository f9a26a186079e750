import type { Page } from '@playwright/test';

import { expect, openApp, test } from './support';
import {
  findAccessibilityViolations,
  findClippedNumbers,
  findSmallControls,
  findTextOverflows,
} from './support/layoutChecks';
import { setFontScale } from './support/viewport';

function setBody(page: Page, html: string) {
  return page.setContent(`<!doctype html><html lang="en"><title>Check</title><body>${html}`);
}

test.describe('the layout checks report', () => {
  test('text that is wider than its container', async ({ page }) => {
    await setBody(page, '<div style="width: 40px; white-space: nowrap">Tea bowl</div>');
    expect(await findTextOverflows(page)).toEqual(['"Tea bowl" overflows its container']);
  });

  test('a line that a fixed height cuts off', async ({ page }) => {
    await setBody(page, '<div style="height: 20px; overflow: hidden">Tea<br>bowl</div>');
    expect(await findTextOverflows(page)).toEqual(['"Teabowl" overflows its container']);
  });

  test('an amount that breaks across lines', async ({ page }) => {
    await setBody(page, '<div style="width: 60px; overflow-wrap: anywhere">$12,345,678.90</div>');
    expect(await findTextOverflows(page)).toEqual(['"$12,345,678.90" breaks across lines']);
  });

  test('a number field that hides digits', async ({ page }) => {
    await setBody(
      page,
      '<input aria-label="Fee" inputmode="decimal" style="width: 20px" value="12345678">',
    );
    expect(await findClippedNumbers(page)).toEqual(['Fee clips "12345678"']);
  });

  test('a control of 43 points', async ({ page }) => {
    await setBody(page, '<div role="tab" aria-label="Shelf" style="width: 44px; height: 43px">');
    expect(await findSmallControls(page)).toEqual(['Shelf is 44 × 43']);
  });

  test('a button without a name', async ({ page }) => {
    await setBody(page, '<button></button>');
    expect(await findAccessibilityViolations(page)).toEqual([
      expect.stringMatching(/^button-name/),
    ]);
  });
});

test.describe('the simulated font scale', () => {
  test('doubles body text when it changes to 2', async ({ page }) => {
    await openApp(page, '/', { fixture: 'empty', fontScale: 1 });
    await setFontScale(page, 2);
    await expect(page.getByText('Load sample bench')).toHaveCSS('font-size', '30px');
  });

  test('stops at maxFontSizeMultiplier', async ({ page }) => {
    await openApp(page, '/', { fixture: 'empty', fontScale: 2 });
    const title = page.getByRole('heading', { name: 'Bench', exact: true });
    await expect(title).toHaveCSS('font-size', '39px');
  });
});
