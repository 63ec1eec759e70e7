import type { Currency, LedgerEntryKind, PaymentMethod } from "@/lib/api/generated";

import type { Flag, VoidColumns } from "./columns";

export interface TrustReceiptsTable extends VoidColumns {
  id: string;
  number: string;
  depositor: string;
  phone: string | null;
  purpose: string;
  currency: Currency;
  amount: number;
  method: PaymentMethod;
  date: string;
  is_opening_balance: Flag;
  return_date: string | null;
  return_method: PaymentMethod | null;
  created_at: string;
  /** The normalized depositor, phone, purpose and number. */
  search_text: string;
}

export interface LedgerEntriesTable extends VoidColumns {
  id: string;
  kind: LedgerEntryKind;
  currency: Currency;
  amount: number;
  method: PaymentMethod;
  date: string;
  is_opening_balance: Flag;
  party_id: string | null;
  rep_id: string | null;
  note: string | null;
  period_start: string | null;
  period_end: string | null;
  created_at: string;
}
