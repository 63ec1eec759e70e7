import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { NotificationRow } from "@/components/notifications/notification-row";
import { useOpenNotification } from "@/components/notifications/use-open-notification";
import { IconButton, ListScreen } from "@/components/ui";
import { usePageLimit } from "@/hooks/use-page-limit";
import { useSyncNow } from "@/hooks/use-sync-status";
import { useWriteFeedback } from "@/hooks/use-write-feedback";
import { useLedger } from "@/lib/queries";
import {
  useMarkNotificationsRead,
  useNotifications,
  useUnreadCount,
} from "@/lib/queries/notifications";
import type { ScreenProps } from "@/navigation/route";

/** A push can arrive before its record, so the tapped notification opens when a sync brings it. */
function useTappedNotification({ navigation, route }: ScreenProps<"Inbox">): void {
  const id = route.params?.notificationId;
  const openNotification = useOpenNotification();
  const notification = useNotifications({ id: id ?? "" }).data?.find((item) => item.id === id);
  useEffect(() => {
    if (!notification) return;
    navigation.setParams({ notificationId: undefined });
    if (navigation.isFocused()) openNotification(notification);
  }, [navigation, notification, openNotification]);
}

export function InboxScreen(props: ScreenProps<"Inbox">): ReactElement {
  const { t } = useTranslation("notifications");
  const isMerchant = useLedger().account.role === "merchant";
  const syncNow = useSyncNow();
  const openNotification = useOpenNotification();
  const reportWrite = useWriteFeedback();
  const markRead = useMarkNotificationsRead();
  const { limit, loadMore } = usePageLimit("notifications");
  const query = useNotifications({ limit });
  const unreadCount = useUnreadCount().data ?? 0;
  useTappedNotification(props);

  return (
    <ListScreen
      title={t("title")}
      subtitle={unreadCount > 0 ? t("unreadCount", { count: unreadCount }) : undefined}
      actions={
        unreadCount > 0 && (
          <IconButton
            icon="done-all"
            label={t("markAllRead")}
            onPress={() => void reportWrite(markRead("all"))}
          />
        )
      }
      query={query}
      getKey={(item) => item.id}
      renderItem={(item) => <NotificationRow item={item} onPress={() => openNotification(item)} />}
      empty={{
        icon: "notifications-none",
        title: t("empty.title"),
        message: t(isMerchant ? "empty.merchantMessage" : "empty.customerMessage"),
      }}
      onRefresh={syncNow}
      onEndReached={() => loadMore(query.data?.length)}
    />
  );
}
