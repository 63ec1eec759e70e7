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

/** `finishMigration` runs in the transaction of the migrations, and only if there are any. */
export async function migrateDatabase(
  db: Database,
  finishMigration: (transaction: Database) => Promise<void>,
): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    const { rows } = await sql<{ user_version: number }>`PRAGMA user_version`.execute(transaction);
    const appliedCount = rows[0]?.user_version ?? 0;
    if (appliedCount > MIGRATIONS.length) {
      throw new Error(
        `Database schema version ${appliedCount} is newer than the supported ${MIGRATIONS.length}`,
      );
    }
    if (appliedCount === MIGRATIONS.length) return;
    await dropIndexes(transaction);
    for (const statement of MIGRATIONS.slice(appliedCount).flat()) {
      await sql.raw(statement).execute(transaction);
    }
    await finishMigration(transaction);
    await sql`PRAGMA user_version = ${sql.lit(MIGRATIONS.length)}`.execute(transaction);
  });
}
