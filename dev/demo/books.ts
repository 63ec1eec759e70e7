import { readFileSync } from "node:fs";
import path from "node:path";

import Decimal from "decimal.js";

import { addAttachment } from "@/lib/db/attachments";
import { createDebt, type DebtInput } from "@/lib/db/debts";
import { createEntry, type EntryInput } from "@/lib/db/entries";
import type { Ledger } from "@/lib/db/ledger";
import { createParty, distributeProfit, listParties, type PartyInput } from "@/lib/db/parties";
import { recordPayment } from "@/lib/db/receipts";
import { listRepCollections } from "@/lib/db/reports";
import {
  createTrustReceipt,
  returnTrustReceipt,
  type TrustReceiptInput,
} from "@/lib/db/trust-receipts";
import { writeLedger } from "@/lib/db/write-ledger";
import { createSuccess, type EntryKind, getValueOrThrow, listTotals } from "@/lib/ledger";

import type { Timeline } from "./timeline";

type Amount = Decimal.Value;

/** A party is named, since it has no id until the timeline has run. */
type EntryFields = Partial<Omit<EntryInput, "kind" | "amount">> & { partyName?: string };

export async function recordEntry(
  ledger: Ledger,
  kind: EntryKind,
  amount: Amount,
  { partyName, ...fields }: EntryFields = {},
): Promise<void> {
  const [party] = partyName ? await listParties(ledger, { search: partyName }) : [];
  const entry = { kind, currency: "JOD", amount: new Decimal(amount), partyId: party?.id } as const;
  getValueOrThrow(await createEntry(ledger, { ...entry, ...fields }));
}

export async function recordDebt(
  ledger: Ledger,
  { amount, ...fields }: Partial<Omit<DebtInput, "amount">> & { amount: Amount },
): Promise<string> {
  const debt = { currency: "JOD", amount: new Decimal(amount), ...fields } as const;
  return getValueOrThrow(await createDebt(ledger, debt)).id;
}

async function recordTrustReceipt(
  ledger: Ledger,
  amount: Amount,
  fields: Pick<TrustReceiptInput, "depositor" | "purpose"> & Partial<TrustReceiptInput>,
): Promise<string> {
  const receipt = { currency: "JOD", amount: new Decimal(amount), ...fields } as const;
  return getValueOrThrow(await createTrustReceipt(ledger, receipt)).id;
}

function scheduleEntries(timeline: Timeline, openingDaysAgo: number): void {
  const { ledger, getDate } = timeline;
  const addParty = (party: PartyInput): EntryFields => {
    timeline.schedule(getDate(openingDaysAgo), async () =>
      getValueOrThrow(await createParty(ledger, party)),
    );
    return { partyName: party.name };
  };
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
  const brother = addParty({
    kind: "shareholder",
    name: "Nabil Haddad",
    sharePercent: new Decimal(20),
  });
  const partner = addParty({
    kind: "shareholder",
    name: "سعاد الحداد",
    sharePercent: new Decimal(10),
  });
  const opening = { isOpeningBalance: true };
  const usd = { currency: "USD" } as const;
  const transfer = { method: "transfer" } as const;
  const period = { startDate: getDate(280), endDate: getDate(101) };
  timeline.schedule(getDate(100), async () =>
    getValueOrThrow(
      await distributeProfit(ledger, { period, currency: "JOD", amount: new Decimal(1_600) }),
    ),
  );

  const entries: [daysAgo: number, EntryKind, Amount, EntryFields][] = [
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
  let id = "";
  schedule(getDate(70), async () => {
    id = await recordTrustReceipt(ledger, 150, {
      depositor: "Huda Salem",
      purpose: "Deposit on a loaned fridge",
    });
  });
  schedule(getDate(40), async () =>
    getValueOrThrow(
      await returnTrustReceipt(ledger, { id, date: ledger.getToday(), method: "cash" }),
    ),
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

function scheduleNeighborDebt({ ledger, getDate, schedule }: Timeline): void {
  const name = "promissory-note.png";
  const file = { name, bytes: readFileSync(path.join(__dirname, name)) };
  const debt = { type: "debt" as const, id: "" };
  schedule(getDate(50), async () => {
    debt.id = await recordDebt(ledger, {
      amount: 250,
      partyName: "أبو يوسف (الجار)",
      note: "سلفة",
    });
    getValueOrThrow(await addAttachment(ledger, { owner: debt, file }));
  });
  schedule(getDate(16), async () =>
    getValueOrThrow(await recordPayment(ledger, { target: debt, amount: new Decimal(100) })),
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
      writeLedger(ledger, async (writer) =>
        createSuccess(
          await writer.enqueue({
            type: "news.create",
            payload: { id: ledger.createId(), title, body, audience: "all", customerIds: [] },
          }),
        ),
      ),
    );
  }
}

/** Everything in the appliance shop but its customers and their sales. */
export function scheduleBooks(timeline: Timeline, openingDaysAgo: number): void {
  const { ledger, getDate, schedule } = timeline;
  scheduleEntries(timeline, openingDaysAgo);
  scheduleTrustReceipts(timeline);
  scheduleNeighborDebt(timeline);
  scheduleNews(timeline);
  for (let daysAgo = 6; daysAgo < openingDaysAgo; daysAgo += 21) {
    schedule(getDate(daysAgo), () => recordHandovers(ledger));
  }
}
