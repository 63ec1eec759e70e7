import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { useTranslation } from "react-i18next";

import { useConfirm } from "./confirm";
import { useUnloadGuard } from "./unload-guard";

export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t("discard.title"),
      message: t("discard.message"),
      confirmLabel: t("discard.confirm"),
      cancelLabel: t("discard.cancel"),
      tone: "danger",
      icon: "edit-off",
    });
}

/** Asks before a screen with unsaved changes is left. Call `allowLeaving` once they are saved. */
export function useDiscardGuard(isDirty: boolean): { allowLeaving: () => void } {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isLeavingAllowed = useRef(false);

  useUnloadGuard(isDirty);
  usePreventRemove(isDirty, async ({ data }) => {
    if (isLeavingAllowed.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return {
    allowLeaving: () => {
      isLeavingAllowed.current = true;
    },
  };
}
