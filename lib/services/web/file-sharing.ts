import axios from "axios";
import { createFailure, createSuccess } from "@/lib/ledger/result";
import { sanitizeFileName } from "../file-name";
import type { FileSharing } from "../files";

/** The browser reports no event when it has finished reading an object URL. */
const OBJECT_URL_LIFETIME_MS = 60_000;

function openBlob(blob: Blob, attributes: { download: string } | { target: "_blank" }): void {
  const href = URL.createObjectURL(blob);
  Object.assign(document.createElement("a"), { href, ...attributes }).click();
  setTimeout(() => URL.revokeObjectURL(href), OBJECT_URL_LIFETIME_MS);
}

function createBlob(bytes: Uint8Array, type: string): Blob {
  return new Blob([new Uint8Array(bytes)], { type });
}

export const webFileSharing: FileSharing = {
  async share(file) {
    openBlob(createBlob(file.bytes, file.mimeType), { download: sanitizeFileName(file.name) });
  },
  async viewPdf(file) {
    // The fixed type keeps a mislabeled upload from running as a page of this origin.
    openBlob(createBlob(file.bytes, "application/pdf"), { target: "_blank" });
  },
  async download({ url, headers, name, onProgress, signal }) {
    try {
      const response = await axios.get<Blob>(url, {
        headers,
        signal,
        responseType: "blob",
        onDownloadProgress: ({ loaded, total }) => onProgress?.(loaded, total ?? null),
      });
      openBlob(response.data, { download: sanitizeFileName(name) });
      return createSuccess(undefined);
    } catch {
      return createFailure({ code: signal?.aborted ? "canceled" : "download_failed" });
    }
  },
};
