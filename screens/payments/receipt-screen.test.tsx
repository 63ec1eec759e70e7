import { screen, waitFor } from "@testing-library/react-native";

import { getInvoice } from "@/lib/db/invoices";
import { addPayment, toPlain } from "@/testing/ledger-scenario";
import { renderScreen } from "@/testing/render-screen";
import { copyLedger, createSaleScenario } from "@/testing/sale-scenario";
import { fillFields, pressControl } from "@/testing/user-actions";

async function createPayment() {
  const scenario = await createSaleScenario();
  return { ...scenario, receiptId: await addPayment(scenario.ledger, scenario.invoiceId, 150) };
}

it("says that an unsynced payment is only on the phone", async () => {
  const { ledger, receiptId } = await createPayment();
  await renderScreen("Receipt", { ledger, params: { receiptId } });

  expect(await screen.findByText(/^Saved on this (phone|device)$/)).toBeOnTheScreen();
});

it("says that an accepted payment is in the account", async () => {
  const { ledger, receiptId } = await createPayment();
  await renderScreen("Receipt", { ledger: await copyLedger(ledger, {}), params: { receiptId } });

  expect(await screen.findByText("Saved to your account")).toBeOnTheScreen();
});

it("sends the receipt to the customer's chat", async () => {
  const { ledger, receiptId } = await createPayment();
  const { services } = await renderScreen("Receipt", { ledger, params: { receiptId } });
  await pressControl("WhatsApp");

  await waitFor(() =>
    expect(services.log.whatsAppMessages).toEqual([
      { phone: "+962790000117", text: expect.stringContaining("150.00") },
    ]),
  );
});

it("voids the payment only with a reason", async () => {
  const { ledger, invoiceId, receiptId } = await createPayment();
  await renderScreen("Receipt", { ledger, params: { receiptId } });
  await pressControl("More actions");
  await pressControl(/Delete payment/);
  await pressControl("Delete payment");
  await screen.findByText("Fill this in.");
  await fillFields({ Reason: "Wrong customer" });
  await pressControl("Delete payment");

  expect(await screen.findByRole("heading", { name: "Payment deleted" })).toBeOnTheScreen();
  expect(toPlain(await getInvoice(ledger, invoiceId))).toMatchObject({ remainingAmount: "1100" });
});

it.each(["rep", "customer"] as const)("offers a %s no void", async (role) => {
  const { ledger, receiptId } = await createPayment();
  await renderScreen("Receipt", {
    ledger: await copyLedger(ledger, { role }),
    params: { receiptId },
  });
  await pressControl("More actions");

  expect(await screen.findByText("Open invoice A-0001")).toBeOnTheScreen();
  expect(screen.queryByText("Delete payment")).not.toBeOnTheScreen();
});

it("offers a customer only the PDF", async () => {
  const { ledger, receiptId } = await createPayment();
  await renderScreen("Receipt", {
    ledger: await copyLedger(ledger, { role: "customer" }),
    params: { receiptId },
  });

  expect(await screen.findByRole("button", { name: "Share PDF" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /WhatsApp|Print/ })).not.toBeOnTheScreen();
});

it("points to Sync when the receipt is not in the ledger", async () => {
  await renderScreen("Receipt", { params: { receiptId: "rejected" } });

  expect(await screen.findByRole("button", { name: "Open Sync" })).toBeOnTheScreen();
});
