/** Where each movement comes from. Every report reads these, so a figure has one definition. */
import { type RawBuilder, sql } from "kysely";

import type { RecordType } from "@/lib/api/generated";

import { PAYER_NAME, selectCustomerName, selectTargetLabel } from "./labels";

type Fragment = RawBuilder<unknown>;

/** The columns of one table, which also has `currency`, as movements. Absent ones are NULL. */
export interface MovementSource {
  table: string;
  recordType: RecordType;
  condition: Fragment;
  type: Fragment;
  date: Fragment;
  amount: Fragment;
  method?: Fragment;
  /** The representative who took or gave the money. */
  repId?: Fragment;
  /** Keeps it out of `movement_totals`, which is adjusted one record at a time. */
  readsOtherRecords?: boolean;
  id: Fragment;
  number?: Fragment;
  name?: Fragment;
  label?: Fragment;
  createdAt: Fragment;
}

export const NULL = sql`NULL`;

function sumInvoicePayments(kinds: Fragment): Fragment {
  return sql`(SELECT coalesce(sum(amount), 0) FROM payments
    WHERE target_id = invoices.id AND voided_at IS NULL AND kind IN (${kinds}))`;
}

const BOOKED_PROFIT = sql`iif(is_existing_contract, 0, total_amount + down_payment - coalesce(cost, 0))
  - ${sumInvoicePayments(sql`'discount', 'write_off'`)}`;
const RECEIVED_IN_APP = sql`iif(is_existing_contract, 0, down_payment)
  + ${sumInvoicePayments(sql`'payment'`)}`;

const INVOICE = {
  table: "invoices",
  recordType: "invoice",
  id: sql`id`,
  number: sql`number`,
  name: selectCustomerName("invoices"),
  label: sql`item`,
} as const;
const SALE = { ...INVOICE, date: sql`sale_date`, createdAt: sql`created_at` };
const CANCELLATION = { ...INVOICE, date: sql`cancellation_date`, createdAt: sql`cancelled_at` };

const REJECTED_PAYMENT = {
  table: "rejected_payments",
  recordType: "rejected_payment",
  id: sql`id`,
  number: sql`number`,
  name: selectCustomerName("rejected_payments"),
} as const;

const TRUST_RECEIPT = {
  table: "trust_receipts",
  recordType: "trust_receipt",
  amount: sql`amount`,
  id: sql`id`,
  number: sql`number`,
  name: sql`depositor`,
  label: sql`purpose`,
  createdAt: sql`created_at`,
} as const;

const PAYMENT_SOURCE: MovementSource = {
  table: "payments",
  recordType: "receipt",
  condition: sql`voided_at IS NULL AND kind IN ('payment', 'discount', 'write_off')`,
  type: sql`kind`,
  date: sql`date`,
  amount: sql`amount`,
  method: sql`method`,
  repId: sql`rep_id`,
  id: sql`receipt_id`,
  number: sql`number`,
  name: PAYER_NAME,
  label: selectTargetLabel(sql`target_id`),
  createdAt: sql`created_at`,
};

export const MOVEMENT_SOURCES: readonly MovementSource[] = [
  {
    ...SALE,
    condition: sql`NOT is_existing_contract`,
    type: sql`'sale'`,
    amount: sql`total_amount + down_payment`,
  },
  {
    ...SALE,
    condition: sql`NOT is_existing_contract AND cost IS NOT NULL`,
    type: sql`'sale_cost'`,
    amount: sql`cost`,
  },
  {
    ...SALE,
    condition: sql`NOT is_existing_contract AND down_payment > 0`,
    type: sql`'down_payment'`,
    amount: sql`down_payment`,
    method: sql`down_payment_method`,
    number: sql`coalesce(down_payment_receipt_number, number)`,
  },
  PAYMENT_SOURCE,
  {
    ...CANCELLATION,
    condition: sql`cancellation_date IS NOT NULL`,
    type: sql`'cancellation'`,
    amount: sql`${RECEIVED_IN_APP} - refund - (${BOOKED_PROFIT})`,
    readsOtherRecords: true,
  },
  {
    ...CANCELLATION,
    condition: sql`cancellation_date IS NOT NULL AND refund > 0`,
    type: sql`'refund'`,
    amount: sql`refund`,
    method: sql`refund_method`,
  },
  {
    // Once resolved, the recorded part counts through its receipts, and a duplicate never was cash.
    ...REJECTED_PAYMENT,
    condition: sql`resolved_at IS NULL OR returned_amount > 0`,
    type: sql`'rejected_payment'`,
    date: sql`date`,
    amount: sql`iif(resolved_at IS NULL, amount, returned_amount)`,
    method: sql`method`,
    repId: sql`rep_id`,
    createdAt: sql`created_at`,
  },
  {
    ...REJECTED_PAYMENT,
    condition: sql`returned_amount > 0`,
    type: sql`'rejected_payment_return'`,
    date: sql`resolution_date`,
    amount: sql`returned_amount`,
    method: sql`return_method`,
    repId: sql`returned_by_rep_id`,
    createdAt: sql`resolved_at`,
  },
  {
    // An opening balance counts only in its own balance, which for an adjustment is the drawer.
    table: "ledger_entries",
    recordType: "ledger_entry",
    condition: sql`voided_at IS NULL
      AND (NOT is_opening_balance OR kind IN ('cash_adjustment_in', 'cash_adjustment_out'))`,
    type: sql`kind`,
    date: sql`date`,
    amount: sql`amount`,
    method: sql`method`,
    repId: sql`iif(kind = 'handover', rep_id, NULL)`,
    id: sql`id`,
    name: sql`(SELECT name FROM parties WHERE id = party_id)`,
    label: sql`note`,
    createdAt: sql`created_at`,
  },
  {
    ...TRUST_RECEIPT,
    condition: sql`voided_at IS NULL AND NOT is_opening_balance`,
    type: sql`'trust_deposit'`,
    date: sql`date`,
    method: sql`method`,
  },
  {
    ...TRUST_RECEIPT,
    condition: sql`voided_at IS NULL AND return_date IS NOT NULL`,
    type: sql`'trust_return'`,
    date: sql`return_date`,
    method: sql`return_method`,
  },
];

/** The movements of `source` that meet `condition`, with `extraColumns` after those of a sum. */
export function selectMovements(
  source: MovementSource,
  condition: Fragment,
  extraColumns: readonly Fragment[] = [],
): Fragment {
  const columns = sql`${source.type} AS type, ${source.date} AS date, currency,
    ${source.method ?? NULL} AS method, ${source.repId ?? NULL} AS rep_id, ${source.amount} AS amount`;
  return sql`SELECT ${sql.join([columns, ...extraColumns])}
    FROM ${sql.table(source.table)} WHERE (${source.condition}) AND ${condition}`;
}
