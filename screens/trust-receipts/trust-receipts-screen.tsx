import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { TrustReceiptFormSheet } from "@/components/trust-receipts/trust-receipt-form-sheet";
import { TrustReceiptRow } from "@/components/trust-receipts/trust-receipt-row";
import { ChipGroup, HeroCard, ListScreen, MoneyTotals } from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import { usePageLimit } from "@/hooks/use-page-limit";
import { useSyncNow } from "@/hooks/use-sync-status";
import type { TrustReceiptFilter } from "@/lib/db/trust-receipts";
import { useDefaultCurrency } from "@/lib/queries/shop";
import { useTrustReceipts, useTrustTotals } from "@/lib/queries/trust-receipts";
import type { ScreenProps } from "@/navigation/route";

const FILTERS = ["held", "returned", "all"] as const;

export function TrustReceiptsScreen({ navigation }: ScreenProps<"TrustReceipts">): ReactElement {
  const { t } = useTranslation(["trustReceipts", "sections"]);
  const { joinParts } = useFormat();
  const syncNow = useSyncNow();
  const defaultCurrency = useDefaultCurrency();
  const [search, setSearch] = useState("");
  const [filter, setFilter] = useState<TrustReceiptFilter>("held");
  const [isAdding, setIsAdding] = useState(false);
  const { limit, loadMore } = usePageLimit([filter, search].join());
  const receipts = useTrustReceipts({ filter: search === "" ? filter : "all", search, limit });
  const totals = useTrustTotals().data;
  const hasReceipts = totals !== undefined && totals.counts.all > 0;
  const addAction = { label: t("add"), onPress: () => setIsAdding(true) };
  const openReceipt = (trustReceiptId: string): void =>
    navigation.navigate("TrustReceipt", { trustReceiptId });
  return (
    <ListScreen
      title={t("sections:names.trustReceipts")}
      subtitle={t("subtitle")}
      search={
        hasReceipts
          ? { value: search, onChangeText: setSearch, placeholder: t("search") }
          : undefined
      }
      header={
        hasReceipts &&
        search === "" && (
          <>
            <HeroCard tone="success" label={t("totalHeld")} caption={t("totalHint")}>
              <MoneyTotals
                size="xl"
                layout="row"
                tone="inverse"
                totals={totals.heldAmounts}
                emptyCurrency={defaultCurrency}
              />
            </HeroCard>
            <ChipGroup
              label={t("filter")}
              options={FILTERS.map((value) => ({
                value,
                label: joinParts(t(`filters.${value}`), totals.counts[value] || null),
              }))}
              value={filter}
              onChange={setFilter}
            />
          </>
        )
      }
      query={receipts}
      getKey={(receipt) => receipt.id}
      renderItem={(receipt) => (
        <TrustReceiptRow receipt={receipt} onPress={() => openReceipt(receipt.id)} />
      )}
      empty={
        hasReceipts
          ? { compact: true, icon: "lock-open", tone: "neutral", title: t("noneInFilter") }
          : { icon: "lock", title: t("emptyTitle"), message: t("emptyMessage"), action: addAction }
      }
      fab={hasReceipts && addAction}
      onRefresh={syncNow}
      onEndReached={() => loadMore(receipts.data?.length)}
    >
      {isAdding && (
        <TrustReceiptFormSheet
          defaultCurrency={defaultCurrency}
          onCreated={openReceipt}
          onClose={() => setIsAdding(false)}
        />
      )}
    </ListScreen>
  );
}
