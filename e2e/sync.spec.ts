import type { Page } from "@playwright/test";

import { getInvoice } from "@/lib/db/invoices";
import { listReceipts } from "@/lib/db/receipts";
import { readRecords } from "@/lib/db/records/read-records";
import { addPayment, toPlain } from "@/testing/ledger-scenario";

import { getButton } from "./support/controls";
import { expect, type Shop, test } from "./support/fixtures";
import { openCustomerDevice, seedRoles } from "./support/roles";
import { seedInvoice } from "./support/sales";

async function recordNextInstallment(page: Page) {
  await getButton(page, "Record payment").click();
  await getButton(page, "Save 110.00 USD").click();
}

async function listSyncedReceipts(shop: Shop) {
  await shop.sync();
  return toPlain(await listReceipts(shop.ledger, {}));
}

/** Switches to offline mode on Home, and opens `path` by a reload, which the mode must survive. */
async function goOffline(page: Page, path: string) {
  await getButton(page, "Online. Go offline").click();
  await expect(getButton(page, "Offline. Go online")).toBeVisible();
  await page.goto(path);
}

async function returnHome(page: Page) {
  await page.getByRole("heading", { name: "Payment recorded" }).waitFor();
  await getButton(page, "Close").click();
  await getButton(page, "Back").click();
}

/**
 * Withholds from the database worker the first COMMIT after a statement that contains `statement`,
 * once per tab, so that a reload lands inside that transaction.
 */
async function suspendCommitAfter(page: Page, statement: string) {
  await page.addInitScript((fragment) => {
    if (location.protocol === "about:" || sessionStorage.getItem("isSuspended")) return;
    const { postMessage } = Worker.prototype;
    let isArmed = false;
    Worker.prototype.postMessage = function (message: unknown, ...rest: unknown[]) {
      const text = JSON.stringify(message).replaceAll('\\"', "").toLowerCase();
      isArmed ||= text.includes(fragment);
      if (isArmed && text.includes('"commit"'))
        return sessionStorage.setItem("isSuspended", "true");
      Reflect.apply(postMessage, this, [message, ...rest]);
    };
  }, statement);
}

async function reloadWhenSuspended(page: Page) {
  await page.waitForFunction(() => sessionStorage.getItem("isSuspended"));
  await page.reload();
}

test("acceptance check 9: Offline sync", async ({
  page,
  serverUrl,
  shop,
  openApp,
  openOtherDevice,
}) => {
  const { path, repPhone, customerPhone: phone } = await seedRoles(shop);
  const customer = await openCustomerDevice(openOtherDevice, { serverUrl, phone });
  const merchant = await openOtherDevice(shop.phone, path);
  await openApp(repPhone);
  await goOffline(page, path);
  await recordNextInstallment(page);
  await expect(page.getByText("Saved on this phone")).toBeVisible();
  await returnHome(page);
  expect(await listSyncedReceipts(shop)).toEqual([]);
  await expect(getButton(customer.page, "Notifications")).toBeVisible();

  await getButton(page, "Offline · 1. Go online").click();

  await expect(getButton(page, "Online. Go offline")).toBeVisible();
  expect(await listSyncedReceipts(shop)).toMatchObject([{ amount: "110" }]);
  await expect(merchant.getByTestId("invoice-remaining")).toHaveText("990.00 USD");
  await customer.expectPaymentNotice("110.00", "990.00");
});

test("a lost network is shown as such, and sync resumes by itself", async ({
  page,
  context,
  shop,
  openApp,
}) => {
  await openApp(shop.phone, (await seedInvoice(shop)).path);
  await expect(getButton(page, "Record payment")).toBeVisible();
  await context.setOffline(true);
  await recordNextInstallment(page);
  await returnHome(page);
  await expect(getButton(page, "No network · 1. Go offline")).toBeVisible();

  await context.setOffline(false);

  await expect(getButton(page, "Online. Go offline")).toBeVisible();
  expect(await listSyncedReceipts(shop)).toMatchObject([{ amount: "110" }]);
});

test("a payment shows on a second device with no refresh", async ({
  page,
  shop,
  openApp,
  openOtherDevice,
}) => {
  const { path } = await seedInvoice(shop);
  const otherPage = await openOtherDevice(shop.phone, path);
  await expect(otherPage.getByTestId("invoice-remaining")).toHaveText("1,100.00 USD");
  await openApp(shop.phone, path);

  await recordNextInstallment(page);

  await expect(otherPage.getByTestId("invoice-remaining")).toHaveText("990.00 USD");
});

test("the merchant resolves a payment that another device got to first", async ({
  page,
  shop,
  openApp,
}) => {
  const { invoiceId, path } = await seedInvoice(shop, { paidAmount: 990 });
  await openApp(shop.phone);
  await goOffline(page, path);
  await recordNextInstallment(page);
  await addPayment(shop.ledger, invoiceId, 60);
  await shop.sync();
  await returnHome(page);
  await getButton(page, "Offline · 1. Go online").click();

  await getButton(page, "Review").click();
  await getButton(page, "Record 50.00 and return the rest").click();
  await getButton(page, "Confirm").click();

  await expect(page.getByText("Everything is synced")).toBeVisible();
  await expect
    .poll(async () => {
      await shop.sync();
      return readRecords(shop.ledger.db, "rejected_payment");
    })
    .toMatchObject([{ amount: "110", resolution: { returnedAmount: "60" } }]);
  expect(toPlain(await getInvoice(shop.ledger, invoiceId))).toMatchObject({ remainingAmount: "0" });
});

test("a reload during a write leaves none of it, not even its number", async ({
  page,
  shop,
  openApp,
}) => {
  await suspendCommitAfter(page, "into outbox");
  await openApp(shop.phone, (await seedInvoice(shop)).path);
  await recordNextInstallment(page);

  await reloadWhenSuspended(page);

  await expect(page.getByTestId("invoice-remaining")).toHaveText("1,100.00 USD");
  await recordNextInstallment(page);
  await expect
    .poll(() => listSyncedReceipts(shop))
    .toMatchObject([{ amount: "110", number: "B-0001" }]);
});

for (const [phase, statement] of [
  ["the creation of the schema", "create table"],
  ["the first download", "into invoices"],
] as const) {
  test(`a reload during ${phase} starts up with the whole ledger`, async ({
    page,
    shop,
    openApp,
  }) => {
    await suspendCommitAfter(page, statement);
    await openApp(shop.phone, (await seedInvoice(shop, { paidAmount: 150 })).path);

    await reloadWhenSuspended(page);

    await expect(page.getByTestId("invoice-remaining")).toHaveText("950.00 USD");
  });
}
