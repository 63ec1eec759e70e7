import { screen, waitFor } from "@testing-library/react-native";

import { addCustomer, addPayment, addSale } from "@/testing/ledger-scenario";
import { removeInactiveQueries } from "@/testing/query-cache";
import { renderScreen } from "@/testing/render-screen";
import { createSaleScenario } from "@/testing/sale-scenario";
import { chooseOption, fillFields, pressControl } from "@/testing/user-actions";

/** An overdue fridge, and a washer that the paper receipt B-0077 settled. */
async function openList() {
  const { ledger } = await createSaleScenario();
  const customerId = await addCustomer(ledger, { name: "Lina Mansour" });
  const washerId = await addSale(ledger, customerId, { item: "Washer" });
  await addPayment(ledger, washerId, 1100, { originalNumber: "B-0077" });
  await renderScreen("Invoices", { ledger });
  await screen.findByText("Washer");
}

it("offers a sale in an empty shop", async () => {
  await renderScreen("Invoices");

  expect(await screen.findByText("No invoices yet")).toBeOnTheScreen();
});

it("shows each invoice's status and what remains on all of them", async () => {
  await openList();

  expect(screen.getByTestId("invoice-A-0001")).toHaveTextContent(/0 of 10 paid · 33 days late/);
  expect(screen.getByTestId("invoice-A-0002")).toHaveTextContent(/Lina Mansour.*Settled/);
  expect(await screen.findByTestId("invoice-totals")).toHaveTextContent(/1,100\.00 USD/);
});

it("filters by status", async () => {
  await openList();
  await chooseOption("Overdue · 1");

  await waitFor(() => expect(screen.queryByText("Washer")).not.toBeOnTheScreen());
  expect(screen.getByText("Samsung fridge")).toBeOnTheScreen();
});

it("finds an invoice by a receipt number", async () => {
  await openList();
  await fillFields({ "Customer, item or number": "b-0077" });

  await waitFor(() => expect(screen.queryByText("Samsung fridge")).not.toBeOnTheScreen());
  expect(screen.getByText("Washer")).toBeOnTheScreen();
});

it("keeps the search box when a search is cleared after the cache has expired", async () => {
  await openList();
  const searchField = screen.getByLabelText("Customer, item or number");
  await fillFields({ "Customer, item or number": "zzz" });
  await screen.findByText("No results");
  removeInactiveQueries();

  await pressControl("Clear search");

  expect(searchField).toBeOnTheScreen();
});

it("opens an invoice", async () => {
  await openList();
  await pressControl(/Samsung fridge/);

  expect(await screen.findByText("Invoice A-0001 · Sami K.")).toBeOnTheScreen();
});
