import type { AccountApi } from "@/lib/api/account-api";
import type { Language } from "@/lib/api/generated";
import type { PushRegistrar } from "@/lib/services/communication";
import type { SyncEngine } from "@/lib/sync/sync-engine";

export interface PushRegistrationOptions {
  api: Pick<AccountApi, "getToken" | "savePushToken">;
  engine: Pick<SyncEngine, "getStatus" | "subscribe">;
  registrar: PushRegistrar;
  language: Language;
  channelName: string;
  onRegistered(): void;
}

/**
 * Saves the device's push token in the account's session. A failure is retried after the next sync,
 * and a new session is registered again. Returns the function that stops it.
 */
export function startPushRegistration(options: PushRegistrationOptions): () => void {
  const { api, engine, registrar, language, channelName } = options;
  let registeredBearerToken: string | undefined;
  let attemptedSyncAt: string | null = null;
  let isRegistering = false;
  let isStopped = false;

  function stopRegistration(): void {
    isStopped = true;
    unsubscribe();
  }

  async function registerDevice(bearerToken: string): Promise<void> {
    const pushToken = await registrar.register(channelName);
    if (isStopped) return;
    if (!pushToken.ok) {
      // A retry would repeat the system's permission prompt.
      if (pushToken.error.code === "permission_denied") stopRegistration();
      return;
    }
    if (!(await api.savePushToken({ ...pushToken.value, language })).ok) return;
    registeredBearerToken = bearerToken;
    options.onRegistered();
  }

  function registerIfNeeded(): void {
    const { isOnline, isInitialSyncComplete, lastSyncAt } = engine.getStatus();
    if (!isOnline || !isInitialSyncComplete || isRegistering) return;
    if (lastSyncAt === attemptedSyncAt || api.getToken() === registeredBearerToken) return;
    attemptedSyncAt = lastSyncAt;
    isRegistering = true;
    void registerDevice(api.getToken())
      .catch((error: unknown) => console.error("Push registration failed", error))
      .finally(() => (isRegistering = false));
  }

  const unsubscribe = engine.subscribe(registerIfNeeded);
  registerIfNeeded();
  return stopRegistration;
}
