import Big from 'big.js';

import { groupBy } from './collectionUtils';
import { roundHalfUp, sumDecimals } from './decimal';
import { memoizeByIdentity } from './memoize';
import {
  METALS,
  type Jar,
  type Material,
  type MaterialLine,
  type Metal,
  type StockAdjustment,
} from './schema';

type JarQuantity = Pick<MaterialLine, 'jarId' | 'quantity'>;

export function isMetal(material: Material | undefined): material is Metal {
  return METALS.some((metal) => metal === material);
}

export function isLowStock(jar: Jar): boolean {
  return !jar.archived && jar.stock <= jar.lowThreshold;
}

export function sumJarQuantity(lines: readonly JarQuantity[], jarId: string): Big {
  return sumDecimals(lines.filter((line) => line.jarId === jarId).map((line) => line.quantity));
}

/** What `lines` take from each jar that they use, in shelf order. */
export function listJarQuantities(
  lines: readonly JarQuantity[],
  jars: readonly Jar[],
): { jar: Jar; quantity: number }[] {
  return jars
    .map((jar) => ({ jar, quantity: sumJarQuantity(lines, jar.id).toNumber() }))
    .filter(({ quantity }) => quantity > 0);
}

export function calculateStockValue(jars: readonly Jar[], decimalCount: number): number {
  const values = jars.map((jar) => new Big(jar.stock).times(jar.pricePerUnit));
  return roundHalfUp(sumDecimals(values), decimalCount);
}

/** Whole centimetres of seam, rounded down so that it never promises too much. */
export function calculateSeamCoverage(jar: Jar): number {
  return new Big(jar.stock).times(jar.yieldCmPerUnit).round(0, Big.roundDown).toNumber();
}

export function calculatePackUnitPrice(packSize: number, packPrice: number): number {
  return new Big(packPrice).div(packSize).toNumber();
}

/** The unit price of the jar's remaining stock and a new pack together. */
export function calculateAverageUnitPrice(jar: Jar, packSize: number, packPrice: number): number {
  const stock = new Big(jar.stock);
  return stock.times(jar.pricePerUnit).plus(packPrice).div(stock.plus(packSize)).toNumber();
}

export const groupAdjustmentsByJarId = memoizeByIdentity(
  (adjustments: readonly StockAdjustment[]) =>
    groupBy(adjustments, (adjustment) => adjustment.jarId),
);

/** From 0 to 1. A jar has no capacity, so its largest single delivery counts as full. */
export function calculateFillLevel(jar: Jar, adjustments: readonly StockAdjustment[]): number {
  const jarAdjustments = groupAdjustmentsByJarId(adjustments).get(jar.id) ?? [];
  const capacity = jarAdjustments.reduce(
    (maximum, { delta }) => Math.max(maximum, delta),
    Math.max(jar.stock, jar.restockAmount, jar.lowThreshold),
  );
  return capacity === 0 ? 0 : jar.stock / capacity;
}
