import { updateDeviceState } from "@/lib/db/ledger";
import { readRecords } from "@/lib/db/records/read-records";
import { createFailure, createSuccess } from "@/lib/ledger/result";
import { buildCustomer } from "@/testing/payloads";
import { createTestLedger, enqueueMutations, TEST_NOW } from "@/testing/test-ledger";
import { waitUntil } from "@/testing/wait-until";

import { getBackoffDelayMs } from "./backoff";
import { createSyncEngine } from "./sync-engine";

const EMPTY_PAGE = {
  records: [],
  tombstones: [],
  cursor: "next",
  version: 0,
  latestVersion: 0,
  hasMore: false,
  isReset: false,
  serverTime: TEST_NOW,
  utcOffsetMinutes: 180,
};

function acceptAll({ mutations }) {
  const results = mutations.map(() => ({ status: "accepted", version: 1 }));
  return createSuccess({ results, serverTime: TEST_NOW });
}

let engine;
afterEach(() => engine?.stop());

/** The server is scripted here, for answers that the real one gives only under load or with time. */
async function setUpEngine(options = {}) {
  const ledger = await createTestLedger();
  const api = {
    getToken: () => "token",
    setToken: jest.fn(),
    pushMutations: jest.fn(async (request) => acceptAll(request)),
    pullChanges: jest.fn(async () => createSuccess(EMPTY_PAGE)),
    submitHeldMutations: jest.fn(async () => createSuccess(undefined)),
  };
  const callbacks = { saveToken: jest.fn(), onAccountEnded: jest.fn(), onError: jest.fn() };
  const openSocket = () => ({ addEventListener() {}, send() {}, close() {} });
  engine = createSyncEngine({ ledger, api, isOnline: true, openSocket, ...callbacks, ...options });
  const queueCustomers = (count, fields = {}) =>
    enqueueMutations(
      ledger,
      ...Array.from({ length: count }, () => ({
        type: "customer.create",
        payload: buildCustomer(fields),
      })),
    );
  const listBatchSizes = () =>
    api.pushMutations.mock.calls.map(([request]) => request.mutations.length);
  return { ledger, api, queueCustomers, listBatchSizes, ...callbacks };
}

test("sends nothing while offline, and the queue once online", async () => {
  const { api, queueCustomers } = await setUpEngine({ isOnline: false });
  engine.start();
  await queueCustomers(1);
  await engine.syncNow();
  expect(api.pushMutations).not.toHaveBeenCalled();
  expect(api.pullChanges).not.toHaveBeenCalled();

  engine.setOnline(true);

  await waitUntil("the first sync", () => engine.getStatus().lastSyncAt === TEST_NOW);
  expect(engine.getStatus().waitingCount).toBe(0);
});

test("aborts the request in flight on going offline", async () => {
  const { api, queueCustomers } = await setUpEngine();
  api.pushMutations.mockImplementationOnce(async (_request, signal) => {
    engine.setOnline(false);
    return createFailure({ code: signal.aborted ? "canceled" : "internal" });
  });
  await queueCustomers(1);

  await engine.syncNow();

  expect(api.pushMutations.mock.calls[0][1].aborted).toBe(true);
  expect(engine.getStatus()).toMatchObject({ isSyncing: false, errorCode: null, waitingCount: 1 });
});

test("keeps the chosen mode when the network is lost, and syncs when it returns", async () => {
  const { api } = await setUpEngine();
  engine.setNetworkReachable(false);
  engine.start();
  expect(engine.getStatus()).toMatchObject({ isOnline: true, isNetworkReachable: false });

  engine.setNetworkReachable(true);

  await waitUntil("a pull", () => api.pullChanges.mock.calls.length > 0);
});

test("merges requests made during a sync into one further sync", async () => {
  const { api } = await setUpEngine();
  const laterSyncs = [];
  api.pullChanges.mockImplementationOnce(async () => {
    laterSyncs.push(engine.syncNow(), engine.syncNow());
    return createSuccess(EMPTY_PAGE);
  });

  await engine.syncNow();
  await Promise.all(laterSyncs);

  expect(api.pullChanges).toHaveBeenCalledTimes(2);
});

test("bounds a batch by count", async () => {
  const { queueCustomers, listBatchSizes } = await setUpEngine();
  await queueCustomers(501);

  await engine.syncNow();

  expect(listBatchSizes()).toEqual([500, 1]);
});

test("bounds a batch by size", async () => {
  const { queueCustomers, listBatchSizes } = await setUpEngine();
  await queueCustomers(300, { notes: "ن".repeat(4000) });

  await engine.syncNow();

  expect(listBatchSizes()).toEqual([245, 55]);
});

test.each(["payload_too_large", "timeout"])("halves the batch after %s", async (code) => {
  const { api, queueCustomers, listBatchSizes } = await setUpEngine();
  api.pushMutations.mockResolvedValueOnce(createFailure({ code }));
  await queueCustomers(8);

  await engine.syncNow();
  await engine.syncNow();

  expect(listBatchSizes()).toEqual([8, 4, 4]);
});

