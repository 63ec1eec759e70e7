import Decimal from "decimal.js";

import type { RejectedPayment } from "@/lib/api/generated";

import type { Ledger } from "../ledger";
import { readRecords } from "../records/read-records";

export interface PaymentUnderReview {
  id: string;
  number: string;
  date: string;
  /** The part that was meant for the target. */
  amount: Decimal;
}

export async function listUnresolvedPayments({ db }: Ledger): Promise<RejectedPayment[]> {
  const rows = await db
    .selectFrom("rejected_payments")
    .select("id")
    .where("resolved_at", "is", null)
    .execute();
  const ids = rows.map(({ id }) => id);
  return readRecords(db, "rejected_payment", ids);
}

/** The unresolved rejected payments on an invoice or a debt. They count in none of its totals. */
export async function listPaymentsUnderReview(
  ledger: Ledger,
  targetId: string,
): Promise<PaymentUnderReview[]> {
  const rejectedPayments = await listUnresolvedPayments(ledger);
  return rejectedPayments.flatMap(({ id, number, date, payments }) =>
    payments
      .filter((line) => line.targetId === targetId)
      .map((line) => ({ id, number, date, amount: new Decimal(line.amount) })),
  );
}
