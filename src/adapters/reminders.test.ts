import AsyncStorage from '@react-native-async-storage/async-storage/jest/async-storage-mock';
import { Platform } from 'react-native';

import {
  getPermissionsAsync,
  mockNotifications,
  scheduleNotificationAsync,
} from '../../test/mocks/expoNotifications';
import { createReminders } from './reminders';

jest.mock('expo-notifications', () => jest.requireActual('../../test/mocks/expoNotifications'));

const NOW = '2027-03-01T09:00:00.000Z';
const DUE_AT = '2027-03-08T09:00:00.000Z';

/** Each call stands for one launch of the app. */
const launchReminders = () => createReminders(AsyncStorage);
const listRequests = () => [...mockNotifications.requests.values()];

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(NOW) });
  jest.clearAllMocks();
  mockNotifications.reset();
  await AsyncStorage.clear();
});

describe('permission', () => {
  it('is undetermined before the first prompt', async () => {
    expect(await launchReminders().getPermissionStatus()).toBe('undetermined');
  });

  it('is granted when the user allows it', async () => {
    expect(await launchReminders().requestPermission()).toBe('granted');
  });

  describe('after the user refuses once', () => {
    beforeEach(async () => {
      mockNotifications.shouldGrantOnPrompt = false;
      await launchReminders().requestPermission();
    });

    it('is denied at the next launch', async () => {
      expect(await launchReminders().getPermissionStatus()).toBe('denied');
    });

    it('is not prompted for again', async () => {
      await launchReminders().requestPermission();
      expect(mockNotifications.promptCount).toBe(1);
    });

    it('becomes granted when allowed in the system settings', async () => {
      mockNotifications.isGranted = true;
      expect(await launchReminders().getPermissionStatus()).toBe('granted');
    });
  });

  it('is denied without a prompt when the system cannot ask', async () => {
    mockNotifications.promptCount = 2;
    expect(await launchReminders().requestPermission()).toBe('denied');
    expect(mockNotifications.promptCount).toBe(2);
  });

  it('rejects when the native call throws', async () => {
    getPermissionsAsync.mockRejectedValueOnce(new Error('Module unavailable'));
    await expect(launchReminders().getPermissionStatus()).rejects.toThrow('Module unavailable');
  });
});

describe('scheduling', () => {
  beforeEach(() => {
    mockNotifications.isGranted = true;
  });

  it('schedules the message for the due date', async () => {
    const id = await launchReminders().schedule('Tea bowl', 'bind', DUE_AT);
    expect(listRequests()).toMatchObject([
      {
        identifier: id,
        content: { body: 'Tea bowl: Bind ready to come out of the curing box' },
        trigger: { type: 'date', date: Date.parse(DUE_AT) },
      },
    ]);
  });

  it('lists a reminder with its original arguments after a relaunch', async () => {
    const reminder = { pieceName: '茶碗', stepKind: 'fill', dueAt: '2027-03-08T09:00:00.123Z' };
    const id = await launchReminders().schedule(reminder.pieceName, 'fill', reminder.dueAt);
    expect(await launchReminders().listScheduledReminders()).toEqual([{ id, ...reminder }]);
  });

  it('schedules a due date less than a second away, and not early', async () => {
    await launchReminders().schedule('Tea bowl', 'bind', '2027-03-01T09:00:00.400Z');
    expect(listRequests()[0].trigger.date).toBe(Date.parse('2027-03-01T09:00:01.000Z'));
  });

  it.each(['2027-02-28T09:00:00.000Z', NOW])(
    'returns null for the past due date %s without a native call',
    async (dueAt) => {
      expect(await launchReminders().schedule('Tea bowl', 'bind', dueAt)).toBeNull();
      expect(getPermissionsAsync).not.toHaveBeenCalled();
      expect(scheduleNotificationAsync).not.toHaveBeenCalled();
    },
  );

  it('returns null without permission, and does not prompt', async () => {
    mockNotifications.isGranted = false;
    expect(await launchReminders().schedule('Tea bowl', 'bind', DUE_AT)).toBeNull();
    expect(mockNotifications.promptCount).toBe(0);
  });

  it('rejects when the native call throws', async () => {
    scheduleNotificationAsync.mockRejectedValueOnce(new Error('Too many alarms'));
    await expect(launchReminders().schedule('Tea bowl', 'bind', DUE_AT)).rejects.toThrow('alarms');
  });

  it('cancels only the given reminder', async () => {
    const reminders = launchReminders();
    const cancelledId = await reminders.schedule('Tea bowl', 'bind', DUE_AT);
    const remainingId = await reminders.schedule('Vase', 'fill', DUE_AT);
    await reminders.cancel(cancelledId!);
    expect(await reminders.listScheduledReminders()).toMatchObject([{ id: remainingId }]);
  });

  it('does not list a notification without reminder data', async () => {
    await scheduleNotificationAsync({ content: {}, trigger: { date: Date.parse(DUE_AT) } });
    expect(await launchReminders().listScheduledReminders()).toEqual([]);
  });

  it('shows a reminder that fires in the foreground', async () => {
    launchReminders();
    expect(await mockNotifications.handler?.handleNotification()).toMatchObject({
      shouldShowBanner: true,
      shouldShowList: true,
    });
  });

  if (Platform.OS === 'android') {
    it('posts to a channel that exists', async () => {
      await launchReminders().schedule('Tea bowl', 'bind', DUE_AT);
      expect([...mockNotifications.channelIds]).toEqual([listRequests()[0].trigger.channelId]);
    });

    it('reports denied when the user has turned the channel off', async () => {
      mockNotifications.isChannelBlocked = true;
      expect(await launchReminders().getPermissionStatus()).toBe('denied');
    });

    it('restores an alarm that a force stop cleared, under the same id', async () => {
      const id = await launchReminders().schedule('Tea bowl', 'bind', DUE_AT);
      mockNotifications.alarmIds.clear();
      await launchReminders().listScheduledReminders();
      expect([...mockNotifications.alarmIds]).toEqual([id]);
    });

    it('restores alarms once per launch', async () => {
      await launchReminders().schedule('Tea bowl', 'bind', DUE_AT);
      const reminders = launchReminders();
      await reminders.listScheduledReminders();
      scheduleNotificationAsync.mockClear();
      await reminders.listScheduledReminders();
      expect(scheduleNotificationAsync).not.toHaveBeenCalled();
    });
  }
});

describe('taps', () => {
  const listener = jest.fn();

  it('reports a tap while the app is running', () => {
    launchReminders().addTapListener(listener);
    mockNotifications.tapNotification('reminder-1');
    expect(listener.mock.calls).toEqual([['reminder-1']]);
  });

  it('reports the tap that cold-started the app', () => {
    mockNotifications.tapNotification('reminder-1');
    launchReminders().addTapListener(listener);
    expect(listener.mock.calls).toEqual([['reminder-1']]);
  });

  it('reports a cold-start tap once when it also arrives as an event', () => {
    mockNotifications.tapNotification('reminder-1');
    launchReminders().addTapListener(listener);
    mockNotifications.tapNotification('reminder-1');
    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('does not replay a handled tap after a JavaScript reload', () => {
    launchReminders().addTapListener(jest.fn());
    mockNotifications.tapNotification('reminder-1');
    launchReminders().addTapListener(listener);
    expect(listener).not.toHaveBeenCalled();
  });

  it('reports nothing after unsubscribing', () => {
    const unsubscribe = launchReminders().addTapListener(listener);
    unsubscribe();
    mockNotifications.tapNotification('reminder-1');
    expect(listener).not.toHaveBeenCalled();
  });
});
