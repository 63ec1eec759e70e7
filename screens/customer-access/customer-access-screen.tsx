import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { InviteButton } from "@/components/customer-access/invite-button";
import { Avatar, Badge, CardRow, ChipGroup, ListScreen } from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import { usePageLimit } from "@/hooks/use-page-limit";
import { useSyncNow } from "@/hooks/use-sync-status";
import { getAccessStatus, type AccessFilter, type CustomerAccess } from "@/lib/db/customers/access";
import { useCustomerAccess, useCustomerAccessCounts } from "@/lib/queries/customer-access";
import type { ScreenProps } from "@/navigation/route";

const FILTERS: readonly AccessFilter[] = ["not_signed_in", "signed_in"];

export function CustomerAccessScreen({ navigation }: ScreenProps<"CustomerAccess">): ReactElement {
  const { t } = useTranslation(["customerAccess", "customers"]);
  const { formatPhone, joinParts } = useFormat();
  const syncNow = useSyncNow();
  const [search, setSearch] = useState("");
  const [filter, setFilter] = useState<AccessFilter>("not_signed_in");
  const { limit, loadMore } = usePageLimit([filter, search].join());
  const query = useCustomerAccess({ filter, search, limit });
  const counts = useCustomerAccessCounts().data;

  function renderCustomer(customer: CustomerAccess): ReactElement {
    const { id, name, phone } = customer;
    const status = getAccessStatus(customer);
    return (
      <CardRow
        title={name}
        leading={<Avatar name={name} />}
        subtitle={phone && customer.isPhoneHolder ? formatPhone(phone) : t(`status.${status}`)}
        value={
          status === "signed_in" && (
            <Badge icon="check" tone="success" label={t("status.signed_in")} />
          )
        }
        action={status === "not_signed_in" && phone && <InviteButton {...{ name, phone }} />}
        onPress={() => navigation.navigate("Customer", { customerId: id })}
      />
    );
  }

  return (
    <ListScreen
      title={t("title")}
      subtitle={t("subtitle")}
      search={{ value: search, onChangeText: setSearch, placeholder: t("customers:search") }}
      header={
        <ChipGroup
          label={t("customers:filter")}
          options={FILTERS.map((value) => ({
            value,
            label: joinParts(t(`status.${value}`), counts?.[value]),
          }))}
          value={filter}
          onChange={setFilter}
        />
      }
      query={query}
      getKey={(customer) => customer.id}
      renderItem={renderCustomer}
      empty={{
        icon: "phone-iphone",
        title: t(`empty.${filter}.title`),
        message: t(`empty.${filter}.message`),
      }}
      onRefresh={syncNow}
      onEndReached={() => loadMore(query.data?.length)}
    />
  );
}
