import {
  convertFromMinorUnits,
  type CurrencyTotals,
  findCompletingPayments,
  getDateAtOffset,
  getDaysOverdue,
  type Installment,
} from "@/lib/ledger";

import { toSqlList } from "../bulk";
import { readInstallments, readScheduleHistory } from "../invoices/installments";
import type { Ledger } from "../ledger";
import type { Row } from "../schema";
import { mapBalances } from "./list";

export interface PaymentRecord {
  /** The current debt. */
  balances: CurrencyTotals;
  /** Installments that are paid or overdue. */
  installmentCount: number;
  onTimeCount: number;
  /** The longest that an installment was, or still is, overdue, in replaced schedules too. */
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

/** The delays under each replaced schedule, as they stood on the day that it was replaced. */
function listReplacedDelays(
  ledger: Ledger,
  invoice: Pick<Row<"invoices">, "schedule_history">,
  rows: PaymentRow[],
): number[] {
  const offsetMinutes = ledger.getDeviceState().utc_offset_minutes;
  return readScheduleHistory(invoice).flatMap(({ installments, replacedAt }) => {
    const replacedDate = getDateAtOffset(Date.parse(replacedAt), offsetMinutes);
    const earlierRows = rows.filter(({ date }) => date <= replacedDate);
    return listDelays(installments, earlierRows, replacedDate);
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
    .select(["id", "currency", "status", "installments", "schedule_history"])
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
  const selectPayments = (id: string): PaymentRow[] =>
    payments.filter((payment) => payment.target_id === id);
  const delays = invoices.flatMap((invoice) =>
    listDelays(readInstallments(invoice), selectPayments(invoice.id), today),
  );
  const replacedDelays = invoices.flatMap((invoice) =>
    listReplacedDelays(ledger, invoice, selectPayments(invoice.id)),
  );
  return {
    balances: mapBalances(customer),
    installmentCount: delays.length,
    onTimeCount: delays.filter((delay) => delay === 0).length,
    worstDelayDays: Math.max(0, ...delays, ...replacedDelays),
    hasWriteOff: invoices.some(({ status }) => status === "written_off"),
  };
}
