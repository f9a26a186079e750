// setTimeout fires at once when its delay overflows 32 bits, which is about 25 days.
const MAXIMUM_DELAY_MS = 2 ** 31 - 1;

/** Calls `callback` at the epoch time `fireAtMs`. Returns the function that cancels the timer. */
export function startTimer(fireAtMs: number, callback: () => void): () => void {
  let timeout: ReturnType<typeof setTimeout>;

  function scheduleTimeout(): void {
    const delayMs = fireAtMs - Date.now();
    timeout =
      delayMs > MAXIMUM_DELAY_MS
        ? setTimeout(scheduleTimeout, MAXIMUM_DELAY_MS)
        : setTimeout(callback, delayMs);
    // In Node, a pending timer would keep jest's process alive.
    if (typeof timeout === 'object') timeout.unref();
  }

  scheduleTimeout();
  return () => clearTimeout(timeout);
}
