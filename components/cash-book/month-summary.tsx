import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card, Columns, IconButton, Money, Text } from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import { addMonths, getMonthRange, getTotal, type Currency, type DateRange } from "@/lib/ledger";
import { useToday } from "@/lib/queries";
import { useEntryTotals } from "@/lib/queries/entries";

const KINDS = ["expense", "income"] as const;

interface MonthSummaryProps {
  month: DateRange;
  currency: Currency;
  onChange: (month: DateRange) => void;
}

/** A month's expenses and income, between the buttons that change the month. */
export function MonthSummary({ month, currency, onChange }: MonthSummaryProps): ReactElement {
  const { t } = useTranslation("cashBook");
  const { formatDate } = useFormat();
  const today = useToday();
  const totals = useEntryTotals({ kinds: KINDS, range: month }).data?.amountsByKind;
  const moveMonth = (monthCount: number): void =>
    onChange(getMonthRange(addMonths(month.startDate, monthCount)));
  return (
    <Card testID="month-summary" className="gap-1 pt-1">
      <View className="-mx-2 flex-row items-center">
        <IconButton
          plain
          icon="chevron-left"
          label={t("previousMonth")}
          onPress={() => moveMonth(-1)}
        />
        <Text role="heading" aria-level={2} variant="strong" align="center" className="flex-1">
          {formatDate(month.startDate, "monthYear")}
        </Text>
        <IconButton
          plain
          icon="chevron-right"
          label={t("nextMonth")}
          disabled={month.endDate >= today}
          onPress={() => moveMonth(1)}
        />
      </View>
      <Columns>
        {KINDS.map((kind) => (
          <View key={kind} className="items-center">
            <Text variant="caption" tone="muted">
              {t(`filters.${kind}`)}
            </Text>
            <Money
              size="lg"
              align="center"
              tone={kind === "expense" ? "danger" : "success"}
              amount={getTotal(totals?.[kind] ?? {}, currency)}
              currency={currency}
            />
          </View>
        ))}
      </Columns>
    </Card>
  );
}
