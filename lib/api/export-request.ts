import type { DownloadRequest } from "@/lib/services/files";

export const EXPORT_FORMATS = ["csv", "json"] as const;

export interface ExportOptions {
  format: (typeof EXPORT_FORMATS)[number];
  includesAttachments: boolean;
}

/** `GET /export`. The device streams it to a file, so it does not go through the HTTP client. */
export function buildExportRequest(
  { serverUrl, token, today }: { serverUrl: string; token: string; today: string },
  { format, includesAttachments }: ExportOptions,
): DownloadRequest {
  const extension = format === "csv" || includesAttachments ? "zip" : "json";
  return {
    url: `${serverUrl}/export?format=${format}&attachments=${includesAttachments}`,
    headers: { Authorization: `Bearer ${token}` },
    name: `wafi-${today}.${extension}`,
    mimeType: `application/${extension}`,
  };
}
