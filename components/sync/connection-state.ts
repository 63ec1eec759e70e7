import type { IconName } from "@/components/ui";
import type { Tone } from "@/constants/theme";
import type { SyncStatus } from "@/lib/sync/sync-status";

export type ConnectionState = "online" | "offline" | "noNetwork" | "unreachable" | "expired";

export const CONNECTION_STYLES: Record<ConnectionState, { icon: IconName; tone: Tone }> = {
  online: { icon: "cloud-done", tone: "success" },
  offline: { icon: "cloud-off", tone: "warning" },
  noNetwork: { icon: "wifi-off", tone: "danger" },
  unreachable: { icon: "sync-problem", tone: "danger" },
  expired: { icon: "lock-clock", tone: "danger" },
};

export function getConnectionState(status: SyncStatus): ConnectionState {
  if (!status.isOnline) return "offline";
  if (!status.isNetworkReachable) return "noNetwork";
  if (status.isTokenExpired) return "expired";
  return status.errorCode ? "unreachable" : "online";
}
