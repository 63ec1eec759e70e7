/** Short forms of the validated writes, which throw when a write is rejected. */
import Decimal from "decimal.js";

import type { NewDebt, NewLedgerEntry, NewTrustReceipt } from "@/lib/api/generated";
import { createCustomer, type CustomerInput } from "@/lib/db/customers";
import { createInvoice, type SaleInput } from "@/lib/db/invoices";
import type { Ledger } from "@/lib/db/ledger";
import { createParty } from "@/lib/db/parties";
import { type PaymentInput, recordPayment } from "@/lib/db/receipts";
import { createRepresentative } from "@/lib/db/representatives";
import { getValueOrThrow } from "@/lib/ledger";

import { enqueueMutations } from "./test-ledger";

type SaleFields = Partial<Omit<SaleInput, "monthlyAmount">>;

export async function addCustomer(
  ledger: Ledger,
  fields: Partial<CustomerInput> = {},
): Promise<string> {
  return getValueOrThrow(await createCustomer(ledger, { name: "Sami K.", ...fields })).id;
}

export async function addRepresentative(
  ledger: Ledger,
  name = "Ahmad",
  phone = "0790000102",
): Promise<string> {
  return getValueOrThrow(await createRepresentative(ledger, { name, phone })).id;
}

export async function addSupplier(ledger: Ledger, name = "Petra"): Promise<string> {
  return getValueOrThrow(await createParty(ledger, { kind: "supplier", name })).id;
}

export async function addShareholder(
  ledger: Ledger,
  name: string,
  percent: Decimal.Value,
): Promise<string> {
  const sharePercent = new Decimal(percent);
  return getValueOrThrow(await createParty(ledger, { kind: "shareholder", name, sharePercent })).id;
}

/** 1,200 USD with 200 down and 10% interest: ten installments of 110 from 10 February 2026. */
export function buildSale(customerId: string, fields: SaleFields = {}): SaleInput {
  return {
    customerId,
    item: "Samsung fridge",
    currency: "USD",
    price: new Decimal(1200),
    downPayment: new Decimal(200),
    interestPercent: new Decimal(10),
    saleDate: "2026-01-10",
    firstDueDate: "2026-02-10",
    ...fields,
    monthCount: fields.monthCount ?? 10,
  };
}

export async function addSale(
  ledger: Ledger,
  customerId: string,
  fields: SaleFields = {},
): Promise<string> {
  return getValueOrThrow(await createInvoice(ledger, buildSale(customerId, fields))).id;
}

export async function addPayment(
  ledger: Ledger,
  invoiceId: string,
  amount: Decimal.Value,
  fields: Partial<PaymentInput> = {},
): Promise<string> {
  const input: PaymentInput = {
    target: { type: "invoice", id: invoiceId },
    amount: new Decimal(amount),
    ...fields,
  };
  return getValueOrThrow(await recordPayment(ledger, input)).id;
}

export async function addDebt(ledger: Ledger, fields: Partial<NewDebt>): Promise<string> {
  const id = ledger.createId();
  await enqueueMutations(ledger, {
    type: "debt.create",
    payload: { id, currency: "USD", amount: "50", date: "2026-01-01", ...fields },
  });
  return id;
}

function buildMovementFields(ledger: Ledger) {
  return {
    id: ledger.createId(),
    currency: "USD",
    method: "cash",
    date: ledger.getToday(),
    isOpeningBalance: false,
  } as const;
}

export async function addEntry(
  ledger: Ledger,
  fields: Pick<NewLedgerEntry, "kind" | "amount"> & Partial<NewLedgerEntry>,
): Promise<string> {
  const entry = { ...buildMovementFields(ledger), ...fields };
  await enqueueMutations(ledger, { type: "ledger_entry.create", payload: { entries: [entry] } });
  return entry.id;
}

export async function addTrustReceipt(
  ledger: Ledger,
  fields: Pick<NewTrustReceipt, "amount"> & Partial<NewTrustReceipt>,
): Promise<string> {
  const payload = {
    ...buildMovementFields(ledger),
    number: "A-0001",
    depositor: "Abu Ali",
    purpose: "Deposit",
    ...fields,
  };
  await enqueueMutations(ledger, { type: "trust_receipt.create", payload });
  return payload.id;
}

/** Decimals become strings and absent properties disappear, so that literals can be compared. */
export function toPlain(value: unknown): unknown {
  return JSON.parse(JSON.stringify(value));
}
