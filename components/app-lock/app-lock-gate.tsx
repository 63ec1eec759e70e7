import { useEffect, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, Keyboard, StyleSheet, View } from "react-native";

import { FullScreenNotice } from "@/components/full-screen-notice";
import { useServices } from "@/hooks/use-services";
import type { AppLock } from "@/lib/services/app-services";
import { setScreenCovered } from "@/store/screen-cover";

import { useAppLock } from "./use-app-lock";

function LockScreen({ onUnlock }: { onUnlock: () => Promise<void> }): ReactElement {
  const { t } = useTranslation("privacy");
  // Neither the keyboard nor Android's back button may reach the screens underneath.
  useEffect(() => {
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, []);
  return (
    <FullScreenNotice
      icon="lock"
      title={t("lock.locked")}
      message={t("lock.lockedMessage")}
      action={{ label: t("lock.unlock"), icon: "fingerprint", onPress: onUnlock }}
    />
  );
}

function LockableContent({
  appLock,
  children,
}: {
  appLock: AppLock;
  children: ReactNode;
}): ReactElement {
  const { isLocked, isCovered, requestUnlock } = useAppLock(appLock);
  useEffect(() => setScreenCovered(isCovered), [isCovered]);
  return (
    <>
      {/* The screens stay mounted, so that a half-filled form survives the lock. */}
      <View collapsable={false} aria-hidden={isCovered} className="flex-1">
        {children}
      </View>
      {isCovered && (
        <View className="bg-background" style={StyleSheet.absoluteFill}>
          {isLocked && <LockScreen onUnlock={requestUnlock} />}
        </View>
      )}
    </>
  );
}

/** Covers `children` until the device's owner has authenticated. A computer has no lock. */
export function AppLockGate({ children }: { children: ReactNode }): ReactNode {
  const { appLock } = useServices();
  return appLock ? <LockableContent appLock={appLock}>{children}</LockableContent> : children;
}
