import type { UseQueryResult } from "@tanstack/react-query";

import {
  type ActivityItem,
  type ActivityOptions,
  type AgingCustomerOptions,
  type AgingReport,
  type DailyReport,
  type DayCollections,
  type Drawer,
  type Figures,
  type ForecastReport,
  getAgingReport,
  getDailyReport,
  getDrawers,
  getForecastReport,
  getPeriodFigures,
  getPeriodReport,
  getRepCollections,
  listActivity,
  listAgingCustomers,
  listDailyCollections,
  listRepCollections,
  type PeriodReport,
  type RepCollections,
} from "@/lib/db/reports";
import type { CollectionItem } from "@/lib/db/to-collect";
import type { Currency, DateRange } from "@/lib/ledger";

import { LIST_QUERY_OPTIONS, useLedgerQuery } from "./use-ledger-query";

export function useDailyReport(date: string): UseQueryResult<DailyReport> {
  return useLedgerQuery(
    ["dailyReport", date],
    (ledger) => getDailyReport(ledger, date),
    LIST_QUERY_OPTIONS,
  );
}

export function useDrawers(date: string): UseQueryResult<Record<Currency, Drawer>> {
  return useLedgerQuery(["drawers", date], (ledger) => getDrawers(ledger, date));
}

export function usePeriodReport(range: DateRange): UseQueryResult<PeriodReport> {
  return useLedgerQuery(
    ["periodReport", range],
    (ledger) => getPeriodReport(ledger, range),
    LIST_QUERY_OPTIONS,
  );
}

export function usePeriodFigures(range: DateRange): UseQueryResult<Record<Currency, Figures>> {
  return useLedgerQuery(["periodFigures", range], (ledger) => getPeriodFigures(ledger, range));
}

export function useDailyCollections(range: DateRange): UseQueryResult<DayCollections[]> {
  return useLedgerQuery(
    ["dailyCollections", range],
    (ledger) => listDailyCollections(ledger, range),
    LIST_QUERY_OPTIONS,
  );
}

export function useAgingReport(): UseQueryResult<AgingReport> {
  return useLedgerQuery(["agingReport"], getAgingReport);
}

export function useAgingCustomers(options: AgingCustomerOptions): UseQueryResult<CollectionItem[]> {
  return useLedgerQuery(["agingCustomers", options], (ledger) =>
    listAgingCustomers(ledger, options),
  );
}

export function useForecastReport(): UseQueryResult<ForecastReport> {
  return useLedgerQuery(["forecastReport"], getForecastReport);
}

export function useAllRepCollections(range?: DateRange): UseQueryResult<RepCollections[]> {
  return useLedgerQuery(
    ["allRepCollections", range],
    (ledger) => listRepCollections(ledger, range),
    LIST_QUERY_OPTIONS,
  );
}

export function useRepCollections(options: {
  repId: string;
  range?: DateRange;
}): UseQueryResult<RepCollections | null> {
  return useLedgerQuery(
    ["repCollections", options],
    (ledger) => getRepCollections(ledger, options),
    LIST_QUERY_OPTIONS,
  );
}

export function useActivity(options: ActivityOptions = {}): UseQueryResult<ActivityItem[]> {
  return useLedgerQuery(
    ["activity", options],
    (ledger) => listActivity(ledger, options),
    LIST_QUERY_OPTIONS,
  );
}
