import { useTranslation } from "react-i18next";

import { useIsNarrowLayout } from "@/hooks/use-theme";
import { useLedger } from "@/lib/queries";

const NOON_HOUR = 12;
const EVENING_HOUR = 17;

/** Abu Omar and Abd Allah are one name each, so such a prefix keeps the word after it. */
const FIRST_NAME_PATTERN = /^(?:(?:abu|umm?|abd(?:ul|el)?|[أا]بو|[أا]م|عبد)\s+)?\S+/i;

export function useGreeting(fullName: string): string {
  const { t } = useTranslation("home");
  const hour = useLedger().getNow().getHours();
  const dayPart = hour < NOON_HOUR ? "morning" : hour < EVENING_HOUR ? "afternoon" : "evening";
  const kind = useIsNarrowLayout() ? "short" : dayPart;
  return t(`greeting.${kind}`, { name: FIRST_NAME_PATTERN.exec(fullName.trim())?.[0] ?? "" });
}
