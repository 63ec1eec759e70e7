import type { AccountApi } from "@/lib/api/account-api";
import type { ApiError } from "@/lib/api/api-error";
import type { ChatMessage, ChatThread, ChatTurn, Language } from "@/lib/api/generated";
import { createChatMessage, listChatMessages } from "@/lib/db/chat-messages";
import type { Ledger } from "@/lib/db/ledger";
import { createFailure, createSuccess, type LedgerResult, type Result } from "@/lib/ledger";

import { removePhoneNumbers } from "./phone-removal";
import { getLedgerSummary } from "./summary";

/** The server's limit. */
const MAX_HISTORY_TURN_COUNT = 20;

/** Saved before it is sent, so that a failed request loses nothing. Saved messages sync, so it holds no phone. */
export function saveQuestion(
  ledger: Ledger,
  { thread, text }: { thread: ChatThread; text: string },
): Promise<LedgerResult<{ id: string }>> {
  return createChatMessage(ledger, { thread, role: "user", text: removePhoneNumbers(text) });
}

/** Answered questions only, because some models reject turns whose roles do not alternate. */
function buildHistory(messages: ChatMessage[]): ChatTurn[] {
  return messages
    .filter(({ role }, index) =>
      role === "user" ? messages[index + 1]?.role === "ai" : messages[index - 1]?.role === "user",
    )
    .map(({ role, text }) => ({ role, text: removePhoneNumbers(text) }));
}

/** Sends the thread's last message and saves the answer. */
export async function requestAnswer(
  { ledger, api }: { ledger: Ledger; api: Pick<AccountApi, "askChat"> },
  { thread, language }: { thread: ChatThread; language: Language },
): Promise<Result<{ questionId: string }, ApiError>> {
  const messages = await listChatMessages(ledger, { thread, limit: MAX_HISTORY_TURN_COUNT + 1 });
  const question = messages.pop();
  if (question?.role !== "user") return createFailure({ code: "not_found" });
  const response = await api.askChat(thread, {
    question: removePhoneNumbers(question.text),
    history: buildHistory(messages),
    summary: await getLedgerSummary(ledger),
    language,
  });
  if (!response.ok) return response;
  const saved = await createChatMessage(ledger, {
    thread,
    role: "ai",
    text: response.value.answer,
  });
  return saved.ok
    ? createSuccess({ questionId: question.id })
    : createFailure({ code: "chat_unavailable" });
}
