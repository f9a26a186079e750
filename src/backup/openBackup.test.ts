import { strToU8, unzipSync, zipSync, type Zippable } from 'fflate';

import {
  createBackupServices,
  getProblem,
  openArchive,
  readFixture,
  restoreArchive,
} from '../../test/backupSupport';
import { BACKUP_LIMITS } from './limits';
import { openBackup } from './openBackup';

const archive = readFixture('format-v1/backup.zip');
const entries = unzipSync(archive);
const COVER_PATH = 'photos/photo-cover.jpg';

function editDocument(edit: (document: ReturnType<typeof JSON.parse>) => unknown) {
  const document = JSON.parse(new TextDecoder().decode(entries['ledger.json']));
  edit(document);
  return zipSync({ ...entries, 'ledger.json': strToU8(JSON.stringify(document)) });
}

/** Overwrites an entry's uncompressed size in the central directory. */
function declareSize(zip: Uint8Array, name: string, size: number) {
  const bytes = Buffer.from(zip);
  bytes.writeUInt32LE(size, bytes.lastIndexOf(name) - 22);
  return new Uint8Array(bytes);
}

function omitCover(): Zippable {
  return Object.fromEntries(Object.entries(entries).filter(([name]) => name !== COVER_PATH));
}

test.each([
  ['a top directory, __MACOSX and data descriptors', 'macos-layout.zip'],
  ['backslashes, a byte-order mark and CRLF', 'windows-layout.zip'],
  ['zip64 records and a comment', 'zip64.zip'],
])('a copy zipped again with %s restores the same', async (_description, name) => {
  expect(await restoreArchive(readFixture(`rezipped/${name}`))).toEqual(
    await restoreArchive(archive),
  );
});

describe('a refusal names its cause:', () => {
  test.each<[string, Uint8Array, string]>([
    ['an empty file', new Uint8Array(), 'notZip'],
    ['a photo', entries[COVER_PATH], 'notZip'],
    ['an unzipped ledger.json', entries['ledger.json'], 'notZip'],
    ['half of a backup', archive.slice(0, archive.length / 2), 'truncatedZip'],
    ['a backup without its last byte', archive.slice(0, -1), 'truncatedZip'],
    ['a changed byte in ledger.json', archive.with(200, archive[200] ^ 1), 'damagedZip'],
    ['a password', readFixture('rezipped/encrypted.zip'), 'encryptedZip'],
    ['bzip2 compression', readFixture('rezipped/bzip2.zip'), 'unsupportedCompression'],
    ['an empty zip', zipSync({}), 'ledgerNotFound'],
    ['a zip of other files', zipSync({ 'notes.txt': strToU8('Notes') }), 'ledgerNotFound'],
    ["another app's ledger.json", zipSync({ 'ledger.json': strToU8('[]') }), 'ledgerNotFound'],
    ['two backups in one zip', zipSync({ first: entries, second: entries }), 'multipleLedgers'],
    ['invalid JSON', zipSync({ 'ledger.json': strToU8('{"pieces":') }), 'malformedLedger'],
    ['Latin-1 text', zipSync({ 'ledger.json': strToU8('"Café"', true) }), 'malformedLedger'],
    [
      'a newer format with other fields',
      zipSync({ 'ledger.json': strToU8('{"formatVersion":999}') }),
      'newerFormat',
    ],
  ])('%s', async (_description, bytes, expectedCode) => {
    expect(await getProblem(openArchive(bytes))).toEqual({ code: expectedCode });
  });

  test.each<[string, Parameters<typeof editDocument>[0], string]>([
    ['a negative price', ({ jars }) => (jars[1].pricePerUnit = -1), 'jars[1].pricePerUnit'],
    ['a line without its jar', ({ jars }) => jars.shift(), 'missing jar'],
    ['a piece without a step', ({ steps }) => steps.pop(), 'one step of each kind'],
    ['a repeated id', ({ jars }) => jars.push(jars[0]), 'twice'],
    ['a contradictory status', ({ pieces }) => (pieces[0].status = 'active'), 'has status active'],
    [
      'more lines on a step than a form can save',
      ({ materialLines: lines }) =>
        lines.push(...Array.from({ length: 40 }, (_, index) => ({ ...lines[0], id: `${index}` }))),
      '41 material lines',
    ],
    [
      'a photo path outside the photo directory',
      ({ pieces }) => (pieces[0].coverPhotoUri = 'photos/../../ledger.jpg'),
      'pieces[0].coverPhotoUri',
    ],
  ])('%s', async (_description, edit, expectedDetail) => {
    expect(await getProblem(openArchive(editDocument(edit)))).toEqual({
      code: 'invalidLedger',
      detail: expect.stringContaining(expectedDetail),
    });
  });

  test('stock that differs from its history', async () => {
    const bytes = editDocument(({ jars }) => (jars[1].stock += 0.0001));

    expect(await getProblem(openArchive(bytes))).toEqual({
      code: 'stockMismatch',
      jarLabel: 'Sample gold powder',
    });
  });
});

