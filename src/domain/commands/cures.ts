import {
  calculateDaysUntilTomorrow,
  canCompleteCure,
  completeCurrentCure,
  type CuringState,
  type OpenCure,
} from '../curing';
import { findRepair } from '../ledger';
import type { StepKind } from '../schema';
import { applyToEach, createFailure, createSuccess, type Command } from './command';
import { replaceRepair, replaceStep } from './updates';

/** A one-tap change in the curing box. Holding both states makes it reversible. */
export interface CureChange {
  pieceId: string;
  stepKind: StepKind;
  before: CuringState;
  after: CuringState;
}

function pickCuringState({ curingStart, curingDays, completedCures }: CuringState): CuringState {
  return { curingStart, curingDays, completedCures };
}

function createCureChange({ step }: OpenCure, after: CuringState): CureChange {
  return { pieceId: step.pieceId, stepKind: step.kind, before: pickCuringState(step), after };
}

/** "Take out". Null if the step already holds the maximum number of completed cures. */
export function planTakeOut(cure: OpenCure): CureChange | null {
  return canCompleteCure(cure.step) ? createCureChange(cure, completeCurrentCure(cure.step)) : null;
}

/** "One more day". Null if the cure is due after today, or would exceed the limit on days. */
export function planOneMoreDay(cure: OpenCure, now: Date): CureChange | null {
  const curingDays = calculateDaysUntilTomorrow(cure.startedAt, now);
  if (curingDays === null || curingDays <= cure.step.curingDays) return null;
  return createCureChange(cure, { ...pickCuringState(cure.step), curingDays });
}

export function invertCureChange(change: CureChange): CureChange {
  return { ...change, before: change.after, after: change.before };
}

const applyCureChange: Command<CureChange> = (ledger, { pieceId, stepKind, before, after }) => {
  const repair = findRepair(ledger, pieceId);
  if (!repair) return createFailure({ code: 'notFound' });
  const step = repair.steps[stepKind];
  // Refusing a stale change stops a second tap or a late Undo from overwriting a newer edit.
  if (JSON.stringify(pickCuringState(step)) !== JSON.stringify(pickCuringState(before))) {
    return createFailure({ code: 'stepChanged' });
  }
  return createSuccess(replaceRepair(ledger, repair, replaceStep(repair, step, after)));
};

export const applyCureChanges: Command<readonly CureChange[]> = (ledger, changes, context) =>
  applyToEach(applyCureChange, ledger, changes, context);
