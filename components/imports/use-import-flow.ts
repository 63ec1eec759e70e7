import { usePreventRemove } from "@react-navigation/native";
import { useState } from "react";

import { MAX_IMPORT_BYTE_COUNT } from "@/constants/limits";
import { useServices } from "@/hooks/use-services";
import type { UndoOutcome } from "@/lib/db/imports";
import { type ImportProgress, type ParsedRows, reportProgress, XLSX_MIME_TYPE } from "@/lib/import";
import { getValueOrThrow, type LedgerResult } from "@/lib/ledger";
import { useLedger } from "@/lib/queries";
import { useSaveImport, useUndoImport } from "@/lib/queries/imports";

import { type ImportSource, type ImportStep, reviewFile, reviewSource } from "./import-step";

/** Android reports a CSV file under any of the last four. */
const MIME_TYPES = [
  XLSX_MIME_TYPE,
  "text/csv",
  "text/comma-separated-values",
  "text/plain",
  "application/vnd.ms-excel",
];

const START_STEP: ImportStep = { name: "start" };

export interface ImportFlow {
  step: ImportStep;
  /** Present while a file is read, checked, saved or undone. */
  progress?: ImportProgress;
  showStep(step: ImportStep): void;
  chooseFile(): Promise<void>;
  review(source: ImportSource): Promise<void>;
  save(rows: ParsedRows): Promise<void>;
  undo(importId: string): Promise<LedgerResult<UndoOutcome>>;
}

export function useImportFlow(): ImportFlow {
  const ledger = useLedger();
  const { filePicker } = useServices();
  const saveImport = useSaveImport();
  const undoImport = useUndoImport();
  const [step, showStep] = useState(START_STEP);
  const [progress, setProgress] = useState<ImportProgress>();

  usePreventRemove(progress !== undefined || !["start", "result"].includes(step.name), () => {
    if (!progress) showStep((step.name === "columns" && step.previousStep) || START_STEP);
  });

  async function runWithProgress<Value>(
    phase: ImportProgress["phase"],
    work: () => Promise<Value>,
  ): Promise<Value> {
    try {
      await reportProgress(setProgress, { phase, completedCount: 0, totalCount: 1 });
      return await work();
    } finally {
      setProgress(undefined);
    }
  }

  function advanceStep(
    phase: ImportProgress["phase"],
    getNextStep: () => Promise<ImportStep>,
  ): Promise<void> {
    return runWithProgress(phase, async () => {
      try {
        showStep(await getNextStep());
      } catch (error) {
        console.error(`Import phase ${phase} threw`, error);
        showStep({ name: "failure", failure: { code: "unexpected" } });
      }
    });
  }

  return {
    step,
    progress,
    showStep,
    async chooseFile() {
      const file = await filePicker.pickDocument({
        mimeTypes: MIME_TYPES,
        maxByteCount: MAX_IMPORT_BYTE_COUNT,
      });
      if (file.ok) await advanceStep("reading", () => reviewFile(ledger, file.value, setProgress));
      else if (file.error.code !== "canceled") showStep({ name: "failure", failure: file.error });
    },
    review: (source) => advanceStep("parsing", () => reviewSource(ledger, source, setProgress)),
    save: (rows) =>
      advanceStep("saving", async () => ({
        name: "result",
        outcome: getValueOrThrow(await saveImport({ rows, onProgress: setProgress })),
      })),
    undo: (id) => runWithProgress("undoing", () => undoImport({ id, onProgress: setProgress })),
  };
}

export interface StepProps<Name> {
  flow: ImportFlow;
  step: Extract<ImportStep, { name: Name }>;
}
