import type { UseQueryResult } from "@tanstack/react-query";

import {
  type BookAccount,
  createEntry,
  type EntryInput,
  type EntryScope,
  type EntrySummary,
  type EntryTotals,
  getBookBalances,
  getEntryTotals,
  listCostingInvoiceNumbers,
  listEntries,
  voidEntry,
} from "@/lib/db/entries";
import type { VoidInput } from "@/lib/db/void-record";
import type { CurrencyTotals } from "@/lib/ledger";

import { LIST_QUERY_OPTIONS, useLedgerQuery } from "./use-ledger-query";
import { type LedgerWrite, useLedgerWrite } from "./use-ledger-write";

export function useEntries(
  options: EntryScope & { limit?: number },
): UseQueryResult<EntrySummary[]> {
  return useLedgerQuery(
    ["entries", options],
    (ledger) => listEntries(ledger, options),
    LIST_QUERY_OPTIONS,
  );
}

export function useEntryTotals(scope: EntryScope): UseQueryResult<EntryTotals> {
  return useLedgerQuery(
    ["entryTotals", scope],
    (ledger) => getEntryTotals(ledger, scope),
    LIST_QUERY_OPTIONS,
  );
}

export function useBookBalances(account: BookAccount): UseQueryResult<CurrencyTotals> {
  return useLedgerQuery(["bookBalances", account], (ledger) => getBookBalances(ledger, account));
}

export function useCostingInvoiceNumbers(entryId: string): UseQueryResult<string[]> {
  return useLedgerQuery(["costingInvoiceNumbers", entryId], (ledger) =>
    listCostingInvoiceNumbers(ledger, entryId),
  );
}

export function useCreateEntry(): LedgerWrite<EntryInput, { id: string }> {
  return useLedgerWrite(createEntry);
}

export function useVoidEntry(): LedgerWrite<VoidInput> {
  return useLedgerWrite(voidEntry);
}
