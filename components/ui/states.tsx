import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Tone } from "@/constants/theme";

import { Button } from "./button";
import { Card } from "./card";
import { mergeClasses } from "./class-names";
import { IconTile, type IconName } from "./icon";
import { Text } from "./text";
import { useIsSlow } from "./use-is-slow";

function Skeleton({ className }: { className?: string }): ReactElement {
  return <View className={mergeClasses("h-3 rounded-full bg-neutral-soft", className)} />;
}

export function SkeletonList({ rowCount = 5 }: { rowCount?: number }): ReactElement {
  const { t } = useTranslation();
  const shownRowCount = useIsSlow(true) ? rowCount : 0;
  return (
    <View accessible role="progressbar" aria-label={t("states.loading")} className="gap-2.5">
      {Array.from({ length: shownRowCount }, (_, index) => (
        <Card key={index} className="flex-row items-center gap-3">
          <Skeleton className="h-10 w-10" />
          <View className="flex-1 gap-2">
            <Skeleton className="w-3/5" />
            <Skeleton className="w-2/5" />
          </View>
          <Skeleton className="w-16" />
        </Card>
      ))}
    </View>
  );
}

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => unknown; icon?: IconName };
  /** A smaller form, for one section of a screen. */
  compact?: boolean;
}

export function EmptyState({
  icon,
  title,
  message,
  tone,
  action,
  compact,
}: EmptyStateProps): ReactElement {
  return (
    <View
      className={mergeClasses(
        "items-center justify-center gap-1.5 px-4",
        compact ? "py-5" : "grow py-14",
      )}
    >
      <IconTile
        icon={icon}
        tone={tone}
        size={compact ? "lg" : "xl"}
        className={compact ? "mb-1" : "mb-3"}
      />
      <Text
        role="heading"
        aria-level={2}
        variant={compact ? "subheading" : "heading"}
        align="center"
      >
        {title}
      </Text>
      {message !== undefined && (
        <Text
          variant={compact ? "caption" : "body"}
          tone="muted"
          align="center"
          className="max-w-sm"
        >
          {message}
        </Text>
      )}
      {action && (
        <Button
          icon="add"
          {...action}
          variant={compact ? "soft" : "primary"}
          size={compact ? "sm" : "md"}
          className="mt-2.5"
        />
      )}
    </View>
  );
}

export function ErrorState({
  message,
  onRetry,
}: {
  message?: string;
  onRetry: () => unknown;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="error-outline"
      tone="danger"
      title={t("states.errorTitle")}
      message={message ?? t("states.errorMessage")}
      action={{ label: t("actions.retry"), icon: "refresh", onPress: onRetry }}
    />
  );
}

export function NoResultsState(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search-off"
      tone="neutral"
      title={t("states.noResultsTitle")}
      message={t("states.noResultsMessage")}
    />
  );
}

/** The part of a TanStack Query result that the state components read. */
export interface QueryResult<Data> {
  data: Data | undefined;
  isError: boolean;
  refetch: () => unknown;
}

interface QueryStateProps<Data> {
  query: QueryResult<Data>;
  /** Shown when the data is null or an empty array. */
  empty?: EmptyStateProps;
  children: (data: NonNullable<Data>) => ReactNode;
}

/** Shows a skeleton, an error with a retry, the empty state, or `children` with the data. */
export function QueryState<Data>({ query, empty, children }: QueryStateProps<Data>): ReactNode {
  const { data } = query;
  if (query.isError) return <ErrorState onRetry={() => query.refetch()} />;
  if (data === undefined) return <SkeletonList />;
  if (data === null) return empty && <EmptyState {...empty} />;
  if (empty && Array.isArray(data) && data.length === 0) return <EmptyState {...empty} />;
  return children(data);
}
