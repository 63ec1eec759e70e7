import { addCustomer, addShareholder } from "@/testing/ledger-scenario";

import { fillFields, getButton } from "./support/controls";
import { expect, test } from "./support/fixtures";
import { closeAcceptedReceipt } from "./support/sales";

test("treasury: capital reaches another device", async ({
  page,
  shop,
  openApp,
  openOtherDevice,
}) => {
  await openApp(shop.phone, "/treasury");
  await getButton(page, "Add capital").click();
  await fillFields(page, { Amount: "5000" });
  await getButton(page, /^Save/).click();
  await getButton(page, "Withdraw").click();
  await fillFields(page, { Amount: "600" });
  await getButton(page, /^Save/).click();
  const otherPage = await openOtherDevice(shop.phone, "/treasury");
  await expect(otherPage.getByTestId("capital")).toHaveText("4,400.000 JOD");
});

test("debts: a customer's debt is recorded and paid", async ({ page, shop, openApp }) => {
  const customerId = await addCustomer(shop.ledger);
  await shop.sync();
  await openApp(shop.phone, `/customers/${customerId}`);
  await getButton(page, "Add debt").click();
  await fillFields(page, { Amount: "80", "What for": "Repair" });
  await getButton(page, "Save").click();
  await expect(page.getByTestId("customer-balance")).toContainText("80.000 JOD");
  await getButton(page, /Repair/).click();
  await getButton(page.getByTestId("debt-detail"), "Record payment").click();
  await fillFields(page, { Amount: "30" });
  await getButton(page, /^Save/).click();
  await closeAcceptedReceipt(page);
  await expect(page.getByTestId("debt-remaining")).toHaveText("50.000 JOD");
});

test("suppliers: a payment lowers the running balance", async ({ page, shop, openApp }) => {
  await openApp(shop.phone, "/suppliers");
  await getButton(page, "Add supplier").click();
  await fillFields(page, { Name: "Petra" });
  await getButton(page, "Save").click();
  await getButton(page, "Record purchase").click();
  await fillFields(page, { Amount: "1150" });
  await getButton(page, /^Save/).click();
  await getButton(page, "Pay supplier").click();
  await fillFields(page, { Amount: "300" });
  await getButton(page, /^Save/).click();
  await expect(page.getByText("Balance 850.000")).toBeVisible();
  await getButton(page, "Back").click();
  await expect(getButton(page, /Petra/)).toContainText("850.000 JOD");
});

test("trust receipts: one is held and returned", async ({ page, shop, openApp }) => {
  await openApp(shop.phone, "/trust-receipts");
  await getButton(page, "Add trust receipt").click();
  await fillFields(page, { Depositor: "Huda", Amount: "150", Purpose: "Ordered fridge" });
  await getButton(page, "Save").click();
  await getButton(page, "Return the money").click();
  await getButton(page, "Return 150.000 JOD").click();
  await getButton(page, "Back").click();
  await page.getByRole("radio", { name: "Returned · 1" }).click();
  await expect(getButton(page, /Huda/)).toContainText("Returned on");
});

test("shareholders: a second distribution of a period warns", async ({ page, shop, openApp }) => {
  await addShareholder(shop.ledger, "Nabil", 20);
  await shop.sync();
  await openApp(shop.phone, "/shareholders");
  await getButton(page, "Distribute profit").click();
  await fillFields(page, { "Profit to split": "1000" });
  await getButton(page, "Distribute").click();
  await expect(getButton(page, /Nabil/)).toContainText("200.000 JOD");
  await getButton(page, "Distribute profit").click();
  await expect(page.getByText("Some of these days were already distributed")).toBeVisible();
});

test("cash book: the drawer follows a count and an expense", async ({ page, shop, openApp }) => {
  await openApp(shop.phone, "/cash-book");
  await getButton(page, "Count").click();
  await fillFields(page, { "Cash you counted": "200" });
  await getButton(page, "Record the difference").click();
  await getButton(page, "Expense").click();
  await fillFields(page, { "What for": "Fuel", Amount: "18.5" });
  await getButton(page, /^Save/).click();
  await expect(page.getByTestId("drawer")).toHaveText("181.500 JOD");
});
