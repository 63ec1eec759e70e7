/**
 * WhatsApp has no escape character, so each marker is replaced with a character that looks like it.
 */
const LOOKALIKES: Partial<Record<string, string>> = {
  "*": "\u2217",
  _: "\u02cd",
  "~": "\u223c",
  "`": "\u02cb",
  ">": "\u203a",
  "-": "\u2013",
  ".": "\u2024",
};

/** A link or a word is consumed whole: a marker in it styles nothing, and an address needs it. */
const INLINE_MARKER = /https?:\/\/\S+|[\p{L}\p{N}]+(?:[*_~`][\p{L}\p{N}]+)*|[*_~`]/gu;
/** The start of a quotation, a bulleted item or a numbered item. */
const LINE_MARKER = /^(?:[>-]|\d+\.)(?= )/gm;

function replaceMarker(text: string): string {
  return LOOKALIKES[text] ?? text;
}

/** Keeps WhatsApp from styling `text`, as it would `*name*`, `_name_` or `> name`. */
export function escapeMessageMarkup(text: string): string {
  return text
    .replace(INLINE_MARKER, replaceMarker)
    .replace(LINE_MARKER, (prefix) => prefix.replace(/\D/, replaceMarker));
}
