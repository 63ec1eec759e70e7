import { legacyHookDecode } from "@exodus/bytes/encoding-lite.js";
import { analyse } from "chardet";
import Papa from "papaparse";

import { MAX_IMPORT_ROW_COUNT } from "@/constants/limits";
import { createFailure, createSuccess } from "@/lib/ledger";

import type { ImportError, ImportResult } from "./errors";
import { countMappedColumns, detectLayout, HEADER_SEARCH_ROW_COUNT } from "./layout";
import { type Cell, hasContent, type ImportTable, type TableRow } from "./table";

const ENCODINGS = ["UTF-8", "windows-1256"];
const ENCODING_SAMPLE_BYTE_COUNT = 64 * 1024;
const DELIMITER_SAMPLE_LENGTH = 64 * 1024;
const DELIMITERS = [",", ";", "\t", "|", "،", "؛"];
/** NUL comes from binary data, and U+FFFD from bytes that the encoding does not define. */
const UNDECODED_CHARACTER = /[\0\ufffd]/;
/** `="0790000117"` and `'0790000117` keep a spreadsheet from dropping the leading zero. */
const TEXT_GUARD = /^="(.*)"$|^'([\d+=@-].*)$/;
/** A header, and the title and total rows around the data. */
const MAX_TABLE_ROW_COUNT = MAX_IMPORT_ROW_COUNT + HEADER_SEARCH_ROW_COUNT;

/** A byte order mark, which UTF-16 files carry, overrides the encoding that chardet ranks first. */
function decodeText(bytes: Uint8Array): string {
  const matches = analyse(bytes.subarray(0, ENCODING_SAMPLE_BYTE_COUNT));
  const match = matches.find(({ name }) => ENCODINGS.includes(name));
  return legacyHookDecode(bytes, match?.name ?? "windows-1256");
}

function createTextCell(value: string): Cell {
  return { text: value.trim().replace(TEXT_GUARD, "$1$2"), type: "text" };
}

function splitRows(
  text: string,
  delimiter: string,
  maxRowCount: number,
): { rows: TableRow[]; error?: ImportError } {
  const rows: TableRow[] = [];
  let error: ImportError | undefined;
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: "\n",
    // Fast mode splits the whole text at once, even when only the first rows are needed.
    fastMode: false,
    step: ({ data, errors }, parser) => {
      rowNumber += 1;
      if (errors.length > 0) error ??= { code: "malformed_quotes", rowNumber };
      if (data.some((value) => UNDECODED_CHARACTER.test(value))) {
        error ??= { code: "unsupported_encoding", rowNumber };
      }
      const row = { rowNumber, cells: data.map(createTextCell) };
      if (hasContent(row)) rows.push(row);
      if (rows.length > maxRowCount) {
        error ??= { code: "too_many_rows", limit: MAX_IMPORT_ROW_COUNT };
        parser.abort();
      }
    },
  });
  return { rows, error };
}

/**
 * The delimiter that yields the most known headers, then the most cells. Papa Parse's own guess
 * is misled by title rows and decimal commas.
 */
function detectDelimiter(text: string): string {
  const candidates = DELIMITERS.map((delimiter) => {
    const { rows } = splitRows(
      text.slice(0, DELIMITER_SAMPLE_LENGTH),
      delimiter,
      HEADER_SEARCH_ROW_COUNT,
    );
    return {
      delimiter,
      headerCount: countMappedColumns(detectLayout({ name: "", rows })),
      cellCount: rows.reduce((count, row) => count + row.cells.length, 0),
    };
  });
  candidates.sort(
    (left, right) => right.headerCount - left.headerCount || right.cellCount - left.cellCount,
  );
  return candidates[0]?.delimiter ?? ",";
}

export function readCsv(bytes: Uint8Array, name: string): ImportResult<ImportTable[]> {
  // U+001A is the end-of-file mark of DOS programs.
  const text = decodeText(bytes)
    .replace(/\r{1,2}\n|\r/g, "\n")
    .replaceAll("\u001a", "");
  const delimiter = detectDelimiter(text);
  const { rows, error } = splitRows(text, delimiter, MAX_TABLE_ROW_COUNT);
  return error ? createFailure(error) : createSuccess([{ name, rows, delimiter }]);
}
