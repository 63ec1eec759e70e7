import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AccountProvider } from "@/components/accounts/account-provider";
import { showToast } from "@/components/ui";
import { useAccount } from "@/hooks/use-account";
import { useAccounts } from "@/hooks/use-accounts";
import { useFormat } from "@/hooks/use-format";
import { usePermission } from "@/hooks/use-permission";
import { useServices } from "@/hooks/use-services";
import { useSyncValue } from "@/hooks/use-sync-status";
import type { InboxItem } from "@/lib/db/notifications";
import { startPushRegistration } from "@/lib/notifications/push-registration";
import { useNotifications } from "@/lib/queries/notifications";

import { useNotificationText } from "./use-notification-text";

/** Returns whether the server has the device's push token. */
function usePushRegistration(): boolean {
  const channelName = useTranslation("notifications").t("channelName");
  const { language } = useFormat();
  const { api, engine } = useAccount();
  const registrar = useServices().pushRegistrar;
  const [isRegistered, setIsRegistered] = useState(false);
  useEffect(() => {
    if (!registrar) return;
    const onRegistered = (): void => setIsRegistered(true);
    return startPushRegistration({ api, engine, registrar, language, channelName, onRegistered });
  }, [api, engine, registrar, language, channelName]);
  return isRegistered;
}

/** Announces the newest notification that a sync brings, unless a push does so. */
function AccountNotifications(): null {
  const { account } = useAccount();
  const { notifications } = useServices();
  const isActive = useAccounts((state) => state.activeAccountId === account.id);
  const isPushRegistered = usePushRegistration();
  const buildText = useNotificationText();
  const items = useNotifications({ limit: 1 }).data;
  const newestId = useRef<string>(undefined);

  const announceNotification = useEffectEvent((item: InboxItem): void => {
    const { title, body } = buildText(item);
    if (!notifications) {
      if (isActive) showToast(title, { message: body });
    } else if (!isPushRegistered) {
      const data = { accountId: account.id, notificationId: item.id };
      void notifications
        .show({ title, body, data })
        .catch((error: unknown) => console.error("notifications.show failed", error));
    }
  });

  useEffect(() => {
    if (!items) return;
    const [item] = items;
    const previousId = newestId.current;
    newestId.current = item?.id ?? "";
    if (previousId !== undefined && item && item.id !== previousId && !item.readAt) {
      announceNotification(item);
    }
  }, [items]);
  return null;
}

function AccountNotificationsGate(): ReactElement | null {
  const hasInbox = usePermission("viewInbox");
  const isInitialSyncComplete = useSyncValue((status) => status.isInitialSyncComplete);
  return hasInbox && isInitialSyncComplete ? <AccountNotifications /> : null;
}

/** Delivers the notifications of every signed-in account, the inactive one included. */
export function NotificationDelivery(): ReactElement[] {
  return useAccounts((state) => state.runtimes).map((runtime) => (
    <AccountProvider key={runtime.account.id} runtime={runtime}>
      <AccountNotificationsGate />
    </AccountProvider>
  ));
}
