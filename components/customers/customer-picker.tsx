import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, QueryList, Sheet } from "@/components/ui";
import { usePageLimit } from "@/hooks/use-page-limit";
import { usePermission } from "@/hooks/use-permission";
import { useIsWideLayout } from "@/hooks/use-theme";
import { useCustomers } from "@/lib/queries/customers";

import { CustomerFormSheet } from "./customer-form-sheet";
import { CustomerRow } from "./customer-row";

interface CustomerPickerProps {
  title?: string;
  /** `owing` lists only the customers who have a balance, and offers no new one. */
  filter?: "all" | "owing";
  /** Called after `onClose`. */
  onSelect: (customerId: string) => void;
  onClose: () => void;
}

export function CustomerPicker({
  title,
  filter = "all",
  onSelect,
  onClose,
}: CustomerPickerProps): ReactElement {
  const { t } = useTranslation("customers");
  const canCreate = usePermission("manageCustomers") && filter === "all";
  const isWideLayout = useIsWideLayout();
  const [search, setSearch] = useState("");
  const [isCreating, setIsCreating] = useState(false);
  const { limit, loadMore } = usePageLimit(search);
  const customers = useCustomers({ search, limit, filter });

  function selectCustomer(customerId: string): void {
    onClose();
    onSelect(customerId);
  }

  if (isCreating) {
    return (
      <CustomerFormSheet
        searchText={search}
        onSaved={selectCustomer}
        onClose={() => setIsCreating(false)}
      />
    );
  }
  return (
    <Sheet
      title={title ?? t("select.title")}
      scroll={false}
      onClose={onClose}
      footer={
        canCreate && (
          <Button
            variant="soft"
            icon="person-add"
            label={t("form.newTitle")}
            onPress={() => setIsCreating(true)}
          />
        )
      }
    >
      <QueryList
        query={customers}
        search={{
          value: search,
          onChangeText: setSearch,
          placeholder: t("search"),
          autoFocus: isWideLayout,
        }}
        getKey={(customer) => customer.id}
        renderItem={(customer) => (
          <CustomerRow customer={customer} onPress={() => selectCustomer(customer.id)} />
        )}
        empty={{ icon: "people", title: t(filter === "owing" ? "nobodyOwes" : "empty.title") }}
        onEndReached={() => loadMore(customers.data?.length)}
      />
    </Sheet>
  );
}
