import type { UseQueryResult } from "@tanstack/react-query";

import {
  createTrustReceipt,
  getTrustReceipt,
  getTrustTotals,
  listTrustReceipts,
  returnTrustReceipt,
  type TrustReceiptInput,
  type TrustReceiptListOptions,
  type TrustReceiptSummary,
  type TrustReturnInput,
  type TrustTotals,
  voidTrustReceipt,
} from "@/lib/db/trust-receipts";
import type { VoidInput } from "@/lib/db/void-record";

import { LIST_QUERY_OPTIONS, useLedgerQuery } from "./use-ledger-query";
import { type LedgerWrite, useLedgerWrite } from "./use-ledger-write";

export function useTrustReceipts(
  options: TrustReceiptListOptions,
): UseQueryResult<TrustReceiptSummary[]> {
  return useLedgerQuery(
    ["trustReceipts", options],
    (ledger) => listTrustReceipts(ledger, options),
    LIST_QUERY_OPTIONS,
  );
}

export function useTrustReceipt(id: string): UseQueryResult<TrustReceiptSummary | null> {
  return useLedgerQuery(["trustReceipt", id], (ledger) => getTrustReceipt(ledger, id));
}

export function useTrustTotals(): UseQueryResult<TrustTotals> {
  return useLedgerQuery(["trustTotals"], getTrustTotals);
}

export function useCreateTrustReceipt(): LedgerWrite<TrustReceiptInput, { id: string }> {
  return useLedgerWrite(createTrustReceipt);
}

export function useReturnTrustReceipt(): LedgerWrite<TrustReturnInput> {
  return useLedgerWrite(returnTrustReceipt);
}

export function useVoidTrustReceipt(): LedgerWrite<VoidInput> {
  return useLedgerWrite(voidTrustReceipt);
}
