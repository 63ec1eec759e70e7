import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { QueryState, Screen } from "@/components/ui";
import type { InvoiceDetail } from "@/lib/db/invoices";
import { useInvoice } from "@/lib/queries/invoices";

interface InvoiceLoaderProps {
  invoiceId: string;
  leading?: "back" | "close";
  onBack?: () => void;
  children: (invoice: InvoiceDetail) => ReactNode;
}

/** Renders `children` with the invoice, or a screen for its loading, error or missing state. */
export function InvoiceLoader({ invoiceId, children, ...header }: InvoiceLoaderProps): ReactNode {
  const { t } = useTranslation("invoices");
  const query = useInvoice(invoiceId);
  if (query.data) return children(query.data);
  return (
    <Screen {...header} title={t("invoice")}>
      <QueryState
        query={query}
        empty={{
          icon: "search-off",
          tone: "neutral",
          title: t("missing.title"),
          message: t("missing.message"),
        }}
      >
        {children}
      </QueryState>
    </Screen>
  );
}
