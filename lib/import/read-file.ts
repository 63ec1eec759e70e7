import { MAX_IMPORT_BYTE_COUNT } from "@/constants/limits";
import { createFailure, createSuccess } from "@/lib/ledger";

import type { ImportResult } from "./errors";
import type { ProgressListener } from "./progress";
import { readCsv } from "./read-csv";
import { readWorkbook } from "./read-workbook";
import type { ImportTable } from "./table";

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
/** The container of .xls files and of password-protected .xlsx files. */
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];

function hasSignature(bytes: Uint8Array, signature: readonly number[]): boolean {
  return signature.every((byte, index) => bytes[index] === byte);
}

/**
 * Returns at least one table. The content decides the format, since shared files often lose or
 * change their extension; `fileName` names a CSV file's table.
 */
export async function readImportTables(
  bytes: Uint8Array,
  fileName: string,
  onProgress?: ProgressListener,
): Promise<ImportResult<ImportTable[]>> {
  if (bytes.length > MAX_IMPORT_BYTE_COUNT) {
    return createFailure({ code: "file_too_large", maxByteCount: MAX_IMPORT_BYTE_COUNT });
  }
  if (hasSignature(bytes, COMPOUND_FILE_SIGNATURE)) {
    return createFailure({ code: "file_unreadable" });
  }
  const result = hasSignature(bytes, ZIP_SIGNATURE)
    ? await readWorkbook(bytes, onProgress)
    : readCsv(bytes, fileName);
  if (!result.ok) return result;
  const tables = result.value.filter((table) => table.rows.length > 0);
  return tables.length > 0 ? createSuccess(tables) : createFailure({ code: "no_rows" });
}
