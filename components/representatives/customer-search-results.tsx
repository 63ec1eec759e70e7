import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { CustomerRow } from "@/components/customers/customer-row";
import { NoResultsState, QueryState } from "@/components/ui";
import { useCustomers } from "@/lib/queries/customers";

const MAX_RESULT_COUNT = 20;

export function CustomerSearchResults({ search }: { search: string }): ReactElement {
  const navigation = useNavigation();
  const query = useCustomers({ search, sort: "overdue", limit: MAX_RESULT_COUNT });
  if (query.data?.length === 0) return <NoResultsState />;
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
