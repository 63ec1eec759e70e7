/** Subqueries for the names and labels of the records that a row refers to. */
import { type RawBuilder, sql } from "kysely";

type Text = RawBuilder<string | null>;

export function selectCustomerName(table: string): Text {
  return sql`(SELECT name FROM customers WHERE id = ${sql.table(table)}.customer_id)`;
}

export function selectRepName(table: string): Text {
  return sql`(SELECT name FROM representatives WHERE id = ${sql.table(table)}.rep_id)`;
}

/** An invoice's item or a debt's note. The index is a tenth of the size of the invoices' rows. */
export function selectTargetLabel(targetId: RawBuilder<unknown>): Text {
  return sql`coalesce((SELECT item FROM invoices INDEXED BY invoice_items WHERE id = ${targetId}),
    (SELECT note FROM debts WHERE id = ${targetId}))`;
}

/** For a row of `payments`: the customer, or the other person who owes the debt. */
export const PAYER_NAME: Text = sql`coalesce(${selectCustomerName("payments")},
  (SELECT party_name FROM debts WHERE id = payments.target_id))`;
