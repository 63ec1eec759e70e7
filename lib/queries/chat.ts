import type { UseQueryResult } from "@tanstack/react-query";

import type { ChatMessage, ChatThread } from "@/lib/api/generated";
import { saveQuestion } from "@/lib/chat/conversation";
import { clearChatThread, listChatMessages } from "@/lib/db/chat-messages";

import { LIST_QUERY_OPTIONS, useLedgerQuery } from "./use-ledger-query";
import { type LedgerWrite, useLedgerWrite } from "./use-ledger-write";

export function useChatMessages(thread: ChatThread, limit: number): UseQueryResult<ChatMessage[]> {
  return useLedgerQuery(
    ["chatMessages", thread, limit],
    (ledger) => listChatMessages(ledger, { thread, limit }),
    LIST_QUERY_OPTIONS,
  );
}

export function useSaveQuestion(): LedgerWrite<
  { thread: ChatThread; text: string },
  { id: string }
> {
  return useLedgerWrite(saveQuestion);
}

export function useClearChatThread(): LedgerWrite<ChatThread> {
  return useLedgerWrite(clearChatThread);
}
