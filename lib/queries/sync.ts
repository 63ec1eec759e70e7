import type { UseQueryResult } from "@tanstack/react-query";

import type { Mutation } from "@/lib/api/generated";
import {
  correctFailedItem,
  discardFailedItem,
  retryFailedItem,
} from "@/lib/db/outbox/failed-items";
import {
  getUnsyncedCounts,
  listWaitingItems,
  type OutboxItem,
  type UnsyncedCounts,
} from "@/lib/db/outbox/outbox-items";
import {
  decideHeldMutation,
  getSyncReview,
  type HeldMutationDecision,
  type ResolutionInput,
  resolveRejectedPayment,
  type SyncReview,
} from "@/lib/db/review";

import { useLedgerQuery } from "./use-ledger-query";
import { type LedgerWrite, useLedgerWrite } from "./use-ledger-write";

const WAITING_ITEM_LIMIT = 30;

export function useSyncReview(): UseQueryResult<SyncReview> {
  return useLedgerQuery(["syncReview"], getSyncReview);
}

/** The oldest few; an import can leave thousands. */
export function useWaitingItems(): UseQueryResult<OutboxItem[]> {
  return useLedgerQuery(["waitingItems"], (ledger) =>
    listWaitingItems(ledger, { limit: WAITING_ITEM_LIMIT }),
  );
}

export function useUnsyncedCounts(): UseQueryResult<UnsyncedCounts> {
  return useLedgerQuery(["unsyncedCounts"], getUnsyncedCounts);
}

export function useRetryFailedItem(): LedgerWrite<string> {
  return useLedgerWrite(retryFailedItem);
}

export function useDiscardFailedItem(): LedgerWrite<string> {
  return useLedgerWrite(discardFailedItem);
}

export function useCorrectFailedItem(): LedgerWrite<{ id: string; mutation: Mutation }> {
  return useLedgerWrite((ledger, { id, mutation }) => correctFailedItem(ledger, id, mutation));
}

export function useResolveRejectedPayment(): LedgerWrite<ResolutionInput> {
  return useLedgerWrite(resolveRejectedPayment);
}

export function useDecideHeldMutation(): LedgerWrite<HeldMutationDecision> {
  return useLedgerWrite(decideHeldMutation);
}
