import Decimal from "decimal.js";

import { addCustomer, addDebt, addPayment, addSale, toPlain } from "@/testing/ledger-scenario";
import { createTestLedger } from "@/testing/test-ledger";

import { rescheduleInvoice } from "../invoices";
import {
  claimCustomerPhone,
  countCustomers,
  createCustomer,
  deleteCustomer,
  getCustomer,
  getPaymentRecord,
  listCustomers,
  listSimilarCustomers,
  updateCustomer,
} from ".";

let ledger;
beforeEach(async () => {
  ledger = await createTestLedger();
});

const listNames = async (options) => (await listCustomers(ledger, options)).map(({ name }) => name);

test("stores a trimmed name and an E.164 phone", async () => {
  const id = await addCustomer(ledger, { name: " Sami K. ", phone: "٠٧٩ ٠٠٠ ٠١١٧", notes: " " });

  expect(await getCustomer(ledger, id)).toMatchObject({
    name: "Sami K.",
    phone: "+962790000117",
    notes: undefined,
  });
});

test.each([
  [{ name: " " }, { code: "required", field: "name" }],
  [
    { name: "Sami", guarantorPhone: "0790" },
    { code: "invalid_phone", field: "guarantorPhone" },
  ],
  [
    { name: "Sami", repId: "unknown" },
    { code: "not_found", field: "repId" },
  ],
])("rejects %j and stores nothing", async (input, expected) => {
  expect((await createCustomer(ledger, input)).error).toEqual(expected);
  expect(await listNames()).toEqual([]);
});

test("a representative cannot create a customer", async () => {
  const repLedger = await createTestLedger({ account: { role: "rep" } });

  expect((await createCustomer(repLedger, { name: "Sami" })).error.code).toBe("forbidden");
});

test("an update writes only the fields that differ", async () => {
  const id = await addCustomer(ledger, { phone: "0790000117", notes: "Old" });

  await updateCustomer(ledger, {
    id,
    name: "Sami K.",
    phone: "079 000 0117",
    notes: "",
    address: "",
  });

  const rows = await ledger.db.selectFrom("outbox").select("payload").orderBy("sequence").execute();
  expect(JSON.parse(rows[1].payload)).toEqual({ id, notes: null });
});

test("a balance holds invoices and debts, each currency apart", async () => {
  const id = await addCustomer(ledger);
  await addPayment(ledger, await addSale(ledger, id), 150);
  await addDebt(ledger, { customerId: id, currency: "JOD", amount: "12.5", dueDate: "2026-03-01" });

  expect(toPlain(await getCustomer(ledger, id))).toMatchObject({
    balances: { USD: "950", JOD: "12.5" },
    overdueAmounts: { USD: "70", JOD: "12.5" },
    daysOverdue: 14,
    invoices: [{ status: "overdue", paidInstallmentCount: 1, daysOverdue: 5 }],
  });
});

test("filters and their counts agree", async () => {
  await addSale(ledger, await addCustomer(ledger, { name: "Late" }));
  await updateCustomer(ledger, {
    id: await addCustomer(ledger, { name: "Barred" }),
    isBlocked: true,
  });

  expect(await countCustomers(ledger)).toEqual({
    all: 2,
    overdue: 1,
    blocked: 1,
    delinquent: 2,
    owing: 1,
    paid_up: 1,
  });
  expect(await listNames({ filter: "overdue" })).toEqual(["Late"]);
  expect(await listNames({ sort: "overdue" })).toEqual(["Late", "Barred"]);
});

test("a customer whose balance was written off is not listed as paid up", async () => {
  const invoiceId = await addSale(ledger, await addCustomer(ledger, { name: "Sami" }));
  await addPayment(ledger, invoiceId, 1100, { kind: "write_off" });

  expect(await listCustomers(ledger)).toMatchObject([{ name: "Sami", hasWriteOff: true }]);
  expect(await listNames({ filter: "paid_up" })).toEqual([]);
});

test("search matches spelling variants and phone fragments, and has no wildcards", async () => {
  await addCustomer(ledger, { name: "أسامة", phone: "0790000117" });
  await addCustomer(ledger, { name: "Lina" });

  expect(await listNames({ search: "اسامه" })).toEqual(["أسامة"]);
  expect(await listNames({ search: "079 000" })).toEqual(["أسامة"]);
  expect(await listNames({ search: "%" })).toEqual([]);
});

test("names another customer with the same phone or name", async () => {
  const id = await addCustomer(ledger, { name: "أسامة", phone: "0790000117" });

  expect(await listSimilarCustomers(ledger, { name: "اسامه" })).toMatchObject([
    { id, hasSameName: true, hasSamePhone: false },
  ]);
  expect(await listSimilarCustomers(ledger, { phone: "+962790000117", excludedId: id })).toEqual(
    [],
  );
});

test("claiming a shared phone moves it to that customer", async () => {
  await addCustomer(ledger, { phone: "0790000117" });
  await claimCustomerPhone(ledger, await addCustomer(ledger, { name: "Son", phone: "0790000117" }));

  const customers = await listSimilarCustomers(ledger, { phone: "+962790000117" });
  expect(customers.map(({ isPhoneHolder }) => isPhoneHolder)).toEqual([false, true]);
});

test("deletes only a customer with no invoice or debt", async () => {
  const buyerId = await addCustomer(ledger, { name: "Buyer" });
  await addSale(ledger, buyerId);
  await deleteCustomer(ledger, await addCustomer(ledger));

  expect((await deleteCustomer(ledger, buyerId)).error.code).toBe("record_in_use");
  expect(await listNames()).toEqual(["Buyer"]);
});

test("the payment record counts late and unpaid installments, but no opening balance", async () => {
  const id = await addCustomer(ledger);
  const invoiceId = await addSale(ledger, id, {
    saleDate: "2025-11-10",
    firstDueDate: "2025-12-10",
    isExistingContract: true,
    paidAmount: new Decimal(110),
  });
  await addPayment(ledger, invoiceId, 110, { date: "2026-01-10" });
  await addPayment(ledger, invoiceId, 110, { date: "2026-02-22" });

  expect(await getPaymentRecord(ledger, id)).toMatchObject({
    installmentCount: 3,
    onTimeCount: 1,
    worstDelayDays: 12,
  });
});

test("postponing an overdue invoice keeps its delay in the payment record", async () => {
  const id = await addCustomer(ledger);
  const invoiceId = await addSale(ledger, id, { firstDueDate: "2026-02-10" });

  const plan = { mode: "postpone", monthCount: 3 };
  await rescheduleInvoice(ledger, { id: invoiceId, plan, reason: "Lost his job" });

  expect(await getPaymentRecord(ledger, id)).toMatchObject({
    installmentCount: 0,
    worstDelayDays: 33,
  });
});
