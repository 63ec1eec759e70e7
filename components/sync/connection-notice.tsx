import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui";
import { useIsConnected, useSyncValue } from "@/hooks/use-sync-status";
import { setPreferences } from "@/store/preferences";

import { ExpiredSessionNotice } from "./sync-notices";

export function useCanReachServer(): boolean {
  const isTokenExpired = useSyncValue((status) => status.isTokenExpired);
  return useIsConnected() && !isTokenExpired;
}

/** Says why `useCanReachServer` is false, and shows nothing while it is true. */
export function ConnectionNotice({ message }: { message: string }): ReactElement {
  const { t } = useTranslation("settings");
  const isConnected = useIsConnected();
  const isOnline = useSyncValue((status) => status.isOnline);
  if (isConnected) return <ExpiredSessionNotice />;
  const goOnline = {
    label: t("needsConnection.action"),
    onPress: () => setPreferences({ isOnline: true }),
  };
  return (
    <Banner
      tone="warning"
      icon="cloud-off"
      title={t("needsConnection.title")}
      message={message}
      action={isOnline ? undefined : goOnline}
    />
  );
}
