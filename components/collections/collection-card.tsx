import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, ListGroup, type Action } from "@/components/ui";
import type { CollectionItem } from "@/lib/db/to-collect";

import { CollectionRow } from "./collection-row";
import type { ContactActions } from "./use-contact-actions";

interface CollectionCardProps {
  item: CollectionItem;
  contactActions: ContactActions;
  onCollect: (item: CollectionItem) => void;
  onAddNote: (item: CollectionItem) => void;
}

/** A row of To collect with the ways to reach the customer. */
export function CollectionCard({
  item,
  contactActions,
  onCollect,
  onAddNote,
}: CollectionCardProps): ReactElement {
  const { t } = useTranslation(["toCollect", "common"]);
  const { name, phone, dueDate } = item;
  const reminder = { name, dueDate, amounts: { [item.currency]: item.amount } };
  const actions: (Action | false)[] = [
    phone !== undefined && {
      label: t("common:actions.call"),
      icon: "call",
      onPress: () => contactActions.callPhone(phone),
    },
    {
      label: t("remind"),
      icon: "chat",
      onPress: () => contactActions.sendReminder(phone, reminder),
    },
    item.customerId !== undefined && {
      label: t("note"),
      icon: "edit-note",
      onPress: () => onAddNote(item),
    },
  ];
  return (
    <ListGroup>
      <CollectionRow item={item} onCollect={onCollect} />
      <View className="flex-row">
        {actions
          .filter((action) => action !== false)
          .map(({ label, icon, onPress }) => (
            <Button
              key={label}
              variant="link"
              size="sm"
              className="flex-1"
              icon={icon}
              label={label}
              accessibilityLabel={`${label}: ${name}`}
              onPress={onPress}
            />
          ))}
      </View>
    </ListGroup>
  );
}
