import type { Generated } from "kysely";

import type { Currency, PartyKind } from "@/lib/api/generated";

import type { Flag } from "./columns";

export interface ShopsTable {
  id: string;
  name: string;
  owner_name: string | null;
  phone: string | null;
  address: string | null;
  footer: string | null;
  logo: string | null;
  default_currency: Currency;
  time_zone: string;
  reminder_days: number;
  reminder_template: string | null;
  invoice_limit_jod: number | null;
  invoice_limit_usd: number | null;
}

export interface RepresentativesTable {
  id: string;
  name: string;
  phone: string;
  signed_in_at: string | null;
  removed_at: string | null;
  created_at: string;
}

export interface CustomersTable {
  id: string;
  name: string;
  phone: string | null;
  notes: string | null;
  address: string | null;
  national_id: string | null;
  guarantor_name: string | null;
  guarantor_phone: string | null;
  is_blocked: Flag;
  rep_id: string | null;
  is_phone_holder: Flag;
  signed_in_at: string | null;
  created_at: string;
  /** The normalized name. */
  sort_name: string;
  /** The normalized name and phone. */
  search_text: string;
  /** What remains on the customer's invoices and debts. */
  balance_jod: Generated<number>;
  balance_usd: Generated<number>;
  /** The earliest unpaid due date; the customer is overdue when it precedes today. */
  next_due_date: Generated<string | null>;
  /** The date of an open promise to pay. */
  promise_date: Generated<string | null>;
}

export interface PartiesTable {
  id: string;
  kind: PartyKind;
  name: string;
  phone: string | null;
  notes: string | null;
  share_percent: string | null;
  created_at: string;
  sort_name: string;
  /** The normalized name and phone. */
  search_text: string;
}
