import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PaymentSheet } from "@/components/payments/payment-sheet";
import { EmptyState, ListGroup, Section } from "@/components/ui";
import type { CollectionItem, ToCollect } from "@/lib/db/to-collect";
import type { Currency } from "@/lib/ledger";

import { CollectionRow } from "./collection-row";

interface ToCollectSectionProps {
  toCollect: ToCollect;
  /** The currency filter that `toCollect` was read with. */
  currency?: Currency;
}

/** The head of the To collect list, for a home screen. */
export function ToCollectSection({ toCollect, currency }: ToCollectSectionProps): ReactElement {
  const { t } = useTranslation(["toCollect", "home"]);
  const navigation = useNavigation();
  const [collectedItem, setCollectedItem] = useState<CollectionItem | null>(null);
  const { items, count } = toCollect;
  const action =
    count > 0
      ? {
          label: t("home:seeAll", { total: count }),
          onPress: () => navigation.navigate("ToCollect", { currency }),
        }
      : {
          label: t("empty.action"),
          onPress: () => navigation.navigate("ToCollect", { currency, period: "week" }),
        };
  return (
    <Section title={t("title")} action={action}>
      <ListGroup>
        {items.map((item) => (
          <CollectionRow key={item.key} item={item} onCollect={setCollectedItem} />
        ))}
        {count === 0 && (
          <EmptyState
            compact
            icon="task-alt"
            tone="success"
            title={t("empty.title")}
            message={t("empty.message")}
          />
        )}
      </ListGroup>
      {collectedItem && (
        <PaymentSheet
          target={collectedItem.target}
          amount={collectedItem.amount}
          onClose={() => setCollectedItem(null)}
        />
      )}
    </Section>
  );
}
