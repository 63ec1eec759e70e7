import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { RepresentativeFormSheet } from "@/components/representatives/representative-form-sheet";
import { Avatar, Badge, CardRow, HeroCard, ListScreen, MoneyTotals, Text } from "@/components/ui";
import { useSyncNow } from "@/hooks/use-sync-status";
import type { RepCollections } from "@/lib/db/reports";
import { addTotals } from "@/lib/ledger";
import { useAllRepCollections } from "@/lib/queries/reports";
import { useAssignedCustomerCounts } from "@/lib/queries/representatives";
import { useShop } from "@/lib/queries/shop";
import type { ScreenProps } from "@/navigation/route";

export function RepresentativesScreen({
  navigation,
}: ScreenProps<"Representatives">): ReactElement {
  const { t } = useTranslation("representatives");
  const syncNow = useSyncNow();
  const emptyCurrency = useShop().data?.defaultCurrency;
  const { data, isError, refetch } = useAllRepCollections();
  const customerCounts = useAssignedCustomerCounts().data;
  const [isAdding, setIsAdding] = useState(false);
  const representatives = data && [
    ...data.filter(({ isRemoved }) => !isRemoved),
    ...data.filter(({ isRemoved }) => isRemoved),
  ];
  const hasRepresentatives = data !== undefined && data.length > 0;
  const addAction = { label: t("add"), onPress: () => setIsAdding(true) };
  const openRepresentative = (repId: string): void =>
    navigation.navigate("Representative", { repId });

  function renderRepresentative(representative: RepCollections): ReactElement {
    const { id, name, isRemoved, signedInAt } = representative;
    return (
      <CardRow
        title={name}
        leading={<Avatar name={name} />}
        subtitle={
          isRemoved ? (
            <Badge icon="person-off" label={t("removed")} />
          ) : (
            <>
              <Text variant="caption" tone="muted" className="me-1">
                {customerCounts && t("customerCount", { count: customerCounts[id] ?? 0 })}
              </Text>
              {signedInAt === undefined && (
                <Badge icon="schedule" tone="warning" label={t("notSignedIn")} />
              )}
            </>
          )
        }
        value={
          <MoneyTotals
            totals={representative.cashOnHand}
            emptyCurrency={emptyCurrency}
            align="end"
          />
        }
        onPress={() => openRepresentative(id)}
      />
    );
  }

  return (
    <ListScreen
      title={t("title")}
      subtitle={t("subtitle")}
      header={
        hasRepresentatives && (
          <HeroCard label={t("totalCash")}>
            <MoneyTotals
              totals={addTotals(...data.map(({ cashOnHand }) => cashOnHand))}
              emptyCurrency={emptyCurrency}
              size="xl"
              tone="inverse"
              layout="row"
            />
          </HeroCard>
        )
      }
      query={{ data: representatives, isError, refetch }}
      getKey={(representative) => representative.id}
      renderItem={renderRepresentative}
      empty={{
        icon: "badge",
        title: t("empty.title"),
        message: t("empty.message"),
        action: addAction,
      }}
      fab={hasRepresentatives && addAction}
      onRefresh={syncNow}
    >
      {isAdding && (
        <RepresentativeFormSheet onSaved={openRepresentative} onClose={() => setIsAdding(false)} />
      )}
    </ListScreen>
  );
}
