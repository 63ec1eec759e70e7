import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getConnectionState } from "@/components/sync/connection-state";
import { Banner, ConfirmDialog, showToast } from "@/components/ui";
import { useAccount } from "@/hooks/use-account";
import { useAccountNames } from "@/hooks/use-account-names";
import { useAccounts } from "@/hooks/use-accounts";
import { useSyncValue } from "@/hooks/use-sync-status";
import { useUnsyncedCounts } from "@/lib/queries/sync";
import { setPreferences } from "@/store/preferences";

interface SignOutDialogProps {
  onSignedOut?: () => void;
  onClose: () => void;
}

/** Signs out the account of the nearest `AccountProvider`, after saying what would be lost. */
export function SignOutDialog({ onSignedOut, onClose }: SignOutDialogProps): ReactElement | null {
  const { t } = useTranslation(["accounts", "sync"]);
  const { account, engine } = useAccount();
  const { shopName } = useAccountNames();
  const { signOut, switchAccount, setSignInPurpose } = useAccounts((state) => state);
  const connectionState = useSyncValue(getConnectionState);
  const counts = useUnsyncedCounts().data;
  if (!counts) return null;

  async function syncNow(): Promise<void> {
    await setPreferences({ isOnline: true });
    await engine.syncNow();
  }

  async function renewSession(): Promise<void> {
    await switchAccount(account.id);
    setSignInPurpose("renew");
    onClose();
  }

  async function signOutAccount(): Promise<void> {
    try {
      await signOut(account.id);
      onSignedOut?.();
    } catch (error) {
      console.error("signOut threw", error);
      showToast(t("errors.unexpected"), { tone: "danger" });
    }
  }

  // The cash is in the representative's hand, and the outbox holds the only record of it.
  if (account.role === "rep" && counts.paymentCount > 0) {
    const isExpired = connectionState === "expired";
    return (
      <ConfirmDialog
        tone="warning"
        icon="cloud-upload"
        title={t("signOut.blockedTitle")}
        message={t("signOut.blockedMessage", { count: counts.paymentCount })}
        confirmLabel={t(isExpired ? "sync:signInAgain" : "signOut.syncNow")}
        onConfirm={isExpired ? renewSession : syncNow}
        onCancel={onClose}
      >
        {connectionState !== "online" && (
          <Banner tone="warning" message={t(`sync:stateMessages.${connectionState}`)} />
        )}
      </ConfirmDialog>
    );
  }
  const unsyncedCount = counts.waitingCount + counts.failedCount + counts.uploadCount;
  return (
    <ConfirmDialog
      tone={unsyncedCount > 0 ? "danger" : "primary"}
      icon="logout"
      title={t("signOut.title", { shopName })}
      message={
        unsyncedCount > 0
          ? t("signOut.unsyncedMessage", { count: unsyncedCount })
          : t("signOut.message")
      }
      confirmLabel={t(unsyncedCount > 0 ? "signOut.unsyncedAction" : "signOut.action")}
      onConfirm={signOutAccount}
      onCancel={onClose}
    />
  );
}
