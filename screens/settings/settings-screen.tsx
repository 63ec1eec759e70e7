import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AccountGroup } from "@/components/settings/account-group";
import { AppearanceGroup } from "@/components/settings/appearance-group";
import { DataGroup } from "@/components/settings/data-group";
import { PrinterGroup } from "@/components/settings/printer-group";
import { PrivacyGroup } from "@/components/settings/privacy-group";
import { ProfileGroup } from "@/components/settings/profile-group";
import { ShopGroup } from "@/components/settings/shop-group";
import { SignOutGroup } from "@/components/settings/sign-out-group";
import { Screen } from "@/components/ui";
import { useAccount } from "@/hooks/use-account";
import { TABS_BY_ROLE } from "@/navigation/tabs";

/** Each group decides which of its rows the account's role sees. */
export function SettingsScreen(): ReactElement {
  const { t } = useTranslation("settings");
  const isTab = TABS_BY_ROLE[useAccount().account.role].includes("settings");
  return (
    <Screen title={t("title")} leading={isTab ? "none" : "back"}>
      <ProfileGroup />
      <ShopGroup />
      <AppearanceGroup />
      <PrinterGroup />
      <PrivacyGroup />
      <AccountGroup />
      <DataGroup />
      <SignOutGroup />
    </Screen>
  );
}
