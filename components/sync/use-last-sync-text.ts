import { useTranslation } from "react-i18next";

import { useFormat } from "@/hooks/use-format";

/** Returns a function that words the instant of a device's last sync. */
export function useLastSyncText(): (lastSyncAt: string | null | undefined) => string {
  const { t } = useTranslation("sync");
  const { formatDateTime } = useFormat();
  return (lastSyncAt) =>
    lastSyncAt ? t("lastSynced", { time: formatDateTime(lastSyncAt) }) : t("neverSynced");
}