test('a refused file is closed', async () => {
  const services = createBackupServices();

  await getProblem(openArchive(archive.slice(0, 100), services));

  expect(services.files.getOpenFileCount()).toBe(0);
});

test('opening a backup writes no photo', async () => {
  const services = createBackupServices();

  await openArchive(archive, services);

  expect(services.photoStorage.files.size).toBe(0);
});

describe('photos', () => {
  test('an absent one is counted and keeps its reference, so it shows a placeholder', async () => {
    const { ledger, photos, missingPhotoCount } = await restoreArchive(zipSync(omitCover()));

    expect([missingPhotoCount, photos.size]).toEqual([1, 5]);
    expect(ledger.repairs[0].piece.coverPhotoUri).toBe(COVER_PATH);
  });

  test('an absent one that this phone has is not counted', async () => {
    const services = createBackupServices(new Map([[COVER_PATH, entries[COVER_PATH]]]));

    expect((await openArchive(zipSync(omitCover()), services)).missingPhotoCount).toBe(0);
  });

  test('one that fails its CRC is counted and not restored', async () => {
    const index = Buffer.from(archive).indexOf(entries[COVER_PATH]) + 50;

    const { photos, missingPhotoCount } = await restoreArchive(
      archive.with(index, archive[index] ^ 1),
    );

    expect([missingPhotoCount, photos.has(COVER_PATH)]).toEqual([1, false]);
  });

  test('an entry that the ledger does not reference is never written', async () => {
    const bytes = strToU8('Not a photo');
    const zip = zipSync({ ...entries, '../outside.jpg': bytes, 'photos/extra.jpg': bytes });

    expect((await restoreArchive(zip)).photos).toEqual((await restoreArchive(archive)).photos);
  });
});

describe('limits', () => {
  test('an archive over the limit is refused without being opened', async () => {
    const pickedFile = { size: BACKUP_LIMITS.archiveBytes + 1, open: jest.fn() };

    const problem = await getProblem(openBackup(pickedFile, createBackupServices().photoStorage));

    expect(problem).toEqual({ code: 'limitExceeded', limit: 'archiveBytes' });
    expect(pickedFile.open).not.toHaveBeenCalled();
  });

  test.each([
    ['ledger.json', 'ledgerBytes'],
    [COVER_PATH, 'photoBytes'],
  ] as const)('%s over its limit is refused', async (name, limit) => {
    const zip = declareSize(zipSync(entries), name, BACKUP_LIMITS[limit] + 1);

    expect(await getProblem(openArchive(zip))).toEqual({ code: 'limitExceeded', limit });
  });

  test('too many entries are refused', async () => {
    const bytes = Buffer.from(archive);
    bytes.writeUInt16LE(BACKUP_LIMITS.entryCount + 1, bytes.length - 12);

    expect(await getProblem(openArchive(new Uint8Array(bytes)))).toEqual({
      code: 'limitExceeded',
      limit: 'entryCount',
    });
  });

  test('an entry that inflates past its declared size is refused', async () => {
    const zip = declareSize(zipSync({ 'ledger.json': new Uint8Array(5e6) }), 'ledger.json', 100);

    expect(await getProblem(openArchive(zip))).toEqual({ code: 'damagedZip' });
  });
});
