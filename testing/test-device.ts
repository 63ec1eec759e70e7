import { v7 as createUuidV7 } from "uuid";
import { WebSocket } from "ws";

import { type AccountApi, createAccountApi, type SyncApi } from "@/lib/api/account-api";
import type { Session } from "@/lib/api/generated";
import { type Ledger, openLedger } from "@/lib/db/ledger";
import type { SqlConnection } from "@/lib/db/sql-connection";
import type { AccountEnd } from "@/lib/sync/run-sync";
import { createSyncEngine, type SyncEngine } from "@/lib/sync/sync-engine";

import { openMemoryConnection } from "./sqlite-connection";

export class SyncFailure extends Error {}

export interface TestDeviceOptions {
  connection?: SqlConnection;
  getDeviceTime?(): number;
  /** Puts a faulty network between the engine and the server. */
  wrapApi?(api: SyncApi): SyncApi;
}

/** The app's ledger and sync engine. It syncs only on `sync`, until `engine.start` is called. */
export interface TestDevice {
  ledger: Ledger;
  api: AccountApi;
  engine: SyncEngine;
  session: Session;
  /** Set once the engine has asked for the account to be erased. */
  accountEnd?: AccountEnd;
  /** Throws unless the sync succeeds. */
  sync(): Promise<void>;
  close(): Promise<void>;
}

export async function openDevice(
  serverUrl: string,
  session: Session,
  options: TestDeviceOptions = {},
): Promise<TestDevice> {
  const ledger = await openLedger({
    connection: options.connection ?? openMemoryConnection(),
    account: session.account,
    createId: () => createUuidV7(),
    getDeviceTime: options.getDeviceTime,
  });
  const api = createAccountApi(serverUrl, session.token);
  let lastException: unknown;
  const engine = createSyncEngine({
    ledger,
    api: options.wrapApi?.(api) ?? api,
    isOnline: true,
    saveToken: (token) => void (device.session = { ...session, token }),
    onAccountEnded: (reason) => void (device.accountEnd = reason),
    openSocket: (url) => new WebSocket(url),
    onError: (error) => void (lastException = error),
  });
  const device: TestDevice = {
    ledger,
    api,
    engine,
    session,
    async sync() {
      lastException = undefined;
      await engine.syncNow();
      if (lastException) throw lastException;
      const { errorCode } = engine.getStatus();
      if (errorCode) throw new SyncFailure(`Sync failed with ${errorCode}`);
    },
    async close() {
      await engine.stop();
      await ledger.close();
    },
  };
  return device;
}

/** A device that has completed its initial sync. */
export async function openSyncedDevice(
  serverUrl: string,
  session: Session,
  options: TestDeviceOptions = {},
): Promise<TestDevice> {
  const device = await openDevice(serverUrl, session, options);
  await device.sync();
  return device;
}
