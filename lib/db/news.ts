import { MAX_LONG_TEXT_LENGTH } from "@/constants/limits";
import type { News, NewNews } from "@/lib/api/generated";
import {
  createFailure,
  createSuccess,
  findFieldError,
  type LedgerResult,
  validateRequiredText,
} from "@/lib/ledger";

import { toSqlList } from "./bulk";
import type { Ledger } from "./ledger";
import { buildPendingCondition } from "./outbox/outbox-filters";
import { decodeNews } from "./records/communication-codecs";
import { NO_LIMIT } from "./select";
import { writeAsMerchant } from "./write-rules";

/** `customerIds` is ignored for the audience `all`. */
export type NewsInput = Omit<NewNews, "id">;

/** A customer's copy has no `audience` and no `customerIds`. */
export interface NewsSummary extends News {
  /** True until the server has accepted it. */
  isPending: boolean;
}

export interface NewsDetail extends NewsSummary {
  /** The selected customers that still exist, by name. */
  recipientNames: string[];
}

/** Newest first. */
export async function listNews(
  ledger: Ledger,
  { id, limit = NO_LIMIT }: { id?: string; limit?: number } = {},
): Promise<NewsSummary[]> {
  const query = ledger.db
    .selectFrom("news")
    .selectAll()
    .select(buildPendingCondition("news.create", "id").as("is_pending"))
    .orderBy("created_at", "desc")
    .limit(limit);
  const rows = await (id === undefined ? query : query.where("id", "=", id)).execute();
  return rows.map((row) => ({ ...decodeNews(row), isPending: row.is_pending === 1 }));
}

export async function getNews(ledger: Ledger, id: string): Promise<NewsDetail | null> {
  const [news] = await listNews(ledger, { id });
  if (!news) return null;
  const recipients = await ledger.db
    .selectFrom("customers")
    .select("name")
    .where("id", "in", toSqlList(news.customerIds ?? []))
    .orderBy("sort_name")
    .execute();
  return { ...news, recipientNames: recipients.map(({ name }) => name) };
}

export function createNews(
  ledger: Ledger,
  { title, body, audience, ...input }: NewsInput,
): Promise<LedgerResult<{ id: string }>> {
  return writeAsMerchant(ledger, async (writer) => {
    const customerIds = audience === "all" ? [] : [...new Set(input.customerIds)];
    const error = findFieldError({
      title: validateRequiredText(title),
      body: validateRequiredText(body, MAX_LONG_TEXT_LENGTH),
      customerIds:
        audience === "selected" && customerIds.length === 0 ? { code: "required" } : undefined,
    });
    if (error) return createFailure(error);
    const id = writer.createId();
    const payload = { id, title: title.trim(), body: body.trim(), audience, customerIds };
    await writer.enqueue({ type: "news.create", payload });
    return createSuccess({ id });
  });
}
