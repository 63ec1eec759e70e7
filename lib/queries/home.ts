import type { UseQueryResult } from "@tanstack/react-query";

import { getHomeSummary, type HomeOptions, type HomeSummary } from "@/lib/db/home";

import { LIST_QUERY_OPTIONS, useLedgerQuery } from "./use-ledger-query";

export function useHomeSummary(options: HomeOptions = {}): UseQueryResult<HomeSummary> {
  return useLedgerQuery(
    ["home", options],
    (ledger) => getHomeSummary(ledger, options),
    LIST_QUERY_OPTIONS,
  );
}
