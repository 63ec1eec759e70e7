import Decimal from "decimal.js";

import { createContactNote } from "@/lib/db/contact-notes";
import { createCustomer, updateCustomer } from "@/lib/db/customers";
import {
  cancelInvoice,
  createInvoice,
  issueClearance,
  rescheduleInvoice,
  type SaleInput,
} from "@/lib/db/invoices";
import type { Ledger } from "@/lib/db/ledger";
import {
  getPayable,
  type PaymentTarget,
  recordPayment,
  settleWithDiscount,
  voidReceipt,
} from "@/lib/db/receipts";
import {
  addDays,
  addMonths,
  buildSchedule,
  getValueOrThrow,
  type Result,
  ZERO,
} from "@/lib/ledger";

import { recordDebt } from "./books";
import type { DemoCustomer, DemoSale } from "./customers";
import type { Timeline } from "./timeline";

/** Earlier than every sale that is not an existing contract. */
export const SHOP_AGE_DAYS = 400;

const COST_PERCENT = 78;
const TRANSFER_INTERVAL = 5;
const ENDING_DAYS_AGO = 3;

/** Its `id` is set once the timeline has reached the write that creates the record. */
interface RecordReference {
  id: string;
}

function buildSaleInput(sale: DemoSale, timeline: Timeline): SaleInput & { saleDate: string } {
  const firstDueDate = addMonths(timeline.getDate(-sale.dueIn), -sale.paid);
  const price = new Decimal(sale.price);
  return {
    customerId: "",
    item: sale.item,
    currency: sale.currency ?? "JOD",
    price,
    downPayment: new Decimal(sale.down ?? 0),
    interestPercent: new Decimal(sale.interest ?? 0),
    monthCount: sale.months,
    firstDueDate,
    saleDate:
      sale.soldDaysAgo === undefined
        ? addMonths(firstDueDate, -1)
        : timeline.getDate(sale.soldDaysAgo),
    cost: sale.hasNoCost ? undefined : price.times(COST_PERCENT).div(100).round(),
    isExistingContract: sale.isExistingContract,
    paidInstallmentCount: sale.paid,
  };
}

async function endSale(ledger: Ledger, sale: DemoSale, id: string): Promise<Result<unknown>> {
  const target: PaymentTarget = { type: "invoice", id };
  switch (sale.ending) {
    case "discount":
      return settleWithDiscount(ledger, { target, discount: new Decimal(12) });
    case "write_off": {
      const amount = (await getPayable(ledger, target))?.remainingAmount ?? ZERO;
      return recordPayment(ledger, { target, amount, kind: "write_off", note: "تعذّر الوصول إليه" });
    }
    case "cancellation":
      return cancelInvoice(ledger, {
        id,
        reason: "أعادت الجهاز لعيب مصنعي",
        refund: new Decimal(100),
      });
    case "postponement": {
      const plan = { mode: "postpone", monthCount: 1 } as const;
      return rescheduleInvoice(ledger, { id, plan, reason: "ظرف صحي" });
    }
    case "void": {
      const receipt = getValueOrThrow(
        await recordPayment(ledger, { target, amount: new Decimal(63) }),
      );
      return voidReceipt(ledger, { id: receipt.id, reason: "المبلغ الصحيح 36" });
    }
    default:
      return issueClearance(ledger, id);
  }
}

function scheduleSale(
  timeline: Timeline,
  customer: RecordReference & { repId?: string },
  sale: DemoSale,
): void {
  const { ledger } = timeline;
  const input = buildSaleInput(sale, timeline);
  const invoice: RecordReference = { id: "" };
  timeline.schedule(sale.isExistingContract ? timeline.getDate(20) : input.saleDate, async () => {
    invoice.id = getValueOrThrow(
      await createInvoice(ledger, { ...input, customerId: customer.id }),
    ).id;
  });
  if (sale.isExistingContract) return;

  const { installments } = getValueOrThrow(buildSchedule(input));
  let date = input.saleDate;
  for (const [index, { amount, dueDate }] of installments.slice(0, sale.paid).entries()) {
    const isLast = index === sale.paid - 1;
    date =
      isLast && sale.lastPaidDaysAgo !== undefined
        ? timeline.getDate(sale.lastPaidDaysAgo)
        : addDays(dueDate, sale.delay ?? -(index % 3));
    const isTransfer = (index + sale.months) % TRANSFER_INTERVAL === 0;
    const payment = {
      amount: isLast ? amount.plus(sale.extra ?? 0) : amount,
      ...(isTransfer ? { method: "transfer" as const } : { repId: customer.repId }),
    };
    timeline.schedule(date, async () => {
      const target = { type: "invoice", id: invoice.id } as const;
      getValueOrThrow(await recordPayment(ledger, { ...payment, target }));
    });
  }
  if (!sale.ending) return;
  const endingDate = sale.ending === "clearance" ? date : timeline.getDate(ENDING_DAYS_AGO);
  timeline.schedule(endingDate, async () =>
    getValueOrThrow(await endSale(ledger, sale, invoice.id)),
  );
}

export function scheduleCustomer(
  timeline: Timeline,
  { rep, isBlocked, sales, contact, debt, ...profile }: DemoCustomer,
  repIds: readonly string[],
): void {
  const { ledger, getDate } = timeline;
  const customer = { id: "", repId: rep === undefined ? undefined : repIds[rep] };
  timeline.schedule(getDate(SHOP_AGE_DAYS), async () => {
    const input = { ...profile, repId: customer.repId };
    customer.id = getValueOrThrow(await createCustomer(ledger, input)).id;
  });
  for (const sale of sales) scheduleSale(timeline, customer, sale);

  if (isBlocked) {
    timeline.schedule(getDate(15), async () =>
      getValueOrThrow(await updateCustomer(ledger, { id: customer.id, isBlocked })),
    );
  }
  if (contact) {
    const { text, promiseInDays } = contact;
    const promiseDate = promiseInDays === undefined ? undefined : getDate(-promiseInDays);
    timeline.schedule(getDate(contact.daysAgo), async () =>
      getValueOrThrow(
        await createContactNote(ledger, { customerId: customer.id, text, promiseDate }),
      ),
    );
  }
  if (debt) {
    const { amount, note, dueIn } = debt;
    timeline.schedule(getDate(25), () =>
      recordDebt(ledger, { customerId: customer.id, amount, note, dueDate: getDate(-dueIn) }),
    );
  }
}
