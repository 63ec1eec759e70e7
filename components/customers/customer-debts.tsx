import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PaymentSheet } from "@/components/payments/payment-sheet";
import { Badge, ListGroup, ListRow, Money, Section } from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import type { CustomerDebt } from "@/lib/db/customers";

export function CustomerDebts({ debts }: { debts: CustomerDebt[] }): ReactElement | null {
  const { t } = useTranslation(["customers", "common"]);
  const { formatDate } = useFormat();
  const [paidDebtId, setPaidDebtId] = useState<string | null>(null);
  if (debts.length === 0) return null;

  function renderStatus({
    status,
    daysOverdue,
    dueDate,
    date,
  }: CustomerDebt): ReactElement | string {
    if (status === "closed")
      return <Badge icon="check" tone="success" label={t("detail.debtClosed")} />;
    if (status === "overdue")
      return (
        <Badge icon="schedule" tone="danger" label={t("common:daysLate", { count: daysOverdue })} />
      );
    return dueDate ? t("detail.debtDue", { date: formatDate(dueDate) }) : formatDate(date);
  }

  return (
    <Section title={t("detail.debts")} count={debts.length}>
      <ListGroup>
        {debts.map((debt) => (
          <ListRow
            key={debt.id}
            icon="request-quote"
            iconTone="warning"
            title={debt.note ?? t("detail.debt")}
            subtitle={renderStatus(debt)}
            value={<Money amount={debt.remainingAmount} currency={debt.currency} />}
            onPress={debt.status === "closed" ? undefined : () => setPaidDebtId(debt.id)}
          />
        ))}
      </ListGroup>
      {paidDebtId && (
        <PaymentSheet
          target={{ type: "debt", id: paidDebtId }}
          onClose={() => setPaidDebtId(null)}
        />
      )}
    </Section>
  );
}
