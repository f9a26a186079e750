import type { StepKind } from '@/domain/schema';

/** `undetermined` means that the system can still show its prompt. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface ScheduledReminder {
  id: string;
  pieceName: string;
  stepKind: StepKind;
  /** The ISO timestamp that was passed to `schedule`. */
  dueAt: string;
}

export interface Reminders {
  /** Resolves to null when `dueAt` is in the past or permission is not granted. */
  schedule(pieceName: string, stepKind: StepKind, dueAt: string): Promise<string | null>;
  cancel(id: string): Promise<void>;
  /** Reminders that have not fired yet. */
  listScheduledReminders(): Promise<ScheduledReminder[]>;
  getPermissionStatus(): Promise<PermissionStatus>;
  /** Shows the system prompt if the status is `undetermined`. */
  requestPermission(): Promise<PermissionStatus>;
  /** Also reports, once, the tap that cold-started the app. Returns the unsubscribe function. */
  addTapListener(listener: (reminderId: string) => void): () => void;
}
