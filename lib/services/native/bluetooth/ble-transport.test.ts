import { createBleError, createFakeBleManager } from "@/testing/fake-ble-manager";
import { createBleTransport } from "./ble-transport";

const JOB = Uint8Array.from({ length: 250 }, (_, index) => index);
const SUCCESS = { ok: true, value: undefined };

function createSubject(options = {}, permission = SUCCESS) {
  const { client, record } = createFakeBleManager(options);
  const delays = [];
  const fractions = [];
  const createClient = jest.fn(() => client);
  const transport = createBleTransport({
    createClient,
    requestPermission: async () => permission,
    sleep: async (milliseconds) => void delays.push(milliseconds),
  });
  const send = (bytes = JOB) => transport.send("id", bytes, (value) => fractions.push(value));
  return { transport, send, record, delays, fractions, createClient };
}

async function waitForScanListener(record) {
  while (!record.scanListener) await new Promise(setImmediate);
  return record.scanListener;
}

describe("send", () => {
  test.each([
    [23, [20, 20, 20, 20, 20, 20, 20, 20, 20, 20, 20, 20, 10]],
    [517, [100, 100, 50]],
  ])("delivers every byte in chunks that fit a printer with MTU %i", async (maxMtu, expected) => {
    const { send, record } = createSubject({ maxMtu });
    expect(await send()).toEqual(SUCCESS);
    expect(record.chunks.map((chunk) => chunk.length)).toEqual(expected);
    expect([...Buffer.concat(record.chunks)]).toEqual([...JOB]);
    expect(record).toMatchObject({ violations: [], phase: "disconnected" });
  });

  test("reports progress up to 1", async () => {
    const { send, fractions } = createSubject({ maxMtu: 185 });
    await send();
    expect(fractions).toEqual([0.4, 0.8, 1]);
  });

  test("paces unacknowledged writes and lets them drain before disconnecting", async () => {
    const { send, delays } = createSubject({ maxMtu: 185, acknowledgesWrites: false });
    expect(await send()).toEqual(SUCCESS);
    expect(delays).toEqual([20, 20, 20, 500]);
  });

  test("finds a vendor-specific characteristic", async () => {
    const { send } = createSubject({
      serviceUuid: "49535343-fe7d-4ae5-8fa9-9fafd205e455",
      characteristicUuid: "49535343-8841-43f4-a8d4-ecbe34729bb3",
    });
    expect(await send()).toEqual(SUCCESS);
  });

  test("runs concurrent jobs one after the other", async () => {
    const { send, record } = createSubject();
    await Promise.all([send(new Uint8Array(30).fill(1)), send(new Uint8Array(30).fill(2))]);
    expect(record.chunks.map((chunk) => chunk[0])).toEqual([1, 1, 2, 2]);
    expect(record.violations).toEqual([]);
  });

  test.each([
    [{ states: ["Unknown", "PoweredOff"] }, { code: "bluetooth_off" }],
    [{ states: ["Unsupported"] }, { code: "bluetooth_unsupported" }],
    [{ states: ["Unauthorized"] }, { code: "permission_denied", canAskAgain: false }],
    [{ connectErrorCode: 102 }, { code: "bluetooth_off" }],
    [{ connectErrorCode: 2 }, { code: "printer_not_found" }],
    [{ connectErrorCode: 204 }, { code: "printer_not_found" }],
    [{ serviceUuid: "0000ae30-0000-1000-8000-00805f9b34fb" }, { code: "printer_incompatible" }],
  ])("writes nothing with %j and fails with %j", async (options, error) => {
    const { send, record } = createSubject(options);
    expect(await send()).toEqual({ ok: false, error });
    expect(record).toMatchObject({ chunks: [], violations: [], phase: "disconnected" });
  });

  test("does not retry a job whose connection is lost", async () => {
    const { send, record } = createSubject({ disconnectsAfterByteCount: 40 });
    expect(await send()).toEqual({ ok: false, error: { code: "connection_lost" } });
    expect(record.connectionCount).toBe(1);
    expect(record.chunks).toHaveLength(2);
  });

  test("creates no manager while the permission is denied", async () => {
    const denial = { ok: false, error: { code: "permission_denied", canAskAgain: true } };
    const { send, createClient } = createSubject({}, denial);
    expect(await send()).toEqual(denial);
    expect(createClient).not.toHaveBeenCalled();
  });
});

describe("scan", () => {
  test("reports each named device once and stops when aborted", async () => {
    const { transport, record } = createSubject();
    const controller = new AbortController();
    const printers = [];
    const result = transport.scan((printer) => printers.push(printer), controller.signal);
    const listener = await waitForScanListener(record);
    listener(null, { id: "a", name: null, localName: null });
    listener(null, { id: "b", name: "MTP-II", localName: null });
    listener(null, { id: "b", name: "MTP-II", localName: null });
    listener(null, { id: "a", name: null, localName: "RPP02N" });
    controller.abort();

    expect(await result).toEqual(SUCCESS);
    expect(printers).toEqual([
      { deviceId: "b", name: "MTP-II" },
      { deviceId: "a", name: "RPP02N" },
    ]);
    expect(record).toMatchObject({ scanListener: undefined, violations: [] });
  });

  test("fails when location services are off", async () => {
    const { transport, record } = createSubject();
    const result = transport.scan(() => {}, new AbortController().signal);
    (await waitForScanListener(record))(createBleError(601), null);
    expect(await result).toEqual({ ok: false, error: { code: "location_off" } });
  });
});
