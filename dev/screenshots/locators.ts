import type { Locator, Page } from "@playwright/test";

import * as ar from "@/locales/ar";
import * as en from "@/locales/en";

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

export function locateByLabel(page: Page, englishName: string): Locator {
  return locateByName(englishName, (name) => page.getByLabel(name, { exact: true }));
}

/** Taps the control with exactly this label, or else one whose text contains `englishName`. */
export async function tapControl(page: Page, englishName: string): Promise<void> {
  const controls = page.locator("button, [role=button], [role=tab], [role=radio], [role=switch]");
  const byLabel = locateByLabel(page, englishName);
  const byText = locateByName(englishName, (name) => controls.filter({ hasText: name }));
  await ((await byLabel.isVisible()) ? byLabel : byLabel.or(byText).last()).click();
}

export function locateByText(page: Page, englishText: string): Locator {
  return locateByName(englishText, (text) => page.getByText(text));
}
