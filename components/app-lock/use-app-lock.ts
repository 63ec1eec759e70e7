import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { AppState, type AppStateStatus } from "react-native";

import type { AppLock } from "@/lib/services/app-services";
import { type AppLockDelay, usePreferences } from "@/store/preferences";

const DELAYS_MS: Record<AppLockDelay, number> = {
  immediately: 0,
  oneMinute: 60_000,
  fiveMinutes: 300_000,
};

interface AppLockState {
  isLocked: boolean;
  /** Also true while the app is out of the foreground, where the system takes its picture. */
  isCovered: boolean;
  requestUnlock(): Promise<void>;
}

/** Must mount after the preferences have loaded, since they decide whether a launch is locked. */
export function useAppLock(appLock: AppLock): AppLockState {
  const { t } = useTranslation("privacy");
  const isEnabled = usePreferences((preferences) => preferences.isAppLockEnabled);
  const delay = usePreferences((preferences) => preferences.appLockDelay);
  const [isLocked, setIsLocked] = useState(isEnabled);
  const [isForeground, setIsForeground] = useState(true);
  const backgroundTime = useRef<number>(null);
  const isAuthenticating = useRef(false);

  /** Removing a device's passcode takes that passcode, and must not lock the owner out for good. */
  async function verifyOwner(): Promise<boolean> {
    return !(await appLock.isAvailable()) || appLock.authenticate(t("lock.prompt"));
  }

  function requestUnlock(): Promise<void> {
    if (isAuthenticating.current) return Promise.resolve();
    isAuthenticating.current = true;
    return verifyOwner()
      .then((isOwner) => setIsLocked(!isOwner))
      .catch((error: unknown) => console.error("appLock threw", error))
      .finally(() => (isAuthenticating.current = false));
  }

  const handleAppStateChange = useEffectEvent((appState: AppStateStatus) => {
    setIsForeground(appState === "active");
    // Android's passcode prompt is another activity, which sends the app to the background.
    if (appState === "background" && isEnabled && !isAuthenticating.current)
      backgroundTime.current = Date.now();
    if (appState !== "active" || backgroundTime.current === null) return;
    const elapsedMs = Date.now() - backgroundTime.current;
    backgroundTime.current = null;
    // A negative time means that the clock was set back.
    if (isLocked || elapsedMs < 0 || elapsedMs >= DELAYS_MS[delay]) {
      setIsLocked(true);
      void requestUnlock();
    }
  });
  const handleLaunch = useEffectEvent(() => isLocked && void requestUnlock());

  useEffect(() => {
    handleLaunch();
    const subscription = AppState.addEventListener("change", (appState) =>
      handleAppStateChange(appState),
    );
    return () => subscription.remove();
  }, []);

  return { isLocked, isCovered: isLocked || (isEnabled && !isForeground), requestUnlock };
}
