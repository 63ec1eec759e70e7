import type { PaperFormat } from "@/lib/services/files";
import { listCompactBlocks } from "../compact-blocks";
import { getHeading, type Block, type DocumentContent } from "../content";
import { renderBlock } from "./blocks";
import { html, type Markup } from "./markup";
import { paginateBlocks } from "./pagination";
import { getStyles, type FontUrls } from "./styles";

function renderLetterhead({ letterhead, title, number, dateLine }: DocumentContent): Markup {
  // Any other URL would make printing fetch from the network.
  const logo =
    letterhead.logo?.startsWith("data:image/") && html`<img alt="" src="${letterhead.logo}" />`;
  const contactLines = letterhead.contactLines.map((line) => html`<p>${line}</p>`);
  return html`<header>
    ${logo}
    <div class="shop"><b>${letterhead.name}</b>${contactLines}</div>
    <div class="heading">
      <h1>${title}</h1>
      <b>${number}</b>
      <p>${dateLine}</p>
    </div>
  </header>`;
}

function renderRunningHeader(content: DocumentContent): Markup {
  return html`<header class="running">
    <p>${content.letterhead.name}</p>
    <b>${getHeading(content)}</b>
  </header>`;
}

function renderPage(
  content: DocumentContent,
  blocks: Block[],
  index: number,
  pageCount: number,
): Markup {
  const pageNumber = pageCount > 1 && html` · <span dir="ltr">${index + 1} / ${pageCount}</span>`;
  return html`<article>
    ${index === 0 ? renderLetterhead(content) : renderRunningHeader(content)}
    ${content.stamp && html`<p class="stamp">${content.stamp}</p>`} ${blocks.map(renderBlock)}
    <footer>
      <p>${content.letterhead.footer}</p>
      <p>${content.disclaimer}${pageNumber}</p>
    </footer>
  </article>`;
}

export function renderHtml(
  content: DocumentContent,
  format: PaperFormat,
  fontUrls: FontUrls,
): string {
  const pages = format === "a4" ? paginateBlocks(content) : [listCompactBlocks(content.blocks)];
  const styles = { source: `<style>${getStyles(format, fontUrls)}</style>` };
  return html`<!doctype html>
    <html lang="${content.language}" dir="${content.language === "ar" ? "rtl" : "ltr"}">
      <head>
        <meta charset="utf-8" />
        <title>${getHeading(content)}</title>
        ${styles}
      </head>
      <body>
        ${pages.map((blocks, index) => renderPage(content, blocks, index, pages.length))}
      </body>
    </html>`.source;
}
