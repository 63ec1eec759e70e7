/** Conversions between the API's values and SQLite's. */
import type { Currency, Installment, Void } from "@/lib/api/generated";
import { convertFromMinorUnits, convertToMinorUnits, serializeDecimal } from "@/lib/ledger/money";
import { getPhoneSearchText } from "@/lib/ledger/phone";

import type { Flag, VoidColumns } from "../schema";

type Optional<Value> = Value | null | undefined;

/** The running total lets SQL derive the unpaid part of a row without a window function. */
type StoredInstallment = [dueDate: string, amount: number, runningTotal: number];

export function encodeFlag(value: boolean): Flag {
  return value ? 1 : 0;
}

/** The server varies the number of fractional digits, which would break ordering as text. */
export function encodeInstant(instant: string): string {
  if (instant[19] === "Z") return `${instant.slice(0, 19)}.000Z`;
  const hasMilliseconds = instant[19] === "." && instant[23] === "Z";
  return hasMilliseconds ? instant : new Date(instant).toISOString();
}

export function encodeOptionalInstant(instant: Optional<string>): string | null {
  return instant ? encodeInstant(instant) : null;
}

export function encodeOptionalAmount(amount: Optional<string>, currency: Currency): number | null {
  return amount ? convertToMinorUnits(amount, currency) : null;
}

export function decodeAmount(minorUnits: number, currency: Currency): string {
  return serializeDecimal(convertFromMinorUnits(minorUnits, currency));
}

export function decodeOptionalAmount(minorUnits: number | null, currency: Currency): string | null {
  return minorUnits === null ? null : decodeAmount(minorUnits, currency);
}

export function encodePhoneForSearch(phone: Optional<string>): string | null {
  return phone ? getPhoneSearchText(phone) : null;
}

export function encodeVoid(value: Optional<Void>): VoidColumns {
  return {
    voided_at: encodeOptionalInstant(value?.voidedAt),
    void_reason: value?.reason ?? null,
    void_device_code: value?.deviceCode ?? null,
  };
}

export function decodeVoid(row: VoidColumns): Void | null {
  return row.voided_at === null
    ? null
    : { voidedAt: row.voided_at, reason: row.void_reason, deviceCode: row.void_device_code };
}

export function encodeInstallments(installments: Installment[], currency: Currency): string {
  let runningTotal = 0;
  let minorUnits = 0;
  return JSON.stringify(
    installments.map(({ amount, dueDate }, index): StoredInstallment => {
      const isRepeated = amount === installments[index - 1]?.amount;
      if (!isRepeated) minorUnits = convertToMinorUnits(amount, currency);
      runningTotal += minorUnits;
      return [dueDate, minorUnits, runningTotal];
    }),
  );
}

/** Reads the column `invoices.installments`. */
export function decodeInstallments(json: string, currency: Currency): Installment[] {
  const rows: StoredInstallment[] = JSON.parse(json);
  let amount = "";
  return rows.map(([dueDate, minorUnits], index) => {
    const isRepeated = minorUnits === rows[index - 1]?.[1];
    if (!isRepeated) amount = decodeAmount(minorUnits, currency);
    return { amount, dueDate };
  });
}
