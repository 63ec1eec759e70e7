import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AccountRow } from "@/components/accounts/account-row";
import { AccountSwitcher } from "@/components/accounts/account-switcher";
import { Button, IconButton, ListGroup } from "@/components/ui";
import { useIsNarrowLayout } from "@/hooks/use-theme";

export function ProfileGroup(): ReactElement {
  const { t } = useTranslation("settings");
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);
  const isNarrowLayout = useIsNarrowLayout();
  const switchProps = {
    icon: "swap-horiz",
    label: t("switchAccount"),
    onPress: () => setIsSwitcherOpen(true),
  } as const;
  return (
    <>
      <ListGroup className="py-1">
        <AccountRow
          action={
            isNarrowLayout ? (
              <IconButton {...switchProps} />
            ) : (
              <Button {...switchProps} variant="soft" size="sm" />
            )
          }
        />
      </ListGroup>
      {isSwitcherOpen && <AccountSwitcher onClose={() => setIsSwitcherOpen(false)} />}
    </>
  );
}
