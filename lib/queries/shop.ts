import type { UseQueryResult } from "@tanstack/react-query";

import { getShop, type ShopChanges, type ShopDetail, updateShop } from "@/lib/db/shop";

import { useLedgerQuery } from "./use-ledger-query";
import { type LedgerWrite, useLedgerWrite } from "./use-ledger-write";

export function useShop(): UseQueryResult<ShopDetail | null> {
  return useLedgerQuery(["shop"], getShop);
}

export function useUpdateShop(): LedgerWrite<ShopChanges> {
  return useLedgerWrite(updateShop);
}
