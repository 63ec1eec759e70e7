import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useClearanceStatus } from "@/components/invoices/clearance";
import { InvoiceLoader } from "@/components/invoices/invoice-loader";
import { DocumentScreen } from "@/components/payments/document-screen";
import { EmptyState, Screen } from "@/components/ui";
import type { InvoiceDetail } from "@/lib/db/invoices";
import type { ScreenProps } from "@/navigation/route";

export function ClearanceScreen({ route }: ScreenProps<"Clearance">): ReactElement {
  return (
    <InvoiceLoader invoiceId={route.params.invoiceId}>
      {(invoice) => <Clearance invoice={invoice} />}
    </InvoiceLoader>
  );
}

function Clearance({ invoice }: { invoice: InvoiceDetail }): ReactElement {
  const { t } = useTranslation("invoices");
  const status = useClearanceStatus(invoice);
  if (invoice.clearance?.number !== undefined) {
    return <DocumentScreen status={status} source={{ type: "clearance", id: invoice.id }} />;
  }
  return (
    <Screen
      leading="close"
      title={invoice.item}
      subtitle={t("numbered", { number: invoice.number })}
    >
      <EmptyState {...status} message={status.caption} />
    </Screen>
  );
}
