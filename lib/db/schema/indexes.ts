import { sql } from "kysely";

import type { Database } from "./index";

/**
 * Secondary indexes. Building them once after a download is several times faster than maintaining
 * them during it. A new name is built on the next launch, so it needs no migration.
 */
const INDEXES: Record<string, string> = {
  customers_by_name:
    "customers (sort_name, search_text, id, name, phone, rep_id, is_blocked, balance_jod, balance_usd, next_due_date)",
  customers_by_phone: "customers (phone) WHERE phone IS NOT NULL",
  invoices_by_customer: "invoices (customer_id)",
  invoices_by_status:
    "invoices (status, next_due_date, currency, remaining_amount, price, down_payment, paid_total)",
  invoices_by_sale_date: "invoices (sale_date, created_at)",
  invoices_by_cancellation: "invoices (cancellation_date) WHERE cancellation_date IS NOT NULL",
  invoices_by_purchase: "invoices (purchase_id) WHERE purchase_id IS NOT NULL",
  invoices_by_import_key: "invoices (import_key) WHERE import_key IS NOT NULL",
  debts_by_customer: "debts (customer_id)",
  payments_by_target: "payments (target_id, voided_at, kind, amount)",
  payments_by_date: "payments (date, currency, kind, voided_at, method, rep_id, amount)",
  payments_by_customer: "payments (customer_id, created_at)",
  payments_by_creation: "payments (created_at)",
  payments_by_void: "payments (voided_at) WHERE voided_at IS NOT NULL",
  payments_by_number: "payments (number)",
  dues_by_date: "dues (due_date, currency, unpaid_amount, target_type, customer_id)",
  clearances_by_invoice: "clearances (invoice_id)",
  ledger_entries_by_date: "ledger_entries (date)",
  ledger_entries_by_party: "ledger_entries (party_id) WHERE party_id IS NOT NULL",
  attachments_by_owner: "attachments (owner_id)",
  contact_notes_by_customer: "contact_notes (customer_id, created_at)",
};

export async function createIndexes(db: Database): Promise<void> {
  for (const [name, definition] of Object.entries(INDEXES)) {
    await sql`CREATE INDEX IF NOT EXISTS ${sql.id(name)} ON ${sql.raw(definition)}`.execute(db);
  }
}

export async function dropIndexes(db: Database): Promise<void> {
  for (const name of Object.keys(INDEXES)) {
    await sql`DROP INDEX IF EXISTS ${sql.id(name)}`.execute(db);
  }
}
