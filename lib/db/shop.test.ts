import Decimal from "decimal.js";

import { addCustomer, addEntry, addSale, toPlain } from "@/testing/ledger-scenario";
import { createTestLedger } from "@/testing/test-ledger";

import { getCapitalAlerts } from "./capital";
import { getShop, updateShop } from "./shop";

test("sets and clears a field", async () => {
  const ledger = await createTestLedger({ shop: { footer: "Thanks" } });

  await updateShop(ledger, { phone: "0790000101", footer: "" });

  expect(await getShop(ledger)).toMatchObject({ phone: "+962790000101", footer: undefined });
});

test("rejects reminder days above 30", async () => {
  const { error } = await updateShop(await createTestLedger(), { reminderDays: 31 });

  expect(error).toMatchObject({ code: "count_out_of_range", field: "reminderDays", limit: 30 });
});

test("the capital alert uses the shop's limit and what remains of its capital", async () => {
  const ledger = await createTestLedger();
  await updateShop(ledger, { invoiceLimitUsd: new Decimal(500) });
  await addEntry(ledger, { kind: "capital_deposit", amount: "1200" });
  await addEntry(ledger, { kind: "shareholder_contribution", amount: "500" });
  await addSale(ledger, await addCustomer(ledger));

  const alerts = await getCapitalAlerts(ledger, {
    currency: "USD",
    financedAmount: new Decimal(800),
  });

  expect(toPlain(alerts)).toMatchObject([
    { type: "invoice_limit", limitAmount: "500" },
    { type: "remaining_capital", limitAmount: "700" },
  ]);
});
