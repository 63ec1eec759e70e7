import { buildCustomer, buildInvoice, buildReceipt } from "@/testing/payloads";
import { createTestLedger, enqueueMutations } from "@/testing/test-ledger";

import { readRecords } from "../records/read-records";
import { correctFailedItem, discardFailedItem, retryFailedItem } from "./failed-items";
import { getUnsyncedCounts, listFailedItems, listWaitingItems } from "./outbox-items";
import { confirmEntries, storePushResults } from "./push-results";

const customer = buildCustomer();
const invoice = buildInvoice(customer.id);
const createSale = { type: "invoice.create", payload: invoice };
const createPayment = { type: "receipt.create", payload: buildReceipt(invoice, "110") };

async function createLedgerWithFailures(mutations, options = {}) {
  const ledger = await createTestLedger(options);
  await enqueueMutations(ledger, ...mutations);
  const rejected = { status: "rejected", rejection: { code: "not_found" } };
  await storePushResults(ledger, new Map(mutations.map((_, index) => [index + 1, rejected])));
  return { ledger, items: await listFailedItems(ledger) };
}

test("keeps what was typed, with the items that depended on it", async () => {
  const unrelated = { type: "customer.create", payload: buildCustomer({ name: "Unrelated" }) };

  const { items } = await createLedgerWithFailures([createSale, unrelated, createPayment]);

  expect(items).toMatchObject([
    { mutation: createSale, dependents: [{ mutation: createPayment }] },
    { subject: { label: "Unrelated" }, dependents: [] },
  ]);
  expect(items[0].dependents[0].subject.amount.toFixed()).toBe("110");
});

test("retries an item and its dependents as new mutations", async () => {
  const { ledger, items } = await createLedgerWithFailures([createSale, createPayment]);

  await retryFailedItem(ledger, items[0].id);

  const waitingItems = await listWaitingItems(ledger);
  expect(waitingItems).toMatchObject([{ mutation: createSale }, { mutation: createPayment }]);
  expect(waitingItems[0].id).not.toBe(items[0].id);
  expect(await getUnsyncedCounts(ledger)).toMatchObject({ failedCount: 0, paymentCount: 1 });
});

test("retries once on a double tap", async () => {
  const { ledger, items } = await createLedgerWithFailures([createSale]);

  await Promise.all([retryFailedItem(ledger, items[0].id), retryFailedItem(ledger, items[0].id)]);

  expect(await listWaitingItems(ledger)).toHaveLength(1);
});

test("queues a correction in place of the item", async () => {
  const { ledger, items } = await createLedgerWithFailures([createSale]);

  await correctFailedItem(ledger, items[0].id, {
    ...createSale,
    payload: { ...invoice, item: "Oven" },
  });

  expect(await readRecords(ledger.db, "invoice")).toMatchObject([{ id: invoice.id, item: "Oven" }]);
  expect(await listFailedItems(ledger)).toEqual([]);
});

test("discards an item with its dependents", async () => {
  const { ledger, items } = await createLedgerWithFailures([createSale, createPayment]);

  await discardFailedItem(ledger, items[0].id);

  expect(await getUnsyncedCounts(ledger)).toMatchObject({ waitingCount: 0, failedCount: 0 });
});

test("lets a representative neither discard nor correct a payment", async () => {
  const account = { role: "rep", repId: "0195f3a0-0000-7000-8000-000000000001" };
  const { ledger, items } = await createLedgerWithFailures([createPayment], { account });
  const refusal = { ok: false, error: { code: "forbidden" } };

  expect(await discardFailedItem(ledger, items[0].id)).toEqual(refusal);
  expect(await correctFailedItem(ledger, items[0].id, createPayment)).toEqual(refusal);
  expect(await listFailedItems(ledger)).toMatchObject([{ canDiscard: false, canCorrect: false }]);
});

test("keeps an accepted mutation for 30 days", async () => {
  const ledger = await createTestLedger();
  const keptCounts = [];

  for (const [index, date] of ["2026-03-01", "2026-03-30", "2026-04-02"].entries()) {
    ledger.setNow(`${date}T09:00:00Z`);
    await enqueueMutations(ledger, { type: "customer.create", payload: buildCustomer() });
    await storePushResults(ledger, new Map([[index + 1, { status: "accepted", version: 1 }]]));
    await confirmEntries(ledger, 1);
    keptCounts.push((await ledger.db.selectFrom("outbox").select("id").execute()).length);
  }

  expect(keptCounts).toEqual([1, 2, 2]);
});
