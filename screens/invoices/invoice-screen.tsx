import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useDocumentActions } from "@/components/documents";
import { ClearanceNotice, useClearanceAction } from "@/components/invoices/clearance";
import { InvoiceHero } from "@/components/invoices/invoice-hero";
import { InvoiceLoader } from "@/components/invoices/invoice-loader";
import { InvoiceMenu } from "@/components/invoices/invoice-menu";
import { InvoicePayments } from "@/components/invoices/invoice-payments";
import { isInvoiceOpen } from "@/components/invoices/invoice-status";
import { InvoiceTerms } from "@/components/invoices/invoice-terms";
import { ScheduleList } from "@/components/invoices/schedule-list";
import { PaymentSheet } from "@/components/payments/payment-sheet";
import { ActionGrid, Banner, Button, Screen, SegmentedControl } from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import { usePermission } from "@/hooks/use-permission";
import type { InvoiceDetail } from "@/lib/db/invoices";
import { listDisplayedInstallments } from "@/lib/db/invoices/displayed-schedule";
import { usePaymentsUnderReview } from "@/lib/queries/payments-under-review";
import type { ScreenProps } from "@/navigation/route";

type InvoiceTab = "schedule" | "payments" | "terms";

export function InvoiceScreen({ route }: ScreenProps<"Invoice">): ReactElement {
  return (
    <InvoiceLoader invoiceId={route.params.invoiceId}>
      {(invoice) => <Invoice key={invoice.id} invoice={invoice} />}
    </InvoiceLoader>
  );
}

function Invoice({ invoice }: { invoice: InvoiceDetail }): ReactElement {
  const { t } = useTranslation(["invoices", "payments", "common"]);
  const { joinParts } = useFormat();
  const canRecordPayment = usePermission("recordPayment");
  const canViewCustomers = usePermission("viewCustomers");
  const canSendDocuments = usePermission("sendDocuments");
  const documents = useDocumentActions();
  const clearance = useClearanceAction(invoice);
  const [isPaymentOpen, setIsPaymentOpen] = useState(false);
  const source = { type: "invoice", id: invoice.id } as const;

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
      actions={<InvoiceMenu invoice={invoice} />}
      footer={renderMainAction()}
    >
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
          {
            label: t("clearance.label"),
            icon: "workspace-premium",
            tone: "success",
            disabled: !clearance.isEnabled,
            onPress: () => void clearance.openClearance(),
          },
        ]}
      />
      <ClearanceNotice invoice={invoice} />
      <InvoiceTabs invoice={invoice} />
      {isPaymentOpen && <PaymentSheet target={source} onClose={() => setIsPaymentOpen(false)} />}
    </Screen>
  );
}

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
