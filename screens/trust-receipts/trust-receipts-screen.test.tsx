import { screen } from "@testing-library/react-native";

import { addTrustReceipt } from "@/testing/ledger-scenario";
import { renderScreen } from "@/testing/render-screen";
import { createTestLedger } from "@/testing/test-ledger";
import { pressControl, typeText } from "@/testing/user-actions";

it("numbers a new trust receipt and opens it", async () => {
  await renderScreen("TrustReceipts");
  await pressControl("Add trust receipt");
  await typeText("Depositor", "Huda");
  await typeText("Amount", "150");
  await typeText("Purpose", "Ordered fridge");
  await pressControl("Save");
  expect(await screen.findByText("Trust receipt A-0001")).toBeOnTheScreen();
});

it("returns the money and records the date", async () => {
  const ledger = await createTestLedger();
  const trustReceiptId = await addTrustReceipt(ledger, { amount: "300", date: "2026-03-01" });
  await renderScreen("TrustReceipt", { ledger, params: { trustReceiptId } });
  await pressControl("Return the money");
  await pressControl("Return 300.00 USD");
  expect(await screen.findByText("Returned on 15 Mar 2026")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Return the money" })).toBeNull();
});

it("says when the receipt does not exist", async () => {
  await renderScreen("TrustReceipt", { params: { trustReceiptId: "missing" } });
  expect(await screen.findByText("This record is not here")).toBeOnTheScreen();
});
