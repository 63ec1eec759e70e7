import type { Generated } from "kysely";

import type { Currency, DeletionTargetType, PaymentMethod } from "@/lib/api/generated";

import type { Flag, VoidColumns } from "./columns";

type InvoiceStatus = "active" | "settled" | "written_off" | "cancelled";
type DebtStatus = "open" | "closed" | "written_off" | "void";

export interface InvoicesTable {
  id: string;
  number: string;
  customer_id: string;
  item: string;
  currency: Currency;
  price: number;
  down_payment: number;
  down_payment_method: PaymentMethod;
  down_payment_receipt_number: string | null;
  interest_percent: string;
  total_amount: number;
  sale_date: string;
  is_existing_contract: Flag;
  contract_number: string | null;
  cost: number | null;
  purchase_id: string | null;
  import_id: string | null;
  import_key: string | null;
  created_at: string;
  cancellation_date: string | null;
  cancelled_at: string | null;
  refund: number | null;
  refund_method: PaymentMethod | null;
  cancellation_reason: string | null;
  cancellation_device_code: string | null;
  /** The sum of the payments of every kind that are not void. */
  paid_total: Generated<number>;
  /** 0 once cancelled, and never negative. */
  remaining_amount: Generated<number>;
  status: Generated<InvoiceStatus>;
  /** Of the first installment that is not fully paid; null unless active. */
  next_due_date: Generated<string | null>;
  installment_count: number;
  schedule_version: number;
  /** The normalized item and numbers. */
  search_text: string;
  notes: string | null;
  /** JSON, read by `decodeInstallments`. */
  installments: string;
  /** JSON of `ReplacedSchedule[]`. */
  schedule_history: string;
}

export interface DebtsTable extends VoidColumns {
  id: string;
  customer_id: string | null;
  party_name: string | null;
  party_phone: string | null;
  currency: Currency;
  amount: number;
  date: string;
  due_date: string | null;
  note: string | null;
  created_at: string;
  /** The normalized party name, party phone and note. */
  search_text: string;
  paid_total: Generated<number>;
  /** 0 once void, and never negative. */
  remaining_amount: Generated<number>;
  status: Generated<DebtStatus>;
}

export interface ClearancesTable {
  id: string;
  invoice_id: string;
  number: number | null;
  date: string;
  revoked_at: string | null;
  created_at: string;
}

export interface DeletionsTable {
  id: string;
  target_type: DeletionTargetType;
  label: string;
  number: string | null;
  currency: Currency | null;
  amount: number | null;
  device_code: string;
  created_at: string;
}
