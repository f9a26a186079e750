import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Command, CommandError } from '@/domain/commands/command';
import { assignReminderIds } from '@/domain/commands/reminderIds';
import { createEmptyLedger } from '@/domain/ledger';
import type { Ledger } from '@/domain/schema';
import type { PermissionStatus } from '@/services/reminders';
import type { Services } from '@/services/services';
import type { LoadResult } from '@/storage/ledgerRepository';

import { deleteUnreferencedPhotos, listReleasedPhotoPaths } from './photoCleanup';
import { reconcileReminders } from './reconcileReminders';
import { createSerialQueue } from './serialQueue';

export type SaveError = CommandError | { code: 'writeFailed' };
export type SaveResult = { ok: true } | { ok: false; error: SaveError };

export interface LedgerState {
  status: 'loading' | LoadResult['status'];
  /** The last committed ledger; empty unless `status` is `loaded`. */
  ledger: Ledger;
  reminderPermission: PermissionStatus;
  /** Changes with each restore, which can bring back a photo file that was missing. */
  restoreCount: number;
}

export interface LedgerStore {
  state: StoreApi<LedgerState>;
  loadLedger(): Promise<LoadResult>;
  /** Never rejects. The new ledger is published only after it is written. */
  executeCommand<Input>(command: Command<Input>, input: Input): Promise<SaveResult>;
  /** Replaces the whole ledger, even an unreadable one. Never rejects. */
  restoreLedger(ledger: Ledger): Promise<SaveResult>;
  /** Deletes those of `photoPaths` that the ledger does not reference. */
  discardPhotos(photoPaths: readonly string[]): Promise<void>;
  /** Reads the permission and reconciles the scheduled reminders. Never rejects. */
  syncReminders(): Promise<void>;
  /** Shows the system prompt if it has not been answered. Never rejects. */
  requestReminderPermission(): Promise<void>;
}

export type StoreServices = Pick<Services, 'repository' | 'reminders' | 'photoStorage' | 'device'>;

const WRITE_FAILED: SaveResult = { ok: false, error: { code: 'writeFailed' } };

export function createLedgerStore(services: StoreServices): LedgerStore {
  const { repository, reminders, photoStorage, device } = services;
  const emptyLedger = createEmptyLedger(device.getLocale());
  const state = createStore<LedgerState>(() => ({
    status: 'loading',
    ledger: emptyLedger,
    reminderPermission: 'undetermined',
    restoreCount: 0,
  }));
  const enqueueWrite = createSerialQueue();
  // Reminders have their own queue, so a slow or failing notification call never delays a save.
  const enqueueReminderSync = createSerialQueue();

  function discardPhotos(photoPaths: readonly string[]): Promise<void> {
    return enqueueWrite(async () => {
      const { status, ledger } = state.getState();
      if (status === 'loaded') await deleteUnreferencedPhotos(photoStorage, ledger, photoPaths);
    });
  }

  function publishLedger(ledger: Ledger): void {
    const releasedPhotoPaths = listReleasedPhotoPaths(state.getState().ledger, ledger);
    state.setState({ status: 'loaded', ledger });
    void discardPhotos(releasedPhotoPaths);
  }

  function commitCommand<Input>(command: Command<Input>, input: Input): Promise<SaveResult> {
    return enqueueWrite(async (): Promise<SaveResult> => {
      const context = { now: new Date(), createId: () => device.createId() };
      const result = command(state.getState().ledger, input, context);
      if (!result.ok) return result;
      await repository.saveLedger(result.ledger);
      publishLedger(result.ledger);
      return { ok: true };
    }).catch(() => WRITE_FAILED);
  }

  function syncReminders(): Promise<void> {
    return enqueueReminderSync(async () => {
      state.setState({ reminderPermission: await reminders.getPermissionStatus() });
      const { status, ledger } = state.getState();
      if (status !== 'loaded') return;
      const assignments = await reconcileReminders(reminders, ledger, new Date());
      if (assignments.length > 0) await commitCommand(assignReminderIds, assignments);
    }).catch(() => undefined);
  }

  function syncRemindersAfterSave(result: SaveResult): SaveResult {
    if (result.ok) void syncReminders();
    return result;
  }

  return {
    state,
    discardPhotos,
    syncReminders,

    loadLedger: () =>
      enqueueWrite(async () => {
        const result = await repository.loadLedger(emptyLedger);
        const ledger = result.status === 'loaded' ? result.ledger : emptyLedger;
        state.setState({ status: result.status, ledger });
        return result;
      }),

    executeCommand: (command, input) => commitCommand(command, input).then(syncRemindersAfterSave),

    restoreLedger: (ledger) =>
      enqueueWrite(async (): Promise<SaveResult> => {
        await repository.replaceLedger(ledger);
        publishLedger(ledger);
        state.setState(({ restoreCount }) => ({ restoreCount: restoreCount + 1 }));
        return { ok: true };
      }).then(syncRemindersAfterSave, () => WRITE_FAILED),

    async requestReminderPermission() {
      await reminders.requestPermission().catch(() => undefined);
      await syncReminders();
    },
  };
}
