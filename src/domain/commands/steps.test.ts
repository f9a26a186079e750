import {
  createLedgerFixture,
  JAR_FIELDS,
  type LedgerFixture,
  type StepChanges,
} from '../../../test/ledgerFixture';
import { calculateRepairCost } from '../cost';
import { setJarArchived, updateJar } from './jars';
import { saveStep } from './steps';

function createBench(stock = 2) {
  return createLedgerFixture().addJar('gold', { stock }).addPiece('bowl');
}

function savePowder(fixture: LedgerFixture, ...quantities: number[]) {
  return fixture.saveStep('bowl', 'powder', { lines: quantities.map((value) => ['gold', value]) });
}

function getPowderError(fixture: LedgerFixture, ...quantities: number[]) {
  const lines: StepChanges['lines'] = quantities.map((value) => ['gold', value]);
  return fixture.getCommandError(saveStep, fixture.createStepInput('bowl', 'powder', { lines }));
}

const withHalfGram = savePowder(createBench(), 0.5);

describe('material lines', () => {
  it('takes a saved line from stock', () => {
    expect(withHalfGram.getJar('gold').stock).toBe(1.5);
  });

  it('applies the difference when a line is edited', () => {
    expect(savePowder(withHalfGram, 0.3).getJar('gold').stock).toBe(1.7);
  });

  it('returns a deleted line to stock', () => {
    expect(savePowder(withHalfGram).getJar('gold').stock).toBe(2);
  });

  it('leaves stock alone when only the notes change', () => {
    const fixture = withHalfGram.saveStep('bowl', 'powder', { notes: 'Burnished' });
    expect(fixture.getJar('gold').stock).toBe(1.5);
  });

  it('leaves exactly 0 after three saves of 0.1 from 0.3', () => {
    const afterTwoSaves = savePowder(savePowder(createBench(0.3), 0.1), 0.1, 0.1);
    expect(savePowder(afterTwoSaves, 0.1, 0.1, 0.1).getJar('gold').stock).toBe(0);
  });

  it('stores one line when the same form is saved twice', () => {
    const bench = createBench();
    const input = bench.createStepInput('bowl', 'powder', { lines: [['gold', 0.5]] });
    const fixture = bench.applyCommand(saveStep, input).applyCommand(saveStep, input);
    expect(fixture.getRepair('bowl').materialLines).toHaveLength(1);
    expect(fixture.getJar('gold').stock).toBe(1.5);
  });

  it('keeps the price at save: 0.5 at 80, repriced to 100 and edited to 0.3, costs 24', () => {
    const fields = { ...JAR_FIELDS, pricePerUnit: 100 };
    const fixture = savePowder(
      withHalfGram.applyCommand(updateJar, { jarId: 'gold', fields }),
      0.3,
    );
    const cost = calculateRepairCost(fixture.getRepair('bowl'), fixture.ledger.settings);
    expect(cost.materials).toBe(24);
  });

  it('moves a line to another jar at the price of that jar', () => {
    const bench = withHalfGram.addJar('tin', { material: 'tin', pricePerUnit: 1 });
    const lineId = bench.getRepair('bowl').materialLines[0].id;
    const fixture = bench.applyCommand(saveStep, {
      ...bench.createStepInput('bowl', 'powder', {}),
      materialLines: [{ lineId, jarId: 'tin', quantity: 0.5 }],
    });
    expect(fixture.ledger.jars.map((jar) => jar.stock)).toEqual([2, 1.5]);
    expect(fixture.getRepair('bowl').materialLines).toMatchObject([{ unitPriceAtSave: 1 }]);
  });

  it('never stores a quantity of 0', () => {
    expect(() => savePowder(createBench(), 0)).toThrow(/quantity/);
  });

  describe('with an archived jar', () => {
    const archived = withHalfGram.applyCommand(setJarArchived, { jarId: 'gold', archived: true });

    it('refuses a new line', () => {
      expect(getPowderError(archived, 0.5, 0.1)).toEqual({ code: 'jarArchived' });
    });

    it('still returns stock to it', () => {
      expect(savePowder(archived).getJar('gold').stock).toBe(2);
    });
  });
});

