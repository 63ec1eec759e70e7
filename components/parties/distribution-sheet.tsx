import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { z } from "zod";

import { MoneyFields } from "@/components/entries/money-fields";
import { useFinishSave } from "@/components/entries/use-finish-save";
import {
  Banner,
  Card,
  Chip,
  Columns,
  DateField,
  FormSheet,
  KeyValue,
  Money,
  Text,
  useZodForm,
} from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import { splitProfit } from "@/lib/db/parties";
import {
  addMonths,
  CURRENCIES,
  doRangesOverlap,
  formatPlainAmount,
  getMonthRange,
  parseAmount,
  serializeDecimal,
  ZERO,
  type Currency,
} from "@/lib/ledger";
import { useToday } from "@/lib/queries";
import { useDistributedPeriods, useDistributeProfit, useParties } from "@/lib/queries/parties";
import { usePeriodFigures } from "@/lib/queries/reports";

interface DistributionSheetProps {
  defaultCurrency: Currency;
  onClose: () => void;
}

export function DistributionSheet(props: DistributionSheetProps): ReactElement {
  const { defaultCurrency, onClose } = props;
  const { t } = useTranslation(["parties", "entries"]);
  const { formatDate, formatMoney, joinParts } = useFormat();
  const today = useToday();
  const distributeProfit = useDistributeProfit();
  const finishSave = useFinishSave(onClose);
  const form = useZodForm({
    defaultValues: {
      ...getMonthRange(addMonths(today, -1)),
      amount: "",
      currency: defaultCurrency,
    },
    schema: (rules, values) =>
      z.object({
        startDate: rules.pastDate(today),
        endDate: rules.pastDate(today, values.startDate),
        amount: rules.amount(values.currency),
        currency: z.enum(CURRENCIES),
      }),
    onSubmit: ({ amount, currency, ...period }) =>
      finishSave(distributeProfit({ amount, currency, period })),
  });
  const [startDate, endDate, amountText, currency] = useWatch({
    control: form.control,
    name: ["startDate", "endDate", "amount", "currency"],
  });
  const period = { startDate, endDate };
  const figures = usePeriodFigures(period).data?.[currency];
  const overlappingPeriods = (useDistributedPeriods(currency).data ?? []).filter((other) =>
    doRangesOverlap(other, period),
  );
  const shareholders = useParties({ kind: "shareholder" }).data ?? [];
  const parsedAmount = parseAmount(amountText, currency);
  const amount = parsedAmount.ok ? parsedAmount.value : ZERO;

  return (
    <FormSheet
      form={form}
      title={t("distribution.title")}
      submitLabel={t(
        overlappingPeriods.length > 0 ? "distribution.saveAnyway" : "distribution.save",
      )}
      onClose={onClose}
    >
      <Columns hasDate>
        <DateField
          form={form}
          name="startDate"
          label={t("distribution.from")}
          maximumDate={today}
        />
        <DateField form={form} name="endDate" label={t("distribution.to")} maximumDate={today} />
      </Columns>
      {overlappingPeriods.length > 0 && (
        <Banner
          tone="warning"
          title={t("distribution.overlap")}
          message={joinParts(
            ...overlappingPeriods.map((other) =>
              t("entries:dateRange", {
                start: formatDate(other.startDate),
                end: formatDate(other.endDate),
              }),
            ),
          )}
        />
      )}
      <MoneyFields
        form={form}
        name="amount"
        currencyName="currency"
        label={t("distribution.amount")}
      />
      {figures?.netProfit.gt(0) && (
        <View className="-my-1 items-start">
          <Chip
            icon="trending-up"
            iconTone="success"
            label={t("distribution.suggestion", {
              amount: formatMoney(figures.netProfit, currency),
            })}
            onPress={() =>
              form.setValue("amount", formatPlainAmount(figures.netProfit, currency), {
                shouldValidate: true,
              })
            }
          />
        </View>
      )}
      {figures?.netProfit.lte(0) && (
        <Banner
          message={t("distribution.noProfit", { amount: formatMoney(figures.netProfit, currency) })}
        />
      )}
      {figures && figures.salesWithoutCostCount > 0 && (
        <Banner
          tone="warning"
          message={t("distribution.salesWithoutCost", { count: figures.salesWithoutCostCount })}
        />
      )}
      <Card testID="distribution-preview" className="bg-background">
        {splitProfit(shareholders, { amount, currency }).map((share) => (
          <KeyValue
            key={share.shareholder?.id ?? "merchant"}
            label={joinParts(
              share.shareholder?.name ?? t("you"),
              `${serializeDecimal(share.percent)}%`,
            )}
            value={<Money alwaysVisible amount={share.amount} currency={currency} />}
          />
        ))}
      </Card>
      <Text variant="caption" tone="muted">
        {t("distribution.hint")}
      </Text>
    </FormSheet>
  );
}
