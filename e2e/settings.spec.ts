import { randomBytes } from "node:crypto";
import { readFile } from "node:fs/promises";

import type { Page } from "@playwright/test";
import { strFromU8, unzipSync } from "fflate";
import Papa from "papaparse";
import UPNG from "upng-js";

import { addAttachment } from "@/lib/db/attachments";
import { getShop } from "@/lib/db/shop";
import { getValueOrThrow } from "@/lib/ledger";
import { uploadAttachments } from "@/lib/sync/attachment-transfer";
import { addCustomer, addSale } from "@/testing/ledger-scenario";
import { createPhone } from "@/testing/sign-in";

import { fillFields, getButton } from "./support/controls";
import { expect, test } from "./support/fixtures";
import { seedInvoice } from "./support/sales";

/** Noise, which no format compresses. It is opaque, because UPNG truncates a file larger than its RGBA input. */
function createPng(sideLength: number): Buffer {
  const pixels = Uint8Array.from(randomBytes(sideLength * sideLength * 4), (value, index) =>
    index % 4 === 3 ? 255 : value,
  );
  return Buffer.from(UPNG.encode([pixels.buffer], sideLength, sideLength, 0));
}

async function downloadExport(page: Page): Promise<{ name: string; bytes: Buffer }> {
  const event = page.waitForEvent("download");
  await getButton(page, "Export").click();
  const download = await event;
  await expect(page.getByText("Your export is ready")).toBeVisible();
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

function listStoredSecrets(page: Page): Promise<string[]> {
  return page.evaluate(async () => {
    const awaitRequest = <Value>(request: IDBRequest<Value>) =>
      new Promise<Value>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const keys: string[] = [];
    for (const { name = "" } of await indexedDB.databases()) {
      const database = await awaitRequest(indexedDB.open(name));
      for (const store of Array.from(database.objectStoreNames)) {
        keys.push(
          ...(await awaitRequest(database.transaction(store).objectStore(store).getAllKeys())).map(
            String,
          ),
        );
      }
      database.close();
    }
    return keys.filter((key) => key.includes("account."));
  });
}

test("the shop's details and a large logo reach the server and the documents", async ({
  page,
  shop,
  openApp,
}) => {
  const { path } = await seedInvoice(shop);
  await openApp(shop.phone, "/settings");
  await getButton(page, /^Shop details/).click();
  const chooser = page.waitForEvent("filechooser");
  await getButton(page, "Choose logo").click();
  await (
    await chooser
  ).setFiles({ name: "logo.png", mimeType: "image/png", buffer: createPng(512) });
  await expect(getButton(page, "Remove")).toBeVisible();
  await fillFields(page, {
    "Shop name": "Al-Nour",
    "Owner's name": "Omar Haddad",
    "Shop phone": "065351234",
    Address: "Irbid, University Street",
    "Line at the bottom": "Thank you",
  });
  await getButton(page, "Save").click();
  await expect
    .poll(async () => {
      await shop.sync();
      return (await getShop(shop.ledger))?.logo;
    })
    .toMatch(/^data:image\/jpeg;base64,/);

  await page.goto(path);
  await getButton(page, /PDF/).click();

  const printedPage = page.frameLocator("#wafi-print-frame").locator("body");
  for (const text of [
    "Al-Nour",
    "Omar Haddad",
    "535 1234",
    "Irbid, University Street",
    "Thank you",
  ]) {
    await expect(printedPage).toContainText(text);
  }
  await expect(printedPage.locator("header img")).toHaveAttribute("src", /^data:image\/jpeg/);
});

test("a JSON export holds a change that had not synced yet", async ({ page, shop, openApp }) => {
  await seedInvoice(shop, { paidAmount: 150 });
  await openApp(shop.phone, "/settings");
  await getButton(page, /^Automatic reminders/).click();
  await page.route("**/sync*", (route) => route.abort());
  await fillFields(page, { "Days before the due date": "9" });
  await getButton(page, "Save").click();
  await getButton(page, /^Export data/).click();
  await page.getByRole("radio", { name: /^JSON/ }).click();
  await getButton(page, "Export").click();
  await expect(page.getByText(/^Wafi could not sync/)).toBeVisible();

  await page.unrouteAll();
  const { name, bytes } = await downloadExport(page);

  expect(name).toBe(`wafi-${shop.ledger.getToday()}.json`);
  const data = JSON.parse(bytes.toString());
  expect(data).toMatchObject({ Shop: [{ reminderDays: 9 }], Customer: [{ name: "Sami K." }] });
  expect(data.Installment).toHaveLength(10);
  expect(data.Payment.map(({ amount }: { amount: string }) => Number(amount))).toEqual([150]);
});

test("a CSV export keeps Arabic, phones and attachments, and runs no formula", async ({
  page,
  shop,
  openApp,
}) => {
  const id = await addCustomer(shop.ledger, {
    name: "سامي خليل",
    phone: "0791112233",
    notes: "=1+1",
  });
  const file = { name: "id.png", mimeType: "image/png", bytes: new Uint8Array(createPng(8)) };
  const attachment = getValueOrThrow(
    await addAttachment(shop.ledger, { owner: { type: "customer", id }, file }),
  );
  await shop.sync();
  getValueOrThrow(await uploadAttachments(shop.ledger, shop.api, new AbortController().signal));
  await openApp(shop.phone, "/settings/export");
  await page.getByRole("switch", { name: "Include attachments" }).click();

  const files = unzipSync((await downloadExport(page)).bytes);

  const csv = files["Customer.csv"] ?? new Uint8Array();
  expect([...csv.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(Papa.parse(strFromU8(csv), { header: true, skipEmptyLines: true }).data).toMatchObject([
    { name: "سامي خليل", phone: "\u200e+962791112233", notes: "\u200e=1+1" },
  ]);
  expect(files[`attachments/${attachment.id}.png`]).toEqual(file.bytes);
});

test("deleting a shop erases an offline device's copy at its next contact", async ({
  page,
  shop,
  openApp,
  openOtherDevice,
}) => {
  await seedInvoice(shop);
  const otherDevice = await openOtherDevice(shop.phone, "/customers");
  await expect(otherDevice.getByText("Sami K.")).toBeVisible();
  await otherDevice.context().setOffline(true);
  await openApp(shop.phone, "/settings/delete-account");

  await getButton(page, "Delete my account").click();
  await fillFields(page, { "Type DELETE to confirm": "DELETE" });
  await getButton(page, "Delete for good").click();

  await expect(page.getByRole("heading", { name: "Welcome to Wafi" })).toBeVisible();
  await expect.poll(() => listStoredSecrets(page)).toEqual([]);
  expect(await listStoredSecrets(otherDevice)).toHaveLength(3);
  await otherDevice.context().setOffline(false);
  await expect(otherDevice.getByRole("heading", { name: "Welcome to Wafi" })).toBeVisible();
  await expect.poll(() => listStoredSecrets(otherDevice)).toEqual([]);
});

test("a customer who deletes their account leaves the shop's ledger", async ({
  page,
  shop,
  openApp,
}) => {
  const phone = createPhone();
  await addSale(shop.ledger, await addCustomer(shop.ledger, { phone }));
  await shop.sync();
  await openApp(phone, "/settings/delete-account");

  await getButton(page, "Delete my account").click();
  await getButton(page, "Delete for good").click();

  await expect(page.getByRole("heading", { name: "Welcome to Wafi" })).toBeVisible();
  await shop.sync();
  expect(await shop.ledger.db.selectFrom("invoices").select("item").execute()).toEqual([
    { item: "Samsung fridge" },
  ]);
});
