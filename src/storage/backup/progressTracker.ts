export type TaskOptions = {
  /** Receives the completed share of the task, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
};

export class CancelledError extends Error {
  override name = 'CancelledError';
}

export type ProgressTracker = {
  /** Yields to the event loop at intervals. Rejects with `CancelledError` after an abort. */
  addCompletedBytes: (byteCount: number) => Promise<void>;
};

/** About 20 ms of checksum calculation on Hermes. */
const YIELD_INTERVAL_BYTES = 512 * 1024;

export function throwIfCancelled({ signal }: TaskOptions): void {
  if (signal?.aborted === true) throw new CancelledError('the task was aborted');
}

/** Lets the UI draw and handle touches, which a resolved promise would not. */
export async function yieldToEventLoop(options: TaskOptions): Promise<void> {
  await new Promise<void>((resolve) => setTimeout(resolve, 0));
  throwIfCancelled(options);
}

export function createProgressTracker(totalBytes: number, options: TaskOptions): ProgressTracker {
  let completedBytes = 0;
  let reportedBytes = 0;
  return {
    addCompletedBytes: async (byteCount) => {
      throwIfCancelled(options);
      completedBytes += byteCount;
      if (completedBytes - reportedBytes < YIELD_INTERVAL_BYTES) return;
      reportedBytes = completedBytes;
      options.onProgress?.(Math.min(1, completedBytes / totalBytes));
      await yieldToEventLoop(options);
    },
  };
}
