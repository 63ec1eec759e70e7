import type { Customer, Party, Representative, Shop } from "@/lib/api/generated";
import { buildSearchText } from "@/lib/ledger/search";
import { normalizeSearchText } from "@/lib/ledger/text";

import type { NewRow, Row } from "../schema";
import {
  decodeOptionalAmount,
  encodeFlag,
  encodeInstant,
  encodeOptionalAmount,
  encodeOptionalInstant,
  encodePhoneForSearch,
} from "./columns";

export function encodeShop(shop: Shop): NewRow<"shops"> {
  return {
    id: shop.id,
    name: shop.name,
    owner_name: shop.ownerName ?? null,
    phone: shop.phone ?? null,
    address: shop.address ?? null,
    footer: shop.footer ?? null,
    logo: shop.logo ?? null,
    default_currency: shop.defaultCurrency,
    time_zone: shop.timeZone,
    reminder_days: shop.reminderDays,
    reminder_template: shop.reminderTemplate ?? null,
    invoice_limit_jod: encodeOptionalAmount(shop.invoiceLimitJod, "JOD"),
    invoice_limit_usd: encodeOptionalAmount(shop.invoiceLimitUsd, "USD"),
  };
}

export function decodeShop(row: Row<"shops">): Shop {
  return {
    id: row.id,
    name: row.name,
    ownerName: row.owner_name,
    phone: row.phone,
    address: row.address,
    footer: row.footer,
    logo: row.logo,
    defaultCurrency: row.default_currency,
    timeZone: row.time_zone,
    reminderDays: row.reminder_days,
    reminderTemplate: row.reminder_template,
    invoiceLimitJod: decodeOptionalAmount(row.invoice_limit_jod, "JOD"),
    invoiceLimitUsd: decodeOptionalAmount(row.invoice_limit_usd, "USD"),
  };
}

export function encodeRepresentative(representative: Representative): NewRow<"representatives"> {
  return {
    id: representative.id,
    name: representative.name,
    phone: representative.phone,
    signed_in_at: encodeOptionalInstant(representative.signedInAt),
    removed_at: encodeOptionalInstant(representative.removedAt),
    created_at: encodeInstant(representative.createdAt),
  };
}

export function decodeRepresentative(row: Row<"representatives">): Representative {
  return {
    id: row.id,
    name: row.name,
    phone: row.phone,
    signedInAt: row.signed_in_at,
    removedAt: row.removed_at,
    createdAt: row.created_at,
  };
}

export function encodeCustomer(customer: Customer): NewRow<"customers"> {
  return {
    id: customer.id,
    name: customer.name,
    phone: customer.phone ?? null,
    notes: customer.notes ?? null,
    address: customer.address ?? null,
    national_id: customer.nationalId ?? null,
    guarantor_name: customer.guarantorName ?? null,
    guarantor_phone: customer.guarantorPhone ?? null,
    is_blocked: encodeFlag(customer.isBlocked),
    rep_id: customer.repId ?? null,
    is_phone_holder: encodeFlag(customer.isPhoneHolder),
    signed_in_at: encodeOptionalInstant(customer.signedInAt),
    created_at: encodeInstant(customer.createdAt),
    sort_name: normalizeSearchText(customer.name),
    search_text: buildSearchText([customer.name, encodePhoneForSearch(customer.phone)]),
  };
}

export function decodeCustomer(row: Row<"customers">): Customer {
  return {
    id: row.id,
    name: row.name,
    phone: row.phone,
    notes: row.notes,
    address: row.address,
    nationalId: row.national_id,
    guarantorName: row.guarantor_name,
    guarantorPhone: row.guarantor_phone,
    isBlocked: row.is_blocked === 1,
    repId: row.rep_id,
    isPhoneHolder: row.is_phone_holder === 1,
    signedInAt: row.signed_in_at,
    createdAt: row.created_at,
  };
}

export function encodeParty(party: Party): NewRow<"parties"> {
  return {
    id: party.id,
    kind: party.kind,
    name: party.name,
    phone: party.phone ?? null,
    notes: party.notes ?? null,
    share_percent: party.sharePercent ?? null,
    created_at: encodeInstant(party.createdAt),
    sort_name: normalizeSearchText(party.name),
    search_text: buildSearchText([party.name, encodePhoneForSearch(party.phone)]),
  };
}

export function decodeParty(row: Row<"parties">): Party {
  return {
    id: row.id,
    kind: row.kind,
    name: row.name,
    phone: row.phone,
    notes: row.notes,
    sharePercent: row.share_percent,
    createdAt: row.created_at,
  };
}
