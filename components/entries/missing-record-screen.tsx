import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { QueryState, Screen, type QueryResult } from "@/components/ui";

/** A detail screen while its record loads, fails to load or does not exist. */
export function MissingRecordScreen({ query }: { query: QueryResult<unknown> }): ReactElement {
  const { t } = useTranslation("entries");
  return (
    <Screen>
      <QueryState
        query={query}
        empty={{
          icon: "search-off",
          tone: "neutral",
          title: t("missing.title"),
          message: t("missing.message"),
        }}
      >
        {() => null}
      </QueryState>
    </Screen>
  );
}
