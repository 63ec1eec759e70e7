import { sql } from "kysely";

import type { Database } from "./index";
import { dropIndexes } from "./indexes";
import { INITIAL_MIGRATION } from "./initial-migration";

const MOVEMENT_TOTALS_MIGRATION = [
  `CREATE TABLE movement_totals (
    unit TEXT NOT NULL, date TEXT NOT NULL, type TEXT NOT NULL, currency TEXT NOT NULL,
    method TEXT NOT NULL, rep_id TEXT NOT NULL, amount INTEGER NOT NULL, count INTEGER NOT NULL,
    PRIMARY KEY (unit, date, type, currency, method, rep_id)
  ) STRICT, WITHOUT ROWID`,
  "ALTER TABLE invoices DROP COLUMN next_due_amount",
  // A query names it, so it must exist at every stage of a download.
  "CREATE INDEX invoice_items ON invoices (id, item)",
];

const PROMISE_DATE_MIGRATION = [
  "ALTER TABLE customers ADD COLUMN promise_date TEXT",
  "ALTER TABLE customers DROP COLUMN active_invoice_count",
  "DROP INDEX IF EXISTS payments_by_customer",
];

/**
 * Append only: `PRAGMA user_version` counts the migrations that a database has had. Indexes and
 * caches are rebuilt after any migration, so a change to their definitions appends an empty one.
 */
export const MIGRATIONS: readonly (readonly string[])[] = [
  INITIAL_MIGRATION,
  MOVEMENT_TOTALS_MIGRATION,
  PROMISE_DATE_MIGRATION,
];

export async function listPendingMigrations(db: Database): Promise<typeof MIGRATIONS> {
  const { rows } = await sql<{ user_version: number }>`PRAGMA user_version`.execute(db);
  const appliedCount = rows[0]?.user_version ?? 0;
  if (appliedCount > MIGRATIONS.length) {
    throw new Error(
      `Database schema version ${appliedCount} is newer than the supported ${MIGRATIONS.length}`,
    );
  }
  return MIGRATIONS.slice(appliedCount);
}

/** Leaves the database without its secondary indexes. */
export async function applyPendingMigrations(transaction: Database): Promise<void> {
  await dropIndexes(transaction);
  for (const statement of (await listPendingMigrations(transaction)).flat()) {
    await sql.raw(statement).execute(transaction);
  }
  await sql`PRAGMA user_version = ${sql.lit(MIGRATIONS.length)}`.execute(transaction);
}
