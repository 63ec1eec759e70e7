import "./import-meta";
import type { Database, SAHPoolUtil, Sqlite3Static } from "@evolu/sqlite-wasm";
import { expose } from "comlink";
import type { SqlResult, SqlValue } from "@/lib/db/sql-connection";
// The package root also imports a worker helper that Metro cannot resolve.
import initializeSqlite from "../../../../node_modules/@evolu/sqlite-wasm/sqlite-wasm/jswasm/sqlite3.mjs";

const POOL_LOCK_NAME = "wafi-database-pool";
const POOL_VFS_NAME = "opfs-sahpool";
/** A database uses two pool files, and a third for the journal while it switches to WAL. */
const FILES_PER_DATABASE = 3;

let engine: { sqlite: Sqlite3Static; pool: SAHPoolUtil } | undefined;
const databases = new Map<string, Database>();

async function loadSqlite(wasmUrl: string): ReturnType<typeof initializeSqlite> {
  const response = await fetch(wasmUrl);
  if (!response.ok) throw new Error(`GET ${wasmUrl} returned ${response.status}`);
  return initializeSqlite({ wasmBinary: await response.arrayBuffer() });
}

/** The lock is released when the worker ends, so a new worker never races the old one's handles. */
function acquirePoolLock(): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks.request(POOL_LOCK_NAME, () => new Promise(() => resolve())).catch(reject);
  });
}

/**
 * `installOpfsSAHPoolVfs` reacts to any failure by deleting the pool's directory with every
 * database in it, and has no option against that. Nothing else in this worker removes a directory.
 */
function disableRecursiveRemoval(): void {
  const { removeEntry } = FileSystemDirectoryHandle.prototype;
  FileSystemDirectoryHandle.prototype.removeEntry = function (name, options) {
    return options?.recursive
      ? Promise.reject(new Error(`Recursive removal of "${name}" is disabled`))
      : removeEntry.call(this, name, options);
  };
}

function getEngine(): NonNullable<typeof engine> {
  if (!engine) throw new Error("The database worker is not initialized");
  return engine;
}

function getDatabase(name: string): Database {
  const database = databases.get(name);
  if (!database) throw new Error(`Database "${name}" is not open`);
  return database;
}

function getPath(name: string): string {
  return `/${name}.db`;
}

function configureDatabase(database: Database, key: string): void {
  database.exec(`PRAGMA cipher = 'chacha20'; PRAGMA key = 'raw:${key}'`);
  // This VFS has no shared memory, so WAL needs the exclusive locking mode. The rollback journal
  // is not an alternative: the VFS does not replay it after an interrupted transaction.
  database.exec("PRAGMA locking_mode = EXCLUSIVE");
  if (database.selectValue("PRAGMA journal_mode = WAL") !== "wal") {
    throw new Error("SQLite refused journal_mode = WAL");
  }
  if (!database.selectValue("SELECT sqlite3mc_codec_data('cipher_salt')")) {
    throw new Error("SQLite opened the database without a cipher");
  }
}

const workerApi = {
  async initialize(wasmUrl: string): Promise<void> {
    const [sqlite] = await Promise.all([loadSqlite(wasmUrl), acquirePoolLock()]);
    disableRecursiveRemoval();
    const pool = await sqlite.installOpfsSAHPoolVfs({ name: POOL_VFS_NAME });
    const resultCode = sqlite.capi.sqlite3mc_vfs_create(POOL_VFS_NAME, 0);
    if (resultCode !== 0) throw new Error(`sqlite3mc_vfs_create returned ${resultCode}`);
    engine = { sqlite, pool };
  },

  async open(name: string, key: string): Promise<void> {
    const { sqlite, pool } = getEngine();
    await pool.reserveMinimumCapacity(pool.getFileCount() + FILES_PER_DATABASE);
    // The VFS has no file locks, so a second connection would corrupt the file.
    if (databases.has(name)) throw new Error(`Database "${name}" is already open`);
    const database = new sqlite.oo1.DB({
      filename: getPath(name),
      flags: "c",
      vfs: `multipleciphers-${POOL_VFS_NAME}`,
    });
    try {
      configureDatabase(database, key);
    } catch (error) {
      database.close();
      throw error;
    }
    databases.set(name, database);
  },

  execute(name: string, sql: string, parameters: readonly SqlValue[]): SqlResult {
    const database = getDatabase(name);
    const previousChangeCount = database.changes(true);
    const rows = database.selectObjects(sql, parameters.length > 0 ? [...parameters] : undefined);
    const changedRowCount = database.changes(true) === previousChangeCount ? 0 : database.changes();
    return { rows: rows as SqlResult["rows"], changedRowCount };
  },

  close(name: string): void {
    databases.get(name)?.close();
    databases.delete(name);
  },

  exists(name: string): boolean {
    return getEngine().pool.getFileNames().includes(getPath(name));
  },

  erase(name: string): void {
    workerApi.close(name);
    for (const suffix of ["-wal", "-journal", ""]) getEngine().pool.unlink(getPath(name) + suffix);
  },
};

export type DatabaseWorkerApi = typeof workerApi;

expose(workerApi);
