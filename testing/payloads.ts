/** Valid payloads for tests that write mutations directly. */
import Decimal from "decimal.js";
import { v7 as createUuidV7 } from "uuid";

import type { NewCustomer, NewInvoice, NewReceipt } from "@/lib/api/generated";

export function buildCustomer(fields: Partial<NewCustomer> = {}): NewCustomer {
  return { id: createUuidV7(), name: "Sami K.", ...fields };
}

/** 330 USD in three installments of 110, with no down payment. */
export function buildInvoice(customerId: string, fields: Partial<NewInvoice> = {}): NewInvoice {
  return {
    id: createUuidV7(),
    number: "A-0001",
    customerId,
    item: "Refrigerator",
    currency: "USD",
    price: "300",
    downPayment: "0",
    downPaymentMethod: "cash",
    interestPercent: "10",
    totalAmount: "330",
    saleDate: "2026-01-10",
    installments: [
      { amount: "110", dueDate: "2026-02-10" },
      { amount: "110", dueDate: "2026-03-10" },
      { amount: "110", dueDate: "2026-04-10" },
    ],
    isExistingContract: false,
    ...fields,
  };
}

/** A cash payment of `amount` on an invoice that has `remainingAmount` left before it. */
export function buildReceipt(
  invoice: Pick<NewInvoice, "id" | "customerId" | "currency" | "totalAmount">,
  amount: string,
  fields: Partial<NewReceipt> = {},
  remainingAmount: string = invoice.totalAmount,
): NewReceipt {
  const balanceAfter = Decimal.max(new Decimal(remainingAmount).minus(amount), 0).toFixed();
  return {
    id: createUuidV7(),
    number: "A-0001",
    customerId: invoice.customerId,
    kind: "payment",
    currency: invoice.currency,
    method: "cash",
    date: "2026-03-01",
    payments: [
      { targetType: "invoice", targetId: invoice.id, amount, balanceAfter, scheduleVersion: 0 },
    ],
    ...fields,
  };
}
