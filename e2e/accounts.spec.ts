import type { Page } from "@playwright/test";

import { listCustomers } from "@/lib/db/customers";
import { getValueOrThrow } from "@/lib/ledger";
import { addCustomer } from "@/testing/ledger-scenario";

import { getButton } from "./support/controls";
import { expect, type Shop, test } from "./support/fixtures";
import { signInByPhone } from "./support/sign-in";

async function seedCustomer(shop: Shop, name: string) {
  const customerId = await addCustomer(shop.ledger, { name });
  await shop.sync();
  return customerId;
}

async function openTab(page: Page, name: string) {
  await page.getByRole("tab", { name }).click();
}

test("acceptance check 12: Account isolation", async ({ page, serverUrl, createShop, openApp }) => {
  const first = await createShop({ name: "Al-Nour" });
  const second = await createShop({ name: "Yasmin" });
  await seedCustomer(first, "Lina Mansour");
  const secondCustomerId = await seedCustomer(second, "Huda Omari");
  await openApp(first.phone);
  await getButton(page, "Switch account").click();
  await getButton(page, "Add an account").click();
  await signInByPhone(page, serverUrl, second.phone);

  await openTab(page, "Customers");
  await expect(page.getByText("Huda Omari")).toBeVisible();
  await expect(page.getByText("Lina Mansour")).toHaveCount(0);

  await openTab(page, "Home");
  await getButton(page, "Switch account").click();
  await page.getByRole("radio", { name: /Al-Nour/ }).click();
  await expect(page.getByText(/^Al-Nour · /)).toBeVisible();
  await openTab(page, "Customers");
  await expect(page.getByText("Lina Mansour")).toBeVisible();
  await expect(page.getByText("Huda Omari")).toHaveCount(0);

  await page.goto(`/customers/${secondCustomerId}`);
  await expect(page.getByText(/no longer/)).toBeVisible();
  await Promise.all([first.sync(), second.sync()]);
  expect(await listCustomers(first.ledger, {})).toMatchObject([{ name: "Lina Mansour" }]);
  expect(await listCustomers(second.ledger, {})).toMatchObject([{ name: "Huda Omari" }]);
});

test("a third account asks which one to sign out", async ({
  page,
  serverUrl,
  createShop,
  openApp,
}) => {
  await openApp((await createShop({ name: "Al-Nour" })).phone);
  await openApp((await createShop({ name: "Yasmin" })).phone);
  await getButton(page, "Switch account").click();
  await getButton(page, "Add an account").click();

  await getButton(page.getByRole("dialog"), /Yasmin/).click();
  await getButton(page, "Sign out").click();
  await signInByPhone(page, serverUrl, (await createShop({ name: "Zahra" })).phone);

  await getButton(page, "Switch account").click();
  await expect(page.getByRole("dialog").getByRole("radio")).toHaveText([/Al-Nour/, /Zahra/]);
});

test("a device that is signed out remotely returns to sign-in", async ({
  page,
  shop,
  openApp,
  openOtherDevice,
}) => {
  await shop.api.signOut();
  const lostPhone = await openOtherDevice(shop.phone);
  await expect(getButton(lostPhone, "Switch account")).toBeVisible();
  await openApp(shop.phone, "/settings/devices");

  await getButton(page, "Sign out Test phone").click();
  await getButton(page.getByRole("dialog"), "Sign out").click();

  await expect(lostPhone.getByRole("heading", { name: "Welcome to Wafi" })).toBeVisible();
  await expect(getButton(page, "Sign out Test phone")).toHaveCount(0);
});

test("an expired token keeps the ledger open until the same account signs in", async ({
  page,
  serverUrl,
  shop,
  openApp,
}) => {
  await seedCustomer(shop, "Lina Mansour");
  await openApp(shop.phone, "/customers");
  await expect(page.getByText("Lina Mansour")).toBeVisible();
  await page.route(`${serverUrl}/sync*`, (route) =>
    route.continue({ headers: { ...route.request().headers(), authorization: "Bearer expired" } }),
  );
  await page.reload();
  await expect(page.getByText("Lina Mansour")).toBeVisible();
  await openTab(page, "Home");

  await getButton(page, "Sign in again").click();
  await page.unrouteAll();
  await signInByPhone(page, serverUrl, shop.phone);

  await expect(getButton(page, /^Online/)).toBeVisible();
  await expect.poll(async () => getValueOrThrow(await shop.api.listSessions()).length).toBe(2);
});

test("a second tab takes over from the first", async ({ page, context, shop, openApp }) => {
  await seedCustomer(shop, "Lina Mansour");
  await openApp(shop.phone, "/customers");
  await expect(page.getByText("Lina Mansour")).toBeVisible();
  const secondTab = await context.newPage();
  await secondTab.goto("/customers");

  await getButton(secondTab, "Use Wafi here").click();

  await expect(secondTab.getByText("Lina Mansour")).toBeVisible();
  await expect(page.getByText("Wafi is open in another tab")).toBeVisible();
});
