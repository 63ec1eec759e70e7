import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { chromium, expect, test, type BrowserContext, type Page } from "@playwright/test";
import { strFromU8, unzipSync } from "fflate";

import { readMailedCode } from "@/testing/mailpit";

import { listSeriousViolations } from "../support/accessibility";
import { fillFields, getButton } from "../support/controls";
import { findStoredTexts } from "../support/profile";
import { closeAcceptedReceipt } from "../support/sales";
import { requestCode } from "../support/sign-in";

const { WAFI_TEST_SERVER_URL: baseURL, WAFI_TEST_MAILPIT_URL: mailpitUrl = "" } = process.env;

// The tests are the steps of one day, in one browser profile.
test.describe.configure({ mode: "serial" });

let profileDirectory: string;
let context: BrowserContext;
let page: Page;
let token = "";
/** Uncaught exceptions and console errors, which include CSP violations. */
const errors: string[] = [];

async function launchBrowser(): Promise<void> {
  const { launchOptions, viewport } = test.info().project.use;
  context = await chromium.launchPersistentContext(profileDirectory, {
    ...launchOptions,
    viewport,
    baseURL,
  });
  context.on("weberror", (webError) => errors.push(webError.error().message));
  context.on("console", (message) => {
    if (message.type() === "error") errors.push(`${message.text()} at ${message.location().url}`);
  });
  context.on("request", (request) => {
    token = request.headers().authorization?.replace("Bearer ", "") ?? token;
  });
  page = context.pages()[0] ?? (await context.newPage());
}

async function openSection(name: string): Promise<void> {
  await getButton(page.getByRole("navigation"), name).click();
  await expect(page).toHaveTitle(`${name} · Wafi`);
}

async function pressButton(name: string | RegExp): Promise<void> {
  await getButton(page.getByRole("main"), name).first().click();
}

