import * as Haptics from 'expo-haptics';

const FEEDBACK_CALLS = {
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
  destructive: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

export function playHaptic(feedback: keyof typeof FEEDBACK_CALLS): void {
  // Rejects on a device without a vibration motor.
  FEEDBACK_CALLS[feedback]().catch(() => undefined);
}
