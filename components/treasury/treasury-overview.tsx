import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EntrySheet } from "@/components/entries/entry-sheet";
import { Button, CardRow, Columns, HeroCard, Money, Section } from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import type { CapitalFigures, CapitalUse } from "@/lib/db/capital";

import { CapitalUseCard } from "./capital-use-card";
import { InvoiceLimitSheet } from "./invoice-limit-sheet";

interface TreasuryOverviewProps {
  figures: CapitalFigures & CapitalUse;
  onAddCapital: () => void;
}

export function TreasuryOverview({ figures, onAddCapital }: TreasuryOverviewProps): ReactElement {
  const { t } = useTranslation("treasury");
  const { formatPrivateAmount } = useFormat();
  const [openSheet, setOpenSheet] = useState<"withdrawal" | "limit" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const { currency, invoiceLimit } = figures;
  const hasFigures = !figures.capital.isZero() || !figures.investedAmount.isZero();
  return (
    <>
      <HeroCard
        tone="accent"
        label={t("capital")}
        progress={figures.investedRatio}
        caption={t("invested", { amount: formatPrivateAmount(figures.investedAmount, currency) })}
        endCaption={t("remaining", {
          amount: formatPrivateAmount(figures.remainingCapital, currency),
        })}
      >
        <Money
          testID="capital"
          size="hero"
          tone="inverse"
          amount={figures.capital}
          currency={currency}
        />
      </HeroCard>
      <Columns>
        <Button
          variant="soft"
          icon="add"
          className="px-2"
          label={t("add")}
          onPress={onAddCapital}
        />
        <Button
          variant="secondary"
          icon="remove"
          className="px-2"
          label={t("withdraw")}
          onPress={() => setOpenSheet("withdrawal")}
        />
      </Columns>
      {hasFigures && (
        <Section title={t("use.title")}>
          <CapitalUseCard figures={figures} />
        </Section>
      )}
      <CardRow
        chevron
        icon="speed"
        iconTone="warning"
        title={t("limit.title")}
        value={invoiceLimit ? <Money amount={invoiceLimit} currency={currency} /> : t("limit.none")}
        onPress={() => setOpenSheet("limit")}
      />
      {openSheet === "withdrawal" && (
        <EntrySheet
          isCurrencyFixed
          kind="capital_withdrawal"
          currency={currency}
          onClose={closeSheet}
        />
      )}
      {openSheet === "limit" && (
        <InvoiceLimitSheet currency={currency} limit={invoiceLimit} onClose={closeSheet} />
      )}
    </>
  );
}
