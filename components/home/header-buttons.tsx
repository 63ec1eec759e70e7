import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AccountSwitcher } from "@/components/accounts/account-switcher";
import { Avatar, IconButton, Touchable } from "@/components/ui";
import { setPreferences, usePreferences } from "@/store/preferences";

export function HideAmountsButton(): ReactElement {
  const { t } = useTranslation("home");
  const areAmountsHidden = usePreferences((preferences) => preferences.areAmountsHidden);
  return (
    <IconButton
      icon={areAmountsHidden ? "visibility-off" : "visibility"}
      label={t(areAmountsHidden ? "showAmounts" : "hideAmounts")}
      onPress={() => void setPreferences({ areAmountsHidden: !areAmountsHidden })}
    />
  );
}

/** The user's avatar, which opens the account switcher. */
export function AccountButton({ name }: { name: string }): ReactElement {
  const { t } = useTranslation("home");
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={t("switchAccount")}
        onPress={() => setIsOpen(true)}
        className="rounded-full"
      >
        <Avatar name={name} size={44} isOwn />
      </Touchable>
      {isOpen && <AccountSwitcher onClose={() => setIsOpen(false)} />}
    </>
  );
}
