import { MAX_LONG_TEXT_LENGTH } from "@/constants/limits";
import type { ChatMessage, ChatThread, NewChatMessage } from "@/lib/api/generated";
import {
  createFailure,
  createSuccess,
  type LedgerResult,
  validateRequiredText,
} from "@/lib/ledger";

import type { Ledger } from "./ledger";
import { decodeChatMessage } from "./records/communication-codecs";
import { writeAsMerchant } from "./write-rules";

/** The latest `limit` messages, oldest first. */
export async function listChatMessages(
  ledger: Ledger,
  { thread, limit }: { thread: ChatThread; limit: number },
): Promise<ChatMessage[]> {
  const rows = await ledger.db
    .selectFrom("chat_messages")
    .selectAll()
    .where("thread", "=", thread)
    .orderBy("created_at", "desc")
    .orderBy("id", "desc")
    .limit(limit)
    .execute();
  return rows.reverse().map(decodeChatMessage);
}

export function createChatMessage(
  ledger: Ledger,
  { thread, role, text }: Omit<NewChatMessage, "id">,
): Promise<LedgerResult<{ id: string }>> {
  return writeAsMerchant(ledger, async (writer) => {
    const error = validateRequiredText(text, MAX_LONG_TEXT_LENGTH);
    if (error) return createFailure(error);
    const payload = { id: writer.createId(), thread, role, text: text.trim() };
    await writer.enqueue({ type: "chat_message.create", payload });
    return createSuccess({ id: payload.id });
  });
}

export function clearChatThread(ledger: Ledger, thread: ChatThread): Promise<LedgerResult<void>> {
  return writeAsMerchant(ledger, async (writer) =>
    createSuccess(await writer.enqueue({ type: "chat_thread.clear", payload: { thread } })),
  );
}
