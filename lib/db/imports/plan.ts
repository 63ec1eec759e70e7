import { v5 as createUuidV5 } from "uuid";

import {
  buildCustomerKey,
  type ImportedCustomer,
  type ImportedInvoice,
  type ParsedRows,
} from "@/lib/import";
import { normalizeSearchText } from "@/lib/ledger";

import { toSqlList } from "../bulk";
import type { Ledger } from "../ledger";
import { listRepresentatives } from "../representatives";

export interface PlannedCustomer extends ImportedCustomer {
  id: string;
  repId?: string;
}

export interface PlannedInvoice extends ImportedInvoice {
  customerId: string;
}

/** What a file adds to the ledger as it is now. */
export interface ImportPlan {
  newCustomers: PlannedCustomer[];
  newInvoices: PlannedInvoice[];
  /** Customers that the shop already has. Their details stay as they are. */
  matchedCustomerCount: number;
  /** Contracts whose import key is in the ledger. */
  knownInvoices: ImportedInvoice[];
  /** Names that match no representative, or several. Their new customers are unassigned. */
  unmatchedRepNames: string[];
}

/**
 * Two devices that import one customer offline derive one id, and the server accepts the second
 * `customer.create` as a repeat. Stored ids depend on this derivation.
 */
function deriveCustomerId(ledger: Ledger, customerKey: string): string {
  return createUuidV5(customerKey, ledger.account.shopId);
}

/** The customer of each import key that the ledger has. */
async function findImportedOwners(
  { db }: Ledger,
  invoices: readonly ImportedInvoice[],
): Promise<Map<string | null, string>> {
  const rows = await db
    .selectFrom("invoices")
    .select(["import_key", "customer_id"])
    .where("import_key", "in", toSqlList(invoices.map(({ importKey }) => importKey)))
    .execute();
  return new Map(rows.map((row) => [row.import_key, row.customer_id]));
}

/** Of customers with one key, the oldest is matched. */
async function loadCustomerIds({
  db,
}: Ledger): Promise<{ ids: Set<string>; idsByKey: Map<string, string> }> {
  const rows = await db
    .selectFrom("customers")
    .select(["id", "name", "phone"])
    .orderBy("created_at", "desc")
    .execute();
  return {
    ids: new Set(rows.map(({ id }) => id)),
    idsByKey: new Map(rows.map(({ id, name, phone }) => [buildCustomerKey(name, phone), id])),
  };
}

/** A name that two representatives share maps to `undefined`. */
async function loadRepIdsByName(ledger: Ledger): Promise<Map<string, string | undefined>> {
  const repIds = new Map<string, string | undefined>();
  for (const { id, name } of await listRepresentatives(ledger)) {
    const key = normalizeSearchText(name);
    repIds.set(key, repIds.has(key) ? undefined : id);
  }
  return repIds;
}

export async function planImport(
  ledger: Ledger,
  { customers, invoices }: ParsedRows,
): Promise<ImportPlan> {
  const importedOwners = await findImportedOwners(ledger, invoices);
  const { ids, idsByKey } = await loadCustomerIds(ledger);
  const repIds = await loadRepIdsByName(ledger);

  // An earlier import identifies its customers even after a change of their name or phone.
  for (const { importKey, customerKey } of invoices) {
    const ownerId = importedOwners.get(importKey);
    if (ownerId) idsByKey.set(customerKey, ownerId);
  }
  const newCustomers: PlannedCustomer[] = [];
  for (const customer of customers.filter(({ key }) => !idsByKey.has(key))) {
    const id = deriveCustomerId(ledger, customer.key);
    idsByKey.set(customer.key, id);
    if (ids.has(id)) continue;
    const repId = repIds.get(normalizeSearchText(customer.representativeName ?? ""));
    newCustomers.push({ ...customer, id, repId });
  }

  const unmatchedRepNames = newCustomers.flatMap(({ representativeName, repId }) =>
    representativeName && !repId ? [representativeName] : [],
  );
  return {
    newCustomers,
    newInvoices: invoices
      .filter(({ importKey }) => !importedOwners.has(importKey))
      .map((invoice) => {
        const customerId = idsByKey.get(invoice.customerKey);
        if (!customerId) throw new Error(`Row ${invoice.rowNumber} has no entry in customers`);
        return { ...invoice, customerId };
      }),
    matchedCustomerCount: customers.length - newCustomers.length,
    knownInvoices: invoices.filter(({ importKey }) => importedOwners.has(importKey)),
    unmatchedRepNames: [...new Set(unmatchedRepNames)],
  };
}
