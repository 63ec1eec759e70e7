import Decimal from "decimal.js";

import { addEntry, addShareholder, addSupplier, toPlain } from "@/testing/ledger-scenario";
import { createTestLedger } from "@/testing/test-ledger";

import { voidEntry } from "../entries";
import {
  createParty,
  deleteParty,
  distributeProfit,
  getPartyTotals,
  listDistributedPeriods,
  listParties,
  updateParty,
} from "./index";

const PERIOD = { startDate: "2026-02-01", endDate: "2026-02-28" };

it("does not net one supplier's credit against what another is owed", async () => {
  const ledger = await createTestLedger();
  const [owedId, overpaidId] = [await addSupplier(ledger), await addSupplier(ledger, "Gulf")];
  await addEntry(ledger, { kind: "supplier_purchase", amount: "500", partyId: owedId });
  await addEntry(ledger, { kind: "supplier_payment", amount: "80", partyId: overpaidId });
  expect(toPlain(await getPartyTotals(ledger, "supplier"))).toMatchObject({
    positiveBalances: { USD: "500" },
    balances: { USD: "420" },
  });
});

it("rejects shares above 100% in total, counting an edited share once", async () => {
  const ledger = await createTestLedger();
  const id = await addShareholder(ledger, "Nabil", 60);
  const second = { kind: "shareholder", name: "Suad", sharePercent: new Decimal("40.01") };
  expect((await createParty(ledger, second)).error).toEqual({
    code: "shares_exceed_total",
    field: "sharePercent",
  });
  expect((await updateParty(ledger, { id, sharePercent: new Decimal(100) })).ok).toBe(true);
});

it("refuses to delete a party with an entry, even a void one", async () => {
  const ledger = await createTestLedger();
  const partyId = await addSupplier(ledger);
  const id = await addEntry(ledger, { kind: "supplier_purchase", amount: "5", partyId });
  await voidEntry(ledger, { id, reason: "Typo" });
  expect((await deleteParty(ledger, partyId)).error.code).toBe("record_in_use");
});

it("distributes every minor unit and records the period", async () => {
  const ledger = await createTestLedger();
  await addShareholder(ledger, "Amal", "33.3333");
  await addShareholder(ledger, "Basel", "33.3333");
  await addShareholder(ledger, "Dana", "33.3334");
  await distributeProfit(ledger, { period: PERIOD, currency: "USD", amount: new Decimal(100) });
  const shareholders = await listParties(ledger, { kind: "shareholder" });
  expect(shareholders.map(({ balances }) => balances.USD.toFixed())).toEqual([
    "33.33",
    "33.33",
    "33.34",
  ]);
  expect(await listDistributedPeriods(ledger, "USD")).toEqual([PERIOD]);
  expect(await listDistributedPeriods(ledger, "JOD")).toEqual([]);
});

it("records nothing for the merchant's part of a distribution", async () => {
  const ledger = await createTestLedger();
  await addShareholder(ledger, "Nabil", 20);
  await distributeProfit(ledger, { period: PERIOD, currency: "JOD", amount: new Decimal(1000) });
  expect(toPlain((await getPartyTotals(ledger, "shareholder")).balances)).toEqual({ JOD: "200" });
});
