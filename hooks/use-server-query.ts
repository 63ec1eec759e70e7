import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import type { AccountApi } from "@/lib/api/account-api";
import type { ApiResult } from "@/lib/api/http-client";

import { useAccount } from "./use-account";
import { useIsConnected } from "./use-sync-status";

/** Data that is not synced: fetched each time a screen opens, and never while offline. */
export function useServerQuery<Data>(
  name: string,
  fetchData: (api: AccountApi) => Promise<ApiResult<Data>>,
): UseQueryResult<ApiResult<Data>> {
  const { api } = useAccount();
  return useQuery({
    queryKey: ["server", name],
    queryFn: () => fetchData(api),
    enabled: useIsConnected(),
    staleTime: 0,
  });
}
