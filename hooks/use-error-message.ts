import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import type { LedgerError } from "@/lib/ledger";

import { useFormat } from "./use-format";

/** Returns a function that words a ledger error for the user, with its figures. */
export function useErrorMessage(): (error: LedgerError) => string {
  const { t } = useTranslation("errors");
  const { formatDate, formatMoney } = useFormat();
  return useCallback(
    ({ code, amount, currency, date, limit, minimum }) =>
      t(code, {
        amount: amount && currency ? formatMoney(amount, currency) : (amount?.toFixed() ?? ""),
        date: date ? formatDate(date) : "",
        limit: String(limit ?? ""),
        minimum: String(minimum ?? ""),
      }),
    [t, formatDate, formatMoney],
  );
}
