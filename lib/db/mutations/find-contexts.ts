import type { Mutation, RecordType } from "@/lib/api/generated";

import { toSqlList } from "../bulk";
import type { Ledger } from "../ledger";
import { readRecord } from "../records/read-records";
import type { RecordKey } from "../records/record-types";
import type { Database } from "../schema";
import type { MutationContext } from "./record-change";

async function selectKeys(
  type: RecordType,
  query: { execute(): Promise<{ id: string }[]> },
): Promise<RecordKey[]> {
  return (await query.execute()).map(({ id }) => ({ type, id }));
}

async function findInvoiceDeletionContext(db: Database, id: string): Promise<MutationContext> {
  const invoice = await readRecord(db, "invoice", id);
  if (!invoice) return {};
  const openingBalances = db
    .selectFrom("payments")
    .select("receipt_id as id")
    .where("target_id", "=", id)
    .where("kind", "=", "opening_balance");
  const clearances = db.selectFrom("clearances").select("id").where("invoice_id", "=", id);
  const { item: label, number, currency, totalAmount: amount } = invoice;
  return {
    relatedKeys: [
      ...(await selectKeys("receipt", openingBalances)),
      ...(await selectKeys("clearance", clearances)),
    ],
    deletion: { targetType: "invoice", label, number, currency, amount },
  };
}

async function findContext(ledger: Ledger, { type, payload }: Mutation): Promise<MutationContext> {
  const { db } = ledger;
  switch (type) {
    case "shop.update":
      return { relatedKeys: [{ type: "shop", id: ledger.account.shopId }] };
    case "representative.remove": {
      const query = db.selectFrom("customers").select("id").where("rep_id", "=", payload.id);
      return { relatedKeys: await selectKeys("customer", query) };
    }
    case "customer.claim_phone": {
      const phone = db.selectFrom("customers").select("phone").where("id", "=", payload.id);
      const query = db
        .selectFrom("customers")
        .select("id")
        .where("phone", "=", phone)
        .where("id", "!=", payload.id);
      return { relatedKeys: await selectKeys("customer", query) };
    }
    case "customer.delete": {
      const customer = await readRecord(db, "customer", payload.id);
      const query = db
        .selectFrom("contact_notes")
        .select("id")
        .where("customer_id", "=", payload.id);
      return {
        relatedKeys: await selectKeys("contact_note", query),
        deletion: customer && { targetType: "customer", label: customer.name },
      };
    }
    case "invoice.delete":
      return findInvoiceDeletionContext(db, payload.id);
    case "receipt.void": {
      const query = db
        .selectFrom("payments")
        .innerJoin("clearances", "clearances.invoice_id", "payments.target_id")
        .select("clearances.id")
        .where("receipt_id", "=", payload.id)
        .where("revoked_at", "is", null);
      return { relatedKeys: await selectKeys("clearance", query) };
    }
    case "held_mutation.apply": {
      const mutation = (await readRecord(db, "held_mutation", payload.id))?.mutation;
      if (!mutation) return {};
      const context = { ...(await findContext(ledger, mutation)), isRetry: true };
      return { held: { mutation, context } };
    }
    case "chat_thread.clear": {
      const query = db
        .selectFrom("chat_messages")
        .select("id")
        .where("thread", "=", payload.thread);
      return { relatedKeys: await selectKeys("chat_message", query) };
    }
    default:
      return {};
  }
}

function getCustomerPhone({ type, payload }: Mutation): string | null | undefined {
  return type === "customer.create" || type === "customer.update" ? payload.phone : undefined;
}

/** One query for all of `mutations`, since an import creates thousands of customers. */
async function findHeldPhones(
  db: Database,
  mutations: readonly Mutation[],
): Promise<Set<string | null>> {
  const phones = mutations.flatMap((mutation) => getCustomerPhone(mutation) ?? []);
  if (phones.length === 0) return new Set();
  const holders = await db
    .selectFrom("customers")
    .select("phone")
    .where("phone", "in", toSqlList(phones))
    .where("is_phone_holder", "=", 1)
    .execute();
  return new Set(holders.map(({ phone }) => phone));
}

/** The lookups see the ledger as it is before the first of `mutations`. */
export async function findContexts(
  ledger: Ledger,
  mutations: readonly Mutation[],
): Promise<{ mutation: Mutation; context: MutationContext }[]> {
  const heldPhones = await findHeldPhones(ledger.db, mutations);
  const results = [];
  for (const mutation of mutations) {
    const context = await findContext(ledger, mutation);
    const phone = getCustomerPhone(mutation);
    if (phone && heldPhones.has(phone)) context.isPhoneHeld = true;
    if (phone) heldPhones.add(phone);
    results.push({ mutation, context });
  }
  return results;
}
