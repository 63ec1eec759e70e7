import { addMonths } from "@/lib/ledger";
import { addCustomer, addPayment, addSale } from "@/testing/ledger-scenario";

import { expect, type Shop, test } from "./support/fixtures";

/** Today: a sale of 1,300 USD with 200 down, and a payment of 110. */
async function seedDay({ ledger, sync }: Shop): Promise<void> {
  const saleDate = ledger.getToday();
  const fields = { saleDate, firstDueDate: addMonths(saleDate, 1) };
  await addPayment(ledger, await addSale(ledger, await addCustomer(ledger), fields), 110);
  await sync();
}

test("acceptance check 11: Daily report", async ({ page, shop, openApp }) => {
  await seedDay(shop);
  await openApp(shop.phone, "/reports");

  const body = page.locator("body");
  await expect(body).toContainText(/Net cash\s*\+310\.00 USD/);
  await expect(body).toContainText(/Sales · 1\s*1,300\.00/);
  await expect(body).toContainText(/Down payments · 1\s*200\.00/);
  await expect(body).toContainText(/Payments · 1\s*110\.00/);
  await expect(body).toContainText(/Should be in the drawer\s*310\.00 USD/);
  await expect(body).not.toContainText("JOD");

  await page.getByRole("button", { name: "Share as PDF" }).click();
  const printedPage = page.frameLocator("#wafi-print-frame").locator("body");
  await expect(printedPage).toContainText(/Net cash\s*310\.00/);
  await expect(printedPage).not.toContainText("JOD");
});

test.describe("in Arabic", () => {
  test.use({ locale: "ar-JO" });

  test("the chart runs from right to left and shows the touched day", async ({
    page,
    shop,
    openApp,
  }) => {
    await seedDay(shop);
    await openApp(shop.phone, "/reports");
    const plot = page.getByTestId("chart-plot");
    const readout = page.getByTestId("chart-readout");
    await expect(readout).toContainText("110.00");
    const { width = 0 } = (await plot.boundingBox()) ?? {};

    await plot.click({ position: { x: width - 5, y: 50 } });
    await expect(readout).not.toContainText("110.00");
    await plot.click({ position: { x: 5, y: 50 } });
    await expect(readout).toContainText("110.00");
  });
});
