const stallLimitMs = 15_000;

export type StallGuard = {
  /** Aborts when the transfer has stalled or its caller has cancelled it. */
  signal: AbortSignal;
  noteProgress: () => void;
};

/** Limits silence rather than total time, so a slow, steady transfer finishes. */
export async function withStallGuard<Result>(
  transfer: (guard: StallGuard) => Promise<Result>,
  callerSignal?: AbortSignal,
): Promise<Result> {
  if (callerSignal?.aborted) {
    throw new Error('The transfer was cancelled.');
  }

  const controller = new AbortController();
  const abort = (): void => controller.abort();
  let timer = setTimeout(abort, stallLimitMs);
  const noteProgress = (): void => {
    clearTimeout(timer);
    timer = setTimeout(abort, stallLimitMs);
  };

  callerSignal?.addEventListener('abort', abort);
  try {
    return await transfer({ signal: controller.signal, noteProgress });
  } finally {
    clearTimeout(timer);
    callerSignal?.removeEventListener('abort', abort);
  }
}
