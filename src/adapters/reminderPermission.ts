import {
  AndroidImportance,
  getPermissionsAsync,
  requestPermissionsAsync,
  setNotificationChannelAsync,
  type NotificationChannel,
} from 'expo-notifications';
import { Platform } from 'react-native';

import type { PermissionStatus, Reminders } from '@/services/reminders';
import type { KeyValueStorage } from '@/storage/keyValueStorage';

export const REMINDER_CHANNEL_ID = 'curing-reminders';

const PERMISSION_REQUESTED_KEY = 'notificationPermissionRequested';

/** Idempotent. Resolves to null where there are no channels: on iOS and before Android 8. */
async function ensureChannel(): Promise<NotificationChannel | null> {
  if (Platform.OS !== 'android') return null;
  return setNotificationChannelAsync(REMINDER_CHANNEL_ID, {
    name: 'Curing reminders',
    description: 'When a piece is ready to come out of the curing box',
    importance: AndroidImportance.HIGH,
  });
}

export function createReminderPermission(
  storage: KeyValueStorage,
): Pick<Reminders, 'getPermissionStatus' | 'requestPermission'> {
  async function getPermissionStatus(): Promise<PermissionStatus> {
    // Android 13 shows no prompt until a channel exists. The user can also turn the channel off.
    const channel = await ensureChannel();
    if (channel?.importance === AndroidImportance.NONE) return 'denied';

    const { status, canAskAgain } = await getPermissionsAsync();
    if (status !== 'denied') return status;

    // Android 13 reports `denied` with `canAskAgain` both before the first prompt and after one
    // refusal, so only the stored flag distinguishes the two.
    const wasRequested = (await storage.getItem(PERMISSION_REQUESTED_KEY)) !== null;
    return canAskAgain && !wasRequested ? 'undetermined' : 'denied';
  }

  async function requestPermission(): Promise<PermissionStatus> {
    const status = await getPermissionStatus();
    if (status !== 'undetermined') return status;

    await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    await storage.setItem(PERMISSION_REQUESTED_KEY, 'true');
    return getPermissionStatus();
  }

  return { getPermissionStatus, requestPermission };
}
