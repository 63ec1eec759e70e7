import type { Page } from "@playwright/test";

/** The part of a React fiber that leads from a DOM element to the props of its `Text`. */
interface Fiber {
  return: Fiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

const SCALED_TEXT_RULE = `[data-scaled-text] {
  font-size: var(--scaled-font-size) !important;
  line-height: var(--scaled-line-height) !important;
}`;

/** Makes each later load of `page` report `fontScale` to the app's layout. */
export async function reportFontScale(page: Page, fontScale: number): Promise<void> {
  await page.addInitScript((scale) => (window.emulatedFontScale = scale), fontScale);
}

export async function installFontScaleRule(page: Page): Promise<void> {
  await page.addStyleTag({ content: SCALED_TEXT_RULE });
}

/**
 * Enlarges the page's text as a phone's font size setting would. react-native-web has no such
 * setting and drops the props that limit it, so those are read from the React tree.
 */
export async function applyFontScale(page: Page, fontScale: number): Promise<void> {
  await page.evaluate((scale) => {
    const elements = [
      ...document.querySelectorAll<HTMLElement>("body [dir], span, input, textarea"),
    ];
    for (const element of elements) element.removeAttribute("data-scaled-text");
    const measurements = elements.map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight };
    });
    for (const { element, fontSize, lineHeight } of measurements) {
      let fiber: Fiber | null | undefined = Object.entries(element).find(([key]) =>
        key.startsWith("__reactFiber"),
      )?.[1];
      let limit: number | undefined;
      for (; fiber && limit === undefined; fiber = fiber.return) {
        const props = fiber.memoizedProps;
        limit = props?.allowFontScaling === false ? 1 : props?.maxFontSizeMultiplier;
      }
      if (limit === undefined) continue;
      const factor = Math.min(scale, limit);
      element.style.setProperty("--scaled-font-size", `calc(${fontSize} * ${factor})`);
      element.style.setProperty(
        "--scaled-line-height",
        lineHeight === "normal" ? lineHeight : `calc(${lineHeight} * ${factor})`,
      );
      element.setAttribute("data-scaled-text", "");
    }
  }, fontScale);
}
