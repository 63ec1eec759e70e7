import {
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
  test as baseTest,
} from "@playwright/test";

import { createSessionLink } from "@/dev/session-link";
import type { OpenShopRequest } from "@/lib/api/generated";
import { createPhone, openShop, signIn } from "@/testing/sign-in";
import { openSyncedDevice, type TestDevice } from "@/testing/test-device";

export { expect };

/** A new shop, and a merchant's device in Node: write to its `ledger`, then `sync()`. */
export interface Shop extends TestDevice {
  phone: string;
}

interface Fixtures {
  serverUrl: string;
  shop: Shop;
  createShop(fields?: Partial<OpenShopRequest>): Promise<Shop>;
  /**
   * Signs the test's `page` in as the only account of `phone`, in any role, and opens `path`. A
   * second call adds a second account to the same device.
   */
  openApp(phone: string, path?: string): Promise<void>;
  /** The same on another device, with storage of its own. */
  openOtherDevice(phone: string, path?: string, options?: BrowserContextOptions): Promise<Page>;
  /** The test fails if any of its pages throws an uncaught exception. */
  pageErrors: Error[];
}

function requireEnvironmentVariable(name: string): string {
  const value = process.env[name];
  if (!value) throw new Error(`${name} is not set; global-setup.ts sets it`);
  return value;
}

async function openSignedIn(page: Page, phone: string, path = "/"): Promise<void> {
  const session = await signIn(requireEnvironmentVariable("WAFI_TEST_SERVER_URL"), phone);
  // A link that differs from the current URL only in its fragment would not load the page again.
  await page.goto("about:blank");
  await page.goto(
    createSessionLink(requireEnvironmentVariable("WAFI_TEST_APP_URL"), path, session),
  );
  await page.waitForURL((url) => url.hash === "");
}

export const test = baseTest.extend<Fixtures>({
  baseURL: ({ browserName: _ }, use) => use(requireEnvironmentVariable("WAFI_TEST_APP_URL")),
  serverUrl: ({ browserName: _ }, use) => use(requireEnvironmentVariable("WAFI_TEST_SERVER_URL")),

  pageErrors: [
    async ({ context }, use) => {
      const errors: Error[] = [];
      context.on("weberror", (webError) => errors.push(webError.error()));
      await use(errors);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],

  async createShop({ serverUrl }, use) {
    const shops: Shop[] = [];
    await use(async (fields) => {
      const phone = createPhone();
      const device = await openSyncedDevice(serverUrl, await openShop(serverUrl, phone, fields));
      const shop = Object.assign(device, { phone });
      shops.push(shop);
      return shop;
    });
    await Promise.all(shops.map((shop) => shop.close()));
  },

  shop: async ({ createShop }, use) => use(await createShop()),

  openApp: ({ page }, use) => use((phone, path) => openSignedIn(page, phone, path)),

  async openOtherDevice({ browser, pageErrors }, use) {
    const contexts: BrowserContext[] = [];
    await use(async (phone, path, options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      context.on("weberror", (webError) => pageErrors.push(webError.error()));
      const page = await context.newPage();
      await openSignedIn(page, phone, path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
