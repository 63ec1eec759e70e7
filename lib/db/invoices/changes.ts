import type Decimal from "decimal.js";

import type { InvoiceUpdate, PaymentMethod } from "@/lib/api/generated";
import {
  buildReschedule,
  createFailure,
  createSuccess,
  findFieldError,
  type LedgerResult,
  type ReschedulePlan,
  serializeDecimal,
  validateAmount,
  validateLongText,
  validateRequiredText,
} from "@/lib/ledger";

import type { Ledger } from "../ledger";
import type { LedgerWriter } from "../write-ledger";
import {
  enqueueUnlessInvalid,
  normalizeOptionalText,
  pickChangedFields,
  writeAsMerchant,
} from "../write-rules";
import { getInvoice, type InvoiceDetail } from "./detail";
import { serializeInstallment } from "./installments";
import { validateSaleCost } from "./purchases";

/** An absent field stays as it is; `null` clears it. */
export interface InvoiceChanges {
  id: string;
  item?: string;
  notes?: string | null;
  /** When given, it replaces the purchase link too. */
  cost?: Decimal | null;
  purchaseId?: string | null;
}

export interface RescheduleInput {
  id: string;
  plan: ReschedulePlan;
  reason: string;
}

export interface CancellationInput {
  id: string;
  reason: string;
  refund: Decimal;
  refundMethod?: PaymentMethod;
}

/** A merchant's write to an invoice that exists and is not cancelled. */
function writeToInvoice<Value>(
  ledger: Ledger,
  id: string,
  write: (writer: LedgerWriter, invoice: InvoiceDetail) => Promise<LedgerResult<Value>>,
): Promise<LedgerResult<Value>> {
  return writeAsMerchant(ledger, async (writer) => {
    const invoice = await getInvoice(writer, id);
    if (!invoice) return createFailure({ code: "not_found" });
    if (invoice.status === "cancelled") return createFailure({ code: "invoice_cancelled" });
    return write(writer, invoice);
  });
}

/** The server rejects the mutation if another device has changed either value. */
function getExpectedState(invoice: InvoiceDetail): { paidTotal: string; scheduleVersion: number } {
  return {
    paidTotal: serializeDecimal(invoice.paidTotal),
    scheduleVersion: invoice.scheduleHistory.length,
  };
}

function pickChangedCost(
  { cost, purchaseId = null }: InvoiceChanges,
  invoice: InvoiceDetail,
): Pick<InvoiceUpdate, "cost" | "purchaseId"> {
  if (cost === undefined) return {};
  const isSameCost = cost && invoice.cost ? cost.eq(invoice.cost) : !cost && !invoice.cost;
  return isSameCost && purchaseId === (invoice.purchaseId ?? null)
    ? {}
    : { cost: cost && serializeDecimal(cost), purchaseId };
}

export function updateInvoice(
  ledger: Ledger,
  changes: InvoiceChanges,
): Promise<LedgerResult<void>> {
  const { id, item, notes } = changes;
  return writeToInvoice(ledger, id, async (writer, invoice) => {
    const fields = {
      ...pickChangedFields({ item: item?.trim(), notes: normalizeOptionalText(notes) }, invoice),
      ...pickChangedCost(changes, invoice),
    };
    if (Object.keys(fields).length === 0) return createSuccess(undefined);
    const error =
      findFieldError({
        item: validateRequiredText(item ?? invoice.item),
        notes: validateLongText(notes),
      }) ??
      (await validateSaleCost(writer, { ...changes, currency: invoice.currency, invoiceId: id }));
    return enqueueUnlessInvalid(writer, error, {
      type: "invoice.update",
      payload: { id, ...fields },
    });
  });
}

/** `buildReschedule(invoice, plan)` gives the same schedule as a preview. */
export function rescheduleInvoice(
  ledger: Ledger,
  { id, plan, reason }: RescheduleInput,
): Promise<LedgerResult<void>> {
  return writeToInvoice(ledger, id, async (writer, invoice) => {
    const reschedule = buildReschedule(invoice, plan);
    if (!reschedule.ok) return reschedule;
    const { paidInstallments, newInstallments } = reschedule.value;
    const installments = [...paidInstallments, ...newInstallments].map(serializeInstallment);
    return enqueueUnlessInvalid(writer, findFieldError({ reason: validateRequiredText(reason) }), {
      type: "invoice.reschedule",
      payload: { id, installments, reason: reason.trim(), ...getExpectedState(invoice) },
    });
  });
}

/** A cancellation is dated today, so that past reports do not change. */
export function cancelInvoice(
  ledger: Ledger,
  { id, reason, refund, refundMethod = "cash" }: CancellationInput,
): Promise<LedgerResult<void>> {
  return writeToInvoice(ledger, id, (writer, invoice) => {
    const { currency, refundableAmount } = invoice;
    const error = findFieldError({
      reason: validateRequiredText(reason),
      refund: refund.gt(refundableAmount)
        ? { code: "refund_too_large", amount: refundableAmount, currency }
        : validateAmount(refund, currency),
    });
    return enqueueUnlessInvalid(writer, error, {
      type: "invoice.cancel",
      payload: {
        id,
        date: writer.getToday(),
        reason: reason.trim(),
        refund: serializeDecimal(refund),
        refundMethod,
        ...getExpectedState(invoice),
      },
    });
  });
}

export function deleteInvoice(ledger: Ledger, id: string): Promise<LedgerResult<void>> {
  return writeToInvoice(ledger, id, (writer, invoice) =>
    enqueueUnlessInvalid(writer, invoice.canDelete ? undefined : { code: "record_in_use" }, {
      type: "invoice.delete",
      payload: { id },
    }),
  );
}

/** Returns the clearance in force if there is one. Its number follows from the server. */
export function issueClearance(
  ledger: Ledger,
  invoiceId: string,
): Promise<LedgerResult<{ id: string }>> {
  return writeToInvoice(ledger, invoiceId, async (writer, { status, clearance }) => {
    if (status === "written_off") return createFailure({ code: "invoice_written_off" });
    if (status !== "settled") return createFailure({ code: "invoice_not_settled" });
    if (clearance && !clearance.isRevoked) return createSuccess({ id: clearance.id });
    const payload = { id: writer.createId(), invoiceId, date: writer.getToday() };
    await writer.enqueue({ type: "clearance.create", payload });
    return createSuccess({ id: payload.id });
  });
}
