import { createContext } from "react";
import { useStore } from "zustand";

import type { AccountsState, AccountsStore } from "@/store/accounts";

import { useRequiredContext } from "./use-required-context";

export const AccountsStoreContext = createContext<AccountsStore | null>(null);

/** Reads the store of all signed-in accounts. For the active one, `useAccount` is shorter. */
export function useAccounts<Value>(selector: (state: AccountsState) => Value): Value {
  return useStore(useRequiredContext(AccountsStoreContext, "AccountsStoreContext"), selector);
}
