/**
 * Saves screenshots in screenshots/<variant>/. Without a target, it runs the whole catalogue.
 *
 *   npm run screenshots -- [--variant ar-dark-320] [--height 844] [--only <regex of names>]
 *   npm run screenshots -- [--variant ar-dark-320] [--login merchant] target...
 *
 * A variant is a language, a theme, a width and an optional font scale in percent. A target is a
 * list of steps joined by `>`, such as "/invoices/:invoiceId>Record payment>Amount=150":
 *
 *   /path          opens a route              name<file.csv  taps a control and picks the file
 *   name           taps a control             wait=text      waits for a text
 *   label=text     types into a field         fault=name     makes a service or the server fail
 *   scroll         scrolls down               disconnect     cuts the network for the page's lifetime
 *
 * `--login` takes a key of LOGINS, a phone, or `none`.
 */
import path from "node:path";
import { parseArgs } from "node:util";

import { type Browser, chromium, type Page } from "@playwright/test";

import { CATALOGUE } from "@/dev/screenshots/catalogue";
import { reportFontScale } from "@/dev/screenshots/font-scale";
import { LOGINS, seedScreenshotShops } from "@/dev/screenshots/logins";
import { createPageDriver } from "@/dev/screenshots/page-driver";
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
const DEFAULT_VARIANTS = [
  "en-light-390",
  "en-dark-390",
  "ar-light-390",
  "ar-dark-390",
  "en-light-320-130",
  "ar-dark-320-130",
];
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

interface Variant {
  locale: string | undefined;
  colorScheme: "light" | "dark";
  width: number;
  fontScale: number;
}

interface Target {
  name: string;
  steps: string[];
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
      .map(([name, text]) => ({ name: `${login}-${name}`, steps: text.split(">") }))
      .filter(({ name }) => namePattern.test(name));
    return targets.length > 0
      ? options.variant.map((variant) => ({ login, variant, targets }))
      : [];
  });
}

function getPhone(login: string): string {
  return new Map(Object.entries(LOGINS)).get(login)?.phone ?? login;
}

function parseVariant(variant: string): Variant {
  const [locale, theme, width = PHONE_VIEWPORT.width, fontPercent = 100] = variant.split("-");
  return {
    locale,
    colorScheme: theme === "dark" ? "dark" : "light",
    width: Number(width),
    fontScale: Number(fontPercent) / 100,
  };
}

async function openPage(browser: Browser, variant: string): Promise<Page> {
  const { locale, colorScheme, width, fontScale } = parseVariant(variant);
  const page = await browser.newPage({
    locale,
    colorScheme,
    reducedMotion: "reduce",
    timezoneId: "Asia/Amman",
    viewport: { width, height: Number(options.height) },
  });
  await reportFontScale(page, fontScale);
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  page.on("pageerror", (error) => console.error(error));
  page.on("console", (message) => message.type() === "error" && console.error(message.text()));
  return page;
}

/** A target that extends the previous one runs only its further steps. A failure skips one target. */
async function captureTargets(
  page: Page,
  { login, variant, targets }: Batch,
  placeholders: Placeholders,
  getUrl: (targetPath: string) => string,
): Promise<void> {
  const driver = createPageDriver(page, {
    fontScale: parseVariant(variant).fontScale,
    getUrl,
    // The sign-in screens have no paths, so only a page load returns to the first one.
    reloadsForEachPath: login === "none",
  });
  let completedSteps: string[] = [];
  for (const { name, steps } of targets) {
    try {
      if (completedSteps.some((step, index) => step !== steps[index])) completedSteps = [];
      if (completedSteps.length === 0) await driver.setFault(undefined);
      for (const step of steps.slice(completedSteps.length)) {
        await driver.runStep(await fillPlaceholders(step, placeholders));
      }
      completedSteps = steps;
      const filePath = path.join(OUTPUT_DIRECTORY, variant, `${name}.png`);
      await page.screenshot({ path: filePath, animations: "disabled" });
      console.log(filePath);
    } catch (error) {
      console.error(`Target ${name} failed in variant ${variant}: ${String(error)}`);
      completedSteps = [];
      process.exitCode = 1;
    }
  }
}

async function captureSignedOut(page: Page, app: WebApp, batch: Batch): Promise<void> {
  const placeholders = createSignInPlaceholders(app.serverUrl);
  await captureTargets(page, batch, placeholders, (targetPath) => app.appUrl + targetPath);
}

async function captureSignedIn(page: Page, app: WebApp, batch: Batch): Promise<void> {
  const phone = getPhone(batch.login);
  const session = await signIn(app.serverUrl, phone);
  const device = await openSyncedDevice(app.serverUrl, await signIn(app.serverUrl, phone));
  await device.api.signOut();
  await captureTargets(page, batch, createRecordPlaceholders(device.ledger), (targetPath) =>
    createSessionLink(app.appUrl, targetPath, session),
  );
  await device.close();
  await createAccountApi(app.serverUrl, session.token).signOut();
}

async function captureBatches(browser: Browser, app: WebApp, batches: Batch[]): Promise<void> {
  for (const batch of batches) {
    const page = await openPage(browser, batch.variant);
    await (batch.login === "none" ? captureSignedOut : captureSignedIn)(page, app, batch);
    await page.close();
  }
}

async function captureScreenshots(): Promise<void> {
  const app = await startWebApp();
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    await seedScreenshotShops(app.serverUrl);
    // The batches of one phone share a sign-in code and a chat, so they run in sequence.
    const batches = listBatches();
    const phones = new Set(batches.map(({ login }) => getPhone(login)));
    await Promise.all(
      [...phones].map((phone) =>
        captureBatches(
          browser,
          app,
          batches.filter(({ login }) => getPhone(login) === phone),
        ),
      ),
    );
  } finally {
    await browser.close();
    await app.stop();
  }
}

void captureScreenshots();
