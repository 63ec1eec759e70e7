import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useStatusName } from "@/components/invoices/invoice-status";
import { Avatar, Badge, CardRow, IconTile, Money, Text } from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import type { DebtSummary } from "@/lib/db/debts";

const STATUS_STYLES = {
  open: { icon: "event", tone: "warning" },
  overdue: { icon: "schedule", tone: "danger" },
  closed: { icon: "check", tone: "success" },
  written_off: { icon: "money-off", tone: "neutral" },
  void: { icon: "block", tone: "neutral" },
} as const;

export function DebtBadge({ debt }: { debt: DebtSummary }): ReactElement {
  const { t } = useTranslation(["debts", "common"]);
  const { formatDate } = useFormat();
  const { status, dueDate, daysOverdue } = debt;
  const getStatusName = useStatusName();
  if (getStatusName(status) !== status) return <Badge icon="check" label={t("closed")} />;
  if (status === "open" && !dueDate) return <Badge icon="event-busy" label={t("noDueDate")} />;
  return (
    <Badge
      {...STATUS_STYLES[status]}
      label={
        status === "overdue"
          ? t("common:daysLate", { count: daysOverdue })
          : t(`status.${status}`, { date: dueDate ? formatDate(dueDate) : "" })
      }
    />
  );
}

interface DebtRowProps {
  debt: DebtSummary;
  /** Leaves the name out, on the debtor's own screen. */
  hidesName?: boolean;
}

/** It opens the debt. One that is no longer open shows its whole amount, muted. */
export function DebtRow({ debt, hidesName = false }: DebtRowProps): ReactElement {
  const { t } = useTranslation("debts");
  const navigation = useNavigation();
  const { name, note, remainingAmount } = debt;
  const isVoid = debt.status === "void";
  const isOpen = remainingAmount.gt(0);
  return (
    <CardRow
      title={hidesName ? (note ?? t("freeDebt")) : name}
      leading={
        hidesName ? <IconTile icon="request-quote" tone="warning" /> : <Avatar name={name} />
      }
      voided={isVoid}
      subtitle={
        <>
          {!hidesName && note !== undefined && (
            <Text variant="caption" tone="muted" numberOfLines={1} className="w-full">
              {note}
            </Text>
          )}
          <DebtBadge debt={debt} />
        </>
      }
      value={
        <Money
          amount={isOpen ? remainingAmount : debt.amount}
          currency={debt.currency}
          tone={isOpen ? "foreground" : "muted"}
          voided={isVoid}
        />
      }
      onPress={() => navigation.navigate("Debt", { debtId: debt.id })}
    />
  );
}
