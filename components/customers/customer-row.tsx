import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Avatar, Badge, CardRow, MoneyTotals } from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import type { CustomerSummary } from "@/lib/db/customers";

import { ZeroBalanceBadge } from "./zero-balance-badge";

interface CustomerRowProps {
  customer: CustomerSummary;
  onPress: () => void;
  /** Marks the customer whose detail is shown beside the list. */
  isCurrent?: boolean;
}

export function CustomerRow({ customer, onPress, isCurrent }: CustomerRowProps): ReactElement {
  const { t } = useTranslation(["customers", "common"]);
  const { formatDate, formatPhone } = useFormat();
  const { name, phone, isBlocked, daysOverdue, isDueToday, nextDueDate } = customer;

  function renderSubtitle(): ReactNode {
    if (isBlocked || daysOverdue > 0 || isDueToday) {
      return (
        <>
          {isBlocked && <Badge icon="block" label={t("filters.blocked")} />}
          {daysOverdue > 0 && (
            <Badge
              icon="schedule"
              tone="danger"
              label={t(isBlocked ? "common:dayCount" : "common:daysLate", { count: daysOverdue })}
            />
          )}
          {isDueToday && <Badge icon="event" tone="warning" label={t("dueToday")} />}
        </>
      );
    }
    if (nextDueDate) return t("nextDue", { date: formatDate(nextDueDate, "dayMonth") });
    return phone && formatPhone(phone);
  }

  return (
    <CardRow
      title={name}
      leading={<Avatar name={name} />}
      subtitle={renderSubtitle()}
      value={
        customer.isPaidUp ? (
          <ZeroBalanceBadge hasWriteOff={customer.hasWriteOff} />
        ) : (
          <MoneyTotals totals={customer.balances} align="end" />
        )
      }
      highlighted={isCurrent}
      onPress={onPress}
    />
  );
}
