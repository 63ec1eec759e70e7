import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ReminderTemplateSheet } from "@/components/collections/reminder-template-sheet";
import { ListGroup, ListRow, Section, useCurrencyOptions } from "@/components/ui";
import { useAccount } from "@/hooks/use-account";
import { useWriteFeedback } from "@/hooks/use-write-feedback";
import type { ShopChanges } from "@/lib/db/shop";
import { useShop, useUpdateShop } from "@/lib/queries/shop";

import { OptionRow } from "./option-row";
import { ReminderDaysSheet } from "./reminder-days-sheet";

export function ShopGroup(): ReactNode {
  const { t } = useTranslation(["settings", "toCollect"]);
  const navigation = useNavigation();
  const { role } = useAccount().account;
  const shop = useShop().data;
  const updateShop = useUpdateShop();
  const reportWrite = useWriteFeedback();
  const currencyOptions = useCurrencyOptions();
  const [openSheet, setOpenSheet] = useState<"days" | "template" | null>(null);
  if (role !== "merchant" || !shop) return null;

  const closeSheet = (): void => setOpenSheet(null);
  const saveChanges = (changes: ShopChanges): void =>
    void reportWrite(updateShop(changes), t("saved"));
  const timeZoneOptions = Object.entries(t("timeZones", { returnObjects: true })).map(
    ([value, label]) => ({ value, label }),
  );
  const { reminderDays } = shop;

  return (
    <Section title={t("shop.group")}>
      <ListGroup>
        <ListRow
          icon="storefront"
          title={t("shop.title")}
          subtitle={t("shop.rowHint")}
          chevron
          onPress={() => navigation.navigate("ShopDetails")}
        />
        <OptionRow
          icon="payments"
          iconTone="success"
          label={t("defaultCurrency")}
          options={currencyOptions}
          value={shop.defaultCurrency}
          onChange={(defaultCurrency) => saveChanges({ defaultCurrency })}
        />
        <OptionRow
          icon="public"
          iconTone="accent"
          label={t("timeZone")}
          options={timeZoneOptions}
          value={shop.timeZone}
          onChange={(timeZone) => saveChanges({ timeZone })}
        />
        <ListRow
          icon="notifications-active"
          iconTone="warning"
          title={t("reminders.title")}
          subtitle={
            reminderDays === 0
              ? t("reminders.onDueDate")
              : t("reminders.daysBefore", { count: reminderDays })
          }
          chevron
          onPress={() => setOpenSheet("days")}
        />
        <ListRow
          icon="chat"
          iconTone="success"
          title={t("toCollect:reminder.title")}
          subtitle={t("reminders.templateHint")}
          chevron
          onPress={() => setOpenSheet("template")}
        />
      </ListGroup>
      {openSheet === "days" && <ReminderDaysSheet dayCount={reminderDays} onClose={closeSheet} />}
      {openSheet === "template" && <ReminderTemplateSheet shop={shop} onClose={closeSheet} />}
    </Section>
  );
}
