import { sql } from "kysely";

import type { Database } from "./index";
import { INITIAL_MIGRATION } from "./initial-migration";

/** Append only: `PRAGMA user_version` counts the migrations that a database has had. */
export const MIGRATIONS: readonly (readonly string[])[] = [INITIAL_MIGRATION];

export async function migrateDatabase(db: Database): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    const { rows } = await sql<{ user_version: number }>`PRAGMA user_version`.execute(transaction);
    const appliedCount = rows[0]?.user_version ?? 0;
    if (appliedCount > MIGRATIONS.length) {
      throw new Error(
        `Database schema version ${appliedCount} is newer than the supported ${MIGRATIONS.length}`,
      );
    }
    if (appliedCount === MIGRATIONS.length) return;
    for (const statement of MIGRATIONS.slice(appliedCount).flat()) {
      await sql.raw(statement).execute(transaction);
    }
    await sql`PRAGMA user_version = ${sql.lit(MIGRATIONS.length)}`.execute(transaction);
  });
}
