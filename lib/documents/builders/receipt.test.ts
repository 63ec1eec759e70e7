import { rescheduleInvoice } from "@/lib/db/invoices";
import { voidReceipt } from "@/lib/db/receipts";
import { createI18n } from "@/lib/i18n/instance";
import { getValueOrThrow } from "@/lib/ledger";
import { createDocumentShop, loadText } from "@/testing/document-scenario";
import { addDebt, addPayment, addSale } from "@/testing/ledger-scenario";
import { loadDocument } from "../load-document";

let ledger;
let customerId;
let invoiceId;

beforeEach(async () => {
  ({ ledger, customerId, invoiceId } = await createDocumentShop());
});

test("states the shop, the amount in words, the installments and what remains", async () => {
  const receiptId = await addPayment(ledger, invoiceId, 150, { note: "PRIVATE" });
  expect((await loadText(ledger, "receipt", receiptId)).split("\n")).toEqual([
    "Al-Nour",
    "Receipt A-0002",
    "15 Mar 2026, 12:00",
    "",
    "150.00 USD",
    "One hundred fifty US dollars only",
    "",
    "Customer: Sami K.",
    "Invoice: A-0001 · Samsung fridge",
    "Installments: 1 and 2 of 10",
    "Method: Cash",
    "",
    "Remaining: 950.00 USD",
    "Next due: 10 Mar 2026",
    "",
    "Thank you",
    "Amman",
    "079 000 0101",
    "This is not a tax invoice.",
  ]);
});

test("is written in Arabic with Latin digits and Levantine months", async () => {
  const text = await loadText(ledger, "receipt", await addPayment(ledger, invoiceId, 150), "ar");
  expect(text).toContain("سند قبض A-0002\n15 آذار 2026، 12:00");
  expect(text).toContain("150.00 دولار\nفقط مائة وخمسون دولاراً أمريكياً لا غير");
});

test.each(["receipt", "downPayment"])(
  "reprints a %s unchanged after later payments, a void and a reschedule",
  async (type) => {
    const earlierId = await addPayment(ledger, invoiceId, 50);
    const receiptId = await addPayment(ledger, invoiceId, 150);
    const id = type === "receipt" ? receiptId : invoiceId;
    const original = await loadText(ledger, type, id);

    getValueOrThrow(await voidReceipt(ledger, { id: earlierId, reason: "Mistake" }));
    await addPayment(ledger, invoiceId, 10);
    const plan = { mode: "replace", firstDueDate: "2026-06-01", monthCount: 4 };
    getValueOrThrow(await rescheduleInvoice(ledger, { id: invoiceId, plan, reason: "Agreed" }));

    expect(await loadText(ledger, type, id)).toBe(original);
  },
);

test("says that it is voided, without the reason", async () => {
  const id = await addPayment(ledger, invoiceId, 150);
  await voidReceipt(ledger, { id, reason: "PRIVATE" });
  const text = await loadText(ledger, "receipt", id);
  expect(text).toContain("Voided: this receipt is no longer valid");
  expect(text).not.toContain("PRIVATE");
});

test("lists each part of a spread payment, without a debt's note", async () => {
  await addDebt(ledger, { customerId, amount: "20", dueDate: "2026-01-05", note: "PRIVATE" });
  const target = { type: "customer", id: customerId, currency: "USD" };
  const text = await loadText(
    ledger,
    "receipt",
    await addPayment(ledger, invoiceId, 350, { target }),
  );
  expect(text).toContain("Details: Debt\nAmount: 20.00 USD\nRemaining: 0.00 USD");
  expect(text).toContain("Installments: 1 to 3 of 10\nAmount: 330.00 USD");
  expect(text).toContain("Remaining on the above: 770.00 USD");
  expect(text).not.toContain("PRIVATE");
});

test("does not call a debtor who is no customer a customer", async () => {
  const id = await addDebt(ledger, { partyName: "Ali" });
  const receiptId = await addPayment(ledger, id, 20, { target: { type: "debt", id } });
  expect(await loadText(ledger, "receipt", receiptId)).toContain("Name: Ali\nDetails: Debt");
});

test("does not exist for an existing contract's down payment", async () => {
  const id = await addSale(ledger, customerId, { isExistingContract: true });
  expect(await loadDocument(ledger, createI18n("en"), { type: "downPayment", id })).toEqual({
    ok: false,
    error: { code: "not_found" },
  });
});

test("does not present a discount as money received", async () => {
  const text = await loadText(
    ledger,
    "receipt",
    await addPayment(ledger, invoiceId, 40, { kind: "discount" }),
  );
  expect(text).toContain("Discount note A-0002");
  expect(text).not.toContain("Method");
});
