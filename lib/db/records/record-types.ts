import type { MerchantRecord, RecordType } from "@/lib/api/generated";

import { insertRows } from "../bulk";
import type { Database, NewRow, RecordTables, Row } from "../schema";
import * as codecs from "./codecs";

/**
 * Raise it with any release that stores a record type or field that earlier releases ignored. A
 * device whose copy is older downloads its scope again.
 */
export const RECORD_FORMAT_VERSION = 1;

/** Every role's record is structurally a merchant's record. */
export type RecordData = { [Entry in MerchantRecord as Entry["type"]]: Entry["data"] };

export interface RecordKey {
  type: RecordType;
  id: string;
}

/** `data` is null for a record that does not exist. */
export interface RecordState extends RecordKey {
  data: RecordData[RecordType] | null;
}

interface RecordStore<Data> {
  table: keyof RecordTables;
  idColumn: "id" | "receipt_id";
  insert(db: Database, records: readonly Data[]): Promise<void>;
  /** `rows` are whole rows of `table`. */
  decode(rows: readonly unknown[]): Data[];
}

function defineStore<Table extends keyof RecordTables, Data>(
  table: Table,
  encode: (data: Data) => NewRow<Table>,
  decode: (row: Row<Table>) => Data,
): RecordStore<Data> {
  return {
    table,
    idColumn: "id",
    insert: (db, records) => insertRows(db, table, records.map(encode)),
    decode: (rows) => (rows as Row<Table>[]).map(decode),
  };
}

export const RECORD_STORES: { [Type in RecordType]: RecordStore<RecordData[Type]> } = {
  shop: defineStore("shops", codecs.encodeShop, codecs.decodeShop),
  representative: defineStore(
    "representatives",
    codecs.encodeRepresentative,
    codecs.decodeRepresentative,
  ),
  customer: defineStore("customers", codecs.encodeCustomer, codecs.decodeCustomer),
  invoice: defineStore("invoices", codecs.encodeInvoice, codecs.decodeInvoice),
  debt: defineStore("debts", codecs.encodeDebt, codecs.decodeDebt),
  receipt: {
    table: "payments",
    idColumn: "receipt_id",
    insert: (db, receipts) => insertRows(db, "payments", receipts.flatMap(codecs.encodeReceipt)),
    decode: (rows) => codecs.decodeReceipts(rows as Row<"payments">[]),
  },
  rejected_payment: defineStore(
    "rejected_payments",
    codecs.encodeRejectedPayment,
    codecs.decodeRejectedPayment,
  ),
  held_mutation: defineStore(
    "held_mutations",
    codecs.encodeHeldMutation,
    codecs.decodeHeldMutation,
  ),
  clearance: defineStore("clearances", codecs.encodeClearance, codecs.decodeClearance),
  party: defineStore("parties", codecs.encodeParty, codecs.decodeParty),
  trust_receipt: defineStore(
    "trust_receipts",
    codecs.encodeTrustReceipt,
    codecs.decodeTrustReceipt,
  ),
  ledger_entry: defineStore("ledger_entries", codecs.encodeLedgerEntry, codecs.decodeLedgerEntry),
  attachment: defineStore("attachments", codecs.encodeAttachment, codecs.decodeAttachment),
  contact_note: defineStore("contact_notes", codecs.encodeContactNote, codecs.decodeContactNote),
  news: defineStore("news", codecs.encodeNews, codecs.decodeNews),
  notification: defineStore("notifications", codecs.encodeNotification, codecs.decodeNotification),
  chat_message: defineStore("chat_messages", codecs.encodeChatMessage, codecs.decodeChatMessage),
  deletion: defineStore("deletions", codecs.encodeDeletion, codecs.decodeDeletion),
};

export const RECORD_TYPES = Object.keys(RECORD_STORES) as RecordType[];

export function isKnownRecordType(type: string): type is RecordType {
  return Object.hasOwn(RECORD_STORES, type);
}

/** A rejected payment shares its id with a receipt or an invoice, so an id alone is not a key. */
export function formatRecordKey({ type, id }: RecordKey): string {
  return `${type}:${id}`;
}

export function groupByRecordType<Item extends RecordKey>(
  items: Iterable<Item>,
): Map<RecordType, Item[]> {
  const groups = new Map<RecordType, Item[]>();
  for (const item of items) {
    const group = groups.get(item.type) ?? [];
    group.push(item);
    groups.set(item.type, group);
  }
  return groups;
}
