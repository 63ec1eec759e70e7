import { AccountantScreen } from "@/screens/chat/accountant-screen";
import { AssistantScreen } from "@/screens/chat/assistant-screen";

import type { AnyRoute } from "../route";

declare module "../route" {
  interface RouteParams {
    Assistant: undefined;
    Accountant: { suggestion?: string } | undefined;
  }
}

export const chatRoutes: AnyRoute[] = [
  {
    name: "Assistant",
    getComponent: () => AssistantScreen,
    path: "assistant",
    roles: ["merchant"],
  },
  {
    name: "Accountant",
    getComponent: () => AccountantScreen,
    path: "treasury/accountant",
    roles: ["merchant"],
  },
];
