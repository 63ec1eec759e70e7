import { screen, waitFor } from "@testing-library/react-native";

import { getParty } from "@/lib/db/parties";
import { addEntry, addSupplier } from "@/testing/ledger-scenario";
import { HOST_ROUTE_NAME, renderScreen } from "@/testing/render-screen";
import { createTestLedger } from "@/testing/test-ledger";
import { pressControl, typeText } from "@/testing/user-actions";

async function renderSupplier(owedAmount?) {
  const ledger = await createTestLedger();
  const partyId = await addSupplier(ledger);
  if (owedAmount)
    await addEntry(ledger, { kind: "supplier_purchase", amount: owedAmount, partyId });
  return { ...(await renderScreen("Party", { ledger, params: { partyId } })), partyId };
}

it("saves an overpayment only after confirmation, as a credit", async () => {
  const { ledger, partyId } = await renderSupplier("500");
  await pressControl("Pay supplier");
  await typeText("Amount", "520");
  await pressControl("Save 520.00 USD");
  await screen.findByText("You will have a credit of 20.00 USD with this supplier.");
  expect((await getParty(ledger, partyId)).balances.USD.toFixed()).toBe("500");
  await pressControl("Save anyway");
  expect(await screen.findByText("Balance -20.00")).toBeOnTheScreen();
});

it("shares the statement as a PDF", async () => {
  const { services } = await renderSupplier("500");
  await pressControl(/Statement/);
  await pressControl(/Share PDF/);
  await waitFor(() => expect(services.log.sharedDocuments[0]?.html).toContain("500.00"));
});

it("deletes a supplier who has no entries", async () => {
  const { ledger, partyId, navigation } = await renderSupplier();
  await pressControl("More actions");
  await pressControl(/Delete/);
  await pressControl("Delete");
  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe(HOST_ROUTE_NAME));
  expect(await getParty(ledger, partyId)).toBeNull();
});
