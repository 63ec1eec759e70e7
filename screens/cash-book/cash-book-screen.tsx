import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DrawerCard } from "@/components/cash-book/drawer-card";
import { DrawerCountSheet } from "@/components/cash-book/drawer-count-sheet";
import { MonthSummary } from "@/components/cash-book/month-summary";
import { CurrencySwitch } from "@/components/entries/currency-switch";
import { EntryListScreen } from "@/components/entries/entry-list-screen";
import { ENTRY_ICONS } from "@/components/entries/entry-row";
import { EntrySheet } from "@/components/entries/entry-sheet";
import { ActionGrid, ChipGroup, QueryState } from "@/components/ui";
import { getMonthRange, listBookKinds, type Currency } from "@/lib/ledger";
import { useToday } from "@/lib/queries";
import { useDrawers } from "@/lib/queries/reports";
import { useDefaultCurrency } from "@/lib/queries/shop";

const FILTERS = ["all", "expense", "income", "adjustment"] as const;
const FILTER_KINDS = {
  all: listBookKinds("cash"),
  expense: ["expense"],
  income: ["income"],
  adjustment: ["cash_adjustment_in", "cash_adjustment_out"],
} as const;
const FORM_KINDS = ["expense", "income", "cash_adjustment_in"] as const;

export function CashBookScreen(): ReactElement {
  const { t } = useTranslation(["cashBook", "sections", "entries"]);
  const today = useToday();
  const defaultCurrency = useDefaultCurrency();
  const [currency = defaultCurrency, setCurrency] = useState<Currency>();
  const [month, setMonth] = useState(getMonthRange(today));
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>("all");
  const [openSheet, setOpenSheet] = useState<(typeof FORM_KINDS)[number] | "count" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const drawers = useDrawers(today);
  const addExpense = {
    label: t("entries:kinds.expense.action"),
    onPress: () => setOpenSheet("expense"),
  };
  return (
    <EntryListScreen
      title={t("sections:names.cashBook")}
      subtitle={t("subtitle")}
      scope={{ kinds: FILTER_KINDS[filter], currency, range: month }}
      header={
        <>
          <CurrencySwitch value={currency} onChange={setCurrency} />
          <QueryState query={drawers}>
            {(figures) => <DrawerCard drawer={figures[currency]} currency={currency} />}
          </QueryState>
          <ActionGrid
            actions={[
              ...FORM_KINDS.map((kind) => ({
                ...ENTRY_ICONS[kind],
                label: t(`actions.${kind}`),
                onPress: () => setOpenSheet(kind),
              })),
              {
                label: t("actions.count"),
                icon: "point-of-sale",
                tone: "accent",
                onPress: () => setOpenSheet("count"),
              },
            ]}
          />
          <MonthSummary {...{ month, currency }} onChange={setMonth} />
          <ChipGroup
            label={t("entries:kind")}
            options={FILTERS.map((value) => ({ value, label: t(`filters.${value}`) }))}
            value={filter}
            onChange={setFilter}
          />
        </>
      }
      empty={{
        compact: true,
        icon: "menu-book",
        title: t("empty.title"),
        message: t("empty.message"),
        action: addExpense,
      }}
    >
      {openSheet === "count" && drawers.data && (
        <DrawerCountSheet
          currency={currency}
          expectedAmount={drawers.data[currency].closing}
          onClose={closeSheet}
        />
      )}
      {openSheet !== null && openSheet !== "count" && (
        <EntrySheet
          isCurrencyFixed
          kind={openSheet}
          alternativeKind={openSheet === "cash_adjustment_in" ? "cash_adjustment_out" : undefined}
          currency={currency}
          onClose={closeSheet}
        />
      )}
    </EntryListScreen>
  );
}
