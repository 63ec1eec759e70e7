import { Unzip, UnzipInflate, zipSync } from "fflate";

import { MAX_IMPORT_BYTE_COUNT } from "@/constants/limits";
import { concatenateBytes } from "@/lib/bytes";
import { createFailure, createSuccess } from "@/lib/ledger";

import type { ImportResult } from "./errors";
import { type ProgressListener, reportProgress } from "./progress";

/** 50,000 rows of every column take about 50 MB of XML. */
const MAX_INFLATED_BYTE_COUNT = 64 * 1024 * 1024;
const MAX_ENTRY_COUNT = 2_000;
/** DEFLATE expands at most 1,032 times, so one chunk exceeds the limit by at most 17 MB. */
const CHUNK_BYTE_COUNT = 16 * 1024;
const XML_ENTRY_NAME = /\.(xml|rels)$/i;

/**
 * Returns the archive's XML entries as an uncompressed archive, so that the workbook parser never
 * inflates anything. The limit counts inflated bytes, since a zip bomb can declare false sizes.
 * Throws on a damaged archive.
 */
export async function inflateArchive(
  bytes: Uint8Array,
  onProgress?: ProgressListener,
): Promise<ImportResult<Uint8Array>> {
  const entries: Record<string, Uint8Array> = {};
  let inflatedByteCount = 0;
  let entryCount = 0;
  const unzip = new Unzip((entry) => {
    entryCount += 1;
    if (!XML_ENTRY_NAME.test(entry.name)) return;
    const chunks: Uint8Array[] = [];
    entry.ondata = (error, chunk, isFinal) => {
      if (error) throw error;
      inflatedByteCount += chunk.length;
      chunks.push(chunk);
      if (isFinal) entries[entry.name] = concatenateBytes(chunks.splice(0));
    };
    entry.start();
  });
  unzip.register(UnzipInflate);

  const totalCount = bytes.length;
  for (let offset = 0; offset < totalCount; offset += CHUNK_BYTE_COUNT) {
    const completedCount = Math.min(offset + CHUNK_BYTE_COUNT, totalCount);
    unzip.push(bytes.subarray(offset, completedCount), completedCount === totalCount);
    if (inflatedByteCount > MAX_INFLATED_BYTE_COUNT || entryCount > MAX_ENTRY_COUNT) {
      return createFailure({ code: "file_too_large", maxByteCount: MAX_IMPORT_BYTE_COUNT });
    }
    await reportProgress(onProgress, { phase: "reading", completedCount, totalCount });
  }
  return createSuccess(zipSync(entries, { level: 0 }));
}
