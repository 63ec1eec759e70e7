/** Tables that are derived from the records. `writeRecords` keeps them current. */
import type { Currency, PaymentMethod, PaymentTargetType } from "@/lib/api/generated";
import type { MovementType } from "@/lib/ledger";

/**
 * A cache of everything still owed: one row per installment of an active invoice that is not fully
 * paid, and one per open debt. Due, overdue, aging and forecast figures are sums over it.
 */
export interface DuesTable {
  target_id: string;
  /** Zero-based; 0 for a debt. */
  installment_index: number;
  target_type: PaymentTargetType;
  customer_id: string | null;
  currency: Currency;
  /** Null for a debt without a due date. */
  due_date: string | null;
  unpaid_amount: number;
}

/** The movements of one day or month that agree in type, currency, method and representative. */
export interface MovementTotalsTable {
  unit: "day" | "month";
  /** The first date of the unit. */
  date: string;
  type: MovementType;
  currency: Currency;
  /** Empty for none, like `rep_id`, because a primary key has no nulls. */
  method: PaymentMethod | "";
  rep_id: string;
  amount: number;
  /** 0 once every movement of the row has been removed. */
  count: number;
}

export interface CacheTables {
  dues: DuesTable;
  movement_totals: MovementTotalsTable;
}
