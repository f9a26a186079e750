import type { ReminderAssignment } from '@/domain/commands/reminderIds';
import { filterCuresDueBy, listOpenCures, type OpenCure } from '@/domain/curing';
import type { Ledger } from '@/domain/schema';
import type { Reminders, ScheduledReminder } from '@/services/reminders';

/** iOS keeps 64 pending notifications and drops the rest. */
const MAXIMUM_SCHEDULED_COUNT = 60;

/**
 * Cures that are already due are included and take no slot: Android may deliver their reminder
 * late, so it must not be cancelled, and `schedule` itself refuses a past date.
 */
function listExpectedCures(ledger: Ledger, now: Date): OpenCure[] {
  if (!ledger.settings.remindersOn) return [];
  const cures = listOpenCures(ledger.repairs);
  const dueCount = filterCuresDueBy(cures, now).length;
  return cures.slice(0, dueCount + MAXIMUM_SCHEDULED_COUNT);
}

function isReminderForCure(reminder: ScheduledReminder, cure: OpenCure): boolean {
  return (
    reminder.id === cure.step.reminderId &&
    reminder.dueAt === cure.dueAt &&
    reminder.stepKind === cure.step.kind &&
    reminder.pieceName === cure.repair.piece.name
  );
}

/**
 * Brings the scheduled reminders into line with `ledger`, and returns the ids of the new ones.
 * A reminder is kept only for the step that holds its id: two pieces can have the same name and
 * due date, and a tap must open the right one.
 */
export async function reconcileReminders(
  reminders: Reminders,
  ledger: Ledger,
  now: Date,
): Promise<ReminderAssignment[]> {
  const scheduledReminders = await reminders.listScheduledReminders();
  const expectedCures = listExpectedCures(ledger, now);
  const staleReminders = scheduledReminders.filter(
    (reminder) => !expectedCures.some((cure) => isReminderForCure(reminder, cure)),
  );
  const unscheduledCures = expectedCures.filter(
    (cure) => !scheduledReminders.some((reminder) => isReminderForCure(reminder, cure)),
  );

  // A call that fails is retried by the next reconciliation, and does not stop the other calls.
  for (const { id } of staleReminders) await reminders.cancel(id).catch(() => undefined);

  const assignments: ReminderAssignment[] = [];
  for (const { repair, step, dueAt } of unscheduledCures) {
    const { pieceId, kind: stepKind } = step;
    const reminderId = await reminders
      .schedule(repair.piece.name, stepKind, dueAt)
      .catch(() => null);
    if (reminderId !== null) assignments.push({ pieceId, stepKind, reminderId });
  }
  return assignments;
}
