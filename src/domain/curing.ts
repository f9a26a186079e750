import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { compareStrings } from './collectionUtils';
import { listSteps } from './ledger';
import { LIMITS } from './limits';
import { memoizeByIdentity } from './memoize';
import { listActiveRepairs } from './progress';
import type { Cure, Repair, Step } from './schema';

/** A step's current cure together with its earlier ones. */
export type CuringState = Cure & Pick<Step, 'completedCures'>;

/** A cure that has a due date, on an open step of a piece that is still on the bench. */
export interface OpenCure {
  repair: Repair;
  step: Step;
  startedAt: string;
  dueAt: string;
}

/** Adds calendar days in the phone's time zone, so the time of day survives a DST change. */
export function calculateCuringDueAt({ curingStart, curingDays }: Cure): string | null {
  return curingStart === null ? null : addDays(new Date(curingStart), curingDays).toISOString();
}

export function hasCurrentCure({ curingStart, curingDays }: Cure): boolean {
  return curingStart !== null || curingDays > 0;
}

export function countCuringDays(state: CuringState): number {
  return state.completedCures.reduce((total, cure) => total + cure.curingDays, state.curingDays);
}

export function countCoats(state: CuringState): number {
  return state.completedCures.length + (hasCurrentCure(state) ? 1 : 0);
}

export function canCompleteCure(state: CuringState): boolean {
  return state.completedCures.length < LIMITS.completedCuresPerStep;
}

/** Moves the current cure to `completedCures`, where its days stay charged. */
export function completeCurrentCure(state: CuringState): CuringState {
  const { curingStart, curingDays, completedCures } = state;
  return {
    curingStart: null,
    curingDays: 0,
    completedCures: hasCurrentCure(state)
      ? [...completedCures, { curingStart, curingDays }]
      : completedCures,
  };
}

/** The new cure starts `now` and takes as many days as the one before it. */
export function startNextCoat(state: CuringState, now: Date): CuringState {
  const { completedCures } = completeCurrentCure(state);
  return {
    completedCures,
    curingStart: now.toISOString(),
    curingDays: completedCures[completedCures.length - 1]?.curingDays ?? 0,
  };
}

/** The `curingDays` that makes a cure due tomorrow, or null if that exceeds the limit. */
export function calculateDaysUntilTomorrow(startedAt: string, now: Date): number | null {
  const curingDays = differenceInCalendarDays(now, new Date(startedAt)) + 1;
  return curingDays > LIMITS.curingDays ? null : curingDays;
}

export function isDue(dueAt: string, now: Date): boolean {
  return Date.parse(dueAt) <= now.getTime();
}

export function countDaysUntilDue(dueAt: string, now: Date): number {
  return differenceInCalendarDays(new Date(dueAt), now);
}

/** The elapsed fraction of a cure, from 0 to 1. */
export function calculateCureProgress({ startedAt, dueAt }: OpenCure, now: Date): number {
  if (isDue(dueAt, now)) return 1;
  const elapsedMs = now.getTime() - Date.parse(startedAt);
  return elapsedMs <= 0 ? 0 : elapsedMs / (Date.parse(dueAt) - Date.parse(startedAt));
}

function compareByDueAt(left: OpenCure, right: OpenCure): number {
  return compareStrings(left.dueAt, right.dueAt);
}

/** One piece's open cures, soonest first. */
export const listRepairCures = memoizeByIdentity((repair: Repair): readonly OpenCure[] => {
  if (repair.piece.status === 'returned') return [];
  return listSteps(repair)
    .flatMap((step) =>
      step.state === 'done' || step.curingStart === null || step.curingDueAt === null
        ? []
        : [{ repair, step, startedAt: step.curingStart, dueAt: step.curingDueAt }],
    )
    .sort(compareByDueAt);
});

/** Everything in the curing box, soonest first. */
export const listOpenCures = memoizeByIdentity((repairs: readonly Repair[]): readonly OpenCure[] =>
  listActiveRepairs(repairs).flatMap(listRepairCures).sort(compareByDueAt),
);

export function filterCuresDueBy(cures: readonly OpenCure[], deadline: Date): OpenCure[] {
  const deadlineAt = deadline.toISOString();
  return cures.filter((cure) => cure.dueAt <= deadlineAt);
}

/** Counts each piece once, however many of its steps are curing. */
export function countPiecesDueBy(repairs: readonly Repair[], deadline: Date): number {
  const dueCures = filterCuresDueBy(listOpenCures(repairs), deadline);
  return new Set(dueCures.map((cure) => cure.repair)).size;
}
