import type Decimal from "decimal.js";
import { type RawBuilder, sql } from "kysely";

import type { PaymentMethod } from "@/lib/api/generated";
import {
  convertFromMinorUnits,
  createFailure,
  createSuccess,
  type Currency,
  type CurrencyTotals,
  findFieldError,
  type LedgerResult,
  serializeDecimal,
  sumMinorUnitsByCurrency,
  validatePastDate,
  validatePositiveAmount,
  validateRequiredText,
} from "@/lib/ledger";

import type { Ledger } from "./ledger";
import { buildCounts, buildSearchCondition, NO_LIMIT } from "./select";
import { type VoidInput, voidRecord } from "./void-record";
import {
  enqueueUnlessInvalid,
  normalizeOptionalPhone,
  validateOptionalPhone,
  writeAsMerchant,
} from "./write-rules";

export type TrustReceiptFilter = "held" | "returned" | "all";

export interface TrustReceiptListOptions {
  id?: string;
  filter?: TrustReceiptFilter;
  search?: string;
  limit?: number;
}

export interface TrustReceiptSummary {
  id: string;
  number: string;
  depositor: string;
  purpose: string;
  currency: Currency;
  amount: Decimal;
  date: string;
  status: "held" | "returned" | "void";
  returnDate?: string;
  voidReason?: string;
}

export interface TrustTotals {
  counts: Record<TrustReceiptFilter, number>;
  heldAmounts: CurrencyTotals;
}

export interface TrustReceiptInput {
  depositor: string;
  phone?: string;
  purpose: string;
  currency: Currency;
  amount: Decimal;
  /** Cash by default. */
  method?: PaymentMethod;
  /** Today by default. */
  date?: string;
  isOpeningBalance?: boolean;
}

export interface TrustReturnInput {
  id: string;
  method: PaymentMethod;
  date: string;
}

const FILTER_CONDITIONS: Record<TrustReceiptFilter, RawBuilder<boolean>> = {
  held: sql`(voided_at IS NULL AND return_date IS NULL)`,
  returned: sql`(voided_at IS NULL AND return_date IS NOT NULL)`,
  all: sql`TRUE`,
};

/** Newest first. */
export async function listTrustReceipts(
  { db }: Ledger,
  { id, filter = "all", search, limit = NO_LIMIT }: TrustReceiptListOptions = {},
): Promise<TrustReceiptSummary[]> {
  const query = db
    .selectFrom("trust_receipts")
    .selectAll()
    .where(FILTER_CONDITIONS[filter])
    .where(buildSearchCondition(search, ["search_text"]))
    .orderBy(sql`date DESC, created_at DESC`)
    .limit(limit);
  const rows = await (id === undefined ? query : query.where("id", "=", id)).execute();
  return rows.map((row) => ({
    id: row.id,
    number: row.number,
    depositor: row.depositor,
    purpose: row.purpose,
    currency: row.currency,
    amount: convertFromMinorUnits(row.amount, row.currency),
    date: row.date,
    status: row.voided_at ? "void" : row.return_date ? "returned" : "held",
    returnDate: row.return_date ?? undefined,
    voidReason: row.void_reason ?? undefined,
  }));
}

export async function getTrustReceipt(
  ledger: Ledger,
  id: string,
): Promise<TrustReceiptSummary | null> {
  return (await listTrustReceipts(ledger, { id }))[0] ?? null;
}

export async function getTrustTotals({ db }: Ledger): Promise<TrustTotals> {
  const receipts = db.selectFrom("trust_receipts");
  const heldRows = await receipts
    .select(["currency", sql<number>`sum(amount)`.as("amount")])
    .where(FILTER_CONDITIONS.held)
    .groupBy("currency")
    .execute();
  return {
    counts: await receipts.select(buildCounts(FILTER_CONDITIONS)).executeTakeFirstOrThrow(),
    heldAmounts: sumMinorUnitsByCurrency(heldRows),
  };
}

export function createTrustReceipt(
  ledger: Ledger,
  input: TrustReceiptInput,
): Promise<LedgerResult<{ id: string }>> {
  return writeAsMerchant(ledger, async (writer) => {
    const { currency, method = "cash", date = writer.getToday(), isOpeningBalance = false } = input;
    const error = findFieldError({
      depositor: validateRequiredText(input.depositor),
      phone: validateOptionalPhone(input.phone),
      amount: validatePositiveAmount(input.amount, currency),
      purpose: validateRequiredText(input.purpose),
      date: validatePastDate(date, writer.getToday()),
    });
    if (error) return createFailure(error);
    const payload = {
      id: writer.createId(),
      number: await writer.takeNumber("trust_receipt"),
      depositor: input.depositor.trim(),
      phone: normalizeOptionalPhone(input.phone),
      purpose: input.purpose.trim(),
      amount: serializeDecimal(input.amount),
      ...{ currency, method, date, isOpeningBalance },
    };
    await writer.enqueue({ type: "trust_receipt.create", payload });
    return createSuccess({ id: payload.id });
  });
}

export function returnTrustReceipt(
  ledger: Ledger,
  { id, method, date }: TrustReturnInput,
): Promise<LedgerResult<void>> {
  return writeAsMerchant(ledger, async (writer) => {
    const receipt = await getTrustReceipt(writer, id);
    if (!receipt) return createFailure({ code: "not_found" });
    if (receipt.status === "void") return createFailure({ code: "record_voided" });
    if (receipt.status === "returned") return createFailure({ code: "already_returned" });
    const error = findFieldError({ date: validatePastDate(date, writer.getToday(), receipt.date) });
    return enqueueUnlessInvalid(writer, error, {
      type: "trust_receipt.return",
      payload: { id, method, date },
    });
  });
}

export function voidTrustReceipt(ledger: Ledger, input: VoidInput): Promise<LedgerResult<void>> {
  return voidRecord(ledger, "trust_receipt", input);
}
