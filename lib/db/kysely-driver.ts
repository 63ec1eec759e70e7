import {
  type CompiledQuery,
  type DatabaseConnection,
  type Driver,
  Kysely,
  type QueryResult,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
} from "kysely";

import type { Database, Tables } from "./schema";
import type { SqlConnection, SqlValue } from "./sql-connection";

/** Lends the one connection to one query or transaction at a time, in order of arrival. */
function createDriver(connection: SqlConnection): Driver {
  const waiters: (() => void)[] = [];
  let isLent = false;

  const databaseConnection: DatabaseConnection = {
    async executeQuery<ResultRow>(query: CompiledQuery): Promise<QueryResult<ResultRow>> {
      const result = await connection.execute(query.sql, query.parameters as SqlValue[]);
      return { rows: result.rows as ResultRow[], numAffectedRows: BigInt(result.changedRowCount) };
    },
    streamQuery() {
      throw new Error("SqlConnection does not support streaming");
    },
  };

  async function acquireConnection(): Promise<DatabaseConnection> {
    if (isLent) await new Promise<void>((resolve) => waiters.push(resolve));
    isLent = true;
    return databaseConnection;
  }

  async function releaseConnection(): Promise<void> {
    const nextWaiter = waiters.shift();
    if (nextWaiter) nextWaiter();
    else isLent = false;
  }

  return {
    acquireConnection,
    releaseConnection,
    async init() {},
    async beginTransaction() {
      await connection.execute("BEGIN IMMEDIATE", []);
    },
    async commitTransaction() {
      await connection.execute("COMMIT", []);
    },
    async rollbackTransaction() {
      // SQLite rolls back by itself after errors such as a full disk. ROLLBACK then fails, and its
      // error would hide the cause.
      await connection.execute("ROLLBACK", []).catch(() => undefined);
    },
    async destroy() {
      await acquireConnection();
      await connection.close().finally(releaseConnection);
    },
  };
}

export function createDatabase(connection: SqlConnection): Database {
  return new Kysely<Tables>({
    dialect: {
      createAdapter: () => new SqliteAdapter(),
      createDriver: () => createDriver(connection),
      createIntrospector: (db) => new SqliteIntrospector(db),
      createQueryCompiler: () => new SqliteQueryCompiler(),
    },
  });
}
