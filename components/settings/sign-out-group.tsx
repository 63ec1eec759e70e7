import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SignOutDialog } from "@/components/accounts/sign-out-dialog";
import { ListGroup, ListRow } from "@/components/ui";

export function SignOutGroup(): ReactElement {
  const { t } = useTranslation("accounts");
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <ListGroup className="mt-1">
        <ListRow
          icon="logout"
          iconTone="danger"
          title={t("signOut.action")}
          titleTone="danger"
          onPress={() => setIsDialogOpen(true)}
        />
      </ListGroup>
      {isDialogOpen && <SignOutDialog onClose={() => setIsDialogOpen(false)} />}
    </>
  );
}
