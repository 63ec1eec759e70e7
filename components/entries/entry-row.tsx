import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Badge, CardRow, Money, Text, type IconName } from "@/components/ui";
import type { Tone } from "@/constants/theme";
import { useFormat } from "@/hooks/use-format";
import type { EntrySummary } from "@/lib/db/entries";
import { ENTRY_RULES, getYearRange, type EntryKind } from "@/lib/ledger";
import { useToday } from "@/lib/queries";

export const ENTRY_ICONS: Record<EntryKind, { icon: IconName; tone: Tone }> = {
  capital_deposit: { icon: "add", tone: "success" },
  capital_withdrawal: { icon: "remove", tone: "danger" },
  supplier_purchase: { icon: "inventory-2", tone: "warning" },
  supplier_payment: { icon: "payments", tone: "success" },
  shareholder_contribution: { icon: "add", tone: "success" },
  shareholder_withdrawal: { icon: "remove", tone: "danger" },
  profit_distribution: { icon: "pie-chart", tone: "accent" },
  expense: { icon: "shopping-bag", tone: "danger" },
  income: { icon: "savings", tone: "success" },
  cash_adjustment_in: { icon: "tune", tone: "primary" },
  cash_adjustment_out: { icon: "tune", tone: "primary" },
  handover: { icon: "handshake", tone: "success" },
};

interface EntryRowProps {
  entry: EntrySummary;
  showsBalance?: boolean;
  onPress: () => void;
}

export function EntryRow({ entry, showsBalance, onPress }: EntryRowProps): ReactElement {
  const { t } = useTranslation(["entries", "common"]);
  const { formatDate, formatPrivateAmount, joinParts } = useFormat();
  const { kind, currency, note, isVoid } = entry;
  const isThisYear = entry.date >= getYearRange(useToday()).startDate;
  const { icon, tone } = ENTRY_ICONS[kind];
  const { book, sign } = ENTRY_RULES[kind];
  const kindName = t(entry.isOpeningBalance ? "openingBalance" : `kinds.${kind}.name`);
  // Handovers all have one direction, so a sign would say nothing.
  const isSigned = book !== "handover";
  return (
    <CardRow
      icon={isVoid ? "block" : icon}
      iconTone={isVoid ? "neutral" : tone}
      title={note ?? kindName}
      voided={isVoid}
      subtitle={
        <>
          <Text variant="caption" tone="muted" className="w-full">
            {joinParts(
              formatDate(entry.date, isThisYear ? "dayMonth" : "medium"),
              note && kindName,
              entry.method === "transfer" && !entry.isOpeningBalance && t("common:method.transfer"),
            )}
          </Text>
          {isVoid && <Badge icon="block" label={joinParts(t("void.badge"), entry.voidReason)} />}
        </>
      }
      value={
        <>
          <Money
            signed={isSigned}
            voided={isVoid}
            amount={isSigned && sign < 0 ? entry.amount.negated() : entry.amount}
            currency={currency}
            tone={tone === "success" ? tone : "foreground"}
          />
          {showsBalance && !isVoid && (
            <Text variant="small" weight="regular" tone="muted" align="end">
              {t("runningBalance", { amount: formatPrivateAmount(entry.balanceAfter, currency) })}
            </Text>
          )}
        </>
      }
      onPress={onPress}
    />
  );
}
