import { createLedgerFixture } from '../../test/ledgerFixture';
import { searchRepairs } from './search';

function isMatch(name: string, query: string) {
  const { ledger } = createLedgerFixture().addPiece('bowl', { name });
  return searchRepairs(ledger.repairs, query).length === 1;
}

it.each([
  ['Celadon bowl', 'CELADON'],
  ['Sèvres café cup', 'sevres cafe'],
  ['Sevres cup', 'sèvres'],
  ['Søren’s Łódź plate', "soren's lodz"],
  ['Meißen vase', 'MEISSEN'],
  ['ΚΥΛΙΞ ΟΣΤΡΑΚΟ', 'ΟΣ'],
  ['Raku 12', 'ｒａｋｕ　１２'],
  ['マグカップ', 'ﾏｸﾞ'],
  ['Bowl (small)', '(small'],
  ['Celadon bowl', '  '],
])('finds "%s" by "%s"', (name, query) => {
  expect(isMatch(name, query)).toBe(true);
});

it.each([
  ['Celadon bowl', 'celadon vase'],
  ['Celadon bowl', '.*'],
  ['ガラス', 'カラス'],
])('does not find "%s" by "%s"', (name, query) => {
  expect(isMatch(name, query)).toBe(false);
});

it.each(['aiko', 'sabi', 'aiko sabi tea'])('searches the owner and the notes for "%s"', (query) => {
  const { ledger } = createLedgerFixture()
    .addPiece('bowl', { name: 'Tea bowl', owner: 'Aiko' })
    .saveStep('bowl', 'fill', { notes: 'Sabi in the chips' })
    .addPiece('vase', { name: 'Vase' });
  expect(searchRepairs(ledger.repairs, query)).toMatchObject([{ piece: { id: 'bowl' } }]);
});
