import Decimal from "decimal.js";
import { cancelInvoice, issueClearance, rescheduleInvoice } from "@/lib/db/invoices";
import { voidReceipt } from "@/lib/db/receipts";
import { createI18n } from "@/lib/i18n/instance";
import { getValueOrThrow } from "@/lib/ledger";
import { addShareholder, addSupplier } from "@/testing/book-scenario";
import { loadContent } from "@/testing/document-scenario";
import {
  addCustomer,
  addDebt,
  addEntry,
  addPayment,
  addSale,
  addTrustReceipt,
} from "@/testing/ledger-scenario";
import {
  createTestLedger,
  enqueueMutations,
  receiveRecords,
  TEST_NOW,
} from "@/testing/test-ledger";
import { loadDocument } from "./load-document";
import { renderText } from "./text";

let ledger;
let customerId;
let invoiceId;

beforeEach(async () => {
  ledger = await createTestLedger({
    shop: { name: "Al-Nour", phone: "+962790000101", address: "Amman", footer: "Thank you" },
  });
  customerId = await addCustomer(ledger, { phone: "0791234567", notes: "PRIVATE" });
  invoiceId = await addSale(ledger, customerId, { cost: new Decimal(777), notes: "PRIVATE" });
});

async function loadText(type, id, language = "en") {
  return renderText(await loadContent(ledger, { type, id }, language)).replace(/\p{Cf}/gu, "");
}

async function loadTableRows(source) {
  const { blocks } = await loadContent(ledger, source);
  return blocks.flatMap((block) =>
    block.type === "table" ? block.rows.map((row) => row.cells) : [],
  );
}

