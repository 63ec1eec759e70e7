/**
 * iOS neither repeats a table's header nor numbers pages, so pages are laid out here from estimated
 * heights, in CSS pixels that mirror `styles.ts`. Pages have no fixed height: an estimate that is
 * too low spills onto an extra sheet and never cuts anything off.
 */
import type { Block, DocumentContent, FieldsBlock, TableBlock } from "../content";

/** A4 inside the margins at iOS's print scale, which fits less than Chromium's. */
const PAGE_WIDTH = 640;
const PAGE_HEIGHT = 920;
const LINE_HEIGHT = 18;
const CHARACTER_WIDTH = 6.6;
const CELL_PADDING = 16;
const ROW_SPACING = 7;
const SECTION_GAP = 16;
const TITLE_HEIGHT = 26;
const RUNNING_HEADER_HEIGHT = 30;
const STAMP_HEIGHT = 54;
const AMOUNT_HEIGHT = 70;
const SIGNATURE_WIDTH = 210;
const SIGNATURES_HEIGHT = 76;
/** A table does not start at the foot of a page with fewer rows than this. */
const MIN_FIRST_ROW_COUNT = 3;

function estimateTextHeight(text: string, width: number, scale = 1): number {
  const visibleLength = text.replace(/\p{Cf}/gu, "").length;
  const lineCount = Math.ceil((visibleLength * CHARACTER_WIDTH * scale) / width);
  return Math.max(1, lineCount) * LINE_HEIGHT * scale;
}

function sumNumbers(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

function estimateRowHeights({ columns, rows }: TableBlock): number[] {
  const fixedWidths = columns.map(({ kind, label }, index) => {
    if (kind === "text") return CELL_PADDING;
    const length = rows.reduce(
      (max, row) => Math.max(max, row.cells[index]?.length ?? 0),
      label.length,
    );
    return length * CHARACTER_WIDTH + CELL_PADDING;
  });
  const textColumnCount = columns.filter(({ kind }) => kind === "text").length;
  const textWidth = Math.max(60, (PAGE_WIDTH - sumNumbers(fixedWidths)) / textColumnCount);
  return rows.map(({ cells }) => {
    const heights = cells.map((cell, index) =>
      columns[index]?.kind === "text" ? estimateTextHeight(cell, textWidth) : LINE_HEIGHT,
    );
    return Math.max(...heights) + ROW_SPACING;
  });
}

function estimateFieldHeights({ fields }: FieldsBlock, width: number): number[] {
  return fields.map(({ label, value }) => {
    const labelWidth = Math.min(label.length * CHARACTER_WIDTH, width * 0.6);
    const valueHeight = estimateTextHeight(value, width - labelWidth - 2 * CELL_PADDING);
    return Math.max(estimateTextHeight(label, width * 0.6), valueHeight) + ROW_SPACING;
  });
}

/** A block's fixed height and the heights of the rows between which it can be split. */
interface Layout {
  fixedHeight: number;
  rowHeights: number[];
  slice(start: number, end: number): Block;
}

function getLayout(block: Block): Layout {
  const gap = SECTION_GAP + ("title" in block && block.title ? TITLE_HEIGHT : 0);
  const createUnsplitLayout = (height: number): Layout => ({
    fixedHeight: gap,
    rowHeights: [height],
    slice: () => block,
  });
  switch (block.type) {
    case "table":
      return {
        fixedHeight: gap + LINE_HEIGHT + ROW_SPACING,
        rowHeights: estimateRowHeights(block),
        slice: (start, end) => ({ ...block, rows: block.rows.slice(start, end) }),
      };
    case "fields":
      return {
        fixedHeight: gap,
        rowHeights: estimateFieldHeights(block, PAGE_WIDTH),
        slice: (start, end) => ({ ...block, fields: block.fields.slice(start, end) }),
      };
    case "pair": {
      const heights = block.blocks.map(
        (side) =>
          sumNumbers(estimateFieldHeights(side, PAGE_WIDTH / 2 - CELL_PADDING)) +
          (side.title ? TITLE_HEIGHT : 0),
      );
      return createUnsplitLayout(Math.max(...heights));
    }
    case "chart":
      // Bars on two pages would be drawn to two scales.
      return createUnsplitLayout(block.bars.length * (LINE_HEIGHT + ROW_SPACING));
    case "amount":
      return createUnsplitLayout(AMOUNT_HEIGHT + estimateTextHeight(block.words, PAGE_WIDTH * 0.9));
    case "paragraph":
      return createUnsplitLayout(estimateTextHeight(block.text, PAGE_WIDTH, 1.2));
    case "signatures": {
      const width = Math.min(SIGNATURE_WIDTH, (PAGE_WIDTH * 0.85) / block.signers.length);
      const heights = block.signers.map(({ name = "" }) => estimateTextHeight(name, width));
      return createUnsplitLayout(SIGNATURES_HEIGHT + Math.max(...heights));
    }
  }
}

/** Charges signatures to the row before them, so that nobody signs a page with nothing else on it. */
function listLayouts(blocks: readonly Block[]): Layout[] {
  const layouts: Layout[] = [];
  for (const block of blocks) {
    const layout = getLayout(block);
    const previousHeights = layouts.at(-1)?.rowHeights ?? [];
    if (block.type === "signatures" && previousHeights.length > 0) {
      previousHeights.push(
        sumNumbers([...previousHeights.splice(-1), layout.fixedHeight, ...layout.rowHeights]),
      );
      layouts.push({ ...layout, fixedHeight: 0, rowHeights: [0] });
    } else {
      layouts.push(layout);
    }
  }
  return layouts;
}

function estimateLetterheadHeight({ letterhead }: DocumentContent): number {
  const width = PAGE_WIDTH * 0.45;
  const lineHeights = letterhead.contactLines.map((line) => estimateTextHeight(line, width));
  const height = estimateTextHeight(letterhead.name, width, 1.5) + sumNumbers(lineHeights);
  return Math.max(68, height) + SECTION_GAP;
}

/** The blocks of each A4 page. A block that is split repeats its title and column headers. */
export function paginateBlocks(content: DocumentContent): Block[][] {
  const footerHeight =
    SECTION_GAP + LINE_HEIGHT + estimateTextHeight(content.letterhead.footer ?? "", PAGE_WIDTH);
  const bodyHeight = PAGE_HEIGHT - footerHeight - (content.stamp ? STAMP_HEIGHT : 0);
  let page: Block[] = [];
  const pages = [page];
  let freeHeight = bodyHeight - estimateLetterheadHeight(content);

  function startPage(): void {
    page = [];
    pages.push(page);
    freeHeight = bodyHeight - RUNNING_HEADER_HEIGHT;
  }

  for (const { fixedHeight, rowHeights, slice } of listLayouts(content.blocks)) {
    const openingHeight = fixedHeight + sumNumbers(rowHeights.slice(0, MIN_FIRST_ROW_COUNT));
    if (openingHeight > freeHeight && page.length > 0) startPage();
    freeHeight -= fixedHeight;
    let startIndex = 0;
    rowHeights.forEach((rowHeight, index) => {
      if (rowHeight > freeHeight && index > startIndex) {
        page.push(slice(startIndex, index));
        startIndex = index;
        startPage();
        freeHeight -= fixedHeight;
      }
      freeHeight -= rowHeight;
    });
    page.push(slice(startIndex, rowHeights.length));
  }
  return pages;
}
