import {
  addNotificationResponseReceivedListener,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationHandler,
  type NotificationRequestInput,
  type NotificationResponse,
} from 'expo-notifications';
import { Platform } from 'react-native';
import * as z from 'zod';

import { STEP_KINDS } from '@/domain/schema';
import type { Reminders, ScheduledReminder } from '@/services/reminders';
import type { KeyValueStorage } from '@/storage/keyValueStorage';
import { formatReminderMessage } from '@/text/labels';

import { createReminderPermission, REMINDER_CHANNEL_ID } from './reminderPermission';

// iOS returns a date trigger as a relative interval, so `dueAt` is stored in the data instead.
const reminderDataSchema = z.object({
  pieceName: z.string(),
  stepKind: z.enum(STEP_KINDS),
  dueAt: z.iso.datetime({ offset: true }),
});

type ReminderData = z.infer<typeof reminderDataSchema>;

function isPastDue(dueAt: string): boolean {
  return Date.parse(dueAt) <= Date.now();
}

function createRequest(data: ReminderData): NotificationRequestInput {
  return {
    content: { body: formatReminderMessage(data.pieceName, data.stepKind), sound: true, data },
    trigger: {
      type: SchedulableTriggerInputTypes.DATE,
      // Rounded up: iOS truncates to whole seconds and throws if the result is in the past.
      date: Math.ceil(Date.parse(data.dueAt) / 1000) * 1000,
      channelId: REMINDER_CHANNEL_ID,
    },
  };
}

async function readScheduledReminders(): Promise<ScheduledReminder[]> {
  const requests = await getAllScheduledNotificationsAsync();
  return requests.flatMap(({ identifier, content }) => {
    const result = reminderDataSchema.safeParse(content.data);
    return result.success ? [{ id: identifier, ...result.data }] : [];
  });
}

/**
 * A force stop clears an Android app's alarms, while expo-notifications keeps listing their
 * requests. Scheduling a request again under the same identifier replaces its alarm.
 */
async function restoreAlarms(reminders: ScheduledReminder[]): Promise<void> {
  for (const { id, ...data } of reminders) {
    if (isPastDue(data.dueAt)) continue;
    await scheduleNotificationAsync({ ...createRequest(data), identifier: id });
  }
}

export function createReminders(storage: KeyValueStorage): Reminders {
  const permission = createReminderPermission(storage);
  let shouldRestoreAlarms = Platform.OS === 'android';
  let lastTappedId: string | null = null;

  // Without a handler, a reminder that fires in the foreground is discarded.
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    ...permission,

    async schedule(pieceName, stepKind, dueAt) {
      if (isPastDue(dueAt)) return null;
      if ((await permission.getPermissionStatus()) !== 'granted') return null;
      return scheduleNotificationAsync(createRequest({ pieceName, stepKind, dueAt }));
    },

    cancel: (id) => cancelScheduledNotificationAsync(id),

    async listScheduledReminders() {
      const reminders = await readScheduledReminders();
      if (shouldRestoreAlarms) {
        await restoreAlarms(reminders);
        shouldRestoreAlarms = false;
      }
      return reminders;
    },

    addTapListener(listener) {
      function reportTap(response: NotificationResponse): void {
        clearLastNotificationResponse();
        // A tap during startup can arrive both as the last response and as an event.
        const { identifier } = response.notification.request;
        if (identifier === lastTappedId) return;
        lastTappedId = identifier;
        listener(identifier);
      }

      const subscription = addNotificationResponseReceivedListener(reportTap);
      const coldStartResponse = getLastNotificationResponse();
      if (coldStartResponse) reportTap(coldStartResponse);
      return () => subscription.remove();
    },
  };
}
