import { replaceItem } from '../collectionUtils';
import { calculateCuringDueAt, countCoats } from '../curing';
import {
  jarSchema,
  stepSchema,
  type Jar,
  type Ledger,
  type MaterialLine,
  type Repair,
  type Step,
} from '../schema';
import { sumJarQuantity } from '../stock';

export function replaceRepair(ledger: Ledger, previous: Repair, next: Repair): Ledger {
  return { ...ledger, repairs: replaceItem(ledger.repairs, previous, next) };
}

export function replaceJar(ledger: Ledger, jar: Jar, changes: Partial<Jar>): Ledger {
  const nextJar = jarSchema.parse({ ...jar, ...changes });
  return { ...ledger, jars: replaceItem(ledger.jars, jar, nextJar) };
}

function deriveStepState(step: Step, lines: readonly MaterialLine[]): Step['state'] {
  if (step.doneAt !== null) return 'done';
  const hasContent =
    step.notes !== '' ||
    step.photoUri !== null ||
    step.hours > 0 ||
    step.returnDate !== null ||
    countCoats(step) > 0 ||
    lines.some((line) => line.stepId === step.id);
  return hasContent ? 'inProgress' : 'pending';
}

/** Applies `changes` to `step` and recomputes its derived fields. */
export function replaceStep(repair: Repair, step: Step, changes: Partial<Step>): Repair {
  const changedStep = { ...step, ...changes };
  // An unchanged cure keeps its due date even if the phone has moved to another time zone.
  const isSameCure =
    changedStep.curingStart === step.curingStart && changedStep.curingDays === step.curingDays;
  const nextStep = stepSchema.parse({
    ...changedStep,
    state: deriveStepState(changedStep, repair.materialLines),
    curingDueAt: isSameCure ? step.curingDueAt : calculateCuringDueAt(changedStep),
  });
  return { ...repair, steps: { ...repair.steps, [step.kind]: nextStep } };
}

/** Puts `previousLines` back on the shelf and takes `nextLines`. Stock may end below 0. */
export function applyLineChanges(
  jars: readonly Jar[],
  previousLines: readonly MaterialLine[],
  nextLines: readonly MaterialLine[],
): readonly Jar[] {
  const usedJarIds = new Set([...previousLines, ...nextLines].map((line) => line.jarId));
  const nextJars = jars.map((jar) => {
    if (!usedJarIds.has(jar.id)) return jar;
    const delta = sumJarQuantity(previousLines, jar.id).minus(sumJarQuantity(nextLines, jar.id));
    return delta.eq(0) ? jar : { ...jar, stock: delta.plus(jar.stock).toNumber() };
  });
  // Keeping the array's identity spares everything that subscribes to the jars a render.
  return nextJars.every((jar, index) => jar === jars[index]) ? jars : nextJars;
}
