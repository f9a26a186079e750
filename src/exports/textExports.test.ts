import { createPagedRepository } from '@/storage/pagedRepository';

import { createMemoryStorage } from '../../dev/fakes/memoryStorage';
import { createBackupServices, createSampleLedger } from '../../test/backupSupport';
import { exportPiecesCsv, exportStoredData } from './textExports';

test('stored data is exported verbatim, also where it is not valid JSON', async () => {
  const entries = { 'ledger:manifest': '{"formatVer', 'ledger:pieces:1': '[{"name":"茶碗"}]' };
  const repository = createPagedRepository(createMemoryStorage(Object.entries(entries)));
  const { files } = createBackupServices();

  await (await exportStoredData({ files, repository })).share();

  expect(JSON.parse(new TextDecoder().decode(files.sharedFiles[0].bytes))).toEqual(entries);
});

test('a failed write throws and leaves no file', () => {
  const services = createBackupServices();
  services.files.failNext('write');

  expect(() => exportPiecesCsv(createSampleLedger(), services)).toThrow('write failure');
  expect(services.files.getOpenFileCount()).toBe(0);
});
