import { WebSocket } from "ws";

import { listCustomers } from "@/lib/db/customers";
import { createAccountsStore, selectActiveRuntime } from "@/store/accounts";
import { startDevServer } from "@/testing/dev-server";
import { addCustomer } from "@/testing/ledger-scenario";
import { createPhone, openShop, signIn } from "@/testing/sign-in";
import { openSyncedDevice } from "@/testing/test-device";
import { createTestServices } from "@/testing/test-services";
import { waitUntil } from "@/testing/wait-until";

let server;
let cleanups = [];

beforeAll(async () => {
  // Phones and browsers have this global, and Node 20 does not.
  globalThis.WebSocket = WebSocket;
  server = await startDevServer();
});
afterEach(async () => {
  await Promise.all(cleanups.map((cleanup) => cleanup()));
  cleanups = [];
});
afterAll(() => server.stop());

async function launchApp(
  services = createTestServices({ serverUrl: server.url }),
  isOnline = true,
) {
  const erasures = [];
  const store = createAccountsStore(services, {
    onAccountErased: (account, reason) => erasures.push([account.id, reason]),
  });
  cleanups.push(store.getState().closeAccounts);
  store.getState().setOnline(isOnline);
  await store.getState().openAccounts();
  return {
    ...store.getState(),
    store,
    services,
    erasures,
    getActive: () => selectActiveRuntime(store.getState()),
  };
}

async function addShop(app) {
  const phone = createPhone();
  await app.addSession(await openShop(server.url, phone));
  const runtime = app.getActive();
  await runtime.engine.syncNow();
  return { ...runtime, phone };
}

async function openOtherDevice(phone) {
  const device = await openSyncedDevice(server.url, await signIn(server.url, phone));
  cleanups.push(device.close);
  return device;
}

const listNames = async (ledger) => (await listCustomers(ledger, {})).map(({ name }) => name);

test("the inactive account keeps syncing into its own database", async () => {
  const app = await launchApp();
  const first = await addShop(app);
  const second = await addShop(app);
  const otherDevice = await openOtherDevice(first.phone);

  await addCustomer(otherDevice.ledger, { name: "Lina" });
  await otherDevice.sync();

  await waitUntil("Lina arrives", async () => (await listNames(first.ledger)).includes("Lina"));
  expect(app.getActive().account.id).toBe(second.account.id);
  expect(await listNames(second.ledger)).toEqual([]);
});

test("reopens the active account offline, with its outbox", async () => {
  const app = await launchApp();
  const first = await addShop(app);
  await addShop(app);
  await app.switchAccount(first.account.id);
  app.setOnline(false);
  await addCustomer(first.ledger, { name: "Lina" });
  await app.closeAccounts();

  const { ledger, engine } = (await launchApp(app.services, false)).getActive();

  expect(await listNames(ledger)).toEqual(["Lina"]);
  await waitUntil("the outbox is counted", () => engine.getStatus().waitingCount === 1);
});

test("signing out erases that account alone and ends its session", async () => {
  const app = await launchApp();
  const first = await addShop(app);
  const second = await addShop(app);

  await app.signOut(second.account.id);

  expect(app.getActive().account.id).toBe(first.account.id);
  expect(await app.services.databases.exists(`account-${first.account.id}`)).toBe(true);
  expect(await app.services.databases.exists(`account-${second.account.id}`)).toBe(false);
  await waitUntil("the token is refused", async () => !(await second.api.listSessions()).ok);
});

test.each([
  ["the network returns", (app) => app.setNetworkReachable(true)],
  ["the app is launched again", (app) => launchApp(app.services)],
])("a sign-out with no network ends the session once %s", async (_, reconnect) => {
  const app = await launchApp();
  const { account, phone } = await addShop(app);
  const { api } = await openOtherDevice(phone);
  app.setNetworkReachable(false);
  await app.signOut(account.id);
  expect((await api.listSessions()).value).toHaveLength(2);

  await reconnect(app);

  await waitUntil(
    "the token is deleted",
    async () => (await app.services.secrets.get("pendingSignOuts")) === null,
  );
  expect((await api.listSessions()).value).toMatchObject([{ isCurrent: true }]);
});

test("refuses a third account", async () => {
  const app = await launchApp();
  await addShop(app);
  await addShop(app);

  await expect(addShop(app)).rejects.toThrow("At most 2 accounts");
});

test("erases an account that was signed out remotely", async () => {
  const app = await launchApp();
  const { account, engine, phone } = await addShop(app);
  const { api } = await openOtherDevice(phone);
  await api.revokeSession((await api.listSessions()).value.find(({ isCurrent }) => !isCurrent).id);

  await engine.syncNow();

  await waitUntil("the account is erased", () => app.erasures.length > 0);
  expect(app.erasures).toEqual([[account.id, "session_revoked"]]);
  expect(await app.services.databases.exists(`account-${account.id}`)).toBe(false);
});

test("signing in again after expiry sends the writes made meanwhile", async () => {
  const app = await launchApp();
  const { api, engine, ledger, phone } = await addShop(app);
  await api.signOut();
  await addCustomer(ledger, { name: "Lina" });
  await engine.syncNow();
  expect(engine.getStatus()).toMatchObject({ isTokenExpired: true, waitingCount: 1 });

  await app.addSession(await signIn(server.url, phone));
  await engine.syncNow();

  expect(await listNames((await openOtherDevice(phone)).ledger)).toEqual(["Lina"]);
});

test("a token without its database downloads the ledger under a new device code", async () => {
  const app = await launchApp();
  const shop = await addShop(app);
  await addCustomer(shop.ledger, { name: "Lina" });
  await shop.engine.syncNow();
  await app.closeAccounts();
  await app.services.databases.erase(`account-${shop.account.id}`);

  const { ledger, engine } = (await launchApp(app.services)).getActive();
  await engine.syncNow();

  expect(await listNames(ledger)).toEqual(["Lina"]);
  expect(ledger.getDeviceState().device_code).toBe("B");
});
