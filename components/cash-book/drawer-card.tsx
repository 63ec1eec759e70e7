import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Card, HeroCard, KeyValue, Money } from "@/components/ui";
import type { Drawer } from "@/lib/db/reports";
import type { Currency } from "@/lib/ledger";

interface DrawerCardProps {
  drawer: Drawer;
  currency: Currency;
}

/** The cash that the merchant should count, and today's movements that lead to it. */
export function DrawerCard({ drawer, currency }: DrawerCardProps): ReactElement {
  const { t } = useTranslation("cashBook");
  const { opening, cashIn, cashOut, adjustments, closing } = drawer;
  const movements = [
    { label: t("drawer.cashIn"), amount: cashIn },
    { label: t("drawer.cashOut"), amount: cashOut.negated() },
    { label: t("drawer.adjustments"), amount: adjustments },
  ].filter(({ amount }) => !amount.isZero());
  return (
    <>
      <HeroCard
        label={t("drawer.title")}
        caption={closing.lt(0) ? t("drawer.negative") : t("drawer.hint")}
      >
        <Money testID="drawer" size="hero" tone="inverse" amount={closing} currency={currency} />
      </HeroCard>
      {movements.length > 0 && (
        <Card testID="drawer-movements">
          <KeyValue
            label={t("drawer.opening")}
            value={<Money amount={opening} currency={currency} />}
          />
          {movements.map(({ label, amount }) => (
            <KeyValue
              key={label}
              label={label}
              value={<Money signed {...{ amount, currency }} />}
            />
          ))}
        </Card>
      )}
    </>
  );
}
