import { sql } from "kysely";

import type { CurrencyTotals } from "@/lib/ledger";

import type { Ledger } from "../ledger";
import { listDueGroups, sumDueGroups } from "../to-collect";
import { selectTargetIds } from "./target-ids";

/**
 * What a reminder asks for: everything due by today or, when nothing is, on the next due date.
 * Debts without a date count only when the customer has nothing dated.
 */
export async function getAmountsDue(ledger: Ledger, customerId: string): Promise<CurrencyTotals> {
  const nextDueDate = sql`(SELECT next_due_date FROM customers WHERE id = ${customerId})`;
  const condition = sql<boolean>`target_id IN ${selectTargetIds(sql.val(customerId))}
    AND (due_date <= ${ledger.getToday()} OR due_date IS ${nextDueDate})`;
  return sumDueGroups(await listDueGroups(ledger.db, condition, {})).amounts;
}
