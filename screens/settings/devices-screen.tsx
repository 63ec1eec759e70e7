import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ServerQueryState } from "@/components/settings/server-query-state";
import { useLastSyncText } from "@/components/sync/use-last-sync-text";
import {
  Badge,
  IconButton,
  ListGroup,
  ListRow,
  Screen,
  showToast,
  useConfirm,
} from "@/components/ui";
import { useAccount } from "@/hooks/use-account";
import { useApiErrorMessage } from "@/hooks/use-api-request";
import { useFormat } from "@/hooks/use-format";
import { useServerQuery } from "@/hooks/use-server-query";
import type { DeviceSession } from "@/lib/api/generated";
import { useRepresentatives } from "@/lib/queries/representatives";

function DeviceRow({
  session,
  onSignedOut,
}: {
  session: DeviceSession;
  onSignedOut: () => unknown;
}): ReactElement {
  const { t } = useTranslation(["settings", "accounts"]);
  const { joinParts } = useFormat();
  const { api } = useAccount();
  const confirm = useConfirm();
  const getLastSyncText = useLastSyncText();
  const getErrorMessage = useApiErrorMessage();
  const representative = useRepresentatives().data?.find(({ id }) => id === session.repId);
  const { deviceName, deviceCode, isCurrent } = session;

  async function revokeSession(): Promise<void> {
    const isConfirmed = await confirm({
      tone: "danger",
      icon: "phonelink-erase",
      title: t("devices.confirmTitle", { deviceName }),
      message: t("devices.confirmMessage"),
      confirmLabel: t("accounts:signOut.action"),
    });
    if (!isConfirmed) return;
    const result = await api.revokeSession(session.id);
    if (!result.ok) return showToast(getErrorMessage(result.error), { tone: "danger" });
    showToast(t("devices.signedOut", { deviceName }));
    onSignedOut();
  }

  const user = representative?.name ?? t(`accounts:roles.${session.role}`);
  return (
    <ListRow
      icon="smartphone"
      iconTone={isCurrent ? "primary" : "neutral"}
      title={deviceName}
      subtitle={`${joinParts(user, deviceCode && t("devices.code", { code: deviceCode }))}\n${getLastSyncText(session.lastSyncAt)}`}
      action={
        !isCurrent && (
          <IconButton
            icon="logout"
            tone="danger"
            label={t("devices.signOutLabel", { deviceName })}
            onPress={() => void revokeSession()}
          />
        )
      }
    >
      {isCurrent && (
        <Badge
          tone="primary"
          icon="check"
          label={t("devices.current")}
          className="-mt-1 ms-12 self-start"
        />
      )}
    </ListRow>
  );
}

export function DevicesScreen(): ReactElement {
  const { t } = useTranslation("settings");
  const query = useServerQuery("sessions", (api) => api.listSessions());
  return (
    <Screen title={t("devices.title")} subtitle={t("devices.subtitle")}>
      <ServerQueryState query={query}>
        {(sessions) => (
          <ListGroup>
            {[...sessions]
              .sort((left, right) => Number(right.isCurrent) - Number(left.isCurrent))
              .map((session) => (
                <DeviceRow key={session.id} session={session} onSignedOut={query.refetch} />
              ))}
          </ListGroup>
        )}
      </ServerQueryState>
    </Screen>
  );
}
