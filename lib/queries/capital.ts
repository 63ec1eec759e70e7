import type { UseQueryResult } from "@tanstack/react-query";

import { type CapitalFigures, type CapitalUse, getCapital, getCapitalUse } from "@/lib/db/capital";
import type { Currency } from "@/lib/ledger";

import { useLedgerQuery } from "./use-ledger-query";

export function useCapital(): UseQueryResult<Record<Currency, CapitalFigures>> {
  return useLedgerQuery(["capital"], getCapital);
}

export function useCapitalUse(): UseQueryResult<Record<Currency, CapitalFigures & CapitalUse>> {
  return useLedgerQuery(["capitalUse"], getCapitalUse);
}
