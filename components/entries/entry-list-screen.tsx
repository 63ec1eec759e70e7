import { useState, type ComponentProps, type ReactElement } from "react";

import { ListScreen } from "@/components/ui";
import { usePageLimit } from "@/hooks/use-page-limit";
import { useSyncNow } from "@/hooks/use-sync-status";
import type { EntryScope, EntrySummary } from "@/lib/db/entries";
import { useEntries } from "@/lib/queries/entries";

import { EntryDetailSheet } from "./entry-detail-sheet";
import { EntryRow } from "./entry-row";

type EntryListScreenProps = Omit<
  ComponentProps<typeof ListScreen<EntrySummary>>,
  "query" | "renderItem" | "getKey"
> & {
  scope: EntryScope;
  /** Shows the running balance, which needs a `scope` that is one whole account. */
  showsBalance?: boolean;
};

/** The entries of any book under its `header`. A row opens the entry, where it can be voided. */
export function EntryListScreen(props: EntryListScreenProps): ReactElement {
  const { scope, showsBalance, children, ...screen } = props;
  const syncNow = useSyncNow();
  const { limit, loadMore } = usePageLimit(JSON.stringify(scope));
  const entries = useEntries({ ...scope, limit });
  const [openEntry, setOpenEntry] = useState<EntrySummary>();
  return (
    <ListScreen
      {...screen}
      query={entries}
      getKey={(entry) => entry.id}
      renderItem={(entry) => (
        <EntryRow {...{ entry, showsBalance }} onPress={() => setOpenEntry(entry)} />
      )}
      onRefresh={syncNow}
      onEndReached={() => loadMore(entries.data?.length)}
    >
      {openEntry && <EntryDetailSheet entry={openEntry} onClose={() => setOpenEntry(undefined)} />}
      {children}
    </ListScreen>
  );
}
