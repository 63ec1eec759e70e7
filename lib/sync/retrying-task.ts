import type { ApiResult } from "@/lib/api/http-client";

import { getBackoffDelayMs } from "./backoff";

export interface RetryingTask {
  /** Runs soon, unless a failure's backoff is still pending. */
  schedule(): void;
  /** Ignores any backoff. Resolves after a run that began no earlier than this call. */
  runNow(): Promise<void>;
  /** Aborts the current run and drops any pending one. */
  cancel(): Promise<void>;
}

export interface RetryingTaskOptions {
  /** Must not reject. */
  run(signal: AbortSignal): Promise<ApiResult<unknown>>;
  shouldRetry(): boolean;
}

/** Never runs twice at once: requests made during a run are merged into one further run. */
export function createRetryingTask({ run, shouldRetry }: RetryingTaskOptions): RetryingTask {
  let controller = new AbortController();
  let currentRun: Promise<void> = Promise.resolve();
  let nextRun: Promise<void> | undefined;
  let isNextRunForced = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function clearRetryTimer(): void {
    clearTimeout(retryTimer);
    retryTimer = undefined;
  }

  async function runOnce(): Promise<void> {
    const { signal } = controller;
    const isBackingOff = retryTimer !== undefined && !isNextRunForced;
    nextRun = undefined;
    isNextRunForced = false;
    if (signal.aborted || isBackingOff) return;

    clearRetryTimer();
    const result = await run(signal);
    failureCount = result.ok || signal.aborted ? 0 : failureCount + 1;
    if (result.ok || signal.aborted || !shouldRetry()) return;
    const requiredDelayMs = (result.error.retryAfterSeconds ?? 0) * 1000;
    retryTimer = setTimeout(runNow, Math.max(getBackoffDelayMs(failureCount), requiredDelayMs));
  }

  function requestRun(): Promise<void> {
    if (controller.signal.aborted) controller = new AbortController();
    nextRun ??= currentRun = currentRun.then(runOnce);
    return nextRun;
  }

  function runNow(): Promise<void> {
    isNextRunForced = true;
    return requestRun();
  }

  return {
    runNow,
    schedule: () => void requestRun(),
    cancel() {
      controller.abort();
      clearRetryTimer();
      return currentRun;
    },
  };
}
