import type Decimal from "decimal.js";
import { sql } from "kysely";

import type { PaymentKind, PaymentMethod, RecordType } from "@/lib/api/generated";
import {
  convertFromMinorUnits,
  type Currency,
  type DateRange,
  sumAmounts,
  ZERO,
} from "@/lib/ledger";

import { selectTargetIds } from "../customers/target-ids";
import { selectTargetLabel } from "../labels";
import type { Ledger } from "../ledger";
import { convertOptionalAmount } from "../select";
import { listActiveCurrencies } from "./figures";
import { ALL_DATES } from "./movements";

export type StatementLineType =
  | PaymentKind
  /** The total plus the down payment, which is a line of its own. */
  | "sale"
  | "down_payment"
  | "debt"
  /** Removes what remained on the invoice. */
  | "cancellation"
  /** A rejected payment that the merchant has not resolved. It leaves the balance as it is. */
  | "under_review";

export interface StatementLine {
  key: string;
  type: StatementLineType;
  recordType: RecordType;
  recordId: string;
  date: string;
  number?: string;
  /** The invoice's item or the debt's note. */
  label?: string;
  method?: PaymentMethod;
  /** As recorded, also when the line is void or under review. */
  amount: Decimal;
  /** What the line adds to the balance, and what it takes off. */
  debit: Decimal;
  credit: Decimal;
  balance: Decimal;
  isVoid: boolean;
  /** What a cancellation paid back. */
  refund?: Decimal;
}

export interface StatementFigures {
  currency: Currency;
  openingBalance: Decimal;
  /** Oldest first. */
  lines: StatementLine[];
  totalDebit: Decimal;
  totalCredit: Decimal;
  closingBalance: Decimal;
  underReviewAmount: Decimal;
}

export interface CustomerStatement {
  customerId: string;
  customerName: string;
  customerPhone?: string;
  range?: DateRange;
  currencies: StatementFigures[];
}

export interface StatementOptions {
  customerId: string;
  /** The whole history by default. */
  range?: DateRange;
}

interface StatementRow {
  type: StatementLineType;
  record_type: RecordType;
  id: string;
  date: string;
  currency: Currency;
  number: string | null;
  label: string | null;
  method: PaymentMethod | null;
  amount: number;
  /** 1 for a debit and -1 for a credit. */
  sign: number;
  is_void: number;
  refund: number | null;
}

async function readRows(ledger: Ledger, customerId: string): Promise<StatementRow[]> {
  const { rows } = await sql<StatementRow>`
    SELECT 'sale' AS type, 'invoice' AS record_type, id, sale_date AS date, currency, number,
      item AS label, NULL AS method, total_amount + down_payment AS amount, 1 AS sign,
      0 AS is_void, NULL AS refund, created_at, 0 AS position
    FROM invoices WHERE customer_id = ${customerId}
    UNION ALL
    SELECT 'down_payment', 'invoice', id, sale_date, currency,
      coalesce(down_payment_receipt_number, number), item, down_payment_method, down_payment, -1,
      0, NULL, created_at, 1
    FROM invoices WHERE customer_id = ${customerId} AND down_payment > 0
    UNION ALL
    SELECT 'cancellation', 'invoice', id, cancellation_date, currency, number, item, refund_method,
      total_amount - paid_total, -1, 0, refund, cancelled_at, 3
    FROM invoices WHERE customer_id = ${customerId} AND cancellation_date IS NOT NULL
    UNION ALL
    SELECT 'debt', 'debt', id, date, currency, NULL, note, NULL, amount, 1, voided_at IS NOT NULL,
      NULL, created_at, 0
    FROM debts WHERE customer_id = ${customerId}
    UNION ALL
    SELECT kind, 'receipt', receipt_id, date, currency, number,
      ${selectTargetLabel(sql`target_id`)},
      iif(kind = 'payment', method, NULL), amount, -1, voided_at IS NOT NULL, NULL, created_at,
      2 + line_index
    FROM payments WHERE target_id IN ${selectTargetIds(sql.val(customerId))}
    UNION ALL
    SELECT 'under_review', 'rejected_payment', id, date, currency, number, NULL, method, amount, 0,
      0, NULL, created_at, 2
    FROM rejected_payments WHERE customer_id = ${customerId} AND resolved_at IS NULL
    ORDER BY date, created_at, position
  `.execute(ledger.db);
  return rows;
}

function buildLines(rows: StatementRow[]): StatementLine[] {
  let balance = ZERO;
  return rows.map((row, index) => {
    const amount = convertFromMinorUnits(row.amount, row.currency);
    const debit = !row.is_void && row.sign > 0 ? amount : ZERO;
    const credit = !row.is_void && row.sign < 0 ? amount : ZERO;
    balance = balance.plus(debit).minus(credit);
    return {
      key: `${row.id}:${index}`,
      type: row.type,
      recordType: row.record_type,
      recordId: row.id,
      date: row.date,
      number: row.number ?? undefined,
      label: row.label ?? undefined,
      method: row.method ?? undefined,
      amount,
      debit,
      credit,
      balance,
      isVoid: row.is_void === 1,
      refund: convertOptionalAmount(row.refund, row.currency),
    };
  });
}

function calculateStatement(
  rows: StatementRow[],
  currency: Currency,
  startDate: string,
): StatementFigures {
  const allLines = buildLines(rows.filter((row) => row.currency === currency));
  const lines = allLines.filter(({ date }) => date >= startDate);
  return {
    currency,
    openingBalance: allLines.filter(({ date }) => date < startDate).at(-1)?.balance ?? ZERO,
    lines,
    totalDebit: sumAmounts(lines.map(({ debit }) => debit)),
    totalCredit: sumAmounts(lines.map(({ credit }) => credit)),
    closingBalance: allLines.at(-1)?.balance ?? ZERO,
    underReviewAmount: sumAmounts(
      allLines.filter(({ type }) => type === "under_review").map(({ amount }) => amount),
    ),
  };
}

export async function getCustomerStatement(
  ledger: Ledger,
  { customerId, range }: StatementOptions,
): Promise<CustomerStatement | null> {
  const customer = await ledger.db
    .selectFrom("customers")
    .select(["name", "phone"])
    .where("id", "=", customerId)
    .executeTakeFirst();
  if (!customer) return null;

  const { startDate, endDate } = range ?? ALL_DATES;
  const rows = (await readRows(ledger, customerId)).filter(({ date }) => date <= endDate);
  return {
    customerId,
    customerName: customer.name,
    customerPhone: customer.phone ?? undefined,
    range,
    currencies: listActiveCurrencies(rows).map((currency) =>
      calculateStatement(rows, currency, startDate),
    ),
  };
}
