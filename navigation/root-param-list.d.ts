import type { RouteParams } from "./route";

// Types `useNavigation()` and `<Link>` everywhere.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RouteParams {}
  }
}
