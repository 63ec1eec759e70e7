import Decimal from "decimal.js";
import { useTranslation } from "react-i18next";

import { useFormat } from "@/hooks/use-format";
import type { Currency } from "@/lib/api/generated";
import type { InboxItem } from "@/lib/db/notifications";

export interface NotificationText {
  title: string;
  body: string;
}

/** Returns a function that words a notification from its type and parameters. */
export function useNotificationText(): (item: InboxItem) => NotificationText {
  const { t } = useTranslation("notifications");
  const { formatDate, formatPrivateMoney, joinParts } = useFormat();
  const formatAmount = (amount: string, currency: Currency): string =>
    formatPrivateMoney(new Decimal(amount), currency);

  function buildBody({ content: { type, parameters }, subject }: InboxItem): string {
    switch (type) {
      case "payment_recorded":
      case "discount_recorded":
      case "payment_voided":
        return t(`bodies.${type}`, {
          amount: formatAmount(parameters.amount, parameters.currency),
          remaining: formatAmount(parameters.remainingAmount, parameters.currency),
        });
      case "clearance_issued":
        return t(`bodies.${type}`, { number: parameters.number });
      case "reminder":
        return parameters.items
          .map(({ amount, currency, dueDate, isOverdue }) =>
            t(isOverdue ? "bodies.overdue" : "bodies.upcoming", {
              amount: formatAmount(amount, currency),
              date: formatDate(dueDate),
            }),
          )
          .join("\n");
      case "news_published":
        return subject ?? "";
      case "payment_rejected":
        return t(`bodies.${type}`, {
          amount: formatAmount(parameters.amount, parameters.currency),
        });
    }
  }

  return (item) => {
    const { type } = item.content;
    const title = joinParts(t(`titles.${type}`), type !== "news_published" && item.subject);
    return { title, body: buildBody(item) };
  };
}
