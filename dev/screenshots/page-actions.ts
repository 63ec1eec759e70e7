import type { Locator, Page } from "@playwright/test";

import * as ar from "@/locales/ar";
import * as en from "@/locales/en";

const LOAD_TIMEOUT_MS = 240_000;
/** Longer than a sheet's or a screen's transition. */
const ANIMATION_DURATION_MS = 600;
/** A route of every role. */
const NEUTRAL_PATH = "/settings/about";
const SCROLL_STEP = "scroll";
const SCROLL_DISTANCE = 640;
const MAX_CAPTURE_COUNT = 6;

function listTexts(resource: unknown, keyPath = ""): [string, string][] {
  if (typeof resource === "string") return [[keyPath, resource]];
  return Object.entries(resource ?? {}).flatMap(([key, value]) =>
    listTexts(value, `${keyPath}.${key}`),
  );
}

const ENGLISH_TEXTS = listTexts(en);
const ARABIC_TEXTS = new Map(listTexts(ar));

/** The last visible match of `englishName` or of any Arabic translation of the same text. */
function locateByName(englishName: string, locate: (name: string) => Locator): Locator {
  return ENGLISH_TEXTS.filter(([, text]) => text === englishName)
    .flatMap(([key]) => ARABIC_TEXTS.get(key) ?? [])
    .reduce((union, name) => union.or(locate(name)), locate(englishName))
    .filter({ visible: true })
    .last();
}

async function waitUntilSettled(page: Page): Promise<void> {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  const skeleton = locateByName(en.common.states.loading, (name) => page.getByLabel(name));
  await skeleton.waitFor({ state: "hidden" });
}

async function tapControl(page: Page, englishName: string): Promise<void> {
  const controls = page.locator("button, [role=button], [role=tab], [role=radio], [role=switch]");
  await locateByName(englishName, (name) =>
    page.getByLabel(name, { exact: true }).or(controls.filter({ hasText: name })),
  ).click();
}

export async function runStep(page: Page, step: string): Promise<void> {
  const [englishName = "", text] = step.split("=");
  if (step === SCROLL_STEP) {
    const { width = 0, height = 0 } = page.viewportSize() ?? {};
    await page.mouse.move(width / 2, height / 2);
    await page.mouse.wheel(0, SCROLL_DISTANCE);
  } else if (text === undefined) {
    await tapControl(page, englishName);
  } else {
    await locateByName(englishName, (name) => page.getByLabel(name, { exact: true })).fill(text);
  }
  await waitUntilSettled(page);
}

export async function openUrl(page: Page, url: string): Promise<void> {
  await page.goto(url, { timeout: LOAD_TIMEOUT_MS });
  await page.getByRole("heading").first().waitFor({ timeout: LOAD_TIMEOUT_MS });
  await page.getByTestId("initial-sync").waitFor({ state: "detached", timeout: LOAD_TIMEOUT_MS });
  await waitUntilSettled(page);
}

async function pushPath(page: Page, targetPath: string): Promise<void> {
  await page.evaluate((url) => {
    window.history.pushState(null, "", url);
    window.dispatchEvent(new PopStateEvent("popstate"));
  }, targetPath);
  await waitUntilSettled(page);
  const { title, confirm } = en.common.discard;
  if (await locateByName(title, (name) => page.getByText(name)).isVisible()) {
    await runStep(page, confirm);
  }
}

/** Resets the running app's navigation to `targetPath`, which is much faster than a page load. */
export async function navigateToPath(page: Page, targetPath: string): Promise<void> {
  // A screen that stays mounted keeps its open sheet, typed text and scroll offset.
  const currentUrl = new URL(page.url());
  const isSameScreen = new URL(targetPath, currentUrl).pathname === currentUrl.pathname;
  if (isSameScreen) await pushPath(page, NEUTRAL_PATH);
  await pushPath(page, targetPath);
}

/** Captures until two pictures agree, since a sheet that opens after a read may still be moving. */
export async function saveStableScreenshot(page: Page, filePath: string): Promise<void> {
  let previousImage = await page.screenshot();
  for (let captureCount = 1; captureCount < MAX_CAPTURE_COUNT; captureCount++) {
    const image = await page.screenshot({ path: filePath });
    if (image.equals(previousImage)) return;
    previousImage = image;
  }
}
