import { sql } from "kysely";

import type { Database } from "./schema";

const PAGE_CACHE_KIBIBYTES = 64 * 1024;
const SMALL_PAGE_CACHE_KIBIBYTES = 2 * 1024;
/** With the default of 1,000, nearly every pulled page would be encrypted and written twice. */
const CHECKPOINT_PAGE_COUNT = 4_000;

async function setPageCacheSize(db: Database, kibibytes: number): Promise<void> {
  await sql`PRAGMA cache_size = ${sql.lit(-kibibytes)}`.execute(db);
}

export async function configureConnection(db: Database): Promise<void> {
  await Promise.all([
    setPageCacheSize(db, PAGE_CACHE_KIBIBYTES),
    sql`PRAGMA wal_autocheckpoint = ${sql.lit(CHECKPOINT_PAGE_COUNT)}`.execute(db),
    // A receipt is printed as soon as it is saved, so a commit has to survive a loss of power.
    sql`PRAGMA synchronous = FULL`.execute(db),
    // Temporary files are not encrypted.
    sql`PRAGMA temp_store = MEMORY`.execute(db),
  ]);
}

/** Leaves the page cache's memory to `work`, which reads each page once and sorts a whole table. */
export async function runWithSmallPageCache(
  db: Database,
  work: () => Promise<void>,
): Promise<void> {
  await setPageCacheSize(db, SMALL_PAGE_CACHE_KIBIBYTES);
  try {
    await work();
  } finally {
    await setPageCacheSize(db, PAGE_CACHE_KIBIBYTES);
  }
}
