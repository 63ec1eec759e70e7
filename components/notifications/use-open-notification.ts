import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";

import type { Notification } from "@/lib/api/generated";
import { useMarkNotificationsRead } from "@/lib/queries/notifications";

/** Returns a function that marks a notification as read and opens what it is about. */
export function useOpenNotification(): (notification: Notification) => void {
  const navigation = useNavigation();
  const markRead = useMarkNotificationsRead();
  return useCallback(
    ({ id, content: { type, parameters } }) => {
      markRead([id]).catch((error: unknown) => console.error("markRead threw", error));
      switch (type) {
        case "payment_recorded":
        case "discount_recorded":
        case "payment_voided":
          return navigation.navigate("Receipt", { receiptId: parameters.receiptId });
        case "clearance_issued":
          return navigation.navigate("Clearance", { invoiceId: parameters.invoiceId });
        case "news_published":
          return navigation.navigate("NewsItem", { newsId: parameters.newsId });
        case "payment_rejected":
          return navigation.navigate("Sync");
        case "reminder": {
          const [first, ...others] = parameters.items;
          if (!first || others.some(({ targetId }) => targetId !== first.targetId))
            return navigation.navigate("CustomerHome");
          return first.targetType === "invoice"
            ? navigation.navigate("Invoice", { invoiceId: first.targetId })
            : navigation.navigate("Debt", { debtId: first.targetId });
        }
      }
    },
    [markRead, navigation],
  );
}
