import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CardRow, Columns, ListGroup, ListRow, MoneyTotals, StatTile } from "@/components/ui";
import type { DueTotals } from "@/lib/db/debts";
import { CURRENCIES, type CurrencyTotals } from "@/lib/ledger";
import { useDefaultCurrency } from "@/lib/queries/shop";

/** Everything that is owed to the shop and by it. */
export function DueTotalsCards({ totals }: { totals: DueTotals }): ReactElement {
  const { t } = useTranslation("debts");
  const navigation = useNavigation();
  const defaultCurrency = useDefaultCurrency();
  const renderAmounts = (amounts: CurrencyTotals): ReactElement => (
    <MoneyTotals totals={amounts} emptyCurrency={defaultCurrency} size="sm" align="end" />
  );
  return (
    <>
      <Columns>
        <StatTile
          testID="owed-to-shop"
          label={t("totals.owedToShop")}
          icon="south-west"
          tone="primary"
          totals={totals.owedToShop}
          currencies={CURRENCIES}
        />
        <StatTile
          testID="owed-to-suppliers"
          label={t("totals.owedToSuppliers")}
          icon="local-shipping"
          tone="warning"
          totals={totals.owedToSuppliers}
          currencies={CURRENCIES}
          onPress={() => navigation.navigate("Suppliers")}
        />
      </Columns>
      <ListGroup>
        <ListRow title={t("totals.installments")} value={renderAmounts(totals.installments)} />
        <ListRow title={t("freeDebts")} value={renderAmounts(totals.freeDebts)} />
      </ListGroup>
      <CardRow
        chevron
        title={t("delinquent.title")}
        titleTone={totals.delinquentCount > 0 ? "danger" : undefined}
        subtitle={t("delinquent.count", { count: totals.delinquentCount })}
        value={renderAmounts(totals.owedByDelinquents)}
        onPress={() => navigation.navigate("DelinquentCustomers")}
      />
    </>
  );
}
