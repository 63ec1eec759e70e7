import { fromByteArray } from "base64-js";
import { createFailure, createSuccess, type Result } from "@/lib/ledger/result";
import type { PermissionDenied } from "../../files";
import type { DiscoveredPrinter, PrinterError, PrinterTransport } from "../../printer";
import type { BleClient, WritableCharacteristic } from "./ble-client";
import { findPrinterCharacteristic } from "./printer-characteristic";

type PrinterResult = Result<void, PrinterError>;

const CONNECT_TIMEOUT_MS = 10_000;
const STATE_TIMEOUT_MS = 30_000;
const REQUESTED_MTU = 185;
const ATT_HEADER_BYTE_COUNT = 3;
/** Low-end printers drop larger writes whatever MTU they agree to. */
const MAX_CHUNK_BYTE_COUNT = 100;
const UNACKNOWLEDGED_WRITE_DELAY_MS = 20;
/** Disconnecting discards unacknowledged writes that the phone still has queued. */
const DRAIN_DELAY_MS = 500;

const PERMANENT_DENIAL: PrinterError = { code: "permission_denied", canAskAgain: false };

const RESULTS_BY_STATE: Record<string, PrinterResult> = {
  PoweredOn: createSuccess(undefined),
  PoweredOff: createFailure({ code: "bluetooth_off" }),
  Unsupported: createFailure({ code: "bluetooth_unsupported" }),
  Unauthorized: createFailure(PERMANENT_DENIAL),
};

/** Keyed by react-native-ble-plx's `BleErrorCode`. */
const ERRORS_BY_BLE_CODE: Record<number, PrinterError> = {
  100: { code: "bluetooth_unsupported" },
  101: PERMANENT_DENIAL,
  102: { code: "bluetooth_off" },
  601: { code: "location_off" },
};

export interface BleTransportDependencies {
  /** Called on first use only, since creating the manager makes iOS ask for permission. */
  createClient(): BleClient;
  requestPermission(): Promise<Result<void, PermissionDenied>>;
  sleep(milliseconds: number): Promise<void>;
}

function convertBleError(error: unknown): PrinterResult {
  const errorCode = error instanceof Error && "errorCode" in error ? Number(error.errorCode) : 0;
  return createFailure(ERRORS_BY_BLE_CODE[errorCode] ?? { code: "printer_not_found" });
}

/** The state is `Unknown` just after the manager is created, and while iOS shows its prompt. */
function waitForKnownState(client: BleClient): Promise<PrinterResult> {
  return new Promise((resolve) => {
    const timer = setTimeout(
      () => resolveState(createFailure({ code: "bluetooth_off" })),
      STATE_TIMEOUT_MS,
    );
    const subscription = client.onStateChange((state) => {
      const result = RESULTS_BY_STATE[state];
      if (result) resolveState(result);
    }, true);
    function resolveState(result: PrinterResult): void {
      clearTimeout(timer);
      subscription.remove();
      resolve(result);
    }
  });
}

async function scanUntilAborted(
  client: BleClient,
  onDiscover: (printer: DiscoveredPrinter) => void,
  signal: AbortSignal,
): Promise<PrinterResult> {
  if (signal.aborted) return createSuccess(undefined);
  const reportedIds = new Set<string>();
  const result = await new Promise<PrinterResult>((resolve) => {
    signal.addEventListener("abort", () => resolve(createSuccess(undefined)));
    // Unfiltered, because some printers do not advertise their service.
    client
      .startDeviceScan(null, null, (error, device) => {
        if (error) resolve(convertBleError(error));
        const name = device?.name ?? device?.localName;
        if (!device || !name || reportedIds.has(device.id)) return;
        reportedIds.add(device.id);
        onDiscover({ deviceId: device.id, name });
      })
      .catch((error: unknown) => resolve(convertBleError(error)));
  });
  await Promise.allSettled([client.stopDeviceScan()]);
  return result;
}

export function createBleTransport({
  createClient,
  requestPermission,
  sleep,
}: BleTransportDependencies): PrinterTransport {
  let sharedClient: BleClient | undefined;
  let lastJob: Promise<unknown> = Promise.resolve();

  async function runWhenReady(
    operation: (client: BleClient) => Promise<PrinterResult>,
  ): Promise<PrinterResult> {
    const permission = await requestPermission();
    if (!permission.ok) return permission;
    const client = (sharedClient ??= createClient());
    const state = await waitForKnownState(client);
    return state.ok ? operation(client) : state;
  }

  async function writeChunk(
    client: BleClient,
    deviceId: string,
    { serviceUUID, uuid, isWritableWithResponse }: WritableCharacteristic,
    chunk: Uint8Array,
  ): Promise<void> {
    const value = fromByteArray(chunk);
    if (isWritableWithResponse) {
      await client.writeCharacteristicWithResponseForDevice(deviceId, serviceUUID, uuid, value);
    } else {
      await client.writeCharacteristicWithoutResponseForDevice(deviceId, serviceUUID, uuid, value);
      await sleep(UNACKNOWLEDGED_WRITE_DELAY_MS);
    }
  }

  async function sendJob(
    client: BleClient,
    deviceId: string,
    bytes: Uint8Array,
    onProgress: (fraction: number) => void,
  ): Promise<PrinterResult> {
    let hasStartedWriting = false;
    try {
      await client.connectToDevice(deviceId, {
        requestMTU: REQUESTED_MTU,
        timeout: CONNECT_TIMEOUT_MS,
      });
      const { mtu } = await client.discoverAllServicesAndCharacteristicsForDevice(deviceId);
      const characteristic = await findPrinterCharacteristic(client, deviceId);
      if (!characteristic) return createFailure({ code: "printer_incompatible" });

      const chunkByteCount = Math.min(mtu - ATT_HEADER_BYTE_COUNT, MAX_CHUNK_BYTE_COUNT);
      hasStartedWriting = true;
      for (let offset = 0; offset < bytes.length; offset += chunkByteCount) {
        const chunk = bytes.subarray(offset, offset + chunkByteCount);
        await writeChunk(client, deviceId, characteristic, chunk);
        onProgress((offset + chunk.length) / bytes.length);
      }
      if (!characteristic.isWritableWithResponse) await sleep(DRAIN_DELAY_MS);
      return createSuccess(undefined);
    } catch (error) {
      return hasStartedWriting
        ? createFailure({ code: "connection_lost" })
        : convertBleError(error);
    } finally {
      // This rejects when the printer has already disconnected.
      await Promise.allSettled([client.cancelDeviceConnection(deviceId)]);
    }
  }

  return {
    scan: (onDiscover, signal) =>
      runWhenReady((client) => scanUntilAborted(client, onDiscover, signal)),
    send(deviceId, bytes, onProgress) {
      // Jobs run one at a time, since interleaved writes would corrupt both jobs.
      const job = lastJob.then(() =>
        runWhenReady((client) => sendJob(client, deviceId, bytes, onProgress)),
      );
      lastJob = Promise.allSettled([job]);
      return job;
    },
  };
}
