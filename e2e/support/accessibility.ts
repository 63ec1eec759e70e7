import AxeBuilder from "@axe-core/playwright";
import type { Page } from "@playwright/test";

export async function listSeriousViolations(page: Page): Promise<string[]> {
  // The print frame's sandbox allows no script, so axe cannot run in it.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ iframes: false })
    .analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}
