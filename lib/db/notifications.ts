import { sql } from "kysely";

import type { Notification, NotificationContent } from "@/lib/api/generated";
import { createSuccess, type LedgerResult } from "@/lib/ledger";

import type { Ledger } from "./ledger";
import { decodeNotification } from "./records/communication-codecs";
import { NO_LIMIT } from "./select";
import { writeLedger } from "./write-ledger";

export interface InboxItem extends Notification {
  /** The title of the news, or the item of the one invoice, that the notification is about. */
  subject?: string;
}

export interface InboxOptions {
  id?: string;
  limit?: number;
}

/** A newer server may send other types, which this app cannot word. */
const KNOWN_TYPES: NotificationContent["type"][] = [
  "payment_recorded",
  "discount_recorded",
  "payment_voided",
  "clearance_issued",
  "reminder",
  "news_published",
  "payment_rejected",
];

function selectNotifications(ledger: Ledger) {
  return ledger.db.selectFrom("notifications").where("type", "in", KNOWN_TYPES);
}

/** The time-ordered id of the record that caused a notification. */
const EVENT_ID = sql`coalesce(
  content ->> '$.parameters.receiptId',
  content ->> '$.parameters.newsId',
  content ->> '$.parameters.rejectedPaymentId',
  (SELECT id FROM clearances WHERE number = content ->> '$.parameters.number'))`;

const SUBJECT = sql<string | null>`coalesce(
  (SELECT title FROM news WHERE id = content ->> '$.parameters.newsId'),
  (SELECT item FROM invoices WHERE id = coalesce(
    content ->> '$.parameters.invoiceId',
    (SELECT min(target_id) FROM payments WHERE receipt_id = content ->> '$.parameters.receiptId'
      GROUP BY receipt_id HAVING count(*) = 1))))`;

/** Newest first. The notifications of one sync request share a time, and their ids are hashes. */
export async function listNotifications(
  ledger: Ledger,
  { id, limit = NO_LIMIT }: InboxOptions = {},
): Promise<InboxItem[]> {
  const query = selectNotifications(ledger)
    .selectAll()
    .select(SUBJECT.as("subject"))
    .orderBy(sql`created_at DESC, ${EVENT_ID} DESC, type = 'payment_voided' DESC`)
    .limit(limit);
  const rows = await (id === undefined ? query : query.where("id", "=", id)).execute();
  return rows.map((row) => ({ ...decodeNotification(row), subject: row.subject ?? undefined }));
}

async function listUnreadIds(ledger: Ledger): Promise<string[]> {
  const rows = await selectNotifications(ledger)
    .select("id")
    .where("read_at", "is", null)
    .execute();
  return rows.map(({ id }) => id);
}

export async function countUnreadNotifications(ledger: Ledger): Promise<number> {
  return (await listUnreadIds(ledger)).length;
}

export function markNotificationsRead(
  ledger: Ledger,
  selection: string[] | "all",
): Promise<LedgerResult<void>> {
  return writeLedger(ledger, async (writer) => {
    const unreadIds = await listUnreadIds(writer);
    const ids = unreadIds.filter((id) => selection === "all" || selection.includes(id));
    if (ids.length > 0) await writer.enqueue({ type: "notification.read", payload: { ids } });
    return createSuccess(undefined);
  });
}
