import type { Currency } from "@/lib/ledger";

/** Every counted noun here is masculine, and the phrase is in the nominative. */
interface Noun {
  /** For exactly 1 and 2, which are not written as numerals. */
  one: string;
  two: string;
  /** After 3 to 10. */
  plural: string;
  /** After 11 to 99. */
  accusative: string;
  /** After whole hundreds, thousands and millions. */
  singular: string;
}

function defineNoun(
  singular: string,
  two: string,
  plural: string,
  accusative: string,
  one = `${singular} واحد`,
): Noun {
  return { singular, two, plural, accusative, one };
}

const NOUNS: Record<Currency, { major: Noun; minor: Noun }> = {
  JOD: {
    major: defineNoun("دينار أردني", "ديناران أردنيان", "دنانير أردنية", "ديناراً أردنياً"),
    minor: defineNoun("فلس", "فلسان", "فلوس", "فلساً"),
  },
  USD: {
    major: defineNoun("دولار أمريكي", "دولاران أمريكيان", "دولارات أمريكية", "دولاراً أمريكياً"),
    minor: defineNoun("سنت", "سنتان", "سنتات", "سنتاً"),
  },
};

const SCALES = [
  [1e9, defineNoun("مليار", "ملياران", "مليارات", "ملياراً", "مليار")],
  [1e6, defineNoun("مليون", "مليونان", "ملايين", "مليوناً", "مليون")],
  [1e3, defineNoun("ألف", "ألفان", "آلاف", "ألفاً", "ألف")],
] as const;

const UNITS = "صفر واحد اثنان ثلاثة أربعة خمسة ستة سبعة ثمانية تسعة عشرة".split(" ");
const TENS = "عشرون ثلاثون أربعون خمسون ستون سبعون ثمانون تسعون".split(" ");
const HUNDREDS = "مائة مائتان ثلاثمائة أربعمائة خمسمائة ستمائة سبعمائة ثمانمائة تسعمائة".split(" ");

function joinWithAnd(parts: readonly (string | undefined)[]): string {
  return parts.filter(Boolean).join(" و");
}

function spellBelowHundred(value: number): string | undefined {
  if (value <= 10) return UNITS[value];
  if (value === 11) return "أحد عشر";
  if (value === 12) return "اثنا عشر";
  if (value < 20) return `${UNITS[value - 10]} عشر`;
  return joinWithAnd([value % 10 ? UNITS[value % 10] : "", TENS[Math.floor(value / 10) - 2]]);
}

function spellNumber(value: number): string {
  const parts: (string | undefined)[] = [];
  let remainder = value;
  for (const [size, noun] of SCALES) {
    if (remainder >= size) parts.push(spellCount(Math.floor(remainder / size), noun));
    remainder %= size;
  }
  if (remainder >= 100) parts.push(HUNDREDS[Math.floor(remainder / 100) - 1]);
  if (remainder % 100 > 0 || value === 0) parts.push(spellBelowHundred(remainder % 100));
  return joinWithAnd(parts);
}

/** Directly before its noun, a dual loses its ن and an accusative its tanwin: ألفا دينار. */
function convertToConstructState(words: string): string {
  return words.replace(/ان$/, "ا").replace(/اً$/, "");
}

/** The noun agrees with the last part of the number. */
function spellCount(count: number, noun: Noun): string {
  const lastPart = count % 100;
  if (lastPart === 0) return `${convertToConstructState(spellNumber(count))} ${noun.singular}`;
  if (lastPart > 2)
    return `${spellNumber(count)} ${lastPart <= 10 ? noun.plural : noun.accusative}`;
  const head = count > 100 ? spellCount(count - lastPart, noun) : "";
  return joinWithAnd([head, lastPart === 1 ? noun.one : noun.two]);
}

export function spellArabicAmount(major: number, minor: number, currency: Currency): string {
  const words = joinWithAnd([
    major > 0 || minor === 0 ? spellCount(major, NOUNS[currency].major) : "",
    minor > 0 ? spellCount(minor, NOUNS[currency].minor) : "",
  ]);
  return `فقط ${words} لا غير`;
}
