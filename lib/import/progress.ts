export interface ImportProgress {
  /** `reading` counts the bytes of the file, `parsing` its rows, and the others count records. */
  phase: "reading" | "parsing" | "saving" | "undoing";
  completedCount: number;
  totalCount: number;
}

export type ProgressListener = (progress: ImportProgress) => void;

/** Yields through a timer, because a resolved promise alone would not let the UI render. */
export async function reportProgress(
  onProgress: ProgressListener | undefined,
  progress: ImportProgress,
): Promise<void> {
  if (!onProgress) return;
  onProgress(progress);
  await new Promise((resolve) => setTimeout(resolve, 0));
}
