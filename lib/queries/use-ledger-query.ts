import { NavigationContext } from "@react-navigation/native";
import {
  keepPreviousData,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useContext, useEffect } from "react";

import type { Ledger } from "@/lib/db/ledger";

import { useLedger } from "./ledger-provider";
import { LEDGER_QUERY_KEY, refetchLedgerQueries } from "./query-client";

export interface LedgerQueryOptions {
  isEnabled?: boolean;
  /** Shows the last result while one for another key loads, as a list does while typing. */
  keepsPreviousData?: boolean;
}

export const LIST_QUERY_OPTIONS: LedgerQueryOptions = { keepsPreviousData: true };

/** Returns whether the enclosing screen has the focus, and refreshes queries when it regains it. */
function useRefreshOnFocus(): () => boolean {
  const navigation = useContext(NavigationContext);
  const queryClient = useQueryClient();
  useEffect(
    () => navigation?.addListener("focus", () => void refetchLedgerQueries(queryClient)),
    [navigation, queryClient],
  );
  return () => navigation?.isFocused() ?? true;
}

/**
 * Runs `read`, and runs it again whenever the ledger or the date changes. A covered screen waits
 * until it has the focus again. `key` names the read and holds every argument. A read returns
 * `null`, never `undefined`, for a missing record.
 */
export function useLedgerQuery<Data>(
  key: readonly unknown[],
  read: (ledger: Ledger) => Promise<Data>,
  { isEnabled = true, keepsPreviousData = false }: LedgerQueryOptions = {},
): UseQueryResult<Data> {
  const ledger = useLedger();
  const isFocused = useRefreshOnFocus();
  return useQuery<Data>({
    queryKey: [LEDGER_QUERY_KEY, ...key],
    queryFn: () => read(ledger),
    // As a function it needs no render when the focus changes.
    enabled: ({ state }) => isEnabled && (state.data === undefined || isFocused()),
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}
