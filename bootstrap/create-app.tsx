import { hide as hideSplashScreen, preventAutoHideAsync } from "expo-splash-screen";
import { useEffect, type ComponentType, type ReactNode } from "react";
import { useColorScheme } from "react-native";

import { NotificationDelivery } from "@/components/notifications/notification-delivery";
import { AppLockGate } from "@/components/app-lock/app-lock-gate";
import { showToast, UiProvider } from "@/components/ui";
import { AccountsStoreContext } from "@/hooks/use-accounts";
import { useAppFonts } from "@/hooks/use-app-fonts";
import { ServicesContext } from "@/hooks/use-services";
import { i18n } from "@/lib/i18n";
import type { AppServices } from "@/lib/services/app-services";
import { createAccountsStore } from "@/store/accounts";
import { eraseChoices, usePreferences } from "@/store/preferences";

import { AppContent } from "./app-content";
import { ErrorBoundary } from "./error-boundary";
import { useStartup } from "./use-startup";

export interface AppProps {
  /** Content under the sign-in form. */
  signInAccessory?: ReactNode;
}

/** Returns the root component of an app that reaches the device only through `services`. */
export function createApp(services: AppServices): ComponentType<AppProps> {
  void preventAutoHideAsync();
  const accountsStore = createAccountsStore(services, {
    onAccountErased({ id, shopName }, reason) {
      void eraseChoices(id);
      if (reason) showToast(i18n.t(`accounts:ended.${reason}`, { shopName }), { tone: "warning" });
    },
  });

  return function App({ signInAccessory }) {
    const areFontsLoaded = useAppFonts();
    const startup = useStartup(services, accountsStore);
    const deviceColorScheme = useColorScheme() === "dark" ? "dark" : "light";
    const theme = usePreferences((preferences) => preferences.theme);
    const areAmountsHidden = usePreferences((preferences) => preferences.areAmountsHidden);
    const isLoaded = areFontsLoaded && startup.phase !== "starting";

    useEffect(() => {
      if (isLoaded) hideSplashScreen();
    }, [isLoaded]);

    if (!isLoaded) return null;
    return (
      <ServicesContext value={services}>
        <AccountsStoreContext value={accountsStore}>
          <UiProvider
            colorScheme={theme === "system" ? deviceColorScheme : theme}
            areAmountsHidden={areAmountsHidden}
          >
            <AppLockGate>
              <ErrorBoundary>
                {(hasCrashed) => (
                  <>
                    <AppContent {...{ startup, hasCrashed, signInAccessory }} />
                    <NotificationDelivery />
                  </>
                )}
              </ErrorBoundary>
            </AppLockGate>
          </UiProvider>
        </AccountsStoreContext>
      </ServicesContext>
    );
  };
}
