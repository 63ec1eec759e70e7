import {
  convertFromMinorUnits,
  type CurrencyTotals,
  findCompletingPayments,
  getDaysOverdue,
  type Installment,
} from "@/lib/ledger";

import { toSqlList } from "../bulk";
import { readInstallments } from "../invoices/installments";
import type { Ledger } from "../ledger";
import type { Row } from "../schema";
import { mapCustomerSummary } from "./list";

export interface PaymentRecord {
  /** The current debt. */
  balances: CurrencyTotals;
  /** Installments that are paid or overdue. */
  installmentCount: number;
  onTimeCount: number;
  /** The longest that an installment was, or still is, overdue. */
  worstDelayDays: number;
  hasWriteOff: boolean;
}

type PaymentRow = Pick<Row<"payments">, "kind" | "date" | "amount" | "currency">;

/** The delay in days of each installment that is paid or overdue. */
function listDelays(installments: Installment[], rows: PaymentRow[], today: string): number[] {
  const payments = rows.map((row) => ({
    ...row,
    amount: convertFromMinorUnits(row.amount, row.currency),
  }));
  const completingPayments = findCompletingPayments(installments, payments);
  return installments.flatMap(({ dueDate }, index) => {
    const payment = completingPayments[index];
    // The app does not know when an opening balance was paid.
    if (payment?.kind === "opening_balance") return [];
    const delay = getDaysOverdue(dueDate, payment?.date ?? today);
    const isPaid = payment?.kind === "payment" || payment?.kind === "discount";
    return isPaid || delay > 0 ? [delay] : [];
  });
}

/** How the customer has paid the invoices that are not cancelled. */
export async function getPaymentRecord(
  ledger: Ledger,
  customerId: string,
): Promise<PaymentRecord | null> {
  const { db } = ledger;
  const customer = await db
    .selectFrom("customers")
    .selectAll()
    .where("id", "=", customerId)
    .executeTakeFirst();
  if (!customer) return null;

  const invoices = await db
    .selectFrom("invoices")
    .select(["id", "currency", "status", "installments"])
    .where("customer_id", "=", customerId)
    .where("status", "!=", "cancelled")
    .execute();
  const payments = await db
    .selectFrom("payments")
    .select(["target_id", "kind", "date", "amount", "currency"])
    .where("target_id", "in", toSqlList(invoices.map(({ id }) => id)))
    .where("voided_at", "is", null)
    .orderBy("created_at")
    .execute();
  const today = ledger.getToday();
  const delays = invoices.flatMap((invoice) =>
    listDelays(
      readInstallments(invoice),
      payments.filter((payment) => payment.target_id === invoice.id),
      today,
    ),
  );
  return {
    balances: mapCustomerSummary(customer, today).balances,
    installmentCount: delays.length,
    onTimeCount: delays.filter((delay) => delay === 0).length,
    worstDelayDays: Math.max(0, ...delays),
    hasWriteOff: invoices.some(({ status }) => status === "written_off"),
  };
}
