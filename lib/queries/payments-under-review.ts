import type { UseQueryResult } from "@tanstack/react-query";

import { listPaymentsUnderReview, type PaymentUnderReview } from "@/lib/db/receipts/under-review";

import { useLedgerQuery } from "./use-ledger-query";

export function usePaymentsUnderReview(targetId: string): UseQueryResult<PaymentUnderReview[]> {
  return useLedgerQuery(["paymentsUnderReview", targetId], (ledger) =>
    listPaymentsUnderReview(ledger, targetId),
  );
}
