import { createFakeReminders } from './fakeReminders';

const NOW = '2027-01-11T12:00:00.000Z';
const DAY_MS = 86_400_000;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(NOW) });
});

afterEach(() => {
  jest.useRealTimers();
});

test('a due date that has passed schedules nothing', async () => {
  expect(await createFakeReminders().schedule('Bowl', 'bind', NOW)).toBeNull();
});

test('denied permission schedules nothing', async () => {
  const reminders = createFakeReminders({ permissionStatus: 'denied', reminderDelaySeconds: 60 });
  expect(await reminders.schedule('Bowl', 'bind', NOW)).toBeNull();
});

test('reminderDelaySeconds is added before the due date is compared with the clock', async () => {
  const reminders = createFakeReminders({ reminderDelaySeconds: 60 });
  const id = await reminders.schedule('Bowl', 'bind', NOW);
  jest.advanceTimersByTime(60_000);
  expect(reminders.getFiredReminders()).toEqual([
    { id, pieceName: 'Bowl', stepKind: 'bind', dueAt: NOW },
  ]);
});

test('a reminder beyond the setTimeout limit fires at its due date', async () => {
  const reminders = createFakeReminders();
  await reminders.schedule('Bowl', 'bind', new Date(Date.now() + 60 * DAY_MS).toISOString());
  jest.advanceTimersByTime(60 * DAY_MS - 1);
  expect(reminders.getFiredReminders()).toHaveLength(0);
  jest.advanceTimersByTime(1);
  expect(reminders.getFiredReminders()).toHaveLength(1);
});

test('a cancelled reminder does not fire', async () => {
  const reminders = createFakeReminders({ reminderDelaySeconds: 60 });
  await reminders.cancel(await reminders.schedule('Bowl', 'bind', NOW));
  jest.advanceTimersByTime(60_000);
  expect(reminders.getFiredReminders()).toEqual([]);
});

test('a cold-start tap is reported once', () => {
  const reminders = createFakeReminders();
  const listener = jest.fn();
  reminders.tapReminder('reminder-1');
  reminders.addTapListener(listener)();
  reminders.addTapListener(listener);
  expect(listener.mock.calls).toEqual([['reminder-1']]);
});
