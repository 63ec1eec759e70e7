import type { GestureResponderEvent } from "react-native";

/** `detail` is the browser's count of consecutive clicks at one position, whatever their targets. */
export function detectRepeatedTap(
  event: (GestureResponderEvent & { detail?: number }) | undefined,
): boolean {
  return (event?.detail ?? 0) > 1;
}
