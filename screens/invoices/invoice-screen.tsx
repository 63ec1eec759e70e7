import type { ReactElement } from "react";

import { InvoiceView } from "@/components/invoices/invoice-view";
import type { ScreenProps } from "@/navigation/route";

export function InvoiceScreen({ route, navigation }: ScreenProps<"Invoice">): ReactElement {
  return (
    <InvoiceView
      invoiceId={route.params.invoiceId}
      leading="back"
      onClose={() => navigation.goBack()}
    />
  );
}
