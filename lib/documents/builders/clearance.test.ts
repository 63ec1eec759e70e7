import Decimal from "decimal.js";
import { cancelInvoice, issueClearance } from "@/lib/db/invoices";
import { createI18n } from "@/lib/i18n/instance";
import { getValueOrThrow } from "@/lib/ledger";
import { createDocumentShop, loadContent, loadText } from "@/testing/document-scenario";
import { addPayment } from "@/testing/ledger-scenario";
import { receiveRecords, TEST_NOW } from "@/testing/test-ledger";
import { loadDocument } from "../load-document";

let ledger;
let invoiceId;

beforeEach(async () => {
  ({ ledger, invoiceId } = await createDocumentShop());
});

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
  const text = await loadText(ledger, "clearance", invoiceId);
  expect(text).toContain("Clearance certificate No. 7");
  expect(text).toContain("Al-Nour certifies that Sami K. has settled invoice A-0001 in full");
});

test("states the discount that was not paid", async () => {
  await addPayment(ledger, invoiceId, 100, { kind: "discount" });
  await addPayment(ledger, invoiceId, 1000);
  await receiveClearance();
  expect(await loadText(ledger, "clearance", invoiceId)).toContain(
    "Total with down payment: 1,300.00 USD\nDiscount: 100.00 USD",
  );
});

test("says that its invoice was cancelled", async () => {
  await addPayment(ledger, invoiceId, 1100);
  await receiveClearance();
  await cancelInvoice(ledger, { id: invoiceId, reason: "Returned", refund: new Decimal(1300) });
  expect(await loadText(ledger, "clearance", invoiceId)).toContain(
    "This invoice was cancelled on 15 Mar 2026",
  );
});

test("certifies nothing once it is revoked", async () => {
  await receiveClearance({ revokedAt: TEST_NOW });
  const text = await loadText(ledger, "clearance", invoiceId);
  expect(text).toContain("Revoked: this certificate is no longer valid");
  expect(text).not.toContain("certifies");
});

test.each(["en", "ar"])(
  "forbids a line break inside the invoice number, in %s",
  async (language) => {
    await addPayment(ledger, invoiceId, 1100);
    await receiveClearance();
    const { blocks } = await loadContent(ledger, { type: "clearance", id: invoiceId }, language);
    expect(blocks[0].text).toContain("A-\u20600001");
  },
);
