import type Decimal from "decimal.js";
import { type RawBuilder, sql } from "kysely";

import type { LedgerEntryKind, PaymentKind, RecordType } from "@/lib/api/generated";
import type { Currency } from "@/lib/ledger";

import { PAYER_NAME, selectCustomerName, selectTargetLabel } from "../labels";
import type { Ledger } from "../ledger";
import { convertOptionalAmount } from "../select";

export type ActivityAction = "recorded" | "voided" | "deleted" | "cancelled" | "rescheduled";

export interface ActivityOptions {
  /** Every action by default. */
  actions?: readonly ActivityAction[];
  limit?: number;
}

export interface ActivityItem {
  key: string;
  action: ActivityAction;
  recordType: RecordType;
  /** Absent for a deleted record. */
  recordId?: string;
  /** Of a receipt or a ledger entry. */
  kind?: PaymentKind | LedgerEntryKind;
  occurredAt: string;
  /** Who did it; absent for the merchant. */
  repName?: string;
  /** The device that did it, where the record tells. */
  deviceCode?: string;
  number?: string;
  /** The customer, supplier, shareholder or depositor. */
  name?: string;
  /** The item, note or purpose, or a deleted customer's name. */
  label?: string;
  currency?: Currency;
  amount?: Decimal;
  reason?: string;
}

type Fragment = RawBuilder<unknown>;

/** How one table describes its records. */
interface Subject {
  table: Fragment;
  /** Record type, id, kind, number, name, label, currency and amount. */
  columns: Fragment;
  condition?: Fragment;
}

interface ActivitySource extends Subject {
  action: ActivityAction;
  /** NULL in a row to which the action did not happen. */
  occurredAt: Fragment;
  /** The representative's id, the device code and the reason. */
  actor: Fragment;
}

type Nullable<Item> = { [Name in keyof Item]-?: Exclude<Item[Name], undefined> | null };

type ActivityRow = Pick<ActivityItem, "action" | "recordType" | "occurredAt"> &
  Nullable<Omit<ActivityItem, "key" | "action" | "recordType" | "occurredAt" | "amount">> & {
    amount: number | null;
  };

const DEFAULT_LIMIT = 100;
const NUMBER_PREFIX = sql`substr(number, 1, instr(number, '-') - 1)`;

const RECEIPT: Subject = {
  table: sql`payments`,
  condition: sql`line_index = 0`,
  columns: sql`'receipt', receipt_id, kind, number, ${PAYER_NAME}, ${selectTargetLabel(sql`target_id`)},
    currency, (SELECT sum(amount) FROM payments AS line WHERE line.receipt_id = payments.receipt_id)`,
};
const INVOICE: Subject = {
  table: sql`invoices`,
  columns: sql`'invoice', invoices.id, NULL, number, ${selectCustomerName("invoices")}, item,
    currency, total_amount + down_payment`,
};
const DEBT: Subject = {
  table: sql`debts`,
  columns: sql`'debt', id, NULL, NULL, coalesce(${selectCustomerName("debts")}, party_name), note,
    currency, amount`,
};
const LEDGER_ENTRY: Subject = {
  table: sql`ledger_entries`,
  columns: sql`'ledger_entry', id, kind, NULL,
    coalesce((SELECT name FROM parties WHERE id = party_id),
      (SELECT name FROM representatives WHERE id = rep_id)),
    note, currency, amount`,
};
const TRUST_RECEIPT: Subject = {
  table: sql`trust_receipts`,
  columns: sql`'trust_receipt', id, NULL, number, depositor, purpose, currency, amount`,
};

function describeRecording(subject: Subject, actor: Fragment): ActivitySource {
  return { ...subject, action: "recorded", occurredAt: sql`created_at`, actor };
}

