import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { createFailure, createSuccess } from "@/lib/ledger/result";
import type { FileContent, FileSharing } from "../files";
import { printPdfFile } from "./pdf-service";
import { withTemporaryFile } from "./temporary-files";

function withWrittenFile(
  content: FileContent,
  callback: (uri: string) => Promise<void>,
): Promise<void> {
  return withTemporaryFile(content.name, (file) => {
    file.create();
    file.write(content.bytes);
    return callback(file.uri);
  });
}

export const nativeFileSharing: FileSharing = {
  share: (content) =>
    withWrittenFile(content, (uri) => shareAsync(uri, { mimeType: content.mimeType })),
  // The print preview shows every page inside the app on both platforms, with no PDF reader installed.
  viewPdf: (content) => withWrittenFile(content, printPdfFile),
  download: ({ url, headers, name, mimeType, onProgress, signal, waitUntilShareable }) =>
    withTemporaryFile(name, async (file) => {
      try {
        await File.downloadFileAsync(url, file, {
          headers,
          signal,
          onProgress: ({ bytesWritten, totalBytes }) =>
            onProgress?.(bytesWritten, totalBytes < 0 ? null : totalBytes),
        });
      } catch {
        return createFailure({ code: signal?.aborted ? "canceled" : "download_failed" });
      }
      await waitUntilShareable?.();
      if (signal?.aborted) return createFailure({ code: "canceled" });
      await shareAsync(file.uri, { mimeType });
      return createSuccess(undefined);
    }),
};
