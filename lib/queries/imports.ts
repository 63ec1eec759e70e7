import type { UseQueryResult } from "@tanstack/react-query";

import {
  type ImportBatch,
  type ImportOutcome,
  listImports,
  saveImport,
  undoImport,
  type UndoOutcome,
} from "@/lib/db/imports";

import { useLedgerQuery } from "./use-ledger-query";
import { type LedgerWrite, useLedgerWrite } from "./use-ledger-write";

export function useImports(): UseQueryResult<ImportBatch[]> {
  return useLedgerQuery(["imports"], listImports);
}

export function useSaveImport(): LedgerWrite<Parameters<typeof saveImport>[1], ImportOutcome> {
  return useLedgerWrite(saveImport);
}

export function useUndoImport(): LedgerWrite<Parameters<typeof undoImport>[1], UndoOutcome> {
  return useLedgerWrite(undoImport);
}
