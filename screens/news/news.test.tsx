import { screen } from "@testing-library/react-native";

import { listNews } from "@/lib/db/news";
import { addCollectionScenario } from "@/testing/collection-scenario";
import { renderScreen } from "@/testing/render-screen";
import { createTestLedger } from "@/testing/test-ledger";
import { pressControl, typeText } from "@/testing/user-actions";

async function composeNews() {
  const ledger = await createTestLedger();
  const customers = await addCollectionScenario(ledger);
  await renderScreen("News", { ledger });
  await pressControl("Write news");
  await typeText("Title", "Friday hours");
  await typeText("Message", "From 2 to 8.");
  return { ledger, ...customers };
}

async function selectRecipient(name) {
  await pressControl("Selected", "radio");
  await pressControl("Recipients: Choose customers");
  await pressControl(name, "checkbox");
  await pressControl("Done");
}

it("lists news to all customers as waiting until it has synced", async () => {
  await composeNews();
  await pressControl("Send");
  const card = await screen.findByRole("button", { name: "Friday hours" });
  expect(card).toHaveTextContent(/All customers.*Waiting to send/);
});

it("sends to selected customers and names them on the item", async () => {
  const { ledger, halaId } = await composeNews();
  await selectRecipient("Hala Saleh");
  await pressControl("Send");
  await pressControl(/· 1 customer/);
  expect(await screen.findByText("Hala Saleh")).toBeOnTheScreen();
  expect(await listNews(ledger)).toMatchObject([{ audience: "selected", customerIds: [halaId] }]);
});

it("drops the selection when the audience goes back to all", async () => {
  const { ledger } = await composeNews();
  await selectRecipient("Hala Saleh");
  await pressControl("All customers", "radio");
  await pressControl("Send");
  await screen.findByText("Waiting to send");
  expect(await listNews(ledger)).toMatchObject([{ audience: "all", customerIds: [] }]);
});

it("rejects an empty selection", async () => {
  await composeNews();
  await pressControl("Selected", "radio");
  await pressControl("Send");
  expect(await screen.findByText("Choose at least one customer.")).toBeOnTheScreen();
});

it("says when a news item does not exist", async () => {
  await renderScreen("NewsItem", { params: { newsId: "unknown" } });
  expect(await screen.findByText("This news item is not here")).toBeOnTheScreen();
});
