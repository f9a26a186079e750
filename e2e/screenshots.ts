import type { Page } from '@playwright/test';
import path from 'node:path';

import { openState, SCREEN_STATES } from './states';
import { test } from './support';
import { PHONE_VIEWPORT, SMALL_PHONE_VIEWPORT, TABLET_VIEWPORT } from './support/browser';
import { expandViewport, waitUntilStable } from './support/viewport';

const OUTPUT_DIRECTORY = path.join(__dirname, '../output/screenshots');

const TABLET_STATE_NAMES = [
  'bench',
  'piece-photos',
  'step',
  'jar-restock-sheet',
  'workshop',
  'settings',
];
const TABLET_STATES = SCREEN_STATES.filter(({ name }) => TABLET_STATE_NAMES.includes(name));

const DEVICES = [
  { name: 'phone', viewport: PHONE_VIEWPORT, parameters: { insets: true }, states: SCREEN_STATES },
  { name: 'small', viewport: SMALL_PHONE_VIEWPORT, parameters: {}, states: SCREEN_STATES },
  {
    name: 'large-text',
    viewport: SMALL_PHONE_VIEWPORT,
    parameters: { fontScale: 2 },
    states: SCREEN_STATES,
  },
  { name: 'tablet', viewport: TABLET_VIEWPORT, parameters: {}, states: TABLET_STATES },
];

async function captureThemes(page: Page, deviceName: string, fileName: string) {
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await waitUntilStable(page);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, deviceName, colorScheme, fileName) });
  }
}

for (const { name: deviceName, viewport, parameters, states } of DEVICES) {
  test.describe(() => {
    test.use({ viewport });
    for (const state of states) {
      test(`${deviceName}/${state.name}`, async ({ page }) => {
        await openState(page, state, parameters);
        await captureThemes(page, deviceName, `${state.name}.png`);
        if (await expandViewport(page)) {
          await captureThemes(page, deviceName, `${state.name}.full.png`);
        }
      });
    }
  });
}
