import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EntrySheet } from "@/components/entries/entry-sheet";
import { CollectionHistory } from "@/components/representatives/collection-history";
import { RepresentativeMenu } from "@/components/representatives/representative-menu";
import { RepresentativeStatus } from "@/components/representatives/representative-status";
import { Button, QueryState, Screen } from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import type { RepCollections } from "@/lib/db/reports";
import { listTotals } from "@/lib/ledger";
import { useRepCollections } from "@/lib/queries/reports";
import { useDefaultCurrency } from "@/lib/queries/shop";
import type { ScreenProps } from "@/navigation/route";

export function RepresentativeScreen({ route }: ScreenProps<"Representative">): ReactElement {
  const { t } = useTranslation("representatives");
  const query = useRepCollections({ repId: route.params.repId });
  if (query.data) return <RepresentativeDetail representative={query.data} />;
  return (
    <Screen title={t("assign.field")}>
      <QueryState
        query={query}
        empty={{ icon: "person-off", tone: "neutral", title: t("missing.title") }}
      >
        {() => null}
      </QueryState>
    </Screen>
  );
}

function RepresentativeDetail({
  representative,
}: {
  representative: RepCollections;
}): ReactElement {
  const { t } = useTranslation("representatives");
  const { formatPhone } = useFormat();
  const defaultCurrency = useDefaultCurrency();
  const [isReceiving, setIsReceiving] = useState(false);
  const { id, name, phone, isRemoved } = representative;
  const heldCash = listTotals(representative.cashOnHand).find(({ amount }) => amount.gt(0));
  return (
    <Screen
      title={name}
      subtitle={formatPhone(phone)}
      scroll={false}
      actions={<RepresentativeMenu representative={representative} />}
      footer={
        (!isRemoved || heldCash) && (
          <Button
            size="lg"
            variant={heldCash ? "primary" : "soft"}
            icon="handshake"
            label={t("receiveCash")}
            onPress={() => setIsReceiving(true)}
          />
        )
      }
    >
      <CollectionHistory
        repId={id}
        header={<RepresentativeStatus representative={representative} />}
      />
      {isReceiving && (
        <EntrySheet
          kind="handover"
          repId={id}
          subtitle={name}
          currency={heldCash?.currency ?? defaultCurrency}
          amount={heldCash?.amount}
          onClose={() => setIsReceiving(false)}
        />
      )}
    </Screen>
  );
}
