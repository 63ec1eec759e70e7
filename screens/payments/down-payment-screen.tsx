import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { InvoiceLoader } from "@/components/invoices/invoice-loader";
import { DocumentScreen } from "@/components/payments/document-screen";
import type { ScreenProps } from "@/navigation/route";

export function DownPaymentScreen({ route }: ScreenProps<"DownPayment">): ReactElement {
  const { t } = useTranslation("payments");
  return (
    <InvoiceLoader invoiceId={route.params.invoiceId}>
      {({ id, isPending }) => (
        <DocumentScreen
          source={{ type: "downPayment", id }}
          status={{
            icon: "check",
            tone: "success",
            title: t("receipt.downPaymentTitle"),
            caption: t(isPending ? "receipt.pending" : "receipt.accepted"),
          }}
        />
      )}
    </InvoiceLoader>
  );
}
