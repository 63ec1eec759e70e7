import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AttachmentSection } from "@/components/attachments/attachment-section";
import { InvoiceCard } from "@/components/invoices/invoice-card";
import { CollectPayment } from "@/components/payments/collect-payment";
import {
  Button,
  Deferred,
  EmptyState,
  IconButton,
  ListGroup,
  QueryState,
  Screen,
  Section,
} from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import { usePermission } from "@/hooks/use-permission";
import { useSyncNow } from "@/hooks/use-sync-status";
import { useCustomer } from "@/lib/queries/customers";

import { ContactNotes } from "./contact-notes";
import { CustomerActions } from "./customer-actions";
import { CustomerBalanceCard } from "./customer-balance-card";
import { CustomerDebts } from "./customer-debts";
import { CustomerFormSheet } from "./customer-form-sheet";
import { CustomerManagement } from "./customer-management";
import { CustomerProfile } from "./customer-profile";

interface CustomerDetailProps {
  customerId: string;
  leading: "back" | "close";
  onClose: () => void;
}

export function CustomerDetail({
  customerId,
  leading,
  onClose,
}: CustomerDetailProps): ReactElement {
  const { t } = useTranslation("customers");
  const { formatPhone, joinParts } = useFormat();
  const canManage = usePermission("manageCustomers");
  const canRecordPayment = usePermission("recordPayment");
  const canViewRepresentatives = usePermission("viewRepresentatives");
  const syncNow = useSyncNow();
  const query = useCustomer(customerId);
  const [openSheet, setOpenSheet] = useState<"form" | "payment" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const { name, phone, repName, isPaidUp } = query.data ?? {};

  return (
    <Screen
      testID="customer-detail"
      title={name ?? t("detail.title")}
      subtitle={joinParts(
        phone && formatPhone(phone),
        canViewRepresentatives && repName && t("detail.collectedBy", { name: repName }),
      )}
      leading={leading}
      onBack={onClose}
      onRefresh={syncNow}
      actions={
        canManage &&
        query.data && (
          <IconButton icon="edit" label={t("detail.edit")} onPress={() => setOpenSheet("form")} />
        )
      }
      footer={
        canRecordPayment &&
        isPaidUp === false && (
          <Button
            size="lg"
            icon="payments"
            label={t("detail.recordPayment")}
            onPress={() => setOpenSheet("payment")}
          />
        )
      }
    >
      <QueryState
        query={query}
        empty={{
          icon: "person-off",
          tone: "neutral",
          title: t("detail.missingTitle"),
          message: t("detail.missingMessage"),
        }}
      >
        {(customer) => (
          <>
            <CustomerBalanceCard customer={customer} />
            <CustomerActions customer={customer} />
            <Section title={t("detail.invoices")} count={customer.invoices.length || undefined}>
              {customer.invoices.map((invoice) => (
                <InvoiceCard key={invoice.id} invoice={invoice} />
              ))}
              {customer.invoices.length === 0 && (
                <ListGroup>
                  <EmptyState compact icon="receipt-long" title={t("detail.noInvoices")} />
                </ListGroup>
              )}
            </Section>
            <Deferred>
              <CustomerDebts customerId={customerId} debts={customer.debts} />
              <ContactNotes customerId={customerId} />
              <CustomerProfile customer={customer} />
              {canManage && <AttachmentSection owner={{ type: "customer", id: customerId }} />}
              {canManage && <CustomerManagement customer={customer} onDeleted={onClose} />}
            </Deferred>
            {openSheet === "form" && <CustomerFormSheet customer={customer} onClose={closeSheet} />}
            {openSheet === "payment" && (
              <CollectPayment customerId={customerId} onClose={closeSheet} />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
