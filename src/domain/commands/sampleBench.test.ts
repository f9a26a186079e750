import { createLedgerFixture } from '../../../test/ledgerFixture';
import { listOpenCures } from '../curing';
import { listSteps } from '../ledger';
import { getCurrentStepKind, getPowderMetal } from '../progress';
import { adjustStock, setJarArchived } from './jars';
import { deletePiece } from './pieces';
import { loadSampleBench } from './sampleBench';

const sample = createLedgerFixture().applyCommand(loadSampleBench, undefined);
const { repairs, jars } = sample.ledger;
const [returned, atPowder, justArrived] = repairs;

it('has three pieces: returned, at the powder step and just arrived', () => {
  expect(repairs.map((repair) => [repair.piece.status, getCurrentStepKind(repair)])).toEqual([
    ['returned', null],
    ['active', 'powder'],
    ['active', 'break'],
  ]);
});

it('has silver on the piece at the powder step', () => {
  expect(getPowderMetal(atPowder, jars)).toBe('silver');
});

it('has nothing logged on the piece that just arrived', () => {
  expect(listSteps(justArrived).map((step) => step.state)).toEqual(Array(5).fill('pending'));
});

it('brings sample jars with plausible prices and yields', () => {
  expect(jars).toMatchObject([
    { isSample: true, material: 'rawLacquer', pricePerUnit: 0.8 },
    { isSample: true, material: 'gold', pricePerUnit: 320, yieldCmPerUnit: 700 },
    { isSample: true, material: 'silver', pricePerUnit: 12, yieldCmPerUnit: 840 },
    { isSample: true, material: 'tin', pricePerUnit: 1, yieldCmPerUnit: 600 },
  ]);
});

it('cures bind for 14 days and powder for 7', () => {
  expect(returned.steps).toMatchObject({ bind: { curingDays: 14 }, powder: { curingDays: 7 } });
});

it('is dated relative to today', () => {
  const later = createLedgerFixture()
    .setTime('2031-06-15T10:00:00+02:00')
    .applyCommand(loadSampleBench, undefined);
  const [cure] = listOpenCures(later.ledger.repairs);
  expect(Date.parse(cure.startedAt)).toBeLessThan(later.now.getTime());
  expect(Date.parse(cure.dueAt)).toBeGreaterThan(later.now.getTime());
});

it("leaves the user's jars and settings unchanged", () => {
  const own = createLedgerFixture({ hourlyWage: 35 }).addJar('gold');
  const fixture = own.applyCommand(loadSampleBench, undefined);
  expect(fixture.getJar('gold')).toEqual(own.getJar('gold'));
  expect(fixture.ledger.settings).toEqual(own.ledger.settings);
});

it('leaves the same jars after its pieces are deleted and it is loaded again', () => {
  const emptied = repairs.reduce(
    (fixture, { piece }) => fixture.applyCommand(deletePiece, { pieceId: piece.id }),
    sample,
  );
  expect(emptied.applyCommand(loadSampleBench, undefined).ledger.jars).toEqual(jars);
});

it('loads again without a duplicate after a sample jar was emptied and archived', () => {
  const jarId = jars[1].id;
  const { ledger } = sample
    .applyCommand(adjustStock, { jarId, stock: 0, reason: 'Used up' })
    .applyCommand(setJarArchived, { jarId, archived: true })
    .applyCommand(loadSampleBench, undefined);
  expect(ledger.repairs).toHaveLength(6);
  expect(ledger.jars).toHaveLength(4);
});
