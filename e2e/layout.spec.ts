import type { Page } from '@playwright/test';

import { openState, SCREEN_STATES } from './states';
import { expect, test } from './support';
import { SMALL_PHONE_VIEWPORT } from './support/browser';
import {
  findAccessibilityViolations,
  findClippedNumbers,
  findSmallControls,
  findTextOverflows,
} from './support/layoutChecks';
import { expandViewport, setFontScale } from './support/viewport';

test.use({ viewport: SMALL_PHONE_VIEWPORT });

/** Checks the real height first, where pinned parts can collide, and then the whole content. */
async function findLayoutProblems(page: Page) {
  const initialOverflows = await findTextOverflows(page);
  await expandViewport(page);
  return [
    ...new Set([...initialOverflows, ...(await findTextOverflows(page))]),
    ...(await findClippedNumbers(page)),
    ...(await findSmallControls(page)),
  ];
}

// The checks of a state share one page load, which takes most of a test's time.
for (const state of SCREEN_STATES) {
  test(`${state.name} fits a small phone and is accessible`, async ({ page }) => {
    await openState(page, state, { fontScale: 1 });
    expect.soft(await findLayoutProblems(page), 'layout at 100% text').toEqual([]);
    expect.soft(await findAccessibilityViolations(page), 'axe violations').toEqual([]);

    await page.setViewportSize(SMALL_PHONE_VIEWPORT);
    await setFontScale(page, 2);
    expect.soft(await findLayoutProblems(page), 'layout at 200% text').toEqual([]);
  });
}
