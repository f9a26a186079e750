import { createLedgerFixture } from '../../test/ledgerFixture';
import { assembleLedger, collectionsSchema, flattenLedger, type Collections } from './collections';

const { ledger } = createLedgerFixture()
  .addJar('gold')
  .addPiece('bowl')
  .saveStep('bowl', 'powder', { lines: [['gold', 0.5]] })
  .saveStep('bowl', 'bind', { lines: [['gold', 0.1]] });
const collections = flattenLedger(ledger);

it('assembles a flattened ledger into an equal one', () => {
  expect(assembleLedger(collections)).toEqual(ledger);
});

it.each<[string, Partial<Collections>, RegExp]>([
  ['a missing jar', { jars: [] }, /missing jar gold/],
  ['a missing step', { steps: collections.steps.slice(1) }, /exactly one step of each kind/],
  ['a missing piece', { pieces: [] }, /reference 1 pieces, expected 0/],
  ['a line without a step', { pieces: [], steps: [] }, /hold 0 material lines, expected 2/],
])('refuses collections with %s', (_case, changes, expectedMessage) => {
  expect(() => assembleLedger({ ...collections, ...changes })).toThrow(expectedMessage);
});

it('refuses an id that is not a single route segment', () => {
  const pieces = [{ ...collections.pieces[0], id: 'bowl/edit' }];
  expect(collectionsSchema.safeParse({ ...collections, pieces }).success).toBe(false);
});
