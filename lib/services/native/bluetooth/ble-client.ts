import type { Characteristic, Device, State } from "react-native-ble-plx";

export type WritableCharacteristic = Pick<
  Characteristic,
  "uuid" | "serviceUUID" | "isWritableWithResponse" | "isWritableWithoutResponse"
>;

type WriteFunction = (
  deviceId: string,
  serviceUuid: string,
  characteristicUuid: string,
  base64Value: string,
) => Promise<unknown>;

/** The part of react-native-ble-plx's `BleManager` that printing uses. */
export interface BleClient {
  onStateChange(listener: (state: `${State}`) => void, emitCurrentState: true): { remove(): void };
  startDeviceScan(
    serviceUuids: null,
    options: null,
    listener: (
      error: Error | null,
      device: Pick<Device, "id" | "name" | "localName"> | null,
    ) => void,
  ): Promise<void>;
  stopDeviceScan(): Promise<void>;
  connectToDevice(
    deviceId: string,
    options: { requestMTU: number; timeout: number },
  ): Promise<unknown>;
  discoverAllServicesAndCharacteristicsForDevice(deviceId: string): Promise<Pick<Device, "mtu">>;
  servicesForDevice(deviceId: string): Promise<{ uuid: string }[]>;
  characteristicsForDevice(
    deviceId: string,
    serviceUuid: string,
  ): Promise<WritableCharacteristic[]>;
  writeCharacteristicWithResponseForDevice: WriteFunction;
  writeCharacteristicWithoutResponseForDevice: WriteFunction;
  cancelDeviceConnection(deviceId: string): Promise<unknown>;
}
