import { screen, waitFor } from "@testing-library/react-native";

import { listReceipts } from "@/lib/db/receipts";
import { addCollectionScenario } from "@/testing/collection-scenario";
import { renderScreen } from "@/testing/render-screen";
import { createTestLedger } from "@/testing/test-ledger";
import { pressControl } from "@/testing/user-actions";

async function renderHome(options = {}) {
  const ledger = await createTestLedger({ shop: { ownerName: "Abu Omar Haddad" } });
  await addCollectionScenario(ledger);
  return renderScreen("Home", { ledger, ...options });
}

const findTile = (name) => screen.findByRole("button", { name });

it("greets the owner by first name, keeping a prefix such as Abu", async () => {
  await renderHome();
  expect(await screen.findByRole("heading", { name: /^Good \w+, Abu Omar$/ })).toBeOnTheScreen();
});

it("shows each figure per currency", async () => {
  await renderHome();
  expect(await findTile(/Due today · 1/)).toHaveTextContent(/100\.000 JOD0\.00 USD/);
  expect(await findTile(/Overdue · 1/)).toHaveTextContent(/0\.000 JOD110\.00 USD/);
  expect(await findTile(/Capital used/)).toHaveTextContent(/300\.000 JOD1,000\.00 USD/);
});

it("narrows the figures and the list to one currency", async () => {
  await renderHome();
  await screen.findByText("Sami K.");
  await pressControl("JOD", "radio");
  await waitFor(() => expect(screen.queryByText("Sami K.")).toBeNull());
  expect(await findTile(/Capital used/)).not.toHaveTextContent(/USD/);
});

it("hides every amount", async () => {
  await renderHome();
  await screen.findByText("Sami K.");
  await pressControl("Hide amounts");
  expect(screen.queryByText(/\d\.\d\d/)).toBeNull();
});

it("collects a due installment in two taps", async () => {
  const { ledger } = await renderHome();
  await pressControl("Collect from Sami K.");
  await pressControl(/^Save/);
  await waitFor(async () => {
    expect((await listReceipts(ledger)).map(({ amount }) => amount.toFixed())).toEqual(["110"]);
  });
});

it("opens the list behind a tile", async () => {
  const { navigation } = await renderHome();
  await pressControl(/Overdue · 1/);
  expect(navigation.getCurrentRoute()).toMatchObject({
    name: "ToCollect",
    params: { period: "overdue" },
  });
});

it("leads a new shop to its first sale", async () => {
  const { navigation } = await renderScreen("Home");
  await pressControl("Start a sale");
  expect(navigation.getCurrentRoute().name).toBe("NewSale");
});

it("words the delay in Arabic", async () => {
  await renderHome({ language: "ar" });
  expect(await screen.findByText(/· تأخير 5 أيام$/)).toBeOnTheScreen();
});

it("mounts the next tab ahead and stays on Home", async () => {
  const { navigation } = await renderHome();

  await screen.findByPlaceholderText("Name or phone", { includeHiddenElements: true });

  expect(navigation.getCurrentRoute()?.name).toBe("Home");
});
