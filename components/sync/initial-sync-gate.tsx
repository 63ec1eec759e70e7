import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AccountSwitcher } from "@/components/accounts/account-switcher";
import { SignOutDialog } from "@/components/accounts/sign-out-dialog";
import { Button, Columns, EmptyState, ProgressBar, Screen } from "@/components/ui";
import { useAccount } from "@/hooks/use-account";
import { useAccounts } from "@/hooks/use-accounts";
import { useSyncNow, useSyncStatus, useSyncValue } from "@/hooks/use-sync-status";
import { setPreferences } from "@/store/preferences";

import { CONNECTION_STYLES, getConnectionState } from "./connection-state";

const MINIMUM_SHOWN_PROGRESS = 0.04;

function InitialSyncScreen(): ReactElement {
  const { t } = useTranslation(["sync", "accounts", "common"]);
  const { shopName } = useAccount().account;
  const status = useSyncStatus();
  const syncNow = useSyncNow();
  const setSignInPurpose = useAccounts((state) => state.setSignInPurpose);
  const [dialog, setDialog] = useState<"accounts" | "signOut">();
  const state = getConnectionState(status);
  const retryAction = {
    label: t("common:actions.retry"),
    icon: "refresh",
    onPress: syncNow,
  } as const;
  const actions = {
    offline: {
      label: t("goOnline"),
      icon: "cloud-sync",
      onPress: () => setPreferences({ isOnline: true }),
    },
    expired: { label: t("signInAgain"), icon: "login", onPress: () => setSignInPurpose("renew") },
    noNetwork: retryAction,
    unreachable: retryAction,
  } as const;

  return (
    <Screen leading="none" title={shopName} testID="initial-sync">
      <View className="grow justify-center">
        <View>
          {state === "online" ? (
            <EmptyState
              icon="cloud-download"
              title={t("initial.title")}
              message={t("initial.message")}
            />
          ) : (
            <EmptyState
              {...CONNECTION_STYLES[state]}
              title={t("initial.stalledTitle")}
              message={t("initial.stalledMessage")}
              action={actions[state]}
            />
          )}
        </View>
        {state === "online" && (
          <View className="-mt-6 px-8">
            <ProgressBar
              tone="primary"
              label={t("initial.title")}
              progress={Math.max(status.downloadProgress ?? 0, MINIMUM_SHOWN_PROGRESS)}
            />
          </View>
        )}
      </View>
      <Columns>
        <Button
          variant="link"
          label={t("accounts:switcher.title")}
          onPress={() => setDialog("accounts")}
        />
        <Button
          variant="link"
          label={t("accounts:signOut.action")}
          onPress={() => setDialog("signOut")}
        />
      </Columns>
      {dialog === "accounts" && <AccountSwitcher onClose={() => setDialog(undefined)} />}
      {dialog === "signOut" && <SignOutDialog onClose={() => setDialog(undefined)} />}
    </Screen>
  );
}

/** Totals over a partly downloaded ledger would be wrong, so no screen opens before it is whole. */
export function InitialSyncGate({ children }: { children: ReactNode }): ReactNode {
  return useSyncValue((status) => status.isInitialSyncComplete) ? children : <InitialSyncScreen />;
}
