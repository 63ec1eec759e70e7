import type { UseQueryResult } from "@tanstack/react-query";

import { getShop, type ShopChanges, type ShopDetail, updateShop } from "@/lib/db/shop";
import type { Currency } from "@/lib/ledger";

import { useLedgerQuery } from "./use-ledger-query";
import { type LedgerWrite, useLedgerWrite } from "./use-ledger-write";

export function useShop(): UseQueryResult<ShopDetail | null> {
  return useLedgerQuery(["shop"], getShop);
}

/** JOD until the shop has loaded, so call it in the screen and not in a form that reads it once. */
export function useDefaultCurrency(): Currency {
  return useShop().data?.defaultCurrency ?? "JOD";
}

export function useUpdateShop(): LedgerWrite<ShopChanges> {
  return useLedgerWrite(updateShop);
}
