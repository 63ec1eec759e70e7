import type { Page } from "@playwright/test";

import { readDevCode } from "@/dev/dev-sign-in";
import { getValueOrThrow } from "@/lib/ledger";

export async function requestCode(page: Page, phone: string): Promise<void> {
  await page.getByRole("textbox", { name: "Phone number" }).fill(phone);
  await page.getByRole("button", { name: "Send code" }).click();
}

/** Waits for the code screen, and types the code that the server sent to `destination`. */
export async function enterSentCode(
  page: Page,
  serverUrl: string,
  destination: string,
): Promise<void> {
  const input = page.getByLabel("6-digit code");
  await input.waitFor();
  await input.fill(getValueOrThrow(await readDevCode(serverUrl, destination)).code);
}

export async function signInByPhone(page: Page, serverUrl: string, phone: string): Promise<void> {
  await requestCode(page, phone);
  await enterSentCode(page, serverUrl, phone);
}
