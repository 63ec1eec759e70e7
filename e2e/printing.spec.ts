import type { Page } from "@playwright/test";
import Decimal from "decimal.js";
import UPNG from "upng-js";
import { addCustomer, addPayment, addSale } from "@/testing/ledger-scenario";
import { expect, test, type Shop } from "./support/fixtures";

/** The last of three installments on 100 JOD. Returns the path of its receipt. */
async function addReceipt({ ledger, sync }: Shop, name: string, item: string): Promise<string> {
  const invoiceId = await addSale(ledger, await addCustomer(ledger, { name }), {
    item,
    currency: "JOD",
    price: new Decimal(100),
    downPayment: new Decimal(0),
    interestPercent: new Decimal(0),
    monthCount: 3,
  });
  await addPayment(ledger, invoiceId, "66.666");
  const receiptId = await addPayment(ledger, invoiceId, "33.334");
  await sync();
  return `/receipts/${receiptId}`;
}

/** The virtual printer's paper as rows of dots; true is black. */
async function readPaper(page: Page): Promise<boolean[][]> {
  const source = await page.locator('img[alt="Virtual printer paper"]').getAttribute("src");
  const image = UPNG.decode(await (await fetch(source ?? "")).arrayBuffer());
  const pixels = new Uint8Array(UPNG.toRGBA8(image)[0] ?? []);
  return Array.from({ length: image.height }, (_, y) =>
    Array.from({ length: image.width }, (_, x) => pixels[(y * image.width + x) * 4] === 0),
  );
}

test("acceptance check 10: Printer fallback", async ({ page, shop, openApp }) => {
  await openApp(shop.phone, await addReceipt(shop, "Sami K.", "Washer"));
  await page.getByRole("button", { name: "Print receipt" }).click();

  const prompt = page.getByRole("dialog", { name: "No printer is paired" });
  await prompt.getByRole("button", { name: "Share as PDF" }).click();

  const printedPage = page.frameLocator("#wafi-print-frame").locator("body");
  await expect(printedPage).toContainText("33.334 JOD");
  await expect(printedPage).toContainText("Sami K.");
  await expect(prompt).toBeHidden();
});

test.describe("in Arabic", () => {
  test.use({ locale: "ar-JO" });

  for (const [widthMm, dotCount] of [
    [58, 384],
    [80, 576],
  ] as const) {
    test(`prints a receipt across ${widthMm} mm paper with nothing cut off`, async ({
      page,
      shop,
      openApp,
    }) => {
      const receiptPath = await addReceipt(shop, "سامي خليل العبادي", "غسالة Samsung");
      await openApp(shop.phone, "/printer");
      await page.getByRole("button", { name: "البحث عن طابعات" }).click();
      await page.getByRole("button", { name: "Virtual printer" }).click();
      await page.getByRole("radio", { name: String(widthMm) }).click();
      await page.getByRole("button", { name: "حفظ كطابعة افتراضية" }).click();
      await expect(page.getByRole("heading", { name: "الطابعة الافتراضية" })).toBeVisible();

      await page.goto(receiptPath);
      await page.getByRole("button", { name: "طباعة السند" }).click();

      const rows = await readPaper(page);
      expect(rows[0]).toHaveLength(dotCount);
      const edges = [
        rows[0],
        rows.at(-1),
        rows.map((row) => row[0]),
        rows.map((row) => row.at(-1)),
      ];
      expect(edges.map((dots) => dots?.includes(true))).toEqual([false, false, false, false]);
      // The dividers fill 10 rows, so the rest is the labels at one side and the values at the other.
      const countBlackRows = (start: number, end?: number) =>
        rows.filter((row) => row.slice(start, end).includes(true)).length;
      expect(Math.min(countBlackRows(0, 32), countBlackRows(-32))).toBeGreaterThan(50);
    });
  }
});
