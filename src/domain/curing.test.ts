import { createLedgerFixture, FIXTURE_NOW } from '../../test/ledgerFixture';
import { calculateRepairCost } from './cost';
import {
  calculateCureProgress,
  calculateCuringDueAt,
  countDaysUntilDue,
  countPiecesDueBy,
  isDue,
  listOpenCures,
  startNextCoat,
} from './curing';

const curingStart = '2027-01-10T15:00:00.000Z';
const bench = createLedgerFixture({ dailyCuringCost: 1 }).addPiece('bowl').addPiece('vase');

describe('due date', () => {
  it.each([
    ['2027-03-21T23:30:00+01:00', 7, '2027-03-28T23:30:00+02:00'],
    ['2027-10-30T09:00:00+02:00', 1, '2027-10-31T09:00:00+01:00'],
    ['2027-01-11T10:00:00+01:00', 0, '2027-01-11T10:00:00+01:00'],
  ])('of %s plus %d calendar days in Berlin is %s', (start, curingDays, expectedDueAt) => {
    const dueAt = calculateCuringDueAt({ curingStart: new Date(start).toISOString(), curingDays });
    expect(dueAt).toBe(new Date(expectedDueAt).toISOString());
  });

  it('is absent for days without a start, which are still charged', () => {
    const repair = bench.saveStep('bowl', 'bind', { curingDays: 7 }).getRepair('bowl');
    expect(repair.steps.bind.curingDueAt).toBeNull();
    expect(calculateRepairCost(repair, bench.ledger.settings).curing).toBe(7);
  });

  it('is reached at that instant and not before', () => {
    const dueAtMs = Date.parse(curingStart);
    expect(isDue(curingStart, new Date(dueAtMs - 1))).toBe(false);
    expect(isDue(curingStart, new Date(dueAtMs))).toBe(true);
  });

  it('is one day away when it falls just after local midnight', () => {
    expect(countDaysUntilDue('2027-01-11T23:10:00.000Z', FIXTURE_NOW)).toBe(1);
  });
});

describe('startNextCoat', () => {
  const firstCoat = bench.saveStep('bowl', 'fill', { curingStart, curingDays: 7 });

  it('keeps the current cure and moves the due date to the new one', () => {
    const nextCoat = startNextCoat(firstCoat.getRepair('bowl').steps.fill, FIXTURE_NOW);
    const fixture = firstCoat.saveStep('bowl', 'fill', { ...nextCoat, curingDays: 3 });
    expect(fixture.getRepair('bowl').steps.fill).toMatchObject({
      completedCures: [{ curingStart, curingDays: 7 }],
      curingDueAt: '2027-01-14T09:00:00.000Z',
    });
  });

  it('records no empty cure after the previous one was taken out', () => {
    const completedCures = [{ curingStart, curingDays: 7 }];
    const state = { curingStart: null, curingDays: 0, completedCures };
    expect(startNextCoat(state, FIXTURE_NOW).completedCures).toEqual(completedCures);
  });

  it('charges 42 days for the nine cures 1, 14; 7, 2, 2, 3, 3, 3; 7', () => {
    const coatDays = { bind: [1, 14], fill: [7, 2, 2, 3, 3, 3], powder: [7] };
    let fixture = bench;
    for (const stepKind of ['bind', 'fill', 'powder'] as const) {
      for (const curingDays of coatDays[stepKind]) {
        const nextCoat = startNextCoat(fixture.getRepair('bowl').steps[stepKind], FIXTURE_NOW);
        fixture = fixture.saveStep('bowl', stepKind, { ...nextCoat, curingDays });
      }
    }
    expect(calculateRepairCost(fixture.getRepair('bowl'), bench.ledger.settings).curing).toBe(42);
  });
});

describe('curing box', () => {
  const curing = bench
    .saveStep('bowl', 'bind', { curingStart, curingDays: 4 })
    .saveStep('vase', 'fill', { curingStart, curingDays: 2 });

  function listPieceIds({ ledger } = curing) {
    return listOpenCures(ledger.repairs).map((cure) => cure.step.pieceId);
  }

  it('lists the soonest cure first', () => {
    expect(listPieceIds()).toEqual(['vase', 'bowl']);
  });

  it('leaves out a done step', () => {
    expect(listPieceIds(curing.markDone('vase', 'fill'))).toEqual(['bowl']);
  });

  it('leaves out a returned piece whose earlier step is open', () => {
    expect(listPieceIds(curing.markDone('vase', 'return'))).toEqual(['bowl']);
  });

  it.each([
    ['2027-01-09T15:00:00Z', 0],
    ['2027-01-11T15:00:00Z', 0.5],
    ['2027-01-20T15:00:00Z', 1],
  ])('gives the progress of a two-day cure at %s as %d', (now, expectedProgress) => {
    const [cure] = listOpenCures(curing.ledger.repairs);
    expect(calculateCureProgress(cure, new Date(now))).toBe(expectedProgress);
  });

  it('counts a piece with two cures due by the end of today once, and none due tomorrow', () => {
    const { ledger } = curing
      .saveStep('bowl', 'bind', { curingDays: 0 })
      .saveStep('bowl', 'fill', { curingStart, curingDays: 1 });
    expect(countPiecesDueBy(ledger.repairs, new Date('2027-01-11T23:59:59.999+01:00'))).toBe(1);
  });
});
