import { addLongestSale, HOSTILE_NAME, loadContent } from "@/testing/document-scenario";
import { addCustomer, addSale } from "@/testing/ledger-scenario";
import { createTestLedger } from "@/testing/test-ledger";
import { renderHtml } from ".";
import { renderText } from "../text";
import { paginateBlocks } from "./pagination";

const FONT_URLS = { regular: "regular.ttf", bold: "bold.ttf" };

async function loadInvoice({ shop = {}, name = "Sami K.", add = addSale, language = "en" } = {}) {
  const ledger = await createTestLedger({ shop });
  const id = await add(ledger, await addCustomer(ledger, { name }));
  return loadContent(ledger, { type: "invoice", id }, language);
}

describe("users' text", () => {
  const shop = { name: HOSTILE_NAME, address: HOSTILE_NAME, footer: HOSTILE_NAME };

  test.each(["a4", "roll58", "roll80"])("stays text on %s paper", async (format) => {
    const html = renderHtml(await loadInvoice({ shop, name: HOSTILE_NAME }), format, FONT_URLS);
    expect(html).toContain("&lt;img src=x onerror=&quot;alert(&#39;1&#39;)&quot;&gt; &amp; @ Sami");
    expect(html).not.toMatch(/<img|\u001b|\u202e/);
  });

  test("stays on its own line of a message", async () => {
    const text = renderText(await loadInvoice({ name: HOSTILE_NAME }));
    expect(text).toContain(`\nCustomer: <img src=x onerror="alert('1')"> & @ Sami\n`);
  });

  test("is not styled in a message", async () => {
    const text = renderText(await loadInvoice({ shop: { name: "> Al-Nour" }, name: "*Sami*" }));
    expect(text).toMatch(/^› Al-Nour\n.*\nCustomer: ∗Sami∗\n/s);
  });

  test("cannot make a page fetch a logo from the network", async () => {
    const content = await loadInvoice({ shop: { logo: "https://example.com/logo.png" } });
    expect(renderHtml(content, "a4", FONT_URLS)).not.toContain("example.com");
  });
});

test("an Arabic page runs right to left", async () => {
  const html = renderHtml(await loadInvoice({ language: "ar" }), "a4", FONT_URLS);
  expect(html).toContain('<html lang="ar" dir="rtl">');
});

describe("pagination", () => {
  test("fits a ten-month invoice on one page", async () => {
    expect(paginateBlocks(await loadInvoice())).toHaveLength(1);
  });

  test("prints each of 120 installments once, under a header on every page", async () => {
    const pages = paginateBlocks(await loadInvoice({ add: addLongestSale }));
    const tables = pages.map((blocks) => blocks.find((block) => block.type === "table"));
    expect(pages).toHaveLength(5);
    expect(tables.map((table) => table.columns[0].label)).toEqual(Array(5).fill("No."));
    expect(tables.flatMap((table) => table.rows.map((row) => Number(row.cells[0])))).toEqual(
      Array.from({ length: 120 }, (_, index) => index + 1),
    );
  });

  test("never leaves the signatures alone on a page, whatever the schedule's length", async () => {
    const content = await loadInvoice({ add: addLongestSale });
    const lastPages = Array.from({ length: 120 }, (_, index) => {
      const blocks = content.blocks.map((block) =>
        block.type === "table" ? { ...block, rows: block.rows.slice(0, index + 1) } : block,
      );
      return paginateBlocks({ ...content, blocks }).at(-1);
    });
    expect(lastPages.filter(([firstBlock]) => firstBlock.type === "signatures")).toEqual([]);
  });
});
