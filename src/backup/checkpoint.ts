const YIELD_INTERVAL_MS = 50;

export interface TaskOptions {
  /** Aborting makes the task clean up and reject. */
  signal?: AbortSignal;
  /** Receives a fraction from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** Adds `amount` to the completed work, and rejects once the task is aborted. */
export type Checkpoint = (amount?: number) => Promise<void>;

/**
 * File handles and checksums are synchronous, so a task that awaited only them would never let a
 * render or a tap on Cancel through. A checkpoint returns to the event loop at intervals.
 */
export function createCheckpoint(
  { signal, onProgress }: TaskOptions,
  totalAmount: number,
): Checkpoint {
  let lastYieldTime = -Infinity;
  let completedAmount = 0;
  return async (amount = 0) => {
    completedAmount += amount;
    if (performance.now() - lastYieldTime >= YIELD_INTERVAL_MS) {
      onProgress?.(Math.min(1, completedAmount / (totalAmount || 1)));
      await new Promise((resolve) => setTimeout(resolve, 0));
      lastYieldTime = performance.now();
    }
    if (signal?.aborted) throw new Error('The task was aborted through its signal');
  };
}
