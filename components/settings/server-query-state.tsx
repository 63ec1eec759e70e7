import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ConnectionNotice, useCanReachServer } from "@/components/sync/connection-notice";
import { ErrorState, QueryState, SkeletonList } from "@/components/ui";
import { useApiErrorMessage } from "@/hooks/use-api-request";
import type { ApiResult } from "@/lib/api/http-client";

interface ServerQueryStateProps<Data> {
  query: UseQueryResult<ApiResult<Data>>;
  children: (data: Data) => ReactNode;
}

/** The states of a `useServerQuery`: no connection, an expired token, loading and failure. */
export function ServerQueryState<Data>({
  query,
  children,
}: ServerQueryStateProps<Data>): ReactNode {
  const { t } = useTranslation("settings");
  const getErrorMessage = useApiErrorMessage();
  const canReachServer = useCanReachServer();

  if (!canReachServer) return <ConnectionNotice message={t("needsConnection.message")} />;
  if (query.isPending) return <SkeletonList rowCount={2} />;
  return (
    <QueryState query={query}>
      {(result) =>
        result.ok ? (
          children(result.value)
        ) : (
          <ErrorState message={getErrorMessage(result.error)} onRetry={() => query.refetch()} />
        )
      }
    </QueryState>
  );
}