async function recordPayment(amount: string): Promise<void> {
  await pressButton("Record payment");
  await fillFields(page, { Amount: amount });
  await page.keyboard.press("Enter");
  await expect(page).toHaveURL(/\/receipts\//);
}

/** The browser's own Back button. `page.goBack` would wait for a navigation that is cancelled. */
async function pressBrowserBack(): Promise<void> {
  const session = await context.newCDPSession(page);
  const { currentIndex, entries } = await session.send("Page.getNavigationHistory");
  await session.send("Page.navigateToHistoryEntry", {
    entryId: entries[currentIndex - 1]?.id ?? 0,
  });
}

const getPrintedPage = () => page.frameLocator("#wafi-print-frame").locator("body");

test.beforeAll(async () => {
  profileDirectory = mkdtempSync(path.join(tmpdir(), "wafi-profile-"));
  await launchBrowser();
});
test.afterEach(() => expect(errors.splice(0)).toEqual([]));
test.afterAll(async () => {
  await context.close();
  rmSync(profileDirectory, { recursive: true });
});

test("signs in with the code that the SMTP server received", async () => {
  const response = await page.goto("/");
  expect(response?.headers()["content-security-policy"]).toContain("default-src 'none'");
  await expect(page.getByText("Welcome to Wafi")).toBeVisible();
  expect(await listSeriousViolations(page)).toEqual([]);
  await requestCode(page, "0791234567");
  const code = await readMailedCode(mailpitUrl, "962791234567@sms.example.com");
  await page.getByLabel("6-digit code").fill(code);
  await fillFields(page, { "Shop name": "Zahra Mobiles", "Your name": "Zahra" });
  await getButton(page, "Open my shop").click();

  await expect(page.getByRole("heading", { name: /, Zahra$/ })).toBeVisible();
});

test("imports a spreadsheet", async () => {
  await openSection("Import");
  const fileChooser = page.waitForEvent("filechooser");
  await pressButton("Choose a file");
  await (await fileChooser).setFiles("fixtures/import-samples/workbook.xlsx");
  await pressButton("Import");

  await expect(page.getByRole("heading", { name: "Import complete" })).toBeVisible();
});

test("returns to each screen on Back", async () => {
  await openSection("Customers");
  await openSection("Invoices");

  await page.goBack();
  await expect(page).toHaveTitle("Customers · Wafi");
  await page.goBack();
  await expect(page).toHaveURL("/import");
  await page.goBack();
  await expect(page.getByRole("heading", { name: /, Zahra$/ })).toBeVisible();
});

test("asks before Back, the sidebar or a reload discards a changed form", async () => {
  await pressButton("New sale");
  await fillFields(page, { Item: "Oven" });

  await pressBrowserBack();
  await getButton(page, "Keep editing").click();
  await getButton(page.getByRole("navigation"), "Reports").click();
  await getButton(page, "Keep editing").click();
  const unloadDialog = page.waitForEvent("dialog");
  await page.evaluate(() => void setTimeout(() => window.location.reload()));
  await (await unloadDialog).dismiss();

  await expect(page).toHaveURL("/sales/new");
  await expect(page.getByRole("textbox", { name: "Item" })).toHaveValue("Oven");
});

test("closes only the open dialog on Back", async () => {
  await pressButton(/Choose customer/);
  await expect(page.getByRole("dialog")).toBeVisible();

  await pressBrowserBack();

  await expect(page.getByRole("dialog")).toBeHidden();
  await expect(page.getByRole("textbox", { name: "Item" })).toHaveValue("Oven");
});

test("records a sale and a payment", async () => {
  await pressButton(/Choose customer/);
  await getButton(page, "New customer").click();
  await fillFields(page, { Name: "Rania Haddad" });
  await page.getByRole("textbox", { name: /^Phone/ }).fill("0795550142");
  expect(await listSeriousViolations(page)).toEqual([]);
  await getButton(page, "Save customer").click();
  await fillFields(page, { "Selling price": "300", Months: "3" });
  expect(await listSeriousViolations(page)).toEqual([]);
  await pressButton("Preview schedule");
  await pressButton("Save sale");
  await getButton(page, "Save anyway").click();
  await expect(page.getByTestId("invoice-remaining")).toHaveText("300.000 JOD");
  expect(await listSeriousViolations(page)).toEqual([]);

  await recordPayment("125.5");

  await expect(page.getByText("Saved to your account")).toBeVisible();
  expect(await listSeriousViolations(page)).toEqual([]);
});

test("prints the receipt on A4 and on both rolls", async () => {
  for (const paper of ["A4 page", /58.* mm/, /80.* mm/]) {
    await page.evaluate(() => document.getElementById("wafi-print-frame")?.remove());
    await pressButton("Print receipt");
    await getButton(page, paper).click();

    await expect(getPrintedPage()).toContainText("125.500 JOD");
    await expect(getPrintedPage()).toContainText("Rania Haddad");
  }
});

test("sends the receipt through wa.me", async () => {
  // A real tab would contact WhatsApp, and would put the link in the browser's history.
  await page.evaluate(() => {
    window.open = (url) => ((document.body.dataset.openedUrl = String(url)), null);
  });

  await pressButton("WhatsApp");

  await expect(page.locator("body")).toHaveAttribute(
    "data-opened-url",
    /^https:\/\/wa\.me\/962795550142\?text=.*125\.500/,
  );
  await closeAcceptedReceipt(page);
});

test("keeps a payment recorded offline across a browser restart", async () => {
  await context.setOffline(true);
  await recordPayment("24.5");
  const receiptUrl = page.url();
  await expect(page.getByText("Saved to your account")).toBeHidden();
  await context.close();
  const offlineErrors = errors.splice(0);
  expect(offlineErrors.filter((error) => !error.includes("INTERNET_DISCONNECTED"))).toEqual([]);

  await launchBrowser();
  await page.goto(receiptUrl);

  await expect(page.getByRole("main")).toContainText("24.500");
  await closeAcceptedReceipt(page);
});

test("prints the daily report", async () => {
  await openSection("Reports");
  await expect(page.getByRole("main")).toContainText(/Payments · 2\s*150\.000/);

  await pressButton("Share as PDF");

  await expect(getPrintedPage()).toContainText(/Net cash\s*150\.000/);
});

test("downloads an export, with no Bluetooth or app lock in Settings", async () => {
  await openSection("Settings");
  await expect(page.getByRole("main")).not.toContainText(/Printer|App lock/);
  await pressButton(/Export data/);
  const download = page.waitForEvent("download");
  await pressButton("Export");

  const files = unzipSync(readFileSync(await (await download).path()));
  const text = Object.values(files).map((bytes) => strFromU8(bytes));
  expect(text.join()).toContain("Rania Haddad");
  expect(text.join()).toContain("24.5");
});

test("has no serious axe violation on the main screens", async () => {
  for (const name of [
    "Home",
    "Customers",
    "Invoices",
    "Reports",
    "Treasury",
    "Debts",
    "Settings",
  ]) {
    await openSection(name);
    if (name === "Customers" || name === "Invoices") {
      await pressButton(/Rania Haddad/);
      await expect(getButton(page, "Record payment")).toBeVisible();
    }
    await expect(page.getByRole("main").locator('[aria-busy="true"]:visible')).toHaveCount(0);
    expect.soft(await listSeriousViolations(page), name).toEqual([]);
  }
});

test("lets a second tab take over", async () => {
  const firstPage = page;
  page = await context.newPage();
  await page.goto("/customers");

  await getButton(page, "Use Wafi here").click();

  await expect(getButton(page, /Rania Haddad/)).toBeVisible();
  await expect(firstPage.getByText("Wafi is open in another tab")).toBeVisible();
});

test("leaves no name, phone or token in the profile directory", async () => {
  await page.getByRole("main").locator("input").first().fill("Rania Haddad");
  await context.close();

  const secrets = ["Rania Haddad", "795550142", "Sami K.", "790000117", "لينا منصور", token];
  // The name of the secret store proves that the search reads the browser's files.
  expect(findStoredTexts(profileDirectory, ["wafi-secrets", ...secrets])).toEqual(["wafi-secrets"]);
});
