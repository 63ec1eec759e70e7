import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DeleteAccountSheet } from "@/components/settings/delete-account-sheet";
import { ConnectionNotice, useCanReachServer } from "@/components/sync/connection-notice";
import { Button, ListGroup, ListRow, Screen, Section, type IconName } from "@/components/ui";
import type { Tone } from "@/constants/theme";
import { useAccount } from "@/hooks/use-account";
import { useAccountNames } from "@/hooks/use-account-names";
import type { Role } from "@/lib/api/generated";
import type { privacy } from "@/locales/en/privacy";
import type { ScreenProps } from "@/navigation/route";

interface Consequence {
  name: keyof typeof privacy.deletion.consequences;
  icon: IconName;
  tone: Tone;
}

const DEVICES: Consequence = { name: "devices", icon: "phonelink-erase", tone: "danger" };
const ACCESS: Consequence = { name: "access", icon: "person-off", tone: "danger" };
const CONSEQUENCES: Record<Role, Consequence[]> = {
  merchant: [
    { name: "shop", icon: "delete-forever", tone: "danger" },
    { name: "people", icon: "group-off", tone: "danger" },
    DEVICES,
  ],
  rep: [ACCESS, DEVICES, { name: "collectionsStay", icon: "storefront", tone: "neutral" }],
  customer: [ACCESS, DEVICES, { name: "debtsStay", icon: "storefront", tone: "neutral" }],
};

export function DeleteAccountScreen({ navigation }: ScreenProps<"DeleteAccount">): ReactElement {
  const { t } = useTranslation("privacy");
  const { role } = useAccount().account;
  const { shopName } = useAccountNames();
  const canReachServer = useCanReachServer();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Screen
      title={t("deletion.title")}
      subtitle={shopName}
      footer={
        <>
          <Button
            size="lg"
            icon="file-download"
            label={t("deletion.exportFirst")}
            onPress={() => navigation.navigate("Export")}
          />
          <Button
            variant="dangerSoft"
            label={t("deletion.action")}
            disabled={!canReachServer}
            onPress={() => setIsConfirming(true)}
          />
        </>
      }
    >
      <ConnectionNotice message={t("deletion.offline")} />
      <Section title={t("deletion.whatHappens")}>
        <ListGroup>
          {CONSEQUENCES[role].map(({ name, icon, tone }) => (
            <ListRow
              key={name}
              icon={icon}
              iconTone={tone}
              title={t(`deletion.consequences.${name}.title`)}
              subtitle={t(`deletion.consequences.${name}.text`)}
            />
          ))}
        </ListGroup>
      </Section>
      {isConfirming && <DeleteAccountSheet onClose={() => setIsConfirming(false)} />}
    </Screen>
  );
}
