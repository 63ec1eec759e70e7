import type Decimal from "decimal.js";
import { sql } from "kysely";

import type { PaymentKind, PaymentMethod, PaymentTargetType } from "@/lib/api/generated";
import {
  convertFromMinorUnits,
  type Currency,
  type CurrencyTotals,
  type DateRange,
  sumMinorUnitsByCurrency,
} from "@/lib/ledger";

import { selectRows } from "../bulk";
import { selectTargetIds } from "../customers/target-ids";
import { PAYER_NAME, selectRepName, selectTargetLabel } from "../labels";
import type { Ledger } from "../ledger";
import { buildPendingCondition } from "../outbox/outbox-filters";
import { buildSearchCondition, NO_LIMIT } from "../select";

export interface ReceiptScope {
  id?: string;
  range?: DateRange;
  customerId?: string;
  /** An invoice or a debt. Only the lines on it are counted. */
  targetId?: string;
  /** The collector; `null` is the merchant. */
  repId?: string | null;
  kind?: PaymentKind;
  currency?: Currency;
  /** Matches the receipt number and the customer's name or phone. */
  search?: string;
}

export interface ReceiptSummary {
  id: string;
  number: string;
  kind: PaymentKind;
  currency: Currency;
  amount: Decimal;
  method: PaymentMethod;
  date: string;
  createdAt: string;
  customerId?: string;
  /** The customer, or the other person who owes the debt. Blank once out of the account's scope. */
  payerName: string;
  /** The collector; absent for the merchant. */
  repId?: string;
  repName?: string;
  /** The first line's target, and its item or note. */
  targetType: PaymentTargetType;
  targetId: string;
  targetLabel?: string;
  lineCount: number;
  note?: string;
  isVoid: boolean;
  voidedAt?: string;
  voidReason?: string;
  /** True until the server has accepted it. */
  isPending: boolean;
}

export interface ReceiptTotals {
  receiptCount: number;
  amounts: CurrencyTotals;
}

function selectPayments(ledger: Ledger, scope: ReceiptScope) {
  const { id, range, customerId, targetId, repId, kind, currency, search } = scope;
  let query = ledger.db.selectFrom("payments").where(
    buildSearchCondition(
      search,
      [],
      (fragment) => sql`instr(payments.number, ${fragment.toUpperCase()}) > 0
        OR payments.customer_id IN (SELECT id FROM customers WHERE instr(search_text, ${fragment}) > 0)`,
    ),
  );
  if (id) query = query.where("receipt_id", "=", id);
  if (range) query = query.where((eb) => eb.between("date", range.startDate, range.endDate));
  if (customerId) query = query.where("target_id", "in", selectTargetIds(sql.val(customerId)));
  if (targetId) query = query.where("target_id", "=", targetId);
  if (repId !== undefined) query = query.where("rep_id", "is", repId);
  if (kind) query = query.where("kind", "=", kind);
  if (currency) query = query.where("currency", "=", currency);
  return query;
}

/** Newest first, void ones included. */
export async function listReceipts(
  ledger: Ledger,
  options: ReceiptScope & { limit?: number } = {},
): Promise<ReceiptSummary[]> {
  const lines = selectPayments(ledger, options);
  const query = (options.targetId ? lines : lines.where("line_index", "=", 0))
    .select([
      "receipt_id",
      "number",
      "kind",
      "currency",
      "method",
      "date",
      "created_at",
      "customer_id",
      "rep_id",
      "target_type",
      "target_id",
      "note",
      "voided_at",
      "void_reason",
      "amount",
      sql<string | null>`(SELECT group_concat(amount) FROM payments AS line
        WHERE line.receipt_id = payments.receipt_id AND line.line_index != payments.line_index)`.as(
        "other_amounts",
      ),
      PAYER_NAME.as("payer_name"),
      selectTargetLabel(sql`target_id`).as("target_label"),
      selectRepName("payments").as("rep_name"),
      buildPendingCondition("receipt.create", "receipt_id").as("is_pending"),
    ])
    .orderBy(sql`date DESC, created_at DESC, receipt_id DESC`)
    .limit(options.limit ?? NO_LIMIT);
  const rows = await selectRows(ledger.db, query);

  return rows.map((row) => {
    const otherAmounts = row.other_amounts?.split(",").map(Number) ?? [];
    const minorUnits = options.targetId
      ? row.amount
      : otherAmounts.reduce((sum, amount) => sum + amount, row.amount);
    return {
      id: row.receipt_id,
      number: row.number,
      kind: row.kind,
      currency: row.currency,
      amount: convertFromMinorUnits(minorUnits, row.currency),
      method: row.method,
      date: row.date,
      createdAt: row.created_at,
      customerId: row.customer_id ?? undefined,
      payerName: row.payer_name ?? "",
      repId: row.rep_id ?? undefined,
      repName: row.rep_name ?? undefined,
      targetType: row.target_type,
      targetId: row.target_id,
      targetLabel: row.target_label ?? undefined,
      lineCount: otherAmounts.length + 1,
      note: row.note ?? undefined,
      isVoid: row.voided_at !== null,
      voidedAt: row.voided_at ?? undefined,
      voidReason: row.void_reason ?? undefined,
      isPending: row.is_pending === 1,
    };
  });
}

/** Leaves void receipts out, and counts only money received unless `scope` names another kind. */
export async function getReceiptTotals(
  ledger: Ledger,
  scope: ReceiptScope = {},
): Promise<ReceiptTotals> {
  const rows = await selectPayments(ledger, { ...scope, kind: scope.kind ?? "payment" })
    .select([
      "currency",
      sql<number>`sum(amount)`.as("amount"),
      sql<number>`count(DISTINCT receipt_id)`.as("receipt_count"),
    ])
    .where("voided_at", "is", null)
    .groupBy("currency")
    .execute();
  return {
    receiptCount: rows.reduce((count, row) => count + row.receipt_count, 0),
    amounts: sumMinorUnitsByCurrency(rows),
  };
}
