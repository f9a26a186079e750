import Big from 'big.js';

import type { CuringState } from '../curing';
import { formatCalendarDate } from '../dates';
import { findJar, findRepair, listStepLines } from '../ledger';
import { LIMITS } from '../limits';
import {
  materialLineSchema,
  STEP_KINDS,
  type Jar,
  type MaterialLine,
  type Piece,
  type Rates,
  type Step,
  type StepKind,
} from '../schema';
import {
  createFailure,
  createSuccess,
  type Command,
  type CommandContext,
  type InsufficientStockError,
} from './command';
import { applyLineChanges, replaceRepair, replaceStep } from './updates';

export interface MaterialLineInput {
  /** Null for a line that has not been saved yet. */
  lineId: string | null;
  jarId: string;
  quantity: number;
}

export type StepFields = CuringState & Pick<Step, 'notes' | 'photoUri' | 'hours' | 'returnDate'>;

export type StepAction = 'save' | 'markDone' | 'reopen';

export interface StepInput {
  pieceId: string;
  stepKind: StepKind;
  action: StepAction;
  /** A field that is left out keeps its value. */
  fields: Partial<StepFields>;
  /** All of the step's lines: a saved line that is left out is deleted. */
  materialLines: readonly MaterialLineInput[];
}

/** A saved line keeps its price. Returns null if a new line's jar is archived or missing. */
function resolveLine(
  input: MaterialLineInput,
  step: Step,
  savedLines: readonly MaterialLine[],
  jars: readonly Jar[],
  context: CommandContext,
): MaterialLine | null {
  const savedLine = savedLines.find(
    ({ id, jarId }) => id === input.lineId && jarId === input.jarId,
  );
  if (savedLine) return materialLineSchema.parse({ ...savedLine, quantity: input.quantity });

  const jar = findJar(jars, input.jarId);
  if (!jar || jar.archived) return null;
  return materialLineSchema.parse({
    id: context.createId(),
    stepId: step.id,
    jarId: jar.id,
    quantity: input.quantity,
    unitPriceAtSave: jar.pricePerUnit,
    createdAt: context.now.toISOString(),
  });
}

/** Of the lines whose jar would end below 0, reports the last with the largest increase. */
function findOverdraw(
  jars: readonly Jar[],
  nextJars: readonly Jar[],
  savedLines: readonly MaterialLine[],
  nextLines: readonly MaterialLine[],
): InsufficientStockError | null {
  let overdraw: InsufficientStockError | null = null;
  let largestIncrease = new Big(0);
  for (const [lineIndex, line] of nextLines.entries()) {
    const nextStock = findJar(nextJars, line.jarId)?.stock ?? 0;
    const savedLine = savedLines.find(({ id }) => id === line.id);
    const increase = new Big(line.quantity).minus(savedLine?.quantity ?? 0);
    if (nextStock >= 0 || increase.lt(largestIncrease)) continue;

    const maximumLineQuantity = new Big(line.quantity).plus(nextStock).toNumber();
    largestIncrease = increase;
    overdraw = {
      code: 'insufficientStock',
      jarId: line.jarId,
      availableQuantity: findJar(jars, line.jarId)?.stock ?? 0,
      lineIndex,
      maximumLineQuantity: savedLine && maximumLineQuantity > 0 ? maximumLineQuantity : null,
    };
  }
  return overdraw;
}

function getDoneAt(step: Step, action: StepAction, now: Date): string | null {
  if (action === 'reopen') return null;
  return action === 'markDone' ? (step.doneAt ?? now.toISOString()) : step.doneAt;
}

function applyReturnStep(piece: Piece, returnStep: Step, rates: Rates): Piece {
  if (returnStep.state !== 'done') {
    return { ...piece, status: 'active', returnedAt: null, ratesAtReturn: null };
  }
  const { hourlyWage, dailyCuringCost } = piece.ratesAtReturn ?? rates;
  return {
    ...piece,
    status: 'returned',
    returnedAt: returnStep.returnDate,
    ratesAtReturn: { hourlyWage, dailyCuringCost },
  };
}

/** Saves a step, all of its material lines and the resulting stock together. */
export const saveStep: Command<StepInput> = (ledger, input, context) => {
  const { pieceId, stepKind, action, fields, materialLines } = input;
  const repair = findRepair(ledger, pieceId);
  if (!repair) return createFailure({ code: 'notFound' });
  if (materialLines.length > LIMITS.materialLinesPerStep) {
    throw new Error(`materialLines.length ${materialLines.length} exceeds the limit per step`);
  }

  const step = repair.steps[stepKind];
  const doneAt = getDoneAt(step, action, context.now);
  const today = formatCalendarDate(context.now);
  const chosenReturnDate = fields.returnDate === undefined ? step.returnDate : fields.returnDate;
  // A stored date is not checked again: flying west can put it in the future.
  if (chosenReturnDate !== step.returnDate && (chosenReturnDate ?? today) > today) {
    return createFailure({ code: 'returnDateInFuture' });
  }
  const returnDate = chosenReturnDate ?? (stepKind === 'return' && doneAt !== null ? today : null);

  const savedLines = listStepLines(repair, stepKind);
  const nextLines = materialLines.map((line) =>
    resolveLine(line, step, savedLines, ledger.jars, context),
  );
  if (!nextLines.every((line) => line !== null)) return createFailure({ code: 'jarArchived' });
  const jars = applyLineChanges(ledger.jars, savedLines, nextLines);
  const overdraw = findOverdraw(ledger.jars, jars, savedLines, nextLines);
  if (overdraw) return createFailure(overdraw);

  // Lines stay in step order, which is the order in which they load.
  const allLines = STEP_KINDS.flatMap((kind) =>
    kind === stepKind ? nextLines : listStepLines(repair, kind),
  );
  const nextRepair = replaceStep({ ...repair, materialLines: allLines }, step, {
    ...fields,
    returnDate,
    doneAt,
  });
  const piece =
    stepKind === 'return'
      ? applyReturnStep(repair.piece, nextRepair.steps.return, ledger.settings)
      : repair.piece;
  return createSuccess(replaceRepair({ ...ledger, jars }, repair, { ...nextRepair, piece }));
};
