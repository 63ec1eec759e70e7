import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Avatar, Badge, Button, ListRow, Money, Text } from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import { useAppearance } from "@/hooks/use-theme";
import type { CollectionItem } from "@/lib/db/to-collect";
import { useToday } from "@/lib/queries";

function PromiseBadge({ date }: { date: string }): ReactElement {
  const { t } = useTranslation("toCollect");
  const { formatDate } = useFormat();
  const today = useToday();
  const state = date === today ? "today" : date < today ? "missed" : "future";
  const tone = ({ today: "accent", missed: "danger", future: "neutral" } as const)[state];
  return (
    <Badge
      icon="handshake"
      tone={tone}
      label={t(`promise.${state}`, { date: formatDate(date, "dayMonth") })}
    />
  );
}

interface CollectionRowProps {
  item: CollectionItem;
  onCollect: (item: CollectionItem) => void;
}

export function CollectionRow({ item, onCollect }: CollectionRowProps): ReactElement {
  const { t } = useTranslation(["toCollect", "common"]);
  const { formatDate } = useFormat();
  const navigation = useNavigation();
  const { fontScale, fittingFontScale } = useAppearance();
  const showsAvatar = fontScale <= fittingFontScale;
  const isDueToday = item.dueDate === useToday();
  const { customerId, name, dueDate, daysOverdue } = item;
  const tone = daysOverdue > 0 ? "danger" : isDueToday ? "warning" : "muted";

  function getDueText(): string | undefined {
    if (daysOverdue > 0) return t("common:daysLate", { count: daysOverdue });
    if (isDueToday) return t("dueToday");
    return dueDate && t("dueOn", { date: formatDate(dueDate, "dayMonth") });
  }

  return (
    <ListRow
      title={name}
      leading={showsAvatar ? <Avatar name={name} /> : undefined}
      subtitle={
        <>
          <Text variant="caption" tone={tone} className="max-w-full">
            <Money amount={item.amount} currency={item.currency} size="sm" tone={tone} />
            {dueDate !== undefined && ` · ${getDueText()}`}
          </Text>
          {item.promiseDate !== undefined && <PromiseBadge date={item.promiseDate} />}
        </>
      }
      onPress={customerId ? () => navigation.navigate("Customer", { customerId }) : undefined}
      action={
        <Button
          variant="soft"
          size="sm"
          label={t("collect")}
          accessibilityLabel={t("collectFrom", { name })}
          onPress={() => onCollect(item)}
        />
      }
    />
  );
}
