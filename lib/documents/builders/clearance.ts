import type { ClearanceSummary, InvoiceDetail } from "@/lib/db/invoices";
import type { DocumentContent } from "../content";
import type { DocumentContext } from "../context";
import { spellAmount } from "../words";
import { type CustomerIdentity, formatPaymentTotal, getCancellationStamp } from "./invoice";
import { buildDocument, buildFieldsBlock, formatOwnerName } from "./parts";

export function buildClearanceDocument(
  context: DocumentContext,
  clearance: ClearanceSummary & { number: number },
  invoice: InvoiceDetail,
  { nationalId }: CustomerIdentity,
): DocumentContent {
  const { t, formatText, formatDate } = context;
  const { currency } = invoice;
  const customer = formatText(invoice.customerName);
  const shop = formatText(context.shop.name);
  const amount = invoice.totalAmount.plus(invoice.downPayment);
  // Payments can change after a revocation, so the discount at the time of issue is unknown.
  const discount = !clearance.isRevoked && formatPaymentTotal(context, invoice, ["discount"]);
  const totalInWords = spellAmount({ amount, currency }, context.language);
  return buildDocument(context, {
    title: t("titles.clearance"),
    number: t("serialNumber", { number: clearance.number }),
    dateLine: formatDate(clearance.date),
    stamp: clearance.isRevoked ? t("stamps.revoked") : getCancellationStamp(context, invoice),
    supportsSlip: false,
    recipientPhone: invoice.customerPhone,
    blocks: [
      !clearance.isRevoked && {
        type: "paragraph",
        text: t("clearanceText", {
          shop,
          customer,
          number: context.formatInlineNumber(invoice.number),
        }),
      },
      buildFieldsBlock([
        [t("labels.customer"), customer, "emphasized"],
        [t("labels.nationalId"), nationalId && formatText(nationalId)],
        [t("labels.guarantor"), invoice.guarantorName && formatText(invoice.guarantorName)],
        [t("labels.invoice"), invoice.number],
        [t("labels.item"), formatText(invoice.item)],
        [t("labels.saleDate"), formatDate(invoice.saleDate)],
        [t("labels.saleTotal"), context.formatMoney(amount, currency), "emphasized"],
        [t("labels.discount"), discount],
      ]),
      { type: "paragraph", text: `${t("labels.saleTotal")}: ${totalInWords}` },
      {
        type: "signatures",
        signers: [{ role: t("labels.seller"), name: formatOwnerName(context) ?? shop }],
      },
    ],
  });
}
