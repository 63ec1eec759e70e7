import { normalizeSearchText } from "./text";

const PHONE_FRAGMENT = /^\+?[\d\s()-]+$/;

/** The stored text of a searchable record. */
export function buildSearchText(parts: readonly (string | null | undefined)[]): string {
  return normalizeSearchText(parts.filter(Boolean).join(" "));
}

/** The fragments that a record's search text must all contain. A spaced phone is one fragment. */
export function splitSearchQuery(query: string): string[] {
  const text = normalizeSearchText(query);
  const fragments = PHONE_FRAGMENT.test(text) ? [text.replace(/[\s()-]/g, "")] : text.split(" ");
  return fragments.filter(Boolean);
}
