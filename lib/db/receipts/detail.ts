import type Decimal from "decimal.js";

import type { PaymentTargetType } from "@/lib/api/generated";
import {
  convertFromMinorUnits,
  type CoveredInstallment,
  fillInstallments,
  listCoveredInstallments,
  sumAmounts,
} from "@/lib/ledger";

import { readInstallments, readScheduleHistory } from "../invoices/installments";
import type { Ledger } from "../ledger";
import type { Row } from "../schema";
import { listReceipts, type ReceiptSummary } from "./list";

/** A line as it was printed: later payments, voids and reschedules do not change it. */
export interface ReceiptLine {
  targetType: PaymentTargetType;
  targetId: string;
  invoiceNumber?: string;
  /** The invoice's item or the debt's note. */
  label?: string;
  amount: Decimal;
  balanceAfter: Decimal;
  /** Empty for a debt. */
  installments: CoveredInstallment[];
  installmentCount: number;
  nextDueDate?: string;
}

export interface ReceiptDetail extends ReceiptSummary {
  payerPhone?: string;
  /** Who recorded it; absent for the merchant. */
  authorRepId?: string;
  lines: ReceiptLine[];
  /** What remained on the lines' targets together. */
  balanceAfter: Decimal;
  nextDueDate?: string;
  /** False once it is void or one of its invoices is cancelled, and for anyone but the merchant. */
  canVoid: boolean;
}

function mapLine(
  payment: Row<"payments"> & { debt_note: string | null },
  invoice: Row<"invoices"> | undefined,
): ReceiptLine {
  const amount = convertFromMinorUnits(payment.amount, payment.currency);
  const balanceAfter = convertFromMinorUnits(payment.balance_after, payment.currency);
  const line = {
    targetType: payment.target_type,
    targetId: payment.target_id,
    amount,
    balanceAfter,
  };
  if (!invoice) {
    return {
      ...line,
      label: payment.debt_note ?? undefined,
      installments: [],
      installmentCount: 0,
    };
  }

  const installments =
    readScheduleHistory(invoice)[payment.schedule_version]?.installments ??
    readInstallments(invoice);
  const paidTotal = convertFromMinorUnits(invoice.total_amount, invoice.currency).minus(
    balanceAfter,
  );
  return {
    ...line,
    invoiceNumber: invoice.number,
    label: invoice.item,
    installments: listCoveredInstallments(
      { installments, paidTotal: paidTotal.minus(amount) },
      amount,
    ),
    installmentCount: installments.length,
    nextDueDate: fillInstallments({ installments, paidTotal }).find(({ remainingAmount }) =>
      remainingAmount.gt(0),
    )?.dueDate,
  };
}

export async function getReceipt(ledger: Ledger, id: string): Promise<ReceiptDetail | null> {
  const paymentQuery = ledger.db.selectFrom("payments").where("receipt_id", "=", id);
  const [[summary], payments, invoices] = await Promise.all([
    listReceipts(ledger, { id }),
    paymentQuery
      .leftJoin("customers", "customers.id", "payments.customer_id")
      .leftJoin("debts", "debts.id", "payments.target_id")
      .selectAll("payments")
      .select(["customers.phone", "debts.party_phone", "debts.note as debt_note"])
      .orderBy("line_index")
      .execute(),
    ledger.db
      .selectFrom("invoices")
      .selectAll()
      .where("id", "in", paymentQuery.select("target_id"))
      .execute(),
  ]);
  const [firstPayment] = payments;
  if (!summary || !firstPayment) return null;

  const lines = payments.map((payment) =>
    mapLine(
      payment,
      invoices.find((invoice) => invoice.id === payment.target_id),
    ),
  );
  return {
    ...summary,
    payerPhone: firstPayment.phone ?? firstPayment.party_phone ?? undefined,
    authorRepId: firstPayment.author_rep_id ?? undefined,
    lines,
    balanceAfter: sumAmounts(lines.map(({ balanceAfter }) => balanceAfter)),
    nextDueDate: lines.flatMap(({ nextDueDate }) => nextDueDate ?? []).sort()[0],
    canVoid:
      ledger.account.role === "merchant" &&
      !summary.isVoid &&
      invoices.every(({ status }) => status !== "cancelled"),
  };
}
