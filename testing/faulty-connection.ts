import type { SqlConnection } from "@/lib/db/sql-connection";

export class InjectedFault extends Error {}

export interface FaultyConnection extends SqlConnection {
  /** The statement with this zero-based index, counted from now, throws instead of running. */
  failStatement(index: number | null): void;
}

/** Closing it leaves `connection` open, so that a restarted app finds the same data. */
export function createFaultyConnection(connection: SqlConnection): FaultyConnection {
  let remainingCount: number | null = null;
  return {
    failStatement: (index) => void (remainingCount = index),
    async execute(sql, parameters) {
      if (remainingCount !== null && remainingCount-- === 0) throw new InjectedFault(sql);
      return connection.execute(sql, parameters);
    },
    async close() {},
  };
}
