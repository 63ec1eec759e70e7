import { createAuthApi } from "@/lib/api/auth-api";
import type { VerifyResponse } from "@/lib/api/generated";
import { type ApiResult, createRequestSender } from "@/lib/api/http-client";

/** The code that the dev server last "sent" to `destination`. */
export function readDevCode(
  serverUrl: string,
  destination: string,
): Promise<ApiResult<{ code: string }>> {
  return createRequestSender(serverUrl)({ url: `/dev/codes/${encodeURIComponent(destination)}` });
}

/** Goes through the real sign-in routes, with the code read from the dev server. */
export async function verifyWithDevCode(
  serverUrl: string,
  destination: string,
  deviceName: string,
): Promise<ApiResult<VerifyResponse>> {
  const api = createAuthApi(serverUrl);
  const sent = await api.requestCode({ destination, language: "en" });
  if (!sent.ok) return sent;
  const read = await readDevCode(serverUrl, destination);
  return read.ok ? api.verifyCode({ destination, code: read.value.code, deviceName }) : read;
}
