import type { Page } from "@playwright/test";
import Decimal from "decimal.js";

import { updateCustomer } from "@/lib/db/customers";
import { listInvoices } from "@/lib/db/invoices";
import { updateShop } from "@/lib/db/shop";
import { addMonths } from "@/lib/ledger";
import { addCustomer, addEntry, toPlain } from "@/testing/ledger-scenario";

import { fillFields, getButton, pressTabUntilFocused } from "./support/controls";
import { expect, type Shop, test } from "./support/fixtures";
import { closeAcceptedReceipt } from "./support/sales";

const TERMS = {
  Item: "Samsung fridge",
  "Selling price": "1200",
  "Down payment": "200",
  Interest: "10",
  Months: "10",
};

/** Syncs a customer and ample capital, and returns the path of a new sale to that customer. */
async function seedBuyer(shop: Shop): Promise<string> {
  const customerId = await addCustomer(shop.ledger);
  for (const currency of ["JOD", "USD"] as const) {
    await addEntry(shop.ledger, { kind: "capital_deposit", amount: "10000", currency });
  }
  await shop.sync();
  return `/sales/new?customerId=${customerId}`;
}

async function submitSale(page: Page, currency: string, terms: Record<string, string>) {
  await page.getByRole("radio", { name: currency }).click();
  await fillFields(page, terms);
  await getButton(page, "Preview schedule").click();
  await getButton(page, "Save sale").click();
}

async function listSyncedInvoices(shop: Shop) {
  await shop.sync();
  return toPlain(await listInvoices(shop.ledger));
}

test("acceptance check 1: Sale schedule", async ({ page, shop, openApp }) => {
  await openApp(shop.phone);
  await getButton(page, "New sale").first().click();
  await getButton(page, /Choose customer/).click();
  await getButton(page, "New customer").click();
  await fillFields(page, { Name: "Sami K." });
  await getButton(page, "Save customer").click();
  await submitSale(page, "USD", TERMS);
  await expect(page.getByText("Your capital is 0")).toBeVisible();
  await getButton(page, "Save anyway").click();
  await expect(page.getByRole("heading", { name: "Down payment recorded" })).toBeVisible();
  await closeAcceptedReceipt(page);

  await expect(page.getByText("0.00 paid of 1,100.00")).toBeVisible();
  await expect(page.getByTestId(/^installment-/)).toHaveText(Array(10).fill(/110\.00$/));
  await expect(page.getByTestId("invoice-remaining")).toHaveText("1,100.00 USD");
  expect(await listSyncedInvoices(shop)).toMatchObject([{ remainingAmount: "1100" }]);
});

test("acceptance check 2: JOD rounding", async ({ page, shop, openApp }) => {
  await openApp(shop.phone, await seedBuyer(shop));
  await submitSale(page, "JOD", { Item: "Heater", "Selling price": "100.000", Months: "3" });

  await expect(page.getByTestId(/^installment-/)).toHaveText([/33\.333$/, /33\.333$/, /33\.334$/]);
});

test("acceptance check 6: Capital limit", async ({ page, shop, openApp }) => {
  await updateShop(shop.ledger, { invoiceLimitUsd: new Decimal(500) });
  await openApp(shop.phone, await seedBuyer(shop));
  await submitSale(page, "USD", { Item: "Sofa", "Selling price": "800", Months: "8" });

  await expect(
    page.getByText("Your limit is 500.00 USD. This sale is 300.00 USD over it."),
  ).toBeVisible();
  await getButton(page, "Go back").click();
  expect(await listSyncedInvoices(shop)).toEqual([]);

  await getButton(page, "Save sale").click();
  await getButton(page, "Save anyway").click();
  await expect(page.getByTestId("invoice-remaining")).toHaveText("800.00 USD");
  await expect.poll(() => listSyncedInvoices(shop)).toMatchObject([{ totalAmount: "800" }]);
});

test("acceptance check 7: Blocked customer", async ({ page, shop, openApp }) => {
  const id = await addCustomer(shop.ledger);
  await updateCustomer(shop.ledger, { id, isBlocked: true });
  await shop.sync();
  await openApp(shop.phone, `/customers/${id}`);
  await getButton(page, "New sale").first().click();

  await expect(page.getByRole("alert").getByText("Sami K. is blocked")).toBeVisible();
  await fillFields(page, TERMS);
  await page.keyboard.press("Enter");
  await expect(getButton(page, "Preview schedule")).toBeDisabled();
  expect(await listSyncedInvoices(shop)).toEqual([]);
});

test("enters an existing contract with its paid installments", async ({ page, shop, openApp }) => {
  const saleDate = addMonths(shop.ledger.getToday(), -3);
  await openApp(shop.phone, await seedBuyer(shop));
  await page.getByRole("switch", { name: "Existing contract" }).click();
  await page.getByLabel("Sale date").fill(saleDate);
  await submitSale(page, "USD", { ...TERMS, "Contract number": "88", "Installments paid": "3" });

  await expect(page.getByTestId("invoice-remaining")).toHaveText("770.00 USD");
  await expect
    .poll(() => listSyncedInvoices(shop))
    .toMatchObject([{ saleDate, status: "active", paidInstallmentCount: 3 }]);
});

test("takes a sale and a payment from the keyboard alone", async ({ page, shop, openApp }) => {
  await seedBuyer(shop);
  await page.setViewportSize({ width: 1280, height: 800 });
  await openApp(shop.phone, "/sales/new");

  async function activateButton(name: string | RegExp) {
    await pressTabUntilFocused(page, getButton(page, name));
    await page.keyboard.press("Enter");
  }

  await activateButton(/Choose customer/);
  await activateButton(/Sami K\./);
  for (const [name, text] of Object.entries({
    Item: "Oven",
    "Selling price": "300",
    Months: "3",
  })) {
    await pressTabUntilFocused(page, page.getByRole("textbox", { name, exact: true }));
    await page.keyboard.insertText(text);
  }
  await page.keyboard.press("Enter");
  await activateButton("Save sale");
  await activateButton("Record payment");
  await expect(page.getByRole("textbox", { name: "Amount" })).toBeFocused();
  await page.keyboard.press("ControlOrMeta+A");
  await page.keyboard.insertText("150");
  await page.keyboard.press("Enter");

  await expect(page.getByText("Saved to your account")).toBeVisible();
  expect(await listSyncedInvoices(shop)).toMatchObject([{ item: "Oven", paidTotal: "150" }]);
});
