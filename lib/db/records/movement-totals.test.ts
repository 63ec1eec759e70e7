import { buildCustomer, buildInvoice, buildReceipt } from "@/testing/payloads";
import {
  createTestLedger,
  enqueueMutations,
  receiveRecords,
  TEST_NOW,
} from "@/testing/test-ledger";

import { storePushResults } from "../outbox/push-results";
import { applyPage } from "../replication/apply-page";
import { ALL_DATES, sumMovements } from "../reports/movements";

const invoice = buildInvoice(buildCustomer().id);

function buildReceiptRecord(amount, date) {
  const data = { ...buildReceipt(invoice, amount, { date }), createdAt: TEST_NOW };
  return { type: "receipt", data };
}

async function sumPayments(ledger, range = ALL_DATES) {
  const sums = await sumMovements(ledger.db, range);
  return sums.map(({ amount, count }) => ({ amount, count }));
}

test.each([
  ["2025-12-31", "2025-12-31", 100],
  ["2025-12-31", "2026-01-01", 300],
  ["2026-01-01", "2026-01-31", 600],
  ["2026-01-02", "2026-02-27", 1200],
  ["2026-01-01", "2026-03-01", 6200],
  ["2025-12-01", "2026-02-28", 3100],
  ["2026-02-28", "2026-03-02", 11200],
  ["0000-01-01", "9999-12-31", 12700],
])("counts each payment from %s to %s once", async (startDate, endDate, expected) => {
  const records = [
    buildReceiptRecord("1", "2025-12-31"),
    buildReceiptRecord("2", "2026-01-01"),
    buildReceiptRecord("4", "2026-01-31"),
    buildReceiptRecord("8", "2026-02-01"),
    buildReceiptRecord("16", "2026-02-28"),
    buildReceiptRecord("32", "2026-03-01"),
    buildReceiptRecord("64", "2026-03-02"),
  ];
  const ledger = await createTestLedger({ records });

  expect(await sumPayments(ledger, { startDate, endDate })).toMatchObject([{ amount: expected }]);
});

test("counts every payment of a download that spans several chunks of the table", async () => {
  const records = Array.from({ length: 5_001 }, () => buildReceiptRecord("0.01", "2026-02-10"));

  expect(await sumPayments(await createTestLedger({ records }))).toEqual([
    { amount: 5_001, count: 5_001 },
  ]);
});

test("counts a record that is pulled again once, on its new date", async () => {
  const record = buildReceiptRecord("30", "2026-01-20");
  const ledger = await createTestLedger({ records: [record] });

  await receiveRecords(ledger, [{ ...record, data: { ...record.data, date: "2026-02-20" } }]);

  expect(await sumMovements(ledger.db, ALL_DATES, "month")).toMatchObject([
    { date: "2026-02-01", amount: 3000, count: 1 },
  ]);
});

test("removes a deleted record", async () => {
  const record = buildReceiptRecord("30", "2026-01-20");
  const ledger = await createTestLedger({ records: [record] });
  const tombstones = [{ type: "receipt", id: record.data.id }];

  await applyPage(ledger, { records: [], tombstones, cursor: "2", hasMore: false, isReset: false });

  expect(await sumPayments(ledger)).toEqual([]);
});

test("restores a payment whose void is rejected", async () => {
  const record = buildReceiptRecord("30", "2026-01-20");
  const ledger = await createTestLedger({ records: [record] });
  await enqueueMutations(ledger, { type: "receipt.void", payload: { id: record.data.id } });
  expect(await sumPayments(ledger)).toEqual([]);

  const rejected = { status: "rejected", rejection: { code: "invoice_cancelled" } };
  await storePushResults(ledger, new Map([[1, rejected]]));

  expect(await sumPayments(ledger)).toEqual([{ amount: 3000, count: 1 }]);
});

test("counts the new copy and the outbox after a reset", async () => {
  const ledger = await createTestLedger({ records: [buildReceiptRecord("30", "2026-01-20")] });
  await enqueueMutations(ledger, { type: "receipt.create", payload: buildReceipt(invoice, "5") });
  const records = [buildReceiptRecord("7", "2026-01-20")];

  await applyPage(ledger, { records, tombstones: [], cursor: "2", hasMore: false, isReset: true });

  expect(await sumPayments(ledger)).toEqual([{ amount: 1200, count: 2 }]);
});
