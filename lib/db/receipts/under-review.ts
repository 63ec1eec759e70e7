import Decimal from "decimal.js";

import type { Ledger } from "../ledger";
import { readRecords } from "../records/read-records";

export interface PaymentUnderReview {
  id: string;
  number: string;
  date: string;
  /** The part that was meant for the target. */
  amount: Decimal;
}

/** The unresolved rejected payments on an invoice or a debt. They count in none of its totals. */
export async function listPaymentsUnderReview(
  { db }: Ledger,
  targetId: string,
): Promise<PaymentUnderReview[]> {
  const rows = await db
    .selectFrom("rejected_payments")
    .select("id")
    .where("resolved_at", "is", null)
    .execute();
  const ids = rows.map(({ id }) => id);
  const rejectedPayments = await readRecords(db, "rejected_payment", ids);
  return rejectedPayments.flatMap(({ id, number, date, payments }) =>
    payments
      .filter((line) => line.targetId === targetId)
      .map((line) => ({ id, number, date, amount: new Decimal(line.amount) })),
  );
}
