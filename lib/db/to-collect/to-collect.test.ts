import {
  addCustomer,
  addDebt,
  addPayment,
  addRepresentative,
  addSale,
  toPlain,
} from "@/testing/ledger-scenario";
import { createTestLedger } from "@/testing/test-ledger";

import { createContactNote } from "../contact-notes";
import { updateCustomer } from "../customers";
import { getHomeSummary } from "../home";
import { listReceipts, voidReceipt } from "../receipts";
import { listToCollect } from ".";

let ledger;
beforeEach(async () => {
  ledger = await createTestLedger();
});

async function addDebtor(name, firstDueDate, fields = {}) {
  const customerId = await addCustomer(ledger, { name, ...fields });
  return { customerId, invoiceId: await addSale(ledger, customerId, { firstDueDate }) };
}

const listRows = async (options) =>
  (await listToCollect(ledger, options)).items.map(({ name, amount }) => `${name} ${amount}`);

test("each period lists its own amounts, debts included", async () => {
  await addDebtor("Late", "2026-02-15");
  await addDebtor("Friday", "2026-03-20");
  await addDebtor("Saturday", "2026-03-21");
  await addDebt(ledger, { partyName: "Neighbor", dueDate: "2026-03-01" });

  expect(await listRows()).toEqual(["Late 220", "Neighbor 50"]);
  expect(await listRows({ period: "overdue" })).toEqual(["Late 110", "Neighbor 50"]);
  expect(await listRows({ period: "today" })).toEqual(["Late 110"]);
  expect(await listRows({ period: "week" })).toEqual(["Late 110", "Friday 110"]);
});

test("Collect pays the one invoice that is due, or else the customer", async () => {
  const { customerId, invoiceId } = await addDebtor("Sami", "2026-03-10");
  const getTarget = async () => (await listToCollect(ledger)).items[0].target;
  expect(await getTarget()).toEqual({ type: "invoice", id: invoiceId });

  await addSale(ledger, customerId);
  expect(await getTarget()).toEqual({ type: "customer", id: customerId, currency: "USD" });
});

test("filters by representative", async () => {
  const repId = await addRepresentative(ledger);
  await addDebtor("Assigned", "2026-03-10", { repId });
  await addDebtor("Unassigned", "2026-03-10");

  expect(await listRows({ repId })).toEqual(["Assigned 110"]);
  expect(await listRows({ repId: null })).toEqual(["Unassigned 110"]);
});

test("a promise lowers a customer until its date, and then brings them to the top", async () => {
  await addDebtor("Oldest", "2026-03-01");
  const { customerId } = await addDebtor("Promised", "2026-03-05");
  await addDebtor("Newest", "2026-03-10");
  await createContactNote(ledger, { customerId, text: "Called", promiseDate: "2026-03-17" });
  expect(await listRows()).toEqual(["Oldest 110", "Newest 110", "Promised 110"]);

  ledger.setNow("2026-03-17T09:00:00Z");
  expect(await listRows()).toEqual(["Promised 110", "Oldest 110", "Newest 110"]);
});

test("a promise for today lists a customer with nothing due, until they pay", async () => {
  const { customerId, invoiceId } = await addDebtor("Early", "2026-04-01");
  await createContactNote(ledger, { customerId, text: "Called", promiseDate: "2026-03-15" });
  expect(await listRows()).toEqual(["Early 110"]);

  await addPayment(ledger, invoiceId, 10);
  expect(await listRows()).toEqual([]);
});

test("a promise opens again when the payment that kept it is voided", async () => {
  const { customerId, invoiceId } = await addDebtor("Early", "2026-04-01");
  await createContactNote(ledger, { customerId, text: "Called", promiseDate: "2026-03-15" });
  await addPayment(ledger, invoiceId, 10);
  const [{ id }] = await listReceipts(ledger, { customerId });

  await voidReceipt(ledger, { id, reason: "Mistake" });

  expect(await listRows()).toEqual(["Early 110"]);
});

test("a contact after the promised date closes the promise, and one before it does not", async () => {
  const { customerId } = await addDebtor("Early", "2026-04-01");
  await createContactNote(ledger, { customerId, text: "Called", promiseDate: "2026-03-15" });
  await createContactNote(ledger, { customerId, text: "Sent a reminder" });
  expect(await listRows()).toEqual(["Early 110"]);

  ledger.setNow("2026-03-16T09:00:00Z");
  await createContactNote(ledger, { customerId, text: "No answer" });

  expect(await listRows()).toEqual([]);
});

test("a promise survives an edit of its customer", async () => {
  const { customerId } = await addDebtor("Early", "2026-04-01");
  await createContactNote(ledger, { customerId, text: "Called", promiseDate: "2026-03-15" });

  await updateCustomer(ledger, { id: customerId, name: "Renamed" });

  expect(await listRows()).toEqual(["Renamed 110"]);
});

test("Home shows each figure per currency and narrows to one", async () => {
  const { customerId, invoiceId } = await addDebtor("Sami", "2026-02-15");
  await addPayment(ledger, invoiceId, 40);
  await addDebt(ledger, { customerId, currency: "JOD", amount: "5.25", dueDate: "2026-03-15" });

  expect(toPlain(await getHomeSummary(ledger))).toMatchObject({
    dueToday: { count: 2, amounts: { USD: "110", JOD: "5.25" } },
    overdue: { count: 1, amounts: { USD: "70" } },
    collectedToday: { amounts: { USD: "40" } },
    capitalUsed: { USD: "960" },
  });
  const jodSummary = await getHomeSummary(ledger, { currency: "JOD" });
  expect([jodSummary.toCollect.count, jodSummary.capitalUsed]).toEqual([1, {}]);
});
