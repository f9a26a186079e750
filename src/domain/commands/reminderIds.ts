import { findRepair } from '../ledger';
import type { StepKind } from '../schema';
import { applyToEach, createSuccess, type Command } from './command';
import { replaceRepair, replaceStep } from './updates';

export interface ReminderAssignment {
  pieceId: string;
  stepKind: StepKind;
  reminderId: string;
}

const assignReminderId: Command<ReminderAssignment> = (ledger, assignment) => {
  const { pieceId, stepKind, reminderId } = assignment;
  const repair = findRepair(ledger, pieceId);
  // The piece may have been deleted while its reminder was being scheduled.
  if (!repair) return createSuccess(ledger);
  const nextRepair = replaceStep(repair, repair.steps[stepKind], { reminderId });
  return createSuccess(replaceRepair(ledger, repair, nextRepair));
};

/** A step keeps the id of its latest reminder even after it fires, so that a tap finds the step. */
export const assignReminderIds: Command<readonly ReminderAssignment[]> = (
  ledger,
  assignments,
  context,
) => applyToEach(assignReminderId, ledger, assignments, context);
