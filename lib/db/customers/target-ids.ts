import { type RawBuilder, sql } from "kysely";

/**
 * The ids of the invoices and debts of the customers in the list `customerIds`. Payments and dues are
 * indexed by these, not by customer.
 */
export function selectTargetIds(customerIds: RawBuilder<unknown>): RawBuilder<string> {
  return sql`(SELECT id FROM invoices WHERE customer_id IN (${customerIds})
    UNION ALL SELECT id FROM debts WHERE customer_id IN (${customerIds}))`;
}
