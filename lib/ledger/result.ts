/** An expected failure. Screens translate `code`; other properties carry the figures to show. */
export interface CodedError {
  code: string;
}

export type Result<Value, Failure extends CodedError = CodedError> =
  { ok: true; value: Value } | { ok: false; error: Failure };

export function createSuccess<Value>(value: Value): Result<Value, never> {
  return { ok: true, value };
}

export function createFailure<const Failure extends CodedError>(
  error: Failure,
): Result<never, Failure> {
  return { ok: false, error };
}
