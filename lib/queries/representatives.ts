import type { UseQueryResult } from "@tanstack/react-query";

import {
  createRepresentative,
  listRepresentatives,
  type RepresentativeSummary,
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

export function useCreateRepresentative(): LedgerWrite<
  { name: string; phone: string },
  { id: string }
> {
  return useLedgerWrite(createRepresentative);
}
