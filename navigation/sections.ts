import type { ComponentType } from "react";

import {
  DebtsSummary,
  ShareholdersSummary,
  SuppliersSummary,
  TreasurySummary,
  TrustReceiptsSummary,
} from "@/components/more/book-summaries";
import {
  CustomerAccessSummary,
  InboxSummary,
  RepresentativesSummary,
} from "@/components/more/people-summaries";
import { PrinterSummary } from "@/components/more/section-summaries";
import type { IconName } from "@/components/ui";
import type { Tone } from "@/constants/theme";
import type { AppServices } from "@/lib/services/app-services";
import type { sections as labels } from "@/locales/en/sections";

import type { RouteName, RouteParams } from "./route";

export const SECTION_GROUPS = ["money", "people", "tools", "shop"] as const;

export type ParameterlessRouteName = {
  [Name in RouteName]: undefined extends RouteParams[Name] ? Name : never;
}[RouteName];

export interface AppSection {
  /** Its label in the `sections` namespace. */
  name: keyof typeof labels.names;
  route: ParameterlessRouteName;
  group: (typeof SECTION_GROUPS)[number];
  icon: IconName;
  tone: Tone;
  /** Also shown among Home's quick actions. */
  isQuickAction?: boolean;
  /** Absent means that every device has the section. */
  isAvailable?: (services: AppServices) => boolean;
  /** A short figure at the end of its row in More, such as "7 open". */
  Summary?: ComponentType;
}

/** The merchant's sections, in the order in which More and Home's grid show them. */
export const SECTIONS: AppSection[] = [
  {
    name: "treasury",
    route: "Treasury",
    group: "money",
    icon: "account-balance",
    tone: "accent",
    Summary: TreasurySummary,
  },
  {
    name: "debts",
    route: "Debts",
    group: "money",
    icon: "request-quote",
    tone: "warning",
    Summary: DebtsSummary,
  },
  {
    name: "suppliers",
    route: "Suppliers",
    group: "money",
    icon: "local-shipping",
    tone: "danger",
    Summary: SuppliersSummary,
  },
  {
    name: "trustReceipts",
    route: "TrustReceipts",
    group: "money",
    icon: "lock",
    tone: "success",
    Summary: TrustReceiptsSummary,
  },
  {
    name: "shareholders",
    route: "Shareholders",
    group: "money",
    icon: "pie-chart",
    tone: "primary",
    Summary: ShareholdersSummary,
  },
  { name: "cashBook", route: "CashBook", group: "money", icon: "menu-book", tone: "success" },
  {
    name: "toCollect",
    route: "ToCollect",
    group: "people",
    icon: "event-available",
    tone: "success",
  },
  {
    name: "representatives",
    route: "Representatives",
    group: "people",
    icon: "badge",
    tone: "primary",
    Summary: RepresentativesSummary,
  },
  { name: "news", route: "News", group: "people", icon: "campaign", tone: "warning" },
  {
    name: "customerApp",
    route: "CustomerAccess",
    group: "people",
    icon: "phone-iphone",
    tone: "accent",
    Summary: CustomerAccessSummary,
  },
  {
    name: "calculator",
    route: "Calculator",
    group: "tools",
    icon: "calculate",
    tone: "warning",
    isQuickAction: true,
  },
  {
    name: "assistant",
    route: "Assistant",
    group: "tools",
    icon: "auto-awesome",
    tone: "accent",
    isQuickAction: true,
  },
  {
    name: "notifications",
    route: "Inbox",
    group: "shop",
    icon: "notifications",
    tone: "neutral",
    Summary: InboxSummary,
  },
  { name: "import", route: "Import", group: "tools", icon: "upload-file", tone: "primary" },
  { name: "activity", route: "Activity", group: "shop", icon: "history", tone: "neutral" },
  { name: "sync", route: "Sync", group: "shop", icon: "sync", tone: "neutral" },
  {
    name: "printer",
    route: "Printer",
    group: "shop",
    icon: "print",
    tone: "neutral",
    isAvailable: (services) => services.thermalPrinting !== undefined,
    Summary: PrinterSummary,
  },
  { name: "settings", route: "Settings", group: "shop", icon: "settings", tone: "neutral" },
];
