import { voidReceipt } from "@/lib/db/receipts";
import {
  createDocumentShop,
  loadContent,
  loadTableRows,
  loadText,
} from "@/testing/document-scenario";
import {
  addDebt,
  addEntry,
  addPayment,
  addShareholder,
  addSupplier,
} from "@/testing/ledger-scenario";
import { enqueueMutations } from "@/testing/test-ledger";
import { renderText } from "../text";

let ledger;
let customerId;
let invoiceId;

beforeEach(async () => {
  ({ ledger, customerId, invoiceId } = await createDocumentShop());
});

test("keeps a customer's running balance per currency and skips voided payments", async () => {
  await addDebt(ledger, { customerId, currency: "JOD", amount: "5.25", note: "PRIVATE" });
  await voidReceipt(ledger, { id: await addPayment(ledger, invoiceId, 30), reason: "Mistake" });
  await addPayment(ledger, invoiceId, 150);
  expect(await loadTableRows(ledger, { type: "customerStatement", id: customerId })).toEqual([
    ["1 Jan 2026", "Debt", "5.250", "", "5.250"],
    ["10 Jan 2026", "Sale · A-0001 · Samsung fridge", "1,300.00", "", "1,300.00"],
    ["10 Jan 2026", "Down payment · A-0001", "", "200.00", "1,100.00"],
    ["15 Mar 2026", "Voided · Payment · A-0002 · 30.00", "", "", "1,100.00"],
    ["15 Mar 2026", "Payment · A-0003", "", "150.00", "950.00"],
  ]);
});

test("ends a voided line of a message with its amount", async () => {
  await voidReceipt(ledger, { id: await addPayment(ledger, invoiceId, 30), reason: "Mistake" });
  expect(await loadText(ledger, "customerStatement", customerId)).toContain("A-0002 · 30.00\n");
});

test("names the period of a share of profit", async () => {
  const partyId = await addShareholder(ledger, "Nabil", 20);
  const period = { periodStart: "2026-02-01", periodEnd: "2026-02-28" };
  await addEntry(ledger, { kind: "profit_distribution", amount: "50", partyId, ...period });
  expect(await loadTableRows(ledger, { type: "partyStatement", id: partyId })).toEqual([
    ["15 Mar 2026", "Share of profit · February 2026", "50.00", "", "50.00"],
  ]);
});

test("does not total a supplier's opening balance as purchases", async () => {
  const partyId = await addSupplier(ledger);
  const entry = { kind: "supplier_purchase", amount: "900", isOpeningBalance: true };
  await addEntry(ledger, { ...entry, partyId });
  expect(await loadText(ledger, "partyStatement", partyId)).toContain(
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
  const rows = await loadTableRows(ledger, { type: "partyStatement", id });
  expect(rows.map((cells) => cells.slice(2))).toEqual([
    ["900.00", "", "900.00"],
    ["50.00", "", "950.00"],
    ["", "1,000.00", "-50.00"],
  ]);
});

test("forbids a line break inside a number on a page", async () => {
  const { blocks } = await loadContent(ledger, { type: "customerStatement", id: customerId });
  expect(blocks[1].rows[0].cells[1]).toBe("Sale · A-\u20600001 · Samsung fridge");
});

test("writes a number in a message with no invisible character", async () => {
  const content = await loadContent(ledger, { type: "customerStatement", id: customerId });
  expect(renderText(content)).toContain("Sale · A-0001 · Samsung fridge");
});
