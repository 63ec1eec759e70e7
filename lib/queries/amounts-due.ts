import type { UseQueryResult } from "@tanstack/react-query";

import { getAmountsDue } from "@/lib/db/customers/amounts-due";
import type { CurrencyTotals } from "@/lib/ledger";

import { useLedgerQuery } from "./use-ledger-query";

export function useAmountsDue(customerId: string): UseQueryResult<CurrencyTotals> {
  return useLedgerQuery(["amountsDue", customerId], (ledger) => getAmountsDue(ledger, customerId));
}
