import { useCallback, useSyncExternalStore } from "react";

import type { SyncStatus } from "@/lib/sync/sync-status";

import { useAccount } from "./use-account";

export function useSyncStatus(): SyncStatus {
  const { engine } = useAccount();
  return useSyncExternalStore(engine.subscribe, engine.getStatus);
}

/** Renders again only when the selected value changes, not with every sync. */
export function useSyncValue<Value extends boolean | number | string | null>(
  selector: (status: SyncStatus) => Value,
): Value {
  const { engine } = useAccount();
  return useSyncExternalStore(engine.subscribe, () => selector(engine.getStatus()));
}

/** Whether a request can be made: the user chose online, and the device has a network. */
export function useIsConnected(): boolean {
  return useSyncValue((status) => status.isOnline && status.isNetworkReachable);
}

/** For pull to refresh. The returned function resolves when the sync has ended, however it ended. */
export function useSyncNow(): () => Promise<void> {
  const { engine } = useAccount();
  return useCallback(() => engine.syncNow(), [engine]);
}
