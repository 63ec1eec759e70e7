import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CustomerRow } from "@/components/customers/customer-row";
import { Card, EmptyState, NoResultsState, QueryState, Section } from "@/components/ui";
import { useCustomers } from "@/lib/queries/customers";

const MAX_RESULT_COUNT = 20;
const PREVIEW_ROW_COUNT = 5;

interface CustomerRowsProps {
  search?: string;
  limit: number;
  empty: ReactElement;
}

function CustomerRows({ empty, ...filter }: CustomerRowsProps): ReactElement {
  const navigation = useNavigation();
  const query = useCustomers({ ...filter, sort: "overdue" });
  if (query.data?.length === 0) return empty;
  return (
    <QueryState query={query}>
      {(customers) =>
        customers.map((customer) => (
          <CustomerRow
            key={customer.id}
            customer={customer}
            onPress={() => navigation.navigate("Customer", { customerId: customer.id })}
          />
        ))
      }
    </QueryState>
  );
}

export function CustomerSearchResults({ search }: { search: string }): ReactElement {
  return <CustomerRows search={search} limit={MAX_RESULT_COUNT} empty={<NoResultsState />} />;
}

export function AssignedCustomersSection(): ReactElement {
  const { t } = useTranslation(["representatives", "customers", "common"]);
  const navigation = useNavigation();
  return (
    <Section
      title={t("home.myCustomers")}
      action={{
        label: t("common:actions.seeAll"),
        onPress: () => navigation.navigate("Customers"),
      }}
    >
      <CustomerRows
        limit={PREVIEW_ROW_COUNT}
        empty={
          <Card>
            <EmptyState
              compact
              icon="people"
              title={t("customers:empty.title")}
              message={t("customers:empty.representativeMessage")}
            />
          </Card>
        }
      />
    </Section>
  );
}
