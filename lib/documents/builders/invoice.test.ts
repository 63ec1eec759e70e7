import Decimal from "decimal.js";
import { cancelInvoice, rescheduleInvoice } from "@/lib/db/invoices";
import { getValueOrThrow } from "@/lib/ledger";
import {
  createDocumentShop,
  loadContent,
  loadTableRows,
  loadText,
} from "@/testing/document-scenario";
import { addPayment } from "@/testing/ledger-scenario";

let ledger;
let invoiceId;

beforeEach(async () => {
  ({ ledger, invoiceId } = await createDocumentShop());
});

test("shows each installment's status", async () => {
  await addPayment(ledger, invoiceId, 150);
  expect((await loadTableRows(ledger, { type: "invoice", id: invoiceId })).slice(0, 3)).toEqual([
    ["1", "10 Feb 2026", "110.00", "Paid"],
    ["2", "10 Mar 2026", "110.00", "Overdue · 70.00 left"],
    ["3", "10 Apr 2026", "110.00", ""],
  ]);
});

test("dates its overdue installments when nothing is paid", async () => {
  expect(await loadText(ledger, "invoice", invoiceId)).toContain(
    "As of 15 Mar 2026\nRemaining: 1,100.00 USD",
  );
});

test("says when its schedule was replaced, without the reason", async () => {
  const plan = { mode: "postpone", monthCount: 2 };
  getValueOrThrow(await rescheduleInvoice(ledger, { id: invoiceId, plan, reason: "PRIVATE" }));
  const text = await loadText(ledger, "invoice", invoiceId);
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
  const text = await loadText(ledger, "invoice", invoiceId);
  expect(text).toContain("1 · 10 Feb 2026: 110.00");
  expect(text).toContain("Paid: 100.00 USD\nClosed: 1,000.00 USD\nRemaining: 0.00 USD");
});

test("says that it is cancelled, with the refund", async () => {
  await addPayment(ledger, invoiceId, 100);
  await cancelInvoice(ledger, { id: invoiceId, reason: "Returned", refund: new Decimal(250) });
  const text = await loadText(ledger, "invoice", invoiceId);
  expect(text).toContain("This invoice was cancelled on 15 Mar 2026");
  expect(text).toContain("Refunded: 250.00 USD\nRemaining: 0.00 USD");
});
