import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Paragraph } from "@/components/paragraph";
import { Card, KeyValue, ListGroup, ListRow, Section, Sheet } from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import { usePermission } from "@/hooks/use-permission";
import type { InvoiceDetail, PreviousSchedule } from "@/lib/db/invoices";

import { ScheduleList } from "./schedule-list";
import { TermsCard } from "./terms-card";

export function InvoiceTerms({ invoice }: { invoice: InvoiceDetail }): ReactElement {
  const { t } = useTranslation("invoices");
  const { formatDate, formatPhone, joinParts } = useFormat();
  const canViewProfit = usePermission("viewProfit");
  const { contractNumber, guarantorName, guarantorPhone, notes } = invoice;
  return (
    <>
      <TermsCard
        terms={canViewProfit ? invoice : { ...invoice, cost: undefined, profit: undefined }}
      />
      <Card>
        <KeyValue label={t("terms.saleDate")} value={formatDate(invoice.saleDate)} />
        {contractNumber && <KeyValue label={t("terms.contractNumber")} value={contractNumber} />}
        {guarantorName && (
          <KeyValue
            label={t("terms.guarantor")}
            value={joinParts(guarantorName, guarantorPhone && formatPhone(guarantorPhone))}
          />
        )}
      </Card>
      {notes && (
        <Section title={t("terms.notes")}>
          <Card>
            <Paragraph selectable>{notes}</Paragraph>
          </Card>
        </Section>
      )}
      <InvoiceHistory invoice={invoice} />
    </>
  );
}

function InvoiceHistory({ invoice }: { invoice: InvoiceDetail }): ReactElement {
  const { t } = useTranslation(["invoices", "payments"]);
  const { formatDateTime, joinParts } = useFormat();
  const [openSchedule, setOpenSchedule] = useState<PreviousSchedule>();
  const describeChange = ({ replacedAt, reason }: PreviousSchedule): string =>
    joinParts(formatDateTime(replacedAt), reason);
  return (
    <Section title={t("history.title")}>
      <ListGroup>
        {[...invoice.scheduleHistory].reverse().map((schedule, index) => (
          <ListRow
            key={index}
            chevron
            icon="event-repeat"
            iconTone="warning"
            title={t("history.rescheduled")}
            subtitle={describeChange(schedule)}
            onPress={() => setOpenSchedule(schedule)}
          />
        ))}
        <ListRow
          icon={invoice.isExistingContract ? "history" : "shopping-cart"}
          title={t(invoice.isExistingContract ? "history.existingContract" : "history.sold")}
          subtitle={joinParts(
            formatDateTime(invoice.createdAt),
            invoice.isPending && t("payments:waitingToSync"),
          )}
        />
      </ListGroup>
      {openSchedule && (
        <Sheet
          title={t("history.previousSchedule")}
          subtitle={describeChange(openSchedule)}
          onClose={() => setOpenSchedule(undefined)}
        >
          <ScheduleList installments={openSchedule.installments} currency={invoice.currency} />
        </Sheet>
      )}
    </Section>
  );
}
