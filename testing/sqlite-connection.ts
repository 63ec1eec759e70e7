import Database from "better-sqlite3-multiple-ciphers";

import type { SqlConnection, SqlValue } from "@/lib/db/sql-connection";

const MAX_CACHED_STATEMENT_COUNT = 500;

type BoundValues = (SqlValue | bigint)[];
type ResultRow = Record<string, SqlValue>;

/** better-sqlite3 binds every `number` as a float, whereas the phone binds integers as integers. */
function bindParameter(value: SqlValue): SqlValue | bigint {
  return typeof value === "number" && Number.isInteger(value) ? BigInt(value) : value;
}

export function createSqlConnection(database: Database.Database): SqlConnection {
  const statements = new Map<string, Database.Statement<BoundValues, ResultRow>>();
  return {
    async execute(sql, parameters) {
      if (statements.size >= MAX_CACHED_STATEMENT_COUNT) statements.clear();
      const statement = statements.get(sql) ?? database.prepare<BoundValues, ResultRow>(sql);
      // SQLite runs some pragmas when it prepares them.
      if (!sql.startsWith("PRAGMA")) statements.set(sql, statement);
      const values = parameters.map(bindParameter);
      return statement.reader
        ? { rows: statement.all(...values), changedRowCount: 0 }
        : { rows: [], changedRowCount: statement.run(...values).changes };
    },
    close: async () => void database.close(),
  };
}

export function openMemoryConnection(): SqlConnection {
  return createSqlConnection(new Database(":memory:"));
}

/** An encrypted database file in WAL mode. `key` is 64 hexadecimal digits. */
export function openEncryptedConnection(path: string, key: string): SqlConnection {
  const database = new Database(path);
  database.pragma(`key = "raw:${key}"`);
  database.pragma("journal_mode = WAL");
  return createSqlConnection(database);
}
