import Decimal from "decimal.js";

import type {
  LedgerEntryKind,
  Mutation,
  NewDebt,
  NewLedgerEntry,
  NewParty,
  NewTrustReceipt,
} from "@/lib/api/generated";
import type { Ledger } from "@/lib/db/ledger";
import { recordPayment } from "@/lib/db/receipts";
import { listRepCollections } from "@/lib/db/reports";
import { type LedgerWriter, writeLedger } from "@/lib/db/write-ledger";
import { createSuccess, getValueOrThrow, listTotals } from "@/lib/ledger";

import type { Timeline } from "./timeline";

type Amount = Decimal.Value;
type EntryFields = Partial<Omit<NewLedgerEntry, "kind" | "amount">>;

async function writeMutation(
  ledger: Ledger,
  build: (writer: LedgerWriter) => Promise<Mutation> | Mutation,
): Promise<void> {
  await writeLedger(ledger, async (writer) =>
    createSuccess(await writer.enqueue(await build(writer))),
  );
}

function buildMoneyFields(ledger: Ledger, amount: Amount) {
  const date = ledger.getToday();
  return { id: ledger.createId(), currency: "JOD", amount: amount.toString(), date } as const;
}

export async function recordEntry(
  ledger: Ledger,
  kind: LedgerEntryKind,
  amount: Amount,
  fields: EntryFields = {},
): Promise<void> {
  const entry: NewLedgerEntry = {
    ...buildMoneyFields(ledger, amount),
    kind,
    method: "cash",
    isOpeningBalance: false,
    ...fields,
  };
  await writeMutation(ledger, () => ({
    type: "ledger_entry.create",
    payload: { entries: [entry] },
  }));
}

export async function recordDebt(
  ledger: Ledger,
  { amount, ...fields }: Partial<Omit<NewDebt, "amount">> & { amount: Amount },
): Promise<string> {
  const payload = { ...buildMoneyFields(ledger, amount), ...fields };
  await writeMutation(ledger, () => ({ type: "debt.create", payload }));
  return payload.id;
}

async function recordTrustReceipt(
  ledger: Ledger,
  amount: Amount,
  fields: Pick<NewTrustReceipt, "depositor" | "purpose"> & Partial<NewTrustReceipt>,
): Promise<void> {
  await writeMutation(ledger, async (writer) => ({
    type: "trust_receipt.create",
    payload: {
      ...buildMoneyFields(ledger, amount),
      number: await writer.takeNumber("trust_receipt"),
      method: "cash",
      isOpeningBalance: false,
      ...fields,
    },
  }));
}

function scheduleParty(timeline: Timeline, date: string, fields: Omit<NewParty, "id">): string {
  const payload = { ...fields, id: timeline.ledger.createId() };
  timeline.schedule(date, () =>
    writeMutation(timeline.ledger, () => ({ type: "party.create", payload })),
  );
  return payload.id;
}

