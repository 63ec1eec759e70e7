import { type AllocatedInstallment, fillInstallments, sumAmounts } from "@/lib/ledger";

import type { InvoiceDetail } from "./detail";

export interface DisplayedInstallment extends Omit<AllocatedInstallment, "status"> {
  status: AllocatedInstallment["status"] | "written_off" | "cancelled";
}

/**
 * The schedule as a reader should see it. A write-off fills the installments without paying them,
 * and a cancellation leaves them unpaid without their being due, so each has a status of its own.
 */
export function listDisplayedInstallments(invoice: InvoiceDetail): DisplayedInstallment[] {
  const { status, installments, payments } = invoice;
  if (status !== "written_off" && status !== "cancelled") return installments;
  const credits = payments.filter(
    ({ kind, isVoid }) => !isVoid && kind !== "write_off" && kind !== "closure",
  );
  const paidTotal = sumAmounts(credits.map(({ amount }) => amount));
  return fillInstallments({ installments, paidTotal }).map((share) => ({
    ...share,
    status: share.remainingAmount.isZero() ? "paid" : status,
    daysOverdue: 0,
  }));
}