describe('overdraw', () => {
  it('refuses 3 from a stock of 1.5', () => {
    expect(getPowderError(createBench(1.5), 3)).toEqual({
      code: 'insufficientStock',
      jarId: 'gold',
      availableQuantity: 1.5,
      lineIndex: 0,
      maximumLineQuantity: null,
    });
  });

  it('checks two lines from the same jar together', () => {
    expect(getPowderError(createBench(0.5), 0.3, 0.3)).toMatchObject({
      availableQuantity: 0.5,
      lineIndex: 1,
    });
  });

  it('reports the line that takes too much, not a small line after it', () => {
    expect(getPowderError(createBench(1.5), 3, 0.1)).toMatchObject({ lineIndex: 0 });
  });

  it('gives the stock on the shelf and the most that an edited line can take', () => {
    expect(getPowderError(withHalfGram, 3)).toMatchObject({
      availableQuantity: 1.5,
      maximumLineQuantity: 2,
    });
  });

  it('accepts an edited line that takes exactly that maximum', () => {
    expect(savePowder(withHalfGram, 2).getJar('gold').stock).toBe(0);
  });

  it('lets a new line use what another line gives back in the same save', () => {
    expect(savePowder(withHalfGram, 0.1, 1.9).getJar('gold').stock).toBe(0);
  });
});

describe('step state', () => {
  function getFillState(fixture: LedgerFixture) {
    return fixture.getRepair('bowl').steps.fill.state;
  }

  it('stays pending after a save without content', () => {
    expect(getFillState(createBench().saveStep('bowl', 'fill'))).toBe('pending');
  });

  it.each<StepChanges>([
    { notes: 'Sabi' },
    { photoUri: 'photos/fill.jpg' },
    { hours: 0.25 },
    { curingDays: 1 },
    { curingStart: '2027-01-11T09:00:00.000Z' },
    { completedCures: [{ curingStart: null, curingDays: 3 }] },
    { lines: [['gold', 0.1]] },
  ])('is in progress once %j is saved', (changes) => {
    expect(getFillState(createBench().saveStep('bowl', 'fill', changes))).toBe('inProgress');
  });

  it('saves the fields when it is marked done, before any earlier step', () => {
    const { steps } = createBench().markDone('bowl', 'fill', { hours: 2 }).getRepair('bowl');
    expect(steps.fill).toMatchObject({
      state: 'done',
      hours: 2,
      doneAt: '2027-01-11T09:00:00.000Z',
    });
  });

  it('stays done when it is edited', () => {
    const fixture = createBench().markDone('bowl', 'fill').saveStep('bowl', 'fill', { hours: 1 });
    expect(getFillState(fixture)).toBe('done');
  });

  it('is in progress again once reopened', () => {
    const fixture = createBench()
      .markDone('bowl', 'fill', { hours: 1 })
      .saveStep('bowl', 'fill', { action: 'reopen' });
    expect(getFillState(fixture)).toBe('inProgress');
  });
});

describe('return step', () => {
  it('returns the piece on the chosen date', () => {
    const fixture = createBench().markDone('bowl', 'return', { returnDate: '2027-01-08' });
    expect(fixture.getRepair('bowl').piece).toMatchObject({
      status: 'returned',
      returnedAt: '2027-01-08',
    });
  });

  it("defaults to today in the phone's time zone", () => {
    const fixture = createBench().setTime('2027-02-02T00:30:00+01:00').markDone('bowl', 'return');
    expect(fixture.getRepair('bowl').piece.returnedAt).toBe('2027-02-02');
  });

  it('refuses a date in the future', () => {
    const bench = createBench();
    const input = bench.createStepInput('bowl', 'return', { returnDate: '2027-01-12' });
    expect(bench.getCommandError(saveStep, input)).toEqual({ code: 'returnDateInFuture' });
  });

  it('accepts a stored date that a change of time zone has put in the future', () => {
    const fixture = createBench()
      .markDone('bowl', 'return')
      .setTime('2027-01-10T23:00:00+01:00')
      .saveStep('bowl', 'return', { returnDate: '2027-01-11', notes: 'Posted' });
    expect(fixture.getRepair('bowl').steps.return.notes).toBe('Posted');
  });

  it('leaves the piece active until it is marked done', () => {
    const fixture = createBench().saveStep('bowl', 'return', { returnDate: '2027-01-08' });
    expect(fixture.getRepair('bowl').piece).toMatchObject({ status: 'active', returnedAt: null });
  });

  it('makes the piece active again once reopened', () => {
    const fixture = createBench()
      .markDone('bowl', 'return')
      .saveStep('bowl', 'return', { action: 'reopen' });
    expect(fixture.getRepair('bowl').piece).toMatchObject({ status: 'active', returnedAt: null });
  });
});

it('refuses a step of a deleted piece', () => {
  const input = createBench().createStepInput('bowl', 'fill', {});
  expect(createLedgerFixture().getCommandError(saveStep, input)).toEqual({ code: 'notFound' });
});
