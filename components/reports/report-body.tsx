import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ChipGroup, QueryState, useCurrencyOptions, type QueryResult } from "@/components/ui";
import { useRememberedChoice } from "@/hooks/use-remembered-choice";
import { CURRENCIES, type Currency } from "@/lib/ledger";
import { useDefaultCurrency } from "@/lib/queries/shop";

/** The currency that reports open in: the last one chosen, at first the shop's default. */
export function useReportCurrency(): [Currency, (currency: Currency) => void] {
  const defaultCurrency = useDefaultCurrency();
  return useRememberedChoice("reportCurrency", CURRENCIES, defaultCurrency);
}

interface CurrencyReport {
  currencies: readonly { currency: Currency }[];
}

interface ReportBodyProps<Report extends CurrencyReport> {
  query: QueryResult<Report>;
  /** Date controls, shown beside the currencies. */
  controls?: ReactNode;
  renderEmpty: (report: Report) => ReactNode;
  children: (figures: Report["currencies"][number], report: Report) => ReactNode;
}

/** Shows one currency of a report, and offers only the currencies that the report has. */
export function ReportBody<Report extends CurrencyReport>({
  query,
  controls,
  renderEmpty,
  children,
}: ReportBodyProps<Report>): ReactElement {
  const { t } = useTranslation();
  const [preferredCurrency, setPreferredCurrency] = useReportCurrency();
  const currencies = query.data?.currencies ?? [];
  const figures =
    currencies.find(({ currency }) => currency === preferredCurrency) ?? currencies[0];
  const options = useCurrencyOptions().filter(({ value }) =>
    currencies.some(({ currency }) => currency === value),
  );
  return (
    <>
      {/* The controls keep their position while the currencies come and go. */}
      <View className="-my-1 flex-row flex-wrap items-center justify-between gap-x-2">
        {controls}
        {figures && (
          <ChipGroup
            label={t("fields.currency")}
            options={options}
            value={figures.currency}
            onChange={setPreferredCurrency}
          />
        )}
      </View>
      <QueryState query={query}>
        {(report) => (figures ? children(figures, report) : renderEmpty(report))}
      </QueryState>
    </>
  );
}
