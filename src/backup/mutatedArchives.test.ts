import fc from 'fast-check';
import { strToU8, unzipSync, zipSync } from 'fflate';

import { createArchive, readFixture, restoreArchive } from '../../test/backupSupport';
import { BackupError } from './BackupError';

const PARAMETERS = { seed: 20270111, numRuns: 200 };

/** Resolves to null on a refusal, and rejects on any other error. */
async function restoreOrRefuse(archive: Uint8Array) {
  try {
    return await restoreArchive(archive);
  } catch (error) {
    if (error instanceof BackupError) return null;
    throw error;
  }
}

function createMutations(archive: Uint8Array) {
  // Half of the positions fall in the last kilobyte, which holds the central directory.
  const position = fc.oneof(
    fc.nat(archive.length - 1),
    fc.integer({ min: archive.length - 1000, max: archive.length - 1 }),
  );
  const bytes = fc.uint8Array({ minLength: 1, maxLength: 8 });
  const splice = (index: number, deleteCount: number, inserted: Uint8Array) =>
    Uint8Array.from([
      ...archive.slice(0, index),
      ...inserted,
      ...archive.slice(index + deleteCount),
    ]);
  return fc.oneof(
    { weight: 4, arbitrary: fc.tuple(position, bytes).map(([i, b]) => splice(i, b.length, b)) },
    fc.tuple(position, fc.nat(40), bytes).map(([index, count, b]) => splice(index, count, b)),
    position.map((index) => archive.slice(0, index)),
  );
}

test.each(['format-v1/backup.zip', 'rezipped/macos-layout.zip', 'rezipped/zip64.zip'])(
  '%s with changed bytes is refused, or restores intact and counts each lost photo',
  async (path) => {
    const archive = readFixture(path);
    const expected = await restoreArchive(archive);

    await fc.assert(
      fc.asyncProperty(createMutations(archive), async (mutatedArchive) => {
        const result = await restoreOrRefuse(mutatedArchive);
        if (result === null) return;
        expect(result.ledger).toEqual(expected.ledger);
        expect(result.photos.size + result.missingPhotoCount).toBe(expected.photos.size);
        for (const [photoPath, bytes] of result.photos) {
          expect(Buffer.compare(bytes, expected.photos.get(photoPath)!)).toBe(0);
        }
      }),
      PARAMETERS,
    );
  },
);

test('ledger.json with any value replaced is refused, or restores and can be backed up', async () => {
  const json = new TextDecoder().decode(
    unzipSync(readFixture('format-v1/backup.zip'))['ledger.json'],
  );
  const replacement = fc.oneof(fc.jsonValue({ maxDepth: 1 }), fc.double(), fc.constant(undefined));
  let valueCount = 0;
  JSON.parse(json, (_key, value) => (valueCount++, value));

  await fc.assert(
    fc.asyncProperty(fc.nat(valueCount - 2), replacement, async (valueIndex, newValue) => {
      let index = 0;
      const document = JSON.parse(json, (_key, value) =>
        index++ === valueIndex ? newValue : value,
      );
      const archive = zipSync({ 'ledger.json': strToU8(JSON.stringify(document)) });
      const result = await restoreOrRefuse(archive);
      if (result === null) return;
      const { ledger } = await restoreArchive(await createArchive(result.ledger));
      expect(ledger).toEqual(result.ledger);
    }),
    PARAMETERS,
  );
});
