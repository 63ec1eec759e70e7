/**
 * The secondary indexes, by the stage of a download at which they are built. A change here takes
 * effect with the next migration.
 */
import { sql } from "kysely";

import type { Database } from "./index";

const INDEXES = {
  /** Records arrive nearly in their order, or rarely belong to them, so inserts update few pages. */
  beforeRecords: {
    invoices_by_sale_date: "invoices (sale_date, created_at, customer_id, id, search_text)",
    invoices_by_creation: "invoices (created_at)",
    invoices_without_cost: "invoices (sale_date) WHERE cost IS NULL",
    invoices_by_cancellation: "invoices (cancellation_date) WHERE cancellation_date IS NOT NULL",
    invoices_by_purchase: "invoices (purchase_id) WHERE purchase_id IS NOT NULL",
    invoices_by_schedule_version: "invoices (schedule_version) WHERE schedule_version > 0",
    existing_contracts_by_creation: "invoices (created_at) WHERE is_existing_contract = 1",
    payments_by_date: "payments (date)",
    payments_by_creation: "payments (created_at)",
    payments_by_void: "payments (voided_at) WHERE voided_at IS NOT NULL",
    payments_by_number: "payments (number)",
  },
  /** Sorting once is several times faster than inserting in random order. */
  afterRecords: {
    customers_by_phone: "customers (phone) WHERE phone IS NOT NULL",
    invoices_by_customer: "invoices (customer_id, id)",
    invoices_by_import_key: "invoices (import_key) WHERE import_key IS NOT NULL",
    debts_by_customer: "debts (customer_id)",
    payments_by_target: "payments (target_id, voided_at, kind, amount)",
    clearances_by_invoice: "clearances (invoice_id)",
    ledger_entries_by_date: "ledger_entries (date)",
    ledger_entries_by_kind: "ledger_entries (kind, currency, voided_at, amount)",
    ledger_entries_by_party:
      "ledger_entries (party_id, currency, kind, voided_at, amount, date) WHERE party_id IS NOT NULL",
    trust_receipts_by_date: "trust_receipts (date)",
    trust_receipts_by_return: "trust_receipts (return_date) WHERE return_date IS NOT NULL",
    attachments_by_owner: "attachments (owner_id)",
    contact_notes_by_customer: "contact_notes (customer_id, created_at)",
  },
  /** These hold cached balances. */
  afterBalances: {
    customers_by_name:
      "customers (sort_name, search_text, id, name, phone, rep_id, is_blocked, balance_jod, balance_usd, next_due_date)",
    customers_by_promise:
      "customers (promise_date, next_due_date, id) WHERE promise_date IS NOT NULL",
    invoices_by_status:
      "invoices (status, currency, next_due_date, remaining_amount, price, down_payment, paid_total)",
    dues_by_date: "dues (due_date, currency, unpaid_amount, target_type, customer_id)",
  },
};

/** Skips those that exist. */
export async function createIndexes(db: Database, stage: keyof typeof INDEXES): Promise<void> {
  for (const [name, definition] of Object.entries(INDEXES[stage])) {
    await sql`CREATE INDEX IF NOT EXISTS ${sql.id(name)} ON ${sql.raw(definition)}`.execute(db);
  }
}

export async function dropIndexes(db: Database): Promise<void> {
  for (const name of Object.values(INDEXES).flatMap(Object.keys)) {
    await sql`DROP INDEX IF EXISTS ${sql.id(name)}`.execute(db);
  }
}
