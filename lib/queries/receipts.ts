import type { UseQueryResult } from "@tanstack/react-query";

import {
  getPayable,
  getReceipt,
  getReceiptTotals,
  listReceipts,
  type Payable,
  type PaymentInput,
  type PaymentTarget,
  type ReceiptDetail,
  type ReceiptScope,
  type ReceiptSummary,
  type ReceiptTotals,
  type RecordedReceipt,
  recordPayment,
  type SettlementInput,
  settleWithDiscount,
  voidReceipt,
} from "@/lib/db/receipts";

import { LIST_QUERY_OPTIONS, useLedgerQuery } from "./use-ledger-query";
import { type LedgerWrite, useLedgerWrite } from "./use-ledger-write";

export function useReceipts(
  options: ReceiptScope & { limit?: number } = {},
): UseQueryResult<ReceiptSummary[]> {
  return useLedgerQuery(
    ["receipts", options],
    (ledger) => listReceipts(ledger, options),
    LIST_QUERY_OPTIONS,
  );
}

export function useReceiptTotals(options: ReceiptScope = {}): UseQueryResult<ReceiptTotals> {
  return useLedgerQuery(
    ["receiptTotals", options],
    (ledger) => getReceiptTotals(ledger, options),
    LIST_QUERY_OPTIONS,
  );
}

export function useReceipt(id: string | undefined): UseQueryResult<ReceiptDetail | null> {
  return useLedgerQuery(["receipt", id], (ledger) => getReceipt(ledger, id ?? ""), {
    isEnabled: id !== undefined,
  });
}

export function usePayable(target: PaymentTarget | undefined): UseQueryResult<Payable | null> {
  return useLedgerQuery(
    ["payable", target],
    async (ledger) => (target ? getPayable(ledger, target) : null),
    { isEnabled: target !== undefined },
  );
}

export function useRecordPayment(): LedgerWrite<PaymentInput, RecordedReceipt> {
  return useLedgerWrite(recordPayment);
}

export function useSettleWithDiscount(): LedgerWrite<SettlementInput, RecordedReceipt> {
  return useLedgerWrite(settleWithDiscount);
}

export function useVoidReceipt(): LedgerWrite<{ id: string; reason: string }> {
  return useLedgerWrite(voidReceipt);
}
