import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CustomerDetail } from "@/components/customers/customer-detail";
import { CustomerList } from "@/components/customers/customer-list";
import { SplitView } from "@/components/ui";
import { useIsWideLayout } from "@/hooks/use-theme";
import type { ScreenProps } from "@/navigation/route";

export function CustomersScreen({ navigation, route }: ScreenProps<"Customers">): ReactElement {
  const { t } = useTranslation("customers");
  const isWideLayout = useIsWideLayout();
  const selectedId = route.params?.selectedId;
  const selectCustomer = (customerId?: string): void =>
    navigation.setParams({ selectedId: customerId });

  if (!isWideLayout) {
    return (
      <CustomerList onOpen={(customerId) => navigation.navigate("Customer", { customerId })} />
    );
  }
  return (
    <SplitView
      list={<CustomerList currentCustomerId={selectedId} onOpen={selectCustomer} />}
      detail={
        selectedId && (
          <CustomerDetail
            key={selectedId}
            customerId={selectedId}
            leading="close"
            onClose={() => selectCustomer()}
          />
        )
      }
      placeholder={{
        icon: "person",
        tone: "neutral",
        title: t("select.title"),
        message: t("select.message"),
      }}
    />
  );
}
