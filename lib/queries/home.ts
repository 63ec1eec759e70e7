import { usePrefetchQuery, type UseQueryResult } from "@tanstack/react-query";

import { getHomeSummary, type HomeOptions, type HomeSummary } from "@/lib/db/home";

import { useLedger } from "./ledger-provider";
import { LEDGER_QUERY_KEY } from "./query-client";
import { LIST_QUERY_OPTIONS, useLedgerQuery } from "./use-ledger-query";

const HOME_QUERY_NAME = "home";

export function useHomeSummary(options: HomeOptions = {}): UseQueryResult<HomeSummary> {
  return useLedgerQuery(
    [HOME_QUERY_NAME, options],
    (ledger) => getHomeSummary(ledger, options),
    LIST_QUERY_OPTIONS,
  );
}

export function usePrefetchedHomeSummary(options: HomeOptions): void {
  const ledger = useLedger();
  usePrefetchQuery({
    queryKey: [LEDGER_QUERY_KEY, HOME_QUERY_NAME, options],
    queryFn: () => getHomeSummary(ledger, options),
  });
}
