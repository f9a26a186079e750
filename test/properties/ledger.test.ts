import Big from 'big.js';
import fc from 'fast-check';

import { decodeLedgerDocument, encodeLedgerDocument } from '@/backup/ledgerDocument';
import { flattenLedger } from '@/domain/collections';
import { calculateRepairCost } from '@/domain/cost';
import type { Ledger } from '@/domain/schema';

import { createLedgerFixture, FIXTURE_NOW } from '../ledgerFixture';
import { loadStoredLedger } from '../repositorySupport';
import { installFixtureClock } from '../storeSupport';
import { actionSequences } from './actions';
import { getPropertyParameters } from './parameters';
import { Simulation } from './simulation';

installFixtureClock();

const INITIAL_LEDGER = createLedgerFixture()
  .addJar('gold')
  .addPiece('bowl')
  .addPiece('twin').ledger;

/** Checks `assertInvariant` after every action of each random sequence. */
function assertAfterEachAction(
  assertInvariant: (simulation: Simulation, previousLedger: Ledger) => Promise<void> | void,
) {
  const property = fc.asyncProperty(actionSequences, async (actions) => {
    jest.clearAllTimers();
    jest.setSystemTime(FIXTURE_NOW);
    const simulation = await Simulation.start(INITIAL_LEDGER);
    for (const action of actions) {
      const previousLedger = simulation.ledger;
      await action.run(simulation);
      await assertInvariant(simulation, previousLedger);
    }
  });
  return fc.assert(property, getPropertyParameters(20));
}

function sumValues(values: Big.BigSource[]) {
  return values.reduce<Big>((total, value) => total.plus(value), new Big(0));
}

it('keeps stock at 0 or more and equal to its history', () =>
  assertAfterEachAction(({ ledger }) => {
    const { jars, stockAdjustments, materialLines } = flattenLedger(ledger);
    for (const { id, stock } of jars) {
      const balance = sumValues([
        ...stockAdjustments.filter((row) => row.jarId === id).map((row) => row.delta),
        ...materialLines.filter((row) => row.jarId === id).map((row) => -row.quantity),
      ]);
      expect(stock).toBeGreaterThanOrEqual(0);
      expect(String(stock)).toBe(balance.toString());
    }
  }));

it("prices a line at its jar's price when first saved, and never again", () =>
  assertAfterEachAction(({ ledger }, previousLedger) => {
    const previousLines = flattenLedger(previousLedger).materialLines;
    for (const line of flattenLedger(ledger).materialLines) {
      const expectedPrice =
        previousLines.find(({ id }) => id === line.id)?.unitPriceAtSave ??
        ledger.jars.find(({ id }) => id === line.jarId)?.pricePerUnit;
      expect(line.unitPriceAtSave).toBe(expectedPrice);
    }
  }));

it('gives a breakdown whose parts are rounded once and add up to the total', () =>
  assertAfterEachAction(({ ledger: { repairs, settings } }) => {
    for (const repair of repairs) {
      const steps = Object.values(repair.steps);
      const cures = steps.flatMap((step) => [step, ...step.completedCures]);
      const expectedParts = [
        repair.materialLines.map((line) => new Big(line.quantity).times(line.unitPriceAtSave)),
        steps.map((step) => new Big(step.hours).times(settings.hourlyWage)),
        cures.map((cure) => new Big(cure.curingDays).times(settings.dailyCuringCost)),
      ].map((costs) => Number(sumValues(costs).toFixed(settings.currencyFractionDigits)));

      const { materials, labour, curing, total } = calculateRepairCost(repair, settings);
      expect([materials, labour, curing]).toEqual(expectedParts);
      expect(total).toBe(sumValues(expectedParts).toNumber());
    }
  }));

it('reloads exactly what was acknowledged', () =>
  assertAfterEachAction(async ({ ledger, storage }) => {
    expect(await loadStoredLedger(storage.restart())).toEqual(ledger);
  }));

it('schedules exactly the future cures of open steps on the bench', () =>
  assertAfterEachAction(({ ledger, services }) => {
    const expectedReminders = ledger.repairs
      .filter(({ piece }) => ledger.settings.remindersOn && piece.status === 'active')
      .flatMap(({ piece, steps }) =>
        Object.values(steps)
          .filter((step) => step.state !== 'done' && Date.parse(step.curingDueAt!) > Date.now())
          .map((step) => ({
            id: step.reminderId,
            pieceName: piece.name,
            stepKind: step.kind,
            dueAt: step.curingDueAt,
          })),
      );
    expect(new Set(services.reminders.getScheduledReminders())).toEqual(new Set(expectedReminders));
  }));

it('gives no two steps the same reminder id', () =>
  assertAfterEachAction(({ ledger }) => {
    const reminderIds = flattenLedger(ledger).steps.flatMap((step) => step.reminderId ?? []);
    expect(reminderIds).toEqual([...new Set(reminderIds)]);
  }));

it('reaches only ledgers that a backup restores unchanged', () =>
  assertAfterEachAction(({ ledger }) => {
    const bytes = encodeLedgerDocument({ createdAt: FIXTURE_NOW.toISOString(), ledger });
    expect(decodeLedgerDocument(bytes).ledger).toEqual(ledger);
  }));
