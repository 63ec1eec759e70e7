import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AccountantSection } from "@/components/chat/accountant-section";
import { CurrencySwitch } from "@/components/entries/currency-switch";
import { EntryListScreen } from "@/components/entries/entry-list-screen";
import { CapitalEntrySheet } from "@/components/treasury/capital-entry-sheet";
import { TreasuryOverview } from "@/components/treasury/treasury-overview";
import { QueryState, SectionHeader } from "@/components/ui";
import { CURRENCIES, listBookKinds } from "@/lib/ledger";
import { useCapitalUse } from "@/lib/queries/capital";
import { useDefaultCurrency } from "@/lib/queries/shop";
import type { ScreenProps } from "@/navigation/route";

export function TreasuryScreen({ route, navigation }: ScreenProps<"Treasury">): ReactElement {
  const { t } = useTranslation(["treasury", "sections", "entries"]);
  const defaultCurrency = useDefaultCurrency();
  const currency = CURRENCIES.find((value) => value === route.params?.currency) ?? defaultCurrency;
  const capital = useCapitalUse();
  const [isAdding, setIsAdding] = useState(false);
  const startAdding = (): void => setIsAdding(true);
  return (
    <EntryListScreen
      showsBalance
      title={t("sections:names.treasury")}
      subtitle={t("subtitle")}
      scope={{ kinds: listBookKinds("capital"), currency }}
      header={
        <>
          <CurrencySwitch
            value={currency}
            onChange={(value) => navigation.setParams({ currency: value })}
          />
          <QueryState query={capital}>
            {(figures) => (
              <TreasuryOverview figures={figures[currency]} onAddCapital={startAdding} />
            )}
          </QueryState>
          <AccountantSection currency={currency} />
          <SectionHeader title={t("history")} />
        </>
      }
      empty={{
        compact: true,
        icon: "account-balance",
        tone: "accent",
        title: t("empty.title"),
        message: t("empty.message"),
        action: { label: t("entries:kinds.capital_deposit.action"), onPress: startAdding },
      }}
    >
      {isAdding && <CapitalEntrySheet currency={currency} onClose={() => setIsAdding(false)} />}
    </EntryListScreen>
  );
}
