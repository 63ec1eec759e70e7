import { parse as parseUuid, v5 as createUuidV5 } from "uuid";

import { normalizeSearchText, serializeDecimal } from "@/lib/ledger";

import type { Contract } from "./parse-contract";

/** Stored keys depend on this namespace and on the name's format: changing either imports twice. */
const IMPORT_KEY_NAMESPACE = parseUuid("7c1d5f0e-8b3a-4e62-9a47-52d6c0b9e1f3");

/**
 * Returns a function that gives each contract of one file its key, in row order. The paid amount,
 * cost and notes are left out, so that updating them in the file does not make a new contract.
 */
export function createImportKeyGenerator(): (customerKey: string, contract: Contract) => string {
  const occurrenceCounts = new Map<string, number>();
  return (customerKey, { item, saleDate, terms, schedule }) => {
    const identity = JSON.stringify([
      customerKey,
      normalizeSearchText(item),
      saleDate,
      terms.currency,
      serializeDecimal(terms.price),
      serializeDecimal(terms.downPayment),
      serializeDecimal(terms.interestPercent),
      schedule.installments.length,
      terms.firstDueDate,
    ]);
    const occurrenceIndex = occurrenceCounts.get(identity) ?? 0;
    occurrenceCounts.set(identity, occurrenceIndex + 1);
    return createUuidV5(`${identity}#${occurrenceIndex}`, IMPORT_KEY_NAMESPACE);
  };
}
