import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Banner, Card, Divider, KeyValue, Money, Text } from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import { useThemeColors } from "@/hooks/use-theme";
import type { CapitalFigures, CapitalUse } from "@/lib/db/capital";

import { RingChart } from "./ring-chart";

export function CapitalUseCard({
  figures,
}: {
  figures: CapitalFigures & CapitalUse;
}): ReactElement {
  const { t } = useTranslation("treasury");
  const { formatPrivateMoney, isolate } = useFormat();
  const colors = useThemeColors();
  const { currency, remainingCapital } = figures;
  const segments = [
    { label: t("use.onTime"), amount: figures.onTimeAmount, tone: "accent" },
    { label: t("use.overdue"), amount: figures.overdueAmount, tone: "danger" },
    { label: t("use.available"), amount: figures.availableAmount, tone: "success" },
  ] as const;
  return (
    <Card testID="capital-use">
      <View className="flex-row flex-wrap items-center justify-center gap-4 py-1">
        <RingChart segments={segments}>
          <Text variant="title" maxFontSizeMultiplier={1.15}>
            {isolate(`${Math.round(figures.investedRatio * 100)}%`)}
          </Text>
          <Text variant="small" tone="muted" maxFontSizeMultiplier={1.15}>
            {t("use.invested")}
          </Text>
        </RingChart>
        <View className="shrink grow gap-2">
          {segments.map(({ label, amount, tone }) => (
            <View key={tone} className="flex-row gap-2">
              <View
                className="mt-1.5 h-2.5 w-2.5 rounded-full"
                style={{ backgroundColor: colors[tone] }}
              />
              <View className="shrink items-start">
                <Text variant="caption" tone="muted">
                  {label}
                </Text>
                <Money {...{ amount, currency }} />
              </View>
            </View>
          ))}
        </View>
      </View>
      {remainingCapital.lt(0) && (
        <Banner
          tone="warning"
          message={t("overInvested", {
            amount: formatPrivateMoney(remainingCapital.abs(), currency),
          })}
        />
      )}
      <Divider dashed />
      <KeyValue
        label={t("merchantCapital")}
        value={<Money amount={figures.merchantCapital} currency={currency} />}
      />
      <KeyValue
        label={t("shareholderCapital")}
        value={<Money amount={figures.shareholderCapital} currency={currency} />}
      />
    </Card>
  );
}
