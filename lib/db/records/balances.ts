/** The cached columns of invoices, debts and customers, and the `dues` table. */
import { type RawBuilder, sql } from "kysely";

import type { ContactNote, Debt, Invoice, Receipt } from "@/lib/api/generated";

import { listTableChunks, toSqlList } from "../bulk";
import { selectTargetIds } from "../customers/target-ids";
import type { Database } from "../schema";
import type { RecordState } from "./record-types";

/** A subquery. */
type IdList = RawBuilder<string>;

/** The ids of the records whose balances are stale, by type. */
type BalanceScope = Record<"invoice" | "debt" | "customer", Set<string>>;

/** `states` holds each changed record both as it was and as it is. */
export function findBalanceScope(states: readonly RecordState[]): BalanceScope {
  const scope: BalanceScope = { invoice: new Set(), debt: new Set(), customer: new Set() };
  for (const { type, id, data } of states) {
    if (type === "customer") scope.customer.add(id);
    if (type === "invoice" || type === "debt") scope[type].add(id);
    if (type === "invoice" || type === "debt" || type === "contact_note") {
      const customerId = (data as Invoice | Debt | ContactNote | null)?.customerId;
      if (customerId) scope.customer.add(customerId);
    }
    if (type === "receipt") {
      for (const payment of (data as Receipt | null)?.payments ?? []) {
        scope[payment.targetType].add(payment.targetId);
      }
    }
  }
  return scope;
}

const PAID_TOTAL = sql`coalesce(sum(payments.amount), 0)`;
const IS_WRITTEN_OFF = sql`max(payments.kind IN ('write_off', 'closure'))`;
const NEXT_DUE_DATE = sql`(SELECT due_date FROM dues WHERE target_id = invoices.id
  ORDER BY installment_index LIMIT 1)`;

/** Leaves unchanged rows alone, since each lies on another page of the index by date. */
async function refreshInvoiceDues(db: Database, invoiceIds: IdList): Promise<void> {
  await sql`
    DELETE FROM dues WHERE target_id IN ${invoiceIds} AND NOT EXISTS (
      SELECT 1 FROM invoices WHERE id = target_id AND remaining_amount > 0
        AND installments ->> format('$[%d][2]', installment_index) > paid_total
    )
  `.execute(db);
  await sql`
    INSERT INTO dues
      (target_id, installment_index, target_type, customer_id, currency, due_date, unpaid_amount)
    SELECT invoices.id, installment.key, 'invoice', customer_id, currency, installment.value ->> 0,
      min(installment.value ->> 1, (installment.value ->> 2) - paid_total)
    FROM invoices CROSS JOIN json_each(invoices.installments) AS installment
    WHERE invoices.id IN ${invoiceIds}
      AND remaining_amount > 0 AND installment.value ->> 2 > paid_total
    ON CONFLICT DO UPDATE SET (customer_id, currency, due_date, unpaid_amount) =
      (excluded.customer_id, excluded.currency, excluded.due_date, excluded.unpaid_amount)
    WHERE (customer_id, currency, due_date, unpaid_amount) !=
      (excluded.customer_id, excluded.currency, excluded.due_date, excluded.unpaid_amount)
  `.execute(db);
}

/**
 * `paid_total` can exceed the total while a queued payment awaits its rejection, so remainders are
 * clamped to 0.
 */
async function refreshInvoices(db: Database, ids: IdList): Promise<void> {
  await sql`
    UPDATE invoices SET (paid_total, remaining_amount, status) = (
      SELECT
        ${PAID_TOTAL},
        iif(invoices.cancelled_at IS NULL, max(invoices.total_amount - ${PAID_TOTAL}, 0), 0),
        CASE
          WHEN invoices.cancelled_at IS NOT NULL THEN 'cancelled'
          WHEN ${PAID_TOTAL} < invoices.total_amount THEN 'active'
          WHEN ${IS_WRITTEN_OFF} THEN 'written_off'
          ELSE 'settled'
        END
      FROM payments WHERE target_id = invoices.id AND voided_at IS NULL
    ) WHERE id IN ${ids}
  `.execute(db);
  await refreshInvoiceDues(db, ids);
  await sql`
    UPDATE invoices SET next_due_date = ${NEXT_DUE_DATE}
    WHERE id IN ${ids} AND next_due_date IS NOT ${NEXT_DUE_DATE}
  `.execute(db);
}

