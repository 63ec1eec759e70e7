/** The `movement_totals` cache, which lets a report sum any range of dates from a few rows. */
import { type RawBuilder, sql } from "kysely";

import type { RecordType } from "@/lib/api/generated";

import { listTableChunks, toSqlList } from "../bulk";
import { MOVEMENT_SOURCES, type MovementSource, selectMovements } from "../movement-sources";
import type { Database } from "../schema";

const CACHED_SOURCES = MOVEMENT_SOURCES.filter((source) => !source.readsOtherRecords);

/** Adds the movements that meet `buildCondition`, times `sign`, to their days and months. */
async function addMovements(
  db: Database,
  sources: readonly MovementSource[],
  sign: 1 | -1,
  buildCondition: (source: MovementSource) => RawBuilder<unknown>,
): Promise<void> {
  if (sources.length === 0) return;
  const selects = sources.map((source) => selectMovements(source, buildCondition(source)));
  await sql`
    INSERT INTO movement_totals (unit, date, type, currency, method, rep_id, amount, count)
    SELECT unit, iif(unit = 'day', date, substr(date, 1, 8) || '01'), type, currency,
      coalesce(method, ''), coalesce(rep_id, ''), ${sign} * amount, ${sign} * count
    FROM (
      SELECT date, type, currency, method, rep_id, sum(amount) AS amount, count(*) AS count
      FROM (${sql.join(selects, sql` UNION ALL `)}) GROUP BY date, type, currency, method, rep_id
    ) CROSS JOIN (SELECT 'day' AS unit UNION ALL SELECT 'month') WHERE TRUE
    ON CONFLICT DO UPDATE SET amount = amount + excluded.amount, count = count + excluded.count
  `.execute(db);
}

/** Call it with a `sign` of -1 before stored records are deleted, and of 1 after they are inserted. */
export async function adjustMovementTotals(
  db: Database,
  type: RecordType,
  ids: readonly string[],
  sign: 1 | -1,
): Promise<void> {
  const sources = CACHED_SOURCES.filter(({ recordType }) => recordType === type);
  const idList = toSqlList(ids);
  await addMovements(db, sources, sign, (source) => sql`${source.id} IN ${idList}`);
}

export async function rebuildMovementTotals(db: Database): Promise<void> {
  await db.deleteFrom("movement_totals").execute();
  for (const table of new Set(CACHED_SOURCES.map((source) => source.table))) {
    const sources = CACHED_SOURCES.filter((source) => source.table === table);
    for (const chunk of await listTableChunks(db, table)) {
      await addMovements(db, sources, 1, () => chunk);
    }
  }
}
