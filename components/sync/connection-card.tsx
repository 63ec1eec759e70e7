import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, Card, ListGroup, ListRow, ProgressBar, Switch, Text } from "@/components/ui";
import { useSyncNow, useSyncStatus } from "@/hooks/use-sync-status";
import { setPreferences } from "@/store/preferences";

import { CONNECTION_STYLES, getConnectionState } from "./connection-state";
import { ExpiredSessionNotice } from "./sync-notices";

export function ConnectionCard(): ReactElement {
  const { t } = useTranslation("sync");
  const status = useSyncStatus();
  const syncNow = useSyncNow();
  const state = getConnectionState(status);
  const { icon, tone } = CONNECTION_STYLES[state];
  return (
    <>
      <ListGroup>
        <ListRow
          icon={icon}
          iconTone={tone}
          title={t(`states.${state}`)}
          subtitle={
            status.waitingCount > 0
              ? t("waitingCount", { count: status.waitingCount })
              : t("nothingWaiting")
          }
          action={
            <Switch
              label={t("onlineSwitch")}
              value={status.isOnline}
              onChange={(isOnline) => void setPreferences({ isOnline })}
            />
          }
        />
        {state !== "online" && state !== "expired" && (
          <Text variant="caption" tone="muted" className="px-3.5 py-3">
            {t(`stateMessages.${state}`)}
          </Text>
        )}
      </ListGroup>
      <ExpiredSessionNotice />
      {state === "unreachable" && (
        <Button variant="soft" icon="sync" label={t("syncNow")} onPress={syncNow} />
      )}
      {status.downloadProgress !== null && (
        <Card>
          <Text variant="label">{t("downloading")}</Text>
          <ProgressBar tone="primary" label={t("downloading")} progress={status.downloadProgress} />
        </Card>
      )}
    </>
  );
}
