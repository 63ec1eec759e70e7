import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useDocumentActions } from "@/components/documents";
import { InvoiceCard } from "@/components/invoices/invoice-card";
import { Button, Section } from "@/components/ui";
import type { InvoiceSummary } from "@/lib/db/invoices";
import { useClearances } from "@/lib/queries/invoices";

export function OwnInvoices({ invoices }: { invoices: InvoiceSummary[] }): ReactElement | null {
  const { t } = useTranslation("customerApp");
  const { sharePdf } = useDocumentActions();
  const clearances = useClearances().data ?? [];
  if (invoices.length === 0) return null;
  return (
    <Section title={t("invoices")}>
      {invoices.map((invoice) => (
        <InvoiceCard
          key={invoice.id}
          invoice={invoice}
          action={
            clearances.some(
              ({ invoiceId, isRevoked }) => invoiceId === invoice.id && !isRevoked,
            ) && (
              <Button
                variant="soft"
                size="sm"
                icon="download"
                label={t("clearance")}
                accessibilityLabel={t("clearanceFor", { item: invoice.item })}
                onPress={() => sharePdf({ type: "clearance", id: invoice.id })}
              />
            )
          }
        />
      ))}
    </Section>
  );
}
