import type { UseQueryResult } from "@tanstack/react-query";

import { type CapitalFigures, getCapital } from "@/lib/db/capital";
import type { Currency } from "@/lib/ledger";

import { useLedgerQuery } from "./use-ledger-query";

export function useCapital(): UseQueryResult<Record<Currency, CapitalFigures>> {
  return useLedgerQuery(["capital"], getCapital);
}
