import { buildContractSheet, buildWorkbook, readImportSample } from "@/testing/import-files";

const CONTRACT_SHEET = buildContractSheet([{}]);

/** Files that lead to the steps of the import that no sample in `fixtures/` reaches. */
const GENERATED_FILES: Record<string, Uint8Array> = {
  "two-sheets.xlsx": buildWorkbook({ Amman: CONTRACT_SHEET, Zarqa: CONTRACT_SHEET }),
  "ambiguous-dates.xlsx": buildWorkbook({
    Contracts: buildContractSheet([{ "Sale date": "05/09/2026" }]),
  }),
  "own-columns.csv": new TextEncoder().encode(
    "Customer,Goods sold,Agreed,Term,Signed on\nSami K.,Oven,1200,12,2026-09-05",
  ),
};

export function readImportFile(fileName: string): Uint8Array {
  return GENERATED_FILES[fileName] ?? readImportSample(fileName);
}
