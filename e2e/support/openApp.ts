import type { Page } from '@playwright/test';

import type { PreviewParameters } from '../../dev/preview/parameters';
import { PREVIEW_ORIGIN } from './previewServer';

/** Opens a route of the preview and waits until the app shows text. */
export async function openApp(
  page: Page,
  path = '/',
  parameters: Partial<PreviewParameters> = {},
): Promise<void> {
  const url = new URL(path, PREVIEW_ORIGIN);
  for (const [name, value] of Object.entries(parameters)) {
    if (value !== undefined) url.searchParams.set(name, String(value));
  }
  await page.goto(url.href);
  await page.locator('#root').filter({ hasText: /\S/ }).waitFor();
}
