import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Chip, showToast } from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import { useSyncValue } from "@/hooks/use-sync-status";
import { setPreferences } from "@/store/preferences";

import { CONNECTION_STYLES, getConnectionState } from "./connection-state";

/** Shows the connection and the number of waiting changes. A tap switches online and offline. */
export function SyncPill(): ReactElement {
  const { t } = useTranslation("sync");
  const { joinParts } = useFormat();
  const state = useSyncValue(getConnectionState);
  const waitingCount = useSyncValue((status) => status.waitingCount);
  const isOnline = state !== "offline";
  const { icon, tone } = CONNECTION_STYLES[state];
  const label = joinParts(t(`states.${state}`), waitingCount > 0 && waitingCount);

  function toggleOnline(): void {
    void setPreferences({ isOnline: !isOnline });
    if (isOnline)
      showToast(t("wentOffline"), { message: t("wentOfflineMessage"), tone: "warning" });
  }

  return (
    <Chip
      label={label}
      icon={state === "online" && waitingCount > 0 ? "cloud-upload" : icon}
      iconTone={tone}
      accessibilityLabel={`${label}. ${t(isOnline ? "goOffline" : "goOnline")}`}
      onPress={toggleOnline}
    />
  );
}
