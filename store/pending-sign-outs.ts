import { createAccountApi } from "@/lib/api/account-api";
import type { ApiErrorCode } from "@/lib/api/api-error";
import type { AppServices } from "@/lib/services/app-services";

type SignOutServices = Pick<AppServices, "secrets" | "serverUrl">;

const TOKENS_KEY = "pendingSignOuts";
/** With these, the server has no session left for the token. */
const FINAL_ERROR_CODES: readonly ApiErrorCode[] = [
  "token_expired",
  "session_revoked",
  "account_deleted",
];

async function readTokens({ secrets }: SignOutServices): Promise<string[]> {
  return JSON.parse((await secrets.get(TOKENS_KEY)) ?? "[]");
}

/** Keeps `token` until the server has ended its session, which may take until after a restart. */
export async function addPendingSignOut(services: SignOutServices, token: string): Promise<void> {
  await services.secrets.set(TOKENS_KEY, JSON.stringify([...(await readTokens(services)), token]));
}

/** Asks the server to end each pending session. Returns the tokens whose sessions have ended. */
export async function sendPendingSignOuts(services: SignOutServices): Promise<string[]> {
  const endedTokens: string[] = [];
  for (const token of await readTokens(services)) {
    const result = await createAccountApi(services.serverUrl, token).signOut();
    if (result.ok || FINAL_ERROR_CODES.includes(result.error.code)) endedTokens.push(token);
  }
  return endedTokens;
}

export async function removePendingSignOuts(
  services: SignOutServices,
  endedTokens: readonly string[],
): Promise<void> {
  const tokens = (await readTokens(services)).filter((token) => !endedTokens.includes(token));
  if (tokens.length > 0) await services.secrets.set(TOKENS_KEY, JSON.stringify(tokens));
  else await services.secrets.delete(TOKENS_KEY);
}
