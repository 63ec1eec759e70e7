import { buildInvoice, buildReceipt } from "@/testing/payloads";

import { findCorrection } from "./corrections";

const invoice = buildInvoice("customer-id");
const payment = { type: "receipt.create", payload: buildReceipt(invoice, "1100") };
const sale = { type: "invoice.create", payload: invoice };

test("a corrected overpayment keeps its receipt and gets the server's balance", () => {
  const rejection = { code: "overpayment", amount: "330", currency: "USD" };

  expect(findCorrection({ mutation: payment, rejection }).apply("110").payload).toMatchObject({
    id: payment.payload.id,
    number: "A-0001",
    payments: [{ amount: "110", balanceAfter: "220" }],
  });
});

test("a sale in the future is corrected through its sale date", () => {
  const correction = findCorrection({ mutation: sale, rejection: { code: "future_date" } });

  expect(correction.apply("2026-01-09").payload.saleDate).toBe("2026-01-09");
});

test.each([
  [
    "a payment on a settled invoice",
    payment,
    { code: "overpayment", amount: "0", currency: "USD" },
  ],
  ["a sale to a blocked customer", sale, { code: "customer_blocked" }],
])("offers no correction for %s", (_, mutation, rejection) => {
  expect(findCorrection({ mutation, rejection })).toBeUndefined();
});
