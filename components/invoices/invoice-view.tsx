import { memo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useDocumentActions } from "@/components/documents";
import { PaymentSheet } from "@/components/payments/payment-sheet";
import { ActionGrid, Banner, Button, Screen, SegmentedControl } from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import { usePermission } from "@/hooks/use-permission";
import type { InvoiceDetail } from "@/lib/db/invoices";
import { listDisplayedInstallments } from "@/lib/db/invoices/displayed-schedule";
import { usePaymentsUnderReview } from "@/lib/queries/payments-under-review";

import { ClearanceNotice, useClearanceAction } from "./clearance";
import { InvoiceHero } from "./invoice-hero";
import { InvoiceLoader } from "./invoice-loader";
import { InvoiceMenu } from "./invoice-menu";
import { InvoicePayments } from "./invoice-payments";
import { isInvoiceOpen } from "./invoice-status";
import { InvoiceTerms } from "./invoice-terms";
import { ScheduleList } from "./schedule-list";

type InvoiceTab = "schedule" | "payments" | "terms";

interface InvoiceViewProps {
  invoiceId: string;
  leading: "back" | "close";
  /** Called from the header, and once the invoice is deleted. */
  onClose: () => void;
}

/** An invoice's page: a screen of its own, or the pane beside the list in a wide window. */
export function InvoiceView({ invoiceId, leading, onClose }: InvoiceViewProps): ReactElement {
  return (
    <InvoiceLoader invoiceId={invoiceId} leading={leading} onBack={onClose}>
      {(invoice) => <Invoice key={invoice.id} {...{ invoice, leading, onClose }} />}
    </InvoiceLoader>
  );
}

function Invoice({
  invoice,
  leading,
  onClose,
}: Omit<InvoiceViewProps, "invoiceId"> & { invoice: InvoiceDetail }): ReactElement {
  const { t } = useTranslation(["invoices", "payments"]);
  const { joinParts } = useFormat();
  const canRecordPayment = usePermission("recordPayment");
  const canViewCustomers = usePermission("viewCustomers");
  const clearance = useClearanceAction(invoice);
  const [isPaymentOpen, setIsPaymentOpen] = useState(false);

  function renderMainAction(): ReactElement | undefined {
    if (clearance.canIssue) {
      return (
        <Button
          size="lg"
          icon="workspace-premium"
          label={t("clearance.issue")}
          onPress={clearance.openClearance}
        />
      );
    }
    if (!canRecordPayment || !isInvoiceOpen(invoice)) return undefined;
    return (
      <Button
        size="lg"
        icon="payments"
        label={t("payments:record")}
        onPress={() => setIsPaymentOpen(true)}
      />
    );
  }

  return (
    <Screen
      title={invoice.item}
      subtitle={joinParts(
        t("numbered", { number: invoice.number }),
        canViewCustomers && invoice.customerName,
      )}
      leading={leading}
      onBack={onClose}
      actions={<InvoiceMenu invoice={invoice} onDeleted={onClose} />}
      footer={renderMainAction()}
    >
      <InvoiceBody invoice={invoice} />
      {isPaymentOpen && (
        <PaymentSheet
          target={{ type: "invoice", id: invoice.id }}
          onClose={() => setIsPaymentOpen(false)}
        />
      )}
    </Screen>
  );
}

/** Memoized, so that opening the payment form does not render it again. */
const InvoiceBody = memo(function InvoiceBody({
  invoice,
}: {
  invoice: InvoiceDetail;
}): ReactElement {
  const { t } = useTranslation(["invoices", "common"]);
  const canSendDocuments = usePermission("sendDocuments");
  const canViewClearance = usePermission("viewClearance");
  const documents = useDocumentActions();
  const clearance = useClearanceAction(invoice);
  const source = { type: "invoice", id: invoice.id } as const;
  return (
    <>
      <InvoiceHero invoice={invoice} />
      <ActionGrid
        actions={[
          canSendDocuments && {
            label: t("common:actions.print"),
            icon: "print",
            onPress: () => void documents.print(source),
          },
          {
            label: t("actions.pdf"),
            icon: "picture-as-pdf",
            onPress: () => void documents.sharePdf(source),
          },
          canSendDocuments && {
            label: t("actions.whatsApp"),
            icon: "chat",
            tone: "success",
            onPress: () => void documents.sendWhatsApp(source),
          },
          canViewClearance && {
            label: t("clearance.label"),
            icon: "workspace-premium",
            tone: "success",
            disabled: !clearance.isEnabled,
            onPress: () => void clearance.openClearance(),
          },
        ]}
      />
      {canViewClearance && <ClearanceNotice invoice={invoice} />}
      <InvoiceTabs invoice={invoice} />
    </>
  );
});

function InvoiceTabs({ invoice }: { invoice: InvoiceDetail }): ReactElement {
  const { t } = useTranslation(["invoices", "payments"]);
  const { joinParts } = useFormat();
  const [tab, setTab] = useState<InvoiceTab>("schedule");
  const paymentsUnderReview = usePaymentsUnderReview(invoice.id).data ?? [];
  const paymentCount = invoice.payments.filter(({ isVoid }) => !isVoid).length;
  return (
    <>
      {paymentsUnderReview.length > 0 && (
        <Banner
          tone="warning"
          message={t("payments:review.notice", { count: paymentsUnderReview.length })}
        />
      )}
      <SegmentedControl
        label={t("invoice")}
        value={tab}
        onChange={setTab}
        options={[
          { value: "schedule", label: t("tabs.schedule") },
          { value: "payments", label: joinParts(t("tabs.payments"), paymentCount || undefined) },
          { value: "terms", label: t("tabs.terms") },
        ]}
      />
      {tab === "schedule" && (
        <ScheduleList
          installments={listDisplayedInstallments(invoice)}
          currency={invoice.currency}
        />
      )}
      {tab === "payments" && (
        <InvoicePayments invoice={invoice} paymentsUnderReview={paymentsUnderReview} />
      )}
      {tab === "terms" && <InvoiceTerms invoice={invoice} />}
    </>
  );
}
