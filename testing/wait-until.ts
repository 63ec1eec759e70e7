import { setTimeout as sleep } from "node:timers/promises";

const POLL_INTERVAL_MS = 10;

export async function waitUntil(
  description: string,
  isMet: () => boolean | Promise<boolean>,
  timeoutMs = 60_000,
): Promise<void> {
  const deadline = Date.now() + timeoutMs;
  while (!(await isMet())) {
    if (Date.now() > deadline) throw new Error(`Timed out after ${timeoutMs} ms: ${description}`);
    await sleep(POLL_INTERVAL_MS);
  }
}

/** Waits until `GET url` has a 2xx status. */
export function waitUntilResponding(url: string): Promise<void> {
  return waitUntil(`GET ${url} succeeds`, () =>
    fetch(url).then(
      (response) => response.ok,
      () => false,
    ),
  );
}
