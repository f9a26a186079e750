import type { Locator, Page } from '@playwright/test';
import { buffer } from 'node:stream/consumers';

/** A string matches the whole accessible name. Match a row by a pattern for its start. */
export type Name = string | RegExp;

export function getButton(page: Page, name: Name): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

/** Presses the buttons in order. Where a dialog repeats a name, its button is the last one. */
export async function pressButtons(page: Page, ...names: Name[]): Promise<void> {
  for (const name of names) await getButton(page, name).last().click();
}

export async function fillFields(page: Page, values: Record<string, string>): Promise<void> {
  for (const [name, value] of Object.entries(values)) await getField(page, name).fill(value);
}

export async function selectRadio(page: Page, name: string): Promise<void> {
  await page.getByRole('radio', { name, exact: true }).click();
}

export async function selectTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name, exact: true }).click();
}

/** Presses the button, then answers the file chooser that it opens. */
export async function chooseFile(page: Page, buttonName: Name, content: Buffer): Promise<void> {
  const chooserPromise = page.waitForEvent('filechooser');
  await pressButtons(page, buttonName);
  await (
    await chooserPromise
  ).setFiles({ name: 'chosen', mimeType: 'application/octet-stream', buffer: content });
}

/** Presses the button and returns the content of the file that it downloads. */
export async function downloadFile(page: Page, buttonName: Name): Promise<Buffer> {
  const downloadPromise = page.waitForEvent('download');
  await pressButtons(page, buttonName);
  return buffer(await (await downloadPromise).createReadStream());
}
