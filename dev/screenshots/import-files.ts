import {
  buildContractRows,
  buildContractSheet,
  buildWorkbook,
  readImportSample,
} from "@/testing/import-files";

function encodeCsv(rows: unknown[][]): Uint8Array {
  return new TextEncoder().encode(rows.map((row) => row.join(",")).join("\n"));
}

/** Files that lead to the steps of the import that no sample in `fixtures/` reaches. */
const FILE_BUILDERS: Record<string, () => Uint8Array> = {
  "two-sheets.xlsx": () =>
    buildWorkbook({ Amman: buildContractSheet([{}]), Zarqa: buildContractSheet([{}]) }),
  "ambiguous-dates.csv": () => encodeCsv(buildContractRows([{ "Sale date": "05/09/2026" }])),
  "own-columns.csv": () =>
    encodeCsv([
      ["Customer", "Goods sold", "Agreed", "Term", "Signed on"],
      ["Sami K.", "Oven", 1200, 12, "2026-09-05"],
    ]),
};

export function readImportFile(fileName: string): Uint8Array {
  return FILE_BUILDERS[fileName]?.() ?? readImportSample(fileName);
}
