import { compareStrings, groupBy } from './collectionUtils';
import { roundHalfUp, sumDecimals } from './decimal';
import { listStepLines, listSteps } from './ledger';
import { memoizeByIdentity } from './memoize';
import type { Jar, Ledger, MaterialLine, Repair, StepKind, StockAdjustment } from './schema';
import { groupAdjustmentsByJarId, isMetal } from './stock';

export interface JarUsage {
  type: 'line';
  id: string;
  at: string;
  line: MaterialLine;
  repair: Repair;
  stepKind: StepKind;
}

export type JarHistoryEntry =
  JarUsage | { type: 'adjustment'; id: string; at: string; adjustment: StockAdjustment };

export interface MeasuredYield {
  repairCount: number;
  yieldCmPerUnit: number;
}

const listRepairUsages = memoizeByIdentity((repair: Repair): JarUsage[] =>
  listSteps(repair).flatMap((step) =>
    listStepLines(repair, step.kind).map((line): JarUsage => ({
      type: 'line',
      id: line.id,
      at: line.createdAt,
      line,
      repair,
      stepKind: step.kind,
    })),
  ),
);

const groupUsagesByJarId = memoizeByIdentity((repairs: readonly Repair[]) =>
  groupBy(repairs.flatMap(listRepairUsages), (usage) => usage.line.jarId),
);

function listJarUsages(repairs: readonly Repair[], jarId: string): readonly JarUsage[] {
  return groupUsagesByJarId(repairs).get(jarId) ?? [];
}

export function isJarUsed(repairs: readonly Repair[], jarId: string): boolean {
  return listJarUsages(repairs, jarId).length > 0;
}

/** The `createdAt` of each jar's latest line, by jar id. An unused jar has no entry. */
export const getLastUsedAtByJarId = memoizeByIdentity(
  (repairs: readonly Repair[]): ReadonlyMap<string, string> => {
    const lastUsedAtByJarId = new Map<string, string>();
    for (const repair of repairs) {
      for (const { jarId, createdAt } of repair.materialLines) {
        if (createdAt > (lastUsedAtByJarId.get(jarId) ?? ''))
          lastUsedAtByJarId.set(jarId, createdAt);
      }
    }
    return lastUsedAtByJarId;
  },
);

/** Every line and adjustment of a jar, newest first. */
export function listJarHistory(
  { repairs, stockAdjustments }: Pick<Ledger, 'repairs' | 'stockAdjustments'>,
  jarId: string,
): JarHistoryEntry[] {
  const adjustments = groupAdjustmentsByJarId(stockAdjustments).get(jarId) ?? [];
  return adjustments
    .map((adjustment): JarHistoryEntry => ({
      type: 'adjustment',
      id: adjustment.id,
      at: adjustment.at,
      adjustment,
    }))
    .concat(listJarUsages(repairs, jarId))
    .reverse()
    .sort((left, right) => compareStrings(right.at, left.at));
}

/** Total seam ÷ total quantity, over returned pieces whose only metal came from `jar`. */
export function calculateMeasuredYield(
  { repairs, jars }: Pick<Ledger, 'repairs' | 'jars'>,
  jar: Jar,
): MeasuredYield | null {
  if (!isMetal(jar.material)) return null;
  const otherMetalJarIds = new Set(
    jars.filter(({ id, material }) => id !== jar.id && isMetal(material)).map(({ id }) => id),
  );
  const usages = listJarUsages(repairs, jar.id).filter(
    ({ repair: { piece, materialLines } }) =>
      piece.status === 'returned' &&
      (piece.seamLengthCm ?? 0) > 0 &&
      !materialLines.some((line) => otherMetalJarIds.has(line.jarId)),
  );
  if (usages.length === 0) return null;

  const pieces = [...new Set(usages.map(({ repair }) => repair.piece))];
  const seamLengthCm = sumDecimals(pieces.map((piece) => piece.seamLengthCm ?? 0));
  const quantity = sumDecimals(usages.map(({ line }) => line.quantity));
  const yieldCmPerUnit = roundHalfUp(seamLengthCm.div(quantity), 1);
  return yieldCmPerUnit > 0 ? { repairCount: pieces.length, yieldCmPerUnit } : null;
}
