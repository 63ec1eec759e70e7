import { sql } from "kysely";

import { addMonths, type Currency } from "@/lib/ledger";

import type { Ledger } from "../ledger";

export interface SaleWithoutCost {
  id: string;
  number: string;
  item: string;
  customerName: string;
  saleDate: string;
}

/** Twelve months cover this month, last month and this year, whose profit such a sale overstates. */
const MONTH_COUNT = 12;

function selectSales(ledger: Ledger, currency: Currency) {
  return ledger.db
    .selectFrom("invoices")
    .where("sale_date", ">=", addMonths(ledger.getToday(), -MONTH_COUNT))
    .where("currency", "=", currency)
    .where("cost", "is", null)
    .where("is_existing_contract", "=", 0)
    .where("cancelled_at", "is", null);
}

export async function countSalesWithoutCost(ledger: Ledger, currency: Currency): Promise<number> {
  const query = selectSales(ledger, currency).select(sql<number>`count(*)`.as("count"));
  return (await query.executeTakeFirstOrThrow()).count;
}

/** Newest first. */
export function listSalesWithoutCost(
  ledger: Ledger,
  { currency, limit }: { currency: Currency; limit: number },
): Promise<SaleWithoutCost[]> {
  return selectSales(ledger, currency)
    .select(["id", "number", "item", "sale_date as saleDate"])
    .select(
      sql<string>`coalesce((SELECT name FROM customers WHERE id = customer_id), '')`.as(
        "customerName",
      ),
    )
    .orderBy("sale_date", "desc")
    .orderBy("created_at", "desc")
    .limit(limit)
    .execute();
}
