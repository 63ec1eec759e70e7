import { buildCustomer, buildInvoice, buildReceipt } from "@/testing/payloads";
import { createTestLedger, enqueueMutations, TEST_NOW } from "@/testing/test-ledger";

import { readRecords } from "../records/read-records";
import { applyPage } from "./apply-page";

function buildCustomerRecord(fields) {
  const flags = { isBlocked: false, isPhoneHolder: false, createdAt: TEST_NOW };
  return { type: "customer", data: { ...buildCustomer(), ...flags, ...fields } };
}

function buildPage(records, fields = {}) {
  return { records, tombstones: [], cursor: "next", hasMore: false, isReset: false, ...fields };
}

async function listCustomerNames(ledger) {
  return (await readRecords(ledger.db, "customer")).map(({ name }) => name).sort();
}

test("replays a queued edit on top of a pulled record", async () => {
  const record = buildCustomerRecord();
  const ledger = await createTestLedger({ records: [record] });
  const { id } = record.data;
  await enqueueMutations(ledger, { type: "customer.update", payload: { id, notes: "Mine" } });

  await applyPage(ledger, buildPage([buildCustomerRecord({ id, notes: "Old", address: "Irbid" })]));

  expect(await readRecords(ledger.db, "customer")).toMatchObject([
    { notes: "Mine", address: "Irbid" },
  ]);
});

test("does not let a queued create overwrite the pulled record", async () => {
  const ledger = await createTestLedger();
  const payload = buildCustomer({ name: "As created" });
  await enqueueMutations(ledger, { type: "customer.create", payload });

  await applyPage(ledger, buildPage([buildCustomerRecord({ id: payload.id, name: "Renamed" })]));

  expect(await listCustomerNames(ledger)).toEqual(["Renamed"]);
});

test("counts a receipt that arrives a page before its invoice and customer", async () => {
  const ledger = await createTestLedger();
  const customer = buildCustomerRecord();
  const invoice = { ...buildInvoice(customer.data.id), scheduleHistory: [], createdAt: TEST_NOW };
  const receipt = { ...buildReceipt(invoice, "110"), createdAt: TEST_NOW };

  await applyPage(ledger, buildPage([{ type: "receipt", data: receipt }]));
  await applyPage(ledger, buildPage([{ type: "invoice", data: invoice }]));
  await applyPage(ledger, buildPage([customer]));

  expect(await ledger.db.selectFrom("customers").select("balance_usd").execute()).toEqual([
    { balance_usd: 22000 },
  ]);
});

test("deletes a record on its tombstone", async () => {
  const record = buildCustomerRecord();
  const ledger = await createTestLedger({ records: [record] });

  await applyPage(
    ledger,
    buildPage([], { tombstones: [{ type: "customer", id: record.data.id }] }),
  );

  expect(await listCustomerNames(ledger)).toEqual([]);
});

test("ignores record types and fields that it does not know", async () => {
  const ledger = await createTestLedger();
  const records = [{ type: "voucher", data: {} }, buildCustomerRecord({ loyaltyTier: "gold" })];

  await applyPage(ledger, buildPage(records, { tombstones: [{ type: "voucher", id: "1" }] }));

  expect(await listCustomerNames(ledger)).toEqual(["Sami K."]);
});

test("swaps a reset in after its last page and keeps the outbox", async () => {
  const ledger = await createTestLedger({ records: [buildCustomerRecord({ name: "Old scope" })] });
  await enqueueMutations(ledger, {
    type: "customer.create",
    payload: buildCustomer({ name: "Queued" }),
  });
  const firstPage = buildPage([buildCustomerRecord({ name: "First page" })], { isReset: true });

  await applyPage(ledger, { ...firstPage, hasMore: true });
  expect(await listCustomerNames(ledger)).toEqual(["Old scope", "Queued"]);

  await applyPage(ledger, buildPage([buildCustomerRecord({ name: "Last page" })]));
  expect(await listCustomerNames(ledger)).toEqual(["First page", "Last page", "Queued"]);
});

test("drops the pages of a reset that another reset interrupts", async () => {
  const ledger = await createTestLedger();
  const abandonedPage = buildPage([buildCustomerRecord({ name: "Abandoned" })], { isReset: true });

  await applyPage(ledger, { ...abandonedPage, hasMore: true });
  await applyPage(ledger, buildPage([buildCustomerRecord({ name: "Current" })], { isReset: true }));

  expect(await listCustomerNames(ledger)).toEqual(["Current"]);
});
