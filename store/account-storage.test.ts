import { createTestServices } from "@/testing/test-services";

import { eraseAccount, loadSessions, openAccountDatabase, saveSession } from "./account-storage";

const session = {
  token: "token-1",
  account: {
    id: "one",
    role: "merchant",
    shopId: "shop",
    shopName: "Al-Nour",
    displayName: "Omar",
  },
};

test("finishes an interrupted erasure at the next start", async () => {
  const services = createTestServices();
  await saveSession(services, session);
  await openAccountDatabase(services, "one");
  const failingDatabases = {
    ...services.databases,
    erase: () => Promise.reject(new Error("killed")),
  };
  await expect(eraseAccount({ ...services, databases: failingDatabases }, "one")).rejects.toThrow(
    "killed",
  );

  expect((await loadSessions(services)).sessions).toEqual([]);
  expect(await services.databases.exists("account-one")).toBe(false);
  expect(await services.secrets.get("account.one.token")).toBeNull();
});

test("keeps an account whose token is missing", async () => {
  const services = createTestServices();
  await saveSession(services, session);
  await services.secrets.delete("account.one.token");

  expect((await loadSessions(services)).sessions).toEqual([{ ...session, token: "" }]);
});

test("replaces a database whose key is gone", async () => {
  const services = createTestServices();
  await (await openAccountDatabase(services, "one")).execute("CREATE TABLE stale (id)", []);
  await services.secrets.delete("account.one.databaseKey");

  const connection = await openAccountDatabase(services, "one");

  expect((await connection.execute("SELECT name FROM sqlite_schema", [])).rows).toEqual([]);
});

test("gives each account a key of its own", async () => {
  const services = createTestServices();
  await openAccountDatabase(services, "one");
  await openAccountDatabase(services, "two");

  const firstKey = await services.secrets.get("account.one.databaseKey");
  expect(firstKey).toMatch(/^[0-9a-f]{64}$/);
  expect(await services.secrets.get("account.two.databaseKey")).not.toBe(firstKey);
});