test("fails a single mutation that is too large, and sends the rest", async () => {
  const { api, queueCustomers } = await setUpEngine();
  api.pushMutations.mockImplementation(async (request) =>
    request.mutations.some(({ payload }) => payload.name === "Large")
      ? createFailure({ code: "payload_too_large" })
      : acceptAll(request),
  );
  await queueCustomers(1, { name: "Large" });
  await queueCustomers(2);

  await engine.syncNow();

  expect(engine.getStatus()).toMatchObject({ waitingCount: 0, failedCount: 1 });
});

test("retries by itself after a server error", async () => {
  const { api, queueCustomers, listBatchSizes } = await setUpEngine();
  api.pushMutations.mockResolvedValueOnce(createFailure({ code: "service_unavailable" }));
  await queueCustomers(1);

  engine.start();

  await waitUntil("a successful sync", () => engine.getStatus().lastSyncAt !== null);
  expect(listBatchSizes()).toEqual([1, 1]);
});

test("doubles the backoff up to a minute, with jitter", () => {
  expect([1, 2, 3, 20].map((count) => getBackoffDelayMs(count, 1))).toEqual([1e3, 2e3, 4e3, 6e4]);
  expect(getBackoffDelayMs(3, 0)).toBe(2000);
});

test("keeps an accepted mutation applied until a pull reaches its version", async () => {
  const { ledger, queueCustomers } = await setUpEngine();
  await queueCustomers(1);

  await engine.syncNow();

  expect(await readRecords(ledger.db, "customer")).toHaveLength(1);
});

test("saves a renewed token and uses it", async () => {
  const { api, saveToken } = await setUpEngine();
  api.pullChanges.mockResolvedValueOnce(createSuccess({ ...EMPTY_PAGE, token: "renewed" }));

  await engine.syncNow();

  expect(saveToken).toHaveBeenCalledWith("renewed");
  expect(api.setToken).toHaveBeenCalledWith("renewed");
});

test("takes the clock and the shop's offset from the server", async () => {
  const { ledger, api } = await setUpEngine();
  const serverTime = "2026-03-20T21:30:00Z";
  api.pullChanges.mockResolvedValueOnce(createSuccess({ ...EMPTY_PAGE, serverTime }));

  await engine.syncNow();

  expect(ledger.getToday()).toBe("2026-03-21");
});

test("reports the progress of a download", async () => {
  const { api } = await setUpEngine();
  const firstPage = { ...EMPTY_PAGE, version: 25, latestVersion: 100, hasMore: true };
  api.pullChanges.mockResolvedValueOnce(createSuccess(firstPage));
  const fractions = new Set();
  engine.subscribe(() => fractions.add(engine.getStatus().downloadProgress));

  await engine.syncNow();

  expect(fractions).toEqual(new Set([null, 0.25]));
});

test("downloads everything again, once, after an upgrade that adds record types", async () => {
  const { ledger, api } = await setUpEngine();
  await updateDeviceState(ledger, { record_format_version: 0 });

  await engine.syncNow();
  await engine.syncNow();

  expect(api.pullChanges.mock.calls.map(([cursor]) => cursor)).toEqual(["test", null, "next"]);
});

test("erases a revoked account only after the server has taken its outbox", async () => {
  const { api, queueCustomers, onAccountEnded } = await setUpEngine();
  api.pushMutations.mockResolvedValue(createFailure({ code: "session_revoked" }));
  api.submitHeldMutations.mockResolvedValueOnce(createFailure({ code: "unreachable" }));
  await queueCustomers(1);

  await engine.syncNow();
  expect(onAccountEnded).not.toHaveBeenCalled();

  await engine.syncNow();
  expect(onAccountEnded).toHaveBeenCalledWith("session_revoked");
  await expect(queueCustomers(1)).rejects.toMatchObject({ code: "SQLITE_READONLY" });
});

test("pushes payments while an attachment upload is still running", async () => {
  const uploadAttachments = jest.fn(
    (signal) => new Promise((resolve) => (signal.onabort = () => resolve(createSuccess(null)))),
  );
  const { queueCustomers, listBatchSizes } = await setUpEngine({ uploadAttachments });
  await engine.syncNow();
  await queueCustomers(1);

  await engine.syncNow();

  expect(uploadAttachments).toHaveBeenCalledTimes(1);
  expect(listBatchSizes()).toEqual([1]);
});

test("keeps the queue when a response has too few results", async () => {
  const { api, queueCustomers, onError } = await setUpEngine();
  api.pushMutations.mockResolvedValueOnce(acceptAll({ mutations: [] }));
  await queueCustomers(1);

  await engine.syncNow();

  expect(onError).toHaveBeenCalledTimes(1);
  expect(engine.getStatus()).toMatchObject({ errorCode: "internal", waitingCount: 1 });
});
