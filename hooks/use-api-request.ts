import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import type { ApiError } from "@/lib/api/api-error";
import type { ApiResult } from "@/lib/api/http-client";

import { useCountdown } from "./use-countdown";

const DEFAULT_RETRY_AFTER_SECONDS = 60;
const LOCK_CODES: readonly string[] = ["destination_locked", "rate_limited"];
const REFUSAL_CODES: readonly string[] = [
  ...LOCK_CODES,
  "invalid_code",
  "invalid_destination",
  "token_expired",
];
const WORDED_CODES = [
  "invalid_code",
  "destination_locked",
  "rate_limited",
  "invalid_destination",
  "code_delivery_failed",
  "token_expired",
  "timeout",
  "unreachable",
] as const;

export function useApiErrorMessage(): (error: ApiError, remainingTime?: string) => string {
  const { t } = useTranslation("accounts");
  return ({ code }, time = "1:00") =>
    t(`errors.${WORDED_CODES.find((wordedCode) => wordedCode === code) ?? "unexpected"}`, { time });
}

export interface ApiRequest {
  /** Resolves to undefined when `request` throws, and when another request is still pending. */
  send<Value>(request: () => Promise<ApiResult<Value>>): Promise<ApiResult<Value> | undefined>;
  isPending: boolean;
  /** The server refuses further attempts until the time in `errorMessage` has passed. */
  isLocked: boolean;
  /** The same request can succeed when it is sent again. */
  canRetry: boolean;
  errorMessage: string | undefined;
  clearError(): void;
}

/** The state of the request that a screen's main action sends. */
export function useApiRequest(): ApiRequest {
  const getErrorMessage = useApiErrorMessage();
  const lock = useCountdown();
  const [lastError, setLastError] = useState<ApiError>();
  const [isPending, setIsPending] = useState(false);
  const isPendingRef = useRef(false);
  const error =
    lastError && LOCK_CODES.includes(lastError.code) && !lock.isRunning ? undefined : lastError;

  function showError(newError: ApiError): void {
    setLastError(newError);
    if (LOCK_CODES.includes(newError.code))
      lock.start(newError.retryAfterSeconds ?? DEFAULT_RETRY_AFTER_SECONDS);
  }

  function clearError(): void {
    setLastError(undefined);
    lock.start(0);
  }

  const send: ApiRequest["send"] = async (request) => {
    if (isPendingRef.current) return undefined;
    isPendingRef.current = true;
    setIsPending(true);
    clearError();
    try {
      const result = await request();
      if (!result.ok) showError(result.error);
      return result;
    } catch (exception) {
      console.error("request threw", exception);
      showError({ code: "internal" });
      return undefined;
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  };

  return {
    send,
    isPending,
    isLocked: lock.isRunning,
    canRetry: error !== undefined && !REFUSAL_CODES.includes(error.code),
    errorMessage: error && getErrorMessage(error, lock.remainingTime),
    clearError,
  };
}
