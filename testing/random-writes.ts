/** Random writes for property tests. A rejected action changes nothing. */
import Decimal from "decimal.js";
import fc from "fast-check";

import type { LedgerEntryKind, PaymentMethod, Resolution } from "@/lib/api/generated";
import {
  cancelInvoice,
  deleteInvoice,
  getInvoice,
  listInvoices,
  rescheduleInvoice,
} from "@/lib/db/invoices";
import type { Ledger } from "@/lib/db/ledger";
import { listReceipts, recordPayment, voidReceipt } from "@/lib/db/receipts";
import { readRecords } from "@/lib/db/records/read-records";
import { addDays, type Currency, roundAmount } from "@/lib/ledger";

import { addDebt, addEntry, addSale, addTrustReceipt } from "./ledger-scenario";
import { enqueueMutations, receiveRecords } from "./test-ledger";

export interface ShopIds {
  customerIds: string[];
  repIds: string[];
}

const INVOICE_ACTIONS = [
  "payment",
  "discount",
  "write_off",
  "cancel",
  "delete",
  "reschedule",
] as const;
const OTHER_ACTIONS = [
  "sale",
  "existing_contract",
  "spread_payment",
  "void",
  "debt",
  "entry",
  "void_entry",
  "trust",
  "rejected_payment",
] as const;
const FREQUENT_ACTIONS = ["sale", "sale", "payment", "payment", "entry", "entry"] as const;

const ENTRY_KINDS: LedgerEntryKind[] = [
  "capital_deposit",
  "capital_withdrawal",
  "supplier_purchase",
  "supplier_payment",
  "shareholder_contribution",
  "shareholder_withdrawal",
  "profit_distribution",
  "expense",
  "income",
  "cash_adjustment_in",
  "cash_adjustment_out",
  "handover",
];

export interface RandomWrite {
  type: (typeof INVOICE_ACTIONS | typeof OTHER_ACTIONS)[number];
  /** Chooses the record, the kind and the variant. */
  choice: number;
  currency: Currency;
  method: PaymentMethod;
  cents: number;
  daysAgo: number;
}

export const randomWrites: fc.Arbitrary<RandomWrite> = fc.noBias(
  fc.record({
    type: fc.constantFrom(...INVOICE_ACTIONS, ...OTHER_ACTIONS, ...FREQUENT_ACTIONS),
    choice: fc.nat(100_000),
    currency: fc.constantFrom("JOD", "USD"),
    method: fc.constantFrom("cash", "cash", "transfer"),
    cents: fc.integer({ min: 100, max: 9_999 }),
    daysAgo: fc.constantFrom(0, 0, 1, 3, 45, 100),
  }),
);

function pickItem<Item>(items: readonly Item[], choice: number): Item | undefined {
  return items[choice % items.length];
}

function buildStep(ledger: Ledger, shop: ShopIds, action: RandomWrite) {
  return {
    ...action,
    amount: new Decimal(action.cents).div(100),
    date: addDays(ledger.getToday(), -action.daysAgo),
    customerId: pickItem(shop.customerIds, action.cents) ?? "",
    repId: pickItem([undefined, ...shop.repIds], action.choice),
  };
}

type Step = ReturnType<typeof buildStep>;

async function changeInvoice(ledger: Ledger, step: Step): Promise<boolean> {
  const summary = pickItem(await listInvoices(ledger), step.choice);
  const invoice = summary && (await getInvoice(ledger, summary.id));
  if (!invoice) return false;
  const { id, currency } = invoice;
  const { type, method, date, repId } = step;
  const reason = "Agreed with the customer";
  if (type === "delete") return (await deleteInvoice(ledger, id)).ok;
  if (type === "cancel") {
    const refund = roundAmount(invoice.refundableAmount.times(step.cents % 3).div(2), currency);
    return (await cancelInvoice(ledger, { id, reason, refund, refundMethod: method })).ok;
  }
  if (type === "reschedule") {
    const firstDueDate = addDays(ledger.getToday(), step.cents % 40);
    const mode = step.cents % 2 ? "postpone" : "replace";
    const plan = { mode, monthCount: 1 + (step.choice % 18), firstDueDate } as const;
    return (await rescheduleInvoice(ledger, { id, reason, plan })).ok;
  }
  const kind = type === "discount" || type === "write_off" ? type : "payment";
  const amount = kind === "write_off" ? invoice.remainingAmount : step.amount;
  const target = { type: "invoice", id } as const;
  return (await recordPayment(ledger, { target, kind, amount, method, date, repId })).ok;
}

