import { useCallback, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { InvoiceCard } from "@/components/invoices/invoice-card";
import { InvoiceView } from "@/components/invoices/invoice-view";
import {
  Card,
  ChipGroup,
  IconButton,
  ListScreen,
  MoneyTotals,
  SplitView,
  Text,
} from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import { usePageLimit } from "@/hooks/use-page-limit";
import { useSyncNow } from "@/hooks/use-sync-status";
import { useIsWideLayout } from "@/hooks/use-theme";
import type { InvoiceFilter, InvoiceSummary } from "@/lib/db/invoices";
import { listTotals } from "@/lib/ledger";
import { useInvoices, useInvoiceTotals } from "@/lib/queries/invoices";
import type { ScreenProps } from "@/navigation/route";

const COMMON_FILTERS: InvoiceFilter[] = ["all", "active", "overdue", "settled"];
const FILTERS: InvoiceFilter[] = [...COMMON_FILTERS, "written_off", "cancelled"];

export function InvoicesScreen({ route, navigation }: ScreenProps<"Invoices">): ReactElement {
  const { t } = useTranslation(["invoices", "sales", "common"]);
  const { joinParts } = useFormat();
  const syncNow = useSyncNow();
  const isWideLayout = useIsWideLayout();
  const selectedId = route.params?.selectedId;
  const [search, setSearch] = useState("");
  const filter = FILTERS.find((name) => name === route.params?.filter) ?? "all";
  const scope = { search, filter };
  const { limit, loadMore } = usePageLimit(`${filter}:${search}`);
  const isByDueDate = filter === "active" || filter === "overdue";
  const invoices = useInvoices({ ...scope, sort: isByDueDate ? "due_date" : "newest", limit });
  const { data: totals, isPending: areTotalsPending, isPlaceholderData } = useInvoiceTotals(scope);
  // The summary stands above the rows, which would move under a finger if they came first.
  const rows = areTotalsPending ? undefined : invoices.data;
  // Placeholder totals are those of the previous search.
  const hasNoInvoices =
    totals?.counts.all === 0 && !isPlaceholderData && search === "" && filter === "all";
  const newSale = { label: t("sales:title"), onPress: () => navigation.navigate("NewSale") };

  const renderInvoice = useCallback(
    (invoice: InvoiceSummary) => (
      <InvoiceCard
        showsCustomer
        invoice={invoice}
        highlighted={isWideLayout && invoice.id === selectedId}
        onPress={isWideLayout ? () => navigation.setParams({ selectedId: invoice.id }) : undefined}
      />
    ),
    [isWideLayout, selectedId, navigation],
  );

  const filterOptions = FILTERS.filter(
    (name) => COMMON_FILTERS.includes(name) || name === filter || totals?.counts[name],
  ).map((value) => ({
    value,
    label:
      value === "all"
        ? t("common:all")
        : joinParts(t(`status.${value}`), totals?.counts[value] || undefined),
  }));

  const list = (
    <ListScreen
      leading="none"
      title={t("title")}
      subtitle={totals && t("invoiceCount", { count: totals.counts.all })}
      actions={
        <IconButton
          icon="calculate"
          label={t("sales:calculator.title")}
          onPress={() => navigation.navigate("Calculator")}
        />
      }
      fab={!hasNoInvoices && newSale}
      query={{ data: rows, isError: invoices.isError, refetch: invoices.refetch }}
      getKey={({ id }) => id}
      renderItem={renderInvoice}
      search={
        hasNoInvoices
          ? undefined
          : { value: search, placeholder: t("list.search"), onChangeText: setSearch }
      }
      isFiltered={filter !== "all"}
      empty={{
        icon: "receipt-long",
        title: t("list.emptyTitle"),
        message: t("list.emptyMessage"),
        action: newSale,
      }}
      header={
        !hasNoInvoices && (
          <>
            <ChipGroup
              label={t("list.filter")}
              options={filterOptions}
              value={filter}
              onChange={(value) => navigation.setParams({ filter: value })}
            />
            {totals && listTotals(totals.remainingAmounts).length > 0 && (
              <Card testID="invoice-totals" tone="primary" className="gap-1">
                <Text variant="caption">
                  {t(filter === "overdue" ? "list.remainingOverdue" : "list.remaining")}
                </Text>
                <MoneyTotals
                  totals={totals.remainingAmounts}
                  size="xl"
                  tone="primary"
                  layout="row"
                />
              </Card>
            )}
          </>
        )
      }
      onRefresh={syncNow}
      onEndReached={() => loadMore(invoices.data?.length)}
    />
  );
  if (!isWideLayout) return list;
  return (
    <SplitView
      list={list}
      detail={
        selectedId && (
          <InvoiceView
            invoiceId={selectedId}
            leading="close"
            onClose={() => navigation.setParams({ selectedId: undefined })}
          />
        )
      }
      placeholder={{
        icon: "receipt-long",
        tone: "neutral",
        title: t("list.selectTitle"),
        message: t("list.selectMessage"),
      }}
    />
  );
}
