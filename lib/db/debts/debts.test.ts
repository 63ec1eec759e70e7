import Decimal from "decimal.js";

import { addCustomer, addDebt, addSale, toPlain } from "@/testing/ledger-scenario";
import { createTestLedger } from "@/testing/test-ledger";

import { recordPayment, voidReceipt } from "../receipts";
import { createDebt, getDebt, getDueTotals, listDebts, updateDebt, voidDebt } from "./index";

const DEBT = { partyName: "Abu Yousef", currency: "JOD", amount: new Decimal(250) };

it.each([
  [{ partyName: " " }, "required", "partyName"],
  [{ partyPhone: "12" }, "invalid_phone", "partyPhone"],
  [{ customerId: "missing" }, "not_found", "customerId"],
  [{ dueDate: "2026-03-14" }, "date_too_early", "dueDate"],
])("rejects a debt with %j", async (fields, code, field) => {
  expect(await createDebt(await createTestLedger(), { ...DEBT, ...fields })).toMatchObject({
    error: { code, field },
  });
});

it("lists open debts by due date and finds one by its customer's name", async () => {
  const ledger = await createTestLedger();
  await addDebt(ledger, { partyName: "Undated" });
  await addDebt(ledger, { partyName: "Later", dueDate: "2026-04-01" });
  await addDebt(ledger, { customerId: await addCustomer(ledger), dueDate: "2026-03-10" });
  expect((await listDebts(ledger)).map(({ name, status }) => [name, status])).toEqual([
    ["Sami K.", "overdue"],
    ["Later", "open"],
    ["Undated", "open"],
  ]);
  expect(await listDebts(ledger, { search: "sami" })).toMatchObject([{ daysOverdue: 5 }]);
});

it("clears a due date and keeps the note", async () => {
  const ledger = await createTestLedger();
  const id = await addDebt(ledger, { partyName: "Ali", dueDate: "2026-03-10", note: "Repair" });
  await updateDebt(ledger, { id, dueDate: null });
  expect(await getDebt(ledger, id)).toMatchObject({ dueDate: undefined, note: "Repair" });
});

it("voids a debt only once its payments are void", async () => {
  const ledger = await createTestLedger();
  const id = await addDebt(ledger, { partyName: "Ali" });
  const target = { type: "debt", id };
  const receipt = await recordPayment(ledger, { target, amount: new Decimal(10) });
  expect((await voidDebt(ledger, { id, reason: "Typo" })).error.code).toBe("record_in_use");
  await voidReceipt(ledger, { id: receipt.value.id, reason: "Typo" });
  await voidDebt(ledger, { id, reason: "Typo" });
  expect(toPlain(await getDebt(ledger, id))).toMatchObject({
    status: "void",
    remainingAmount: "0",
  });
});

it("totals installments and debts per currency", async () => {
  const ledger = await createTestLedger();
  await addSale(ledger, await addCustomer(ledger));
  await addDebt(ledger, { partyName: "Ali", amount: "50" });
  await createDebt(ledger, DEBT);
  expect(toPlain(await getDueTotals(ledger))).toEqual({
    owedToShop: { JOD: "250", USD: "1150" },
    installments: { USD: "1100" },
    freeDebts: { JOD: "250", USD: "50" },
    owedToSuppliers: {},
    delinquentCount: 1,
    owedByDelinquents: { JOD: "0", USD: "1100" },
  });
});
