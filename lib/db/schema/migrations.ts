import { sql } from "kysely";

import type { Database } from "./index";
import { dropIndexes } from "./indexes";
import { INITIAL_MIGRATION } from "./initial-migration";
import { MOVEMENT_TOTALS_MIGRATION } from "./movement-totals-migration";

/**
 * Append only: `PRAGMA user_version` counts the migrations that a database has had. Indexes and
 * caches are rebuilt after any migration, so a change to their definitions appends an empty one.
 */
export const MIGRATIONS: readonly (readonly string[])[] = [
  INITIAL_MIGRATION,
  MOVEMENT_TOTALS_MIGRATION,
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
