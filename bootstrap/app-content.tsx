import { useNavigationContainerRef, type InitialState } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AccountProvider } from "@/components/accounts/account-provider";
import { FullScreenNotice } from "@/components/full-screen-notice";
import { TapNavigator, usePendingTap } from "@/components/notifications/notification-taps";
import { useAccounts } from "@/hooks/use-accounts";
import { AccountNavigation } from "@/navigation/account-navigation";
import type { RouteParamList } from "@/navigation/route";
import { ROUTES } from "@/navigation/routes";
import { SignInNavigation } from "@/navigation/sign-in-navigation";
import { selectActiveRuntime } from "@/store/accounts";

import type { Startup } from "./use-startup";

const HOME_STATE: InitialState = { routes: [{ name: "Tabs" }] };

interface AppContentProps {
  startup: Startup;
  hasCrashed: boolean;
  signInAccessory?: ReactNode;
}

/** Chooses between a start-up notice, signing in, and the active account's screens. */
export function AppContent({
  startup,
  hasCrashed,
  signInAccessory,
}: AppContentProps): ReactElement {
  const { t } = useTranslation(["shell", "common"]);
  const runtime = useAccounts(selectActiveRuntime);
  const signInPurpose = useAccounts((state) => state.signInPurpose);
  const hasSwitchedAccount = useAccounts((state) => state.hasSwitchedAccount);
  const navigationRef = useNavigationContainerRef<RouteParamList>();
  const pendingTap = usePendingTap();

  if (startup.phase === "open_elsewhere") {
    return (
      <FullScreenNotice
        icon="tab"
        title={t("openElsewhere.title")}
        message={t("openElsewhere.message")}
        action={{ label: t("openElsewhere.action"), icon: "login", onPress: startup.restart }}
      />
    );
  }
  if (startup.phase === "failed") {
    return (
      <FullScreenNotice
        icon="error-outline"
        tone="danger"
        title={t("startFailure.title")}
        message={t("startFailure.message")}
        action={{ label: t("common:actions.retry"), icon: "refresh", onPress: startup.restart }}
      />
    );
  }
  if (!runtime || signInPurpose) return <SignInNavigation accessory={signInAccessory} />;
  return (
    <AccountProvider runtime={runtime}>
      <AccountNavigation
        allRoutes={ROUTES}
        navigationRef={navigationRef}
        initialState={hasSwitchedAccount || hasCrashed ? HOME_STATE : undefined}
      >
        <TapNavigator {...pendingTap} />
      </AccountNavigation>
    </AccountProvider>
  );
}
