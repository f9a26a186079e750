import { deletePiece, updatePiece } from '@/domain/commands/pieces';
import { updateSettings } from '@/domain/commands/settings';
import { startNextCoat } from '@/domain/curing';
import { formatReminderMessage } from '@/text/labels';

import { createLedgerFixture, FIXTURE_NOW, PIECE_FIELDS } from '../../test/ledgerFixture';
import {
  createLoadedStore,
  flushBackgroundTasks,
  getLedger,
  installFixtureClock,
} from '../../test/storeSupport';

installFixtureClock();

const DAY_MS = 86_400_000;
const CURE = { curingStart: FIXTURE_NOW.toISOString(), curingDays: 7 };
const DUE_AT = '2027-01-18T09:00:00.000Z';
const bench = createLedgerFixture().addPiece('bowl', { name: 'Tea bowl' });
const curing = bench.saveStep('bowl', 'bind', CURE);

describe('a saved cure', () => {
  it('is scheduled for its due date under an id that its step holds', async () => {
    const { reminders, repository, executeSaveStep } = await createLoadedStore(bench.ledger);
    await executeSaveStep('bowl', 'bind', CURE);
    const { reminderId } = repository.getStoredLedger().repairs[0].steps.bind;
    expect(reminders.getScheduledReminders()).toEqual([
      { id: reminderId, pieceName: 'Tea bowl', stepKind: 'bind', dueAt: DUE_AT },
    ]);
  });

  it('has a message that names the piece and the step', () => {
    expect(formatReminderMessage('Tea bowl', 'bind')).toBe(
      'Tea bowl: Bind ready to come out of the curing box',
    );
  });

  it('is not scheduled when it is already due', async () => {
    const { reminders, executeSaveStep } = await createLoadedStore(bench.ledger);
    await executeSaveStep('bowl', 'bind', { ...CURE, curingStart: '2027-01-01T09:00:00.000Z' });
    expect(reminders.getScheduledReminders()).toEqual([]);
  });

  it('is not scheduled when its write fails', async () => {
    const { reminders, repository, executeSaveStep } = await createLoadedStore(bench.ledger);
    repository.failNextWrite();
    await executeSaveStep('bowl', 'bind', CURE);
    expect(reminders.getScheduledReminders()).toEqual([]);
  });

  it('is scheduled once permission is granted in the system settings', async () => {
    const { store, reminders, executeSaveStep } = await createLoadedStore(bench.ledger);
    reminders.setPermissionStatus('denied');
    await executeSaveStep('bowl', 'bind', CURE);
    expect(store.state.getState().reminderPermission).toBe('denied');

    reminders.setPermissionStatus('granted');
    await store.syncReminders();
    expect(reminders.getScheduledReminders()).toHaveLength(1);
  });

  it('is scheduled once the permission prompt is accepted', async () => {
    const { store, reminders, executeSaveStep } = await createLoadedStore(bench.ledger);
    reminders.setPermissionStatus('undetermined');
    await executeSaveStep('bowl', 'bind', CURE);
    await store.requestReminderPermission();
    expect(reminders.getScheduledReminders()).toHaveLength(1);
  });
});

describe('a scheduled reminder', () => {
  it('is left alone by an unrelated save', async () => {
    const { reminders, executeSaveStep } = await createLoadedStore(curing.ledger);
    const [reminder] = reminders.getScheduledReminders();
    await executeSaveStep('bowl', 'bind', { notes: 'Taped' });
    expect(reminders.getScheduledReminders()).toEqual([reminder]);
  });

  it('follows a change of dates', async () => {
    const { reminders, executeSaveStep } = await createLoadedStore(curing.ledger);
    await executeSaveStep('bowl', 'bind', { curingDays: 2 });
    expect(reminders.getScheduledReminders()).toMatchObject([
      { dueAt: '2027-01-13T09:00:00.000Z' },
    ]);
  });

  it('follows the newest coat', async () => {
    const { reminders, executeSaveStep } = await createLoadedStore(curing.ledger);
    const nextCoat = startNextCoat({ ...CURE, completedCures: [] }, new Date(DUE_AT));
    await executeSaveStep('bowl', 'bind', { ...nextCoat, curingDays: 3 });
    expect(reminders.getScheduledReminders()).toMatchObject([
      { dueAt: '2027-01-21T09:00:00.000Z' },
    ]);
  });

  it('follows a rename', async () => {
    const { reminders, executeCommand } = await createLoadedStore(curing.ledger);
    await executeCommand(updatePiece, {
      pieceId: 'bowl',
      fields: { ...PIECE_FIELDS, name: 'Cup' },
    });
    expect(reminders.getScheduledReminders()).toMatchObject([{ pieceName: 'Cup' }]);
  });

  it('follows the reminders switch', async () => {
    const { reminders, executeCommand } = await createLoadedStore(curing.ledger);
    await executeCommand(updateSettings, { remindersOn: false });
    expect(reminders.getScheduledReminders()).toEqual([]);
    await executeCommand(updateSettings, { remindersOn: true });
    expect(reminders.getScheduledReminders()).toHaveLength(1);
  });

  it.each(['bind', 'return'] as const)('is cancelled when %s is marked done', async (stepKind) => {
    const { reminders, executeSaveStep } = await createLoadedStore(curing.ledger);
    await executeSaveStep('bowl', stepKind, { action: 'markDone' });
    expect(reminders.getScheduledReminders()).toEqual([]);
  });

  it('is cancelled, with the other one, when a piece with two cures is deleted', async () => {
    const { ledger } = curing.saveStep('bowl', 'fill', CURE);
    const { reminders, executeCommand } = await createLoadedStore(ledger);
    expect(reminders.getScheduledReminders()).toHaveLength(2);
    await executeCommand(deletePiece, { pieceId: 'bowl' });
    expect(reminders.getScheduledReminders()).toEqual([]);
  });

  it('is replaced by those of a restored backup', async () => {
    const { store, reminders } = await createLoadedStore(curing.ledger);
    const backup = bench.addPiece('vase', { name: 'Vase' }).saveStep('vase', 'fill', CURE);
    await store.restoreLedger(backup.ledger);
    await flushBackgroundTasks();
    expect(reminders.getScheduledReminders()).toMatchObject([{ pieceName: 'Vase' }]);
  });

  it('stays with its own piece when another has the same name and due date', async () => {
    const twins = curing.addPiece('twin', { name: 'Tea bowl' }).saveStep('twin', 'bind', CURE);
    const { store, reminders, executeSaveStep } = await createLoadedStore(twins.ledger);
    await executeSaveStep('bowl', 'bind', { action: 'markDone' });
    const [{ id }] = reminders.getScheduledReminders();
    const holders = getLedger(store).repairs.filter(({ steps }) => steps.bind.reminderId === id);
    expect(holders).toMatchObject([{ piece: { id: 'twin' } }]);
  });

  it('leaves its id on the step after it fires, so that a tap finds the step', async () => {
    const { store, reminders } = await createLoadedStore(curing.ledger);
    await jest.advanceTimersByTimeAsync(7 * DAY_MS);
    await store.syncReminders();
    const { reminderId } = getLedger(store).repairs[0].steps.bind;
    expect(reminders.getFiredReminders()).toMatchObject([{ id: reminderId }]);
  });

  it('is not cancelled while the system is late delivering it', async () => {
    const { store, reminders } = await createLoadedStore(curing.ledger);
    jest.setSystemTime(Date.parse(DUE_AT) + 60_000);
    await store.syncReminders();
    expect(reminders.getScheduledReminders()).toHaveLength(1);
  });
});

