import Decimal from "decimal.js";
import { sql } from "kysely";

import { createFaultyConnection, InjectedFault } from "@/testing/faulty-connection";
import { buildCustomer, buildInvoice, buildReceipt } from "@/testing/payloads";
import { openMemoryConnection } from "@/testing/sqlite-connection";
import { createTestLedger, enqueueMutations, TEST_NOW } from "@/testing/test-ledger";

import { updateDeviceState } from "./ledger";
import { confirmEntries, markEntriesForResend, storePushResults } from "./outbox/push-results";
import { recordPayment, settleWithDiscount } from "./receipts";
import { applyPage } from "./replication/apply-page";

const customer = {
  ...buildCustomer(),
  isBlocked: false,
  isPhoneHolder: false,
  createdAt: TEST_NOW,
};
const invoice = { ...buildInvoice(customer.id), scheduleHistory: [], createdAt: TEST_NOW };
const target = { type: "invoice", id: invoice.id };
const records = [
  { type: "customer", data: customer },
  { type: "invoice", data: invoice },
];
const pulledReceipt = { ...buildReceipt(invoice, "30", { number: "B-0001" }), createdAt: TEST_NOW };
const page = {
  records: [...records, { type: "receipt", data: pulledReceipt }],
  tombstones: [],
  cursor: "next",
  hasMore: false,
  isReset: false,
};
const accepted = { status: "accepted", version: 5 };
const rejected = { status: "rejected", rejection: { code: "overpayment" } };

async function dumpDatabase(ledger) {
  const { rows: objects } = await sql`SELECT type, name FROM sqlite_schema`.execute(ledger.db);
  const dump = { objects, cachedState: ledger.getDeviceState() };
  for (const { name } of objects.filter(({ type }) => type === "table")) {
    dump[name] = (await sql`SELECT * FROM ${sql.table(name)}`.execute(ledger.db)).rows;
  }
  return dump;
}

async function getRemainingUnits(ledger) {
  const row = await ledger.db.selectFrom("invoices").select("remaining_amount").executeTakeFirst();
  return row.remaining_amount;
}

// Every case starts with 330 USD owed, less a queued payment of 100.
test.each([
  {
    name: "a payment",
    run: (ledger) => recordPayment(ledger, { target, amount: new Decimal(50) }),
    remainingUnits: 18000,
  },
  {
    name: "a settlement of two receipts",
    run: (ledger) => settleWithDiscount(ledger, { target, discount: new Decimal(10) }),
    remainingUnits: 0,
  },
  { name: "a page", run: (ledger) => applyPage(ledger, page), remainingUnits: 20000 },
  {
    name: "the last page of a reset",
    prepare: (ledger) => applyPage(ledger, { ...page, isReset: true, hasMore: true }),
    run: (ledger) => applyPage(ledger, { ...page, records: [], cursor: "last" }),
    remainingUnits: 20000,
  },
  {
    name: "the last page of the initial sync",
    prepare: (ledger) => updateDeviceState(ledger, { cursor: null, is_initial_sync_complete: 0 }),
    run: (ledger) => applyPage(ledger, page),
    remainingUnits: 20000,
  },
  {
    name: "a rejection",
    run: (ledger) => storePushResults(ledger, new Map([[2, rejected]])),
    remainingUnits: 33000,
  },
  {
    name: "a confirmation",
    prepare: (ledger) => storePushResults(ledger, new Map([[1, accepted]])),
    run: (ledger) => confirmEntries(ledger, 5),
    remainingUnits: 23000,
  },
  { name: "the start of a resend", run: markEntriesForResend, remainingUnits: 23000 },
])("failing each statement of $name leaves the before state", async (testCase) => {
  const connection = createFaultyConnection(openMemoryConnection());
  const ledger = await createTestLedger({ connection, records });
  await enqueueMutations(
    ledger,
    { type: "customer.update", payload: { id: customer.id, notes: "Queued" } },
    { type: "receipt.create", payload: buildReceipt(invoice, "100", { number: "A-0900" }) },
  );
  await testCase.prepare?.(ledger);
  const stateBefore = await dumpDatabase(ledger);

  let statementIndex = 0;
  for (; ; statementIndex++) {
    connection.failStatement(statementIndex);
    const outcome = await testCase.run(ledger).catch((error) => error);
    connection.failStatement(null);
    if (!(outcome instanceof InjectedFault)) break;
    expect(await dumpDatabase(ledger)).toEqual(stateBefore);
  }

  expect(statementIndex).toBeGreaterThan(4);
  expect(await dumpDatabase(ledger)).not.toEqual(stateBefore);
  expect(await getRemainingUnits(ledger)).toBe(testCase.remainingUnits);
});
