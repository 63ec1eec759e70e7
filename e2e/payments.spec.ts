import type { Page } from "@playwright/test";

import { getInvoice, listInvoices } from "@/lib/db/invoices";
import { listReceipts } from "@/lib/db/receipts";
import { addMonths } from "@/lib/ledger";
import { addSale, toPlain } from "@/testing/ledger-scenario";

import { fillFields, getButton } from "./support/controls";
import { expect, type Shop, test } from "./support/fixtures";
import { openCustomerDevice, seedRoles } from "./support/roles";
import { closeAcceptedReceipt, seedInvoice } from "./support/sales";

const PAID_ROW_COLOR = "rgb(220, 252, 231)";

async function chooseMenuAction(page: Page, name: RegExp) {
  await getButton(page, "More actions").click();
  await getButton(page, name).click();
}

async function getSyncedInvoice(shop: Shop, invoiceId: string) {
  await shop.sync();
  return toPlain(await getInvoice(shop.ledger, invoiceId));
}

test("acceptance check 3: Partial then paid", async ({
  page,
  serverUrl,
  shop,
  openApp,
  openOtherDevice,
}) => {
  const { path, customerPhone: phone } = await seedRoles(shop);
  const customer = await openCustomerDevice(openOtherDevice, { serverUrl, phone });
  await openApp(shop.phone, path);
  await getButton(page, "Record payment").click();
  await fillFields(page, { Amount: "150" });
  await getButton(page, "Save 150.00 USD").click();
  await closeAcceptedReceipt(page);

  await expect(page.getByTestId("installment-1")).toContainText("Paid");
  await expect(page.getByTestId("installment-1")).toHaveCSS("background-color", PAID_ROW_COLOR);
  await expect(page.getByTestId("installment-2")).toContainText("Partly paid · 40.00 paid");
  await expect(page.getByTestId("invoice-remaining")).toHaveText("950.00 USD");
  await expect(customer.page.getByTestId("next-due")).toContainText(
    /70\.00 USD.*installment 2 of 10/,
  );
  await customer.expectPaymentNotice("150.00", "950.00");
});

test("acceptance check 4: Overpayment", async ({ page, shop, openApp }) => {
  const { invoiceId, path } = await seedInvoice(shop, { paidAmount: 1050 });
  await openApp(shop.phone, path);
  await getButton(page, "Record payment").click();
  await fillFields(page, { Amount: "60" });
  await getButton(page, "Save").click();

  await expect(page.getByText("Only 50.00 USD is left on this invoice.")).toBeVisible();
  await expect(page.getByRole("textbox", { name: "Amount" })).toHaveValue("60");
  expect(await getSyncedInvoice(shop, invoiceId)).toMatchObject({ remainingAmount: "50" });
});

test("acceptance check 5: Clearance", async ({ page, shop, openApp }) => {
  await openApp(shop.phone, (await seedInvoice(shop, { paidAmount: 990 })).path);
  await expect(getButton(page, "Clearance")).toBeDisabled();
  await expect(page.getByText("A clearance needs the invoice to be fully paid.")).toBeVisible();

  await getButton(page, "Record payment").click();
  await getButton(page, "Save 110.00 USD").click();
  await closeAcceptedReceipt(page);
  await getButton(page, "Clearance").click();

  await expect(page.getByRole("heading", { name: "Clearance no. 1" })).toBeVisible();
});

test("spreads one amount over two invoices from Home", async ({ page, shop, openApp }) => {
  const { customerId } = await seedInvoice(shop);
  const saleDate = shop.ledger.getToday();
  await addSale(shop.ledger, customerId, { item: "Washer", saleDate, firstDueDate: saleDate });
  await shop.sync();
  await openApp(shop.phone);
  await getButton(page, "Payment").click();
  await getButton(page.getByRole("dialog"), /Sami K\./).click();
  await getButton(page, /Everything owed/).click();
  await fillFields(page, { Amount: "150" });
  await getButton(page, "Save 150.00 USD").click();
  await closeAcceptedReceipt(page);

  await shop.sync();
  expect(await listReceipts(shop.ledger)).toMatchObject([{ lineCount: 2 }]);
  expect(toPlain(await listInvoices(shop.ledger))).toMatchObject([
    { item: "Washer", paidTotal: "110" },
    { item: "Samsung fridge", paidTotal: "40" },
  ]);
});

