import type Decimal from "decimal.js";
import { sql } from "kysely";

import type { PaymentMethod, RecordType } from "@/lib/api/generated";
import {
  convertFromMinorUnits,
  type Currency,
  type DateRange,
  MOVEMENT_EFFECTS,
  type MovementEffect,
  type MovementType,
} from "@/lib/ledger";

import { selectRows } from "../bulk";
import { selectRepName } from "../labels";
import { MOVEMENT_SOURCES, NULL, selectMovements } from "../movement-sources";
import type { Database } from "../schema";
import { buildRangeCondition } from "../select";
import type { MovementSum } from "./movements";

/** One line of a day's list. A receipt has one for each invoice or debt that it paid. */
export interface Transaction {
  key: string;
  type: MovementType;
  effect: MovementEffect;
  /** The record to open. */
  recordType: RecordType;
  recordId: string;
  date: string;
  createdAt: string;
  currency: Currency;
  amount: Decimal;
  method?: PaymentMethod;
  repId?: string;
  repName?: string;
  number?: string;
  /** The customer, supplier, shareholder or depositor. */
  name?: string;
  /** The item, note or purpose. */
  label?: string;
}

interface TransactionRow extends Omit<MovementSum, "count"> {
  record_type: RecordType;
  id: string;
  number: string | null;
  name: string | null;
  label: string | null;
  created_at: string;
}

/** Oldest first. A sale's cost is part of its profit and no transaction. */
export async function listTransactions(db: Database, range: DateRange): Promise<Transaction[]> {
  const selects = MOVEMENT_SOURCES.map((source, index) =>
    selectMovements(source, buildRangeCondition(source.date, range), [
      sql`${sql.lit(source.recordType)} AS record_type, ${source.id} AS id,
        ${source.number ?? NULL} AS number, ${source.name ?? NULL} AS name,
        ${source.label ?? NULL} AS label, ${source.createdAt} AS created_at,
        ${sql.lit(index)} AS source_index`,
    ]),
  );
  const query = db
    .selectFrom(sql<TransactionRow>`(${sql.join(selects, sql` UNION ALL `)})`.as("movements"))
    .select(["type", "date", "currency", "method", "rep_id", "amount", "created_at"])
    .select(["record_type", "id", "number", "name", "label"])
    .select(selectRepName("movements").as("rep_name"))
    .where("type", "!=", "sale_cost")
    .orderBy(sql`date, created_at, id, source_index`);
  const rows = await selectRows(db, query);
  return rows.map((row, index) => ({
    key: `${row.id}:${index}`,
    type: row.type,
    effect: MOVEMENT_EFFECTS[row.type],
    recordType: row.record_type,
    recordId: row.id,
    date: row.date,
    createdAt: row.created_at,
    currency: row.currency,
    amount: convertFromMinorUnits(row.amount, row.currency),
    method: row.method ?? undefined,
    repId: row.rep_id ?? undefined,
    repName: row.rep_name ?? undefined,
    number: row.number ?? undefined,
    name: row.name ?? undefined,
    label: row.label ?? undefined,
  }));
}
