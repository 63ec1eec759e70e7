import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useCustomerAccessCounts } from "@/lib/queries/customer-access";
import { useUnreadCount } from "@/lib/queries/notifications";
import { useRepresentatives } from "@/lib/queries/representatives";

import { SectionSummary } from "./section-summaries";

export function RepresentativesSummary(): ReactElement {
  const count = useRepresentatives().data?.length ?? 0;
  return <SectionSummary text={count > 0 && String(count)} />;
}

export function CustomerAccessSummary(): ReactElement {
  const { t } = useTranslation("customerAccess");
  const counts = useCustomerAccessCounts().data;
  const signedIn = counts?.signed_in ?? 0;
  const total = signedIn + (counts?.not_signed_in ?? 0);
  return <SectionSummary text={total > 0 && t("summary", { signedIn, total })} />;
}

export function InboxSummary(): ReactElement {
  const { t } = useTranslation("notifications");
  const count = useUnreadCount().data ?? 0;
  return <SectionSummary text={count > 0 && t("unreadCount", { count })} />;
}
