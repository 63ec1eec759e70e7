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
  { name: "Assistant", component: AssistantScreen, path: "assistant", roles: ["merchant"] },
  {
    name: "Accountant",
    component: AccountantScreen,
    path: "treasury/accountant",
    roles: ["merchant"],
  },
];
