import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { InvoiceLoader } from "@/components/invoices/invoice-loader";
import { DocumentScreen } from "@/components/payments/document-screen";
import { useSavedCaption } from "@/components/payments/use-saved-caption";
import type { InvoiceDetail } from "@/lib/db/invoices";
import type { ScreenProps } from "@/navigation/route";

export function DownPaymentScreen({ route }: ScreenProps<"DownPayment">): ReactElement {
  return (
    <InvoiceLoader invoiceId={route.params.invoiceId}>
      {(invoice) => <DownPaymentReceipt invoice={invoice} />}
    </InvoiceLoader>
  );
}

function DownPaymentReceipt({ invoice }: { invoice: InvoiceDetail }): ReactElement {
  const { t } = useTranslation("payments");
  const caption = useSavedCaption(invoice.isPending);
  return (
    <DocumentScreen
      source={{ type: "downPayment", id: invoice.id }}
      status={{ icon: "check", tone: "success", title: t("receipt.downPaymentTitle"), caption }}
    />
  );
}