const SOURCES: readonly ActivitySource[] = [
  describeRecording(RECEIPT, sql`author_rep_id, ${NUMBER_PREFIX}, NULL`),
  describeRecording(INVOICE, sql`NULL, ${NUMBER_PREFIX}, NULL`),
  describeRecording(TRUST_RECEIPT, sql`NULL, ${NUMBER_PREFIX}, NULL`),
  describeRecording(DEBT, sql`NULL, NULL, NULL`),
  describeRecording(LEDGER_ENTRY, sql`NULL, NULL, NULL`),
  ...[RECEIPT, DEBT, LEDGER_ENTRY, TRUST_RECEIPT].map((subject) => ({
    ...subject,
    action: "voided" as const,
    occurredAt: sql`voided_at`,
    actor: sql`NULL, void_device_code, void_reason`,
  })),
  {
    ...INVOICE,
    action: "cancelled",
    condition: sql`cancellation_date IS NOT NULL`,
    occurredAt: sql`cancelled_at`,
    actor: sql`NULL, cancellation_device_code, cancellation_reason`,
  },
  {
    ...INVOICE,
    table: sql`(SELECT invoices.rowid AS rowid, invoices.*, value
      FROM invoices CROSS JOIN json_each(schedule_history) WHERE schedule_version > 0) AS invoices`,
    action: "rescheduled",
    occurredAt: sql`strftime('%Y-%m-%dT%H:%M:%fZ', value ->> 'replacedAt')`,
    actor: sql`NULL, value ->> 'deviceCode', value ->> 'reason'`,
  },
  {
    table: sql`deletions`,
    columns: sql`target_type, NULL, NULL, number, NULL, label, currency, amount`,
    action: "deleted",
    occurredAt: sql`created_at`,
    actor: sql`NULL, device_code, NULL`,
  },
];

/** Finds the newest rows first, so that no older one is described. */
function selectNewest(source: ActivitySource, limit: number): Fragment {
  const { table, condition = sql`TRUE`, occurredAt } = source;
  return sql`
    SELECT ${sql.lit(source.action)}, ${occurredAt}, ${source.columns}, ${source.actor}
    FROM ${table} WHERE rowid IN (
      SELECT rowid FROM ${table} WHERE ${condition} AND ${occurredAt} IS NOT NULL
      ORDER BY ${occurredAt} DESC LIMIT ${limit})`;
}

/** Who recorded, voided, deleted, cancelled or rescheduled what, newest first. */
export async function listActivity(
  ledger: Ledger,
  { actions, limit = DEFAULT_LIMIT }: ActivityOptions = {},
): Promise<ActivityItem[]> {
  const selects = SOURCES.filter(({ action }) => actions?.includes(action) ?? true).map((source) =>
    selectNewest(source, limit),
  );
  if (selects.length === 0) return [];
  const { rows } = await sql<ActivityRow>`
    WITH activity (action, occurredAt, recordType, recordId, kind, number, name, label, currency,
      amount, repId, deviceCode, reason) AS (${sql.join(selects, sql` UNION ALL `)})
    SELECT *, (SELECT name FROM representatives WHERE id = repId) AS repName
    FROM activity ORDER BY occurredAt DESC, recordId DESC LIMIT ${limit}
  `.execute(ledger.db);

  return rows.map((row, index) => ({
    // Undoing an import can delete two customers of one name at one instant.
    key: `${row.action}:${row.recordId ?? row.number ?? index}:${row.occurredAt}`,
    action: row.action,
    recordType: row.recordType,
    recordId: row.recordId ?? undefined,
    kind: row.kind ?? undefined,
    occurredAt: row.occurredAt,
    repName: row.repName ?? undefined,
    deviceCode: row.deviceCode ?? undefined,
    number: row.number ?? undefined,
    name: row.name ?? undefined,
    label: row.label ?? undefined,
    currency: row.currency ?? undefined,
    amount: row.currency ? convertOptionalAmount(row.amount, row.currency) : undefined,
    reason: row.reason ?? undefined,
  }));
}
