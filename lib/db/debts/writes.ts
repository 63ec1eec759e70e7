import type Decimal from "decimal.js";

import {
  createFailure,
  createSuccess,
  type Currency,
  findFieldError,
  type LedgerError,
  type LedgerResult,
  serializeDecimal,
  trimOptionalText,
  validateDate,
  validateLongText,
  validatePastDate,
  validatePositiveAmount,
  validateRequiredText,
} from "@/lib/ledger";

import type { Ledger } from "../ledger";
import { readRecord } from "../records/read-records";
import { type VoidInput, voidRecord } from "../void-record";
import {
  enqueueUnlessInvalid,
  normalizeOptionalPhone,
  normalizeOptionalText,
  pickChangedFields,
  validateOptionalPhone,
  writeAsMerchant,
} from "../write-rules";
import { getDebt } from "./list";

export interface DebtInput {
  /** With a customer, `partyName` and `partyPhone` are ignored. */
  customerId?: string;
  partyName?: string;
  partyPhone?: string;
  currency: Currency;
  amount: Decimal;
  /** Today by default. */
  date?: string;
  dueDate?: string;
  note?: string;
}

/** An absent field stays as it is; `null` or blank text clears it. */
export interface DebtChanges {
  id: string;
  dueDate?: string | null;
  note?: string | null;
}

async function validateDebtor(
  { db }: Ledger,
  { customerId, partyName = "", partyPhone }: DebtInput,
): Promise<LedgerError | undefined> {
  if (customerId) {
    const customer = await readRecord(db, "customer", customerId);
    return customer ? undefined : { code: "not_found", field: "customerId" };
  }
  return findFieldError({
    partyName: validateRequiredText(partyName),
    partyPhone: validateOptionalPhone(partyPhone),
  });
}

function validateDetails(
  { dueDate, note }: Omit<DebtChanges, "id">,
  date: string,
): LedgerError | undefined {
  return findFieldError({
    dueDate: dueDate ? validateDate(dueDate, date) : undefined,
    note: validateLongText(note),
  });
}

export function createDebt(
  ledger: Ledger,
  input: DebtInput,
): Promise<LedgerResult<{ id: string }>> {
  return writeAsMerchant(ledger, async (writer) => {
    const { customerId, currency, amount, date = writer.getToday() } = input;
    const error =
      (await validateDebtor(writer, input)) ??
      findFieldError({
        amount: validatePositiveAmount(amount, currency),
        date: validatePastDate(date, writer.getToday()),
      }) ??
      validateDetails(input, date);
    if (error) return createFailure(error);

    const debtor = customerId
      ? { customerId }
      : {
          partyName: trimOptionalText(input.partyName),
          partyPhone: normalizeOptionalPhone(input.partyPhone),
        };
    const payload = {
      ...debtor,
      id: writer.createId(),
      currency,
      amount: serializeDecimal(amount),
      date,
      dueDate: trimOptionalText(input.dueDate),
      note: trimOptionalText(input.note),
    };
    await writer.enqueue({ type: "debt.create", payload });
    return createSuccess({ id: payload.id });
  });
}

export function updateDebt(
  ledger: Ledger,
  { id, dueDate, note }: DebtChanges,
): Promise<LedgerResult<void>> {
  return writeAsMerchant(ledger, async (writer) => {
    const debt = await readRecord(writer.db, "debt", id);
    if (!debt) return createFailure({ code: "not_found" });
    const fields = pickChangedFields(
      { dueDate: normalizeOptionalText(dueDate), note: normalizeOptionalText(note) },
      debt,
    );
    if (Object.keys(fields).length === 0) return createSuccess(undefined);
    return enqueueUnlessInvalid(writer, validateDetails(fields, debt.date), {
      type: "debt.update",
      payload: { id, ...fields },
    });
  });
}

/** Fails while the debt has a payment that is not void. */
export function voidDebt(ledger: Ledger, input: VoidInput): Promise<LedgerResult<void>> {
  return voidRecord(
    ledger,
    "debt",
    input,
    async (writer) => (await getDebt(writer, input.id))?.paidAmount.gt(0) === true,
  );
}
