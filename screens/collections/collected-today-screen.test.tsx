import { screen } from "@testing-library/react-native";

import { addCustomer, addPayment, addSale } from "@/testing/ledger-scenario";
import { renderScreen } from "@/testing/render-screen";
import { createTestLedger } from "@/testing/test-ledger";
import { pressControl } from "@/testing/user-actions";

it("totals today's payments and leaves earlier ones out", async () => {
  const ledger = await createTestLedger();
  const invoiceId = await addSale(ledger, await addCustomer(ledger));
  await addPayment(ledger, invoiceId, 30, { date: "2026-03-14" });
  await addPayment(ledger, invoiceId, 110);
  await addPayment(ledger, invoiceId, 40);
  await renderScreen("CollectedToday", { ledger });
  expect(await screen.findByText("150.00 USD")).toBeOnTheScreen();
  expect(await screen.findByText("40.00 USD")).toBeOnTheScreen();
  expect(screen.queryByText("30.00 USD")).toBeNull();
});

it("starts a payment from the empty list", async () => {
  const ledger = await createTestLedger();
  await addSale(ledger, await addCustomer(ledger));
  await renderScreen("CollectedToday", { ledger });
  await pressControl("Record payment");
  expect(await screen.findByRole("button", { name: /Sami K\./ })).toBeOnTheScreen();
});

it("says when nothing has been collected", async () => {
  await renderScreen("CollectedToday");
  expect(await screen.findByText("No payments yet today")).toBeOnTheScreen();
});
