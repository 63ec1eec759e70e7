import type { SyncApi } from "@/lib/api/account-api";
import type { ApiResult } from "@/lib/api/http-client";
import type { Ledger } from "@/lib/db/ledger";
import { getOutboxCounts } from "@/lib/db/outbox/outbox-items";
import { MAX_BATCH_MUTATION_COUNT } from "@/lib/db/outbox/push-batches";
import { createFailure, createSuccess } from "@/lib/ledger/result";
import { createStore } from "zustand/vanilla";

import { type LiveSocket, openLiveConnection } from "./live-connection";
import { createRetryingTask } from "./retrying-task";
import { type AccountEnd, runSync } from "./run-sync";
import type { SyncStatus } from "./sync-status";

/** Covers a WebSocket that died without a close event. */
const POLL_INTERVAL_MS = 5 * 60 * 1000;

export interface SyncEngineOptions {
  ledger: Ledger;
  api: SyncApi;
  /** The mode that the user last chose. */
  isOnline: boolean;
  saveToken(token: string): Promise<void> | void;
  /** The server has everything that it will take: stop the engine and erase the account. */
  onAccountEnded(reason: AccountEnd): void;
  /** Runs beside later syncs after each successful one, and again with backoff if it fails. */
  uploadAttachments?(signal: AbortSignal): Promise<ApiResult<unknown>>;
  openSocket?(url: string): LiveSocket;
  /** Receives unexpected exceptions, after which the sync is retried with backoff. */
  onError?(error: unknown): void;
}

export interface SyncEngine {
  /** Syncs now, and from then on after each write, live signal, reconnection and failure. */
  start(): void;
  /** Final. Resolves once the engine no longer uses the ledger. */
  stop(): Promise<void>;
  /** Also works before `start`. Never rejects: the outcome is in the status. */
  syncNow(): Promise<void>;
  setOnline(isOnline: boolean): void;
  setNetworkReachable(isNetworkReachable: boolean): void;
  /** Resumes after the same account has signed in again. */
  setToken(token: string): void;
  /** The same object until something changes. */
  getStatus(): SyncStatus;
  subscribe(listener: () => void): () => void;
}

function readSyncProgress(
  ledger: Ledger,
): Pick<SyncStatus, "lastSyncAt" | "isInitialSyncComplete"> {
  const state = ledger.getDeviceState();
  return {
    lastSyncAt: state.last_sync_at,
    isInitialSyncComplete: state.is_initial_sync_complete === 1,
  };
}

export function createSyncEngine(options: SyncEngineOptions): SyncEngine {
  const { ledger, api, saveToken, uploadAttachments } = options;
  const { openSocket = (url) => new WebSocket(url), onError = console.error } = options;
  const status = createStore<SyncStatus>(() => ({
    isOnline: options.isOnline,
    isNetworkReachable: true,
    isTokenExpired: false,
    isSyncing: false,
    errorCode: null,
    waitingCount: 0,
    failedCount: 0,
    downloadProgress: null,
    ...readSyncProgress(ledger),
  }));
  const batchLimit = { mutationCount: MAX_BATCH_MUTATION_COUNT };
  let phase: "created" | "started" | "stopped" = "created";
  let stopTriggers: (() => void) | undefined;

  function canSync(): boolean {
    const { isOnline, isNetworkReachable, isTokenExpired } = status.getState();
    return phase !== "stopped" && isOnline && isNetworkReachable && !isTokenExpired;
  }

  function isAutomatic(): boolean {
    return phase === "started" && canSync();
  }

  function reportException(error: unknown): ApiResult<never> {
    onError(error);
    return createFailure({ code: "internal" });
  }

  async function refreshStatus(): Promise<void> {
    if (phase === "stopped") return;
    const { waitingCount, failedCount } = await getOutboxCounts(ledger);
    status.setState({ waitingCount, failedCount, ...readSyncProgress(ledger) });
  }

  async function synchronize(signal: AbortSignal): Promise<ApiResult<unknown>> {
    if (!canSync()) return createSuccess(undefined);
    status.setState({ isSyncing: true });
    const token = api.getToken();
    const reportProgress = (downloadProgress: number) => status.setState({ downloadProgress });
    const context = { ledger, api, signal, batchLimit, saveToken, reportProgress };
    const result = await runSync(context).catch(reportException);
    await refreshStatus().catch(onError);

    const errorCode = result.ok || signal.aborted ? null : result.error.code;
    status.setState({ isSyncing: false, downloadProgress: null, errorCode });
    // The refusal may be of a token that a new sign-in has replaced meanwhile.
    if (errorCode === "token_expired" && token === api.getToken()) {
      updateConditions({ isTokenExpired: true });
    }
    if (result.ok && result.value) endAccount(result.value);
    if (result.ok && canSync()) uploadTask.schedule();
    return result;
  }

  const syncTask = createRetryingTask({ run: synchronize, shouldRetry: isAutomatic });
  const uploadTask = createRetryingTask({
    run: async (signal) =>
      uploadAttachments?.(signal).catch(reportException) ?? createSuccess(undefined),
    shouldRetry: isAutomatic,
  });

  function startTriggers(): () => void {
    const closeLiveConnection = openLiveConnection({
      api,
      openSocket,
      onReady: () => void syncTask.runNow(),
      onChange: syncTask.schedule,
    });
    const pollTimer = setInterval(syncTask.schedule, POLL_INTERVAL_MS);
    void syncTask.runNow();
    return () => {
      closeLiveConnection();
      clearInterval(pollTimer);
    };
  }

  function cancelTasks(): Promise<unknown> {
    stopTriggers?.();
    stopTriggers = undefined;
    return Promise.all([syncTask.cancel(), uploadTask.cancel()]);
  }

  function updateConditions(conditions: Partial<SyncStatus>): void {
    status.setState(conditions);
    if (!canSync()) void cancelTasks();
    else if (phase === "started") stopTriggers ??= startTriggers();
  }

  const unsubscribeFromLedger = ledger.subscribe((source) => {
    refreshStatus().catch(onError);
    if (source === "write" && isAutomatic()) syncTask.schedule();
  });

  async function stop(): Promise<void> {
    phase = "stopped";
    unsubscribeFromLedger();
    await cancelTasks();
  }

  function endAccount(reason: AccountEnd): void {
    if (phase === "stopped") return;
    void stop();
    options.onAccountEnded(reason);
  }

  refreshStatus().catch(onError);

  return {
    start() {
      if (phase === "created") phase = "started";
      updateConditions({});
    },
    stop,
    syncNow: syncTask.runNow,
    setOnline: (isOnline) => updateConditions({ isOnline }),
    setNetworkReachable: (isNetworkReachable) => updateConditions({ isNetworkReachable }),
    setToken(token) {
      api.setToken(token);
      updateConditions({ isTokenExpired: false, errorCode: null });
    },
    getStatus: status.getState,
    subscribe: status.subscribe,
  };
}
