import { useTranslation } from "react-i18next";

import { useIsWideLayout } from "@/hooks/use-theme";

/** Says where a record is kept: only on the device while `isPending`, and then in the account. */
export function useSavedCaption(isPending: boolean): string {
  const { t } = useTranslation(["payments", "common"]);
  const isWideLayout = useIsWideLayout();
  if (!isPending) return t("receipt.accepted");
  return t(isWideLayout ? "common:savedOnDevice" : "receipt.pending");
}
