import type Decimal from "decimal.js";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Card, Divider, KeyValue, Money } from "@/components/ui";
import type { Book, Currency } from "@/lib/ledger";

interface BalancePreviewProps {
  book: Book;
  currency: Currency;
  balance: Decimal;
  /** Absent until the form holds a valid amount. */
  balanceAfter?: Decimal;
}

export function BalancePreview(props: BalancePreviewProps): ReactElement {
  const { book, currency, balance, balanceAfter = balance } = props;
  const { t } = useTranslation("entries");
  return (
    <Card className="bg-background">
      <KeyValue
        label={t(`balance.${book}`)}
        value={<Money alwaysVisible amount={balance} currency={currency} />}
      />
      <Divider dashed />
      <KeyValue
        testID="balance-after"
        label={t("balanceAfter")}
        value={
          <Money
            alwaysVisible
            size="lg"
            tone={balanceAfter.lt(0) ? "danger" : "primary"}
            amount={balanceAfter}
            currency={currency}
          />
        }
      />
    </Card>
  );
}
