import type { ReminderAssignment } from '@/domain/commands/reminderIds';
import { listOpenCures, type OpenCure } from '@/domain/curing';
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
  const nowAt = now.toISOString();
  const dueCount = cures.filter((cure) => cure.dueAt <= nowAt).length;
  return cures.slice(0, dueCount + MAXIMUM_SCHEDULED_COUNT);
}

function isReminderForCure(reminder: ScheduledReminder, cure: OpenCure): boolean {
  return (
    reminder.dueAt === cure.dueAt &&
    reminder.stepKind === cure.step.kind &&
    reminder.pieceName === cure.repair.piece.name
  );
}

/**
 * Brings the scheduled reminders into line with `ledger`, and returns the ids that its steps do
 * not hold yet. Reminders are matched by content, so one whose id was never stored is adopted.
 */
export async function reconcileReminders(
  reminders: Reminders,
  ledger: Ledger,
  now: Date,
): Promise<ReminderAssignment[]> {
  const unmatchedReminders = [...(await reminders.listScheduledReminders())];
  const matches = listExpectedCures(ledger, now).map((cure) => {
    const index = unmatchedReminders.findIndex((reminder) => isReminderForCure(reminder, cure));
    return { cure, reminder: index === -1 ? undefined : unmatchedReminders.splice(index, 1)[0] };
  });

  // A call that fails is retried by the next reconciliation, and does not stop the other calls.
  for (const { id } of unmatchedReminders) await reminders.cancel(id).catch(() => undefined);

  const assignments: ReminderAssignment[] = [];
  for (const { cure, reminder } of matches) {
    const { repair, step, dueAt } = cure;
    const reminderId =
      reminder?.id ??
      (await reminders.schedule(repair.piece.name, step.kind, dueAt).catch(() => null));
    if (reminderId !== null && reminderId !== step.reminderId) {
      assignments.push({ pieceId: step.pieceId, stepKind: step.kind, reminderId });
    }
  }
  return assignments;
}
