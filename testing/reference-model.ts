/** The report rules as plain loops over records. It shares no code with the reports on purpose. */
import Decimal from "decimal.js";

import type { Currency, Invoice, LedgerEntry, Receipt } from "@/lib/api/generated";
import type { Ledger } from "@/lib/db/ledger";
import { readRecords } from "@/lib/db/records/read-records";

const FLOW_NAMES = [
  "sales",
  "downPayments",
  "collections",
  "purchases",
  "expenses",
  "moneyIn",
  "moneyOut",
  "netProfit",
] as const;

/** A flow, a capital line, or the cash of a holder: `drawer`, `transfer` or a representative's id. */
type Post = (account: string, amount: Decimal.Value, date: string) => void;

interface Due {
  currency: Currency;
  customerId?: string | null;
  date?: string | null;
  amount: Decimal;
}

export interface ReferenceModel {
  sumFlows(currency: Currency, startDate: string, endDate: string): Record<string, Decimal>;
  sumCash(currency: Currency, holder: string, endDate: string): Decimal;
  sumCapital(currency: Currency): Record<string, Decimal>;
  sumUnpaid(currency: Currency, isIncluded: (due: Due) => unknown): Decimal;
}

const negateAmount = (amount: Decimal.Value): Decimal => new Decimal(amount).negated();
const sumValues = (amounts: Decimal.Value[]): Decimal => Decimal.sum(0, ...amounts);

function postMoney(
  post: Post,
  direction: "moneyIn" | "moneyOut",
  money: { amount: string; date: string; method: string; repId?: string | null },
): void {
  const { amount, date, method, repId } = money;
  const holder = method === "transfer" ? "transfer" : (repId ?? "drawer");
  post(direction, amount, date);
  post(holder, direction === "moneyIn" ? amount : negateAmount(amount), date);
}

function sumPaid(receipts: Receipt[], targetId: string, kinds?: string[]): Decimal {
  return sumValues(
    receipts
      .filter(({ kind }) => !kinds || kinds.includes(kind))
      .flatMap(({ payments }) => payments)
      .filter((payment) => payment.targetId === targetId)
      .map(({ amount }) => amount),
  );
}

function postInvoice(post: Post, invoice: Invoice, receipts: Receipt[]): void {
  const { id, saleDate: date, downPayment, cancellation } = invoice;
  let bookedProfit = negateAmount(sumPaid(receipts, id, ["discount", "write_off"]));
  let received = sumPaid(receipts, id, ["payment"]);
  if (!invoice.isExistingContract) {
    const value = sumValues([invoice.totalAmount, downPayment]);
    const profit = value.minus(invoice.cost ?? 0);
    post("sales", value, date);
    post("netProfit", profit, date);
    post("downPayments", downPayment, date);
    postMoney(post, "moneyIn", { amount: downPayment, date, method: invoice.downPaymentMethod });
    bookedProfit = bookedProfit.plus(profit);
    received = received.plus(downPayment);
  }
  if (cancellation) {
    const { refund: amount, refundMethod: method } = cancellation;
    post("netProfit", negateAmount(bookedProfit), cancellation.date);
    post("netProfit", received.minus(amount), cancellation.date);
    postMoney(post, "moneyOut", { amount, method, date: cancellation.date });
  } else {
    const unpaid = new Decimal(invoice.price).minus(downPayment).minus(sumPaid(receipts, id));
    post("investedAmount", Decimal.max(unpaid, 0), date);
  }
}

function postEntry(post: Post, entry: LedgerEntry): void {
  const { kind, amount, date } = entry;
  const signedAmount = kind.endsWith("withdrawal") ? negateAmount(amount) : amount;
  if (kind.startsWith("capital")) post("merchantCapital", signedAmount, date);
  if (/^(shareholder|profit)/.test(kind)) post("shareholderCapital", signedAmount, date);
  if (entry.isOpeningBalance) return;

  if (/deposit|contribution|income/.test(kind)) postMoney(post, "moneyIn", entry);
  if (/withdrawal|supplier_payment|expense/.test(kind)) postMoney(post, "moneyOut", entry);
  if (kind === "supplier_purchase") post("purchases", amount, date);
  if (kind === "income") post("netProfit", amount, date);
  if (kind === "expense") post("expenses", amount, date);
  if (kind === "expense") post("netProfit", negateAmount(amount), date);
  if (kind === "cash_adjustment_in" || kind === "handover") post("drawer", amount, date);
  if (kind === "cash_adjustment_out") post("drawer", negateAmount(amount), date);
  if (kind === "handover") post(entry.repId ?? "", negateAmount(amount), date);
}

