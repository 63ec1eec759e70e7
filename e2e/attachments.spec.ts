import type { Page } from "@playwright/test";

import type { FileContent } from "@/lib/services/files";
import { MISLABELED_FILE, PNG_FILE } from "@/testing/sample-files";

import { getButton } from "./support/controls";
import { expect, test } from "./support/fixtures";
import { seedInvoice } from "./support/sales";

async function chooseFile(page: Page, source: RegExp, file: FileContent): Promise<void> {
  const chooser = page.waitForEvent("filechooser");
  await getButton(page, source).click();
  const { name, mimeType, bytes } = file;
  await (await chooser).setFiles({ name, mimeType, buffer: Buffer.from(bytes) });
}

test("a photo attached to a payment offline opens on another device", async ({
  page,
  context,
  shop,
  openApp,
  openOtherDevice,
}) => {
  await openApp(shop.phone, (await seedInvoice(shop)).path);
  await getButton(page, "Record payment").click();
  await context.setOffline(true);
  await getButton(page, "Attach").click();
  await chooseFile(page, /Choose a photo/, PNG_FILE);
  await expect(page.getByText("cheque.jpg")).toBeVisible();
  await getButton(page, /^Save/).click();
  await expect(getButton(page, /^cheque\.jpg/)).toContainText("Waiting to upload");

  await context.setOffline(false);
  await expect(getButton(page, /^cheque\.jpg/)).not.toContainText(/upload/i);
  const otherPage = await openOtherDevice(shop.phone, new URL(page.url()).pathname);
  await getButton(otherPage, /^cheque\.jpg/).click();
  await expect(otherPage.getByRole("img", { name: "cheque.jpg" })).toHaveJSProperty(
    "naturalWidth",
    1,
  );
  await expect(otherPage.getByRole("heading", { name: "cheque.jpg" })).toBeInViewport();
});

test("an ID photo is checked by its content", async ({ page, shop, openApp }) => {
  await openApp(shop.phone, `/customers/${(await seedInvoice(shop)).customerId}`);
  await getButton(page, /Add an ID photo/).click();
  await chooseFile(page, /Choose a file/, MISLABELED_FILE);
  await expect(page.getByText("This file is not an image or a PDF.")).toBeVisible();
  await getButton(page, /Add an ID photo/).click();
  await chooseFile(page, /Choose a file/, PNG_FILE);
  await expect(getButton(page, /^cheque\.png/)).toBeVisible();
});
