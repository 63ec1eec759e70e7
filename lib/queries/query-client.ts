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
