import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import type { Ledger } from "@/lib/db/ledger";
import type { CodedError, LedgerError, Result } from "@/lib/ledger";

import { useLedger } from "./ledger-provider";

export type LedgerWrite<
  Input,
  Value = void,
  Failure extends CodedError = LedgerError,
> = UseMutationResult<Result<Value, Failure>, Error, Input>;

/**
 * `mutateAsync(input)` resolves to the write's `Result`, and rejects only when the database fails.
 * Queries refresh by themselves.
 */
export function useLedgerWrite<Input, Value, Failure extends CodedError>(
  write: (ledger: Ledger, input: Input) => Promise<Result<Value, Failure>>,
): LedgerWrite<Input, Value, Failure> {
  const ledger = useLedger();
  return useMutation({ mutationFn: (input: Input) => write(ledger, input) });
}