async function refreshDebts(db: Database, ids: IdList): Promise<void> {
  await sql`
    UPDATE debts SET (paid_total, remaining_amount, status) = (
      SELECT
        ${PAID_TOTAL},
        iif(debts.voided_at IS NULL, max(debts.amount - ${PAID_TOTAL}, 0), 0),
        CASE
          WHEN debts.voided_at IS NOT NULL THEN 'void'
          WHEN ${PAID_TOTAL} < debts.amount THEN 'open'
          WHEN ${IS_WRITTEN_OFF} THEN 'written_off'
          ELSE 'closed'
        END
      FROM payments WHERE target_id = debts.id AND payments.voided_at IS NULL
    ) WHERE id IN ${ids}
  `.execute(db);
  await sql`DELETE FROM dues WHERE target_id IN ${ids}`.execute(db);
  await sql`
    INSERT INTO dues
      (target_id, installment_index, target_type, customer_id, currency, due_date, unpaid_amount)
    SELECT id, 0, 'debt', customer_id, currency, due_date, remaining_amount
    FROM debts WHERE id IN ${ids} AND remaining_amount > 0
  `.execute(db);
}

/**
 * A promise is open until the customer pays anything, makes a new promise, or is contacted again
 * after the promised date.
 */
const OPEN_PROMISE_DATE = sql`(
  SELECT promise_date FROM contact_notes AS note
  WHERE customer_id = customers.id AND promise_date IS NOT NULL
    AND NOT EXISTS (
      SELECT 1 FROM contact_notes
      WHERE customer_id = note.customer_id AND created_at > note.created_at
        AND (promise_date IS NOT NULL OR substr(created_at, 1, 10) > note.promise_date))
    AND NOT EXISTS (
      SELECT 1 FROM payments
      WHERE target_id IN ${selectTargetIds(sql`note.customer_id`)}
        AND +created_at > note.created_at AND kind = 'payment' AND voided_at IS NULL)
  ORDER BY id DESC LIMIT 1)`;

async function refreshCustomers(db: Database, ids: IdList): Promise<void> {
  await sql`
    UPDATE customers SET (balance_jod, balance_usd, next_due_date, promise_date) = (
      SELECT
        coalesce(sum(remaining_amount) FILTER (WHERE currency = 'JOD'), 0),
        coalesce(sum(remaining_amount) FILTER (WHERE currency = 'USD'), 0),
        min(due_date),
        ${OPEN_PROMISE_DATE}
      FROM (
        SELECT currency, remaining_amount, invoices.next_due_date AS due_date
        FROM invoices WHERE customer_id = customers.id AND remaining_amount > 0
        UNION ALL
        SELECT currency, remaining_amount, due_date
        FROM debts WHERE customer_id = customers.id AND remaining_amount > 0
      )
    ) WHERE id IN ${ids}
  `.execute(db);
}

export async function refreshBalances(db: Database, scope: BalanceScope): Promise<void> {
  if (scope.invoice.size + scope.debt.size + scope.customer.size === 0) return;
  const invoiceIds = toSqlList(scope.invoice);
  const debtIds = toSqlList(scope.debt);
  if (scope.invoice.size > 0) await refreshInvoices(db, invoiceIds);
  if (scope.debt.size > 0) await refreshDebts(db, debtIds);
  await refreshCustomers(
    db,
    sql`(SELECT * FROM ${toSqlList(scope.customer)}
      UNION ALL SELECT customer_id FROM invoices WHERE id IN ${invoiceIds}
      UNION ALL SELECT customer_id FROM debts WHERE id IN ${debtIds})`,
  );
}

export async function rebuildBalances(db: Database): Promise<void> {
  await db.deleteFrom("dues").execute();
  const steps = { invoices: refreshInvoices, debts: refreshDebts, customers: refreshCustomers };
  for (const [table, refreshRows] of Object.entries(steps)) {
    for (const chunk of await listTableChunks(db, table)) {
      await refreshRows(db, sql`(SELECT id FROM ${sql.table(table)} WHERE ${chunk})`);
    }
  }
}
