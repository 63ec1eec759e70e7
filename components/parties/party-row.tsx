import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Avatar, Badge, CardRow, MoneyTotals } from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import type { PartySummary } from "@/lib/db/parties";
import { listTotals, serializeDecimal } from "@/lib/ledger";
import { useDefaultCurrency } from "@/lib/queries/shop";

export function hasSupplierCredit({ kind, balances }: PartySummary): boolean {
  return kind === "supplier" && listTotals(balances).some(({ amount }) => amount.lt(0));
}

interface PartyRowProps {
  party: PartySummary;
  onPress: () => void;
}

export function PartyRow({ party, onPress }: PartyRowProps): ReactElement {
  const { t } = useTranslation("parties");
  const { formatDate } = useFormat();
  const defaultCurrency = useDefaultCurrency();
  const { name, kind, balances, lastEntryDate } = party;

  function renderSubtitle(): ReactElement | string {
    if (kind === "shareholder") {
      const percent = `${serializeDecimal(party.sharePercent)}%`;
      return <Badge icon="pie-chart" tone="accent" label={t("shareOf", { percent })} />;
    }
    if (hasSupplierCredit(party))
      return <Badge icon="savings" tone="success" label={t("credit")} />;
    return lastEntryDate
      ? t("lastEntry", { date: formatDate(lastEntryDate, "dayMonth") })
      : t("noEntries");
  }

  return (
    <CardRow
      title={name}
      leading={<Avatar name={name} />}
      subtitle={renderSubtitle()}
      value={
        kind === "supplier" && listTotals(balances).length === 0 ? (
          <Badge icon="check" tone="success" label={t("nothingOwed")} />
        ) : (
          <MoneyTotals totals={balances} emptyCurrency={defaultCurrency} align="end" />
        )
      }
      onPress={onPress}
    />
  );
}
