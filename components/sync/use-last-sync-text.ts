import { useTranslation } from "react-i18next";

import { useFormat } from "@/hooks/use-format";
import { useLedger } from "@/lib/queries";

/** Returns a function that gives `today 11:20`, or the whole date for another day. */
export function useFormatRecentTime(): (instant: string) => string {
  const { t } = useTranslation("sync");
  const { formatDateTime, formatTime } = useFormat();
  const ledger = useLedger();
  return (instant) =>
    new Date(instant).toDateString() === ledger.getNow().toDateString()
      ? t("todayAt", { time: formatTime(instant) })
      : formatDateTime(instant);
}

/** Returns a function that words the instant of a device's last sync. */
export function useLastSyncText(): (lastSyncAt: string | null | undefined) => string {
  const { t } = useTranslation("sync");
  const formatRecentTime = useFormatRecentTime();
  return (lastSyncAt) =>
    lastSyncAt ? t("lastSynced", { time: formatRecentTime(lastSyncAt) }) : t("neverSynced");
}
