import { screen } from "@testing-library/react-native";

import { deleteCustomer } from "@/lib/db/customers";
import { voidReceipt } from "@/lib/db/receipts";
import { addCustomer, addPayment, addSale } from "@/testing/ledger-scenario";
import { renderScreen } from "@/testing/render-screen";
import { createTestLedger } from "@/testing/test-ledger";
import { pressControl } from "@/testing/user-actions";

async function createLedger() {
  const ledger = await createTestLedger();
  const receiptId = await addPayment(ledger, await addSale(ledger, await addCustomer(ledger)), 110);
  // 00:30 on the next day in Amman.
  ledger.setNow("2026-03-15T21:30:00Z");
  await voidReceipt(ledger, { id: receiptId, reason: "Wrong customer" });
  await deleteCustomer(ledger, await addCustomer(ledger, { name: "Lina" }));
  return ledger;
}

it("says who did what and when, by the shop's day", async () => {
  await renderScreen("Activity", { ledger: await createLedger() });
  expect(await screen.findByText("Reason: Wrong customer")).toBeOnTheScreen();
  expect(screen.getByText("Customer deleted")).toBeOnTheScreen();
  expect(screen.getByText("Invoice recorded")).toBeOnTheScreen();
  expect(await screen.findAllByText("00:30 · Test Owner · device A")).toHaveLength(2);
  expect(screen.getByText("Today")).toBeOnTheScreen();
  expect(screen.getByText("Sunday 15 March 2026")).toBeOnTheScreen();
});

it("filters by action and opens the record", async () => {
  const { navigation } = await renderScreen("Activity", { ledger: await createLedger() });
  await pressControl("Cancelled", "radio");
  expect(await screen.findByText("No activity of this kind")).toBeOnTheScreen();
  await pressControl("Voided", "radio");
  await pressControl(/^Payment voided/);
  expect(navigation.getCurrentRoute()?.name).toBe("Receipt");
});

it("says when there is no activity", async () => {
  await renderScreen("Activity");
  expect(await screen.findByText("No activity yet")).toBeOnTheScreen();
});
