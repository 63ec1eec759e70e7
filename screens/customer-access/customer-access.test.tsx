import { screen, waitFor } from "@testing-library/react-native";

import { getCustomer } from "@/lib/db/customers";
import { addCustomer, addRepresentative } from "@/testing/ledger-scenario";
import { renderScreen } from "@/testing/render-screen";
import { createTestLedger, TEST_NOW } from "@/testing/test-ledger";
import { pressControl } from "@/testing/user-actions";

const SIGNED_IN_CUSTOMER = {
  id: "01900000-0000-7000-8000-000000000001",
  name: "Lina Mansour",
  phone: "+962790000120",
  isBlocked: false,
  isPhoneHolder: true,
  signedInAt: TEST_NOW,
  createdAt: TEST_NOW,
};

/** Sami holds the phone that he shares with Nabil, and Hala has none. */
async function createScenario() {
  const ledger = await createTestLedger({
    records: [{ type: "customer", data: SIGNED_IN_CUSTOMER }],
  });
  const samiId = await addCustomer(ledger, { phone: "0790000117" });
  const nabilId = await addCustomer(ledger, { name: "Nabil K.", phone: "0790000117" });
  await addCustomer(ledger, { name: "Hala Saleh" });
  return { ledger, samiId, nabilId };
}

describe("the list", () => {
  it("separates the customers who have signed in", async () => {
    await renderScreen("CustomerAccess", await createScenario());
    await screen.findByRole("radio", { name: "Not signed in · 3" });
    expect(screen.queryByText("Lina Mansour")).toBeNull();
    await pressControl("Signed in · 1", "radio");
    expect(await screen.findByText("Lina Mansour")).toBeOnTheScreen();
  });

  it("invites only a customer who holds a phone", async () => {
    const { services } = await renderScreen("CustomerAccess", await createScenario());
    await pressControl("Invite Sami K.");
    expect(screen.getAllByRole("button", { name: /^Invite/ })).toHaveLength(1);
    expect(services.log.whatsAppMessages).toEqual([
      { phone: "+962790000117", text: expect.stringContaining("sign in with 079 000 0117") },
    ]);
  });

  it("keeps WhatsApp from styling a name in an invitation", async () => {
    const scenario = await createScenario();
    await addCustomer(scenario.ledger, { name: "*Hala*", phone: "0790000121" });
    const { services } = await renderScreen("CustomerAccess", scenario);
    await pressControl("Invite *Hala*");
    expect(services.log.whatsAppMessages[0]?.text).toContain("Hello ∗Hala∗,");
  });
});

describe("the customer screen", () => {
  it("moves a shared phone to the chosen holder", async () => {
    const { ledger, samiId, nabilId } = await createScenario();
    await renderScreen("Customer", { ledger, params: { customerId: nabilId } });
    await pressControl("This phone signs in to");
    await pressControl(/Nabil K\./, "radio");
    await screen.findByRole("button", { name: "Invite Nabil K." });
    expect((await getCustomer(ledger, samiId)).isPhoneHolder).toBe(false);
  });

  it("assigns a representative", async () => {
    const { ledger, samiId } = await createScenario();
    const repId = await addRepresentative(ledger);
    await renderScreen("Customer", { ledger, params: { customerId: samiId } });
    await pressControl(/No representative/);
    await pressControl(/Ahmad/, "radio");
    await waitFor(async () => expect((await getCustomer(ledger, samiId)).repId).toBe(repId));
  });
});
