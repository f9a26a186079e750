import { createLedgerFixture, type LedgerFixture } from '../../test/ledgerFixture';
import { listBenchRepairs, type BenchFilter } from './benchList';

const curingStart = '2027-01-05T09:00:00.000Z';

function listPieceIds({ ledger }: LedgerFixture, filter: Partial<BenchFilter> = {}) {
  return listBenchRepairs(ledger.repairs, {
    status: 'active',
    stepKind: null,
    query: '',
    ...filter,
  }).map((repair) => repair.piece.id);
}

const bench = createLedgerFixture()
  .addPiece('dueLater')
  .addPiece('ready')
  .addPiece('older', { name: 'Plum vase' })
  .addPiece('dueSooner')
  .addPiece('returnedLast')
  .addPiece('returnedFirst')
  .setTime('2027-01-11T12:00:00Z')
  .addPiece('newer')
  .saveStep('dueLater', 'bind', { curingStart, curingDays: 14 })
  .saveStep('ready', 'bind', { curingStart, curingDays: 2 })
  .saveStep('dueSooner', 'bind', { curingStart, curingDays: 9 })
  .markDone('returnedLast', 'return', { returnDate: '2027-01-09' })
  .markDone('returnedFirst', 'return', { returnDate: '2027-01-02' });

const ACTIVE_IDS = ['ready', 'dueSooner', 'dueLater', 'newer', 'older'];
const RETURNED_IDS = ['returnedLast', 'returnedFirst'];

it('orders active pieces ready first, then by due date, then newest', () => {
  expect(listPieceIds(bench)).toEqual(ACTIVE_IDS);
});

it('orders returned pieces by latest return', () => {
  expect(listPieceIds(bench, { status: 'returned' })).toEqual(RETURNED_IDS);
});

it('lists active pieces before returned ones under All', () => {
  expect(listPieceIds(bench, { status: 'all' })).toEqual([...ACTIVE_IDS, ...RETURNED_IDS]);
});

it('orders a piece by its earliest open due date', () => {
  const fixture = bench.saveStep('dueLater', 'fill', { curingStart, curingDays: 1 });
  expect(listPieceIds(fixture)[0]).toBe('dueLater');
});

it('filters by the current step', () => {
  expect(listPieceIds(bench.markDone('newer', 'break'), { stepKind: 'bind' })).toEqual(['newer']);
});

it('searches within the chosen status', () => {
  expect(listPieceIds(bench, { query: 'plum' })).toEqual(['older']);
  expect(listPieceIds(bench, { query: 'plum', status: 'returned' })).toEqual([]);
});
