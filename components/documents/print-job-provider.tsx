import { createContext, useMemo, useState, type ReactElement, type ReactNode } from "react";
import { useRequiredContext } from "@/hooks/use-required-context";
import type { DocumentContent } from "@/lib/documents/content";
import type { Printer } from "@/store/printer";

export interface PrintJob {
  content: DocumentContent;
  /** Null when none is paired. */
  printer: Printer | null;
}

interface PrintJobState {
  job: PrintJob | null;
  isProgressVisible: boolean;
  /** While a job is running this only shows its progress again, so a double tap prints once. */
  startJob(job: PrintJob): void;
  hideProgress(): void;
  endJob(): void;
}

const PrintJobContext = createContext<PrintJobState | null>(null);

export function usePrintJob(): PrintJobState {
  return useRequiredContext(PrintJobContext, "PrintJobContext");
}

/** Goes above `OverlayHost`, so that sheets can print too. `PrintJobHost` runs the job. */
export function PrintJobProvider({ children }: { children: ReactNode }): ReactElement {
  const [job, setJob] = useState<PrintJob | null>(null);
  const [isProgressVisible, setIsProgressVisible] = useState(true);
  const state = useMemo<PrintJobState>(
    () => ({
      job,
      isProgressVisible,
      startJob(newJob) {
        setJob((runningJob) => runningJob ?? newJob);
        setIsProgressVisible(true);
      },
      hideProgress: () => setIsProgressVisible(false),
      endJob: () => setJob(null),
    }),
    [job, isProgressVisible],
  );
  return <PrintJobContext value={state}>{children}</PrintJobContext>;
}
