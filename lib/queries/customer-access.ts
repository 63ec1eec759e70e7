import type { UseQueryResult } from "@tanstack/react-query";

import {
  type AccessFilter,
  type AccessListOptions,
  countCustomerAccess,
  type CustomerAccess,
  listCustomerAccess,
} from "@/lib/db/customers/access";

import { LIST_QUERY_OPTIONS, useLedgerQuery } from "./use-ledger-query";

export function useCustomerAccess(options: AccessListOptions): UseQueryResult<CustomerAccess[]> {
  return useLedgerQuery(
    ["customerAccess", options],
    (ledger) => listCustomerAccess(ledger, options),
    LIST_QUERY_OPTIONS,
  );
}

export function useCustomerAccessCounts(): UseQueryResult<Record<AccessFilter, number>> {
  return useLedgerQuery(["customerAccessCounts"], countCustomerAccess);
}
