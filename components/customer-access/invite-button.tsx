import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui";

import { useInvitation } from "./use-invitation";

export function InviteButton({ name, phone }: { name: string; phone: string }): ReactElement {
  const { t } = useTranslation("customerAccess");
  const sendInvitation = useInvitation("customer");
  return (
    <Button
      variant="soft"
      size="sm"
      label={t("invite")}
      accessibilityLabel={t("inviteCustomer", { name })}
      onPress={() => sendInvitation({ name, phone })}
    />
  );
}
