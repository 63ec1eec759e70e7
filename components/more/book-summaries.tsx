import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "@/hooks/use-format";
import { listTotals } from "@/lib/ledger";
import { useCapital } from "@/lib/queries/capital";
import { useDebtCounts } from "@/lib/queries/debts";
import { usePartyTotals } from "@/lib/queries/parties";
import { useDefaultCurrency } from "@/lib/queries/shop";
import { useTrustTotals } from "@/lib/queries/trust-receipts";

import { SectionSummary } from "./section-summaries";

export function TreasurySummary(): ReactElement {
  const { formatPrivateMoney } = useFormat();
  const currency = useDefaultCurrency();
  const capital = useCapital().data?.[currency].capital;
  return <SectionSummary text={capital?.gt(0) && formatPrivateMoney(capital, currency)} />;
}

export function DebtsSummary(): ReactElement {
  const { t } = useTranslation("debts");
  const count = useDebtCounts().data?.open ?? 0;
  return <SectionSummary text={count > 0 && t("openCount", { number: count })} />;
}

export function SuppliersSummary(): ReactElement {
  const { formatPrivateMoney } = useFormat();
  const amounts = listTotals(usePartyTotals("supplier").data?.positiveBalances ?? {});
  return (
    <SectionSummary
      text={amounts.map(({ amount, currency }) => formatPrivateMoney(amount, currency)).join("\n")}
    />
  );
}

export function TrustReceiptsSummary(): ReactElement {
  const { t } = useTranslation("trustReceipts");
  const count = useTrustTotals().data?.counts.held ?? 0;
  return <SectionSummary text={count > 0 && t("heldCount", { number: count })} />;
}

export function ShareholdersSummary(): ReactElement {
  const count = usePartyTotals("shareholder").data?.count ?? 0;
  return <SectionSummary text={count > 0 && String(count)} />;
}
