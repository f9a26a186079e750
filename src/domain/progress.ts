import { findJar, listStepLines } from './ledger';
import { memoizeByIdentity } from './memoize';
import { STEP_KINDS, type Jar, type Metal, type Repair, type StepKind } from './schema';
import { isMetal } from './stock';

/** What the seam looks like at the repair's present stage. */
export type SeamFinish = 'crack' | 'bound' | 'filled' | Metal;

/** The first step that is not done, or null for a returned piece. */
export function getCurrentStepKind(repair: Repair): StepKind | null {
  if (repair.piece.status === 'returned') return null;
  return STEP_KINDS.find((kind) => repair.steps[kind].state !== 'done') ?? null;
}

/** The metal of the last metal line on the powder step. */
export function getPowderMetal(repair: Repair, jars: readonly Jar[]): Metal | null {
  const metals = listStepLines(repair, 'powder')
    .map((line) => findJar(jars, line.jarId)?.material)
    .filter(isMetal);
  return metals[metals.length - 1] ?? null;
}

export function getSeamFinish(repair: Repair, jars: readonly Jar[]): SeamFinish {
  const metal = getPowderMetal(repair, jars);
  if (metal !== null) return metal;
  if (repair.steps.fill.state === 'done') return 'filled';
  return repair.steps.bind.state === 'done' || repair.piece.status === 'returned'
    ? 'bound'
    : 'crack';
}

export const listActiveRepairs = memoizeByIdentity(
  (repairs: readonly Repair[]): readonly Repair[] =>
    repairs.filter((repair) => repair.piece.status === 'active'),
);

export const countRepairsByStep = memoizeByIdentity(
  (repairs: readonly Repair[]): Record<StepKind, number> => {
    const counts = { break: 0, bind: 0, fill: 0, powder: 0, return: 0 };
    for (const repair of listActiveRepairs(repairs)) {
      const stepKind = getCurrentStepKind(repair);
      if (stepKind !== null) counts[stepKind] += 1;
    }
    return counts;
  },
);
