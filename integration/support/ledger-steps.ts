/** Short forms of the app's writes and reads on a device. Amounts are USD. */
import Decimal from "decimal.js";

import type { RecordType } from "@/lib/api/generated";
import type { CustomerInput } from "@/lib/db/customers";
import { createInvoice } from "@/lib/db/invoices";
import { listFailedItems } from "@/lib/db/outbox/outbox-items";
import type { PaymentInput } from "@/lib/db/receipts";
import { decodeAmount } from "@/lib/db/records/columns";
import { readRecords } from "@/lib/db/records/read-records";
import type { RecordData } from "@/lib/db/records/record-types";
import { addMonths } from "@/lib/ledger";
import { getValueOrThrow } from "@/lib/ledger/result";
import * as scenario from "@/testing/ledger-scenario";
import type { TestDevice } from "@/testing/test-device";

export async function addCustomer(
  { ledger }: TestDevice,
  fields: Partial<CustomerInput> = {},
): Promise<string> {
  return scenario.addCustomer(ledger, fields);
}

/** `financedAmount` in two installments, with no interest. */
export async function addSale(
  { ledger }: TestDevice,
  customerId: string,
  { financedAmount = "220", downPayment = "0" } = {},
): Promise<string> {
  const result = await createInvoice(ledger, {
    customerId,
    item: "Refrigerator",
    currency: "USD",
    price: new Decimal(financedAmount).plus(downPayment),
    downPayment: new Decimal(downPayment),
    interestPercent: new Decimal(0),
    monthCount: 2,
    firstDueDate: addMonths(ledger.getToday(), 2),
  });
  return getValueOrThrow(result).id;
}

export async function addPayment(
  { ledger }: TestDevice,
  invoiceId: string,
  amount: string,
  fields: Partial<PaymentInput> = {},
): Promise<string> {
  return scenario.addPayment(ledger, invoiceId, amount, fields);
}

export async function getRemainingAmount(
  { ledger }: TestDevice,
  invoiceId: string,
): Promise<string> {
  const row = await ledger.db
    .selectFrom("invoices")
    .select(["remaining_amount", "currency"])
    .where("id", "=", invoiceId)
    .executeTakeFirstOrThrow();
  return decodeAmount(row.remaining_amount, row.currency);
}

export function listRecords<Type extends RecordType>(
  { ledger }: TestDevice,
  type: Type,
): Promise<RecordData[Type][]> {
  return readRecords(ledger.db, type);
}

export async function listFailureCodes({ ledger }: TestDevice): Promise<string[]> {
  return (await listFailedItems(ledger)).map(({ rejection }) => rejection.code);
}
