export type SqlValue = string | number | Uint8Array | null;

export interface SqlResult {
  rows: Record<string, SqlValue>[];
  changedRowCount: number;
}

/**
 * One connection to an encrypted SQLite database, already keyed and in WAL mode. It runs calls one at
 * a time, in call order, also when an earlier one is still pending or fails. The Kysely driver issues
 * BEGIN and COMMIT, and keeps other statements out of a transaction.
 */
export interface SqlConnection {
  execute(sql: string, parameters: readonly SqlValue[]): Promise<SqlResult>;
  close(): Promise<void>;
}
