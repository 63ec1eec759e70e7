import type { UseQueryResult } from "@tanstack/react-query";

import {
  type Findings,
  getFindings,
  listSalesWithoutCost,
  type SaleWithoutCost,
} from "@/lib/db/findings";
import type { Currency } from "@/lib/ledger";

import { useLedgerQuery } from "./use-ledger-query";

export function useFindings(currency: Currency): UseQueryResult<Findings> {
  return useLedgerQuery(["findings", currency], (ledger) => getFindings(ledger, currency));
}

export function useSalesWithoutCost(
  currency: Currency,
  limit: number,
): UseQueryResult<SaleWithoutCost[]> {
  return useLedgerQuery(["salesWithoutCost", currency, limit], (ledger) =>
    listSalesWithoutCost(ledger, { currency, limit }),
  );
}
