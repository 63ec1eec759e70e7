import { useTranslation } from "react-i18next";

import { showToast } from "@/components/ui";
import type { LedgerResult } from "@/lib/ledger";

import { useErrorMessage } from "./use-error-message";

/** For a write that has no form: awaits it, shows the outcome in a toast, and resolves to whether it was saved. */
export function useWriteFeedback(): (
  write: Promise<LedgerResult<unknown>>,
  successMessage?: string,
) => Promise<boolean> {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  return async (write, successMessage) => {
    try {
      const result = await write;
      if (!result.ok) showToast(getErrorMessage(result.error), { tone: "danger" });
      else if (successMessage) showToast(successMessage);
      return result.ok;
    } catch (error) {
      console.error("write threw", error);
      showToast(t("saveFailed"), { tone: "danger" });
      return false;
    }
  };
}
