/** The reads of a customer's own device, whose database holds no other customer. */
import type Decimal from "decimal.js";

import {
  compareText,
  convertFromMinorUnits,
  type Currency,
  type CurrencyTotals,
  getDaysOverdue,
  sumMinorUnitsByCurrency,
} from "@/lib/ledger";

import type { Ledger } from "./ledger";
import { listReceipts, type ReceiptSummary } from "./receipts/list";

/** Everything due by today or, when nothing is, everything on the next due date. */
export interface NextDue {
  amounts: CurrencyTotals;
  /** The oldest one. */
  dueDate: string;
  daysOverdue: number;
  /** The number of installments and debts in `amounts`. */
  dueCount: number;
  /** Present when `amounts` is one installment. `number` starts at 1. */
  installment?: { item: string; number: number; installmentCount: number };
}

export interface DownPayment {
  invoiceId: string;
  item: string;
  number?: string;
  currency: Currency;
  amount: Decimal;
  isCancelled: boolean;
}

export type PaymentHistoryItem = { id: string; date: string } & (
  { type: "receipt"; receipt: ReceiptSummary } | { type: "down_payment"; downPayment: DownPayment }
);

/** Null when nothing unpaid has a due date. */
export async function getNextDue(ledger: Ledger): Promise<NextDue | null> {
  const today = ledger.getToday();
  const rows = await ledger.db
    .selectFrom("dues")
    .leftJoin("invoices", "invoices.id", "dues.target_id")
    .select(["dues.currency", "unpaid_amount as amount", "due_date", "installment_index"])
    .select(["item", "installment_count"])
    .where("due_date", "is not", null)
    .orderBy("due_date")
    .$narrowType<{ due_date: string }>()
    .execute();
  const [oldest] = rows;
  if (!oldest) return null;

  const dueRows = rows.filter((row) => row.due_date <= today || row.due_date === oldest.due_date);
  const { item, installment_count: installmentCount } = oldest;
  return {
    amounts: sumMinorUnitsByCurrency(dueRows),
    dueDate: oldest.due_date,
    daysOverdue: getDaysOverdue(oldest.due_date, today),
    dueCount: dueRows.length,
    installment:
      dueRows.length === 1 && item !== null && installmentCount !== null
        ? { item, number: oldest.installment_index + 1, installmentCount }
        : undefined,
  };
}

/** Receipts and down payments, newest first. */
export async function listPaymentHistory(ledger: Ledger): Promise<PaymentHistoryItem[]> {
  const receipts = await listReceipts(ledger);
  const invoices = await ledger.db
    .selectFrom("invoices")
    .select(["id", "item", "currency", "status", "sale_date"])
    .select(["down_payment", "down_payment_receipt_number"])
    .where("down_payment", ">", 0)
    .orderBy("created_at", "desc")
    .execute();
  const items = [
    ...receipts.map((receipt): PaymentHistoryItem => ({
      type: "receipt",
      id: receipt.id,
      date: receipt.date,
      receipt,
    })),
    ...invoices.map((row): PaymentHistoryItem => ({
      type: "down_payment",
      id: row.id,
      date: row.sale_date,
      downPayment: {
        invoiceId: row.id,
        item: row.item,
        number: row.down_payment_receipt_number ?? undefined,
        currency: row.currency,
        amount: convertFromMinorUnits(row.down_payment, row.currency),
        isCancelled: row.status === "cancelled",
      },
    })),
  ];
  return items.sort((left, right) => compareText(right.date, left.date));
}
