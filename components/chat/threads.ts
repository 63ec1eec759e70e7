import type { IconName } from "@/components/ui";
import type { Tone } from "@/constants/theme";
import type { ChatThread } from "@/lib/api/generated";
import type { chat } from "@/locales/en/chat";

export type Suggestion = keyof typeof chat.suggestions;

export const THREADS: Record<
  ChatThread,
  { icon: IconName; tone: Tone; suggestions: Suggestion[] }
> = {
  assistant: {
    icon: "auto-awesome",
    tone: "accent",
    suggestions: ["thisMonth", "overdue", "correctPayment", "oldContracts"],
  },
  accountant: {
    icon: "insights",
    tone: "accent",
    suggestions: ["freeCapital", "profit", "comingMonths", "risks"],
  },
};
