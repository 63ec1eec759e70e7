import type Decimal from "decimal.js";

import type { NewLedgerEntry, PaymentMethod } from "@/lib/api/generated";
import {
  createFailure,
  createSuccess,
  type Currency,
  type DateRange,
  ENTRY_RULES,
  type EntryKind,
  findFieldError,
  type LedgerError,
  type LedgerResult,
  serializeDecimal,
  trimOptionalText,
  validateDate,
  validatePastDate,
  validatePositiveAmount,
  validateShortText,
} from "@/lib/ledger";

import type { Ledger } from "../ledger";
import { readRecord } from "../records/read-records";
import { validateRepId } from "../representatives";
import { type VoidInput, voidRecord } from "../void-record";
import { writeAsMerchant } from "../write-rules";

/** A field that `kind` does not have is ignored. */
export interface EntryInput {
  kind: EntryKind;
  currency: Currency;
  amount: Decimal;
  /** Cash by default. */
  method?: PaymentMethod;
  /** Today by default. */
  date?: string;
  isOpeningBalance?: boolean;
  partyId?: string;
  repId?: string;
  note?: string;
  /** Required for a profit distribution. */
  period?: DateRange;
}

async function validateAccount(
  ledger: Ledger,
  { kind, partyId = "", repId }: EntryInput,
): Promise<LedgerError | undefined> {
  const { book } = ENTRY_RULES[kind];
  if (book === "handover") {
    const options = { includeRemoved: true };
    return findFieldError({
      repId: repId ? await validateRepId(ledger, repId, options) : { code: "required" },
    });
  }
  if (book !== "supplier" && book !== "shareholder") return undefined;
  const party = await readRecord(ledger.db, "party", partyId);
  return party?.kind === book ? undefined : { code: "not_found", field: "partyId" };
}

function validatePeriod({ startDate, endDate }: Partial<DateRange> = {}): LedgerError | undefined {
  return findFieldError({
    startDate: validateDate(startDate ?? ""),
    endDate: validateDate(endDate ?? "", startDate),
  });
}

/** Validates `input` and converts it to its wire form. */
export async function buildEntry(
  ledger: Ledger,
  input: EntryInput,
): Promise<LedgerResult<NewLedgerEntry>> {
  const { kind, currency, amount, date = ledger.getToday() } = input;
  const { book, hasMethod, canBeOpeningBalance = false } = ENTRY_RULES[kind];
  const isDistribution = kind === "profit_distribution";
  const error =
    findFieldError({
      amount: validatePositiveAmount(amount, currency),
      date: validatePastDate(date, ledger.getToday()),
      note: validateShortText(input.note),
    }) ??
    (isDistribution ? validatePeriod(input.period) : undefined) ??
    (await validateAccount(ledger, input));
  if (error) return createFailure(error);

  const period = isDistribution ? input.period : undefined;
  return createSuccess({
    id: ledger.createId(),
    kind,
    currency,
    amount: serializeDecimal(amount),
    method: (hasMethod && input.method) || "cash",
    date,
    isOpeningBalance: canBeOpeningBalance && input.isOpeningBalance === true,
    partyId: book === "supplier" || book === "shareholder" ? input.partyId : undefined,
    repId: book === "handover" ? input.repId : undefined,
    note: trimOptionalText(input.note),
    periodStart: period?.startDate,
    periodEnd: period?.endDate,
  });
}

export function createEntry(
  ledger: Ledger,
  input: EntryInput,
): Promise<LedgerResult<{ id: string }>> {
  return writeAsMerchant(ledger, async (writer) => {
    const entry = await buildEntry(writer, input);
    if (!entry.ok) return entry;
    await writer.enqueue({ type: "ledger_entry.create", payload: { entries: [entry.value] } });
    return createSuccess({ id: entry.value.id });
  });
}

/** The numbers of the invoices that take their cost from a purchase, which then cannot be voided. */
export async function listCostingInvoiceNumbers(
  { db }: Ledger,
  purchaseId: string,
): Promise<string[]> {
  const rows = await db
    .selectFrom("invoices")
    .select("number")
    .where("purchase_id", "=", purchaseId)
    .where("status", "!=", "cancelled")
    .orderBy("created_at")
    .execute();
  return rows.map(({ number }) => number);
}

export function voidEntry(ledger: Ledger, input: VoidInput): Promise<LedgerResult<void>> {
  return voidRecord(
    ledger,
    "ledger_entry",
    input,
    async (writer) => (await listCostingInvoiceNumbers(writer, input.id)).length > 0,
  );
}
