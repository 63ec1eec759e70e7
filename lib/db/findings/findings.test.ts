import Decimal from "decimal.js";

import { addCustomer, addDebt, addPayment, addSale, toPlain } from "@/testing/ledger-scenario";
import { createTestLedger } from "@/testing/test-ledger";

import { cancelInvoice, rescheduleInvoice } from "../invoices";
import { getFindings, listSalesWithoutCost } from ".";

// Today is 15 March and the earlier date 13 February. The sale has ten installments of 110 from 10 February.
async function setUpSale(fields = {}) {
  const ledger = await createTestLedger();
  const customerId = await addCustomer(ledger);
  const id = await addSale(ledger, customerId, fields);
  return {
    ledger,
    customerId,
    id,
    readFindings: async (currency = "USD") => toPlain(await getFindings(ledger, currency)),
  };
}

test("has nothing to say about an empty shop", async () => {
  expect(toPlain(await getFindings(await createTestLedger(), "JOD"))).toEqual({
    returningCapital: "0",
    returningInterest: "0",
    salesWithoutCostCount: 0,
  });
});

describe("capital coming back", () => {
  test.each([
    ["2026-03-15", "110"],
    ["2026-04-13", "110"],
    ["2026-04-14", "0"],
  ])("with a first due date of %s is %j", async (firstDueDate, expected) => {
    const { readFindings } = await setUpSale({ firstDueDate });

    expect((await readFindings()).returningCapital).toEqual(expected);
  });

  test("leaves out the interest in a last installment", async () => {
    const { ledger, id, readFindings } = await setUpSale({
      saleDate: "2025-06-10",
      firstDueDate: "2025-07-10",
    });
    await addPayment(ledger, id, 880);

    expect(await readFindings()).toMatchObject({
      returningCapital: "10",
      returningInterest: "100",
    });
  });
});

describe("the overdue share", () => {
  test("rises when an installment is missed", async () => {
    const { ledger, id, readFindings } = await setUpSale();
    await addPayment(ledger, id, 110, { date: "2026-02-10" });

    expect((await readFindings()).overdueShare).toEqual({
      overdueAmount: "110",
      percent: 11,
      earlierPercent: 0,
    });
  });

  test("falls when a customer catches up", async () => {
    const { ledger, id, readFindings } = await setUpSale();
    await addPayment(ledger, id, 220, { date: "2026-03-12" });

    expect((await readFindings()).overdueShare).toMatchObject({ percent: 0, earlierPercent: 10 });
  });

  test("uses the schedule that a rescheduled invoice had then", async () => {
    const { ledger, id, readFindings } = await setUpSale();
    const plan = { mode: "replace", monthCount: 2, firstDueDate: "2026-05-01" };
    await rescheduleInvoice(ledger, { id, plan, reason: "Lost his job" });

    expect((await readFindings()).overdueShare).toMatchObject({ percent: 0, earlierPercent: 10 });
  });

  test("uses the new schedule of an invoice that was rescheduled earlier", async () => {
    const { ledger, id, readFindings } = await setUpSale();
    ledger.setNow("2026-01-20T09:00:00Z");
    const plan = { mode: "replace", monthCount: 2, firstDueDate: "2026-02-01" };
    await rescheduleInvoice(ledger, { id, plan, reason: "Pays sooner" });
    ledger.setNow("2026-03-15T09:00:00Z");

    expect((await readFindings()).overdueShare).toMatchObject({ percent: 100, earlierPercent: 50 });
  });

  test("counts an invoice that was settled since then", async () => {
    const { ledger, customerId, id, readFindings } = await setUpSale();
    await addDebt(ledger, { customerId, currency: "USD", amount: "1100" });
    await addPayment(ledger, id, 1100, { date: "2026-03-12" });

    expect((await readFindings()).overdueShare).toMatchObject({ percent: 0, earlierPercent: 5 });
  });

  test("counts free debts, each currency apart", async () => {
    const { ledger, customerId, readFindings } = await setUpSale();
    await addDebt(ledger, { customerId, currency: "JOD", amount: "30", dueDate: "2026-03-01" });
    await addDebt(ledger, { customerId, currency: "JOD", amount: "90" });

    expect((await readFindings("JOD")).overdueShare).toMatchObject({
      percent: 25,
      earlierPercent: 0,
    });
    expect((await readFindings("USD")).overdueShare).toMatchObject({
      percent: 20,
      earlierPercent: 10,
    });
  });

  test("has no trend just after old contracts were entered", async () => {
    const { readFindings } = await setUpSale({ isExistingContract: true, paidInstallmentCount: 1 });

    expect((await readFindings()).overdueShare).toEqual({ overdueAmount: "110", percent: 11 });
  });
});

test("lists the sales with no cost that overstate the last 12 months' profit", async () => {
  const { ledger, customerId, readFindings } = await setUpSale({ item: "Fridge" });
  await addSale(ledger, customerId, { cost: new Decimal(900) });
  await addSale(ledger, customerId, { isExistingContract: true });
  await addSale(ledger, customerId, { saleDate: "2025-03-14" });
  await cancelInvoice(ledger, {
    id: await addSale(ledger, customerId),
    reason: "Returned",
    refund: new Decimal(0),
  });

  expect((await readFindings()).salesWithoutCostCount).toBe(1);
  expect(await listSalesWithoutCost(ledger, { currency: "USD", limit: 10 })).toMatchObject([
    { item: "Fridge", customerName: "Sami K." },
  ]);
});
