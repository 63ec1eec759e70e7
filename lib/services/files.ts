import type { Result } from "@/lib/ledger/result";

export interface FileContent {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface PermissionDenied {
  code: "permission_denied";
  /** False when only the system settings can grant the permission. */
  canAskAgain: boolean;
}

export type PickError =
  | PermissionDenied
  | { code: "canceled" }
  | { code: "file_too_large"; maxByteCount: number }
  | { code: "file_unreadable" };

export interface PhotoOptions {
  /** The longer side of the result, in pixels. A smaller photo keeps its size. */
  maxDimension: number;
  /** The photo is scaled down further until it fits. */
  maxByteCount?: number;
}

export interface DocumentOptions {
  /** A hint for the system's dialog; the caller still checks the content. */
  mimeTypes: readonly string[];
  maxByteCount: number;
}

/** Picked files are read into memory and leave no temporary copy. Photos come back as JPEG or PNG. */
export interface FilePicker {
  /** Absent on a computer. */
  takePhoto?(options: PhotoOptions): Promise<Result<FileContent, PickError>>;
  pickPhoto(options: PhotoOptions): Promise<Result<FileContent, PickError>>;
  pickDocument(options: DocumentOptions): Promise<Result<FileContent, PickError>>;
}

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  name: string;
  mimeType: string;
  /** `totalByteCount` is null when the response has no Content-Length. */
  onProgress?(receivedByteCount: number, totalByteCount: number | null): void;
  signal?: AbortSignal;
  /** Awaited on a phone between the end of the download and the share sheet. */
  waitUntilShareable?(): Promise<void>;
}

export type DownloadError = { code: "canceled" } | { code: "download_failed" };

export interface FileSharing {
  /** The share sheet on a phone; a download on a computer. */
  share(file: FileContent): Promise<void>;
  /** Shows a PDF in the system's viewer. Screens show images themselves. */
  viewPdf(file: FileContent): Promise<void>;
  /** Downloads with a GET request, then hands the file over as `share` does. */
  download(request: DownloadRequest): Promise<Result<void, DownloadError>>;
}

export type PaperFormat = "a4" | "roll58" | "roll80";

export interface HtmlDocument {
  /** The file name, without an extension. */
  name: string;
  html: string;
}

export interface PdfService {
  /** The formats that `print` supports: A4, and on a computer also receipt rolls. */
  paperFormats: readonly PaperFormat[];
  /** Opens the system's print dialog. Resolves also when the user dismisses it. */
  print(document: HtmlDocument): Promise<void>;
  /** The share sheet with an A4 PDF on a phone; the print dialog's "Save as PDF" on a computer. */
  share(document: HtmlDocument): Promise<void>;
  /** Resolves a bundled font to a URL that the HTML may use in `@font-face`. */
  getFontUrl(assetModule: number): Promise<string>;
}
