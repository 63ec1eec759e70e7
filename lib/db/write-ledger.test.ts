import { createFailure, createSuccess } from "@/lib/ledger/result";
import { buildCustomer, buildInvoice, buildReceipt } from "@/testing/payloads";
import { createTestLedger, enqueueMutations } from "@/testing/test-ledger";

import { readRecords } from "./records/read-records";
import { writeLedger } from "./write-ledger";

const createCustomerMutation = (name) => ({
  type: "customer.create",
  payload: buildCustomer({ name }),
});

test("applies a mutation and queues it", async () => {
  const ledger = await createTestLedger();

  await enqueueMutations(ledger, createCustomerMutation("Sami K."));

  expect(await readRecords(ledger.db, "customer")).toMatchObject([{ name: "Sami K." }]);
  expect(await ledger.db.selectFrom("outbox").select(["type", "status"]).execute()).toEqual([
    { type: "customer.create", status: "queued" },
  ]);
});

test("caches balances and dues after a partial payment", async () => {
  const ledger = await createTestLedger();
  const customer = buildCustomer();
  const invoice = buildInvoice(customer.id);

  await enqueueMutations(
    ledger,
    { type: "customer.create", payload: customer },
    { type: "invoice.create", payload: invoice },
    { type: "receipt.create", payload: buildReceipt(invoice, "150") },
  );

  expect(await ledger.db.selectFrom("invoices").selectAll().executeTakeFirst()).toMatchObject({
    status: "active",
    paid_total: 15000,
    remaining_amount: 18000,
    next_due_date: "2026-03-10",
  });
  expect(
    await ledger.db.selectFrom("dues").select(["due_date", "unpaid_amount"]).execute(),
  ).toEqual([
    { due_date: "2026-03-10", unpaid_amount: 7000 },
    { due_date: "2026-04-10", unpaid_amount: 11000 },
  ]);
  expect(await ledger.db.selectFrom("customers").selectAll().executeTakeFirst()).toMatchObject({
    balance_usd: 18000,
    balance_jod: 0,
    next_due_date: "2026-03-10",
  });
});

test("rolls back mutations and counters when the write fails", async () => {
  const ledger = await createTestLedger();

  const result = await writeLedger(ledger, async (writer) => {
    await writer.takeNumber("receipt");
    await writer.enqueue(createCustomerMutation("Sami K."));
    return createFailure({ code: "overpayment" });
  });

  expect(result).toEqual({ ok: false, error: { code: "overpayment" } });
  expect(await readRecords(ledger.db, "customer")).toEqual([]);
  expect(
    await writeLedger(ledger, async (writer) => createSuccess(await writer.takeNumber("receipt"))),
  ).toEqual({ ok: true, value: "A-0001" });
});

test("rolls back a failed nested write alone", async () => {
  const ledger = await createTestLedger();

  await writeLedger(ledger, async (writer) => {
    await writer.enqueue(createCustomerMutation("Kept"));
    await writeLedger(writer, async (nestedWriter) => {
      await nestedWriter.enqueue(createCustomerMutation("Rolled back"));
      return createFailure({ code: "required" });
    });
    return createSuccess(undefined);
  });

  expect(await readRecords(ledger.db, "customer")).toMatchObject([{ name: "Kept" }]);
});

test("gives concurrent writes distinct numbers", async () => {
  const ledger = await createTestLedger();
  const takeNumber = () =>
    writeLedger(ledger, async (writer) => createSuccess(await writer.takeNumber("invoice")));

  const results = await Promise.all([takeNumber(), takeNumber(), takeNumber()]);

  expect(results.map(({ value }) => value)).toEqual(["A-0001", "A-0002", "A-0003"]);
});

test("tells subscribers of a committed write only", async () => {
  const ledger = await createTestLedger();
  const sources = [];
  ledger.subscribe((source) => sources.push(source));

  await writeLedger(ledger, async () => createFailure({ code: "required" }));
  await enqueueMutations(ledger, createCustomerMutation("Sami K."));

  expect(sources).toEqual(["write"]);
});
