import { PermissionsAndroid, Platform } from "react-native";
import { createFailure, createSuccess, type Result } from "@/lib/ledger/result";
import type { PermissionDenied } from "../../files";

const ANDROID_12_API_LEVEL = 31;

export async function requestBluetoothPermission(): Promise<Result<void, PermissionDenied>> {
  // iOS prompts by itself when the manager is created, and reports a refusal as a state.
  if (Platform.OS !== "android") return createSuccess(undefined);
  const { PERMISSIONS, RESULTS } = PermissionsAndroid;
  const statuses = Object.values(
    await PermissionsAndroid.requestMultiple(
      Platform.Version >= ANDROID_12_API_LEVEL
        ? [PERMISSIONS.BLUETOOTH_SCAN, PERMISSIONS.BLUETOOTH_CONNECT]
        : [PERMISSIONS.ACCESS_FINE_LOCATION],
    ),
  );
  if (statuses.every((status) => status === RESULTS.GRANTED)) return createSuccess(undefined);
  const canAskAgain = !statuses.includes(RESULTS.NEVER_ASK_AGAIN);
  return createFailure({ code: "permission_denied", canAskAgain });
}
