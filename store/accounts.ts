import { createStore, type StoreApi } from "zustand/vanilla";

import type { AccountSummary } from "@/lib/api/generated";
import type { AppServices } from "@/lib/services/app-services";

import {
  type AccountEndReason,
  type AccountRuntime,
  closeAccountRuntime,
  openAccountRuntime,
} from "./account-runtime";
import {
  eraseAccount,
  loadSessions,
  saveActiveAccountId,
  saveSession,
  type StoredSession,
} from "./account-storage";
import { addPendingSignOut, removePendingSignOuts, sendPendingSignOuts } from "./pending-sign-outs";

const MAX_ACCOUNT_COUNT = 2;

/** Why the sign-in screens are shown although an account is signed in. */
export type SignInPurpose = "add" | "renew";

export interface AccountsState {
  runtimes: AccountRuntime[];
  activeAccountId: string | null;
  /** False until the active account changes. After that, the launch URL is another account's. */
  hasSwitchedAccount: boolean;
  signInPurpose: SignInPurpose | null;
  /** Opens the stored accounts and starts syncing them. */
  openAccounts(): Promise<void>;
  /** Closes every account and erases nothing. */
  closeAccounts(): Promise<void>;
  /** Adds the account, or gives a signed-in one its new token, and makes it the active one. */
  addSession(session: StoredSession): Promise<void>;
  switchAccount(accountId: string): Promise<void>;
  /** Erases the account's data on this device, unsynced writes included. */
  signOut(accountId: string): Promise<void>;
  setSignInPurpose(purpose: SignInPurpose | null): void;
  setOnline(isOnline: boolean): void;
  setNetworkReachable(isNetworkReachable: boolean): void;
}

export type AccountsStore = StoreApi<AccountsState>;

export interface AccountsStoreOptions {
  /** `reason` is absent after the user's own sign-out. */
  onAccountErased?(account: AccountSummary, reason?: AccountEndReason): void;
}

export function createAccountsStore(
  services: AppServices,
  options: AccountsStoreOptions = {},
): AccountsStore {
  let isOnline = true;
  let isNetworkReachable = true;
  /** False while another browser tab may own the stored secrets. */
  let areAccountsOpen = false;
  let lastOperation: Promise<unknown> = Promise.resolve();

  /** Operations change files and secrets in several steps, so they run one at a time. */
  function enqueueOperation(operation: () => Promise<void>): Promise<void> {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => undefined);
    return result;
  }

  /** Runs in the background, since signing out has to work with no network. */
  function flushPendingSignOuts(): void {
    if (!areAccountsOpen || !isNetworkReachable) return;
    sendPendingSignOuts(services)
      .then(async (tokens) => {
        if (tokens.length > 0)
          await enqueueOperation(() => removePendingSignOuts(services, tokens));
      })
      .catch(console.error);
  }

  return createStore<AccountsState>((set, get) => {
    const findRuntime = (accountId: string | null) =>
      get().runtimes.find(({ account }) => account.id === accountId);

    /** Falls back to the first account when `accountId` is not among `runtimes`. */
    function activateAccount(accountId: string | null, runtimes = get().runtimes): void {
      const runtime = runtimes.find(({ account }) => account.id === accountId) ?? runtimes[0];
      const activeAccountId = runtime?.account.id ?? null;
      const { activeAccountId: previousId, hasSwitchedAccount } = get();
      const isSwitch = previousId !== null && previousId !== activeAccountId;
      set({ runtimes, activeAccountId, hasSwitchedAccount: hasSwitchedAccount || isSwitch });
    }

    async function startRuntime(session: StoredSession): Promise<void> {
      const runtime = await openAccountRuntime(services, session, {
        isOnline,
        onAccountEnded: (reason) =>
          void enqueueOperation(() => removeAccount(session.account.id, reason)).catch(
            console.error,
          ),
      });
      set(({ runtimes }) => ({ runtimes: [...runtimes, runtime] }));
      runtime.engine.setOnline(isOnline);
      runtime.engine.setNetworkReachable(isNetworkReachable);
      runtime.engine.start();
    }

    async function closeRuntimes(): Promise<void> {
      const { runtimes } = get();
      areAccountsOpen = false;
      set({ runtimes: [], activeAccountId: null });
      await Promise.all(runtimes.map(closeAccountRuntime));
    }

    async function removeAccount(accountId: string, reason?: AccountEndReason): Promise<void> {
      const runtime = findRuntime(accountId);
      if (!runtime) return;
      activateAccount(
        get().activeAccountId,
        get().runtimes.filter((other) => other !== runtime),
      );
      await closeAccountRuntime(runtime);
      await addPendingSignOut(services, runtime.api.getToken());
      await eraseAccount(services, accountId);
      flushPendingSignOuts();
      options.onAccountErased?.(runtime.account, reason);
    }

    async function addSession(session: StoredSession): Promise<void> {
      const runtime = findRuntime(session.account.id);
      if (!hasRoomForAccount(get().runtimes, session.account.id)) {
        throw new RangeError(`At most ${MAX_ACCOUNT_COUNT} accounts can be signed in`);
      }
      await saveSession(services, session);
      if (runtime) {
        // Otherwise the replaced session would stay in the shop's list of devices.
        await addPendingSignOut(services, runtime.api.getToken());
        runtime.engine.setToken(session.token);
        flushPendingSignOuts();
      } else {
        await startRuntime(session);
      }
      activateAccount(session.account.id);
      set({ signInPurpose: null });
    }

    return {
      runtimes: [],
      activeAccountId: null,
      hasSwitchedAccount: false,
      signInPurpose: null,
      openAccounts: () =>
        enqueueOperation(async () => {
          await closeRuntimes();
          const { sessions, activeAccountId } = await loadSessions(services);
          for (const session of sessions) await startRuntime(session);
          activateAccount(activeAccountId);
          areAccountsOpen = true;
          flushPendingSignOuts();
        }),
      closeAccounts: () => enqueueOperation(closeRuntimes),
      addSession: (session) => enqueueOperation(() => addSession(session)),
      switchAccount: (accountId) =>
        enqueueOperation(async () => {
          await saveActiveAccountId(services, accountId);
          activateAccount(accountId);
        }),
      signOut: (accountId) => enqueueOperation(() => removeAccount(accountId)),
      setSignInPurpose: (signInPurpose) => set({ signInPurpose }),
      setOnline(value) {
        isOnline = value;
        get().runtimes.forEach(({ engine }) => engine.setOnline(value));
      },
      setNetworkReachable(value) {
        isNetworkReachable = value;
        get().runtimes.forEach(({ engine }) => engine.setNetworkReachable(value));
        flushPendingSignOuts();
      },
    };
  });
}

export function selectActiveRuntime({
  runtimes,
  activeAccountId,
}: AccountsState): AccountRuntime | undefined {
  return runtimes.find(({ account }) => account.id === activeAccountId);
}

/** An account that is signed in already needs no room. Without `accountId`, asks about a new one. */
export function hasRoomForAccount(
  runtimes: readonly AccountRuntime[],
  accountId?: string,
): boolean {
  return (
    runtimes.length < MAX_ACCOUNT_COUNT || runtimes.some(({ account }) => account.id === accountId)
  );
}
