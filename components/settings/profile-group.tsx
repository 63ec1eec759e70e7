import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AccountRow } from "@/components/accounts/account-row";
import { AccountSwitcher } from "@/components/accounts/account-switcher";
import { Button, ListGroup } from "@/components/ui";

export function ProfileGroup(): ReactElement {
  const { t } = useTranslation("settings");
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);
  return (
    <>
      <ListGroup className="py-1">
        <AccountRow
          action={
            <Button
              variant="soft"
              size="sm"
              icon="swap-horiz"
              label={t("switchAccount")}
              onPress={() => setIsSwitcherOpen(true)}
            />
          }
        />
      </ListGroup>
      {isSwitcherOpen && <AccountSwitcher onClose={() => setIsSwitcherOpen(false)} />}
    </>
  );
}
