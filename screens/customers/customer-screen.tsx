import type { ReactElement } from "react";

import { CustomerDetail } from "@/components/customers/customer-detail";
import type { ScreenProps } from "@/navigation/route";

export function CustomerScreen({ navigation, route }: ScreenProps<"Customer">): ReactElement {
  const { customerId } = route.params;
  return (
    <CustomerDetail
      key={customerId}
      customerId={customerId}
      leading="back"
      onClose={() => navigation.goBack()}
    />
  );
}
