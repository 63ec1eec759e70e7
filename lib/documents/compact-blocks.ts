import type { AmountBlock, Block, FieldsBlock, ParagraphBlock, TableBlock } from "./content";

export type CompactBlock = AmountBlock | FieldsBlock | ParagraphBlock;

function convertTableToFields({ title, columns, rows }: TableBlock): FieldsBlock {
  function joinCells(cells: string[], isAmount: boolean): string {
    return cells
      .filter((cell, index) => {
        const column = columns[index];
        return cell && column && !column.isPageOnly && (column.kind === "amount") === isAmount;
      })
      .join(" · ");
  }
  const fields = rows.map(({ cells, tone }) => ({
    label: joinCells(cells, false),
    value: joinCells(cells, true),
    isEmphasized: tone === "total",
  }));
  return { type: "fields", title, fields };
}

/** The blocks as a narrow medium shows them: receipt paper, a chat message or a phone's screen. */
export function listCompactBlocks(blocks: readonly Block[]): CompactBlock[] {
  return blocks.flatMap((block): CompactBlock[] => {
    switch (block.type) {
      case "pair":
        return block.blocks;
      case "table":
        return [convertTableToFields(block)];
      case "chart":
        return [{ type: "fields", title: block.title, fields: block.bars }];
      case "signatures":
        return [];
      default:
        return [block];
    }
  });
}
