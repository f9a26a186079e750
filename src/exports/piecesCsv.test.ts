import { parse } from 'papaparse';

import type { Ledger, Piece } from '@/domain/schema';

import { createSampleLedger } from '../../test/backupSupport';
import { createPiecesCsv } from './piecesCsv';

const sampleLedger = createSampleLedger();
const settings = { ...sampleLedger.settings, hourlyWage: 20, dailyCuringCost: 0.5 };

/** A ledger of the sample tea bowl alone. */
function createLedger(pieceChanges: Partial<Piece> = {}): Ledger {
  const repair = sampleLedger.repairs[1];
  const piece = { ...repair.piece, ...pieceChanges };
  return { ...sampleLedger, settings, repairs: [{ ...repair, piece }] };
}

function readRows(ledger: Ledger, decimalSeparator = '.', delimiter = ',') {
  const csv = createPiecesCsv(ledger, decimalSeparator);
  return parse<Record<string, string>>(csv, { header: true, delimiter, newline: '\r\n' }).data;
}

test("a row has the figures of the piece's screen", () => {
  const ledger = createLedger({ createdAt: '2026-12-01T23:30:00.000Z', owner: 'Aiko', fee: 120.5 });

  expect(readRows(ledger)).toEqual([
    {
      Name: 'Celadon tea bowl',
      Kind: 'Bowl',
      Step: 'Powder',
      Added: '2026-12-02',
      Returned: '',
      Metal: 'Silver',
      'Seam length (cm)': '42',
      Hours: '3.5',
      'Curing days': '34',
      Currency: '$',
      Materials: '3.32',
      Labour: '70',
      Curing: '17',
      Total: '90.32',
      'Replacement price': '140',
      Verdict: 'Worth mending',
      Owner: 'Aiko',
      Fee: '120.5',
    },
  ]);
});

test('a returned piece has its return date', () => {
  expect(readRows(sampleLedger)[0]).toMatchObject({
    Step: 'Returned',
    Returned: sampleLedger.repairs[0].piece.returnedAt,
  });
});

test('the file starts with a byte-order mark, so Excel keeps Japanese text', () => {
  expect(createPiecesCsv(createLedger(), '.')).toMatch(/^\ufeffName,/);
});

test('a phone with a decimal comma gets semicolons between cells', () => {
  expect(readRows(createLedger(), ',', ';')[0]).toMatchObject({ Hours: '3,5', Total: '90,32' });
});

test.each(['志野茶碗', 'Bowl, blue', 'The "good" plate', 'Two\nlines', 'A; B'])(
  'the name %j stays in its cell',
  (name) => {
    expect(readRows(createLedger({ name }))).toMatchObject([{ Name: name, Kind: 'Bowl' }]);
  },
);

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', '=1\n+1', '＝1+1'])(
  'the text %j cannot run as a formula',
  (text) => {
    expect(readRows(createLedger({ name: text, owner: text }))).toMatchObject([
      { Name: `'${text}`, Owner: `'${text}` },
    ]);
  },
);
