import type { ReactElement } from "react";

import { ChatView } from "@/components/chat/chat-view";
import { THREADS } from "@/components/chat/threads";
import type { ScreenProps } from "@/navigation/route";

export function AccountantScreen({ route, navigation }: ScreenProps<"Accountant">): ReactElement {
  return (
    <ChatView
      thread="accountant"
      suggestion={THREADS.accountant.suggestions.find((name) => name === route.params?.suggestion)}
      onSuggestionAsked={() => navigation.setParams({ suggestion: undefined })}
    />
  );
}
