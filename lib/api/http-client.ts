import { type AxiosRequestConfig, create as createAxios } from "axios";

import { createFailure, createSuccess, type Result } from "@/lib/ledger/result";

import { type ApiError, convertToApiError } from "./api-error";

const REQUEST_TIMEOUT_MS = 15_000;

export type ApiResult<Value> = Result<Value, ApiError>;

/** A failed request is a value, not an exception. */
export type SendRequest = <Value>(config: AxiosRequestConfig) => Promise<ApiResult<Value>>;

export function createRequestSender(serverUrl: string, getToken?: () => string): SendRequest {
  const client = createAxios({
    baseURL: serverUrl,
    timeout: REQUEST_TIMEOUT_MS,
    // A body that is not JSON, such as a captive portal's page, is an error and not a string.
    responseType: "json",
    transitional: { clarifyTimeoutError: true, silentJSONParsing: false },
  });
  return async <Value>(config: AxiosRequestConfig) => {
    const authorization = getToken && { Authorization: `Bearer ${getToken()}` };
    try {
      const headers = { ...config.headers, ...authorization };
      return createSuccess((await client.request<Value>({ ...config, headers })).data);
    } catch (error) {
      return createFailure(convertToApiError(error));
    }
  };
}
