import type Decimal from "decimal.js";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Card, Divider, KeyValue, Money } from "@/components/ui";
import type { Currency } from "@/lib/ledger";

interface Terms {
  currency: Currency;
  price: Decimal;
  downPayment: Decimal;
  financedAmount: Decimal;
  interestPercent: Decimal;
  interestAmount: Decimal;
  totalAmount: Decimal;
  cost?: Decimal;
  profit?: Decimal;
}

interface TermsCardProps {
  terms: Terms;
  /** Ignores the hide-amounts preference, as a form's preview must. */
  isPreview?: boolean;
  /** Further rows after the total. */
  children?: ReactNode;
}

/** The sum from the price to the total. Cost and profit appear when `terms` has them. */
export function TermsCard({ terms, isPreview, children }: TermsCardProps): ReactElement {
  const { t } = useTranslation("invoices");
  const { cost, profit } = terms;
  const money = { currency: terms.currency, alwaysVisible: isPreview };
  const renderRow = (label: string, amount: Decimal): ReactElement => (
    <KeyValue label={label} value={<Money {...money} hideCurrency amount={amount} />} />
  );
  return (
    <Card>
      {renderRow(t("terms.price"), terms.price)}
      {renderRow(t("terms.downPayment"), terms.downPayment)}
      {renderRow(t("terms.financed"), terms.financedAmount)}
      {renderRow(
        t("terms.interest", { percent: `${terms.interestPercent.toFixed()}%` }),
        terms.interestAmount,
      )}
      <Divider dashed />
      <KeyValue
        testID="terms-total"
        label={t("terms.total")}
        value={<Money {...money} amount={terms.totalAmount} />}
      />
      {children}
      {(cost ?? profit) && <Divider dashed />}
      {cost && renderRow(t("terms.cost"), cost)}
      {profit && (
        <KeyValue
          testID="terms-profit"
          label={t(cost ? "terms.profit" : "terms.profitWithoutCost")}
          value={<Money {...money} amount={profit} tone={profit.lt(0) ? "danger" : "success"} />}
        />
      )}
    </Card>
  );
}