describe('of 70 future cures', () => {
  const HOUR_MS = 3_600_000;
  let fixture = createLedgerFixture();
  for (let hour = 70; hour >= 1; hour -= 1) {
    const curingStart = new Date(FIXTURE_NOW.getTime() + hour * HOUR_MS).toISOString();
    fixture = fixture
      .addPiece(`piece-${hour}`, { name: String(hour) })
      .saveStep(`piece-${hour}`, 'bind', { curingStart, curingDays: 0 });
  }

  it.each([
    ['the soonest 60 are scheduled', 0],
    ['the next are scheduled as the first fall due', 5],
  ])('%s', async (_name, elapsedHours) => {
    const { store, reminders } = await createLoadedStore(fixture.ledger);
    await jest.advanceTimersByTimeAsync(elapsedHours * HOUR_MS);
    await store.syncReminders();
    const names = reminders.getScheduledReminders().map((reminder) => reminder.pieceName);
    const expectedNames = Array.from({ length: 60 }, (_, index) => `${elapsedHours + index + 1}`);
    expect(names.sort()).toEqual(expectedNames.sort());
  });
});

describe.each(['schedule', 'cancel', 'listScheduledReminders', 'getPermissionStatus'] as const)(
  'when %s',
  (method) => {
    it('rejects, the save succeeds and the next reconciliation repairs the reminders', async () => {
      const { store, reminders, executeSaveStep } = await createLoadedStore(curing.ledger);
      jest.spyOn(reminders, method).mockRejectedValueOnce(new Error('Simulated failure'));
      expect(await executeSaveStep('bowl', 'bind', { curingDays: 2 })).toEqual({ ok: true });

      await store.syncReminders();
      expect(reminders.getScheduledReminders()).toMatchObject([
        { dueAt: '2027-01-13T09:00:00.000Z' },
      ]);
    });

    it('never settles, later saves still succeed', async () => {
      const { reminders, executeSaveStep } = await createLoadedStore(curing.ledger);
      jest.spyOn(reminders, method).mockReturnValue(new Promise<never>(() => {}));
      await executeSaveStep('bowl', 'bind', { curingDays: 2 });
      expect(await executeSaveStep('bowl', 'bind', { curingDays: 3 })).toEqual({ ok: true });
    });
  },
);

it('schedules no duplicate after the write of a reminder id failed', async () => {
  const { store, reminders, repository, executeSaveStep } = await createLoadedStore(bench.ledger);
  reminders.setPermissionStatus('denied');
  await executeSaveStep('bowl', 'bind', CURE);
  reminders.setPermissionStatus('granted');
  repository.failNextWrite();
  await store.syncReminders();

  await store.syncReminders();

  const { reminderId } = getLedger(store).repairs[0].steps.bind;
  expect(reminders.getScheduledReminders()).toMatchObject([{ id: reminderId }]);
});

it('cancels nothing while the ledger is unreadable', async () => {
  const { store, reminders, repository } = await createLoadedStore(curing.ledger);
  repository.setLoadFailure('unreadable');
  await store.loadLedger();
  await store.syncReminders();
  expect(reminders.getScheduledReminders()).toHaveLength(1);
});
