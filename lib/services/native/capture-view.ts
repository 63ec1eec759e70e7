import { toByteArray } from "base64-js";
import type { View } from "react-native";
import { captureRef } from "react-native-view-shot";

export async function captureView(view: View): Promise<Uint8Array> {
  // Without `useRenderInContext`, iOS returns a blank image for a view taller than the screen.
  const base64 = await captureRef(view, {
    format: "png",
    result: "base64",
    useRenderInContext: true,
  });
  return toByteArray(base64);
}
