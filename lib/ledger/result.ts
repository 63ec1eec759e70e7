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

/** For callers to which a failure is a defect, such as a script that writes known-good input. */
export function getValueOrThrow<Value>(result: Result<Value>): Value {
  if (!result.ok) throw new Error(`Expected a success, received ${JSON.stringify(result.error)}`);
  return result.value;
}
