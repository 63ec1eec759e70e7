import { normalizeSearchText } from "@/lib/ledger";

import {
  parseLongTextCell,
  parsePhoneCell,
  parseShortTextCell,
  type RowReader,
} from "./row-reader";

export interface ImportedCustomer {
  /** From `buildCustomerKey`. */
  key: string;
  name: string;
  /** E.164. */
  phone?: string;
  guarantorName?: string;
  guarantorPhone?: string;
  representativeName?: string;
  address?: string;
  nationalId?: string;
  /** From a row with no contract. A contract's notes belong to its invoice. */
  notes?: string;
}

const DETAIL_FIELDS = [
  "guarantorName",
  "guarantorPhone",
  "representativeName",
  "address",
  "nationalId",
  "notes",
] as const;

/** A later row gives a customer another value than the one that is kept. */
export interface CustomerConflict {
  rowNumber: number;
  customerKey: string;
  field: (typeof DETAIL_FIELDS)[number];
  keptValue: string;
  ignoredValue: string;
}

/** Customers with one key are the same customer, in a file and in the ledger. */
export function buildCustomerKey(name: string, e164Phone: string | null | undefined): string {
  return `${e164Phone ?? ""}|${normalizeSearchText(name)}`;
}

export function parseCustomer(
  reader: RowReader,
  hasContract: boolean,
): ImportedCustomer | undefined {
  const name = reader.readRequired("customerName", parseShortTextCell);
  const details = {
    phone: reader.readOptional("phone", parsePhoneCell),
    guarantorName: reader.readOptional("guarantorName", parseShortTextCell),
    guarantorPhone: reader.readOptional("guarantorPhone", parsePhoneCell),
    representativeName: reader.readOptional("representativeName", parseShortTextCell),
    address: reader.readOptional("address", parseShortTextCell),
    nationalId: reader.readOptional("nationalId", parseShortTextCell),
    notes: hasContract ? undefined : reader.readOptional("notes", parseLongTextCell),
  };
  return name ? { key: buildCustomerKey(name, details.phone), name, ...details } : undefined;
}

/** Fills the blank details of `customer` from a later row of the same customer. */
export function mergeCustomerDetails(
  customer: ImportedCustomer,
  rowCustomer: ImportedCustomer,
  rowNumber: number,
): CustomerConflict[] {
  // One guarantor's phone must not be attached to another guarantor's name.
  const hasOtherGuarantor = isConflict(customer.guarantorName, rowCustomer.guarantorName);
  const conflicts: CustomerConflict[] = [];
  for (const field of DETAIL_FIELDS) {
    const keptValue = customer[field];
    const rowValue = rowCustomer[field];
    if (keptValue && rowValue && isConflict(keptValue, rowValue)) {
      conflicts.push({
        rowNumber,
        customerKey: customer.key,
        field,
        keptValue,
        ignoredValue: rowValue,
      });
    } else if (!(field === "guarantorPhone" && hasOtherGuarantor)) {
      customer[field] ??= rowValue;
    }
  }
  return conflicts;
}

function isConflict(left: string | undefined, right: string | undefined): boolean {
  return !!left && !!right && normalizeSearchText(left) !== normalizeSearchText(right);
}
