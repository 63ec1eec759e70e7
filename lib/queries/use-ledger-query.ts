import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";

import type { Ledger } from "@/lib/db/ledger";

import { useLedger } from "./ledger-provider";
import { LEDGER_QUERY_KEY } from "./query-client";

export interface LedgerQueryOptions {
  isEnabled?: boolean;
  /** Shows the last result while one for another key loads, as a list does while typing. */
  keepsPreviousData?: boolean;
}

export const LIST_QUERY_OPTIONS: LedgerQueryOptions = { keepsPreviousData: true };

/**
 * Runs `read`, and runs it again whenever the ledger or the date changes. `key` names the read and
 * holds every argument. A read returns `null`, never `undefined`, for a missing record.
 */
export function useLedgerQuery<Data>(
  key: readonly unknown[],
  read: (ledger: Ledger) => Promise<Data>,
  { isEnabled = true, keepsPreviousData = false }: LedgerQueryOptions = {},
): UseQueryResult<Data> {
  const ledger = useLedger();
  return useQuery<Data>({
    queryKey: [LEDGER_QUERY_KEY, ...key],
    queryFn: () => read(ledger),
    enabled: isEnabled,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}
