const FIRST_STRONG_ISOLATE = "\u2068";
const POP_DIRECTIONAL_ISOLATE = "\u2069";
const RIGHT_TO_LEFT_MARK = "\u200f";
const LEFT_TO_RIGHT_MARK = "\u200e";
const ISOLATED_TEXT = /^\u2068[^\u2066-\u2069]*\u2069$/;

export type Direction = "ltr" | "rtl";

export function getDirection(language: string): Direction {
  return language === "ar" ? "rtl" : "ltr";
}

export function containsArabic(text: string): boolean {
  return /[\u0600-\u06ff]/.test(text);
}

export function startsWithIsolate(text: string): boolean {
  return text.startsWith(FIRST_STRONG_ISOLATE);
}

/** Keeps `text` from reordering the sentence around it. Text that cannot do so is unchanged. */
export function isolateText(text: string, direction: Direction): string {
  const canReorder = direction === "rtl" ? !/^\d*$/.test(text) : containsArabic(text);
  return canReorder && !ISOLATED_TEXT.test(text)
    ? `${FIRST_STRONG_ISOLATE}${text}${POP_DIRECTIONAL_ISOLATE}`
    : text;
}

export type TextPart = string | number | false | null | undefined;

/** Joins the non-empty `parts` with middle dots, in the reading order of `direction`. */
export function joinTextParts(parts: readonly TextPart[], direction: Direction): string {
  const text = parts
    .filter((part) => part === 0 || Boolean(part))
    .map((part) => isolateText(String(part), direction))
    .join(" · ");
  // Isolated text does not count toward a paragraph's direction, so a mark has to state it.
  if (!text.includes(FIRST_STRONG_ISOLATE)) return text;
  return `${direction === "rtl" ? RIGHT_TO_LEFT_MARK : LEFT_TO_RIGHT_MARK}${text}`;
}
