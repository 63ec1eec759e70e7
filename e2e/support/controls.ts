import { expect, type Locator, type Page } from "@playwright/test";

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole("button", { name, exact: true });
}

export async function fillFields(page: Page, textsByLabel: Record<string, string>): Promise<void> {
  for (const [name, text] of Object.entries(textsByLabel)) {
    await page.getByRole("textbox", { name, exact: true }).fill(text);
  }
}

/** Presses Tab until `target` has the focus. */
export async function pressTabUntilFocused(page: Page, target: Locator): Promise<void> {
  await expect(target).toBeVisible();
  await expect(async () => {
    await page.keyboard.press("Tab");
    expect(await target.evaluate((element) => element === document.activeElement)).toBe(true);
  }).toPass({ intervals: [0], timeout: 30_000 });
}
