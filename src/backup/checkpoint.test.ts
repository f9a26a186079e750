import { createCheckpoint } from './checkpoint';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('progress is reported at intervals, not at every checkpoint', async () => {
  const onProgress = jest.fn();
  const checkpoint = createCheckpoint({ onProgress });

  for (const fraction of [0, 0.25, 0.5, 0.75]) {
    await Promise.all([checkpoint(fraction), jest.advanceTimersByTimeAsync(0)]);
    jest.advanceTimersByTime(30);
  }

  expect(onProgress.mock.calls).toEqual([[0], [0.5]]);
});

test('an abort from a pending event is seen at the same checkpoint', async () => {
  const controller = new AbortController();
  setTimeout(() => controller.abort(), 0);

  const result = createCheckpoint({ signal: controller.signal })();
  jest.runAllTimers();

  await expect(result).rejects.toThrow('aborted');
});
