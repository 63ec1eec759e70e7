import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DistributionSheet } from "@/components/parties/distribution-sheet";
import { PartyFormSheet } from "@/components/parties/party-form-sheet";
import { PartyRow } from "@/components/parties/party-row";
import { Button, HeroCard, ListScreen, MoneyTotals } from "@/components/ui";
import { MAX_PERCENT } from "@/constants/limits";
import { useSyncNow } from "@/hooks/use-sync-status";
import type { PartyKind } from "@/lib/api/generated";
import { serializeDecimal } from "@/lib/ledger";
import { useParties, usePartyTotals } from "@/lib/queries/parties";
import { useDefaultCurrency } from "@/lib/queries/shop";

/** A shorter list fits on the screen. */
const MIN_SEARCHABLE_COUNT = 7;

function PartiesScreen({ kind }: { kind: PartyKind }): ReactElement {
  const { t } = useTranslation(["parties", "sections"]);
  const navigation = useNavigation();
  const syncNow = useSyncNow();
  const defaultCurrency = useDefaultCurrency();
  const [search, setSearch] = useState("");
  const [openSheet, setOpenSheet] = useState<"form" | "distribution" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const parties = useParties({ kind, search });
  const totals = usePartyTotals(kind).data;
  const count = totals?.count ?? 0;
  const isSupplier = kind === "supplier";
  const addAction = { label: t(`${kind}.add`), onPress: () => setOpenSheet("form") };
  const openParty = (partyId: string): void => navigation.navigate("Party", { partyId });

  const header = totals && count > 0 && (
    <>
      <HeroCard
        tone={isSupplier ? "primary" : "accent"}
        label={t(`${kind}.total`)}
        caption={t(`${kind}.count`, { count })}
        endCaption={
          isSupplier
            ? undefined
            : t("merchantShare", { percent: `${serializeDecimal(totals.merchantPercent)}%` })
        }
      >
        <MoneyTotals
          size="xl"
          layout="row"
          tone="inverse"
          totals={isSupplier ? totals.positiveBalances : totals.balances}
          emptyCurrency={defaultCurrency}
        />
      </HeroCard>
      {totals.merchantPercent.lt(MAX_PERCENT) && (
        <Button
          variant="soft"
          icon="pie-chart"
          label={t("distribution.title")}
          onPress={() => setOpenSheet("distribution")}
        />
      )}
    </>
  );

  return (
    <ListScreen
      title={t(isSupplier ? "sections:names.suppliers" : "sections:names.shareholders")}
      subtitle={t(`${kind}.subtitle`)}
      search={
        count >= MIN_SEARCHABLE_COUNT || search !== ""
          ? { value: search, onChangeText: setSearch, placeholder: t("search") }
          : undefined
      }
      header={search === "" && header}
      query={parties}
      getKey={(party) => party.id}
      renderItem={(party) => <PartyRow party={party} onPress={() => openParty(party.id)} />}
      empty={{
        icon: isSupplier ? "local-shipping" : "pie-chart",
        title: t(`${kind}.emptyTitle`),
        message: t(`${kind}.emptyMessage`),
        action: addAction,
      }}
      fab={count > 0 && addAction}
      onRefresh={syncNow}
    >
      {openSheet === "form" && (
        <PartyFormSheet kind={kind} onCreated={openParty} onClose={closeSheet} />
      )}
      {openSheet === "distribution" && (
        <DistributionSheet defaultCurrency={defaultCurrency} onClose={closeSheet} />
      )}
    </ListScreen>
  );
}

export function SuppliersScreen(): ReactElement {
  return <PartiesScreen kind="supplier" />;
}

export function ShareholdersScreen(): ReactElement {
  return <PartiesScreen kind="shareholder" />;
}
