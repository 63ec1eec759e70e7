import Decimal from "decimal.js";

import type { Currency, Mutation, RecordType } from "@/lib/api/generated";
import { sumAmounts } from "@/lib/ledger/money";

import type { Ledger } from "../ledger";
import { readRecord } from "../records/read-records";
import type { RecordData } from "../records/record-types";
import { listEntryChanges, type OutboxEntry } from "./outbox-entry";

/** What a mutation is about, in the terms that the user typed. */
export interface MutationSubject {
  customerName?: string;
  /** An item, a name, a title or a note. */
  label?: string;
  number?: string;
  amount?: Decimal;
  currency?: Currency;
}

type SubjectSource = RecordData[RecordType];

function getLabel(record: SubjectSource): string | null | undefined {
  if ("item" in record) return record.item;
  if ("name" in record) return record.name;
  if ("title" in record) return record.title;
  if ("depositor" in record) return record.depositor;
  if ("fileName" in record) return record.fileName;
  if ("text" in record) return record.text;
  if ("partyName" in record && record.partyName) return record.partyName;
  return "note" in record ? record.note : undefined;
}

function getAmount(record: SubjectSource): Decimal | undefined {
  if ("totalAmount" in record) return new Decimal(record.totalAmount);
  if ("amount" in record && record.amount) return new Decimal(record.amount);
  if (!("payments" in record)) return undefined;
  return sumAmounts(record.payments.map(({ amount }) => new Decimal(amount)));
}

/** A record as it is now, or else as the server last had it, since a deletion may be queued. */
async function findRecord(
  ledger: Ledger,
  type: RecordType,
  id: string,
): Promise<SubjectSource | undefined> {
  const record = await readRecord(ledger.db, type, id);
  if (record) return record;
  const confirmed = await ledger.db
    .selectFrom("confirmed_records")
    .select("data")
    .where("record_id", "=", id)
    .where("record_type", "=", type)
    .executeTakeFirst();
  return confirmed?.data ? JSON.parse(confirmed.data) : undefined;
}

async function describeEntry(ledger: Ledger, entry: OutboxEntry): Promise<MutationSubject> {
  const [change] = listEntryChanges(ledger, entry);
  const record =
    change && (change.apply(null) ?? (await findRecord(ledger, change.type, change.id)));
  if (!record) return { label: entry.context.deletion?.label };
  const customerId = "customerId" in record ? record.customerId : undefined;
  const customer = customerId ? await readRecord(ledger.db, "customer", customerId) : undefined;
  return {
    customerName: customer?.name,
    label: getLabel(record) ?? undefined,
    number: ("number" in record && record.number?.toString()) || undefined,
    amount: getAmount(record),
    currency: ("currency" in record && record.currency) || undefined,
  };
}

export function findEntrySubject(ledger: Ledger, entry: OutboxEntry): Promise<MutationSubject> {
  return describeEntry(ledger, { ...entry, ...entry.context.held });
}

/** For a mutation that is not in this outbox, such as one held from a signed-out device. */
export function findMutationSubject(ledger: Ledger, mutation: Mutation): Promise<MutationSubject> {
  const timestamp = ledger.getNow().toISOString();
  return describeEntry(ledger, { sequence: 0, id: "", timestamp, mutation, context: {} });
}
