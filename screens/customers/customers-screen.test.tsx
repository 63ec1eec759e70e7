import { screen, waitFor } from "@testing-library/react-native";

import { listCustomers } from "@/lib/db/customers";
import { addCollectionScenario } from "@/testing/collection-scenario";
import { removeInactiveQueries } from "@/testing/query-cache";
import { renderScreen } from "@/testing/render-screen";
import { createTestLedger } from "@/testing/test-ledger";
import { pressControl, typeText } from "@/testing/user-actions";

async function renderCustomers(options = {}) {
  const ledger = await createTestLedger();
  await addCollectionScenario(ledger);
  const app = await renderScreen("Customers", { ledger, ...options });
  await screen.findByText("Sami K.");
  return app;
}

const listNames = () =>
  screen.queryAllByText(/^(Sami K\.|Hala Saleh|Rana Qasem)$/).map(({ props }) => props.children);

it("shows each customer's balance and status", async () => {
  await renderCustomers();
  expect(screen.getByRole("button", { name: /Sami K/ })).toHaveTextContent(
    /5 days late1,100\.00 USD/,
  );
  expect(screen.getByRole("button", { name: /Hala/ })).toHaveTextContent(/Due today300\.000 JOD/);
  expect(screen.getByRole("button", { name: /Rana/ })).toHaveTextContent(/Paid up/);
});

it("finds a customer by part of the phone", async () => {
  await renderCustomers();
  await typeText("Name or phone", "0142");
  await waitFor(() => expect(listNames()).toEqual(["Rana Qasem"]));
});

it("keeps the search box when nothing matches", async () => {
  await renderCustomers();
  await typeText("Name or phone", "zzz");
  expect(await screen.findByText("No results")).toBeOnTheScreen();
  await pressControl("Clear search");
  expect(screen.getByLabelText("Name or phone")).toBeOnTheScreen();
  expect(screen.queryByText("No customers yet")).toBeNull();
});

it("keeps the search box when a search is cleared after the cache has expired", async () => {
  await renderCustomers();
  const searchField = screen.getByLabelText("Name or phone");
  await typeText("Name or phone", "zzz");
  await screen.findByText("No results");
  removeInactiveQueries();

  await pressControl("Clear search");

  expect(searchField).toBeOnTheScreen();
});

it("filters the overdue customers", async () => {
  await renderCustomers();
  await pressControl("Overdue · 1", "radio");
  await waitFor(() => expect(listNames()).toEqual(["Sami K."]));
});

it("adds the first customer and opens them", async () => {
  const { ledger, navigation } = await renderScreen("Customers");
  await screen.findByText("No customers yet");
  await pressControl("Add customer");
  await typeText("Name", " Sami K. ");
  await typeText("Phone", "٠٧٩٠٠٠٠١١٧");
  await pressControl("Save customer");
  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe("Customer"));
  expect(await listCustomers(ledger)).toMatchObject([{ name: "Sami K.", phone: "+962790000117" }]);
});

it("names what is wrong beside each field", async () => {
  await renderCustomers();
  await pressControl("Add customer");
  await typeText("Phone", "079");
  await pressControl("Save customer");
  expect(await screen.findByText("Fill this in.")).toBeOnTheScreen();
  expect(screen.getByText(/Enter a full phone number/)).toBeOnTheScreen();
});

it("warns of a duplicate phone", async () => {
  await renderCustomers();
  await pressControl("Add customer");
  await typeText("Phone", "+962 79 000 0117");
  expect(await screen.findByText("Sami K. already has this phone number.")).toBeOnTheScreen();
});

it("fills the form from a contact, asking which number", async () => {
  const contact = { name: "Yousef Awad", phones: ["0790000201", "0780000202"] };
  await renderCustomers({
    services: { contacts: { pick: async () => ({ ok: true, value: contact }) } },
  });
  await pressControl("Add customer");
  await pressControl("Pick from contacts");
  await pressControl("0780000202", "radio");
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Yousef Awad");
  expect(screen.getByLabelText("Phone")).toHaveDisplayValue("0780000202");
});

it("says so when access to contacts is denied", async () => {
  const pick = async () => ({ ok: false, error: { code: "permission_denied" } });
  await renderCustomers({ services: { contacts: { pick } } });
  await pressControl("Add customer");
  await pressControl("Pick from contacts");
  expect(await screen.findByText(/may not read your contacts/)).toBeOnTheScreen();
});

it("offers a representative no way to add a customer", async () => {
  await renderScreen("Customers", { ledger: await createTestLedger({ account: { role: "rep" } }) });
  expect(await screen.findByText(/when the shop assigns them to you/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Add customer" })).toBeNull();
});
