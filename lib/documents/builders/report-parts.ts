import type Decimal from "decimal.js";

import type { Currency } from "@/lib/ledger";
import { calculateChartScale } from "@/lib/reports/chart";
import type { FigureGroup, FigureLine } from "@/lib/reports/figure-groups";

import type { ChartBlock, FieldsBlock, ParagraphBlock } from "../content";
import type { DocumentContext } from "../context";

/** Builds the blocks of one currency's part of a report. Each title names the currency. */
export interface ReportBlockBuilder {
  formatTitle(title: string): string;
  formatFigure(amount: Decimal): string;
  formatMoney(amount: Decimal): string;
  buildFields(group: FigureGroup): FieldsBlock;
  buildChart(title: string, lines: readonly FigureLine[]): ChartBlock;
}

export function createBlockBuilder(
  context: DocumentContext,
  currency: Currency,
): ReportBlockBuilder {
  const formatTitle = (title: string): string =>
    context.joinParts(title, context.t(`common:currency.${currency}`));
  const formatFigure = (amount: Decimal): string => context.formatFigure(amount, currency);
  // A collector's label is a name that a user typed.
  const formatLine = ({ label, count, amount }: FigureLine) => ({
    label: context.joinParts(context.formatText(label), count),
    value: formatFigure(amount),
  });
  return {
    formatTitle,
    formatFigure,
    formatMoney: (amount) => context.formatMoney(amount, currency),
    buildFields: ({ title, lines, totals }) => ({
      type: "fields",
      title: formatTitle(title),
      fields: [
        ...lines.map(formatLine),
        ...totals.map((line) => ({ ...formatLine(line), isEmphasized: true })),
      ],
    }),
    buildChart(title, lines) {
      const { fractions } = calculateChartScale(lines.map(({ amount }) => amount));
      const bars = lines.map((line, index) => ({
        ...formatLine(line),
        fraction: fractions[index] ?? 0,
      }));
      return { type: "chart", title: formatTitle(title), bars };
    },
  };
}

/** One paragraph of `sentences`, or no block when there are none. */
export function buildNotes(sentences: readonly string[]): ParagraphBlock[] {
  return sentences.length > 0 ? [{ type: "paragraph", text: sentences.join(" ") }] : [];
}
