/** The cached balances of invoices, debts and customers, and the `dues` table. */
import { type RawBuilder, sql } from "kysely";

import type { Debt, Invoice, Receipt } from "@/lib/api/generated";

import { toSqlList } from "../bulk";
import type { Database } from "../schema";
import type { RecordState } from "./record-types";

export interface BalanceScope {
  invoiceIds: Set<string>;
  debtIds: Set<string>;
  customerIds: Set<string>;
}

/** The balances that `states` will change. It reads the rows that they replace, so it runs first. */
export async function findBalanceScope(
  db: Database,
  states: readonly RecordState[],
): Promise<BalanceScope> {
  const targetIds = { invoice: new Set<string>(), debt: new Set<string>() };
  const customerIds = new Set<string>();
  const receiptIds: string[] = [];

  for (const { type, id, data } of states) {
    if (type === "customer") customerIds.add(id);
    if (type === "invoice" || type === "debt") {
      targetIds[type].add(id);
      const customerId = (data as Invoice | Debt | null)?.customerId;
      if (customerId) customerIds.add(customerId);
    }
    if (type === "receipt") {
      receiptIds.push(id);
      for (const payment of (data as Receipt | null)?.payments ?? []) {
        targetIds[payment.targetType].add(payment.targetId);
      }
    }
  }

  if (receiptIds.length > 0) {
    const replacedPayments = await db
      .selectFrom("payments")
      .select(["target_type", "target_id"])
      .where("receipt_id", "in", toSqlList(receiptIds))
      .execute();
    for (const payment of replacedPayments) targetIds[payment.target_type].add(payment.target_id);
  }
  if (targetIds.invoice.size + targetIds.debt.size > 0) {
    const { rows } = await sql<{ customer_id: string | null }>`
      SELECT customer_id FROM invoices WHERE id IN ${toSqlList(targetIds.invoice)}
      UNION SELECT customer_id FROM debts WHERE id IN ${toSqlList(targetIds.debt)}
    `.execute(db);
    for (const row of rows) if (row.customer_id) customerIds.add(row.customer_id);
  }
  return { invoiceIds: targetIds.invoice, debtIds: targetIds.debt, customerIds };
}

const PAID_TOTAL = sql`coalesce(sum(payments.amount), 0)`;
const IS_WRITTEN_OFF = sql`max(payments.kind IN ('write_off', 'closure'))`;

/** Leaves unchanged rows alone, since each lies on another page of the index by date. */
async function refreshInvoiceDues(db: Database, invoiceIds: RawBuilder<string>): Promise<void> {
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
async function refreshInvoices(db: Database, invoiceIds: Set<string>): Promise<void> {
  const ids = toSqlList(invoiceIds);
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
    UPDATE invoices SET (next_due_date, next_due_amount) = (
      SELECT due_date, unpaid_amount FROM dues
      WHERE target_id = invoices.id ORDER BY installment_index LIMIT 1
    ) WHERE id IN ${ids}
  `.execute(db);
}

async function refreshDebts(db: Database, debtIds: Set<string>): Promise<void> {
  const ids = toSqlList(debtIds);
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

async function refreshCustomers(db: Database, customerIds: Set<string>): Promise<void> {
  await sql`
    UPDATE customers SET (balance_jod, balance_usd, next_due_date, active_invoice_count) = (
      SELECT
        coalesce(sum(remaining_amount) FILTER (WHERE currency = 'JOD'), 0),
        coalesce(sum(remaining_amount) FILTER (WHERE currency = 'USD'), 0),
        min(due_date),
        count(*) FILTER (WHERE is_invoice)
      FROM (
        SELECT currency, remaining_amount, invoices.next_due_date AS due_date, 1 AS is_invoice
        FROM invoices WHERE customer_id = customers.id AND remaining_amount > 0
        UNION ALL
        SELECT currency, remaining_amount, due_date, 0
        FROM debts WHERE customer_id = customers.id AND remaining_amount > 0
      )
    ) WHERE id IN ${toSqlList(customerIds)}
  `.execute(db);
}

export async function refreshBalances(db: Database, scope: BalanceScope): Promise<void> {
  if (scope.invoiceIds.size > 0) await refreshInvoices(db, scope.invoiceIds);
  if (scope.debtIds.size > 0) await refreshDebts(db, scope.debtIds);
  if (scope.customerIds.size > 0) await refreshCustomers(db, scope.customerIds);
}

export async function refreshAllBalances(db: Database): Promise<void> {
  async function listIds(table: "invoices" | "debts" | "customers"): Promise<Set<string>> {
    const rows = await db.selectFrom(table).select("id").execute();
    return new Set(rows.map(({ id }) => id));
  }

  await db.deleteFrom("dues").execute();
  await refreshBalances(db, {
    invoiceIds: await listIds("invoices"),
    debtIds: await listIds("debts"),
    customerIds: await listIds("customers"),
  });
}
