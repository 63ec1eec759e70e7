import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Badge, Icon, ListGroup, ListRow, Sheet } from "@/components/ui";
import { useAccount } from "@/hooks/use-account";
import { useAccounts } from "@/hooks/use-accounts";
import { useSyncValue } from "@/hooks/use-sync-status";
import { useSyncReview } from "@/lib/queries/sync";
import { hasRoomForAccount } from "@/store/accounts";

import { AccountLimitSheet } from "./account-limit-sheet";
import { AccountProvider } from "./account-provider";
import { AccountRow } from "./account-row";

function SwitcherRow({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation("sync");
  const accountId = useAccount().account.id;
  const isActive = useAccounts((state) => state.activeAccountId === accountId);
  const switchAccount = useAccounts((state) => state.switchAccount);
  const isTokenExpired = useSyncValue((status) => status.isTokenExpired);
  const needsReview = (useSyncReview().data?.itemCount ?? 0) > 0;
  const notice = isTokenExpired ? t("states.expired") : needsReview && t("reviewAction");
  return (
    <AccountRow
      isActive={isActive}
      selected={isActive}
      value={
        isActive ? (
          <Icon name="check-circle" tone="primary" size={24} />
        ) : (
          notice && <Badge tone="danger" icon="report" label={notice} />
        )
      }
      onPress={() => (isActive ? onClose() : void switchAccount(accountId))}
    />
  );
}

export function AccountSwitcher({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation("accounts");
  const runtimes = useAccounts((state) => state.runtimes);
  const setSignInPurpose = useAccounts((state) => state.setSignInPurpose);
  const [isLimitShown, setIsLimitShown] = useState(false);
  const startSignIn = (): void => setSignInPurpose("add");

  if (isLimitShown) return <AccountLimitSheet onSignedOut={startSignIn} onClose={onClose} />;
  return (
    <Sheet title={t("switcher.title")} subtitle={t("switcher.subtitle")} onClose={onClose}>
      <ListGroup>
        {runtimes.map((runtime) => (
          <AccountProvider key={runtime.account.id} runtime={runtime}>
            <SwitcherRow onClose={onClose} />
          </AccountProvider>
        ))}
      </ListGroup>
      <ListGroup>
        <ListRow
          icon="person-add"
          title={t("switcher.add")}
          chevron
          onPress={() => (hasRoomForAccount(runtimes) ? startSignIn() : setIsLimitShown(true))}
        />
      </ListGroup>
    </Sheet>
  );
}
