import type { InvoiceDetail } from "@/lib/db/invoices";
import type { ReceiptDetail, ReceiptLine } from "@/lib/db/receipts";
import type { DocumentContent } from "../content";
import type { DocumentContext } from "../context";
import { getCancellationStamp } from "./invoice";
import { buildAmountBlock, buildDocument, buildFieldsBlock, type FieldEntry } from "./parts";

function formatInstallmentNumbers({ t }: DocumentContext, line: ReceiptLine): string | undefined {
  const numbers = line.installments.map(({ index }) => index + 1);
  if (numbers.length === 0) return undefined;
  const form = numbers.length === 1 ? "one" : numbers.length === 2 ? "two" : "range";
  return t(`installmentNumbers.${form}`, {
    first: Math.min(...numbers),
    last: Math.max(...numbers),
    total: line.installmentCount,
  });
}

function listTargetEntries(context: DocumentContext, line: ReceiptLine): FieldEntry[] {
  const { t } = context;
  // A debt's label is the merchant's private note.
  if (line.targetType === "debt") return [[t("labels.details"), t("labels.debt")]];
  const item = line.label && context.formatText(line.label);
  return [
    [t("labels.invoice"), context.joinParts(line.invoiceNumber, item)],
    [t("labels.installments"), formatInstallmentNumbers(context, line)],
  ];
}

/** Uses only figures that were stored with the receipt, so that a reprint matches the original. */
export function buildReceiptDocument(
  context: DocumentContext,
  receipt: ReceiptDetail,
): DocumentContent {
  const { t, formatText, formatMoney } = context;
  const { currency, lines, nextDueDate } = receipt;
  const isMoneyReceived = receipt.kind === "payment";
  const isSpread = lines.length > 1;
  const collectorName = receipt.repName && formatText(receipt.repName);
  const lineBlocks = lines.map((line) =>
    buildFieldsBlock([
      ...listTargetEntries(context, line),
      [t("common:fields.amount"), formatMoney(line.amount, currency)],
      [t("labels.remaining"), formatMoney(line.balanceAfter, currency)],
    ]),
  );
  return buildDocument(context, {
    title: t(`titles.${receipt.kind}`),
    number: receipt.number,
    dateLine: context.formatRecordDate(receipt.date, receipt.createdAt),
    stamp: receipt.isVoid ? t("stamps.voided") : undefined,
    supportsSlip: true,
    recipientPhone: receipt.payerPhone,
    blocks: [
      buildAmountBlock(context, receipt),
      buildFieldsBlock([
        [
          t(receipt.customerId ? "labels.customer" : "common:fields.name"),
          receipt.payerName && formatText(receipt.payerName),
        ],
        ...(isSpread ? [] : lines.flatMap((line) => listTargetEntries(context, line))),
        [t("common:fields.method"), isMoneyReceived && t(`common:method.${receipt.method}`)],
        [t("labels.collector"), collectorName],
      ]),
      ...(isSpread ? lineBlocks : []),
      buildFieldsBlock([
        [
          t(isSpread ? "labels.totalRemaining" : "labels.remaining"),
          formatMoney(receipt.balanceAfter, currency),
          "emphasized",
        ],
        [t("labels.nextDue"), nextDueDate && context.formatDate(nextDueDate)],
      ]),
      {
        type: "signatures",
        signers: [
          { role: t(isMoneyReceived ? "labels.recipient" : "labels.seller"), name: collectorName },
        ],
      },
    ],
  });
}

export function buildDownPaymentDocument(
  context: DocumentContext,
  invoice: InvoiceDetail,
): DocumentContent {
  const { t, formatText } = context;
  const { currency } = invoice;
  const [firstInstallment] = invoice.scheduleHistory[0]?.installments ?? invoice.installments;
  return buildDocument(context, {
    title: t("titles.downPayment"),
    number: invoice.downPaymentReceiptNumber,
    dateLine: context.formatRecordDate(invoice.saleDate, invoice.createdAt),
    stamp: getCancellationStamp(context, invoice),
    supportsSlip: true,
    recipientPhone: invoice.customerPhone,
    blocks: [
      buildAmountBlock(context, { amount: invoice.downPayment, currency }),
      buildFieldsBlock([
        [t("labels.customer"), formatText(invoice.customerName)],
        [t("labels.invoice"), context.joinParts(invoice.number, formatText(invoice.item))],
        [t("common:fields.method"), t(`common:method.${invoice.downPaymentMethod}`)],
      ]),
      buildFieldsBlock([
        [t("labels.remaining"), context.formatMoney(invoice.totalAmount, currency), "emphasized"],
        [t("labels.nextDue"), firstInstallment && context.formatDate(firstInstallment.dueDate)],
      ]),
      { type: "signatures", signers: [{ role: t("labels.recipient") }] },
    ],
  });
}
