import type { UseQueryResult } from "@tanstack/react-query";

import {
  createNews,
  getNews,
  listNews,
  type NewsDetail,
  type NewsInput,
  type NewsSummary,
} from "@/lib/db/news";

import { LIST_QUERY_OPTIONS, useLedgerQuery } from "./use-ledger-query";
import { type LedgerWrite, useLedgerWrite } from "./use-ledger-write";

export function useNewsList(options: { limit?: number } = {}): UseQueryResult<NewsSummary[]> {
  return useLedgerQuery(
    ["newsList", options],
    (ledger) => listNews(ledger, options),
    LIST_QUERY_OPTIONS,
  );
}

export function useNews(id: string): UseQueryResult<NewsDetail | null> {
  return useLedgerQuery(["news", id], (ledger) => getNews(ledger, id));
}

export function useCreateNews(): LedgerWrite<NewsInput, { id: string }> {
  return useLedgerWrite(createNews);
}
