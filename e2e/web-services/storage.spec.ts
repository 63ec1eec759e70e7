import { expect, test, type BrowserContext, type Page } from "@playwright/test";
import { findStoredTexts } from "../support/profile";
import { startPageServer } from "./page-server";

let server: Awaited<ReturnType<typeof startPageServer>>;
let context: BrowserContext;
let launchContext: () => Promise<BrowserContext>;

test.beforeAll(async () => {
  server = await startPageServer();
});
test.afterAll(() => server.stop());

// Only a persistent context keeps its files on disk, as a user's browser does.
test.beforeEach(async ({ playwright, launchOptions }, testInfo) => {
  launchContext = () =>
    playwright.chromium.launchPersistentContext(testInfo.outputPath("profile"), launchOptions);
  context = await launchContext();
});
test.afterEach(() => context.close());

async function openPage(): Promise<Page> {
  const page = await context.newPage();
  await page.goto(server.url);
  return page;
}

function runSql(page: Page, name: string, ...statements: string[]): Promise<unknown[]> {
  return page.evaluate((input) => window.services.runSql(input.name, ...input.statements), {
    name,
    statements,
  });
}

function saveCustomer(page: Page, name = "shop"): Promise<unknown[]> {
  return runSql(
    page,
    name,
    "CREATE TABLE customers (name)",
    "INSERT INTO customers VALUES ('Sami Khoury')",
  );
}

async function expectCustomer(page: Page, name = "shop"): Promise<void> {
  expect(await runSql(page, name, "SELECT * FROM customers")).toEqual([{ name: "Sami Khoury" }]);
}

test("keeps rows and secrets across a browser restart, with no plaintext on disk", async () => {
  const page = await openPage();
  await saveCustomer(page);
  await page.evaluate(() => window.services.secrets.set("token", "bearer-value"));
  await context.close();

  const texts = ["/shop.db", "Sami Khoury", "bearer-value"];
  expect(findStoredTexts(test.info().outputPath("profile"), texts)).toEqual(["/shop.db"]);

  context = await launchContext();
  const restartedPage = await openPage();
  await expectCustomer(restartedPage);
  expect(await restartedPage.evaluate(() => window.services.secrets.get("token"))).toBe(
    "bearer-value",
  );
});

test("rejects a wrong key and leaves the database readable", async () => {
  const page = await openPage();
  await saveCustomer(page);
  await page.reload();
  await expect(
    page.evaluate(() => window.services.databases.open("shop", "cd".repeat(32))),
  ).rejects.toThrow("SQLITE_NOTADB");
  await expectCustomer(page);
});

test("applies nothing of a transaction that a reload interrupts", async () => {
  const page = await openPage();
  await runSql(
    page,
    "shop",
    "CREATE TABLE payments (amount, padding)",
    "INSERT INTO payments WITH RECURSIVE n(i) AS (SELECT 1 UNION ALL SELECT i + 1 FROM n LIMIT 3000) SELECT 1, randomblob(400) FROM n",
    // A small cache makes SQLite write the uncommitted pages to the file.
    "PRAGMA cache_size = 10",
    "BEGIN",
    "UPDATE payments SET amount = 2",
  );
  await page.reload();
  expect(await runSql(page, "shop", "SELECT sum(amount) AS total FROM payments")).toEqual([
    { total: 3000 },
  ]);
});

test("keeps every database when the file pool fails to start", async () => {
  const page = await openPage();
  await saveCustomer(page);
  await page.reload();
  // The first worker cannot open the pool's files; the library's own probe file starts with a dot.
  await context.route(
    "**/worker",
    async (route) => {
      const fault = `
        const createHandle = FileSystemFileHandle.prototype.createSyncAccessHandle;
        FileSystemFileHandle.prototype.createSyncAccessHandle = function () {
          return this.name.startsWith(".") ? createHandle.call(this) : Promise.reject(new Error("I/O"));
        };`;
      const response = await route.fetch();
      await route.fulfill({ response, body: fault + (await response.text()) });
    },
    { times: 1 },
  );
  let workerCount = 0;
  page.on("worker", () => workerCount++);

  await expectCustomer(page);
  expect(workerCount).toBeGreaterThan(1);
});

test("erases one of four databases and keeps the others", async () => {
  const page = await openPage();
  for (const name of ["a", "b", "c", "d"]) await saveCustomer(page, name);
  await page.evaluate(() => window.services.databases.erase("a"));
  await page.reload();
  expect(await page.evaluate(() => window.services.databases.exists("a"))).toBe(false);
  expect(await runSql(page, "a", "SELECT name FROM sqlite_schema")).toEqual([]);
  await expectCustomer(page, "d");
});

test("refuses a second tab until it takes over", async () => {
  const firstTab = await openPage();
  expect(await firstTab.evaluate(() => window.services.instanceLock.acquire())).toBe(true);
  await saveCustomer(firstTab);
  const secondTab = await openPage();
  expect(await secondTab.evaluate(() => window.services.instanceLock.acquire())).toBe(false);

  await secondTab.evaluate(() => window.services.instanceLock.takeOver());

  await expectCustomer(secondTab);
  await expect(runSql(firstTab, "shop", "SELECT 1")).rejects.toThrow("was terminated");
});
