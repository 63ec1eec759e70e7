import type { BleClient } from "@/lib/services/native/bluetooth/ble-client";

type StateListener = Parameters<BleClient["onStateChange"]>[0];
type BleState = Parameters<StateListener>[0];
type ScanListener = Parameters<BleClient["startDeviceScan"]>[2];

export interface FakePrinterOptions {
  /** The states that the adapter reports in turn; it stays in the last. */
  states?: BleState[];
  maxMtu?: number;
  serviceUuid?: string;
  characteristicUuid?: string;
  acknowledgesWrites?: boolean;
  connectErrorCode?: number;
  disconnectsAfterByteCount?: number;
}

export function createBleError(errorCode: number): Error {
  return Object.assign(new Error(`BLE error ${errorCode}`), { errorCode });
}

/** One printer behind a manager that records every call that a real one would refuse. */
export function createFakeBleManager({
  states = ["Unknown", "PoweredOn"],
  maxMtu = 23,
  serviceUuid = "000018f0-0000-1000-8000-00805f9b34fb",
  characteristicUuid = "00002af1-0000-1000-8000-00805f9b34fb",
  acknowledgesWrites = true,
  connectErrorCode,
  disconnectsAfterByteCount = Infinity,
}: FakePrinterOptions = {}) {
  const record = {
    state: "Unknown" as BleState,
    phase: "disconnected" as "disconnected" | "connected" | "discovered" | "writing",
    mtu: 23,
    connectionCount: 0,
    chunks: [] as Buffer[],
    violations: [] as string[],
    scanListener: undefined as ScanListener | undefined,
  };

  function assertAllowed(isAllowed: boolean, violation: string): void {
    if (isAllowed) return;
    record.violations.push(violation);
    throw new Error(violation);
  }

  function createWriter(
    isAcknowledged: boolean,
  ): BleClient["writeCharacteristicWithResponseForDevice"] {
    return async (_deviceId, service, characteristic, base64Value) => {
      const chunk = Buffer.from(base64Value, "base64");
      assertAllowed(record.phase === "discovered", `write while ${record.phase}`);
      assertAllowed(
        service === serviceUuid && characteristic === characteristicUuid,
        "wrong target",
      );
      assertAllowed(isAcknowledged === acknowledgesWrites, "wrong write type");
      assertAllowed(
        chunk.length <= record.mtu - 3,
        `${chunk.length} bytes exceed MTU ${record.mtu}`,
      );
      if (Buffer.concat(record.chunks).length >= disconnectsAfterByteCount) {
        record.phase = "disconnected";
        throw createBleError(201);
      }
      record.phase = "writing";
      await Promise.resolve();
      record.chunks.push(chunk);
      record.phase = "discovered";
    };
  }

  const client: BleClient = {
    onStateChange(listener) {
      void Promise.resolve().then(() =>
        states.forEach((state) => listener((record.state = state))),
      );
      return { remove() {} };
    },
    async startDeviceScan(_serviceUuids, _options, listener) {
      assertAllowed(record.state === "PoweredOn", `scan in state ${record.state}`);
      record.scanListener = listener;
    },
    stopDeviceScan: async () => void (record.scanListener = undefined),
    async connectToDevice(_deviceId, { requestMTU }) {
      assertAllowed(record.state === "PoweredOn", `connect in state ${record.state}`);
      assertAllowed(record.phase === "disconnected", `connect while ${record.phase}`);
      record.connectionCount++;
      if (connectErrorCode !== undefined) throw createBleError(connectErrorCode);
      record.mtu = Math.min(requestMTU, maxMtu);
      record.phase = "connected";
    },
    async discoverAllServicesAndCharacteristicsForDevice() {
      assertAllowed(record.phase === "connected", `discover while ${record.phase}`);
      record.phase = "discovered";
      return { mtu: record.mtu };
    },
    async servicesForDevice() {
      assertAllowed(record.phase === "discovered", `list services while ${record.phase}`);
      return [{ uuid: "00001800-0000-1000-8000-00805f9b34fb" }, { uuid: serviceUuid }];
    },
    async characteristicsForDevice(_deviceId, service) {
      assertAllowed(service === serviceUuid, `unknown service ${service}`);
      return [
        {
          uuid: characteristicUuid,
          serviceUUID: serviceUuid,
          isWritableWithResponse: acknowledgesWrites,
          isWritableWithoutResponse: true,
        },
      ];
    },
    writeCharacteristicWithResponseForDevice: createWriter(true),
    writeCharacteristicWithoutResponseForDevice: createWriter(false),
    async cancelDeviceConnection() {
      if (record.phase === "disconnected") throw createBleError(205);
      record.phase = "disconnected";
    },
  };
  return { client, record };
}
