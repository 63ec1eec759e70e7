import type { UseQueryResult } from "@tanstack/react-query";

import {
  countUnreadNotifications,
  type InboxItem,
  type InboxOptions,
  listNotifications,
  markNotificationsRead,
} from "@/lib/db/notifications";

import { LIST_QUERY_OPTIONS, useLedgerQuery } from "./use-ledger-query";
import { type LedgerWrite, useLedgerWrite } from "./use-ledger-write";

export function useNotifications(options: InboxOptions = {}): UseQueryResult<InboxItem[]> {
  return useLedgerQuery(
    ["notifications", options],
    (ledger) => listNotifications(ledger, options),
    LIST_QUERY_OPTIONS,
  );
}

export function useUnreadCount(): UseQueryResult<number> {
  return useLedgerQuery(["unreadCount"], countUnreadNotifications);
}

export function useMarkNotificationsRead(): LedgerWrite<string[] | "all"> {
  return useLedgerWrite(markNotificationsRead);
}
