import { useIsMutating, useMutation, type UseQueryResult } from "@tanstack/react-query";
import { useRef, useState } from "react";

import { useAccount } from "@/hooks/use-account";
import { useFormat } from "@/hooks/use-format";
import { useWriteFeedback } from "@/hooks/use-write-feedback";
import type { ApiError } from "@/lib/api/api-error";
import type { ChatMessage, ChatThread } from "@/lib/api/generated";
import { requestAnswer } from "@/lib/chat/conversation";
import { useChatMessages, useSaveQuestion } from "@/lib/queries/chat";

const PAGE_LENGTH = 60;

export interface Conversation {
  messages: UseQueryResult<ChatMessage[]>;
  /** Absent when the first message is shown. */
  showEarlier?: () => void;
  isAnswering: boolean;
  /** The last message is a question, and no request for it is under way. */
  needsRetry: boolean;
  /** Why the last request of this screen failed. */
  error?: ApiError;
  /** Resolves to whether the question was saved, without waiting for the answer. */
  askQuestion(text: string): Promise<boolean>;
  retryQuestion(): void;
}

export function useConversation(thread: ChatThread): Conversation {
  const runtime = useAccount();
  const { language } = useFormat();
  const reportWrite = useWriteFeedback();
  const [limit, setLimit] = useState(PAGE_LENGTH);
  const messages = useChatMessages(thread, limit);
  const saveQuestion = useMutation({ mutationFn: useSaveQuestion() });
  // A second tap can arrive before the pending state has rendered.
  const isSaving = useRef(false);
  const mutationKey = ["chatAnswer", thread];
  const answer = useMutation({
    mutationKey,
    mutationFn: () => requestAnswer(runtime, { thread, language }),
  });
  // A request outlives its screen, so this also counts one from an earlier visit.
  const isRequesting = useIsMutating({ mutationKey }) > 0 || answer.isPending;

  const lastMessage = messages.data?.at(-1);
  const isAnswerLoading =
    answer.data?.ok === true && answer.data.value.questionId === lastMessage?.id;
  const isAnswering = saveQuestion.isPending || isRequesting || isAnswerLoading;

  async function askQuestion(text: string): Promise<boolean> {
    if (isSaving.current || isAnswering) return false;
    isSaving.current = true;
    const isSaved = await reportWrite(saveQuestion.mutateAsync({ thread, text }));
    isSaving.current = false;
    if (isSaved) answer.mutate();
    return isSaved;
  }

  return {
    messages,
    showEarlier: messages.data?.length === limit ? () => setLimit(limit + PAGE_LENGTH) : undefined,
    isAnswering,
    needsRetry: lastMessage?.role === "user" && !isAnswering,
    error: answer.data?.ok === false ? answer.data.error : undefined,
    askQuestion,
    retryQuestion: () => answer.mutate(),
  };
}
