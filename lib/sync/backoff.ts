const INITIAL_DELAY_MS = 1_000;
const MAX_DELAY_MS = 60_000;

/** Doubles with each failure. The jitter keeps devices from returning together after an outage. */
export function getBackoffDelayMs(failureCount: number, randomFraction = Math.random()): number {
  const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return delayMs * (0.5 + randomFraction / 2);
}
