import type {
  AgingBucket,
  AgingFigures,
  AgingReport,
  ForecastReport,
  PeriodFigures,
  PeriodReport,
} from "@/lib/db/reports";
import type { CollectionItem } from "@/lib/db/to-collect";
import { formatDate } from "@/lib/i18n/dates";
import {
  buildCashGroup,
  buildOwedGroup,
  buildPeriodSummary,
  buildProfitGroup,
  listProfitNotes,
  type ReportTranslator,
} from "@/lib/reports/figure-groups";
import { formatRange } from "@/lib/reports/periods";

import type { Block, DocumentContent, TableBlock } from "../content";
import type { DocumentContext } from "../context";
import { buildDocument } from "./parts";
import { buildNotes, createBlockBuilder } from "./report-parts";

/** The customers of each bucket, in every currency. */
export type AgingCustomers = ReadonlyMap<AgingBucket, CollectionItem[]>;

const TABLE_METRICS = ["sales", "collections", "expenses", "netProfit"] as const;

function buildPeriodBlocks(
  context: DocumentContext,
  t: ReportTranslator,
  figures: PeriodFigures,
): Block[] {
  const builder = createBlockBuilder(context, figures.currency);
  const { buildFields, formatFigure } = builder;
  const activeBuckets = figures.buckets.filter((bucket) =>
    TABLE_METRICS.some((metric) => !bucket[metric].isZero()),
  );
  const listFigures = (values: PeriodFigures | PeriodFigures["buckets"][number]): string[] =>
    TABLE_METRICS.map((metric) => formatFigure(values[metric]));
  const collectionLines = figures.buckets
    .filter(({ startDate }) => startDate <= context.today)
    .map((bucket) => ({
      label: formatRange(bucket, context.language),
      amount: bucket.collections,
    }));
  const table: TableBlock = {
    type: "table",
    title: builder.formatTitle(t("period.breakdown")),
    columns: [
      { label: context.t("common:fields.date"), kind: "text" },
      ...TABLE_METRICS.map((metric) => ({
        label: t(`period.metrics.${metric}`),
        kind: "amount" as const,
      })),
    ],
    rows: [
      ...activeBuckets.map((bucket) => ({
        cells: [formatRange(bucket, context.language), ...listFigures(bucket)],
      })),
      { cells: [t("total"), ...listFigures(figures)], tone: "total" },
    ],
  };
  return [
    buildFields(buildPeriodSummary(t, figures)),
    {
      type: "pair",
      blocks: [buildFields(buildProfitGroup(t, figures)), buildFields(buildCashGroup(t, figures))],
    },
    ...buildNotes(listProfitNotes(t, figures, builder.formatMoney)),
    ...(figures.collections.isZero()
      ? []
      : [builder.buildChart(t("period.metrics.collections"), collectionLines)]),
    table,
  ];
}

export function buildPeriodReportDocument(
  context: DocumentContext,
  t: ReportTranslator,
  { range, currencies }: PeriodReport,
): DocumentContent {
  return buildDocument(context, {
    title: t("titles.period"),
    dateLine: formatRange(range, context.language),
    supportsSlip: false,
    blocks: [
      ...currencies.flatMap((figures) => buildPeriodBlocks(context, t, figures)),
      currencies.length === 0 && { type: "paragraph", text: t("period.emptyTitle") },
    ],
  });
}

function buildAgingBlocks(
  context: DocumentContext,
  t: ReportTranslator,
  { currency, total, buckets }: AgingFigures,
  customers: AgingCustomers,
): Block[] {
  const { buildChart, formatFigure, formatMoney, formatTitle } = createBlockBuilder(
    context,
    currency,
  );
  const lines = buckets.map(({ bucket, amount }) => ({
    label: t(`overdue.buckets.${bucket}`),
    amount,
  }));
  const tables = buckets
    .filter(({ amount }) => amount.gt(0))
    .map(({ bucket, amount }): TableBlock => {
      const items = (customers.get(bucket) ?? []).filter((item) => item.currency === currency);
      return {
        type: "table",
        title: formatTitle(t(`overdue.buckets.${bucket}`)),
        columns: [
          { label: t("overdue.customer"), kind: "text" },
          { label: context.t("common:fields.phone"), kind: "code" },
          { label: t("overdue.oldestDueDate"), kind: "code" },
          { label: t("daily.amount"), kind: "amount" },
        ],
        rows: [
          ...items.map(({ name, phone, dueDate, amount: itemAmount }) => ({
            cells: [
              context.formatText(name),
              phone ? context.formatPhone(phone) : "",
              dueDate ? context.formatDate(dueDate) : "",
              formatFigure(itemAmount),
            ],
          })),
          { cells: [t("total"), "", "", formatFigure(amount)], tone: "total" },
        ],
      };
    });
  return [
    buildChart(t("titles.overdue"), lines),
    {
      type: "fields",
      fields: [{ label: t("overdue.total"), value: formatMoney(total), isEmphasized: true }],
    },
    ...tables,
  ];
}

export function buildAgingReportDocument(
  context: DocumentContext,
  t: ReportTranslator,
  { date, currencies }: AgingReport,
  customers: AgingCustomers,
): DocumentContent {
  return buildDocument(context, {
    title: t("titles.overdue"),
    dateLine: t("asOf", { date: context.formatDate(date) }),
    supportsSlip: false,
    blocks: [
      ...currencies.flatMap((figures) => buildAgingBlocks(context, t, figures, customers)),
      currencies.length === 0 && { type: "paragraph", text: t("overdue.emptyTitle") },
    ],
  });
}

export function buildForecastReportDocument(
  context: DocumentContext,
  t: ReportTranslator,
  { date, currencies }: ForecastReport,
): DocumentContent {
  const blocks = currencies.flatMap((figures) => {
    const { buildChart, buildFields } = createBlockBuilder(context, figures.currency);
    const lines = figures.months.map(({ startDate, amount }) => ({
      label: formatDate(startDate, context.language, "monthYear"),
      amount,
    }));
    return [buildChart(t("forecast.chart"), lines), buildFields(buildOwedGroup(t, figures))];
  });
  return buildDocument(context, {
    title: t("titles.forecast"),
    dateLine: t("asOf", { date: context.formatDate(date) }),
    supportsSlip: false,
    blocks: [
      { type: "paragraph", text: t(blocks.length > 0 ? "forecast.hint" : "forecast.emptyTitle") },
      ...blocks,
    ],
  });
}
