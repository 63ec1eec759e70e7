import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState, HeroCard, ListGroup, MoneyTotals } from "@/components/ui";
import type { CustomerSummary } from "@/lib/db/customers";

export function BalanceCard({ customer }: { customer: CustomerSummary }): ReactElement {
  const { t } = useTranslation("customerApp");
  if (customer.isPaidUp) {
    return (
      <ListGroup>
        <EmptyState
          compact
          icon="task-alt"
          tone="success"
          title={t("paidUp.title")}
          message={t("paidUp.message")}
        />
      </ListGroup>
    );
  }
  return (
    <HeroCard label={t("balance")}>
      <MoneyTotals totals={customer.balances} size="xl" tone="inverse" layout="row" />
    </HeroCard>
  );
}
