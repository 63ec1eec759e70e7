import { useEffect, useEffectEvent, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { HideAmountsButton } from "@/components/home/header-buttons";
import { ConnectionNotice, useCanReachServer } from "@/components/sync/connection-notice";
import {
  Chip,
  ChipRow,
  EmptyState,
  IconButton,
  QueryState,
  Screen,
  Text,
  useConfirm,
} from "@/components/ui";
import { useWriteFeedback } from "@/hooks/use-write-feedback";
import type { ChatThread } from "@/lib/api/generated";
import { useClearChatThread } from "@/lib/queries/chat";

import { Composer } from "./composer";
import { TypingBubble } from "./message-bubble";
import { MessageList } from "./message-list";
import { SuggestionList } from "./suggestion-list";
import { THREADS, type Suggestion } from "./threads";
import { UnansweredNotice } from "./unanswered-notice";
import { useConversation } from "./use-conversation";

function ClearButton({
  thread,
  disabled,
}: {
  thread: ChatThread;
  disabled: boolean;
}): ReactElement {
  const { t } = useTranslation("chat");
  const confirm = useConfirm();
  const reportWrite = useWriteFeedback();
  const clearThread = useClearChatThread();

  async function confirmClear(): Promise<void> {
    const isConfirmed = await confirm({
      tone: "danger",
      icon: "delete-sweep",
      title: t("clear.title"),
      message: t("clear.message"),
      confirmLabel: t("clear.confirm"),
    });
    if (isConfirmed) await reportWrite(clearThread(thread), t("clear.done"));
  }

  return (
    <IconButton
      icon="delete-outline"
      label={t("clear.action")}
      disabled={disabled}
      onPress={() => void confirmClear()}
    />
  );
}

interface ChatViewProps {
  thread: ChatThread;
  /** Asked at once. The caller removes it in `onSuggestionAsked`, so that a reload does not repeat it. */
  suggestion?: Suggestion;
  onSuggestionAsked?: () => void;
}

export function ChatView({ thread, suggestion, onSuggestionAsked }: ChatViewProps): ReactElement {
  const { t } = useTranslation("chat");
  const conversation = useConversation(thread);
  const canReachServer = useCanReachServer();
  const { isAnswering, needsRetry, askQuestion } = conversation;
  const { icon, tone, suggestions } = THREADS[thread];
  const canAsk = canReachServer && !isAnswering;
  const hasMessages = Boolean(conversation.messages.data?.length);
  const askSuggestion = (name: Suggestion): void => void askQuestion(t(`suggestions.${name}`));

  const askInitialSuggestion = useEffectEvent((name: Suggestion) => {
    onSuggestionAsked?.();
    if (canAsk) askSuggestion(name);
  });
  useEffect(() => {
    if (suggestion) askInitialSuggestion(suggestion);
  }, [suggestion]);

  const introduction = (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow justify-center gap-3 px-4 pb-4"
    >
      <EmptyState
        compact
        icon={icon}
        tone={tone}
        title={t(`${thread}.emptyTitle`)}
        message={t(`${thread}.emptyMessage`)}
      />
      <SuggestionList suggestions={suggestions} disabled={!canAsk} onSelect={askSuggestion} />
      <Text variant="small" tone="muted" align="center" className="px-2 pt-1">
        {t("privacy")}
      </Text>
    </ScrollView>
  );

  return (
    <Screen
      scroll={false}
      title={t(`${thread}.title`)}
      subtitle={t("subtitle")}
      actions={
        hasMessages && (
          <>
            <HideAmountsButton />
            <ClearButton thread={thread} disabled={isAnswering} />
          </>
        )
      }
      footer={
        <>
          <ConnectionNotice message={t("offlineMessage")} />
          {hasMessages && canAsk && (
            <ChipRow>
              {suggestions.map((name) => (
                <Chip
                  key={name}
                  label={t(`suggestions.${name}`)}
                  onPress={() => askSuggestion(name)}
                />
              ))}
            </ChipRow>
          )}
          <Composer disabled={!canAsk} onSend={askQuestion} />
        </>
      }
    >
      <View className={conversation.messages.data ? "flex-1" : "px-4"}>
        <QueryState query={conversation.messages}>
          {(messages) =>
            hasMessages ? (
              <MessageList messages={messages} onShowEarlier={conversation.showEarlier}>
                {isAnswering && <TypingBubble thread={thread} />}
                {needsRetry && (
                  <UnansweredNotice
                    error={conversation.error}
                    onRetry={canReachServer ? conversation.retryQuestion : undefined}
                  />
                )}
              </MessageList>
            ) : (
              introduction
            )
          }
        </QueryState>
      </View>
    </Screen>
  );
}
