import { createCheckpoint } from './checkpoint';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('progress is reported at intervals, not at every checkpoint', async () => {
  const onProgress = jest.fn();
  const checkpoint = createCheckpoint({ onProgress }, 4);

  for (const amount of [0, 1, 1, 1]) {
    await Promise.all([checkpoint(amount), jest.advanceTimersByTimeAsync(0)]);
    jest.advanceTimersByTime(30);
  }

  expect(onProgress.mock.calls).toEqual([[0], [0.5]]);
});

test('an abort from a pending event is seen at the same checkpoint', async () => {
  const controller = new AbortController();
  setTimeout(() => controller.abort(), 0);

  const result = createCheckpoint({ signal: controller.signal }, 1)();
  jest.runAllTimers();

  await expect(result).rejects.toThrow('aborted');
});
