import type { ReactElement } from "react";

import { ChatView } from "@/components/chat/chat-view";

export function AssistantScreen(): ReactElement {
  return <ChatView thread="assistant" />;
}
