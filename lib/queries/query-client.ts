import { QueryClient } from "@tanstack/react-query";

/** The first part of the key of every query over the local database. */
export const LEDGER_QUERY_KEY = "ledger";

const CACHE_TIME_MILLISECONDS = 60_000;

/** Local reads need no network and never expire: a change in the ledger invalidates them. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: "always",
        staleTime: Infinity,
        gcTime: CACHE_TIME_MILLISECONDS,
        retry: false,
        // Results hold Decimal instances, which structural sharing cannot compare.
        structuralSharing: false,
      },
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
}

/** Runs the invalidated reads of the focused screen again. */
export function refetchLedgerQueries(queryClient: QueryClient): Promise<void> {
  return queryClient.refetchQueries(
    { queryKey: [LEDGER_QUERY_KEY], type: "active", predicate: ({ state }) => state.isInvalidated },
    { cancelRefetch: false },
  );
}

export async function invalidateLedgerQueries(queryClient: QueryClient): Promise<void> {
  const filters = { queryKey: [LEDGER_QUERY_KEY] };
  // Invalidation alone lets a first read that began before the change finish as current.
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries({ ...filters, refetchType: "none" });
  // A form that has saved first closes or navigates, so that a screen that it covers reads nothing.
  setTimeout(() => void refetchLedgerQueries(queryClient));
}
