import { sql } from "kysely";

import type { Database } from "./schema";

const PAGE_CACHE_KIBIBYTES = 64 * 1024;
const SMALL_PAGE_CACHE_KIBIBYTES = 4 * 1024;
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

async function isSmallerThanPageCache(db: Database): Promise<boolean> {
  const { rows } = await sql<{ kibibytes: number }>`
    SELECT page_count * page_size / 1024 AS kibibytes FROM pragma_page_count(), pragma_page_size()
  `.execute(db);
  return (rows[0]?.kibibytes ?? 0) <= PAGE_CACHE_KIBIBYTES;
}

/**
 * For `work` that passes through tables in order. A cache smaller than the database evicts each page
 * before its next use, so its memory is better left to the sorts.
 */
export async function runSequentialPass(db: Database, work: () => Promise<void>): Promise<void> {
  if (await isSmallerThanPageCache(db)) return work();
  await setPageCacheSize(db, SMALL_PAGE_CACHE_KIBIBYTES);
  try {
    await work();
  } finally {
    await setPageCacheSize(db, PAGE_CACHE_KIBIBYTES);
  }
}
