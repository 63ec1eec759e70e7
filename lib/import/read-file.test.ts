import { utils } from "@e965/xlsx";
import { zipSync } from "fflate";

import {
  buildContractSheet,
  buildWorkbook,
  parseCsvText,
  parseImportFile,
  readImportSample,
} from "@/testing/import-files";
import { toPlain } from "@/testing/ledger-scenario";

async function parseSheets(sheets) {
  return toPlain(await parseImportFile(buildWorkbook(sheets), "ledger.xlsx"));
}

describe("workbooks", () => {
  it("reads a percent-formatted 0.1 as 10%", async () => {
    const sheet = buildContractSheet([{ "Interest %": { t: "n", v: 0.1, z: "0%" } }]);
    expect((await parseSheets({ sheet })).value.totals.total).toEqual({ JOD: "1320" });
  });

  it("drops the binary noise of a formula", async () => {
    const sheet = buildContractSheet([{ Paid: 100.1 - 100 }]);
    expect((await parseSheets({ sheet })).value.totals.paid).toEqual({ JOD: "0.1" });
  });

  it.each([
    ["an error cell", { t: "e", v: 0x17 }],
    ["a formula with no stored result", { t: "n", f: "E2/2" }],
  ])("does not read %s as zero", async (_, cell) => {
    const { error } = await parseSheets({ sheet: buildContractSheet([{ Paid: cell }]) });
    expect(error.rowErrors).toMatchObject([{ code: "formula_error", cell: { address: "H2" } }]);
  });

  it("finds the ledger behind a cover sheet", async () => {
    const sheets = { cover: utils.aoa_to_sheet([["Our shop"]]), data: buildContractSheet([{}]) };
    expect((await parseSheets(sheets)).value.invoices).toHaveLength(1);
  });

  it("asks which sheet to import when two hold contracts", async () => {
    const result = await parseSheets({
      old: buildContractSheet([{}]),
      new: buildContractSheet([{}]),
    });
    expect(result.error).toEqual({ code: "ambiguous_sheet", sheetNames: ["old", "new"] });
  });

  it("rejects a truncated workbook", async () => {
    const result = await parseImportFile(
      readImportSample("workbook.xlsx").slice(0, 3000),
      "a.xlsx",
    );
    expect(result.error).toEqual({ code: "file_unreadable" });
  });
});

describe("limits", () => {
  it("rejects a file above 10 MB", async () => {
    const result = await parseImportFile(new Uint8Array(10_485_761), "ledger.csv");
    expect(result.error).toEqual({ code: "file_too_large", maxByteCount: 10_485_760 });
  });

  it("rejects more than 50,000 rows", async () => {
    const result = await parseCsvText(`Customer\n${"Sami\n".repeat(50_001)}`);
    expect(result.error).toEqual({ code: "too_many_rows", limit: 50_000 });
  });

  it("rejects a zip bomb that declares a small size", async () => {
    const bytes = zipSync({ "xl/workbook.xml": new Uint8Array(65 * 1024 * 1024) }, { level: 1 });
    const declaredSizeOffset = 22;
    new DataView(bytes.buffer).setUint32(declaredSizeOffset, 100, true);
    expect((await parseImportFile(bytes, "ledger.xlsx")).error.code).toBe("file_too_large");
  });
});

it.each([
  ["", { code: "no_rows" }],
  ["Customer,Phone\n", { code: "no_rows" }],
  ["a,b\n1,2", { code: "header_not_found" }],
  ['Customer,Phone\n"Sami,079\nLina,078', { code: "malformed_quotes", rowNumber: 2 }],
  [
    "Customer,Price\nSami,10",
    { code: "missing_columns", fields: ["item", "saleDate", "monthCount"] },
  ],
  ["Customer,Phone,Mobile\nSami,,", { code: "duplicate_columns", field: "phone" }],
  ["Customer,Notes\nSami,late, twice", { rowErrors: [{ code: "extra_cells", rowNumber: 2 }] }],
])("names the fault of %j", async (text, expectedError) => {
  expect((await parseCsvText(text)).error).toMatchObject(expectedError);
});
