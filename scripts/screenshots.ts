/**
 * Saves screenshots of the demo shop in screenshots/.
 *
 *   npm run screenshots -- [--login merchant] [--variant ar-dark-320] [--height 844] [target...]
 *
 * A target is a path with optional steps after `>`: a name to tap, or `label=text` to type.
 * For example: "/customers>Sami K.>Record payment>Amount=150". `--login` takes a key of
 * TEST_LOGINS, a phone, or `none`.
 */
import path from "node:path";
import { parseArgs } from "node:util";

import { type Browser, chromium, type Page } from "@playwright/test";

import { seedDemoShops } from "@/dev/demo/seed";
import { TEST_LOGINS } from "@/dev/demo/test-logins";
import { createSessionLink } from "@/dev/session-link";
import { createAccountApi } from "@/lib/api/account-api";
import * as ar from "@/locales/ar";
import * as en from "@/locales/en";
import { findChromium, PHONE_VIEWPORT } from "@/testing/chromium";
import { signIn } from "@/testing/sign-in";
import { startWebApp, type WebApp } from "@/testing/web-app";

const OUTPUT_DIRECTORY = path.join(__dirname, "..", "screenshots");
const DEFAULT_TARGETS = ["/", "/customers", "/invoices", "/more", "/settings", "/settings/sync"];
const LOAD_TIMEOUT_MS = 180_000;
const STEP_TIMEOUT_MS = 15_000;
/** Longer than a sheet's or a screen's transition. */
const ANIMATION_DURATION_MS = 700;

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    login: { type: "string", default: "merchant" },
    variant: { type: "string", multiple: true, default: ["en-light-390", "ar-dark-390"] },
    height: { type: "string", default: String(PHONE_VIEWPORT.height) },
  },
});

function listTexts(resource: unknown, keyPath = ""): [string, string][] {
  if (typeof resource === "string") return [[keyPath, resource]];
  return Object.entries(resource ?? {}).flatMap(([key, value]) =>
    listTexts(value, `${keyPath}.${key}`),
  );
}

/** Steps are written in English. In Arabic they match any translation of the same text. */
function listNames(englishName: string, locale: string | undefined): string[] {
  if (locale !== "ar") return [englishName];
  const arabicTexts = new Map(listTexts(ar));
  const keys = listTexts(en).filter(([, text]) => text === englishName);
  return [englishName, ...keys.flatMap(([key]) => arabicTexts.get(key) ?? [])];
}

async function runStep(page: Page, step: string, locale: string | undefined): Promise<void> {
  const [englishName = "", text] = step.split("=");
  const locator = listNames(englishName, locale)
    .flatMap((name) => [
      page.getByLabel(name, { exact: true }),
      ...(text === undefined ? [page.getByText(name)] : []),
    ])
    .reduce((union, alternative) => union.or(alternative));
  const element = locator.filter({ visible: true }).last();
  await (text === undefined ? element.click() : element.fill(text));
  await waitUntilSettled(page);
}

async function openUrl(page: Page, url: string): Promise<void> {
  await page.goto(url, { timeout: LOAD_TIMEOUT_MS });
  await page.getByRole("heading").first().waitFor({ timeout: LOAD_TIMEOUT_MS });
  await page.getByTestId("initial-sync").waitFor({ state: "detached", timeout: LOAD_TIMEOUT_MS });
}

/** Follows a link inside the running app, which is much faster than loading it again. */
async function navigateToPath(page: Page, targetPath: string): Promise<void> {
  await page.evaluate((url) => {
    window.history.pushState(null, "", url);
    window.dispatchEvent(new PopStateEvent("popstate"));
  }, targetPath);
}

async function waitUntilSettled(page: Page): Promise<void> {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  const skeletons = page
    .getByLabel(en.common.states.loading)
    .or(page.getByLabel(ar.common.states.loading));
  await skeletons.filter({ visible: true }).first().waitFor({ state: "hidden" });
}

async function captureVariant(
  browser: Browser,
  app: WebApp,
  variant: string,
  targets: string[],
): Promise<void> {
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

  const phone = new Map(Object.entries(TEST_LOGINS)).get(options.login)?.phone ?? options.login;
  const session = phone === "none" ? undefined : await signIn(app.serverUrl, phone);
  for (const [index, target] of targets.entries()) {
    const [targetPath = "/", ...steps] = target.split(">");
    // A step can leave a sheet open, which only a reload closes.
    const canNavigate = index > 0 && !targets[index - 1]?.includes(">");
    if (canNavigate) await navigateToPath(page, targetPath);
    else if (session && index === 0)
      await openUrl(page, createSessionLink(app.appUrl, targetPath, session));
    else await openUrl(page, app.appUrl + targetPath);
    await waitUntilSettled(page);
    for (const step of steps) await runStep(page, step, locale);
    const name = target.replace(/[^\p{L}\d]+/gu, "-").replace(/^-|-$/g, "") || "home";
    const filePath = path.join(
      OUTPUT_DIRECTORY,
      `${options.login}-${name.slice(0, 80)}-${variant}.png`,
    );
    await page.screenshot({ path: filePath });
    console.log(filePath);
  }
  await page.close();
  if (session) await createAccountApi(app.serverUrl, session.token).signOut();
}

async function captureScreenshots(): Promise<void> {
  const app = await startWebApp();
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    await seedDemoShops(app.serverUrl);
    const targets = positionals.length > 0 ? positionals : DEFAULT_TARGETS;
    for (const variant of options.variant) await captureVariant(browser, app, variant, targets);
  } finally {
    await browser.close();
    await app.stop();
  }
}

void captureScreenshots();
