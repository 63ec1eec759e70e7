import type { DailyFigures, DailyReport, Transaction } from "@/lib/db/reports";
import { formatDate } from "@/lib/i18n/dates";
import { listTotals } from "@/lib/ledger";
import {
  buildCollectorGroup,
  buildDaySummary,
  buildDrawerGroup,
  buildNetCashGroup,
  getSignedAmount,
  listProfitNotes,
  type ReportTranslator,
} from "@/lib/reports/figure-groups";

import type { Block, DocumentContent } from "../content";
import type { DocumentContext } from "../context";
import { buildDocument, buildFieldsBlock } from "./parts";
import { buildNotes, createBlockBuilder } from "./report-parts";

function listTransactionCells(
  context: DocumentContext,
  t: ReportTranslator,
  transaction: Transaction,
): string[] {
  const { formatText, joinParts } = context;
  const { type, name, label, repName, method, number = "", currency } = transaction;
  return [
    formatText(number),
    joinParts(t(`transactionTypes.${type}`), name && formatText(name)),
    joinParts(
      label && formatText(label),
      repName && formatText(repName),
      method === "transfer" && context.t("common:method.transfer"),
    ),
    context.formatFigure(getSignedAmount(transaction), currency),
  ];
}

function buildCurrencyBlocks(
  context: DocumentContext,
  t: ReportTranslator,
  figures: DailyFigures,
): Block[] {
  const { buildFields, formatMoney, formatTitle } = createBlockBuilder(context, figures.currency);
  const cashFields = buildFields({
    title: t("cash.title"),
    lines: [
      { label: t("cash.moneyIn"), amount: figures.moneyIn },
      { label: t("cash.moneyOut"), amount: figures.moneyOut },
    ],
    totals: [{ label: t("cash.net"), amount: figures.netCash }],
  });
  return [
    {
      type: "pair",
      blocks: [buildFields(buildDaySummary(t, figures)), buildFields(buildDrawerGroup(t, figures))],
    },
    ...buildNotes(listProfitNotes(t, figures, formatMoney)),
    {
      type: "pair",
      blocks: [cashFields, buildFields({ ...buildNetCashGroup(t, figures), totals: [] })],
    },
    ...(figures.collectors.length > 0 ? [buildFields(buildCollectorGroup(t, figures))] : []),
    {
      type: "table",
      title: formatTitle(t("daily.transactions")),
      columns: [
        { label: t("daily.number"), kind: "code", isPageOnly: true },
        { label: t("daily.transaction"), kind: "text" },
        { label: t("daily.details"), kind: "text", isPageOnly: true },
        { label: t("daily.amount"), kind: "amount" },
      ],
      rows: figures.transactions.map((transaction) => ({
        cells: listTransactionCells(context, t, transaction),
      })),
    },
  ];
}

function buildEmptyDayBlocks(
  context: DocumentContext,
  t: ReportTranslator,
  { drawerBalances }: DailyReport,
): Block[] {
  return [
    { type: "paragraph", text: t("daily.emptyTitle") },
    ...listTotals(drawerBalances)
      .filter(({ amount }) => !amount.isZero())
      .map(({ amount, currency }) =>
        buildFieldsBlock([
          [t("drawer.closing"), context.formatMoney(amount, currency), "emphasized"],
        ]),
      ),
  ];
}

export function buildDailyReportDocument(
  context: DocumentContext,
  t: ReportTranslator,
  report: DailyReport,
): DocumentContent {
  return buildDocument(context, {
    title: t("titles.daily"),
    dateLine: formatDate(report.date, context.language, "full"),
    supportsSlip: true,
    blocks:
      report.currencies.length > 0
        ? report.currencies.flatMap((figures) => buildCurrencyBlocks(context, t, figures))
        : buildEmptyDayBlocks(context, t, report),
  });
}
