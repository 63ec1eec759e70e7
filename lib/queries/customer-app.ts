import type { UseQueryResult } from "@tanstack/react-query";

import {
  getNextDue,
  listPaymentHistory,
  type NextDue,
  type PaymentHistoryItem,
} from "@/lib/db/customer-app";
import type { CustomerDetail } from "@/lib/db/customers";

import { useCustomer } from "./customers";
import { useLedger } from "./ledger-provider";
import { useLedgerQuery } from "./use-ledger-query";

export function useOwnCustomer(): UseQueryResult<CustomerDetail | null> {
  return useCustomer(useLedger().account.customerId ?? "");
}

export function useNextDue(): UseQueryResult<NextDue | null> {
  return useLedgerQuery(["nextDue"], getNextDue);
}

export function usePaymentHistory(): UseQueryResult<PaymentHistoryItem[]> {
  return useLedgerQuery(["paymentHistory"], listPaymentHistory);
}
