import type { UseQueryResult } from "@tanstack/react-query";

import {
  claimCustomerPhone,
  countCustomers,
  createCustomer,
  type CustomerChanges,
  type CustomerDetail,
  type CustomerFilter,
  type CustomerInput,
  type CustomerListOptions,
  type CustomerScope,
  type CustomerSummary,
  deleteCustomer,
  getCustomer,
  getPaymentRecord,
  listCustomers,
  listSimilarCustomers,
  type PaymentRecord,
  type SimilarCustomer,
  type SimilarCustomerQuery,
  updateCustomer,
} from "@/lib/db/customers";

import { LIST_QUERY_OPTIONS, useLedgerQuery } from "./use-ledger-query";
import { type LedgerWrite, useLedgerWrite } from "./use-ledger-write";

export function useCustomers(options: CustomerListOptions = {}): UseQueryResult<CustomerSummary[]> {
  return useLedgerQuery(
    ["customers", options],
    (ledger) => listCustomers(ledger, options),
    LIST_QUERY_OPTIONS,
  );
}

export function useCustomerCounts(
  options: CustomerScope = {},
): UseQueryResult<Record<CustomerFilter, number>> {
  return useLedgerQuery(
    ["customerCounts", options],
    (ledger) => countCustomers(ledger, options),
    LIST_QUERY_OPTIONS,
  );
}

export function useCustomer(id: string | undefined): UseQueryResult<CustomerDetail | null> {
  return useLedgerQuery(["customer", id], (ledger) => getCustomer(ledger, id ?? ""), {
    isEnabled: id !== undefined,
  });
}

export function usePaymentRecord(
  customerId: string | undefined,
): UseQueryResult<PaymentRecord | null> {
  return useLedgerQuery(
    ["paymentRecord", customerId],
    (ledger) => getPaymentRecord(ledger, customerId ?? ""),
    { isEnabled: customerId !== undefined },
  );
}

export function useSimilarCustomers(
  options: SimilarCustomerQuery,
): UseQueryResult<SimilarCustomer[]> {
  return useLedgerQuery(
    ["similarCustomers", options],
    (ledger) => listSimilarCustomers(ledger, options),
    LIST_QUERY_OPTIONS,
  );
}

export function useCreateCustomer(): LedgerWrite<CustomerInput, { id: string }> {
  return useLedgerWrite(createCustomer);
}

export function useUpdateCustomer(): LedgerWrite<CustomerChanges> {
  return useLedgerWrite(updateCustomer);
}

export function useClaimCustomerPhone(): LedgerWrite<string> {
  return useLedgerWrite(claimCustomerPhone);
}

export function useDeleteCustomer(): LedgerWrite<string> {
  return useLedgerWrite(deleteCustomer);
}
