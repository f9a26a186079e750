import type { PermissionStatus, Reminders, ScheduledReminder } from '@/services/reminders';

import { createFakeId } from './createFakeId';
import { startTimer } from './startTimer';

export interface FakeRemindersOptions {
  permissionStatus?: PermissionStatus;
  /** What the user answers when the permission prompt appears. */
  promptAnswer?: 'granted' | 'denied';
  /** Added to each due date before it is compared with the clock. */
  reminderDelaySeconds?: number;
  onFire?: (reminder: ScheduledReminder) => void;
}

export interface FakeReminders extends Reminders {
  getScheduledReminders(): ScheduledReminder[];
  getFiredReminders(): ScheduledReminder[];
  getPromptCount(): number;
  /** As if changed in the system settings. */
  setPermissionStatus(status: PermissionStatus): void;
  /** With no listener this is a cold-start tap, which the next listener receives. */
  tapReminder(reminderId: string): void;
}

export function createFakeReminders(options: FakeRemindersOptions = {}): FakeReminders {
  const { promptAnswer = 'granted', reminderDelaySeconds = 0, onFire } = options;
  let permissionStatus = options.permissionStatus ?? 'granted';
  let promptCount = 0;
  let coldStartReminderId: string | null = null;
  const pendingById = new Map<string, { reminder: ScheduledReminder; cancelTimer: () => void }>();
  const firedReminders: ScheduledReminder[] = [];
  const tapListeners = new Set<(reminderId: string) => void>();

  function getScheduledReminders(): ScheduledReminder[] {
    return [...pendingById.values()].map(({ reminder }) => reminder);
  }

  function fireReminder(reminder: ScheduledReminder): void {
    pendingById.delete(reminder.id);
    if (permissionStatus !== 'granted') return;
    firedReminders.push(reminder);
    onFire?.(reminder);
  }

  return {
    async schedule(pieceName, stepKind, dueAt) {
      const fireAtMs = Date.parse(dueAt) + reminderDelaySeconds * 1000;
      if (permissionStatus !== 'granted' || fireAtMs <= Date.now()) return null;
      const reminder = { id: createFakeId(), pieceName, stepKind, dueAt };
      const cancelTimer = startTimer(fireAtMs, () => fireReminder(reminder));
      pendingById.set(reminder.id, { reminder, cancelTimer });
      return reminder.id;
    },
    async cancel(id) {
      pendingById.get(id)?.cancelTimer();
      pendingById.delete(id);
    },
    listScheduledReminders: async () => getScheduledReminders(),
    getPermissionStatus: async () => permissionStatus,
    async requestPermission() {
      if (permissionStatus === 'undetermined') {
        promptCount += 1;
        permissionStatus = promptAnswer;
      }
      return permissionStatus;
    },
    addTapListener(listener) {
      tapListeners.add(listener);
      const reminderId = coldStartReminderId;
      coldStartReminderId = null;
      if (reminderId !== null) listener(reminderId);
      return () => tapListeners.delete(listener);
    },
    getScheduledReminders,
    getFiredReminders: () => [...firedReminders],
    getPromptCount: () => promptCount,
    setPermissionStatus(status) {
      permissionStatus = status;
    },
    tapReminder(reminderId) {
      if (tapListeners.size === 0) coldStartReminderId = reminderId;
      for (const listener of tapListeners) listener(reminderId);
    },
  };
}
