import type { Page } from "@playwright/test";

import { SERVICE_FAULTS } from "@/dev/services/faults";
import * as en from "@/locales/en";

import { applyFontScale, installFontScaleRule } from "./font-scale";
import { readImportFile } from "./import-files";
import { locateByLabel, locateByText, tapControl } from "./locators";

const LOAD_TIMEOUT_MS = 240_000;
/** Longer than the gap between a read and its render. */
const IDLE_DURATION_MS = 150;
/** A spinner never lets the page become idle. */
const IDLE_TIMEOUT_MS = 4_000;
/** A route of every role. */
const NEUTRAL_ROUTE = { path: "/settings/about", text: en.privacy.about.purpose.title };
const MAX_LEAVE_ATTEMPT_COUNT = 4;
const TOAST_SELECTOR = "[data-testid=toastAnimatedContainer] [role=status]:not([aria-hidden=true])";
const SCROLL_DISTANCE = 640;
const FAULTY_ROUTE_PATTERN = /\/(sync|sessions|identities)(\?|$)/;

export interface PageDriver {
  /** Runs one step of a target. `scripts/screenshots.ts` describes their syntax. */
  runStep(step: string): Promise<void>;
  setFault(fault: string | undefined): Promise<void>;
}

interface PageDriverOptions {
  fontScale: number;
  /** The URL that loads the app at `path`. */
  getUrl(path: string): string;
  /** Loads the page for every path, instead of only for the first. */
  reloadsForEachPath: boolean;
}

/** Resolves once the DOM has stopped changing and no SQL statement is running. */
async function waitUntilIdle(page: Page): Promise<void> {
  await page.evaluate(
    async ([idleDurationMs, timeoutMs]) => {
      const deadline = performance.now() + timeoutMs;
      let activityTime = performance.now();
      const observer = new MutationObserver(() => (activityTime = performance.now()));
      observer.observe(document.body, { subtree: true, childList: true, attributes: true });
      while (performance.now() < Math.min(deadline, activityTime + idleDurationMs)) {
        await new Promise((resolve) => setTimeout(resolve, idleDurationMs / 5));
        // A skeleton has no rows until its read has been slow.
        const skeletons = [...document.querySelectorAll("[role=progressbar]:empty")];
        const isWaiting =
          Boolean(window.faultControl?.getPendingStatementCount()) ||
          skeletons.some((skeleton) => skeleton.checkVisibility({ visibilityProperty: true }));
        if (isWaiting) activityTime = performance.now();
      }
      observer.disconnect();
      await document.fonts.ready;
    },
    [IDLE_DURATION_MS, IDLE_TIMEOUT_MS] as const,
  );
}

export function createPageDriver(page: Page, options: PageDriverOptions): PageDriver {
  let activeFault: string | undefined;
  let isLoaded = false;
  let hasScreenState = false;

  async function waitUntilSettled(): Promise<void> {
    await waitUntilIdle(page);
    const skeleton = locateByLabel(page, en.common.states.loading);
    if (!activeFault?.startsWith("stalled") && (await skeleton.isVisible())) {
      await skeleton.waitFor({ state: "hidden" });
      await waitUntilIdle(page);
    }
    if (options.fontScale !== 1) {
      await applyFontScale(page, options.fontScale);
      await waitUntilIdle(page);
    }
  }

  async function setFault(fault: string | undefined): Promise<void> {
    if (fault === activeFault) return;
    activeFault = fault;
    const serviceFault = SERVICE_FAULTS.find((name) => name === fault);
    await page.evaluate((name) => window.faultControl?.setFault(name), serviceFault);
    await page.unrouteAll();
    if (fault === "stalled-server") await page.route(FAULTY_ROUTE_PATTERN, () => undefined);
    else if (fault === "failed-server")
      await page.route(FAULTY_ROUTE_PATTERN, (route) => route.abort());
    else if (fault !== serviceFault) throw new Error(`Unknown fault ${fault}`);
  }

  async function loadPage(path: string): Promise<void> {
    const timeout = LOAD_TIMEOUT_MS;
    await page.goto("about:blank");
    await page.goto(options.getUrl(path), { timeout });
    await installFontScaleRule(page);
    await page.getByRole("heading").first().waitFor({ timeout });
    // Under a server fault the download never ends, and the next path has to load the page again.
    if (activeFault?.endsWith("server")) return;
    await page.getByTestId("initial-sync").waitFor({ state: "detached", timeout });
    isLoaded = !options.reloadsForEachPath;
  }

  async function pushPath(path: string): Promise<void> {
    await page.evaluate((url) => {
      window.history.pushState(null, "", url);
      window.dispatchEvent(new PopStateEvent("popstate"));
    }, path);
    await waitUntilIdle(page);
    const { title, confirm } = en.common.discard;
    if (await locateByText(page, title).isVisible()) await tapControl(page, confirm);
    // A printer prompt belongs to no screen, so it outlives the navigation.
    else if (await page.getByRole("dialog").last().isVisible()) await page.keyboard.press("Escape");
  }

  /** A screen with steps answers an attempt to leave it by going back one step. */
  async function leaveScreen(): Promise<void> {
    for (let attemptCount = 0; attemptCount < MAX_LEAVE_ATTEMPT_COUNT; attemptCount++) {
      await pushPath(NEUTRAL_ROUTE.path);
      if (await locateByText(page, NEUTRAL_ROUTE.text).isVisible()) return;
    }
    throw new Error(`The screen was not left in ${MAX_LEAVE_ATTEMPT_COUNT} attempts`);
  }

  /** Resets the running app's navigation to `path`, which is much faster than a page load. */
  async function navigateToPath(path: string): Promise<void> {
    await page.locator(TOAST_SELECTOR).first().waitFor({ state: "hidden" });
    // A screen that stays mounted keeps its open sheet, typed text and scroll offset.
    const isSameRoute = new URL(path, page.url()).pathname === new URL(page.url()).pathname;
    if (hasScreenState || isSameRoute) await leaveScreen();
    hasScreenState = false;
    await pushPath(path);
  }

  async function scrollDown(): Promise<void> {
    const { width = 0, height = 0 } = page.viewportSize() ?? {};
    await page.mouse.move(width / 2, height * 0.6);
    await page.mouse.wheel(0, SCROLL_DISTANCE);
  }

  async function chooseFile(controlName: string, fileName: string): Promise<void> {
    const [fileChooser] = await Promise.all([
      page.waitForEvent("filechooser"),
      tapControl(page, controlName),
    ]);
    const buffer = Buffer.from(readImportFile(fileName));
    await fileChooser.setFiles({ name: fileName, mimeType: "", buffer });
  }

  async function runStep(step: string): Promise<void> {
    const [name = "", value] = step.split(/[=<]/);
    if (name === "fault") return setFault(value);
    const isPath = step.startsWith("/");
    hasScreenState ||= !isPath;
    if (isPath) await (isLoaded ? navigateToPath(step) : loadPage(step));
    else if (name === "scroll") await scrollDown();
    else if (name === "disconnect") await page.context().setOffline(true);
    else if (name === "wait") await locateByText(page, value ?? "").waitFor();
    else if (value === undefined) await tapControl(page, name);
    else if (step.includes("<")) await chooseFile(name, value);
    else await locateByLabel(page, name).fill(value);
    await waitUntilSettled();
  }

  return { runStep, setFault };
}
