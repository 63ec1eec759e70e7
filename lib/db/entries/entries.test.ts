import Decimal from "decimal.js";

import { listBookKinds } from "@/lib/ledger";
import {
  addCustomer,
  addEntry,
  addPayment,
  addRepresentative,
  addSale,
  addShareholder,
  addSupplier,
  toPlain,
} from "@/testing/ledger-scenario";
import { createTestLedger } from "@/testing/test-ledger";

import { getCapitalUse } from "../capital";
import { createEntry, getBookBalances, listEntries, voidEntry } from "./index";

function buildEntry(kind, amount, fields = {}) {
  return { kind, currency: "USD", amount: new Decimal(amount), ...fields };
}

it("keeps a running balance per currency in date order, without void entries", async () => {
  const ledger = await createTestLedger();
  await createEntry(ledger, buildEntry("capital_withdrawal", 30));
  await createEntry(ledger, buildEntry("capital_deposit", 100, { date: "2026-03-01" }));
  await createEntry(ledger, buildEntry("capital_deposit", 7, { currency: "JOD" }));
  const mistake = await createEntry(ledger, buildEntry("capital_deposit", 999));
  await voidEntry(ledger, { id: mistake.value.id, reason: "Typo" });
  const entries = await listEntries(ledger, { kinds: listBookKinds("capital") });
  expect(entries.map(({ balanceAfter }) => balanceAfter.toFixed())).toEqual([
    "70",
    "7",
    "70",
    "100",
  ]);
});

it.each([
  [buildEntry("expense", 0), "amount_not_positive", "amount"],
  [buildEntry("expense", "1.005"), "too_many_decimals", "amount"],
  [buildEntry("expense", 1, { date: "2026-03-16" }), "future_date", "date"],
  [buildEntry("supplier_payment", 1), "not_found", "partyId"],
  [buildEntry("handover", 1), "required", "repId"],
  [buildEntry("profit_distribution", 1), "invalid_date", "startDate"],
])("rejects invalid entry %#", async (input, code, field) => {
  expect(await createEntry(await createTestLedger(), input)).toMatchObject({
    error: { code, field },
  });
});

it("rejects a supplier's entry for a shareholder", async () => {
  const ledger = await createTestLedger();
  const partyId = await addShareholder(ledger, "Nabil", 20);
  const result = await createEntry(ledger, buildEntry("supplier_purchase", 5, { partyId }));
  expect(result.error.code).toBe("not_found");
});

it("lets only the merchant write an entry", async () => {
  const ledger = await createTestLedger({ account: { role: "rep" } });
  expect((await createEntry(ledger, buildEntry("expense", 5))).error.code).toBe("forbidden");
});

it("moves the drawer by cash entries alone", async () => {
  const ledger = await createTestLedger();
  await createEntry(ledger, buildEntry("capital_deposit", 900, { isOpeningBalance: true }));
  await createEntry(ledger, buildEntry("cash_adjustment_in", 100, { method: "transfer" }));
  await createEntry(ledger, buildEntry("expense", 30, { isOpeningBalance: true }));
  await createEntry(ledger, buildEntry("expense", 11, { method: "transfer" }));
  expect(toPlain(await getBookBalances(ledger, { book: "cash" }))).toEqual({ JOD: "0", USD: "70" });
});

it("takes a handover from the representative's cash", async () => {
  const ledger = await createTestLedger();
  const repId = await addRepresentative(ledger);
  await addPayment(ledger, await addSale(ledger, await addCustomer(ledger)), 110, { repId });
  await createEntry(ledger, buildEntry("handover", 60, { repId }));
  expect(toPlain(await getBookBalances(ledger, { book: "handover", repId }))).toEqual({
    USD: "50",
  });
});

it("refuses to void a purchase that a sale takes its cost from", async () => {
  const ledger = await createTestLedger();
  const partyId = await addSupplier(ledger);
  const id = await addEntry(ledger, { kind: "supplier_purchase", amount: "900", partyId });
  await addSale(ledger, await addCustomer(ledger), { purchaseId: id, cost: new Decimal(800) });
  expect((await voidEntry(ledger, { id, reason: "Typo" })).error.code).toBe("record_in_use");
});

it("splits the capital into on-time, overdue and available parts", async () => {
  const ledger = await createTestLedger();
  const customerId = await addCustomer(ledger);
  await addEntry(ledger, { kind: "capital_deposit", amount: "5000" });
  await addSale(ledger, customerId);
  await addPayment(ledger, await addSale(ledger, customerId), 220);
  expect(toPlain((await getCapitalUse(ledger)).USD)).toMatchObject({
    onTimeAmount: "780",
    overdueAmount: "1000",
    availableAmount: "3220",
  });
});
