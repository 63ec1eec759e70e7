import type { GestureResponderEvent } from "react-native";

const DOUBLE_TAP_INTERVAL_MS = 400;

let lastTimestamp = -Infinity;

/**
 * Records the tap and returns whether it follows the previous one within the double-tap interval.
 * A press that is not a touch, such as a screen reader's, has no timestamp and is never a repeat.
 */
export function detectRepeatedTap(event: GestureResponderEvent | undefined): boolean {
  const timestamp = event?.nativeEvent.timestamp;
  if (timestamp === undefined) return false;
  const intervalMs = timestamp - lastTimestamp;
  lastTimestamp = timestamp;
  return intervalMs >= 0 && intervalMs < DOUBLE_TAP_INTERVAL_MS;
}
