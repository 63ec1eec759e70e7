import type { BleClient, WritableCharacteristic } from "./ble-client";

function expandUuid(shortUuid: string): string {
  return `0000${shortUuid}-0000-1000-8000-00805f9b34fb`;
}

/**
 * Service and write characteristic pairs that take ESC/POS, in order of preference. No other
 * characteristic is tried, because the user may have picked a device that is not a printer.
 */
const PRINTER_CHARACTERISTICS = [
  [expandUuid("18f0"), expandUuid("2af1")],
  ["49535343-fe7d-4ae5-8fa9-9fafd205e455", "49535343-8841-43f4-a8d4-ecbe34729bb3"],
  ["e7810a71-73ae-499d-8c15-faa9aef0c3f2", "bef8d6c9-9c21-4c9e-b632-bd58c1009f9f"],
  [expandUuid("ff00"), expandUuid("ff02")],
  [expandUuid("ffe0"), expandUuid("ffe1")],
] as const;

export async function findPrinterCharacteristic(
  client: BleClient,
  deviceId: string,
): Promise<WritableCharacteristic | undefined> {
  const services = await client.servicesForDevice(deviceId);
  for (const [serviceUuid, characteristicUuid] of PRINTER_CHARACTERISTICS) {
    if (!services.some((service) => service.uuid.toLowerCase() === serviceUuid)) continue;
    const characteristic = (await client.characteristicsForDevice(deviceId, serviceUuid)).find(
      (candidate) =>
        candidate.uuid.toLowerCase() === characteristicUuid &&
        (candidate.isWritableWithResponse || candidate.isWritableWithoutResponse),
    );
    if (characteristic) return characteristic;
  }
  return undefined;
}