test("re-enters a paper receipt under its number", async ({ page, shop, openApp }) => {
  const { invoiceId, path } = await seedInvoice(shop);
  await openApp(shop.phone, path);
  await getButton(page, "Record payment").click();
  await getButton(page, "Paper receipt").click();
  await fillFields(page, { "Number on the paper receipt": "K-0077" });
  await getButton(page, "Save 110.00 USD").click();
  await closeAcceptedReceipt(page);

  expect(await getSyncedInvoice(shop, invoiceId)).toMatchObject({
    payments: [{ number: "K-0077", amount: "110" }],
  });
});

test("settles early with a discount", async ({ page, shop, openApp }) => {
  const { invoiceId, path } = await seedInvoice(shop);
  await openApp(shop.phone, path);
  await chooseMenuAction(page, /Settle early/);
  await fillFields(page, { Discount: "60" });
  await getButton(page, "Record and settle").click();
  await closeAcceptedReceipt(page);

  await expect(getButton(page, "Issue clearance")).toBeVisible();
  expect(await getSyncedInvoice(shop, invoiceId)).toMatchObject({
    status: "settled",
    payments: [{ amount: "1040" }, { kind: "discount", amount: "60" }],
  });
});

test("writes off the remainder", async ({ page, shop, openApp }) => {
  const { invoiceId, path } = await seedInvoice(shop, { paidAmount: 150 });
  await openApp(shop.phone, path);
  await chooseMenuAction(page, /Write off/);
  await fillFields(page, { Reason: "Left the country" });
  await getButton(page, "Write off 950.00 USD").click();

  await expect(page.getByText("A written-off invoice gets no clearance.")).toBeVisible();
  await expect
    .poll(() => getSyncedInvoice(shop, invoiceId))
    .toMatchObject({ status: "written_off" });
});

test("reschedules the unpaid installments", async ({ page, shop, openApp }) => {
  const { invoiceId, path } = await seedInvoice(shop, { paidAmount: 110 });
  await openApp(shop.phone, path);
  await chooseMenuAction(page, /Postpone or reschedule/);
  await page.getByRole("radio", { name: "By months" }).click();
  const firstDueDate = addMonths(shop.ledger.getToday(), 4);
  await page.getByLabel("First due date").fill(firstDueDate);
  await fillFields(page, { Months: "2", Reason: "Travelling" });
  await expect(page.getByTestId(/^preview-/)).toHaveText([/495\.00$/, /495\.00$/]);
  await getButton(page, "Save new schedule").click();

  await expect(page.getByTestId(/^installment-/)).toHaveCount(3);
  await expect
    .poll(() => getSyncedInvoice(shop, invoiceId))
    .toMatchObject({ nextDueDate: firstDueDate, scheduleHistory: [{ reason: "Travelling" }] });
});

test("voids a payment and strikes it through", async ({ page, shop, openApp }) => {
  const { invoiceId, path } = await seedInvoice(shop, { paidAmount: 150 });
  await openApp(shop.phone, path);
  await page.getByRole("radio", { name: "Payments · 1" }).click();
  await page.getByTestId(/^receipt-/).click();
  await chooseMenuAction(page, /Delete payment/);
  await fillFields(page, { Reason: "Wrong customer" });
  await getButton(page, "Delete payment").click();
  await expect(page.getByRole("heading", { name: "Payment deleted" })).toBeVisible();
  await getButton(page, "Close").click();

  await expect(page.getByTestId(/^receipt-/).getByText("150.00")).toHaveCSS(
    "text-decoration-line",
    "line-through",
  );
  await expect
    .poll(() => getSyncedInvoice(shop, invoiceId))
    .toMatchObject({ remainingAmount: "1100" });
});

test("cancels an invoice with a refund", async ({ page, shop, openApp }) => {
  const { invoiceId, path } = await seedInvoice(shop, { paidAmount: 150 });
  await openApp(shop.phone, path);
  await chooseMenuAction(page, /Cancel invoice/);
  await fillFields(page, { Reason: "Returned", Refund: "300" });
  await getButton(page, "Cancel invoice").click();

  await expect(page.getByText("Returned · 300.00 USD refunded · Cash")).toBeVisible();
  await expect
    .poll(() => getSyncedInvoice(shop, invoiceId))
    .toMatchObject({ status: "cancelled", cancellation: { refund: "300" } });
});
