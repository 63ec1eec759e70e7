import { sql } from "kysely";

import type { AccountSummary } from "@/lib/api/generated";
import { getDateAtOffset } from "@/lib/ledger/dates";

import { createDatabase } from "./kysely-driver";
import { configureConnection } from "./pragmas";
import { rebuildIndexesAndCaches } from "./records/rebuild";
import type { Database, Row } from "./schema";
import { applyPendingMigrations, listPendingMigrations } from "./schema/migrations";
import type { SqlConnection } from "./sql-connection";

export type DeviceState = Row<"device_state">;

/** `write` is a user's write on this device; `sync` is a pulled change or the answer to a push. */
export type ChangeSource = "write" | "sync";

/** One account's open database, with its clock and identity. */
export interface Ledger {
  readonly db: Database;
  readonly account: AccountSummary;
  /** The device's clock, corrected by the last known server offset. */
  getNow(): Date;
  /** The calendar date in the shop's time zone. */
  getToday(): string;
  /** The device's own clock, in epoch milliseconds. */
  getDeviceTime(): number;
  /** A time-ordered UUID. */
  createId(): string;
  /** As of the last committed transaction. */
  getDeviceState(): DeviceState;
  /** For `updateDeviceState` alone. Inside a transaction it takes effect with the commit. */
  cacheDeviceState(state: DeviceState): void;
  /** Calls `listener` after each committed change. Returns the unsubscribe function. */
  subscribe(listener: (source: ChangeSource) => void): () => void;
  /**
   * Runs `work` atomically and then tells subscribers, unless `source` is null. `work` must use the
   * ledger that it is given: the outer one waits for the transaction to end, which is a deadlock.
   * A user's write goes through `writeLedger`.
   */
  runTransaction<Value>(
    source: ChangeSource | null,
    work: (ledger: Ledger) => Promise<Value>,
  ): Promise<Value>;
  close(): Promise<void>;
}

export interface LedgerOptions {
  connection: SqlConnection;
  account: AccountSummary;
  createId(): string;
  getDeviceTime?(): number;
}

function readDeviceState(db: Database): Promise<DeviceState> {
  return db.selectFrom("device_state").selectAll().executeTakeFirstOrThrow();
}

async function migrateDatabase(transaction: Database): Promise<void> {
  await applyPendingMigrations(transaction);
  const state = await readDeviceState(transaction);
  if (state.is_initial_sync_complete) await rebuildIndexesAndCaches(transaction);
}

/** Runs `work` in the transaction `db`. Returns its value and the device state that it wrote. */
async function runInTransaction<Value>(
  outerLedger: Ledger,
  db: Database,
  work: (ledger: Ledger) => Promise<Value>,
): Promise<{ value: Value; deviceState?: DeviceState }> {
  let deviceState: DeviceState | undefined;
  const ledger: Ledger = {
    ...outerLedger,
    db,
    cacheDeviceState: (state) => void (deviceState = state),
    // A transaction within a transaction is a savepoint.
    async runTransaction(_source, nestedWork) {
      const previousState = deviceState;
      await sql`SAVEPOINT nested`.execute(db);
      try {
        return await nestedWork(ledger);
      } catch (error) {
        await sql`ROLLBACK TO nested`.execute(db);
        deviceState = previousState;
        throw error;
      } finally {
        await sql`RELEASE nested`.execute(db);
      }
    },
  };
  const value = await work(ledger);
  return { value, deviceState };
}

export async function openLedger(options: LedgerOptions): Promise<Ledger> {
  const { account, createId, getDeviceTime = () => Date.now() } = options;
  const db = createDatabase(options.connection);
  const [migrations] = await Promise.all([listPendingMigrations(db), configureConnection(db)]);
  if (migrations.length > 0) await db.transaction().execute(migrateDatabase);
  let deviceState = await readDeviceState(db);

  const listeners = new Set<(source: ChangeSource) => void>();
  const getTime = () => getDeviceTime() + deviceState.server_offset_ms;

  const ledger: Ledger = {
    db,
    account,
    createId,
    getDeviceTime,
    getNow: () => new Date(getTime()),
    getToday: () => getDateAtOffset(getTime(), deviceState.utc_offset_minutes),
    getDeviceState: () => deviceState,
    cacheDeviceState: (state) => void (deviceState = state),
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    async runTransaction(source, work) {
      const committed = await db
        .transaction()
        .execute((transaction) => runInTransaction(ledger, transaction, work));
      deviceState = committed.deviceState ?? deviceState;
      if (source) listeners.forEach((listener) => listener(source));
      return committed.value;
    },
    close: () => db.destroy(),
  };
  return ledger;
}

export async function updateDeviceState(
  ledger: Ledger,
  fields: Partial<DeviceState>,
): Promise<void> {
  const query = ledger.db.updateTable("device_state").set(fields).returningAll();
  ledger.cacheDeviceState(await query.executeTakeFirstOrThrow());
}