async function addRandomSale(ledger: Ledger, step: Step): Promise<void> {
  await addSale(ledger, step.customerId, {
    currency: step.currency,
    price: step.amount.times(9),
    downPayment: step.amount.times(step.choice % 3),
    downPaymentMethod: step.method,
    interestPercent: new Decimal("12.5"),
    monthCount: 1 + (step.choice % 16),
    saleDate: step.date,
    firstDueDate: addDays(step.date, step.cents % 5),
    cost: step.choice % 4 ? step.amount.times(7) : undefined,
    isExistingContract: step.type === "existing_contract",
    paidAmount: step.amount,
  });
}

async function addRejectedPayment(ledger: Ledger, step: Step): Promise<void> {
  const { currency, method, date, repId, customerId } = step;
  const amount = step.amount.plus(1).toFixed();
  const instant = ledger.getNow().toISOString();
  const returned: Resolution = {
    isRetried: false,
    date: ledger.getToday(),
    receiptIds: [],
    returnedAmount: step.amount.toFixed(),
    returnMethod: step.cents % 5 ? "cash" : "transfer",
    returnedByRepId: step.cents % 2 ? repId : undefined,
    duplicateAmount: "1",
    resolvedAt: instant,
  };
  const retried = { ...returned, isRetried: true, returnedAmount: "0", duplicateAmount: "0" };
  await receiveRecords(ledger, [
    {
      type: "rejected_payment",
      data: {
        ...{ id: ledger.createId(), source: "receipt", number: "B-0001", payments: [] },
        ...{ currency, amount, method, date, repId, customerId, createdAt: instant },
        rejection: { code: "overpayment" },
        resolution: pickItem([undefined, returned, retried], step.cents),
      },
    },
  ]);
}

async function addBookRecord(ledger: Ledger, step: Step, shop: ShopIds): Promise<void> {
  const { currency, method, date, choice } = step;
  const fields = { currency, date, amount: step.amount.toFixed() };
  const isOpeningBalance = step.cents % 5 === 0;
  if (step.type === "debt") {
    const debtor = choice % 3 ? { customerId: step.customerId } : { partyName: "Abu Ali" };
    await addDebt(ledger, { ...fields, ...debtor, dueDate: choice % 2 ? date : undefined });
  } else if (step.type === "trust") {
    const id = await addTrustReceipt(ledger, { ...fields, method, isOpeningBalance });
    const payload = { id, date: ledger.getToday(), method: "cash" } as const;
    if (choice % 2) await enqueueMutations(ledger, { type: "trust_receipt.return", payload });
  } else {
    const kind = pickItem(ENTRY_KINDS, choice) ?? "expense";
    const isCashOnly = kind === "handover" || kind.startsWith("cash_adjustment");
    await addEntry(ledger, {
      ...fields,
      kind,
      method: isCashOnly ? "cash" : method,
      isOpeningBalance: isOpeningBalance && /^(capital|supplier|shareholder)/.test(kind),
      repId: kind === "handover" ? pickItem(shop.repIds, step.cents) : undefined,
    });
  }
}

/** Returns whether the action was accepted. */
export async function runRandomWrite(
  ledger: Ledger,
  shop: ShopIds,
  action: RandomWrite,
): Promise<boolean> {
  const step = buildStep(ledger, shop, action);
  const reason = "Entered by mistake";
  switch (step.type) {
    case "sale":
    case "existing_contract":
      return addRandomSale(ledger, step).then(() => true);
    case "debt":
    case "entry":
    case "trust":
      return addBookRecord(ledger, step, shop).then(() => true);
    case "rejected_payment":
      return addRejectedPayment(ledger, step).then(() => true);
    case "spread_payment": {
      const { currency, method, repId } = step;
      const target = { type: "customer", id: step.customerId, currency } as const;
      const amount = step.amount.times(4);
      return (await recordPayment(ledger, { target, amount, method, repId })).ok;
    }
    case "void": {
      const id = pickItem(await listReceipts(ledger), step.choice)?.id ?? "";
      return (await voidReceipt(ledger, { id, reason })).ok;
    }
    case "void_entry": {
      const id = pickItem(await readRecords(ledger.db, "ledger_entry"), step.choice)?.id;
      if (id)
        await enqueueMutations(ledger, { type: "ledger_entry.void", payload: { id, reason } });
      return id !== undefined;
    }
    default:
      return changeInvoice(ledger, step);
  }
}
