import { createFailure, createSuccess, type Result } from "@/lib/ledger/result";
import type { PermissionDenied } from "../files";

type PermissionCall = () => Promise<{ granted: boolean; canAskAgain: boolean }>;

/** The two functions that each Expo module with a permission exports. */
interface PermissionModule {
  getPermissionsAsync: PermissionCall;
  requestPermissionsAsync: PermissionCall;
}

/**
 * Requests the permission only when a prompt can change it. On Android every request pauses the
 * app, even with no prompt, and the return to the foreground starts a sync and the app lock.
 */
export async function ensurePermission(
  module: PermissionModule,
): Promise<Result<void, PermissionDenied>> {
  const current = await module.getPermissionsAsync();
  const needsPrompt = !current.granted && current.canAskAgain;
  const { granted, canAskAgain } = needsPrompt ? await module.requestPermissionsAsync() : current;
  return granted
    ? createSuccess(undefined)
    : createFailure({ code: "permission_denied", canAskAgain });
}
