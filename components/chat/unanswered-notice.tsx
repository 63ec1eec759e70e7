import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui";
import type { ApiError } from "@/lib/api/api-error";

const WORDED_CODES = ["timeout", "unreachable", "chat_unavailable"] as const;
const SECONDS_PER_MINUTE = 60;

interface UnansweredNoticeProps {
  /** Absent for a question of an earlier visit or of another device. */
  error?: ApiError;
  /** Absent while no request can be made. */
  onRetry?: () => void;
}

export function UnansweredNotice({ error, onRetry }: UnansweredNoticeProps): ReactElement {
  const { t } = useTranslation(["chat", "common"]);
  if (error?.code === "chat_not_configured") {
    return <Banner tone="neutral" title={t("notSetUp.title")} message={t("notSetUp.message")} />;
  }
  const minuteCount = Math.max(Math.ceil((error?.retryAfterSeconds ?? 0) / SECONDS_PER_MINUTE), 1);
  const message =
    error?.code === "rate_limited"
      ? t("rateLimited", { count: minuteCount })
      : t(`errors.${WORDED_CODES.find((code) => code === error?.code) ?? "unanswered"}`);
  return (
    <Banner
      tone="warning"
      message={message}
      action={onRetry && { label: t("common:actions.retry"), onPress: onRetry }}
    />
  );
}
