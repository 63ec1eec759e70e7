import { createContext } from "react";

import type { AccountRuntime } from "@/store/account-runtime";

import { useRequiredContext } from "./use-required-context";

export const AccountContext = createContext<AccountRuntime | null>(null);

/** The account that the calling component belongs to, with its ledger, API client and engine. */
export function useAccount(): AccountRuntime {
  return useRequiredContext(AccountContext, "AccountContext");
}
