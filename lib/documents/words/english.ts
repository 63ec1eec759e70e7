import type { Currency } from "@/lib/ledger";

const BELOW_TWENTY = (
  "zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen " +
  "fifteen sixteen seventeen eighteen nineteen"
).split(" ");
const TENS = "twenty thirty forty fifty sixty seventy eighty ninety".split(" ");
const SCALES = [
  [1e9, "billion"],
  [1e6, "million"],
  [1e3, "thousand"],
  [100, "hundred"],
] as const;

type Noun = readonly [singular: string, plural: string];

const NOUNS: Record<Currency, { major: Noun; minor: Noun }> = {
  JOD: { major: ["Jordanian dinar", "Jordanian dinars"], minor: ["fils", "fils"] },
  USD: { major: ["US dollar", "US dollars"], minor: ["cent", "cents"] },
};

function spellNumber(value: number): string {
  for (const [size, name] of SCALES) {
    if (value < size) continue;
    const head = `${spellNumber(Math.floor(value / size))} ${name}`;
    return value % size === 0 ? head : `${head} ${spellNumber(value % size)}`;
  }
  const words =
    value < 20
      ? [BELOW_TWENTY[value]]
      : [TENS[Math.floor(value / 10) - 2], ...(value % 10 ? [BELOW_TWENTY[value % 10]] : [])];
  return words.join("-");
}

function spellCount(count: number, [singular, plural]: Noun): string {
  return `${spellNumber(count)} ${count === 1 ? singular : plural}`;
}

export function spellEnglishAmount(major: number, minor: number, currency: Currency): string {
  const parts = [];
  if (major > 0 || minor === 0) parts.push(spellCount(major, NOUNS[currency].major));
  if (minor > 0) parts.push(spellCount(minor, NOUNS[currency].minor));
  const text = `${parts.join(" and ")} only`;
  return text.charAt(0).toUpperCase() + text.slice(1);
}
