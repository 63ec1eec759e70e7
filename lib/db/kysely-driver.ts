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

/**
 * Sends statements in order of arrival without waiting for earlier results, so that independent
 * reads share one round trip. Only a transaction makes later arrivals wait.
 */
function createDriver(connection: SqlConnection): Driver {
  let lastTransactionEnd = Promise.resolve();
  let openTransaction: { handle: DatabaseConnection; end(): void } | undefined;

  return {
    async init() {},
    async acquireConnection() {
      const handle: DatabaseConnection = {
        async executeQuery<ResultRow>(query: CompiledQuery): Promise<QueryResult<ResultRow>> {
          if (openTransaction?.handle !== handle) await lastTransactionEnd;
          const result = await connection.execute(query.sql, query.parameters as SqlValue[]);
          return {
            rows: result.rows as ResultRow[],
            numAffectedRows: BigInt(result.changedRowCount),
          };
        },
        streamQuery() {
          throw new Error("SqlConnection does not support streaming");
        },
      };
      return handle;
    },
    async beginTransaction(handle) {
      const previousTransactionEnd = lastTransactionEnd;
      let end = (): void => undefined;
      lastTransactionEnd = new Promise((resolve) => (end = resolve));
      await previousTransactionEnd;
      openTransaction = { handle, end };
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
    async releaseConnection(handle) {
      if (openTransaction?.handle !== handle) return;
      openTransaction.end();
      openTransaction = undefined;
    },
    async destroy() {
      await lastTransactionEnd;
      await connection.close();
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
