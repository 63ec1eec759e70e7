/**
 * Removes phone numbers from chat text, and keeps amounts and dates. Digits that can be read either
 * way, such as `5351234`, are removed. The server repeats this with the same pattern; both are tested
 * against fixtures/phone-removal.json.
 */
export const PHONE_PLACEHOLDER = "[phone]";

const SEPARATOR = "[ .()/-]{0,3}";
const DIGIT = String.raw`(?:${SEPARATOR}\d)`;
const NATIONAL_NUMBER = `(?:7${DIGIT}{8}|[2-6]${DIGIT}{7})`;
/** A landline without its leading zero, or without its area code too. */
const LOCAL_NUMBER = String.raw`\b(?:[2356]?[2-9]\d{2}(?:[ .-]{0,3}\d{4}|(?:[ -]\d{2}){2})|[2-9](?:[ -]\d){6})\b`;
const PHONE_PATTERNS = [
  // Jordanian numbers have a known length, so an amount after one survives.
  String.raw`(?:\+ ?|\b00 ?|\b)962${SEPARATOR}(?:0${SEPARATOR})?${NATIONAL_NUMBER}\b`,
  String.raw`\b0[ )-]{0,3}${NATIONAL_NUMBER}\b`,
  String.raw`\b7[789](?:[ -]?\d){7}\b`,
  String.raw`\b07[789](?:,?\d){7}\b`,
  String.raw`\+?\d{10,}`,
  String.raw`(?:\+ ?\(?|\b00 ?)[1-9](?:[ ()-]{0,3}\d){7,14}\b`,
  String.raw`(?:\+|\b00)[1-9]${DIGIT}{9,14}\b`,
  String.raw`\b0[1-9]${DIGIT}{7,10}\b`,
  String.raw`\(?\b\d{3}[ ).-]{1,2}\d{3}[.-]\d{4}\b`,
];

/** Each group is a phone. A date or an amount is consumed whole, so that no phone starts inside it. */
const NUMBER_PATTERN = new RegExp(
  [
    String.raw`\b\d{1,2}[/.-]\d{1,2}[/.-](?:19|20)\d{2}\b`,
    `(${PHONE_PATTERNS.join("|")})`,
    // Without this, the prefix of the phone would be read as the amount's last group.
    String.raw`(?:\d+[.,])+(07[789][ -]\d{3}[ -]?\d{4})\b`,
    String.raw`(?:19|20)\d{2}[/.-]\d{1,2}[/.-]\d{1,2}\b`,
    // The digits of a local number end an amount with a fraction, or start a date.
    String.raw`${LOCAL_NUMBER}(?:\.\d{1,3}|[/-]\d{1,2}[/-]\d{1,2})\b`,
    `(${LOCAL_NUMBER})`,
    String.raw`\d+(?:[.,]\d{1,3}\b)*`,
  ].join("|"),
  "g",
);

/** Contact lists put these invisible characters between the digit groups of a copied number. */
const DIRECTION_MARKS = /[\u061c\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const DASH = /[\u2010-\u2015\u2212\u0640_]/;
const DECIMAL_DIGIT = /\p{Nd}/u;
const ASCII_EQUIVALENTS: Partial<Record<string, string>> = { "＋": "+", "٫": ".", "٬": "," };

/** Unicode encodes every script's digits in order from zero, in blocks of ten. */
function convertDigit(character: string): string | undefined {
  const codePoint = character.codePointAt(0) ?? 0;
  let digitCount = 0;
  while (DECIMAL_DIGIT.test(String.fromCodePoint(codePoint - digitCount))) digitCount += 1;
  return digitCount > 0 ? String((digitCount - 1) % 10) : undefined;
}

/** One code unit per character. Letters become `#`, which makes `\b` the edge of a run of digits. */
function mapToAscii(character: string): string {
  if (/[\d+.,()/-]/.test(character)) return character;
  if (DASH.test(character)) return "-";
  if (character !== "\n" && /\s/.test(character)) return " ";
  return ASCII_EQUIVALENTS[character] ?? convertDigit(character) ?? "#";
}

export function removePhoneNumbers(text: string): string {
  const characters = [...text.replace(DIRECTION_MARKS, "")];
  let result = "";
  let index = 0;
  for (const match of characters.map(mapToAscii).join("").matchAll(NUMBER_PATTERN)) {
    const phone = match[1] ?? match[2] ?? match[3];
    if (phone === undefined) continue;
    const endIndex = match.index + match[0].length;
    result += characters.slice(index, endIndex - phone.length).join("") + PHONE_PLACEHOLDER;
    index = endIndex;
  }
  return result + characters.slice(index).join("");
}
