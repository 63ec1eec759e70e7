import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "@/components/ui";

export function ZeroBalanceBadge({ hasWriteOff }: { hasWriteOff: boolean }): ReactElement {
  const { t } = useTranslation("customers");
  return hasWriteOff ? (
    <Badge icon="money-off" label={t("writtenOff")} />
  ) : (
    <Badge icon="check" tone="success" label={t("filters.paid_up")} />
  );
}
