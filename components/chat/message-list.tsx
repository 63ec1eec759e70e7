import { Fragment, useRef, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { Button, Text } from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import type { ChatMessage } from "@/lib/api/generated";
import { getDateAtOffset } from "@/lib/ledger";
import { useLedger, useToday } from "@/lib/queries";

import { MessageBubble } from "./message-bubble";

interface MessageListProps {
  messages: ChatMessage[];
  onShowEarlier?: () => void;
  /** What follows the last message. */
  children: ReactNode;
}

/** Keeps its end in view, except while the user reads earlier pages. */
export function MessageList({ messages, onShowEarlier, children }: MessageListProps): ReactElement {
  const { t } = useTranslation(["chat", "common"]);
  const { formatDate } = useFormat();
  const today = useToday();
  const offsetMinutes = useLedger().getDeviceState().utc_offset_minutes;
  const scrollView = useRef<ScrollView>(null);
  const lastIdAtPaging = useRef<string>(undefined);
  const lastId = messages.at(-1)?.id;
  const datedMessages = messages.map((message) => ({
    message,
    date: getDateAtOffset(Date.parse(message.createdAt), offsetMinutes),
  }));

  function revealEnd(): void {
    if (lastIdAtPaging.current !== lastId) scrollView.current?.scrollToEnd({ animated: false });
  }

  function showEarlier(): void {
    lastIdAtPaging.current = lastId;
    onShowEarlier?.();
  }

  return (
    <ScrollView
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={revealEnd}
      onLayout={revealEnd}
    >
      <View role="log" aria-live="polite" className="gap-3 px-4 pb-4 pt-1">
        {onShowEarlier && (
          <Button variant="link" size="sm" label={t("showEarlier")} onPress={showEarlier} />
        )}
        {datedMessages.map(({ message, date }, index) => (
          <Fragment key={message.id}>
            {date !== datedMessages[index - 1]?.date && (
              <Text variant="small" tone="muted" align="center">
                {date === today ? t("common:today") : formatDate(date)}
              </Text>
            )}
            <MessageBubble message={message} />
          </Fragment>
        ))}
        {children}
      </View>
    </ScrollView>
  );
}
