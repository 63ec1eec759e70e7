import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, { type CSSAnimationProperties, useReducedMotion } from "react-native-reanimated";

import { Paragraph } from "@/components/paragraph";
import { IconTile } from "@/components/ui";
import { HIDDEN_AMOUNT } from "@/hooks/use-format";
import { useAppearance } from "@/hooks/use-theme";
import type { ChatMessage, ChatThread } from "@/lib/api/generated";
import { PHONE_PLACEHOLDER } from "@/lib/chat/phone-removal";

import { THREADS } from "./threads";

const NUMBER_PATTERN = /\p{Nd}+(?:[.,٫٬]\p{Nd}+)*/gu;
const DOT_DELAYS_MS = [0, 160, 320];
const DOT_ANIMATION: CSSAnimationProperties = {
  animationName: { from: { opacity: 0.25 }, to: { opacity: 1 } },
  animationDuration: 480,
  animationDirection: "alternate",
  animationIterationCount: "infinite",
};

function AnswerFrame({
  thread,
  children,
}: {
  thread: ChatThread;
  children: ReactNode;
}): ReactElement {
  const { icon, tone } = THREADS[thread];
  return (
    <View className="flex-row items-start gap-2 pe-4">
      <IconTile icon={icon} tone={tone} />
      <View className="shrink rounded-2xl border border-border bg-card px-3.5 py-2.5">
        {children}
      </View>
    </View>
  );
}

export function MessageBubble({ message }: { message: ChatMessage }): ReactElement {
  const { t } = useTranslation("chat");
  const { areAmountsHidden } = useAppearance();
  // Free text does not say which of its numbers are amounts, so all of them are masked.
  const text = areAmountsHidden
    ? message.text.replace(NUMBER_PATTERN, HIDDEN_AMOUNT)
    : message.text;
  const content = (
    <Paragraph selectable tone={message.role === "user" ? "inverse" : "foreground"}>
      {text.replaceAll(PHONE_PLACEHOLDER, t("removedPhone"))}
    </Paragraph>
  );
  if (message.role === "ai") return <AnswerFrame thread={message.thread}>{content}</AnswerFrame>;
  return (
    <View className="max-w-[85%] self-end rounded-2xl bg-primary-solid px-3.5 py-2.5">
      {content}
    </View>
  );
}

export function TypingBubble({ thread }: { thread: ChatThread }): ReactElement {
  const { t } = useTranslation("chat");
  const isMotionReduced = useReducedMotion();
  return (
    <AnswerFrame thread={thread}>
      <View
        accessible
        role="progressbar"
        aria-label={t("typing")}
        className="h-5 flex-row items-center gap-1.5"
      >
        {DOT_DELAYS_MS.map((animationDelay) => (
          <Animated.View
            key={animationDelay}
            style={!isMotionReduced && { ...DOT_ANIMATION, animationDelay }}
          >
            <View className="h-2 w-2 rounded-full bg-muted" />
          </Animated.View>
        ))}
      </View>
    </AnswerFrame>
  );
}
