/** Signs in against the dev server, through the app's own API client. */
import { randomInt } from "node:crypto";

import { v7 as createUuidV7 } from "uuid";

import { verifyWithDevCode } from "@/dev/dev-sign-in";
import { createAuthApi } from "@/lib/api/auth-api";
import type { OpenShopRequest, Session, VerifyResponse } from "@/lib/api/generated";
import { getValueOrThrow } from "@/lib/ledger/result";

const DEVICE_NAME = "Test phone";

let nextPhoneSuffix = randomInt(1_000_000);

/** A valid Jordanian mobile number that this process has not used before. */
export function createPhone(): string {
  return `+96279${String(nextPhoneSuffix++).padStart(7, "0")}`;
}

export async function verifyDestination(
  serverUrl: string,
  destination: string,
): Promise<VerifyResponse> {
  return getValueOrThrow(await verifyWithDevCode(serverUrl, destination, DEVICE_NAME));
}

export async function openShop(
  serverUrl: string,
  destination: string,
  fields: Partial<OpenShopRequest> = {},
): Promise<Session> {
  const { selectionToken } = await verifyDestination(serverUrl, destination);
  const request: OpenShopRequest = {
    selectionToken,
    id: createUuidV7(),
    name: "Test Shop",
    ownerName: "Test Owner",
    defaultCurrency: "JOD",
    deviceName: DEVICE_NAME,
    ...fields,
  };
  return getValueOrThrow(await createAuthApi(serverUrl).openShop(request));
}

/** A new session of the only account that `destination` has. */
export async function signIn(serverUrl: string, destination: string): Promise<Session> {
  const { token, accounts } = await verifyDestination(serverUrl, destination);
  const [account] = accounts;
  if (!token || !account) {
    throw new Error(`Expected 1 account for ${destination}, found ${accounts.length}`);
  }
  return { token, role: account.role, account };
}
