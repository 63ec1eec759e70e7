import type { UseQueryResult } from "@tanstack/react-query";

import { listToCollect, type ToCollect, type ToCollectOptions } from "@/lib/db/to-collect";

import { LIST_QUERY_OPTIONS, useLedgerQuery } from "./use-ledger-query";

export function useToCollect(options: ToCollectOptions = {}): UseQueryResult<ToCollect> {
  return useLedgerQuery(
    ["toCollect", options],
    (ledger) => listToCollect(ledger, options),
    LIST_QUERY_OPTIONS,
  );
}
