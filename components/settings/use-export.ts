import { useEffect, useRef, useState } from "react";

import { useAccount } from "@/hooks/use-account";
import { useServices } from "@/hooks/use-services";
import { buildExportRequest, type ExportOptions } from "@/lib/api/export-request";
import { getUnsyncedCounts } from "@/lib/db/outbox/outbox-items";
import { waitUntilUncovered } from "@/store/screen-cover";

export type ExportState =
  | { phase: "idle" | "syncing" | "sync_failed" | "download_failed" }
  | { phase: "downloading"; byteCount: number }
  /** `omittedCount` is the number of changes and files that the server did not have. */
  | { phase: "done"; fileName: string; omittedCount: number };

interface DataExport {
  state: ExportState;
  startExport(options: ExportOptions): Promise<void>;
  cancelExport(): void;
}

/** The server writes the file, so this device's changes are synced first. Leaving the screen cancels. */
export function useExport(): DataExport {
  const { api, engine, ledger } = useAccount();
  const { serverUrl, fileSharing } = useServices();
  const [state, setState] = useState<ExportState>({ phase: "idle" });
  const controller = useRef<AbortController>(null);
  useEffect(() => () => controller.current?.abort(), []);

  async function runExport(options: ExportOptions, signal: AbortSignal): Promise<ExportState> {
    setState({ phase: "syncing" });
    await engine.syncNow();
    if (signal.aborted) return { phase: "idle" };
    const { errorCode, isOnline, isNetworkReachable } = engine.getStatus();
    if (errorCode || !isOnline || !isNetworkReachable) return { phase: "sync_failed" };

    const { waitingCount, failedCount, uploadCount } = await getUnsyncedCounts(ledger);
    const request = buildExportRequest(
      { serverUrl, token: api.getToken(), today: ledger.getToday() },
      options,
    );
    function reportProgress(byteCount: number): void {
      if (!signal.aborted) setState({ phase: "downloading", byteCount });
    }
    reportProgress(0);
    const result = await fileSharing.download({
      ...request,
      signal,
      onProgress: reportProgress,
      waitUntilShareable: waitUntilUncovered,
    });
    if (!result.ok) return { phase: "download_failed" };
    const omittedCount =
      waitingCount + failedCount + (options.includesAttachments ? uploadCount : 0);
    return { phase: "done", fileName: request.name, omittedCount };
  }

  async function startExport(options: ExportOptions): Promise<void> {
    controller.current?.abort();
    controller.current = new AbortController();
    const { signal } = controller.current;
    const outcome = await runExport(options, signal).catch((error: unknown): ExportState => {
      console.error("runExport threw", error);
      return { phase: "download_failed" };
    });
    if (!signal.aborted) setState(outcome);
  }

  function cancelExport(): void {
    controller.current?.abort();
    setState({ phase: "idle" });
  }

  return { state, startExport, cancelExport };
}
