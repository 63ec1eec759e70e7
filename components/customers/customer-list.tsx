import { useCallback, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ChipGroup, IconButton, ListScreen, OptionSheet } from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import { usePageLimit } from "@/hooks/use-page-limit";
import { usePermission } from "@/hooks/use-permission";
import { useRememberedChoice } from "@/hooks/use-remembered-choice";
import { useSyncNow } from "@/hooks/use-sync-status";
import type { CustomerSummary } from "@/lib/db/customers";
import { useCustomerCounts, useCustomers } from "@/lib/queries/customers";

import { CustomerFormSheet } from "./customer-form-sheet";
import { CustomerRow } from "./customer-row";

const FILTERS = ["all", "overdue", "blocked", "paid_up"] as const;
const SORTS = ["name", "overdue", "balance", "newest"] as const;

interface CustomerListProps {
  currentCustomerId?: string;
  onOpen: (customerId: string) => void;
}

export function CustomerList({ currentCustomerId, onOpen }: CustomerListProps): ReactElement {
  const { t } = useTranslation("customers");
  const { joinParts } = useFormat();
  const canManage = usePermission("manageCustomers");
  const syncNow = useSyncNow();
  const [search, setSearch] = useState("");
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>("all");
  const [sort, setSort] = useRememberedChoice("customerSort", SORTS, "name");
  const [openSheet, setOpenSheet] = useState<"sort" | "form" | null>(null);
  const { limit, loadMore } = usePageLimit([filter, sort, search].join());
  const customers = useCustomers({ search, filter, sort, limit });
  const { data: counts, isPlaceholderData } = useCustomerCounts({ search });
  const addAction = { label: t("add"), onPress: () => setOpenSheet("form") };
  // Placeholder counts are those of the previous search.
  const hasCustomers = counts?.all !== 0 || search !== "" || isPlaceholderData;

  const renderCustomer = useCallback(
    (customer: CustomerSummary) => (
      <CustomerRow
        customer={customer}
        isCurrent={customer.id === currentCustomerId}
        onPress={() => onOpen(customer.id)}
      />
    ),
    [currentCustomerId, onOpen],
  );

  const filterOptions = FILTERS.map((value) => ({
    value,
    label: joinParts(
      t(`filters.${value}`),
      (value === "overdue" || value === "blocked") && (counts?.[value] || null),
    ),
  }));

  return (
    <ListScreen
      leading="none"
      title={t("title")}
      subtitle={counts && t("count", { count: counts.all })}
      actions={
        hasCustomers && (
          <IconButton icon="sort" label={t("sort")} onPress={() => setOpenSheet("sort")} />
        )
      }
      search={
        hasCustomers
          ? { value: search, onChangeText: setSearch, placeholder: t("search") }
          : undefined
      }
      header={
        hasCustomers && (
          <ChipGroup
            label={t("filter")}
            options={filterOptions}
            value={filter}
            onChange={setFilter}
          />
        )
      }
      query={customers}
      isFiltered={hasCustomers && filter !== "all"}
      getKey={(customer) => customer.id}
      renderItem={renderCustomer}
      empty={{
        icon: "people",
        title: t("empty.title"),
        message: t(canManage ? "empty.message" : "empty.representativeMessage"),
        action: canManage ? addAction : undefined,
      }}
      fab={canManage && hasCustomers && addAction}
      onRefresh={syncNow}
      onEndReached={() => loadMore(customers.data?.length)}
    >
      {openSheet === "sort" && (
        <OptionSheet
          label={t("sort")}
          options={SORTS.map((value) => ({ value, label: t(`sorts.${value}`) }))}
          value={sort}
          onChange={setSort}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === "form" && (
        <CustomerFormSheet onSaved={onOpen} onClose={() => setOpenSheet(null)} />
      )}
    </ListScreen>
  );
}
