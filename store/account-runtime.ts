import { type AccountApi, createAccountApi } from "@/lib/api/account-api";
import type { AccountSummary } from "@/lib/api/generated";
import { type Ledger, openLedger } from "@/lib/db/ledger";
import type { AppServices } from "@/lib/services/app-services";
import { uploadAttachments } from "@/lib/sync/attachment-transfer";
import { createSyncEngine, type SyncEngine } from "@/lib/sync/sync-engine";

import { openAccountDatabase, saveToken, type StoredSession } from "./account-storage";

/** Everything that one signed-in account owns. Two accounts share none of it. */
export interface AccountRuntime {
  account: AccountSummary;
  ledger: Ledger;
  api: AccountApi;
  engine: SyncEngine;
}

export type AccountEndReason = "session_revoked" | "account_deleted";

interface RuntimeOptions {
  isOnline: boolean;
  onAccountEnded(reason: AccountEndReason): void;
}

/** Needs no network and no valid token. The caller starts the engine. */
export async function openAccountRuntime(
  services: AppServices,
  { account, token }: StoredSession,
  options: RuntimeOptions,
): Promise<AccountRuntime> {
  const connection = await openAccountDatabase(services, account.id);
  const ledger = await openLedger({
    connection,
    account,
    createId: services.random.createId,
  }).catch(async (error: unknown) => {
    await connection.close();
    throw error;
  });
  const api = createAccountApi(services.serverUrl, token);
  const engine = createSyncEngine({
    ledger,
    api,
    ...options,
    uploadAttachments: (signal) => uploadAttachments(ledger, api, signal),
    saveToken: (renewedToken) => saveToken(services, account.id, renewedToken),
  });
  return { account, ledger, api, engine };
}

export async function closeAccountRuntime({ engine, ledger }: AccountRuntime): Promise<void> {
  await engine.stop();
  await ledger.close();
}