function listInvoiceDues(invoice: Invoice, receipts: Receipt[]): Due[] {
  let credit = sumPaid(receipts, invoice.id);
  return invoice.installments.map(({ amount, dueDate }) => {
    const paid = Decimal.min(credit, amount);
    credit = credit.minus(paid);
    return { ...invoice, date: dueDate, amount: new Decimal(amount).minus(paid) };
  });
}

export async function buildReferenceModel({ db }: Ledger): Promise<ReferenceModel> {
  const postings: { currency: Currency; account: string; amount: Decimal.Value; date: string }[] =
    [];
  const createPoster = ({ currency }: { currency: Currency }): Post => {
    return (account, amount, date) => void postings.push({ currency, account, amount, date });
  };
  const receipts = (await readRecords(db, "receipt")).filter((receipt) => !receipt.void);
  const invoices = await readRecords(db, "invoice");

  for (const invoice of invoices) postInvoice(createPoster(invoice), invoice, receipts);
  for (const receipt of receipts) {
    const post = createPoster(receipt);
    const amount = sumValues(receipt.payments.map((payment) => payment.amount)).toFixed();
    if (receipt.kind === "payment") {
      post("collections", amount, receipt.date);
      postMoney(post, "moneyIn", { ...receipt, amount });
    } else if (receipt.kind !== "opening_balance") {
      post("netProfit", negateAmount(amount), receipt.date);
    }
  }
  for (const entry of await readRecords(db, "ledger_entry")) {
    if (!entry.void) postEntry(createPoster(entry), entry);
  }
  for (const trust of await readRecords(db, "trust_receipt")) {
    if (trust.void) continue;
    if (!trust.isOpeningBalance) postMoney(createPoster(trust), "moneyIn", trust);
    if (trust.returned) postMoney(createPoster(trust), "moneyOut", { ...trust, ...trust.returned });
  }
  for (const payment of await readRecords(db, "rejected_payment")) {
    const { resolution } = payment;
    const amount = resolution?.returnedAmount ?? payment.amount;
    postMoney(createPoster(payment), "moneyIn", { ...payment, amount });
    if (!resolution) continue;
    const { date, returnMethod: method, returnedByRepId: repId } = resolution;
    postMoney(createPoster(payment), "moneyOut", { amount, date, method, repId });
  }

  const dues: Due[] = [
    ...invoices.flatMap((invoice) =>
      invoice.cancellation ? [] : listInvoiceDues(invoice, receipts),
    ),
    ...(await readRecords(db, "debt"))
      .filter((debt) => !debt.void)
      .map((debt) => ({
        ...debt,
        date: debt.dueDate,
        amount: new Decimal(debt.amount).minus(sumPaid(receipts, debt.id)),
      })),
  ];
  const sumAccount = (currency: Currency, account: string, startDate = "", endDate = "9") =>
    sumValues(
      postings
        .filter((posting) => posting.currency === currency && posting.account === account)
        .filter(({ date }) => date >= startDate && date <= endDate)
        .map(({ amount }) => amount),
    );

  return {
    sumFlows: (currency, startDate, endDate) =>
      Object.fromEntries(
        FLOW_NAMES.map((name) => [name, sumAccount(currency, name, startDate, endDate)]),
      ),
    sumCash: (currency, holder, endDate) => sumAccount(currency, holder, "", endDate),
    sumCapital: (currency) =>
      Object.fromEntries(
        ["merchantCapital", "shareholderCapital", "investedAmount"].map((name) => [
          name,
          sumAccount(currency, name),
        ]),
      ),
    sumUnpaid: (currency, isIncluded) =>
      sumValues(
        dues.filter((due) => due.currency === currency && isIncluded(due)).map((due) => due.amount),
      ),
  };
}
