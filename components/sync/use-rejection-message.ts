import Decimal from "decimal.js";
import { useTranslation } from "react-i18next";

import { useErrorMessage } from "@/hooks/use-error-message";
import type { Rejection } from "@/lib/api/generated";

/** Returns a function that words the server's rejection, as a form words the same rule. */
export function useRejectionMessage(): (rejection: Rejection) => string {
  const { t } = useTranslation("sync");
  const getErrorMessage = useErrorMessage();
  return ({ code, amount, currency }) => {
    if (
      code === "mutation_id_reused" ||
      code === "possible_duplicate" ||
      code === "session_revoked"
    ) {
      return t(`rejections.${code}`);
    }
    return getErrorMessage({
      code,
      amount: amount ? new Decimal(amount) : undefined,
      currency: currency ?? undefined,
    });
  };
}
