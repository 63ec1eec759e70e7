import { useTranslation } from "react-i18next";

import { useFormat } from "@/hooks/use-format";
import { isCalendarDate } from "@/lib/ledger";

/** What a date input shows for `value` while it is not being edited. */
export function useDateText(value: string, today: string | undefined): string {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  if (!isCalendarDate(value)) return t("fields.choose");
  return value === today ? t("today") : formatDate(value);
}
