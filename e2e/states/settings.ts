import { readFileSync } from 'node:fs';
import path from 'node:path';

import { getField } from '../support';
import { choose, fill, press, type ScreenState } from './screenState';

const BACKUP = readFileSync(path.join(__dirname, '../../test/fixtures/format-v1/backup.zip'));

export const SETTINGS_STATES: ScreenState[] = [
  { name: 'settings', path: '/workshop', actions: [press('Settings')], expectedText: 'Your data' },
  {
    name: 'settings-errors',
    path: '/settings',
    parameters: { fixture: 'showcase', notifications: 'denied' },
    actions: [fill({ 'Currency symbol': '1' }), (page) => getField(page, 'Currency symbol').blur()],
    expectedText: 'Use a sign or letters',
  },
  {
    name: 'backup-progress',
    path: '/settings',
    parameters: { fixture: 'photos', stallAfterPhotos: 2 },
    actions: [press(/^Save a backup/)],
    expectedText: 'Preparing your backup',
  },
  {
    name: 'backup-ready',
    path: '/settings',
    parameters: { fixture: 'missingPhotos' },
    actions: [press(/^Save a backup/)],
    expectedText: 'Your backup is ready',
  },
  {
    name: 'backup-failed',
    path: '/settings',
    parameters: { fixture: 'showcase', failFiles: true },
    actions: [press(/^Save a backup/)],
    expectedText: "Couldn't make the backup",
  },
  {
    name: 'export-failed',
    path: '/settings',
    parameters: { fixture: 'showcase', failFiles: true },
    actions: [press(/^Export to spreadsheet/)],
    expectedText: "Couldn't export",
  },
  {
    name: 'restore-dialog',
    path: '/settings',
    actions: [choose(/^Restore a backup/, BACKUP)],
    expectedText: 'Restore this backup?',
  },
  {
    name: 'restore-progress',
    path: '/settings',
    parameters: { fixture: 'showcase', stallAfterPhotos: 0 },
    actions: [choose(/^Restore a backup/, BACKUP), press('Restore')],
    expectedText: 'Restoring your ledger',
  },
  {
    name: 'restore-done',
    path: '/settings',
    actions: [choose(/^Restore a backup/, BACKUP), press('Restore')],
    expectedText: 'Backup restored',
  },
  {
    name: 'restore-not-a-zip',
    path: '/settings',
    actions: [choose(/^Restore a backup/, Buffer.from('A shopping list'))],
    expectedText: "This isn't a zip file",
  },
  {
    name: 'restore-truncated',
    path: '/settings',
    actions: [choose(/^Restore a backup/, BACKUP.subarray(0, BACKUP.length - 100))],
    expectedText: 'The end of this zip file is missing',
  },
];

export const LAUNCH_STATES: ScreenState[] = [
  {
    name: 'launch-unreadable',
    path: '/',
    parameters: { storage: 'unreadable' },
    actions: [press('Retry')],
    expectedText: "It still can't be opened",
  },
  {
    name: 'launch-newer-ledger',
    path: '/',
    parameters: { storage: 'newer' },
    expectedText: 'Update the app',
  },
  { name: 'page-not-found', path: '/unknown', expectedText: 'Page not found' },
  {
    name: 'render-error',
    path: '/settings',
    parameters: { fixture: 'empty', failRender: true },
    expectedText: 'Something went wrong',
  },
];
