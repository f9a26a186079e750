import Big from 'big.js';

import { countCuringDays } from './curing';
import { roundHalfUp, sumDecimals } from './decimal';
import { listSteps } from './ledger';
import type { MaterialLine, Rates, Repair, Settings } from './schema';

export type CostSettings = Rates & Pick<Settings, 'currencyFractionDigits'>;

export type Verdict = 'worthMending' | 'costsMoreThanNew' | 'noReplacementPrice';

export interface RepairCost {
  hours: number;
  curingDays: number;
  materials: number;
  labour: number;
  curing: number;
  total: number;
}

export interface CommissionResult {
  /** The fee minus the total; negative when the repair cost more than the fee. */
  remainder: number;
  /** Null until hours are logged. */
  earningsPerHour: number | null;
}

type PricedQuantity = Pick<MaterialLine, 'quantity' | 'unitPriceAtSave'>;

/** Unrounded. */
export function sumLineCosts(lines: readonly PricedQuantity[]): Big {
  return sumDecimals(lines.map((line) => new Big(line.quantity).times(line.unitPriceAtSave)));
}

export function calculateLabourCost(hours: number, settings: CostSettings): number {
  return roundHalfUp(new Big(hours).times(settings.hourlyWage), settings.currencyFractionDigits);
}

/** Each part is rounded once and the total is their sum, so the figures on screen add up. */
export function calculateRepairCost(repair: Repair, settings: CostSettings): RepairCost {
  const steps = listSteps(repair);
  const hours = sumDecimals(steps.map((step) => step.hours)).toNumber();
  const curingDays = steps.reduce((total, step) => total + countCuringDays(step), 0);

  const decimalCount = settings.currencyFractionDigits;
  const materials = roundHalfUp(sumLineCosts(repair.materialLines), decimalCount);
  const labour = calculateLabourCost(hours, settings);
  const curing = roundHalfUp(new Big(curingDays).times(settings.dailyCuringCost), decimalCount);
  const total = sumDecimals([materials, labour, curing]).toNumber();
  return { hours, curingDays, materials, labour, curing, total };
}

export function getVerdict(total: number, replacementPrice: number): Verdict {
  if (replacementPrice === 0) return 'noReplacementPrice';
  return total <= replacementPrice ? 'worthMending' : 'costsMoreThanNew';
}

/** Negative when mending cost more than buying new. */
export function calculateSaving(total: number, replacementPrice: number): number {
  return new Big(replacementPrice).minus(total).toNumber();
}

/** The total at the rates recorded on return, or null where it equals the live total. */
export function calculateTotalAtReturn(repair: Repair, settings: CostSettings): number | null {
  const { ratesAtReturn } = repair.piece;
  if (ratesAtReturn === null) return null;
  const { total } = calculateRepairCost(repair, { ...settings, ...ratesAtReturn });
  return total === calculateRepairCost(repair, settings).total ? null : total;
}

export function calculateCommission(
  fee: number,
  cost: RepairCost,
  settings: CostSettings,
): CommissionResult {
  const earnings = new Big(fee).minus(cost.materials).minus(cost.curing);
  return {
    remainder: new Big(fee).minus(cost.total).toNumber(),
    earningsPerHour:
      cost.hours === 0
        ? null
        : roundHalfUp(earnings.div(cost.hours), settings.currencyFractionDigits),
  };
}
