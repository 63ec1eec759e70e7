import type { Ledger } from "@/lib/db/ledger";
import {
  AGING_BUCKETS,
  type AgingBucket,
  getAgingReport,
  getDailyReport,
  getForecastReport,
  getPeriodReport,
  listAgingCustomers,
} from "@/lib/db/reports";
import type { CollectionItem } from "@/lib/db/to-collect";
import type { DateRange } from "@/lib/ledger";
import type { ReportTranslator } from "@/lib/reports/figure-groups";

import { buildDailyReportDocument } from "./builders/daily-report";
import {
  type AgingCustomers,
  buildAgingReportDocument,
  buildForecastReportDocument,
  buildPeriodReportDocument,
} from "./builders/reports";
import type { CustomSource } from "./load-document";

export const REPORT_KINDS = ["daily", "period", "overdue", "forecast"] as const;

export type ReportKind = (typeof REPORT_KINDS)[number];

export interface ReportRequest {
  kind: ReportKind;
  /** Of the daily report. */
  date: string;
  /** Of the period report. */
  range: DateRange;
}

async function loadAgingCustomers(ledger: Ledger): Promise<AgingCustomers> {
  const customers = new Map<AgingBucket, CollectionItem[]>();
  for (const bucket of AGING_BUCKETS) {
    customers.set(bucket, await listAgingCustomers(ledger, { bucket }));
  }
  return customers;
}

/** A report's document has every currency with activity, whichever one the screen shows. */
export function createReportSource(
  t: ReportTranslator,
  { kind, date, range }: ReportRequest,
): CustomSource {
  return {
    type: "custom",
    // One transaction, so that a sync between two reads cannot make a total and its rows disagree.
    build: (context, outerLedger) =>
      outerLedger.runTransaction(null, async (ledger) => {
        switch (kind) {
          case "daily":
            return buildDailyReportDocument(context, t, await getDailyReport(ledger, date));
          case "period":
            return buildPeriodReportDocument(context, t, await getPeriodReport(ledger, range));
          case "overdue": {
            const report = await getAgingReport(ledger);
            return buildAgingReportDocument(context, t, report, await loadAgingCustomers(ledger));
          }
          case "forecast":
            return buildForecastReportDocument(context, t, await getForecastReport(ledger));
        }
      }),
  };
}
