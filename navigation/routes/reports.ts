import type { AgingBucket } from "@/lib/db/reports";
import type { ReportKind } from "@/lib/documents/report-source";
import type { Currency } from "@/lib/ledger";
import { ActivityScreen } from "@/screens/activity/activity-screen";
import { OverdueCustomersScreen } from "@/screens/reports/overdue-customers-screen";
import { ReportsScreen } from "@/screens/reports/reports-screen";

import type { AnyRoute } from "../route";

declare module "../route" {
  interface RouteParams {
    Reports: { kind?: ReportKind } | undefined;
    OverdueCustomers: { bucket: AgingBucket; currency?: Currency };
    Activity: undefined;
  }
}

const roles = ["merchant"] as const;

export const reportRoutes: AnyRoute[] = [
  { name: "Reports", getComponent: () => ReportsScreen, path: "reports", roles, tab: "reports" },
  {
    name: "OverdueCustomers",
    getComponent: () => OverdueCustomersScreen,
    path: "reports/overdue/:bucket",
    roles,
  },
  { name: "Activity", getComponent: () => ActivityScreen, path: "activity", roles },
];
