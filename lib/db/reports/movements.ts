import type Decimal from "decimal.js";
import { type RawBuilder, sql } from "kysely";

import type { PaymentMethod, RecordType } from "@/lib/api/generated";
import {
  convertFromMinorUnits,
  type Currency,
  type DateRange,
  MOVEMENT_EFFECTS,
  type MovementEffect,
  type MovementType,
} from "@/lib/ledger";

import type { Database } from "../schema";
import { MOVEMENT_SOURCES, type MovementSource } from "./movement-sources";

export const ALL_DATES: DateRange = { startDate: "0000-01-01", endDate: "9999-12-31" };

/** Movements that agree in every column but `amount`, which is in minor units. */
export interface MovementSum {
  type: MovementType;
  /** The earliest one. */
  date: string;
  currency: Currency;
  method: PaymentMethod | null;
  rep_id: string | null;
  amount: number;
  count: number;
}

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
  rep_name: string | null;
}

export type BucketUnit = "day" | "month" | "year";

interface SumOptions {
  /** Keeps the movements of each calendar day, month or year apart. */
  bucketUnit?: BucketUnit;
  sources?: readonly MovementSource[];
}

const NULL = sql`NULL`;
const DATE_PREFIX_LENGTHS: Record<BucketUnit, number> = { day: 10, month: 7, year: 4 };

function selectColumns(source: MovementSource): RawBuilder<unknown> {
  return sql`${source.type} AS type, ${source.date} AS date, currency,
    ${source.method ?? NULL} AS method, ${source.repId ?? NULL} AS rep_id`;
}

function selectFrom(source: MovementSource, range: DateRange): RawBuilder<unknown> {
  return sql`FROM ${sql.table(source.table)}
    WHERE (${source.condition}) AND ${source.date} BETWEEN ${range.startDate} AND ${range.endDate}`;
}

export async function sumMovements(
  db: Database,
  range: DateRange,
  { bucketUnit, sources = MOVEMENT_SOURCES }: SumOptions = {},
): Promise<MovementSum[]> {
  const selects = sources.map(
    (source) => sql`
      SELECT ${selectColumns(source)}, sum(${source.amount}) AS amount, count(*) AS count
      ${selectFrom(source, range)} GROUP BY ${source.indexOrder ?? sql`2, 1, 3, 4, 5`}`,
  );
  const { rows } = await sql<MovementSum>`
    SELECT type, min(date) AS date, currency, method, rep_id, sum(amount) AS amount,
      sum(count) AS count
    FROM (${sql.join(selects, sql` UNION ALL `)})
    GROUP BY type, currency, method, rep_id
      ${bucketUnit ? sql`, substr(date, 1, ${DATE_PREFIX_LENGTHS[bucketUnit]})` : sql``}
  `.execute(db);
  return rows;
}

/** Oldest first. A sale's cost is part of its profit and no transaction. */
export async function listTransactions(db: Database, range: DateRange): Promise<Transaction[]> {
  const selects = MOVEMENT_SOURCES.map(
    (source, index) => sql`
      SELECT ${selectColumns(source)}, ${source.amount} AS amount,
        ${sql.lit(source.recordType)} AS record_type, ${source.id} AS id,
        ${source.number ?? NULL} AS number, ${source.name ?? NULL} AS name,
        ${source.label ?? NULL} AS label, ${source.createdAt} AS created_at,
        ${sql.lit(index)} AS source_index
      ${selectFrom(source, range)}`,
  );
  const { rows } = await sql<TransactionRow>`
    SELECT *, (SELECT name FROM representatives WHERE id = rep_id) AS rep_name
    FROM (${sql.join(selects, sql` UNION ALL `)})
    WHERE type != 'sale_cost' ORDER BY date, created_at, id, source_index
  `.execute(db);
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
