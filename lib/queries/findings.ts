import type { UseQueryResult } from "@tanstack/react-query";

import {
  type Findings,
  getFindings,
  listSalesWithoutCost,
  type SaleWithoutCost,
} from "@/lib/db/findings";

import { useLedgerQuery } from "./use-ledger-query";

export function useFindings(): UseQueryResult<Findings> {
  return useLedgerQuery(["findings"], getFindings);
}

export function useSalesWithoutCost(limit: number): UseQueryResult<SaleWithoutCost[]> {
  return useLedgerQuery(["salesWithoutCost", limit], (ledger) =>
    listSalesWithoutCost(ledger, limit),
  );
}
