import type { ApiErrorCode } from "@/lib/api/api-error";

export interface SyncStatus {
  /** The mode that the user chose. The engine never changes it. */
  isOnline: boolean;
  isNetworkReachable: boolean;
  /** Sync is paused until `setToken`; the ledger and the outbox stay usable. */
  isTokenExpired: boolean;
  isSyncing: boolean;
  /** Why the last attempt failed; null after a success. */
  errorCode: ApiErrorCode | null;
  waitingCount: number;
  failedCount: number;
  lastSyncAt: string | null;
  isInitialSyncComplete: boolean;
  /** From 0 to 1 while a pull of several pages is under way. */
  downloadProgress: number | null;
}
