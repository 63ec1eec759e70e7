import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card, Divider, HeroCard, KeyValue, Money } from "@/components/ui";
import type { ImportTotals } from "@/lib/import";
import { type CurrencyTotals, listTotals } from "@/lib/ledger";

interface ImportSummaryProps {
  invoiceCount: number;
  customerCount: number;
  totals: ImportTotals;
  /** Further rows under the counts. */
  children?: ReactNode;
}

function renderAmounts(totals: CurrencyTotals, isHero = false): ReactElement[] {
  return listTotals(totals).map((money) => (
    <Money
      key={money.currency}
      {...money}
      alwaysVisible
      {...(isHero && { size: "xl", tone: "inverse" })}
    />
  ));
}

/** The figures to hold against the paper books, before an import and after it. */
export function ImportSummary(props: ImportSummaryProps): ReactElement {
  const { t } = useTranslation("imports");
  const { invoiceCount, customerCount, totals, children } = props;
  return (
    <>
      {invoiceCount > 0 && (
        <HeroCard label={t("preview.remaining")}>
          <View className="flex-row flex-wrap gap-x-5">
            {renderAmounts(totals.remaining, true)}
          </View>
        </HeroCard>
      )}
      <Card>
        {invoiceCount > 0 && (
          <>
            <KeyValue label={t("preview.total")} value={renderAmounts(totals.total)} />
            <KeyValue label={t("preview.paid")} value={renderAmounts(totals.paid)} />
            <Divider dashed />
          </>
        )}
        <KeyValue label={t("preview.newContracts")} value={String(invoiceCount)} />
        <KeyValue label={t("preview.newCustomers")} value={String(customerCount)} />
        {children}
      </Card>
    </>
  );
}
