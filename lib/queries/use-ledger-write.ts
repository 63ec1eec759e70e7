import { useCallback } from "react";

import type { Ledger } from "@/lib/db/ledger";
import type { CodedError, LedgerError, Result } from "@/lib/ledger";

import { useLedger } from "./ledger-provider";

/** Resolves to the write's `Result`, and rejects only when the database fails. */
export type LedgerWrite<Input, Value = void, Failure extends CodedError = LedgerError> = (
  input: Input,
) => Promise<Result<Value, Failure>>;

/**
 * Binds `write` to the account's ledger. Queries refresh by themselves. It keeps no pending state,
 * which would render the calling form again in the middle of the write.
 */
export function useLedgerWrite<Input, Value, Failure extends CodedError>(
  write: (ledger: Ledger, input: Input) => Promise<Result<Value, Failure>>,
): LedgerWrite<Input, Value, Failure> {
  const ledger = useLedger();
  return useCallback((input) => write(ledger, input), [ledger, write]);
}
