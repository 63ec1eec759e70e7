import Decimal from "decimal.js";

import type { NewReceipt, RejectedPayment } from "@/lib/api/generated";
import {
  cancelInvoice,
  createInvoice,
  deleteInvoice,
  issueClearance,
  rescheduleInvoice,
  updateInvoice,
} from "@/lib/db/invoices";
import {
  buildPaymentLine,
  getPayable,
  type PaymentInput,
  type PaymentTarget,
  previewPayment,
  recordPayment,
  settleWithDiscount,
  voidReceipt,
} from "@/lib/db/receipts";
import { writeLedger } from "@/lib/db/write-ledger";
import { addDays, createSuccess } from "@/lib/ledger";

import {
  type Action,
  type ActionContext,
  createText,
  defineAction,
  defineRecordAction,
  pickRecord,
  REASON,
} from "./action";

export async function sellToCustomer(context: ActionContext, customerId: string): Promise<unknown> {
  const { ledger, random } = context;
  const saleDate = addDays(ledger.getToday(), -random.getInteger(2, 90));
  const purchase = await pickRecord(
    context,
    "ledger_entry",
    ({ kind }) => kind === "supplier_purchase",
  );
  return createInvoice(ledger, {
    customerId,
    item: createText(context, "غسالة"),
    currency: random.pickItem(["JOD", "USD"]),
    price: new Decimal(random.getInteger(6_000, 40_000)).div(100),
    downPayment: new Decimal(random.pickItem([0, 25])),
    interestPercent: new Decimal(random.pickItem(["0", "12.5"])),
    monthCount: random.getInteger(1, 6),
    saleDate,
    firstDueDate: addDays(saleDate, 30),
    isExistingContract: random.getBoolean(0.25),
    paidAmount: new Decimal(random.pickItem([0, 30])),
    ...(random.getBoolean() && { cost: new Decimal(40), purchaseId: purchase?.id }),
  });
}

/** Prefers the first few, so that devices collide on them. */
async function pickTarget(context: ActionContext): Promise<PaymentTarget | undefined> {
  const { ledger, random } = context;
  const rows = await ledger.db
    .selectFrom("dues")
    .select(["target_type", "target_id", "customer_id", "currency"])
    .distinct()
    .orderBy("target_id")
    .limit(random.pickItem([2, 20]))
    .execute();
  const row = random.pickItem(rows);
  if (!row) return undefined;
  return row.customer_id && random.getBoolean(0.2)
    ? { type: "customer", id: row.customer_id, currency: row.currency }
    : { type: row.target_type, id: row.target_id };
}

function definePayment(weight: number, kind: PaymentInput["kind"]): Action {
  return defineAction(weight, async (context) => {
    const { ledger, random } = context;
    const target = await pickTarget(context);
    const payable = target && (await getPayable(ledger, target));
    if (!target || !payable) return;
    const isInFull = kind === "write_off" || random.getBoolean(0.35);
    const collector = await pickRecord(context, "representative");
    return recordPayment(ledger, {
      target,
      kind,
      amount: isInFull ? payable.remainingAmount : Decimal.min(20, payable.remainingAmount),
      method: random.pickItem(["cash", "cash", "transfer"]),
      repId: random.getBoolean(0.3) ? collector?.id : undefined,
    });
  });
}

export const collectPayment = definePayment(24, "payment");

/** Records 10 on an invoice if one has room, and returns the rest or calls it a duplicate. */
async function resolvePayment(payment: RejectedPayment, context: ActionContext): Promise<unknown> {
  const { id, currency, method, date, repId } = payment;
  const invoice = await pickRecord(context, "invoice", (record) => record.currency === currency);
  const isReturned = context.random.getBoolean();
  return writeLedger(context.ledger, async (writer) => {
    const payable = invoice && (await getPayable(writer, { type: "invoice", id: invoice.id }));
    const amount = Decimal.min(10, payment.amount);
    const preview = payable ? previewPayment(payable, amount) : undefined;
    const receipts: NewReceipt[] = [];
    if (preview?.ok) {
      receipts.push({
        ...{ id: writer.createId(), number: await writer.takeNumber("receipt"), kind: "payment" },
        ...{ customerId: invoice?.customerId, currency, method, date, repId },
        payments: preview.value.lines.map((line) => buildPaymentLine(line)),
      });
    }
    const rest = new Decimal(payment.amount).minus(amount.times(receipts.length)).toFixed();
    const payload = {
      id,
      receipts,
      date: writer.getToday(),
      returnedAmount: isReturned ? rest : "0",
      returnMethod: method,
      returnedByRepId: isReturned ? repId : undefined,
      duplicateAmount: isReturned ? "0" : rest,
    };
    return createSuccess(await writer.enqueue({ type: "rejected_payment.resolve", payload }));
  });
}

export const SALES_ACTIONS: Record<string, Action> = {
  collectPayment,
  sell: defineRecordAction(10, "customer", ({ id }, context) => sellToCustomer(context, id)),
  writeOff: definePayment(2, "write_off"),
  settleEarly: defineAction(3, async (context) => {
    const target = await pickTarget(context);
    return target && settleWithDiscount(context.ledger, { target, discount: new Decimal(5) });
  }),
  voidReceipt: defineRecordAction(6, "receipt", ({ id }, { ledger }) =>
    voidReceipt(ledger, { id, reason: REASON }),
  ),
  updateInvoice: defineRecordAction(3, "invoice", ({ id }, context) =>
    updateInvoice(context.ledger, {
      id,
      ...(context.random.getBoolean()
        ? { notes: createText(context, "Note") }
        : { cost: new Decimal(context.random.getInteger(10, 50)) }),
    }),
  ),
  reschedule: defineRecordAction(4, "invoice", ({ id }, { ledger, random }) => {
    const plan = {
      mode: random.pickItem(["postpone", "replace"] as const),
      monthCount: random.getInteger(1, 4),
      firstDueDate: addDays(ledger.getToday(), 200),
    };
    return rescheduleInvoice(ledger, { id, plan, reason: REASON });
  }),
  cancel: defineRecordAction(2, "invoice", ({ id, downPayment }, { ledger }) =>
    cancelInvoice(ledger, { id, reason: REASON, refund: new Decimal(downPayment) }),
  ),
  deleteInvoice: defineRecordAction(2, "invoice", ({ id }, { ledger }) =>
    deleteInvoice(ledger, id),
  ),
  issueClearance: defineRecordAction(8, "invoice", ({ id }, { ledger }) =>
    issueClearance(ledger, id),
  ),
  resolvePayment: defineRecordAction(6, "rejected_payment", resolvePayment),
};
