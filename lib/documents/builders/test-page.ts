import Decimal from "decimal.js";
import type { DocumentContent } from "../content";
import type { DocumentContext } from "../context";
import type { PaperWidthMm } from "../thermal/bitmap";
import { buildAmountBlock, buildDocument, buildFieldsBlock } from "./parts";

/** Has every digit, so that a dead or reordered one shows. */
const SAMPLE_AMOUNT = new Decimal("1234567.890");

export function buildTestPageDocument(
  context: DocumentContext,
  widthMm: PaperWidthMm,
): DocumentContent {
  const { t } = context;
  return buildDocument(context, {
    title: t("titles.testPage"),
    dateLine: context.formatDate(context.today),
    supportsSlip: true,
    blocks: [
      buildAmountBlock(context, { amount: SAMPLE_AMOUNT, currency: "JOD" }),
      buildFieldsBlock([[t("paperWidth"), t("millimeters", { value: widthMm })]]),
      { type: "paragraph", text: t("testPageText") },
    ],
  });
}
