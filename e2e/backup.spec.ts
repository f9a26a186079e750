import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { expect, openApp, test } from './support';

const archive = readFileSync(path.join(__dirname, '../test/fixtures/format-v1/backup.zip'));

async function restoreArchive(page: Page, bytes: Uint8Array) {
  await openApp(page, '/settings');
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Restore a backup' }).click();
  const file = { name: 'backup.zip', mimeType: 'application/zip', buffer: Buffer.from(bytes) };
  await (await chooser).setFiles(file);
  await page.getByRole('button', { name: 'Restore', exact: true }).click();
  await expect(page.getByText('Backup restored')).toBeVisible();
}

async function downloadFile(page: Page, buttonName: string) {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: buttonName, exact: true }).click();
  return readFileSync(await (await download).path());
}

function readArchive(bytes: Uint8Array) {
  const { 'ledger.json': json, ...photos } = unzipSync(bytes);
  return { document: JSON.parse(strFromU8(json)), photos };
}

test('a restored backup survives a reload and is saved again with the same contents', async ({
  page,
}) => {
  await restoreArchive(page, archive);
  await openApp(page, '/settings');

  await page.getByRole('button', { name: 'Save a backup' }).click();
  const saved = readArchive(await downloadFile(page, 'Share'));

  const original = readArchive(archive);
  expect(saved.document.pieces).toEqual(original.document.pieces);
  expect(saved.photos).toEqual(original.photos);
});

test('a repair card with the longest text fits one A4 page', async ({ page }) => {
  const { document, photos } = readArchive(archive);
  Object.assign(document.pieces[0], { name: '皿'.repeat(60), owner: '山'.repeat(60) });
  for (const step of document.steps) step.notes = '漆'.repeat(2000);
  await restoreArchive(
    page,
    zipSync({ ...photos, 'ledger.json': strToU8(JSON.stringify(document)) }),
  );
  await openApp(page, `/piece/${document.pieces[0].id}`);
  await page.getByRole('button', { name: 'Share' }).click();
  await page.getByRole('switch', { name: 'Include costs' }).click();
  const html = (await downloadFile(page, 'Share PDF')).toString();

  await page.setViewportSize({ width: 794, height: 1123 });
  await page.setContent(html);

  await expect(page.getByRole('definition').last()).toBeInViewport({ ratio: 1 });
  expect((await page.pdf({ format: 'A4' })).toString().match(/\/Type \/Page\b/g)).toHaveLength(1);
});
