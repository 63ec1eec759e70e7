import type { UseQueryResult } from "@tanstack/react-query";

import { assignCustomers, type AssignmentChanges } from "@/lib/db/customers/assignment";
import {
  countAssignedCustomers,
  createRepresentative,
  listRepresentatives,
  removeRepresentative,
  type RepresentativeChanges,
  type RepresentativeInput,
  type RepresentativeSummary,
  updateRepresentative,
} from "@/lib/db/representatives";

import { LIST_QUERY_OPTIONS, useLedgerQuery } from "./use-ledger-query";
import { type LedgerWrite, useLedgerWrite } from "./use-ledger-write";

export function useRepresentatives(
  options: { includeRemoved?: boolean } = {},
): UseQueryResult<RepresentativeSummary[]> {
  return useLedgerQuery(
    ["representatives", options],
    (ledger) => listRepresentatives(ledger, options),
    LIST_QUERY_OPTIONS,
  );
}

export function useAssignedCustomerCounts(): UseQueryResult<Record<string, number>> {
  return useLedgerQuery(["assignedCustomerCounts"], countAssignedCustomers);
}

export function useCreateRepresentative(): LedgerWrite<RepresentativeInput, { id: string }> {
  return useLedgerWrite(createRepresentative);
}

export function useUpdateRepresentative(): LedgerWrite<RepresentativeChanges, { id: string }> {
  return useLedgerWrite(updateRepresentative);
}

export function useRemoveRepresentative(): LedgerWrite<string> {
  return useLedgerWrite(removeRepresentative);
}

export function useAssignCustomers(): LedgerWrite<AssignmentChanges> {
  return useLedgerWrite(assignCustomers);
}
