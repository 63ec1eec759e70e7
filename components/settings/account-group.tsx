import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getConnectionState } from "@/components/sync/connection-state";
import { ListGroup, ListRow, Section } from "@/components/ui";
import { useAccount } from "@/hooks/use-account";
import { useSyncValue } from "@/hooks/use-sync-status";

export function AccountGroup(): ReactElement {
  const { t } = useTranslation(["settings", "sync"]);
  const navigation = useNavigation();
  const isMerchant = useAccount().account.role === "merchant";
  const connectionState = useSyncValue(getConnectionState);
  return (
    <Section title={t("account")}>
      <ListGroup>
        <ListRow
          icon="sync"
          iconTone="success"
          title={t("sync:title")}
          value={t(`sync:states.${connectionState}`)}
          chevron
          onPress={() => navigation.navigate("Sync")}
        />
        {isMerchant && (
          <ListRow
            icon="contact-phone"
            iconTone="accent"
            title={t("identities.title")}
            subtitle={t("identities.rowHint")}
            chevron
            onPress={() => navigation.navigate("Identities")}
          />
        )}
        {isMerchant && (
          <ListRow
            icon="devices"
            iconTone="accent"
            title={t("devices.title")}
            subtitle={t("devices.rowHint")}
            chevron
            onPress={() => navigation.navigate("Devices")}
          />
        )}
      </ListGroup>
    </Section>
  );
}
