import type { UseQueryResult } from "@tanstack/react-query";

import {
  createParty,
  deleteParty,
  distributeProfit,
  type DistributionInput,
  getParty,
  getPartyTotals,
  listDistributedPeriods,
  listParties,
  type PartyChanges,
  type PartyInput,
  type PartyScope,
  type PartySummary,
  type PartyTotals,
  updateParty,
} from "@/lib/db/parties";
import type { PartyKind } from "@/lib/api/generated";
import type { Currency, DateRange } from "@/lib/ledger";

import { LIST_QUERY_OPTIONS, useLedgerQuery } from "./use-ledger-query";
import { type LedgerWrite, useLedgerWrite } from "./use-ledger-write";

export function useParties(scope: PartyScope): UseQueryResult<PartySummary[]> {
  return useLedgerQuery(
    ["parties", scope],
    (ledger) => listParties(ledger, scope),
    LIST_QUERY_OPTIONS,
  );
}

export function useParty(id: string): UseQueryResult<PartySummary | null> {
  return useLedgerQuery(["party", id], (ledger) => getParty(ledger, id));
}

export function usePartyTotals(kind: PartyKind): UseQueryResult<PartyTotals> {
  return useLedgerQuery(["partyTotals", kind], (ledger) => getPartyTotals(ledger, kind));
}

export function useDistributedPeriods(currency: Currency): UseQueryResult<DateRange[]> {
  return useLedgerQuery(["distributedPeriods", currency], (ledger) =>
    listDistributedPeriods(ledger, currency),
  );
}

export function useCreateParty(): LedgerWrite<PartyInput, { id: string }> {
  return useLedgerWrite(createParty);
}

export function useUpdateParty(): LedgerWrite<PartyChanges> {
  return useLedgerWrite(updateParty);
}

export function useDeleteParty(): LedgerWrite<string> {
  return useLedgerWrite(deleteParty);
}

export function useDistributeProfit(): LedgerWrite<DistributionInput> {
  return useLedgerWrite(distributeProfit);
}
