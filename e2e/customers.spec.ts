import { addCollectionScenario } from "@/testing/collection-scenario";
import { addCustomer } from "@/testing/ledger-scenario";

import { listSeriousViolations } from "./support/accessibility";
import { expect, test } from "./support/fixtures";

test("collects from Home in two taps and updates its figures", async ({ page, shop, openApp }) => {
  await addCollectionScenario(shop.ledger);
  await shop.sync();
  await openApp(shop.phone);
  await expect(page.getByRole("button", { name: /Overdue · 1/ })).toContainText("110.00 USD");
  expect(await listSeriousViolations(page)).toEqual([]);

  await page.getByRole("button", { name: "Collect from Sami K." }).click();
  await page.getByRole("button", { name: /^Save/ }).click();
  await expect(page).toHaveURL(/receipts/);
  await page.goBack();
  await expect(page.getByRole("button", { name: /Collected today/ })).toContainText("110.00 USD");
  await expect(page.getByRole("button", { name: /Overdue · 0/ })).toBeVisible();
});

test("adds, blocks and deletes a customer", async ({ page, shop, openApp }) => {
  await openApp(shop.phone, "/customers");
  await expect(page.getByText("No customers yet")).toBeVisible();
  await page.getByRole("button", { name: "Add customer" }).click();
  await page.getByLabel("Name", { exact: true }).fill("Yousef Awad");
  await page.keyboard.press("Escape");
  await page.getByRole("button", { name: "Keep editing" }).click();
  expect(await listSeriousViolations(page)).toEqual([]);
  await page.getByLabel("Name", { exact: true }).press("Enter");

  const blockSwitch = page.getByRole("switch", { name: "Block new sales" });
  expect(await blockSwitch.boundingBox()).toMatchObject({ width: 44, height: 44 });
  await blockSwitch.click();
  await expect(page.getByTestId("customer-balance")).toContainText("Blocked");
  await page.getByRole("button", { name: "Delete customer" }).click();
  await page.getByRole("button", { name: "Delete", exact: true }).click();
  await expect(page.getByText("No customers yet")).toBeVisible();
});

test("a promise to pay today brings the customer to the top", async ({ page, shop, openApp }) => {
  await addCollectionScenario(shop.ledger);
  await shop.sync();
  await openApp(shop.phone, "/to-collect");
  await page.getByRole("button", { name: "Note: Hala Saleh" }).click();
  await page.getByLabel("What was said").fill("Coming after work");
  await page.getByLabel("Promised to pay on").fill(shop.ledger.getToday());
  await page.getByLabel("What was said").click();
  await expect(page.getByRole("dialog").getByText("Today", { exact: true })).toBeVisible();
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByRole("button", { name: /Hala Saleh.*Promised for today/ })).toBeVisible();

  // The list recycles its rows, so their order in the document is not their order on screen.
  const getTop = async (name: string) =>
    (await page.getByRole("button", { name: `Note: ${name}` }).boundingBox())?.y ?? NaN;
  await expect
    .poll(async () => (await getTop("Sami K.")) - (await getTop("Hala Saleh")))
    .toBeGreaterThan(0);
  expect(await listSeriousViolations(page)).toEqual([]);
});

test("shows the list beside the customer at a computer, also after a reload", async ({
  page,
  shop,
  openApp,
}) => {
  await addCollectionScenario(shop.ledger);
  await shop.sync();
  await page.setViewportSize({ width: 1280, height: 800 });
  await openApp(shop.phone, "/customers");
  await page.getByRole("button", { name: /Sami K/ }).click();
  await expect(page).toHaveURL(/selectedId=/);
  await page.reload();
  await expect(page.getByTestId("customer-balance")).toContainText("1,100.00 USD");
  await expect(page.getByRole("button", { name: /Hala Saleh/ })).toBeVisible();
  expect(await listSeriousViolations(page)).toEqual([]);
});

test("a covered list renders no further rows", async ({ page, shop, openApp }) => {
  for (let number = 10; number < 50; number++)
    await addCustomer(shop.ledger, { name: `Customer ${number}` });
  await shop.sync();
  await openApp(shop.phone, "/customers");

  await page.getByRole("button", { name: /Customer 10/ }).click();
  await expect(page.getByRole("switch", { name: "Block new sales" })).toBeVisible();

  await expect(page.getByText("Customer 11")).toBeAttached();
  await expect(page.getByText("Customer 49")).not.toBeAttached();
});
