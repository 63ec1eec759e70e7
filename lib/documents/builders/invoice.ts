import type { PaymentKind } from "@/lib/api/generated";
import type { CustomerDetail } from "@/lib/db/customers";
import type { InvoiceDetail } from "@/lib/db/invoices";
import { sumAmounts } from "@/lib/ledger";
import type { DocumentContent, FieldsBlock, TableBlock, TableRow } from "../content";
import type { DocumentContext } from "../context";
import { spellAmount } from "../words";
import { buildDocument, buildFieldsBlock, formatOwnerName } from "./parts";

export type CustomerIdentity = Pick<CustomerDetail, "nationalId" | "address">;

export function getCancellationStamp(
  { t, formatDate }: DocumentContext,
  { cancellation }: InvoiceDetail,
): string | undefined {
  return cancellation && t("stamps.cancelled", { date: formatDate(cancellation.date) });
}

function buildPeopleBlock(
  { t, formatText, formatPhone }: DocumentContext,
  invoice: InvoiceDetail,
  { nationalId, address }: CustomerIdentity,
): FieldsBlock {
  const { customerPhone, guarantorName, guarantorPhone } = invoice;
  return buildFieldsBlock([
    [t("labels.customer"), formatText(invoice.customerName), "emphasized"],
    [t("common:fields.phone"), customerPhone && formatPhone(customerPhone)],
    [t("labels.nationalId"), nationalId && formatText(nationalId)],
    [t("labels.address"), address && formatText(address)],
    [t("labels.guarantor"), guarantorName && formatText(guarantorName)],
    [t("labels.guarantorPhone"), guarantorPhone && formatPhone(guarantorPhone)],
  ]);
}

function buildTermsBlock(
  { t, formatText, formatMoney }: DocumentContext,
  invoice: InvoiceDetail,
): FieldsBlock {
  const { currency, contractNumber } = invoice;
  return buildFieldsBlock([
    [t("labels.item"), formatText(invoice.item)],
    [t("labels.contractNumber"), contractNumber && formatText(contractNumber)],
    [t("labels.price"), formatMoney(invoice.price, currency)],
    [t("labels.downPayment"), formatMoney(invoice.downPayment, currency)],
    [t("labels.interest"), formatText(`${invoice.interestPercent.toFixed()}%`)],
    [t("labels.installmentTotal"), formatMoney(invoice.totalAmount, currency), "emphasized"],
  ]);
}

function buildScheduleBlock(context: DocumentContext, invoice: InvoiceDetail): TableBlock {
  const { t, formatFigure } = context;
  const { currency } = invoice;
  // The installments of a cancelled or written-off invoice are neither owed nor paid.
  const showsProgress = invoice.status !== "cancelled" && invoice.status !== "written_off";
  const rows = invoice.installments.map((installment): TableRow => {
    const { index, dueDate, amount, paidAmount, remainingAmount, status } = installment;
    const cells = [String(index + 1), context.formatDate(dueDate), formatFigure(amount, currency)];
    if (!showsProgress) return { cells };
    const tone = status === "paid" || status === "overdue" ? status : undefined;
    const isPartlyPaid = paidAmount.gt(0) && remainingAmount.gt(0);
    const progress = context.joinParts(
      tone && t(`installmentStatus.${tone}`),
      isPartlyPaid && t("amountLeft", { amount: formatFigure(remainingAmount, currency) }),
    );
    return { cells: [...cells, progress], tone };
  });
  return {
    type: "table",
    title: t("scheduleTitle", { currency: t(`common:currency.${currency}`) }),
    columns: [
      { label: t("labels.index"), kind: "code" },
      { label: t("labels.dueDate"), kind: "code" },
      { label: t("common:fields.amount"), kind: "amount" },
      ...(showsProgress ? [{ label: t("labels.status"), kind: "code" } as const] : []),
    ],
    rows,
  };
}

/** The sum of the invoice's non-void payments of `kinds`, or false when it is zero. */
export function formatPaymentTotal(
  { formatMoney }: DocumentContext,
  { payments, currency }: InvoiceDetail,
  kinds: readonly PaymentKind[],
): string | false {
  const countedPayments = payments.filter(({ isVoid, kind }) => !isVoid && kinds.includes(kind));
  const total = sumAmounts(countedPayments.map(({ amount }) => amount));
  return total.gt(0) && formatMoney(total, currency);
}

function buildBalanceBlock(context: DocumentContext, invoice: InvoiceDetail): FieldsBlock {
  const { t, formatMoney } = context;
  const { currency, cancellation } = invoice;
  return buildFieldsBlock(
    [
      [t("labels.paid"), formatPaymentTotal(context, invoice, ["payment", "opening_balance"])],
      [t("labels.discount"), formatPaymentTotal(context, invoice, ["discount"])],
      [t("labels.closed"), formatPaymentTotal(context, invoice, ["write_off", "closure"])],
      [
        t("labels.refund"),
        cancellation?.refund.gt(0) && formatMoney(cancellation.refund, currency),
      ],
      [t("labels.remaining"), formatMoney(invoice.remainingAmount, currency), "emphasized"],
    ],
    t("standingTitle", { date: context.formatDate(context.today) }),
  );
}

/** The customer takes this home, so it never holds the cost, the profit or the notes. */
export function buildInvoiceDocument(
  context: DocumentContext,
  invoice: InvoiceDetail,
  customer: CustomerIdentity,
): DocumentContent {
  const { t, formatText } = context;
  const { currency, guarantorName } = invoice;
  const rescheduledAt = invoice.scheduleHistory.at(-1)?.replacedAt;
  const totalInWords = spellAmount({ amount: invoice.totalAmount, currency }, context.language);
  return buildDocument(context, {
    title: t("titles.invoice"),
    number: invoice.number,
    dateLine: context.formatDate(invoice.saleDate),
    stamp: getCancellationStamp(context, invoice),
    supportsSlip: true,
    recipientPhone: invoice.customerPhone,
    blocks: [
      {
        type: "pair",
        blocks: [buildPeopleBlock(context, invoice, customer), buildTermsBlock(context, invoice)],
      },
      {
        type: "paragraph",
        text: `${t("labels.installmentTotal")}: ${totalInWords}`,
      },
      rescheduledAt !== undefined && {
        type: "paragraph",
        text: t("rescheduledText", { date: context.formatInstantDate(rescheduledAt) }),
      },
      buildScheduleBlock(context, invoice),
      // This block dates the schedule's statuses, which an invoice with nothing paid or overdue lacks.
      (invoice.paidTotal.gt(0) || invoice.status !== "active") &&
        buildBalanceBlock(context, invoice),
      {
        type: "signatures",
        signers: [
          { role: t("labels.seller"), name: formatOwnerName(context) },
          { role: t("labels.customer"), name: formatText(invoice.customerName) },
          { role: t("labels.guarantor"), name: guarantorName && formatText(guarantorName) },
        ],
      },
    ],
  });
}
