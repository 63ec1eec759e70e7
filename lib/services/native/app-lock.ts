import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from "expo-local-authentication";
import type { AppLock } from "../app-services";

export const nativeAppLock: AppLock = {
  isAvailable: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  authenticate: async (promptMessage) => (await authenticateAsync({ promptMessage })).success,
};
