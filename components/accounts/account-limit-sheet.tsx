import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Icon, ListGroup, Sheet, Text } from "@/components/ui";
import { useAccounts } from "@/hooks/use-accounts";
import type { AccountRuntime } from "@/store/account-runtime";

import { AccountProvider } from "./account-provider";
import { AccountRow } from "./account-row";
import { SignOutDialog } from "./sign-out-dialog";

interface AccountLimitSheetProps {
  onSignedOut: () => void;
  onClose: () => void;
}

/** Asks which of the two accounts makes room for a third. */
export function AccountLimitSheet({ onSignedOut, onClose }: AccountLimitSheetProps): ReactElement {
  const { t } = useTranslation("accounts");
  const runtimes = useAccounts((state) => state.runtimes);
  const [chosenRuntime, setChosenRuntime] = useState<AccountRuntime>();

  if (chosenRuntime) {
    return (
      <AccountProvider runtime={chosenRuntime}>
        <SignOutDialog onSignedOut={onSignedOut} onClose={() => setChosenRuntime(undefined)} />
      </AccountProvider>
    );
  }
  return (
    <Sheet title={t("switcher.limitTitle")} onClose={onClose}>
      <Text tone="muted">{t("switcher.limitMessage")}</Text>
      <ListGroup>
        {runtimes.map((runtime) => (
          <AccountProvider key={runtime.account.id} runtime={runtime}>
            <AccountRow
              isActive={false}
              value={<Icon name="logout" tone="danger" />}
              onPress={() => setChosenRuntime(runtime)}
            />
          </AccountProvider>
        ))}
      </ListGroup>
    </Sheet>
  );
}
