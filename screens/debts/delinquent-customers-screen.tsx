import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CustomerRow } from "@/components/customers/customer-row";
import { ChipGroup, HeroCard, ListScreen, MoneyTotals } from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import { usePageLimit } from "@/hooks/use-page-limit";
import { useSyncNow } from "@/hooks/use-sync-status";
import { useCustomerCounts, useCustomers } from "@/lib/queries/customers";
import { useDueTotals } from "@/lib/queries/debts";
import type { ScreenProps } from "@/navigation/route";

const FILTERS = ["delinquent", "overdue", "blocked"] as const;

export function DelinquentCustomersScreen({
  navigation,
}: ScreenProps<"DelinquentCustomers">): ReactElement {
  const { t } = useTranslation("debts");
  const { joinParts } = useFormat();
  const syncNow = useSyncNow();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>("delinquent");
  const { limit, loadMore } = usePageLimit(filter);
  const customers = useCustomers({ filter, sort: "overdue", limit });
  const counts = useCustomerCounts().data;
  const totals = useDueTotals().data;
  const hasCustomers = totals !== undefined && totals.delinquentCount > 0;
  return (
    <ListScreen
      title={t("delinquent.title")}
      subtitle={t("delinquent.subtitle")}
      header={
        hasCustomers && (
          <>
            <HeroCard
              tone="danger"
              label={t("delinquent.total")}
              caption={t("delinquent.count", { count: totals.delinquentCount })}
            >
              <MoneyTotals
                size="xl"
                layout="row"
                tone="inverse"
                totals={totals.owedByDelinquents}
              />
            </HeroCard>
            <ChipGroup
              label={t("filter")}
              options={FILTERS.map((value) => ({
                value,
                label: joinParts(t(`delinquent.filters.${value}`), counts?.[value] || null),
              }))}
              value={filter}
              onChange={setFilter}
            />
          </>
        )
      }
      query={customers}
      isFiltered={hasCustomers}
      getKey={(customer) => customer.id}
      renderItem={(customer) => (
        <CustomerRow
          customer={customer}
          onPress={() => navigation.navigate("Customer", { customerId: customer.id })}
        />
      )}
      empty={{ icon: "task-alt", tone: "success", title: t("delinquent.empty") }}
      onRefresh={syncNow}
      onEndReached={() => loadMore(customers.data?.length)}
    />
  );
}
