import { createLedgerFixture, type LedgerFixture } from '../../test/ledgerFixture';
import {
  calculateCommission,
  calculateRepairCost,
  calculateSaving,
  calculateTotalAtReturn,
  getVerdict,
} from './cost';

function getCost(fixture: LedgerFixture) {
  return calculateRepairCost(fixture.getRepair('bowl'), fixture.ledger.settings);
}

const bowlCosting87 = createLedgerFixture({ hourlyWage: 20, dailyCuringCost: 1 })
  .addJar('gold')
  .addPiece('bowl')
  .saveStep('bowl', 'powder', { hours: 2, curingDays: 7, lines: [['gold', 0.5]] });

describe('repair cost', () => {
  it('totals 2 hours at 20, 7 days at 1 and 40 of materials as 87', () => {
    expect(getCost(bowlCosting87)).toEqual({
      hours: 2,
      curingDays: 7,
      materials: 40,
      labour: 40,
      curing: 7,
      total: 87,
    });
  });

  it('sums hours, days and lines over all steps', () => {
    const fixture = bowlCosting87.saveStep('bowl', 'bind', {
      hours: 0.75,
      curingDays: 14,
      lines: [['gold', 0.1]],
    });
    expect(getCost(fixture)).toMatchObject({ materials: 48, labour: 55, curing: 21, total: 124 });
  });

  it('applies the current wage and curing cost to work logged earlier', () => {
    const fixture = bowlCosting87.updateSettings({ hourlyWage: 30, dailyCuringCost: 2 });
    expect(getCost(fixture).total).toBe(114);
  });

  it('counts no labour and no curing until the rates are set', () => {
    const fixture = createLedgerFixture()
      .addPiece('bowl')
      .saveStep('bowl', 'bind', { hours: 2, curingDays: 7 });
    expect(getCost(fixture)).toMatchObject({ hours: 2, labour: 0, curing: 0, total: 0 });
  });

  it('charges the days of every coat: 7, 3 and 3 at 0.50 cost 6.50', () => {
    const completedCures = [7, 3].map((curingDays) => ({ curingStart: null, curingDays }));
    const fixture = createLedgerFixture({ dailyCuringCost: 0.5 })
      .addPiece('bowl')
      .saveStep('bowl', 'fill', { completedCures, curingDays: 3 });
    expect(getCost(fixture).curing).toBe(6.5);
  });

  it('converts nothing when the currency changes', () => {
    const fixture = bowlCosting87.updateSettings({
      currencySymbol: '¥',
      currencyFractionDigits: 0,
    });
    expect(getCost(fixture).total).toBe(87);
  });
});

describe('rounding', () => {
  const withJarAtOne = createLedgerFixture().addJar('tin', { pricePerUnit: 1 }).addPiece('bowl');

  it('rounds 1.005 up to 1.01, which binary floating point rounds down', () => {
    const fixture = withJarAtOne.saveStep('bowl', 'powder', { lines: [['tin', 1.005]] });
    expect(getCost(fixture).materials).toBe(1.01);
  });

  it('rounds the sum of the lines, not each line', () => {
    const fixture = withJarAtOne
      .saveStep('bowl', 'fill', { lines: [['tin', 0.004]] })
      .saveStep('bowl', 'powder', { lines: [['tin', 0.004]] });
    expect(getCost(fixture).materials).toBe(0.01);
  });

  it('totals the three rounded parts', () => {
    const fixture = withJarAtOne
      .updateSettings({ hourlyWage: 0.5, dailyCuringCost: 0.5, currencyFractionDigits: 0 })
      .saveStep('bowl', 'powder', { hours: 1, curingDays: 1, lines: [['tin', 0.5]] });
    expect(getCost(fixture)).toMatchObject({ materials: 1, labour: 1, curing: 1, total: 3 });
  });

  it('adds 0.10 and 0.20 to exactly 0.30', () => {
    const fixture = withJarAtOne
      .updateSettings({ hourlyWage: 0.2 })
      .saveStep('bowl', 'powder', { hours: 1, lines: [['tin', 0.1]] });
    expect(getCost(fixture).total).toBe(0.3);
  });
});

describe('verdict', () => {
  it.each([
    [87, 60, 'costsMoreThanNew'],
    [87, 86.99, 'costsMoreThanNew'],
    [87, 87, 'worthMending'],
    [87, 100, 'worthMending'],
    [87, 0, 'noReplacementPrice'],
    [0, 0, 'noReplacementPrice'],
  ])('for a total of %d against %d is %s', (total, replacementPrice, expectedVerdict) => {
    expect(getVerdict(total, replacementPrice)).toBe(expectedVerdict);
  });

  it('gives the saving in exact decimals, negative when mending costs more', () => {
    expect(calculateSaving(60.3, 60.1)).toBe(-0.2);
  });
});

describe('commission', () => {
  const { settings } = bowlCosting87.ledger;

  it('leaves the fee less the total', () => {
    expect(calculateCommission(150, getCost(bowlCosting87), settings).remainder).toBe(63);
  });

  it('earns (fee − materials − curing) ÷ hours', () => {
    expect(calculateCommission(150, getCost(bowlCosting87), settings).earningsPerHour).toBe(51.5);
  });

  it('reports a loss when the fee does not cover the materials', () => {
    expect(calculateCommission(30, getCost(bowlCosting87), settings)).toEqual({
      remainder: -57,
      earningsPerHour: -8.5,
    });
  });

  it('has no hourly earnings until hours are logged', () => {
    const cost = getCost(bowlCosting87.saveStep('bowl', 'powder', { hours: 0 }));
    expect(calculateCommission(150, cost, settings).earningsPerHour).toBeNull();
  });

  it('leaves the total unchanged', () => {
    const fixture = createLedgerFixture({ hourlyWage: 20 })
      .addPiece('bowl', { owner: 'Aiko', fee: 150 })
      .saveStep('bowl', 'bind', { hours: 2 });
    expect(getCost(fixture).total).toBe(40);
  });
});

describe('rates at return', () => {
  const returned = bowlCosting87.markDone('bowl', 'return');
  const afterWageRise = returned.updateSettings({ hourlyWage: 30 });

  function getTotalAtReturn(fixture: LedgerFixture) {
    return calculateTotalAtReturn(fixture.getRepair('bowl'), fixture.ledger.settings);
  }

  it('keeps the total live after the return', () => {
    expect(getCost(afterWageRise).total).toBe(107);
  });

  it('gives the total at return where it differs', () => {
    expect(getTotalAtReturn(afterWageRise)).toBe(87);
  });

  it('gives no total at return while the two are equal', () => {
    expect(getTotalAtReturn(returned)).toBeNull();
  });

  it('keeps the recorded rates when the done return step is edited', () => {
    expect(getTotalAtReturn(afterWageRise.saveStep('bowl', 'return', { notes: 'Posted' }))).toBe(
      87,
    );
  });

  it('records new rates when the piece is reopened and returned again', () => {
    const fixture = afterWageRise
      .saveStep('bowl', 'return', { action: 'reopen' })
      .markDone('bowl', 'return');
    expect(fixture.getRepair('bowl').piece.ratesAtReturn).toEqual({
      hourlyWage: 30,
      dailyCuringCost: 1,
    });
  });
});
