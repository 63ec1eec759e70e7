import { screen, waitFor } from "@testing-library/react-native";

import { listCustomers } from "@/lib/db/customers";
import { listRepresentatives } from "@/lib/db/representatives";
import { renderScreen } from "@/testing/render-screen";
import { createRepresentativeScenario } from "@/testing/role-scenario";
import { expectText, pressControl, typeText } from "@/testing/user-actions";

async function renderAsMerchant(name) {
  const { merchantLedger, repId } = await createRepresentativeScenario();
  return { repId, ...(await renderScreen(name, { ledger: merchantLedger, params: { repId } })) };
}

async function expectAssignedNames({ ledger, repId }, expectedNames) {
  await waitFor(async () => {
    expect((await listCustomers(ledger, { repId })).map(({ name }) => name)).toEqual(expectedNames);
  });
}

describe("the list", () => {
  it("shows each representative's customers, sign-in state and cash", async () => {
    await renderAsMerchant("Representatives");
    const row = await screen.findByRole("button", { name: "2 customers" });
    expect(row).toHaveTextContent(/Ahmad.*2 customers.*Not signed in.*65\.00 USD/);
  });

  it("adds a representative and shares the invitation", async () => {
    const { services } = await renderScreen("Representatives");
    await screen.findByText("No representatives yet");
    await pressControl("Invite a representative");
    await typeText("Name", "Khaled");
    await typeText("Phone", "0790000103");
    await pressControl("Save representative");
    await pressControl("Send invitation");
    expect(services.log.whatsAppMessages).toEqual([
      {
        phone: "+962790000103",
        text: expect.stringMatching(/Khaled, Test Shop .* 079 000 0103.*\nhttps:\/\/wafi\.test$/),
      },
    ]);
  });

  it("rejects another representative's phone", async () => {
    await renderAsMerchant("Representatives");
    await screen.findByText("Ahmad");
    await pressControl("Invite a representative");
    await typeText("Name", "Khaled");
    await typeText("Phone", "0790000102");
    await pressControl("Save representative");
    expect(await screen.findByText(/already has this phone/)).toBeOnTheScreen();
  });
});

describe("a representative", () => {
  it("assigns and unassigns customers in one save", async () => {
    const app = await renderAsMerchant("Representative");
    await pressControl("Assigned customers");
    await pressControl("Select all 3");
    await pressControl("Hala Saleh", "checkbox");
    await pressControl("Save assignment");
    await expectAssignedNames(app, ["Rana Qasem", "Sami K."]);
  });

  it("records a handover of the cash held", async () => {
    await renderAsMerchant("Representative");
    await expectText("cash-tile", /Cash held0\.000 JOD65\.00 USD/);
    await pressControl("Receive cash");
    await pressControl("Save 65.00 USD");
    await expectText("cash-tile", /Cash held0\.000 JOD0\.00 USD/);
  });

  it("totals the collections of an earlier month", async () => {
    await renderAsMerchant("Representative");
    await expectText("collected-tile", /70\.00 USD/);
    await pressControl(/^Previous/);
    await expectText("collected-tile", /Collected · 10\.000 JOD20\.00 USD/);
  });

  it("saves an edit", async () => {
    const { ledger } = await renderAsMerchant("Representative");
    await pressControl("More actions");
    await pressControl(/Edit representative/);
    await typeText("Name", "Ahmad Zaid");
    await pressControl("Save representative");
    await screen.findByRole("heading", { name: "Ahmad Zaid" });
    expect(await listRepresentatives(ledger)).toMatchObject([{ phone: "+962790000102" }]);
  });

  it("warns of held cash before a removal, and still accepts its handover", async () => {
    const app = await renderAsMerchant("Representative");
    await pressControl("More actions");
    await pressControl(/Remove representative/);
    await screen.findByText(/They still hold 65\.00 USD/);
    await pressControl("Remove");
    await screen.findByText(/can no longer sign in/);
    await expectAssignedNames(app, []);
    expect(screen.getByRole("button", { name: "Receive cash" })).toBeOnTheScreen();
  });

  it("says when the representative does not exist", async () => {
    await renderScreen("Representative", { params: { repId: "unknown" } });
    expect(await screen.findByText("This representative is not here")).toBeOnTheScreen();
  });
});