describe("receipt", () => {
  test("states the shop, the amount in words, the installments and what remains", async () => {
    const receiptId = await addPayment(ledger, invoiceId, 150, { note: "PRIVATE" });
    expect((await loadText("receipt", receiptId)).split("\n")).toEqual([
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
    const text = await loadText("receipt", await addPayment(ledger, invoiceId, 150), "ar");
    expect(text).toContain("سند قبض A-0002\n15 آذار 2026، 12:00");
    expect(text).toContain("150.00 دولار\nفقط مائة وخمسون دولاراً أمريكياً لا غير");
  });

  test.each(["receipt", "downPayment"])(
    "reprints a %s unchanged after later payments, a void and a reschedule",
    async (type) => {
      const earlierId = await addPayment(ledger, invoiceId, 50);
      const receiptId = await addPayment(ledger, invoiceId, 150);
      const id = type === "receipt" ? receiptId : invoiceId;
      const original = await loadText(type, id);

      getValueOrThrow(await voidReceipt(ledger, { id: earlierId, reason: "Mistake" }));
      await addPayment(ledger, invoiceId, 10);
      const plan = { mode: "replace", firstDueDate: "2026-06-01", monthCount: 4 };
      getValueOrThrow(await rescheduleInvoice(ledger, { id: invoiceId, plan, reason: "Agreed" }));

      expect(await loadText(type, id)).toBe(original);
    },
  );

  test("says that it is voided, without the reason", async () => {
    const id = await addPayment(ledger, invoiceId, 150);
    await voidReceipt(ledger, { id, reason: "PRIVATE" });
    const text = await loadText("receipt", id);
    expect(text).toContain("Voided: this receipt is no longer valid");
    expect(text).not.toContain("PRIVATE");
  });

  test("lists each part of a spread payment, without a debt's note", async () => {
    await addDebt(ledger, { customerId, amount: "20", dueDate: "2026-01-05", note: "PRIVATE" });
    const target = { type: "customer", id: customerId, currency: "USD" };
    const text = await loadText("receipt", await addPayment(ledger, invoiceId, 350, { target }));
    expect(text).toContain("Details: Debt\nAmount: 20.00 USD\nRemaining: 0.00 USD");
    expect(text).toContain("Installments: 1 to 3 of 10\nAmount: 330.00 USD");
    expect(text).toContain("Remaining on the above: 770.00 USD");
    expect(text).not.toContain("PRIVATE");
  });

  test("does not call a debtor who is no customer a customer", async () => {
    const id = await addDebt(ledger, { partyName: "Ali" });
    const receiptId = await addPayment(ledger, id, 20, { target: { type: "debt", id } });
    expect(await loadText("receipt", receiptId)).toContain("Name: Ali\nDetails: Debt");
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
      "receipt",
      await addPayment(ledger, invoiceId, 40, { kind: "discount" }),
    );
    expect(text).toContain("Discount note A-0002");
    expect(text).not.toContain("Method");
  });
});

describe("invoice", () => {
  test("shows each installment's standing", async () => {
    await addPayment(ledger, invoiceId, 150);
    expect((await loadTableRows({ type: "invoice", id: invoiceId })).slice(0, 3)).toEqual([
      ["1", "10 Feb 2026", "110.00", "Paid"],
      ["2", "10 Mar 2026", "110.00", "Overdue · 70.00 left"],
      ["3", "10 Apr 2026", "110.00", ""],
    ]);
  });

  test("dates its overdue installments when nothing is paid", async () => {
    expect(await loadText("invoice", invoiceId)).toContain(
      "As of 15 Mar 2026\nRemaining: 1,100.00 USD",
    );
  });

  test("says when its schedule was replaced, without the reason", async () => {
    const plan = { mode: "postpone", monthCount: 2 };
    getValueOrThrow(await rescheduleInvoice(ledger, { id: invoiceId, plan, reason: "PRIVATE" }));
    const text = await loadText("invoice", invoiceId);
    expect(text).toContain("This schedule replaced the previous one on 15 Mar 2026.");
    expect(text).not.toContain("PRIVATE");
  });

  test("holds neither the cost nor the notes", async () => {
    const content = await loadContent(ledger, { type: "invoice", id: invoiceId });
    expect(JSON.stringify(content)).not.toMatch(/777|PRIVATE/);
  });

  test("does not call written-off installments paid", async () => {
    await addPayment(ledger, invoiceId, 100);
    await addPayment(ledger, invoiceId, 1000, { kind: "write_off", note: "Left the country" });
    const text = await loadText("invoice", invoiceId);
    expect(text).toContain("1 · 10 Feb 2026: 110.00");
    expect(text).toContain("Paid: 100.00 USD\nClosed: 1,000.00 USD\nRemaining: 0.00 USD");
  });

  test("says that it is cancelled, with the refund", async () => {
    await addPayment(ledger, invoiceId, 100);
    await cancelInvoice(ledger, { id: invoiceId, reason: "Returned", refund: new Decimal(250) });
    const text = await loadText("invoice", invoiceId);
    expect(text).toContain("This invoice was cancelled on 15 Mar 2026");
    expect(text).toContain("Refunded: 250.00 USD\nRemaining: 0.00 USD");
  });
});

describe("clearance", () => {
  function receiveClearance(fields = {}) {
    const data = {
      id: ledger.createId(),
      invoiceId,
      number: 7,
      date: "2026-03-15",
      createdAt: TEST_NOW,
    };
    return receiveRecords(ledger, [{ type: "clearance", data: { ...data, ...fields } }]);
  }

  test("cannot be printed before the server has numbered it", async () => {
    await addPayment(ledger, invoiceId, 1100);
    getValueOrThrow(await issueClearance(ledger, invoiceId));
    expect(
      await loadDocument(ledger, createI18n("en"), { type: "clearance", id: invoiceId }),
    ).toEqual({
      ok: false,
      error: { code: "clearance_pending" },
    });
  });

  test("certifies a settled invoice under its number", async () => {
    await addPayment(ledger, invoiceId, 1100);
    await receiveClearance();
    const text = await loadText("clearance", invoiceId);
    expect(text).toContain("Clearance certificate No. 7");
    expect(text).toContain("Al-Nour certifies that Sami K. has settled invoice A-0001 in full");
  });

  test("states the discount that was not paid", async () => {
    await addPayment(ledger, invoiceId, 100, { kind: "discount" });
    await addPayment(ledger, invoiceId, 1000);
    await receiveClearance();
    expect(await loadText("clearance", invoiceId)).toContain(
      "Total with down payment: 1,300.00 USD\nDiscount: 100.00 USD",
    );
  });

  test("says that its invoice was cancelled", async () => {
    await addPayment(ledger, invoiceId, 1100);
    await receiveClearance();
    await cancelInvoice(ledger, { id: invoiceId, reason: "Returned", refund: new Decimal(1300) });
    expect(await loadText("clearance", invoiceId)).toContain(
      "This invoice was cancelled on 15 Mar 2026",
    );
  });

  test("certifies nothing once it is revoked", async () => {
    await receiveClearance({ revokedAt: TEST_NOW });
    const text = await loadText("clearance", invoiceId);
    expect(text).toContain("Revoked: this certificate is no longer valid");
    expect(text).not.toContain("certifies");
  });
});

describe("statement", () => {
  test("keeps a customer's running balance per currency and skips voided payments", async () => {
    await addDebt(ledger, { customerId, currency: "JOD", amount: "5.25", note: "PRIVATE" });
    await voidReceipt(ledger, { id: await addPayment(ledger, invoiceId, 30), reason: "Mistake" });
    await addPayment(ledger, invoiceId, 150);
    expect(await loadTableRows({ type: "customerStatement", id: customerId })).toEqual([
      ["1 Jan 2026", "Debt", "5.250", "", "5.250"],
      ["10 Jan 2026", "Sale · A-0001 · Samsung fridge", "1,300.00", "", "1,300.00"],
      ["10 Jan 2026", "Down payment · A-0001", "", "200.00", "1,100.00"],
      ["15 Mar 2026", "Voided · Payment · A-0002 · 30.00", "", "", "1,100.00"],
      ["15 Mar 2026", "Payment · A-0003", "", "150.00", "950.00"],
    ]);
  });

  test("ends a voided line of a message with its amount", async () => {
    await voidReceipt(ledger, { id: await addPayment(ledger, invoiceId, 30), reason: "Mistake" });
    expect(await loadText("customerStatement", customerId)).toContain("A-0002 · 30.00\n");
  });

  test("names the period of a share of profit", async () => {
    const partyId = await addShareholder(ledger, "Nabil", 20);
    const period = { periodStart: "2026-02-01", periodEnd: "2026-02-28" };
    await addEntry(ledger, { kind: "profit_distribution", amount: "50", partyId, ...period });
    expect(await loadTableRows({ type: "partyStatement", id: partyId })).toEqual([
      ["15 Mar 2026", "Share of profit · February 2026", "50.00", "", "50.00"],
    ]);
  });

  test("does not total a supplier's opening balance as purchases", async () => {
    const partyId = await addSupplier(ledger);
    const entry = { kind: "supplier_purchase", amount: "900", isOpeningBalance: true };
    await addEntry(ledger, { ...entry, partyId });
    expect(await loadText("partyStatement", partyId)).toContain(
      "Billed: 900.00 USD\nPaid: 0.00 USD\nBalance: 900.00 USD",
    );
  });

  test("brings the earlier balance forward into a date range", async () => {
    await addPayment(ledger, invoiceId, 150);
    const range = { startDate: "2026-03-01", endDate: "2026-03-31" };
    const content = await loadContent(ledger, { type: "customerStatement", id: customerId, range });
    expect(renderText(content)).toContain(
      "Brought forward: 1,100.00 USD\nCharged: 0.00 USD\nCredited: 150.00 USD\nBalance: 950.00 USD",
    );
  });

  test.each([
    ["supplier", ["supplier_purchase", "supplier_purchase", "supplier_payment"]],
    ["shareholder", ["shareholder_contribution", "profit_distribution", "shareholder_withdrawal"]],
  ])("keeps a %s's running balance", async (kind, entryKinds) => {
    const id = ledger.createId();
    await enqueueMutations(ledger, {
      type: "party.create",
      payload: { id, kind, name: "Al-Amal" },
    });
    for (const [index, amount] of ["900", "50", "1000"].entries()) {
      await addEntry(ledger, { kind: entryKinds[index], amount, partyId: id });
    }
    const rows = await loadTableRows({ type: "partyStatement", id });
    expect(rows.map((cells) => cells.slice(2))).toEqual([
      ["900.00", "", "900.00"],
      ["50.00", "", "950.00"],
      ["", "1,000.00", "-50.00"],
    ]);
  });
});

test("a trust receipt names the depositor and the purpose", async () => {
  const id = await addTrustReceipt(ledger, { amount: "5.25", currency: "JOD" });
  expect(await loadText("trustReceipt", id)).toContain(
    "5.250 JOD\nFive Jordanian dinars and two hundred fifty fils only\n\nDepositor: Abu Ali\nPurpose: Deposit",
  );
});

test("a trust receipt that is an opening balance states no method", async () => {
  const id = await addTrustReceipt(ledger, { amount: "5", isOpeningBalance: true });
  expect(await loadText("trustReceipt", id)).not.toContain("Method");
});
