import type { UseQueryResult } from "@tanstack/react-query";

import {
  countDebts,
  createDebt,
  type DebtChanges,
  type DebtFilter,
  type DebtInput,
  type DebtListOptions,
  type DebtSummary,
  type DueTotals,
  getDebt,
  getDueTotals,
  listDebts,
  updateDebt,
  voidDebt,
} from "@/lib/db/debts";
import type { VoidInput } from "@/lib/db/void-record";

import { LIST_QUERY_OPTIONS, useLedgerQuery } from "./use-ledger-query";
import { type LedgerWrite, useLedgerWrite } from "./use-ledger-write";

export function useDebts(options: DebtListOptions): UseQueryResult<DebtSummary[]> {
  return useLedgerQuery(
    ["debts", options],
    (ledger) => listDebts(ledger, options),
    LIST_QUERY_OPTIONS,
  );
}

export function useDebt(id: string): UseQueryResult<DebtSummary | null> {
  return useLedgerQuery(["debt", id], (ledger) => getDebt(ledger, id));
}

export function useDebtCounts(): UseQueryResult<Record<DebtFilter, number>> {
  return useLedgerQuery(["debtCounts"], countDebts);
}

export function useDueTotals(): UseQueryResult<DueTotals> {
  return useLedgerQuery(["dueTotals"], getDueTotals);
}

export function useCreateDebt(): LedgerWrite<DebtInput, { id: string }> {
  return useLedgerWrite(createDebt);
}

export function useUpdateDebt(): LedgerWrite<DebtChanges> {
  return useLedgerWrite(updateDebt);
}

export function useVoidDebt(): LedgerWrite<VoidInput> {
  return useLedgerWrite(voidDebt);
}
