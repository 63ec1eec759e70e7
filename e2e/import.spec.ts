import type { Page } from "@playwright/test";

import { listInvoices } from "@/lib/db/invoices";
import { buildContractSheet, buildWorkbook, readImportSample } from "@/testing/import-files";

import { getButton } from "./support/controls";
import { expect, type Shop, test } from "./support/fixtures";

async function chooseFile(page: Page, name: string, bytes: Uint8Array): Promise<void> {
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: /^Choose (a|another) file$/ }).click();
  await (await fileChooser).setFiles({ name, mimeType: "", buffer: Buffer.from(bytes) });
}

async function expectSyncedInvoiceCount(shop: Shop, invoiceCount: number): Promise<void> {
  await expect
    .poll(async () => {
      await shop.sync();
      return listInvoices(shop.ledger);
    })
    .toHaveLength(invoiceCount);
}

test("imports a sample after a file with bad rows, and undoes the import", async ({
  page,
  shop,
  openApp,
}) => {
  await openApp(shop.phone, "/import");
  await chooseFile(page, "two-bad-rows.csv", readImportSample("two-bad-rows.csv"));
  await expect(page.getByText("Cell K3")).toBeVisible();

  await chooseFile(page, "windows-1256.csv", readImportSample("windows-1256.csv"));
  await expect(page.getByText("640.375 JOD")).toBeVisible();
  await expect(page.getByText("لينا منصور")).toBeVisible();
  await getButton(page, "Import").click();
  await expect(page.getByRole("heading", { name: "Import complete" })).toBeVisible();
  await expectSyncedInvoiceCount(shop, 4);

  await getButton(page, "Done").click();
  await page.getByRole("button", { name: /^Undo the import of/ }).click();
  await getButton(page, "Undo import").click();
  await expectSyncedInvoiceCount(shop, 0);
});

test("imports a workbook with no network", async ({ page, context, shop, openApp }) => {
  await openApp(shop.phone, "/import");
  await expect(getButton(page, "Choose a file")).toBeVisible();
  await context.setOffline(true);

  const sheet = buildContractSheet([{ "Sale date": "2025-09-05", "Paid so far": 200 }]);
  await chooseFile(page, "contracts.xlsx", buildWorkbook({ Contracts: sheet }));
  await getButton(page, "Import").click();
  await getButton(page, "View customers").click();

  await expect(page.getByRole("button", { name: /Sami K\./ })).toContainText("1,000.000");
});
