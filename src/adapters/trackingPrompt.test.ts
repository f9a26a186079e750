import { AppState, type AppStateStatus } from 'react-native';

import { createTrackingPrompt } from './trackingPrompt';

jest.mock('expo-tracking-transparency', () => ({ requestTrackingPermissionsAsync: jest.fn() }));

const { requestTrackingPermissionsAsync } = jest.requireMock('expo-tracking-transparency');

const appStateListeners = new Set<(state: AppStateStatus) => void>();
const prompt = createTrackingPrompt();

async function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  appStateListeners.forEach((listener) => listener(state));
  await new Promise(setImmediate);
}

beforeEach(() => {
  requestTrackingPermissionsAsync.mockReset();
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

it.each([
  ['granted', 'answered'],
  ['denied', 'answered'],
  ['undetermined', 'undetermined'],
])('reports the status %s as %s', async (status, expectedResult) => {
  requestTrackingPermissionsAsync.mockResolvedValue({ status });
  expect(await prompt.requestPermission()).toBe(expectedResult);
});

it('prompts only once the app is active', async () => {
  requestTrackingPermissionsAsync.mockImplementation(async () => ({
    status: AppState.currentState === 'active' ? 'denied' : 'undetermined',
  }));
  await setAppState('background');
  const result = prompt.requestPermission();
  await setAppState('inactive');
  await setAppState('active');
  expect(await result).toBe('answered');
  expect(appStateListeners.size).toBe(0);
});

it('rejects when the native call throws', async () => {
  requestTrackingPermissionsAsync.mockRejectedValue(new Error('Module unavailable'));
  await expect(prompt.requestPermission()).rejects.toThrow('Module unavailable');
});
