import type { TrackingPrompt } from '@/services/device';

/** `error` makes `requestPermission` reject. */
export type TrackingOutcome = 'answered' | 'undetermined' | 'error';

export interface FakeTrackingPrompt extends TrackingPrompt {
  getRequestCount(): number;
}

export function createFakeTrackingPrompt(
  outcome: TrackingOutcome = 'answered',
): FakeTrackingPrompt {
  let requestCount = 0;
  return {
    async requestPermission() {
      requestCount += 1;
      if (outcome === 'error') throw new Error('Simulated tracking prompt failure');
      return outcome;
    },
    getRequestCount: () => requestCount,
  };
}
