import type { AccountSummary, Session } from "@/lib/api/generated";
import type { SqlConnection } from "@/lib/db/sql-connection";
import type { AppServices } from "@/lib/services/app-services";

export type StorageServices = Pick<AppServices, "databases" | "secrets" | "random">;
export type StoredSession = Pick<Session, "account" | "token">;

interface AccountIndex {
  accountIds: string[];
  activeAccountId: string | null;
  /** Erasure takes several steps, so start-up finishes one that was interrupted. */
  erasingAccountIds: string[];
}

const INDEX_KEY = "accounts";
const DATABASE_KEY_BYTE_COUNT = 32;
const SECRET_NAMES = ["token", "summary", "databaseKey"] as const;

const getSecretKey = (accountId: string, name: (typeof SECRET_NAMES)[number]): string =>
  `account.${accountId}.${name}`;
const getDatabaseName = (accountId: string): string => `account-${accountId}`;

async function readIndex({ secrets }: StorageServices): Promise<AccountIndex> {
  const json = await secrets.get(INDEX_KEY);
  return json ? JSON.parse(json) : { accountIds: [], activeAccountId: null, erasingAccountIds: [] };
}

async function updateIndex(
  services: StorageServices,
  getChanges: (index: AccountIndex) => Partial<AccountIndex>,
): Promise<void> {
  const index = await readIndex(services);
  await services.secrets.set(INDEX_KEY, JSON.stringify({ ...index, ...getChanges(index) }));
}

export function saveToken(
  { secrets }: StorageServices,
  accountId: string,
  token: string,
): Promise<void> {
  return secrets.set(getSecretKey(accountId, "token"), token);
}

export function saveActiveAccountId(
  services: StorageServices,
  activeAccountId: string,
): Promise<void> {
  return updateIndex(services, () => ({ activeAccountId }));
}

/** Adds the account, or replaces its token, and makes it the active one. */
export async function saveSession(
  services: StorageServices,
  { account, token }: StoredSession,
): Promise<void> {
  // The summary holds names, so it is a secret too.
  await services.secrets.set(getSecretKey(account.id, "summary"), JSON.stringify(account));
  await saveToken(services, account.id, token);
  await updateIndex(services, ({ accountIds, erasingAccountIds }) => ({
    accountIds: [...new Set([...accountIds, account.id])],
    activeAccountId: account.id,
    erasingAccountIds: erasingAccountIds.filter((id) => id !== account.id),
  }));
}

/** The caller closes the account's database first. */
export async function eraseAccount(services: StorageServices, accountId: string): Promise<void> {
  const isOtherId = (id: string): boolean => id !== accountId;
  await updateIndex(services, ({ accountIds, erasingAccountIds }) => ({
    accountIds: accountIds.filter(isOtherId),
    erasingAccountIds: [...erasingAccountIds, accountId],
  }));
  await services.databases.erase(getDatabaseName(accountId));
  for (const name of SECRET_NAMES) await services.secrets.delete(getSecretKey(accountId, name));
  await updateIndex(services, ({ erasingAccountIds }) => ({
    erasingAccountIds: erasingAccountIds.filter(isOtherId),
  }));
}

export async function loadSessions(
  services: StorageServices,
): Promise<{ sessions: StoredSession[]; activeAccountId: string | null }> {
  const { accountIds, activeAccountId, erasingAccountIds } = await readIndex(services);
  for (const accountId of erasingAccountIds) await eraseAccount(services, accountId);

  const sessions: StoredSession[] = [];
  for (const accountId of accountIds) {
    const summary = await services.secrets.get(getSecretKey(accountId, "summary"));
    // The server answers an empty token as it does an expired one, which keeps the outbox.
    const token = (await services.secrets.get(getSecretKey(accountId, "token"))) ?? "";
    if (summary) sessions.push({ account: JSON.parse(summary) as AccountSummary, token });
  }
  return { sessions, activeAccountId };
}

/**
 * Opens the account's database, creating it where it is missing: iOS keeps secrets across a
 * reinstall, but not files. The new database then registers for a device code of its own.
 */
export async function openAccountDatabase(
  { databases, secrets, random }: StorageServices,
  accountId: string,
): Promise<SqlConnection> {
  const name = getDatabaseName(accountId);
  const secretKey = getSecretKey(accountId, "databaseKey");
  const storedKey = await secrets.get(secretKey);
  if (storedKey) return databases.open(name, storedKey);

  // A file without its key, as after a restore onto another phone, can never be read.
  if (await databases.exists(name)) await databases.erase(name);
  const bytes = random.getBytes(DATABASE_KEY_BYTE_COUNT);
  const key = Array.from(bytes, (byte) => byte.toString(16).padStart(2, "0")).join("");
  await secrets.set(secretKey, key);
  return databases.open(name, key);
}
