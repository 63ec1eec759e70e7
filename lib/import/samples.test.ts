import fc from "fast-check";

import { parseCsvText, parseImportFile, readImportSample } from "@/testing/import-files";
import { toPlain } from "@/testing/ledger-scenario";

import { buildImportTemplate } from ".";

const VALID_SAMPLES = [
  "clean.csv",
  "arabic-digits.csv",
  "excel-arabic.csv",
  "semicolons.csv",
  "windows-1256.csv",
  "workbook.xlsx",
];
const CLEAN_TEXT = new TextDecoder().decode(readImportSample("clean.csv"));
const EXPECTED_INVOICES = [
  ["Sami K.", "+962790000117", 'TV 55", black', "1100 USD", "770", "2026-10-05"],
  ["لينا منصور", "+962780000123", "غسالة", "450.563 JOD", "300.375", "2026-08-31"],
  ["يوسف عوض", undefined, "خلاط", "100 JOD", "100", "2026-12-02"],
  ["Sami K.", "+962790000117", "Washing machine", "480 JOD", "240", "2026-07-20"],
];

function summarizeInvoices(result) {
  if (!result.ok) return result.error;
  return result.value.invoices.map((invoice) => [
    invoice.customerName,
    invoice.phone,
    invoice.item,
    `${invoice.schedule.totalAmount} ${invoice.terms.currency}`,
    invoice.remainingAmount.toString(),
    invoice.terms.firstDueDate,
  ]);
}

describe.each(VALID_SAMPLES)("%s", (fileName) => {
  const parseSample = () => parseImportFile(readImportSample(fileName), fileName);

  it("imports three customers and four invoices", async () => {
    const result = await parseSample();
    expect(summarizeInvoices(result)).toEqual(EXPECTED_INVOICES);
    expect(result.value.customers).toHaveLength(3);
  });

  it("totals each currency", async () => {
    expect(toPlain((await parseSample()).value.totals)).toEqual({
      total: { USD: "1100", JOD: "1030.563" },
      paid: { USD: "330", JOD: "390.188" },
      remaining: { USD: "770", JOD: "640.375" },
    });
  });

  it("gives the import keys that ledgers have stored", async () => {
    expect((await parseSample()).value.invoices.map(({ importKey }) => importKey)).toEqual([
      "120b79ac-b07d-51d6-89cf-e8ed4c91622d",
      "4e426d47-76ed-5b1b-aaf4-281fd8c7b1cc",
      "8f76d71f-355a-5a3c-ae39-a1609e849f1f",
      "6556ef28-9c48-5c9f-843e-19b78c142874",
    ]);
  });
});

it("names the cell and cause of both bad rows", async () => {
  const result = await parseImportFile(readImportSample("two-bad-rows.csv"), "two-bad-rows.csv");
  expect(toPlain(result).error).toMatchObject({
    code: "invalid_rows",
    invalidRowCount: 2,
    rowErrors: [
      {
        rowNumber: 3,
        code: "amount_above_total",
        amount: "450.563",
        cell: { address: "K3", text: "999" },
      },
      { rowNumber: 4, code: "invalid_date", cell: { address: "J4", text: "2027-02-31" } },
    ],
  });
});

it.each([
  ["UTF-16LE", Buffer.from(`\ufeff${CLEAN_TEXT}`, "utf16le")],
  ["UTF-16BE", Buffer.from(`\ufeff${CLEAN_TEXT}`, "utf16le").swap16()],
])("decodes %s", async (_, bytes) => {
  expect(summarizeInvoices(await parseImportFile(bytes, "ledger.txt"))).toEqual(EXPECTED_INVOICES);
});

it.each([
  ["CR line endings", CLEAN_TEXT.replace(/\r?\n/g, "\r")],
  ["a sep= line", `sep=,\n${CLEAN_TEXT}`],
  ["a total row", `${CLEAN_TEXT}المجموع,,,,2230.5,250,,,,,720.188\n`],
  ["a repeated header", CLEAN_TEXT + CLEAN_TEXT.split("\n")[0]],
  ["a line of punctuation", `${CLEAN_TEXT}***\n`],
  ["a footer", `${CLEAN_TEXT}Printed: 2026-12-01\n`],
])("reads a file with %s as the clean one", async (_, text) => {
  const result = await parseCsvText(text);
  expect(summarizeInvoices(result)).toEqual(EXPECTED_INVOICES);
  expect(result.value.customers).toHaveLength(3);
});

it.each(["ar", "en"])("imports the %s template with every column matched", async (language) => {
  const { bytes, name } = buildImportTemplate(language);
  const { value } = toPlain(await parseImportFile(bytes, name));
  expect(value.totals.remaining).toEqual({ JOD: "450" });
  expect(value.ignoredColumns).toEqual([]);
  expect(Object.keys(value.layout.columns)).toHaveLength(18);
});

it("returns a result for samples with corrupted bytes", async () => {
  const byte = fc.oneof(fc.nat(255), fc.constantFrom(...Buffer.from('0123456789,;."-/%$\n')));
  const edits = fc.array(fc.tuple(fc.nat(6000), byte), { minLength: 1, maxLength: 6 });
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...VALID_SAMPLES), edits, async (fileName, byteEdits) => {
      const bytes = Uint8Array.from(readImportSample(fileName));
      for (const [offset, value] of byteEdits) bytes[offset % bytes.length] = value;
      const result = await parseImportFile(bytes, fileName);
      expect(result.ok ? result.value.customers[0].name : result.error.code).toMatch(/\S/);
    }),
    { seed: 20270110, numRuns: 300 },
  );
});
