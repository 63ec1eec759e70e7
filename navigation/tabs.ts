import type { Role } from "@/lib/api/generated";

export const TAB_ICONS = {
  home: "dashboard",
  customers: "people",
  invoices: "receipt-long",
  reports: "bar-chart",
  more: "grid-view",
  collections: "payments",
  payments: "payments",
  news: "campaign",
  settings: "settings",
} as const;

export type TabName = keyof typeof TAB_ICONS;

export const TABS_BY_ROLE: Record<Role, readonly TabName[]> = {
  merchant: ["home", "customers", "invoices", "reports", "more"],
  rep: ["home", "customers", "collections", "settings"],
  customer: ["home", "payments", "news", "settings"],
};
