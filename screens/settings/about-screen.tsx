import Constants from "expo-constants";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Banner, Card, IconTile, Screen, Text } from "@/components/ui";
import { useAccount } from "@/hooks/use-account";

const TOPICS = [
  { name: "stored", icon: "inventory-2" },
  { name: "protection", icon: "lock" },
  { name: "access", icon: "visibility" },
  { name: "ai", icon: "auto-awesome" },
  { name: "control", icon: "verified-user" },
] as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation("privacy");
  const isMerchant = useAccount().account.role === "merchant";
  const version = Constants.expoConfig?.version;
  return (
    <Screen title={t("about.title")} subtitle={version && t("about.version", { version })}>
      <Banner icon="menu-book" title={t("about.purpose.title")} message={t("about.purpose.text")} />
      {TOPICS.filter(({ name }) => isMerchant || name !== "ai").map(({ name, icon }) => (
        <Card key={name} className="flex-row gap-3">
          <IconTile icon={icon} />
          <View className="flex-1 gap-1">
            <Text role="heading" aria-level={2} variant="strong">
              {t(`about.${name}.title`)}
            </Text>
            <Text tone="muted">{t(`about.${name}.text`)}</Text>
          </View>
        </Card>
      ))}
    </Screen>
  );
}
