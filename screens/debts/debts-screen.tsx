import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DebtFormSheet } from "@/components/debts/debt-form-sheet";
import { DebtRow } from "@/components/debts/debt-row";
import { DueTotalsCards } from "@/components/debts/due-totals";
import { ChipGroup, ListScreen, QueryState, SectionHeader } from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import { usePageLimit } from "@/hooks/use-page-limit";
import { useSyncNow } from "@/hooks/use-sync-status";
import type { DebtFilter } from "@/lib/db/debts";
import { useDebtCounts, useDebts, useDueTotals } from "@/lib/queries/debts";
import { useDefaultCurrency } from "@/lib/queries/shop";

const FILTERS = ["open", "overdue", "closed", "all"] as const;

export function DebtsScreen(): ReactElement {
  const { t } = useTranslation(["debts", "sections"]);
  const { joinParts } = useFormat();
  const syncNow = useSyncNow();
  const defaultCurrency = useDefaultCurrency();
  const [search, setSearch] = useState("");
  const [filter, setFilter] = useState<DebtFilter>("open");
  const [isAdding, setIsAdding] = useState(false);
  const { limit, loadMore } = usePageLimit([filter, search].join());
  const debts = useDebts({ filter: search === "" ? filter : "all", search, limit });
  const totals = useDueTotals();
  const counts = useDebtCounts().data;
  const hasDebts = counts !== undefined && counts.all > 0;
  const addAction = { label: t("add"), onPress: () => setIsAdding(true) };
  const emptyText = hasDebts
    ? { title: t("noneInFilter") }
    : { title: t("emptyTitle"), message: t("emptyMessage"), action: addAction };

  const header = (
    <>
      <QueryState query={totals}>{(data) => <DueTotalsCards totals={data} />}</QueryState>
      <SectionHeader title={t("freeDebts")} />
      {hasDebts && (
        <ChipGroup
          label={t("filter")}
          value={filter}
          onChange={setFilter}
          options={FILTERS.map((value) => ({
            value,
            label: joinParts(t(`filters.${value}`), value !== "all" && (counts[value] || null)),
          }))}
        />
      )}
    </>
  );

  return (
    <ListScreen
      title={t("sections:names.debts")}
      subtitle={t("subtitle")}
      header={search === "" && header}
      search={
        hasDebts ? { value: search, onChangeText: setSearch, placeholder: t("search") } : undefined
      }
      query={debts}
      getKey={(debt) => debt.id}
      renderItem={(debt) => <DebtRow debt={debt} />}
      empty={{ compact: true, icon: "request-quote", tone: "warning", ...emptyText }}
      fab={hasDebts && addAction}
      onRefresh={syncNow}
      onEndReached={() => loadMore(debts.data?.length)}
    >
      {isAdding && (
        <DebtFormSheet defaultCurrency={defaultCurrency} onClose={() => setIsAdding(false)} />
      )}
    </ListScreen>
  );
}
