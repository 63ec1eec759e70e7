import type { InstanceLock } from "../storage";

const LOCK_NAME = "wafi-instance";
/** After a reload the previous page can hold the lock for a moment longer. */
const ACQUIRE_TIMEOUT_MS = 2000;

export function createInstanceLock(): InstanceLock {
  const lossListeners = new Set<() => void>();
  let acquisition: Promise<boolean> | undefined;

  function requestLock(options: LockOptions): Promise<boolean> {
    return new Promise((resolve) => {
      let isHeld = false;
      const holdLock = (): Promise<never> => {
        isHeld = true;
        resolve(true);
        return new Promise(() => undefined);
      };
      // The request rejects when it times out, and later when another tab steals the lock.
      navigator.locks.request(LOCK_NAME, options, holdLock).catch(() => {
        acquisition = undefined;
        resolve(false);
        if (isHeld) lossListeners.forEach((listener) => listener());
      });
    });
  }

  return {
    acquire: () =>
      (acquisition ??= requestLock({ signal: AbortSignal.timeout(ACQUIRE_TIMEOUT_MS) })),
    async takeOver() {
      if (await acquisition) return;
      acquisition = requestLock({ steal: true });
      await acquisition;
    },
    subscribeToLoss(listener) {
      lossListeners.add(listener);
      return () => void lossListeners.delete(listener);
    },
  };
}
