import { screen, waitFor } from "@testing-library/react-native";

import { listInvoices } from "@/lib/db/invoices";
import { listReceipts } from "@/lib/db/receipts";
import { addPayment, toPlain } from "@/testing/ledger-scenario";
import { renderScreen } from "@/testing/render-screen";
import { createRepresentativeScenario } from "@/testing/role-scenario";
import { expectText, pressControl, typeText } from "@/testing/user-actions";

async function renderAsRepresentative(name, prepare) {
  const scenario = await createRepresentativeScenario();
  await prepare?.(scenario);
  return { ...scenario, ...(await renderScreen(name, { ledger: scenario.ledger })) };
}

describe("Home", () => {
  it("totals the chosen period, while cash on hand stays the same", async () => {
    await renderAsRepresentative("RepresentativeHome");
    await expectText("collected-tile", /Collected · 10\.000 JOD40\.00 USD/);
    await pressControl("Month", "radio");
    await expectText("collected-tile", /Collected · 20\.000 JOD70\.00 USD/);
    await expectText("cash-tile", /Cash with me0\.000 JOD65\.00 USD/);
  });

  it("records a collection in two taps, under the representative and the installment", async () => {
    const { ledger, repId, halaId } = await renderAsRepresentative("RepresentativeHome");
    await pressControl("Collect from Hala Saleh");
    await screen.findByLabelText(/Installment 1/);
    await pressControl("Save 100.000 JOD");
    await screen.findByRole("heading", { name: "Payment recorded" });
    expect(toPlain(await listReceipts(ledger, { customerId: halaId }))).toMatchObject([
      { amount: "100", repId },
    ]);
  });

  it("lists the assigned customers when nothing is due", async () => {
    await renderAsRepresentative("RepresentativeHome", async ({ merchantLedger }) => {
      for (const { id, remainingAmount } of await listInvoices(merchantLedger, {})) {
        if (remainingAmount.gt(0)) await addPayment(merchantLedger, id, remainingAmount.toFixed());
      }
    });
    await screen.findByRole("heading", { name: "My customers" });
    expect(await screen.findByRole("button", { name: /Hala Saleh/ })).toBeOnTheScreen();
  });

  it("opens a customer found by search", async () => {
    const { navigation, halaId } = await renderAsRepresentative("RepresentativeHome");
    await typeText("Search my customers", "hala");
    await waitFor(() => expect(screen.queryByText("Sami K.")).toBeNull());
    await pressControl(/Hala Saleh/);
    expect(navigation.getCurrentRoute().params).toEqual({ customerId: halaId });
  });
});

describe("Collections", () => {
  it("lists only the representative's own receipts of the period", async () => {
    await renderAsRepresentative("Collections");
    await waitFor(() => expect(screen.getAllByTestId(/^receipt-/)).toHaveLength(2));
    await pressControl("All", "radio");
    await waitFor(() => expect(screen.getAllByTestId(/^receipt-/)).toHaveLength(3));
  });

  it("shows a handover with no way to delete it", async () => {
    await renderAsRepresentative("Collections");
    await pressControl("Handovers", "radio");
    await pressControl("25.00 USD");
    await screen.findByRole("heading", { name: "Handover" });
    expect(screen.queryByRole("button", { name: /Delete/ })).toBeNull();
  });

  it("opens a receipt whose customer has been reassigned", async () => {
    await renderAsRepresentative("Collections", async ({ ledger }) => {
      await ledger.db.deleteFrom("customers").execute();
      await ledger.db.deleteFrom("invoices").execute();
    });
    expect(await screen.findAllByText("Former customer")).toHaveLength(2);
    await pressControl("40.00 USD");
    await screen.findByRole("heading", { name: "Payment recorded" });
    expect(await screen.findByText(/1,010\.00 USD/)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "More actions" })).toBeNull();
  });
});
