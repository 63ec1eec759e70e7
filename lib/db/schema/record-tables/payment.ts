import type {
  Currency,
  PaymentKind,
  PaymentMethod,
  PaymentTargetType,
  RejectedPaymentSource,
} from "@/lib/api/generated";

import type { Flag, VoidColumns } from "./columns";

/** One row per line of a receipt, each with its receipt's fields. Every receipt has a line 0. */
export interface PaymentsTable extends VoidColumns {
  receipt_id: string;
  line_index: number;
  number: string;
  customer_id: string | null;
  kind: PaymentKind;
  currency: Currency;
  method: PaymentMethod;
  date: string;
  rep_id: string | null;
  author_rep_id: string | null;
  note: string | null;
  created_at: string;
  target_type: PaymentTargetType;
  target_id: string;
  amount: number;
  balance_after: number;
  schedule_version: number;
  installment_index: number | null;
}

export interface RejectedPaymentsTable {
  id: string;
  source: RejectedPaymentSource;
  number: string;
  customer_id: string | null;
  currency: Currency;
  amount: number;
  method: PaymentMethod;
  date: string;
  rep_id: string | null;
  author_rep_id: string | null;
  /** JSON of `Payment[]`. */
  payments: string;
  /** JSON of `Rejection`. */
  rejection: string;
  created_at: string;
  /** Null, like the columns below, while the payment is under review. */
  resolved_at: string | null;
  is_retried: Flag | null;
  resolution_date: string | null;
  /** JSON of `string[]`. */
  resolution_receipt_ids: string | null;
  returned_amount: number | null;
  return_method: PaymentMethod | null;
  returned_by_rep_id: string | null;
  duplicate_amount: number | null;
}

export interface HeldMutationsTable {
  id: string;
  device_code: string;
  author_rep_id: string | null;
  /** JSON of `Mutation`. */
  mutation: string;
  created_at: string;
}
