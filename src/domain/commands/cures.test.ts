import { createLedgerFixture, type LedgerFixture } from '../../../test/ledgerFixture';
import { calculateRepairCost } from '../cost';
import { listOpenCures } from '../curing';
import { applyCureChanges, invertCureChange, planOneMoreDay, planTakeOut } from './cures';
import { deletePiece } from './pieces';

const curingStart = '2027-01-01T15:00:00.000Z';
const curing = createLedgerFixture({ dailyCuringCost: 1 })
  .addPiece('bowl')
  .saveStep('bowl', 'fill', { curingStart, curingDays: 7 });

function listCures(fixture: LedgerFixture) {
  return listOpenCures(fixture.ledger.repairs);
}

const [cure] = listCures(curing);

describe('Take out', () => {
  const change = planTakeOut(cure)!;
  const takenOut = curing.applyCommand(applyCureChanges, [change]);

  it('completes the cure without finishing the step', () => {
    expect(takenOut.getRepair('bowl').steps.fill).toMatchObject({
      state: 'inProgress',
      completedCures: [{ curingStart, curingDays: 7 }],
      curingStart: null,
      curingDays: 0,
    });
  });

  it('empties the curing box', () => {
    expect(listCures(takenOut)).toEqual([]);
  });

  it('keeps the days charged', () => {
    expect(calculateRepairCost(takenOut.getRepair('bowl'), curing.ledger.settings).curing).toBe(7);
  });

  it('is undone exactly', () => {
    const undone = takenOut.applyCommand(applyCureChanges, [invertCureChange(change)]);
    expect(undone.ledger).toEqual(curing.ledger);
  });

  it('refuses a second tap', () => {
    expect(takenOut.getCommandError(applyCureChanges, [change])).toEqual({ code: 'stepChanged' });
  });

  it('refuses an Undo that would overwrite a newer cure', () => {
    const edited = takenOut.saveStep('bowl', 'fill', { curingStart, curingDays: 3 });
    expect(edited.getCommandError(applyCureChanges, [invertCureChange(change)])).toEqual({
      code: 'stepChanged',
    });
  });

  it('is not offered once the step holds 40 completed cures', () => {
    const completedCures = Array(40).fill({ curingStart, curingDays: 1 });
    const [lastCure] = listCures(curing.saveStep('bowl', 'fill', { completedCures }));
    expect(planTakeOut(lastCure)).toBeNull();
  });
});

describe('Take all out', () => {
  const threeCuring = curing
    .saveStep('bowl', 'bind', { curingStart, curingDays: 2 })
    .addPiece('vase')
    .saveStep('vase', 'bind', { curingStart, curingDays: 3 });
  const changes = listCures(threeCuring).map((openCure) => planTakeOut(openCure)!);

  it('takes out every cure, two of them on one piece', () => {
    expect(listCures(threeCuring.applyCommand(applyCureChanges, changes))).toEqual([]);
  });

  it('is refused as a whole when one piece has been deleted', () => {
    const fixture = threeCuring.applyCommand(deletePiece, { pieceId: 'vase' });
    expect(fixture.getCommandError(applyCureChanges, changes)).toEqual({ code: 'notFound' });
  });
});

describe('One more day', () => {
  it.each([
    ['due today', '2027-01-08T17:00:00+01:00', 8, '2027-01-09T15:00:00.000Z'],
    ['three days overdue', '2027-01-11T00:30:00+01:00', 11, '2027-01-12T15:00:00.000Z'],
    ['59 days old', '2027-03-01T10:00:00+01:00', 60, '2027-03-02T15:00:00.000Z'],
  ])('makes a cure that is %s due tomorrow', (_case, now, curingDays, curingDueAt) => {
    const fixture = curing.applyCommand(applyCureChanges, [planOneMoreDay(cure, new Date(now))!]);
    expect(fixture.getRepair('bowl').steps.fill).toMatchObject({ curingDays, curingDueAt });
  });

  it('is not offered past 60 days', () => {
    expect(planOneMoreDay(cure, new Date('2027-03-02T10:00:00+01:00'))).toBeNull();
  });

  it.each(['2026-12-20', '2027-01-03', '2027-01-07'])(
    'is not offered on %s, when it would not lengthen the cure',
    (today) => {
      expect(planOneMoreDay(cure, new Date(`${today}T10:00:00+01:00`))).toBeNull();
    },
  );
});
