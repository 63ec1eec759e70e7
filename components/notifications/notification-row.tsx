import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Badge, CardRow, Text, type IconName } from "@/components/ui";
import type { Tone } from "@/constants/theme";
import { useFormat } from "@/hooks/use-format";
import type { NotificationContent } from "@/lib/api/generated";
import type { InboxItem } from "@/lib/db/notifications";

import { useNotificationText } from "./use-notification-text";

const TYPE_STYLES: Record<NotificationContent["type"], { icon: IconName; iconTone: Tone }> = {
  payment_recorded: { icon: "payments", iconTone: "success" },
  discount_recorded: { icon: "sell", iconTone: "success" },
  payment_voided: { icon: "block", iconTone: "neutral" },
  clearance_issued: { icon: "workspace-premium", iconTone: "success" },
  reminder: { icon: "event", iconTone: "warning" },
  news_published: { icon: "campaign", iconTone: "primary" },
  payment_rejected: { icon: "report", iconTone: "danger" },
};

interface NotificationRowProps {
  item: InboxItem;
  onPress: () => void;
}

export function NotificationRow({ item, onPress }: NotificationRowProps): ReactElement {
  const { t } = useTranslation("notifications");
  const { formatDateTime } = useFormat();
  const { title, body } = useNotificationText()(item);
  const isUnread = !item.readAt;
  return (
    <CardRow
      {...TYPE_STYLES[item.content.type]}
      title={title}
      subtitle={
        <>
          <Text variant="caption" tone={isUnread ? "foreground" : "muted"} className="w-full">
            {body}
          </Text>
          <Text variant="small" weight="regular" tone="muted" className="me-1">
            {formatDateTime(item.createdAt)}
          </Text>
          {isUnread && <Badge tone="primary" icon="fiber-manual-record" label={t("unread")} />}
        </>
      }
      onPress={onPress}
    />
  );
}
