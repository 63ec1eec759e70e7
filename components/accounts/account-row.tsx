import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Avatar, ListRow, type ListRowProps } from "@/components/ui";
import { useAccountNames } from "@/hooks/use-account-names";
import { useAccount } from "@/hooks/use-account";
import { useFormat } from "@/hooks/use-format";

/** The account of the nearest `AccountProvider`: who, in which shop and in which role. */
export function AccountRow({
  isActive = true,
  ...row
}: { isActive?: boolean } & Partial<ListRowProps>): ReactElement {
  const { t } = useTranslation("accounts");
  const { joinParts } = useFormat();
  const { role } = useAccount().account;
  const { displayName, shopName } = useAccountNames();
  return (
    <ListRow
      leading={<Avatar name={displayName} size={44} isOwn={isActive} />}
      title={shopName}
      subtitle={joinParts(displayName, t(`roles.${role}`))}
      {...row}
    />
  );
}
