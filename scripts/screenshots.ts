/**
 * Saves screenshots in screenshots/<variant>/. Without a target, it runs the whole catalogue.
 *
 *   npm run screenshots -- [--variant ar-dark-320] [--height 844] [--only <regex of names>]
 *   npm run screenshots -- [--variant ar-dark-320] [--login merchant] target...
 *
 * A target is a path with optional steps after `>`: a name to tap, `label=text` to type, or
 * `scroll`. For example: "/invoices/:invoiceId>Record payment>Amount=150". `--login` takes a key of
 * LOGINS, a phone, or `none`.
 */
import path from "node:path";
import { parseArgs } from "node:util";

import { type Browser, chromium, type Page } from "@playwright/test";

import { CATALOGUE } from "@/dev/screenshots/catalogue";
import { LOGINS, seedScreenshotShops } from "@/dev/screenshots/logins";
import {
  navigateToPath,
  openUrl,
  runStep,
  saveStableScreenshot,
} from "@/dev/screenshots/page-actions";
import {
  createRecordPlaceholders,
  createSignInPlaceholders,
  fillPlaceholders,
  type Placeholders,
} from "@/dev/screenshots/placeholders";
import { createSessionLink } from "@/dev/session-link";
import { createAccountApi } from "@/lib/api/account-api";
import { findChromium, PHONE_VIEWPORT } from "@/testing/chromium";
import { signIn } from "@/testing/sign-in";
import { openSyncedDevice } from "@/testing/test-device";
import { startWebApp, type WebApp } from "@/testing/web-app";

const OUTPUT_DIRECTORY = path.join(__dirname, "..", "screenshots");
const DEFAULT_VARIANTS = ["en-light-390", "en-dark-390", "ar-light-390", "ar-dark-390"];
const STEP_TIMEOUT_MS = 15_000;

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    login: { type: "string", default: "merchant" },
    variant: { type: "string", multiple: true, default: DEFAULT_VARIANTS },
    height: { type: "string", default: String(PHONE_VIEWPORT.height) },
    only: { type: "string", default: "" },
  },
});

interface Target {
  name: string;
  /** The path, then the steps. */
  parts: string[];
}

/** One login's targets in one variant, which share a page. */
interface Batch {
  login: string;
  variant: string;
  targets: Target[];
}

function listBatches(): Batch[] {
  const commandLineTargets = Object.fromEntries(
    positionals.map((text) => [
      text
        .match(/[\p{L}\d]+/gu)
        ?.join("-")
        .slice(0, 80) ?? "home",
      text,
    ]),
  );
  const catalogue = positionals.length > 0 ? { [options.login]: commandLineTargets } : CATALOGUE;
  const namePattern = new RegExp(options.only);
  return Object.entries<Record<string, string>>(catalogue).flatMap(([login, targetsByName]) => {
    const targets = Object.entries(targetsByName)
      .map(([name, text]) => ({ name: `${login}-${name}`, parts: text.split(">") }))
      .filter(({ name }) => namePattern.test(name));
    return targets.length > 0
      ? options.variant.map((variant) => ({ login, variant, targets }))
      : [];
  });
}

async function openPage(browser: Browser, variant: string): Promise<Page> {
  const [locale, theme, width] = variant.split("-");
  const page = await browser.newPage({
    locale,
    colorScheme: theme === "dark" ? "dark" : "light",
    timezoneId: "Asia/Amman",
    viewport: { width: Number(width ?? PHONE_VIEWPORT.width), height: Number(options.height) },
  });
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  page.on("pageerror", (error) => console.error(error));
  page.on("console", (message) => message.type() === "error" && console.error(message.text()));
  return page;
}

/** A target that extends the previous one runs only its further steps. A failure skips one target. */
async function captureTargets(
  page: Page,
  { variant, targets }: Batch,
  placeholders: Placeholders,
  openPath: (targetPath: string) => Promise<void>,
): Promise<void> {
  let completedParts: string[] = [];
  for (const { name, parts } of targets) {
    try {
      const isExtension = completedParts.every((part, index) => part === parts[index]);
      for (let index = isExtension ? completedParts.length : 0; index < parts.length; index++) {
        const part = await fillPlaceholders(parts[index] ?? "", placeholders);
        await (index === 0 ? openPath(part) : runStep(page, part));
      }
      completedParts = parts;
      const filePath = path.join(OUTPUT_DIRECTORY, variant, `${name}.png`);
      await saveStableScreenshot(page, filePath);
      console.log(filePath);
    } catch (error) {
      console.error(`Target ${name} failed in variant ${variant}: ${String(error)}`);
      completedParts = [];
      process.exitCode = 1;
    }
  }
}

async function captureSignedOut(page: Page, app: WebApp, batch: Batch): Promise<void> {
  // The sign-in screens have no paths, so only a page load returns to the first one.
  await captureTargets(page, batch, createSignInPlaceholders(app.serverUrl), (targetPath) =>
    openUrl(page, app.appUrl + targetPath),
  );
}

async function captureSignedIn(page: Page, app: WebApp, batch: Batch): Promise<void> {
  const phone = new Map(Object.entries(LOGINS)).get(batch.login)?.phone ?? batch.login;
  const session = await signIn(app.serverUrl, phone);
  const device = await openSyncedDevice(app.serverUrl, await signIn(app.serverUrl, phone));
  await device.api.signOut();
  await openUrl(page, createSessionLink(app.appUrl, "/", session));
  await captureTargets(page, batch, createRecordPlaceholders(device.ledger), (targetPath) =>
    navigateToPath(page, targetPath),
  );
  await device.close();
  await createAccountApi(app.serverUrl, session.token).signOut();
}

async function captureScreenshots(): Promise<void> {
  const app = await startWebApp();
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    await seedScreenshotShops(app.serverUrl);
    for (const batch of listBatches()) {
      const page = await openPage(browser, batch.variant);
      await (batch.login === "none" ? captureSignedOut : captureSignedIn)(page, app, batch);
      await page.close();
    }
  } finally {
    await browser.close();
    await app.stop();
  }
}

void captureScreenshots();
