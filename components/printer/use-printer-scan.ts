import { useEffect, useRef, useState } from "react";
import { getPrinterProblem, type PrinterProblem } from "@/components/documents/printer-problem";
import type { DiscoveredPrinter, PrinterTransport } from "@/lib/services/printer";

const SCAN_DURATION_MS = 15_000;

export interface PrinterScan {
  status: "idle" | "scanning" | "finished";
  printers: DiscoveredPrinter[];
  problem: PrinterProblem | null;
  startScan(): void;
  stopScan(): void;
}

export function usePrinterScan(transport: PrinterTransport): PrinterScan {
  const [status, setStatus] = useState<PrinterScan["status"]>("idle");
  const [printers, setPrinters] = useState<DiscoveredPrinter[]>([]);
  const [problem, setProblem] = useState<PrinterProblem | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function runScan(): Promise<void> {
    if (controllerRef.current) return;
    const controller = (controllerRef.current = new AbortController());
    const timer = setTimeout(() => controller.abort(), SCAN_DURATION_MS);
    setStatus("scanning");
    setPrinters([]);
    setProblem(null);
    try {
      const result = await transport.scan(
        (printer) => setPrinters((found) => [...found, printer]),
        controller.signal,
      );
      if (!result.ok) setProblem(getPrinterProblem(result.error));
    } finally {
      clearTimeout(timer);
      controllerRef.current = null;
      setStatus("finished");
    }
  }

  return {
    status,
    printers,
    problem,
    startScan: () => void runScan(),
    stopScan: () => controllerRef.current?.abort(),
  };
}
