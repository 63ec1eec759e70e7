import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useDocumentActions } from "@/components/documents";
import { InvoiceCard } from "@/components/invoices/invoice-card";
import { Button, IconButton, Section } from "@/components/ui";
import { useIsNarrowLayout } from "@/hooks/use-theme";
import type { InvoiceSummary } from "@/lib/db/invoices";
import { useClearances } from "@/lib/queries/invoices";

function ClearanceButton({ invoice }: { invoice: InvoiceSummary }): ReactElement {
  const { t } = useTranslation("customerApp");
  const { sharePdf } = useDocumentActions();
  const label = t("clearanceFor", { item: invoice.item });
  const shareClearance = (): Promise<void> => sharePdf({ type: "clearance", id: invoice.id });
  if (useIsNarrowLayout()) {
    return <IconButton icon="download" tone="primary" label={label} onPress={shareClearance} />;
  }
  return (
    <Button
      variant="soft"
      size="sm"
      icon="download"
      label={t("clearance")}
      accessibilityLabel={label}
      onPress={shareClearance}
    />
  );
}

export function OwnInvoices({ invoices }: { invoices: InvoiceSummary[] }): ReactElement | null {
  const { t } = useTranslation("customerApp");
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
            ) && <ClearanceButton invoice={invoice} />
          }
        />
      ))}
    </Section>
  );
}
