import { isAxiosError, isCancel } from "axios";

import type { ErrorCode, ErrorResponse } from "./generated";

/** The server's codes, and those of a request that it did not answer. */
export type ApiErrorCode = ErrorCode | "timeout" | "unreachable" | "canceled";

export interface ApiError {
  code: ApiErrorCode;
  retryAfterSeconds?: number;
}

/** For an answer whose body is not our JSON, such as a proxy's or a failed download's. */
const CODES_BY_STATUS: Partial<Record<number, ApiErrorCode>> = {
  401: "token_expired",
  404: "not_found",
  408: "timeout",
  413: "payload_too_large",
  429: "rate_limited",
  504: "timeout",
};

function isErrorResponse(body: unknown): body is ErrorResponse {
  return typeof body === "object" && body !== null && "code" in body && "message" in body;
}

/** Rethrows an `error` that does not come from a request. */
export function convertToApiError(error: unknown): ApiError {
  if (isCancel(error)) return { code: "canceled" };
  if (!isAxiosError(error)) throw error;
  if (!error.response) return { code: error.code === "ETIMEDOUT" ? "timeout" : "unreachable" };

  const { data, status } = error.response;
  if (!isErrorResponse(data)) return { code: CODES_BY_STATUS[status] ?? "service_unavailable" };
  return { code: data.code, retryAfterSeconds: data.retryAfterSeconds ?? undefined };
}
