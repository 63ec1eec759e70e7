import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EntryDetailSheet } from "@/components/entries/entry-detail-sheet";
import { EntryRow } from "@/components/entries/entry-row";
import { PeriodFilter, usePeriodSelection } from "@/components/periods/period-filter";
import { QueryList, SegmentedControl, Text } from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import { usePageLimit } from "@/hooks/use-page-limit";
import { useSyncNow } from "@/hooks/use-sync-status";
import type { EntrySummary } from "@/lib/db/entries";
import type { ReceiptSummary } from "@/lib/db/receipts";
import { listTotals } from "@/lib/ledger";
import { useEntries } from "@/lib/queries/entries";
import { useReceipts } from "@/lib/queries/receipts";
import { useRepCollections } from "@/lib/queries/reports";

import { CollectedReceiptRow } from "./collected-receipt-row";
import { CollectionTiles } from "./collection-tiles";

const LISTS = ["collections", "handovers"] as const;

interface CollectionHistoryProps {
  repId: string;
  /** Shown above the period filter. */
  header?: ReactNode;
}

/** One representative's totals, receipts and handovers, which they and the merchant see alike. */
export function CollectionHistory({ repId, header }: CollectionHistoryProps): ReactElement {
  const { t } = useTranslation("representatives");
  const { formatPrivateMoney } = useFormat();
  const syncNow = useSyncNow();
  const selection = usePeriodSelection();
  const { range } = selection;
  const [list, setList] = useState<(typeof LISTS)[number]>("collections");
  const [openHandover, setOpenHandover] = useState<EntrySummary>();
  const { limit, loadMore } = usePageLimit(JSON.stringify([list, range]));
  const collections = useRepCollections({ repId, range }).data;
  const reviewedAmounts = listTotals(collections?.cashUnderReview ?? {}).map(
    ({ amount, currency }) => formatPrivateMoney(amount, currency),
  );
  const queries = {
    collections: useReceipts({ repId, range, limit, kind: "payment" }),
    handovers: useEntries({ repId, range, limit, kinds: ["handover"] }),
  };

  return (
    <>
      <QueryList<ReceiptSummary | EntrySummary>
        header={
          <>
            {header}
            <PeriodFilter {...selection} />
            {collections && <CollectionTiles collections={collections} />}
            {reviewedAmounts.length > 0 && (
              <Text variant="caption" tone="muted" className="px-1">
                {t("cashUnderReview", { amount: reviewedAmounts.join(" + ") })}
              </Text>
            )}
            <SegmentedControl
              label={t("history.label")}
              options={LISTS.map((value) => ({ value, label: t(`history.${value}.label`) }))}
              value={list}
              onChange={setList}
            />
          </>
        }
        query={queries[list]}
        getKey={(item) => item.id}
        renderItem={(item) =>
          "payerName" in item ? (
            <CollectedReceiptRow isCard receipt={item} />
          ) : (
            <EntryRow entry={item} onPress={() => setOpenHandover(item)} />
          )
        }
        empty={{
          compact: true,
          icon: list === "collections" ? "payments" : "handshake",
          tone: "neutral",
          title: t(`history.${list}.emptyTitle`),
          message: t(`history.${list}.emptyMessage`),
        }}
        onRefresh={syncNow}
        onEndReached={() => loadMore(queries[list].data?.length)}
      />
      {openHandover && (
        <EntryDetailSheet entry={openHandover} onClose={() => setOpenHandover(undefined)} />
      )}
    </>
  );
}
