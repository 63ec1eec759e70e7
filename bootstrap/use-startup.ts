import { useCallback, useEffect, useState } from "react";
import { AppState } from "react-native";

import { applyLanguage } from "@/lib/i18n";
import type { AppServices } from "@/lib/services/app-services";
import type { AccountsStore } from "@/store/accounts";
import { resolveLanguage } from "@/store/language";
import { loadPreferences, usePreferences } from "@/store/preferences";
import { loadPrinterSettings } from "@/store/printer";

export type StartupPhase = "starting" | "ready" | "open_elsewhere" | "failed";

async function startApp(services: AppServices, store: AccountsStore): Promise<StartupPhase> {
  try {
    await Promise.all([loadPreferences(), loadPrinterSettings()]);
    const { language, isOnline } = usePreferences.getState();
    await applyLanguage(resolveLanguage(language));
    if (services.instanceLock && !(await services.instanceLock.acquire())) return "open_elsewhere";
    store.getState().setOnline(isOnline);
    await store.getState().openAccounts();
    return "ready";
  } catch (error) {
    console.error("Start-up failed", error);
    return "failed";
  }
}

/** Passes the toggle, the network's state and returns to the foreground on to every sync engine. */
function subscribeSyncTriggers(services: AppServices, store: AccountsStore): () => void {
  const { setOnline, setNetworkReachable } = store.getState();
  const unsubscribeNetwork = services.network.subscribe(setNetworkReachable);
  const unsubscribePreferences = usePreferences.subscribe((preferences, previous) => {
    if (preferences.isOnline !== previous.isOnline) setOnline(preferences.isOnline);
  });
  const appStateSubscription = AppState.addEventListener("change", (appState) => {
    if (appState === "active")
      store.getState().runtimes.forEach(({ engine }) => void engine.syncNow());
  });
  return () => {
    unsubscribeNetwork();
    unsubscribePreferences();
    appStateSubscription.remove();
  };
}

export interface Startup {
  phase: StartupPhase;
  /** Starts again, taking the databases over from another browser tab if one has them. */
  restart(): Promise<void>;
}

export function useStartup(services: AppServices, store: AccountsStore): Startup {
  const [phase, setPhase] = useState<StartupPhase>("starting");

  useEffect(() => {
    const unsubscribeTriggers = subscribeSyncTriggers(services, store);
    const unsubscribeLoss = services.instanceLock?.subscribeToLoss(() => {
      setPhase("open_elsewhere");
      void store.getState().closeAccounts();
    });
    void startApp(services, store).then(setPhase);
    return () => {
      unsubscribeTriggers();
      unsubscribeLoss?.();
      void store.getState().closeAccounts();
    };
  }, [services, store]);

  const restart = useCallback(async () => {
    await services.instanceLock?.takeOver();
    setPhase(await startApp(services, store));
  }, [services, store]);

  return { phase, restart };
}
