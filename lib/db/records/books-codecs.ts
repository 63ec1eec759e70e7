import type { Attachment, LedgerEntry, TrustReceipt } from "@/lib/api/generated";
import { convertToMinorUnits } from "@/lib/ledger/money";
import { buildSearchText } from "@/lib/ledger/search";

import type { NewRow, Row } from "../schema";
import {
  decodeAmount,
  decodeVoid,
  encodeFlag,
  encodeInstant,
  encodePhoneForSearch,
  encodeVoid,
} from "./columns";

export function encodeTrustReceipt(receipt: TrustReceipt): NewRow<"trust_receipts"> {
  return {
    id: receipt.id,
    number: receipt.number,
    depositor: receipt.depositor,
    phone: receipt.phone ?? null,
    purpose: receipt.purpose,
    currency: receipt.currency,
    amount: convertToMinorUnits(receipt.amount, receipt.currency),
    method: receipt.method,
    date: receipt.date,
    is_opening_balance: encodeFlag(receipt.isOpeningBalance),
    ...encodeVoid(receipt.void),
    created_at: encodeInstant(receipt.createdAt),
    return_date: receipt.returned?.date ?? null,
    return_method: receipt.returned?.method ?? null,
    search_text: buildSearchText([
      receipt.depositor,
      encodePhoneForSearch(receipt.phone),
      receipt.purpose,
      receipt.number,
    ]),
  };
}

export function decodeTrustReceipt(row: Row<"trust_receipts">): TrustReceipt {
  return {
    id: row.id,
    number: row.number,
    depositor: row.depositor,
    phone: row.phone,
    purpose: row.purpose,
    currency: row.currency,
    amount: decodeAmount(row.amount, row.currency),
    method: row.method,
    date: row.date,
    isOpeningBalance: row.is_opening_balance === 1,
    void: decodeVoid(row),
    createdAt: row.created_at,
    returned:
      row.return_date && row.return_method
        ? { date: row.return_date, method: row.return_method }
        : null,
  };
}

export function encodeLedgerEntry(entry: LedgerEntry): NewRow<"ledger_entries"> {
  return {
    id: entry.id,
    kind: entry.kind,
    currency: entry.currency,
    amount: convertToMinorUnits(entry.amount, entry.currency),
    method: entry.method,
    date: entry.date,
    is_opening_balance: encodeFlag(entry.isOpeningBalance),
    party_id: entry.partyId ?? null,
    rep_id: entry.repId ?? null,
    note: entry.note ?? null,
    period_start: entry.periodStart ?? null,
    period_end: entry.periodEnd ?? null,
    ...encodeVoid(entry.void),
    created_at: encodeInstant(entry.createdAt),
  };
}

export function decodeLedgerEntry(row: Row<"ledger_entries">): LedgerEntry {
  return {
    id: row.id,
    kind: row.kind,
    currency: row.currency,
    amount: decodeAmount(row.amount, row.currency),
    method: row.method,
    date: row.date,
    isOpeningBalance: row.is_opening_balance === 1,
    partyId: row.party_id,
    repId: row.rep_id,
    note: row.note,
    periodStart: row.period_start,
    periodEnd: row.period_end,
    void: decodeVoid(row),
    createdAt: row.created_at,
  };
}

export function encodeAttachment(attachment: Attachment): NewRow<"attachments"> {
  return {
    id: attachment.id,
    owner_type: attachment.ownerType,
    owner_id: attachment.ownerId,
    file_name: attachment.fileName,
    content_type: attachment.contentType,
    byte_count: attachment.byteCount,
    is_uploaded: encodeFlag(attachment.isUploaded),
    created_at: encodeInstant(attachment.createdAt),
  };
}

export function decodeAttachment(row: Row<"attachments">): Attachment {
  return {
    id: row.id,
    ownerType: row.owner_type,
    ownerId: row.owner_id,
    fileName: row.file_name,
    contentType: row.content_type,
    byteCount: row.byte_count,
    isUploaded: row.is_uploaded === 1,
    createdAt: row.created_at,
  };
}
