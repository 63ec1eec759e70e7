import { screen, waitFor } from "@testing-library/react-native";

import { updateCustomer } from "@/lib/db/customers";
import { addDebt, addPayment } from "@/testing/ledger-scenario";
import { renderScreen } from "@/testing/render-screen";
import { createCustomerScenario, receiveNews } from "@/testing/role-scenario";
import { receiveRecords } from "@/testing/test-ledger";
import { expectText, pressControl } from "@/testing/user-actions";

async function renderAsCustomer(name, prepare) {
  const scenario = await createCustomerScenario();
  await prepare?.(scenario.merchantLedger, scenario);
  return { ...scenario, ...(await renderScreen(name, { ledger: scenario.ledger })) };
}

describe("Home", () => {
  it("shows the unpaid part of the next installment", async () => {
    await renderAsCustomer("CustomerHome", (ledger, { invoiceId }) =>
      addPayment(ledger, invoiceId, 260),
    );
    await expectText(
      "next-due",
      /Next payment · Fri 10 Apr70\.00 USDSamsung fridge · installment 3 of 10/,
    );
  });

  it("totals everything that is overdue, per currency", async () => {
    await renderAsCustomer("CustomerHome", (ledger, { customerId }) =>
      addDebt(ledger, { customerId, currency: "JOD", amount: "12.5", dueDate: "2026-03-01" }),
    );
    await expectText("next-due", /Due now · 33 days late12\.500 JOD220\.00 USD3 payments/);
  });

  it("opens an invoice's schedule with no way to change it", async () => {
    await renderAsCustomer("CustomerHome");
    await pressControl("Samsung fridge");
    await screen.findByTestId("installment-1");
    expect(screen.queryByRole("button", { name: "Record payment" })).toBeNull();
  });

  it("tells a blocked customer, who can call the shop", async () => {
    const { services } = await renderAsCustomer("CustomerHome", (ledger, { customerId }) =>
      updateCustomer(ledger, { id: customerId, isBlocked: true }),
    );
    await screen.findByText("New purchases are paused");
    await pressControl(/Call the shop/);
    expect(services.log.dialedPhones).toEqual(["+962790000101"]);
  });

  it("downloads the clearance of a settled invoice", async () => {
    const { services } = await renderAsCustomer("CustomerHome", async (ledger, { invoiceId }) => {
      await addPayment(ledger, invoiceId, 1100);
      const createdAt = ledger.getNow().toISOString();
      const data = { id: ledger.createId(), invoiceId, number: 7, date: "2026-03-15", createdAt };
      await receiveRecords(ledger, [{ type: "clearance", data }]);
    });
    await screen.findByText("You owe nothing");
    await pressControl("Download the clearance for Samsung fridge");
    await waitFor(() => expect(services.log.sharedDocuments).toHaveLength(1));
    expect(services.log.sharedDocuments[0].html).toMatch(/Clearance/i);
  });

  it("shows only the latest news, and leads to the feed", async () => {
    await renderAsCustomer("CustomerHome", async (ledger) => {
      await receiveNews(ledger, "Winter sale", "Heaters at half price.");
      await receiveNews(ledger, "Friday hours", "From 2 to 8.");
    });
    await screen.findByText("Friday hours");
    expect(screen.queryByText("Winter sale")).toBeNull();
    await pressControl("See all");
    expect(await screen.findByText("Winter sale")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Write news" })).toBeNull();
  });
});

describe("Payments", () => {
  it("lists payments and the down payment, newest first", async () => {
    await renderAsCustomer("CustomerPayments", (ledger, { invoiceId }) =>
      addPayment(ledger, invoiceId, 150),
    );
    const [payment, downPayment] = await screen.findAllByRole("button", { name: /Samsung fridge/ });
    expect(payment).toHaveTextContent(/15 Mar 2026.*150\.00 USD/);
    expect(downPayment).toHaveTextContent(/10 Jan 2026 · Down payment200\.00 USD/);
  });

  it("downloads the statement", async () => {
    const { services } = await renderAsCustomer("CustomerPayments");
    await pressControl("Statement");
    await waitFor(() => expect(services.log.sharedDocuments).toHaveLength(1));
    expect(services.log.sharedDocuments[0].html).toContain("1,100.00");
  });
});
