import type { AccountSummary } from "@/lib/api/generated";
import { useShop } from "@/lib/queries/shop";

import { useAccount } from "./use-account";

/** The names as they are now. The account's own copy is from the moment of signing in. */
export function useAccountNames(): Pick<AccountSummary, "shopName" | "displayName"> {
  const { account } = useAccount();
  const shop = useShop().data;
  const ownerName = account.role === "merchant" ? shop?.ownerName : undefined;
  return {
    shopName: shop?.name ?? account.shopName,
    displayName: ownerName ?? account.displayName,
  };
}
