import { createLedgerFixture, JAR_FIELDS } from '../../../test/ledgerFixture';
import { adjustStock, deleteJar, restockJar, setJarArchived, updateJar } from './jars';

const jarId = 'gold';
const unused = createLedgerFixture().addJar(jarId, { stock: 2 });
const used = unused.addPiece('bowl').saveStep('bowl', 'powder', { lines: [[jarId, 0.5]] });

it('records the opening stock of a new jar', () => {
  expect(unused.getJar(jarId).stock).toBe(2);
  expect(unused.ledger.stockAdjustments).toMatchObject([{ delta: 2, reason: 'Opening stock' }]);
});

describe('adjustStock', () => {
  it('sets the new amount and records the exact difference with its reason', () => {
    const fixture = used.applyCommand(adjustStock, { jarId, stock: 1.4, reason: 'Spilled' });
    expect(fixture.getJar(jarId).stock).toBe(1.4);
    expect(fixture.ledger.stockAdjustments[1]).toMatchObject({ delta: -0.1, reason: 'Spilled' });
  });

  it('never stores an adjustment without a reason', () => {
    expect(() => used.applyCommand(adjustStock, { jarId, stock: 1, reason: '' })).toThrow(/reason/);
  });
});

describe('restockJar', () => {
  it('adds the quantity and keeps the price when none is given', () => {
    const fixture = used.applyCommand(restockJar, { jarId, quantity: 0.3, pricePerUnit: null });
    expect(fixture.getJar(jarId)).toMatchObject({ stock: 1.8, pricePerUnit: 80 });
  });

  it('changes the price of the jar and of no saved line', () => {
    const fixture = used.applyCommand(restockJar, { jarId, quantity: 1, pricePerUnit: 95 });
    expect(fixture.getJar(jarId).pricePerUnit).toBe(95);
    expect(fixture.getRepair('bowl').materialLines).toMatchObject([{ unitPriceAtSave: 80 }]);
  });

  it('refuses to take the stock past 999,999,999', () => {
    const input = { jarId, quantity: 999_999_998, pricePerUnit: null };
    expect(unused.getCommandError(restockJar, input)).toEqual({ code: 'stockLimitExceeded' });
  });
});

describe.each([{ material: 'tin' }, { unit: 'ml' }] as const)('changing to %j', (changes) => {
  const input = { jarId, fields: { ...JAR_FIELDS, ...changes } };

  it('is accepted for an unused jar', () => {
    expect(unused.applyCommand(updateJar, input).getJar(jarId)).toMatchObject(changes);
  });

  it('is refused for a used jar', () => {
    expect(used.getCommandError(updateJar, input)).toEqual({ code: 'jarInUse' });
  });
});

it('never changes stock through the jar fields', () => {
  const fields = { ...used.getJar(jarId), stock: 9 };
  expect(used.applyCommand(updateJar, { jarId, fields }).getJar(jarId).stock).toBe(1.5);
});

it('unarchives a jar as it was', () => {
  const fixture = used
    .applyCommand(setJarArchived, { jarId, archived: true })
    .applyCommand(setJarArchived, { jarId, archived: false });
  expect(fixture.ledger).toEqual(used.ledger);
});

describe('deleteJar', () => {
  it('deletes an unused jar with its own adjustments', () => {
    const { ledger } = unused.addJar('tin').applyCommand(deleteJar, { jarId });
    expect(ledger.jars).toMatchObject([{ id: 'tin' }]);
    expect(ledger.stockAdjustments).toMatchObject([{ jarId: 'tin' }]);
  });

  it('refuses a used jar', () => {
    expect(used.getCommandError(deleteJar, { jarId })).toEqual({ code: 'jarInUse' });
  });
});
