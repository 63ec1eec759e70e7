export type SqlValue = string | number | Uint8Array | null;

export interface SqlResult {
  rows: Record<string, SqlValue>[];
  changedRowCount: number;
}

/**
 * One connection to an encrypted SQLite database, already keyed and in WAL mode. It does not
 * serialize callers: the Kysely driver holds the mutex and issues BEGIN and COMMIT.
 */
export interface SqlConnection {
  execute(sql: string, parameters: readonly SqlValue[]): Promise<SqlResult>;
  close(): Promise<void>;
}
