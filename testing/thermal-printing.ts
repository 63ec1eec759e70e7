import { act, fireEvent, screen } from "@testing-library/react-native";
import UPNG from "upng-js";
import { createVirtualPrinter, type VirtualPrinter } from "@/dev/services/virtual-printer";
import type { ThermalPrinting } from "@/lib/services/printer";

const CAPTURE_SIZE = 32;

/** A virtual printer. Jest draws nothing, so every capture is a black square. */
export function createTestThermalPrinting(): ThermalPrinting & { transport: VirtualPrinter } {
  const pixels = new Uint32Array(CAPTURE_SIZE ** 2).fill(0xff000000);
  const png = new Uint8Array(UPNG.encode([pixels.buffer], CAPTURE_SIZE, CAPTURE_SIZE, 0));
  return { transport: createVirtualPrinter(), captureView: async () => png };
}

/** Jest has no layout engine, so the event that starts a print attempt is fired here. */
export async function layOutSlip(): Promise<void> {
  const slip = await screen.findByTestId("thermal-slip", { includeHiddenElements: true });
  await act(async () => fireEvent(slip, "layout"));
}
