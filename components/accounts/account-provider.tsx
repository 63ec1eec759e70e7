import type { ReactElement, ReactNode } from "react";

import { AccountContext } from "@/hooks/use-account";
import { LedgerProvider } from "@/lib/queries/ledger-provider";
import type { AccountRuntime } from "@/store/account-runtime";

/** Keyed by the account, so that no component state or cached query survives a switch. */
export function AccountProvider({
  runtime,
  children,
}: {
  runtime: AccountRuntime;
  children: ReactNode;
}): ReactElement {
  return (
    <AccountContext key={runtime.account.id} value={runtime}>
      <LedgerProvider ledger={runtime.ledger}>{children}</LedgerProvider>
    </AccountContext>
  );
}
