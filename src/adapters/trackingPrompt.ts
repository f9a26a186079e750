import { requestTrackingPermissionsAsync } from 'expo-tracking-transparency';
import { AppState } from 'react-native';

import type { TrackingPrompt } from '@/services/device';

async function waitUntilActive(): Promise<void> {
  if (AppState.currentState === 'active') return;
  await new Promise<void>((resolve) => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      subscription.remove();
      resolve();
    });
  });
}

export function createTrackingPrompt(): TrackingPrompt {
  return {
    async requestPermission() {
      // iOS skips the prompt unless the app is active. Android has none and reports `granted`.
      await waitUntilActive();
      const { status } = await requestTrackingPermissionsAsync();
      return status === 'undetermined' ? 'undetermined' : 'answered';
    },
  };
}
