import { Directory, File, Paths } from "expo-file-system";
import { openDatabaseAsync, type SQLiteDatabase } from "expo-sqlite";
import type { SqlConnection, SqlResult, SqlValue } from "@/lib/db/sql-connection";
import { validateDatabaseKey } from "../database-key";
import type { DatabaseStore } from "../storage";

/** The name of expo-sqlite's default directory, inside the documents directory on both platforms. */
const DIRECTORY_NAME = "SQLite";
/** After the reload for a language change, the previous runtime's connection may still hold a lock. */
const BUSY_TIMEOUT_MS = 5_000;

function getFile(name: string, suffix = ""): File {
  return new File(new Directory(Paths.document, DIRECTORY_NAME), `${name}.db${suffix}`);
}

async function configureDatabase(database: SQLiteDatabase, key: string): Promise<void> {
  await database.execAsync(`PRAGMA key = "x'${key}'"`);
  // A SQLite without SQLCipher ignores both pragmas and would write plaintext.
  if (!(await database.getFirstAsync("PRAGMA cipher_version"))) {
    throw new Error("SQLite was built without SQLCipher; set useSQLCipher and rebuild the app");
  }
  await database.execAsync(`PRAGMA busy_timeout = ${BUSY_TIMEOUT_MS}`);
  // This reads the file, so a wrong key fails here.
  await database.execAsync("PRAGMA journal_mode = WAL");
}

async function executeStatement(
  database: SQLiteDatabase,
  sql: string,
  parameters: readonly SqlValue[],
): Promise<SqlResult> {
  const statement = await database.prepareAsync(sql);
  try {
    const result = await statement.executeAsync<Record<string, SqlValue>>([...parameters]);
    return { rows: await result.getAllAsync(), changedRowCount: result.changes };
  } finally {
    await statement.finalizeAsync();
  }
}

/** A statement takes several native calls, which must not interleave with another's. */
function createConnection(database: SQLiteDatabase): SqlConnection {
  let lastCall: Promise<unknown> = Promise.resolve();
  function enqueueCall<Value>(call: () => Promise<Value>): Promise<Value> {
    const result = lastCall.then(call, call);
    lastCall = result;
    return result;
  }
  return {
    execute: (sql, parameters) => enqueueCall(() => executeStatement(database, sql, parameters)),
    close: () => enqueueCall(() => database.closeAsync()),
  };
}

export const nativeDatabaseStore: DatabaseStore = {
  async open(name, key) {
    validateDatabaseKey(key);
    const database = await openDatabaseAsync(`${name}.db`, { useNewConnection: true });
    try {
      await configureDatabase(database, key);
    } catch (error) {
      await database.closeAsync();
      throw error;
    }
    return createConnection(database);
  },
  exists: async (name) => getFile(name).exists,
  async erase(name) {
    // `deleteDatabaseAsync` leaves the WAL file behind.
    const files = ["-wal", "-shm", "-journal", ""].map((suffix) => getFile(name, suffix));
    files.filter((file) => file.exists).forEach((file) => file.delete());
  },
};
