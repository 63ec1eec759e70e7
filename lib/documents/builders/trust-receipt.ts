import Decimal from "decimal.js";
import type { TrustReceipt } from "@/lib/api/generated";
import type { DocumentContent } from "../content";
import type { DocumentContext } from "../context";
import { buildAmountBlock, buildDocument, buildFieldsBlock, formatOwnerName } from "./parts";

function getStamp({ t, formatDate }: DocumentContext, receipt: TrustReceipt): string | undefined {
  if (receipt.void) return t("stamps.voided");
  if (receipt.returned) return t("stamps.returned", { date: formatDate(receipt.returned.date) });
  return undefined;
}

export function buildTrustReceiptDocument(
  context: DocumentContext,
  receipt: TrustReceipt,
): DocumentContent {
  const { t, formatText } = context;
  const phone = receipt.phone ?? undefined;
  const depositor = formatText(receipt.depositor);
  const stamp = getStamp(context, receipt);
  return buildDocument(context, {
    title: t("titles.trustReceipt"),
    number: receipt.number,
    dateLine: context.formatRecordDate(receipt.date, receipt.createdAt),
    stamp,
    supportsSlip: true,
    recipientPhone: phone,
    blocks: [
      buildAmountBlock(context, {
        amount: new Decimal(receipt.amount),
        currency: receipt.currency,
      }),
      buildFieldsBlock([
        [t("labels.depositor"), depositor],
        [t("common:fields.phone"), phone && context.formatPhone(phone)],
        [t("labels.purpose"), formatText(receipt.purpose)],
        [
          t("common:fields.method"),
          !receipt.isOpeningBalance && t(`common:method.${receipt.method}`),
        ],
      ]),
      stamp === undefined && { type: "paragraph", text: t("trustText") },
      {
        type: "signatures",
        signers: [
          { role: t("labels.recipient"), name: formatOwnerName(context) },
          { role: t("labels.depositor"), name: depositor },
        ],
      },
    ],
  });
}
