import Big from 'big.js';

import { compareStrings } from './collectionUtils';
import { calculateRepairCost, sumLineCosts } from './cost';
import { roundHalfUp } from './decimal';
import { getLastUsedAtByJarId } from './jarUsage';
import { findJar, listStepLines } from './ledger';
import { LIMITS } from './limits';
import type { Jar, Ledger, Metal, Repair } from './schema';
import { isMetal, sumJarQuantity } from './stock';

export interface MetalEstimate {
  quantity: number;
  powderCost: number;
  projectedTotal: number;
  hasEnoughStock: boolean;
}

/** The unarchived jars of `metal`: most recently used first, then newest, with samples last. */
export function rankMetalJars(
  { repairs, jars }: Pick<Ledger, 'repairs' | 'jars'>,
  metal: Metal,
): Jar[] {
  const lastUsedAtByJarId = getLastUsedAtByJarId(repairs);
  return jars
    .filter((jar) => jar.material === metal && !jar.archived)
    .map((jar) => ({ jar, lastUsedAt: lastUsedAtByJarId.get(jar.id) ?? '' }))
    .reverse()
    .sort(
      (left, right) =>
        Number(left.jar.isSample) - Number(right.jar.isSample) ||
        compareStrings(right.lastUsedAt, left.lastUsedAt),
    )
    .map(({ jar }) => jar);
}

/** The total if `jar` replaced the metal logged on the powder step. Null without a seam length. */
export function estimateMetalCost(
  { jars, settings }: Pick<Ledger, 'jars' | 'settings'>,
  repair: Repair,
  jar: Jar,
): MetalEstimate | null {
  const { seamLengthCm } = repair.piece;
  if (seamLengthCm === null || seamLengthCm === 0) return null;

  const quantity = roundHalfUp(
    new Big(seamLengthCm).div(jar.yieldCmPerUnit),
    LIMITS.quantityDecimals,
  );
  const loggedMetalLines = listStepLines(repair, 'powder').filter((line) =>
    isMetal(findJar(jars, line.jarId)?.material),
  );

  // Each term is rounded before the sum, so that the figures on screen add up.
  const decimalCount = settings.currencyFractionDigits;
  const powderCost = roundHalfUp(
    new Big(seamLengthCm).times(jar.pricePerUnit).div(jar.yieldCmPerUnit),
    decimalCount,
  );
  const loggedPowderCost = roundHalfUp(sumLineCosts(loggedMetalLines), decimalCount);
  const { total } = calculateRepairCost(repair, settings);
  return {
    quantity,
    powderCost,
    projectedTotal: new Big(total).minus(loggedPowderCost).plus(powderCost).toNumber(),
    // The estimate replaces the logged metal, so what this piece took from the jar is available.
    hasEnoughStock: sumJarQuantity(loggedMetalLines, jar.id).plus(jar.stock).gte(quantity),
  };
}
