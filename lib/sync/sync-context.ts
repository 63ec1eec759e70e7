import type { SyncApi } from "@/lib/api/account-api";
import type { Ledger } from "@/lib/db/ledger";

/** What the steps of one sync share. */
export interface SyncContext {
  ledger: Ledger;
  api: SyncApi;
  signal: AbortSignal;
  /** Outlives a sync, so that the attempt after a timeout sends less. */
  batchLimit: { mutationCount: number };
  saveToken(token: string): Promise<void> | void;
  reportProgress(fraction: number): void;
}
