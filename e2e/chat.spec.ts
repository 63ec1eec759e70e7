import { listChatMessages } from "@/lib/db/chat-messages";

import { getButton } from "./support/controls";
import { expect, test } from "./support/fixtures";
import { seedInvoice } from "./support/sales";

test("the assistant answers from totals alone, and keeps the thread", async ({
  page,
  shop,
  openApp,
}) => {
  await seedInvoice(shop, { paidAmount: 150 });
  await openApp(shop.phone);
  await getButton(page, "Assistant").first().click();

  const request = page.waitForRequest(
    (candidate) => candidate.method() === "POST" && candidate.url().endsWith("/chat/assistant"),
  );
  await page.getByLabel("Your question").fill("Did ٠٧٩١٢٣٤٥٦٧ pay 150.500?");
  await page.keyboard.press("Enter");

  await expect(page.getByRole("log")).toContainText("owed to you 950.00");
  await expect(page.getByLabel("Your question")).toBeFocused();
  expect((await request).postDataJSON().question).toBe("Did [phone] pay 150.500?");
  expect((await request).postData()).not.toContain("Sami");
  await expect
    .poll(async () => {
      await shop.sync();
      return listChatMessages(shop.ledger, { thread: "assistant", limit: 10 });
    })
    .toMatchObject([{ role: "user", text: "Did [phone] pay 150.500?" }, { role: "ai" }]);
});

test("Treasury's accountant needs a connection, and its findings do not", async ({
  page,
  context,
  shop,
  openApp,
}) => {
  await seedInvoice(shop);
  await openApp(shop.phone, "/treasury?currency=USD");
  const suggestion = getButton(page, "How much can I put into new sales?");
  await expect(suggestion).toBeEnabled();

  await context.setOffline(true);
  await expect(page.getByText("Needs connection")).toBeVisible();
  await expect(suggestion).toBeDisabled();
  await expect(page.getByText("1 sale has no cost")).toBeVisible();

  await context.setOffline(false);
  await suggestion.click();
  await expect(page.getByRole("log")).toContainText("owed to you 1100.00");
});

test("a question that failed is answered on a retry", async ({ page, shop, openApp }) => {
  await openApp(shop.phone, "/assistant");
  await page.route("**/chat/*", (route) => route.abort());
  await getButton(page, "How much is overdue?").click();
  await expect(page.getByText("Wafi cannot reach the server.")).toBeVisible();

  await page.unrouteAll();
  await getButton(page, "Try again").click();

  await expect(page.getByRole("log")).toContainText("Here is a summary of your ledger");
});
