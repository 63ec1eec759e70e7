import { listCompactBlocks, type CompactBlock } from "./compact-blocks";
import { getHeading, WORD_JOINER, type DocumentContent } from "./content";
import { escapeMessageMarkup } from "./message-markup";

const RIGHT_TO_LEFT_MARK = "\u200f";

function listBlockLines(block: CompactBlock): (string | undefined)[] {
  switch (block.type) {
    case "amount":
      return [`${block.figure} ${block.currency}`, block.words];
    case "fields":
      return [
        block.title,
        ...block.fields.map(({ label, value }) => (value ? `${label}: ${value}` : label)),
      ];
    case "paragraph":
      return [block.text];
  }
}

/** The document as a chat message. */
export function renderText(content: DocumentContent): string {
  const { letterhead } = content;
  // A chat app takes a line's direction from its first letter, which can be Latin or missing.
  const linePrefix = content.language === "ar" ? RIGHT_TO_LEFT_MARK : "";
  const sections = [
    [letterhead.name, getHeading(content), content.dateLine, content.stamp],
    ...listCompactBlocks(content.blocks).map(listBlockLines),
    [letterhead.footer, ...letterhead.contactLines, content.disclaimer],
  ];
  const text = sections
    .map((lines) => lines.flatMap((line) => (line ? linePrefix + line : [])).join("\n"))
    .join("\n\n");
  // A number that is copied from the message has to match in a search.
  return escapeMessageMarkup(text.replaceAll(WORD_JOINER, ""));
}
