/** An in-memory expo-notifications that behaves as iOS or Android 13, following `Platform.OS`. */
import { Platform } from 'react-native';

export { AndroidImportance } from 'expo-notifications/build/NotificationChannelManager.types';
export { SchedulableTriggerInputTypes } from 'expo-notifications/build/Notifications.types';

const IMPORTANCE_NONE = 2;

interface Request {
  identifier: string;
  content: { body?: string; data?: unknown };
  trigger: { date: number; channelId?: string };
}

interface Response {
  notification: { request: { identifier: string } };
}

function createState() {
  return {
    isGranted: false,
    shouldGrantOnPrompt: true,
    promptCount: 0,
    isChannelBlocked: false,
    channelIds: new Set<string>(),
    requests: new Map<string, Request>(),
    /** The identifiers of the requests that the system will deliver. */
    alarmIds: new Set<string>(),
    requestCount: 0,
    handler: null as { handleNotification(): Promise<unknown> } | null,
    lastResponse: null as Response | null,
    responseListeners: new Set<(response: Response) => void>(),
  };
}

export const mockNotifications = {
  ...createState(),
  reset(): void {
    Object.assign(mockNotifications, createState());
  },
  tapNotification(identifier: string): void {
    const response = { notification: { request: { identifier } } };
    mockNotifications.lastResponse = response;
    mockNotifications.responseListeners.forEach((listener) => listener(response));
  },
};

export const setNotificationChannelAsync = jest.fn(
  async (id: string, { importance }: { importance: number }) => {
    mockNotifications.channelIds.add(id);
    return { id, importance: mockNotifications.isChannelBlocked ? IMPORTANCE_NONE : importance };
  },
);

export const getPermissionsAsync = jest.fn(async () => {
  const { isGranted, promptCount } = mockNotifications;
  if (isGranted) return { status: 'granted', canAskAgain: true };
  // Android reports `denied` before its first prompt, and prompts twice.
  if (Platform.OS === 'android') return { status: 'denied', canAskAgain: promptCount < 2 };
  return { status: promptCount === 0 ? 'undetermined' : 'denied', canAskAgain: promptCount === 0 };
});

export const requestPermissionsAsync = jest.fn(async () => {
  if (Platform.OS === 'ios' || mockNotifications.channelIds.size > 0) {
    mockNotifications.promptCount += 1;
    mockNotifications.isGranted = mockNotifications.shouldGrantOnPrompt;
  }
  return getPermissionsAsync();
});

export const scheduleNotificationAsync = jest.fn(
  async (request: Omit<Request, 'identifier'> & { identifier?: string }) => {
    if (Platform.OS === 'ios' && Math.trunc(request.trigger.date / 1000) * 1000 <= Date.now()) {
      throw new Error('time interval must be greater than 0');
    }
    const identifier = request.identifier ?? `notification-${++mockNotifications.requestCount}`;
    mockNotifications.requests.set(identifier, { ...request, identifier });
    mockNotifications.alarmIds.add(identifier);
    return identifier;
  },
);

export async function cancelScheduledNotificationAsync(identifier: string) {
  mockNotifications.requests.delete(identifier);
  mockNotifications.alarmIds.delete(identifier);
}

/** Omits the trigger, from which iOS cannot recover the date. */
export async function getAllScheduledNotificationsAsync() {
  return [...mockNotifications.requests.values()].map(({ identifier, content }) => ({
    identifier,
    content,
  }));
}

export function setNotificationHandler(handler: typeof mockNotifications.handler) {
  mockNotifications.handler = handler;
}

export function addNotificationResponseReceivedListener(listener: (response: Response) => void) {
  mockNotifications.responseListeners.add(listener);
  return { remove: () => mockNotifications.responseListeners.delete(listener) };
}

export function getLastNotificationResponse() {
  return mockNotifications.lastResponse;
}

export function clearLastNotificationResponse() {
  mockNotifications.lastResponse = null;
}
