import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui";
import { useAccounts } from "@/hooks/use-accounts";
import { useSyncValue } from "@/hooks/use-sync-status";
import { useSyncReview } from "@/lib/queries/sync";

export function ExpiredSessionNotice(): ReactElement | null {
  const { t } = useTranslation("sync");
  const setSignInPurpose = useAccounts((state) => state.setSignInPurpose);
  const isTokenExpired = useSyncValue((status) => status.isTokenExpired);
  if (!isTokenExpired) return null;
  return (
    <Banner
      tone="warning"
      icon="lock-clock"
      message={t("stateMessages.expired")}
      action={{ label: t("signInAgain"), onPress: () => setSignInPurpose("renew") }}
    />
  );
}

/** For each role's home: what sync cannot finish without the user. Usually it shows nothing. */
export function SyncNotices(): ReactElement {
  const { t } = useTranslation("sync");
  const navigation = useNavigation();
  const itemCount = useSyncReview().data?.itemCount ?? 0;
  return (
    <>
      <ExpiredSessionNotice />
      {itemCount > 0 && (
        <Banner
          tone="danger"
          icon="report"
          message={t("reviewNotice", { count: itemCount })}
          action={{ label: t("reviewAction"), onPress: () => navigation.navigate("Sync") }}
        />
      )}
    </>
  );
}
