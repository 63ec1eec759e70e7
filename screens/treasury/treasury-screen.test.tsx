import { screen, waitFor } from "@testing-library/react-native";

import { getDrawerBalances } from "@/lib/db/reports";
import { getShop } from "@/lib/db/shop";
import { addCustomer, addEntry, addSale } from "@/testing/ledger-scenario";
import { renderScreen } from "@/testing/render-screen";
import { createTestLedger } from "@/testing/test-ledger";
import { expectText, pressControl, typeText } from "@/testing/user-actions";

async function renderTreasury() {
  const ledger = await createTestLedger();
  await addEntry(ledger, { kind: "capital_deposit", amount: "4000", note: "Savings" });
  await addSale(ledger, await addCustomer(ledger));
  return renderScreen("Treasury", { ledger, params: { currency: "USD" } });
}

it("records the first capital as an opening balance, which leaves the drawer alone", async () => {
  const { ledger } = await renderScreen("Treasury");
  await pressControl("Add capital");
  await typeText("Amount", "12000");
  await pressControl("Save 12,000.000 JOD");
  await expectText("capital", "12,000.000 JOD");
  expect((await getDrawerBalances(ledger)).JOD.toFixed()).toBe("0");
});

it("shows how the capital is used", async () => {
  await renderTreasury();
  await expectText("capital-use", /25%.*Overdue invoices1,000\.00 USDFree for new sales3,000\.00/);
});

it("sets the limit per invoice of the shown currency alone", async () => {
  const { ledger } = await renderTreasury();
  await pressControl(/Limit per invoice/);
  await typeText("Amount", "500");
  await pressControl("Save");
  await waitFor(async () =>
    expect((await getShop(ledger)).invoiceLimits.USD?.toFixed()).toBe("500"),
  );
  expect((await getShop(ledger)).invoiceLimits.JOD).toBeUndefined();
});

it("voids an entry with a reason and keeps it in the history", async () => {
  await renderTreasury();
  await pressControl(/Savings/);
  await pressControl("Delete entry");
  await typeText("Reason", "Typo");
  await pressControl("Delete");
  await expectText("capital", "0.00 USD");
  expect(await screen.findByText("Deleted · Typo")).toBeOnTheScreen();
});
