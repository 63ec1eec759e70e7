import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ScheduleList } from "@/components/invoices/schedule-list";
import { TermsCard } from "@/components/invoices/terms-card";
import { Avatar, CardRow, KeyValue, Money, Section } from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import { allocatePayments } from "@/lib/ledger";
import { useToday } from "@/lib/queries";

import { PlanSummary } from "./plan-summary";
import type { ValidSale } from "./sale-schema";

interface SaleReviewProps extends ValidSale {
  customerName: string;
}

/** Step 2 of a sale. The customer may be reading along, so it shows no cost or profit. */
export function SaleReview({ sale, schedule, customerName }: SaleReviewProps): ReactElement {
  const { t } = useTranslation(["sales", "invoices"]);
  const { formatDate, joinParts } = useFormat();
  const today = useToday();
  const { currency } = sale;
  const { installments, openingBalance } = schedule;
  return (
    <>
      <CardRow
        leading={<Avatar name={customerName} />}
        title={sale.item}
        subtitle={joinParts(
          customerName,
          formatDate(schedule.saleDate),
          sale.isExistingContract && t("existing.label"),
        )}
      />
      <PlanSummary draft={{ sale, schedule }} />
      <TermsCard isPreview terms={{ ...sale, ...schedule, cost: undefined }}>
        {sale.isExistingContract && (
          <>
            <KeyValue
              label={t("existing.paid")}
              value={<Money alwaysVisible amount={openingBalance} currency={currency} />}
            />
            <KeyValue
              testID="sale-remaining"
              label={t("invoices:hero.remaining")}
              value={<Money alwaysVisible amount={schedule.remainingAmount} currency={currency} />}
            />
          </>
        )}
      </TermsCard>
      <Section title={t("invoices:installmentCount", { count: installments.length })}>
        <ScheduleList
          isPreview
          installments={allocatePayments({ installments, paidTotal: openingBalance, today })}
          currency={currency}
        />
      </Section>
    </>
  );
}
