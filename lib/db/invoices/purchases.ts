import type Decimal from "decimal.js";
import { sql } from "kysely";

import {
  convertFromMinorUnits,
  type Currency,
  findFieldError,
  type LedgerError,
  validateAmount,
} from "@/lib/ledger";

import type { Ledger } from "../ledger";

/** A supplier purchase that a sale can take its cost from. */
export interface CostSource {
  id: string;
  supplierName: string;
  note?: string;
  date: string;
  currency: Currency;
  amount: Decimal;
  /** The part that no other sale has taken. */
  availableAmount: Decimal;
}

export interface SaleCost {
  currency: Currency;
  cost?: Decimal | null;
  purchaseId?: string | null;
  /** The invoice being edited, whose own cost stays available to it. */
  invoiceId?: string;
}

async function readCostSources(
  ledger: Ledger,
  { invoiceId = "", purchaseId }: Pick<SaleCost, "invoiceId" | "purchaseId">,
): Promise<CostSource[]> {
  const query = ledger.db
    .selectFrom("ledger_entries as entry")
    .leftJoin("parties", "parties.id", "entry.party_id")
    .select(["entry.id", "entry.note", "entry.date", "entry.currency", "entry.amount", "name"])
    .select(
      sql<number>`(SELECT coalesce(sum(cost), 0) FROM invoices WHERE purchase_id = entry.id
        AND id != ${invoiceId} AND status != 'cancelled')`.as("taken_amount"),
    )
    .where("entry.kind", "=", "supplier_purchase")
    .where("entry.voided_at", "is", null)
    .orderBy(sql`entry.date DESC, entry.created_at DESC`);
  const rows = await (purchaseId ? query.where("entry.id", "=", purchaseId) : query).execute();
  return rows.map((row) => ({
    id: row.id,
    supplierName: row.name ?? "",
    note: row.note ?? undefined,
    date: row.date,
    currency: row.currency,
    amount: convertFromMinorUnits(row.amount, row.currency),
    availableAmount: convertFromMinorUnits(row.amount - row.taken_amount, row.currency),
  }));
}

/** The purchases in `currency` with a part left, newest first. */
export async function listCostSources(
  ledger: Ledger,
  { currency, invoiceId }: Pick<SaleCost, "currency" | "invoiceId">,
): Promise<CostSource[]> {
  const sources = await readCostSources(ledger, { invoiceId });
  return sources.filter((source) => source.currency === currency && source.availableAmount.gt(0));
}

export async function validateSaleCost(
  ledger: Ledger,
  sale: SaleCost,
): Promise<LedgerError | undefined> {
  const { currency, cost, purchaseId } = sale;
  if (!cost) return purchaseId ? { code: "required", field: "cost" } : undefined;
  const costError = findFieldError({ cost: validateAmount(cost, currency) });
  if (costError || !purchaseId) return costError;

  const [source] = await readCostSources(ledger, sale);
  if (!source) return { code: "not_found", field: "purchaseId" };
  if (source.currency !== currency) return { code: "currency_mismatch", field: "purchaseId" };
  return cost.gt(source.availableAmount)
    ? { code: "cost_exceeds_purchase", field: "cost", amount: source.availableAmount, currency }
    : undefined;
}
