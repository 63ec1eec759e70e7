import type Decimal from "decimal.js";

import type { PaymentTargetType } from "@/lib/api/generated";
import {
  convertFromMinorUnits,
  type CoveredInstallment,
  createSuccess,
  type Currency,
  fillInstallments,
  type LedgerResult,
  listCoveredInstallments,
  type PaidSchedule,
  spreadPayment,
  sumAmounts,
  ZERO,
} from "@/lib/ledger";

import { readInstallments } from "../invoices/installments";
import type { Ledger } from "../ledger";
import type { Database, Row } from "../schema";

/** With `customer`, an amount is spread over their invoices and debts in `currency`. */
export type PaymentTarget =
  { type: PaymentTargetType; id: string } | { type: "customer"; id: string; currency: Currency };

/** An invoice, or a debt as a schedule of one row. */
export interface PayableItem extends PaidSchedule {
  type: PaymentTargetType;
  id: string;
  customerId?: string;
  currency: Currency;
  status: Row<"invoices">["status"] | Row<"debts">["status"];
  invoiceNumber?: string;
  /** The invoice's item or the debt's note. */
  label?: string;
  partyName?: string;
  /** The sale date, or the date of the debt. */
  date: string;
  scheduleVersion: number;
  remainingAmount: Decimal;
}

/** What the payment form needs. */
export interface Payable {
  currency: Currency;
  customerId?: string;
  payerName: string;
  /** The customer's assigned representative. */
  repId?: string;
  items: PayableItem[];
  remainingAmount: Decimal;
  /** Everything due up to today or, when nothing is, the next installment. */
  dueAmount: Decimal;
  /** `dueAmount` and the installment after it; absent when there is none. */
  dueWithNextAmount?: Decimal;
}

export interface PaymentPreviewLine {
  item: PayableItem;
  amount: Decimal;
  balanceAfter: Decimal;
  /** Empty for a debt. */
  installments: CoveredInstallment[];
}

export interface PaymentPreview {
  lines: PaymentPreviewLine[];
  /** What remains on the whole payable. */
  remainingAmount: Decimal;
}

/** Puts a debt with no due date after everything that has one. */
const NO_DUE_DATE = "9999-12-31";

function mapInvoiceItem(row: Row<"invoices">): PayableItem {
  return {
    type: "invoice",
    id: row.id,
    customerId: row.customer_id,
    currency: row.currency,
    status: row.status,
    invoiceNumber: row.number,
    label: row.item,
    date: row.sale_date,
    scheduleVersion: row.schedule_version,
    installments: readInstallments(row),
    paidTotal: convertFromMinorUnits(row.paid_total, row.currency),
    remainingAmount: convertFromMinorUnits(row.remaining_amount, row.currency),
  };
}

function mapDebtItem(row: Row<"debts">): PayableItem {
  const amount = convertFromMinorUnits(row.amount, row.currency);
  return {
    type: "debt",
    id: row.id,
    customerId: row.customer_id ?? undefined,
    currency: row.currency,
    status: row.status,
    label: row.note ?? undefined,
    partyName: row.party_name ?? undefined,
    date: row.date,
    scheduleVersion: 0,
    installments: [{ amount, dueDate: row.due_date ?? NO_DUE_DATE }],
    paidTotal: convertFromMinorUnits(row.paid_total, row.currency),
    remainingAmount: convertFromMinorUnits(row.remaining_amount, row.currency),
  };
}

async function listPayableItems(db: Database, target: PaymentTarget): Promise<PayableItem[]> {
  const invoices = db.selectFrom("invoices").selectAll();
  const debts = db.selectFrom("debts").selectAll();
  if (target.type === "invoice") {
    return (await invoices.where("id", "=", target.id).execute()).map(mapInvoiceItem);
  }
  if (target.type !== "customer") {
    return (await debts.where("id", "=", target.id).execute()).map(mapDebtItem);
  }
  const [invoiceRows, debtRows] = await Promise.all([
    invoices.where("customer_id", "=", target.id).orderBy("id").execute(),
    debts.where("customer_id", "=", target.id).orderBy("id").execute(),
  ]);
  return [...invoiceRows.map(mapInvoiceItem), ...debtRows.map(mapDebtItem)].filter(
    (item) => item.currency === target.currency && item.remainingAmount.gt(0),
  );
}

function suggestAmounts(
  items: PayableItem[],
  today: string,
): Pick<Payable, "dueAmount" | "dueWithNextAmount"> {
  const unpaidShares = items
    .filter(({ remainingAmount }) => remainingAmount.gt(0))
    .flatMap(fillInstallments)
    .filter(({ remainingAmount }) => remainingAmount.gt(0));
  const laterDates = [...new Set(unpaidShares.map(({ dueDate }) => dueDate))]
    .filter((dueDate) => dueDate > today)
    .sort();
  const [dueAmount, dueWithNextAmount] = [today, ...laterDates.slice(0, 2)]
    .map((date) => unpaidShares.filter(({ dueDate }) => dueDate <= date))
    .filter((shares) => shares.length > 0)
    .map((shares) => sumAmounts(shares.map(({ remainingAmount }) => remainingAmount)));
  return { dueAmount: dueAmount ?? ZERO, dueWithNextAmount };
}

function readCustomer(db: Database, { type, id }: PaymentTarget) {
  const table = type === "invoice" ? "invoices" : "debts";
  const customerId =
    type === "customer" ? id : db.selectFrom(table).select("customer_id").where("id", "=", id);
  return db
    .selectFrom("customers")
    .select(["name", "rep_id"])
    .where("id", "=", customerId)
    .executeTakeFirst();
}

export async function getPayable(ledger: Ledger, target: PaymentTarget): Promise<Payable | null> {
  const [items, customer] = await Promise.all([
    listPayableItems(ledger.db, target),
    readCustomer(ledger.db, target),
  ]);
  const source = target.type === "customer" ? { ...target, customerId: target.id } : items[0];
  if (!source) return null;
  if (target.type === "customer" && !customer) return null;
  return {
    currency: source.currency,
    customerId: source.customerId,
    payerName: customer?.name ?? items[0]?.partyName ?? "",
    repId: customer?.rep_id ?? undefined,
    items,
    remainingAmount: sumAmounts(items.map(({ remainingAmount }) => remainingAmount)),
    ...suggestAmounts(items, ledger.getToday()),
  };
}

/** Where `amount` would go, or why it would be rejected. It reads nothing, so a form can call it. */
export function previewPayment(payable: Payable, amount: Decimal): LedgerResult<PaymentPreview> {
  const openItems = payable.items.filter(({ remainingAmount }) => remainingAmount.gt(0));
  const spread = spreadPayment(openItems, amount, payable.currency);
  if (!spread.ok) return spread;
  return createSuccess({
    lines: spread.value.map(({ target: item, amount: lineAmount }) => ({
      item,
      amount: lineAmount,
      balanceAfter: item.remainingAmount.minus(lineAmount),
      installments: item.type === "invoice" ? listCoveredInstallments(item, lineAmount) : [],
    })),
    remainingAmount: payable.remainingAmount.minus(amount),
  });
}