function scheduleEntries(timeline: Timeline, openingDaysAgo: number): void {
  const { ledger, getDate } = timeline;
  const addParty = (fields: Omit<NewParty, "id">) => ({
    partyId: scheduleParty(timeline, getDate(openingDaysAgo), fields),
  });
  const distributor = addParty({
    kind: "supplier",
    name: "Petra Electronics",
    phone: "+962790000301",
  });
  const wholesaler = addParty({
    kind: "supplier",
    name: "شركة الشرق للأجهزة",
    phone: "+962780000302",
  });
  const importer = addParty({ kind: "supplier", name: "Gulf Mobile Trading" });
  const brother = addParty({ kind: "shareholder", name: "Nabil Haddad", sharePercent: "20" });
  const partner = addParty({ kind: "shareholder", name: "سعاد الحداد", sharePercent: "10" });
  const opening = { isOpeningBalance: true };
  const usd = { currency: "USD" } as const;
  const transfer = { method: "transfer" } as const;
  const period = { periodStart: getDate(280), periodEnd: getDate(101) };

  const entries: [daysAgo: number, LedgerEntryKind, Amount, EntryFields][] = [
    [openingDaysAgo, "capital_deposit", 12_000, opening],
    [openingDaysAgo, "capital_deposit", 5_000, { ...opening, ...usd }],
    [openingDaysAgo, "shareholder_contribution", 4_000, { ...opening, ...brother }],
    [openingDaysAgo, "cash_adjustment_in", 900, { note: "Opening cash" }],
    [openingDaysAgo, "supplier_purchase", 1_800, { ...opening, ...wholesaler }],
    [290, "shareholder_contribution", 2_000, { ...partner, ...transfer }],
    [240, "supplier_purchase", 4_200, { ...distributor, note: "6 fridges, 4 washing machines" }],
    [200, "supplier_payment", 2_500, { ...distributor, ...transfer }],
    [160, "supplier_purchase", 3_400, { ...importer, ...usd, note: "Phones and laptops" }],
    [140, "supplier_payment", 1_800, wholesaler],
    [120, "supplier_payment", 2_600, { ...importer, ...usd, ...transfer }],
    [100, "profit_distribution", 320, { ...brother, ...period }],
    [100, "profit_distribution", 160, { ...partner, ...period }],
    [90, "shareholder_withdrawal", 320, brother],
    [75, "supplier_purchase", 2_350, { ...wholesaler, note: "مكيفات وشاشات" }],
    [60, "supplier_payment", 1_500, wholesaler],
    [45, "capital_withdrawal", 600, { note: "School fees" }],
    [18, "cash_adjustment_out", 2_000, { note: "Bank deposit" }],
    [2, "expense", "18.5", { note: "Delivery van fuel" }],
    [0, "supplier_purchase", 1_150, { ...distributor, note: "2 LG fridges" }],
    [0, "supplier_payment", 300, distributor],
  ];
  for (let daysAgo = 7; daysAgo < openingDaysAgo - 60; daysAgo += 30) {
    entries.push(
      [daysAgo, "expense", 180, { note: "Shop rent", ...transfer }],
      [daysAgo + 9, "expense", 32 + (daysAgo % 11), { note: "Electricity" }],
      [daysAgo - 4, "income", 140 + (daysAgo % 70), { note: "Cash sales and repairs" }],
    );
  }
  for (const [daysAgo, kind, amount, fields] of entries) {
    timeline.schedule(getDate(daysAgo), () => recordEntry(ledger, kind, amount, fields));
  }
}

async function recordHandovers(ledger: Ledger): Promise<void> {
  for (const { id: repId, cashOnHand } of await listRepCollections(ledger)) {
    for (const { currency, amount } of listTotals(cashOnHand)) {
      if (amount.gt(0)) await recordEntry(ledger, "handover", amount, { currency, repId });
    }
  }
}

function scheduleTrustReceipts({ ledger, getDate, schedule }: Timeline): void {
  const id = ledger.createId();
  schedule(getDate(70), () =>
    recordTrustReceipt(ledger, 150, {
      id,
      depositor: "Huda Salem",
      purpose: "Deposit on a loaned fridge",
    }),
  );
  schedule(getDate(40), () =>
    writeMutation(ledger, () => ({
      type: "trust_receipt.return",
      payload: { id, date: ledger.getToday(), method: "cash" },
    })),
  );
  schedule(getDate(33), () =>
    recordTrustReceipt(ledger, 500, {
      depositor: "أبو علي الصمادي",
      purpose: "أمانة لحين عودته من السفر",
    }),
  );
  schedule(getDate(11), () =>
    recordTrustReceipt(ledger, 300, {
      depositor: "Rami Issa",
      purpose: "Held for an ordered laptop",
      currency: "USD",
    }),
  );
}

function scheduleNews({ ledger, getDate, schedule }: Timeline): void {
  const news = [
    [
      21,
      "Winter offer",
      "Heaters on six installments with no interest until the end of the month.",
    ],
    [2, "دوام المحل يوم الجمعة", "نستقبلكم يوم الجمعة من الثانية ظهراً حتى الثامنة مساءً."],
  ] as const;
  for (const [daysAgo, title, body] of news) {
    schedule(getDate(daysAgo), () =>
      writeMutation(ledger, () => ({
        type: "news.create",
        payload: { id: ledger.createId(), title, body, audience: "all", customerIds: [] },
      })),
    );
  }
}

/** Everything in the appliance shop but its customers and their sales. */
export function scheduleBooks(timeline: Timeline, openingDaysAgo: number): void {
  const { ledger, getDate, schedule } = timeline;
  scheduleEntries(timeline, openingDaysAgo);
  scheduleTrustReceipts(timeline);
  scheduleNews(timeline);
  for (let daysAgo = 6; daysAgo < openingDaysAgo; daysAgo += 21) {
    schedule(getDate(daysAgo), () => recordHandovers(ledger));
  }

  const id = ledger.createId();
  schedule(getDate(50), () =>
    recordDebt(ledger, { id, amount: 250, partyName: "أبو يوسف (الجار)", note: "سلفة" }),
  );
  schedule(getDate(16), async () =>
    getValueOrThrow(
      await recordPayment(ledger, { target: { type: "debt", id }, amount: new Decimal(100) }),
    ),
  );
}
