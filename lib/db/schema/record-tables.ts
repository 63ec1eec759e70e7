/**
 * One table per synced record type. Amounts are integer minor units of the row's currency, dates
 * are `YYYY-MM-DD`, instants (`*_at`) are UTC with milliseconds so that they sort as text, and
 * flags are 0 or 1. `Generated` columns are caches that `refreshBalances` alone writes.
 */
import type { Generated } from "kysely";

import type {
  AttachmentOwnerType,
  ChatRole,
  ChatThread,
  Currency,
  DeletionTargetType,
  LedgerEntryKind,
  NewsAudience,
  NotificationContent,
  PartyKind,
  PaymentKind,
  PaymentMethod,
  PaymentTargetType,
  RejectedPaymentSource,
} from "@/lib/api/generated";

export type Flag = 0 | 1;
export type InvoiceStatus = "active" | "settled" | "written_off" | "cancelled";
export type DebtStatus = "open" | "closed" | "written_off" | "void";

export interface VoidColumns {
  voided_at: string | null;
  void_reason: string | null;
  void_device_code: string | null;
}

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
  active_invoice_count: Generated<number>;
}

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
  /** The first installment that is not fully paid, and its unpaid part; null unless active. */
  next_due_date: Generated<string | null>;
  next_due_amount: Generated<number | null>;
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

export interface ClearancesTable {
  id: string;
  invoice_id: string;
  number: number | null;
  date: string;
  revoked_at: string | null;
  created_at: string;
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

export interface AttachmentsTable {
  id: string;
  owner_type: AttachmentOwnerType;
  owner_id: string;
  file_name: string;
  content_type: string;
  byte_count: number;
  is_uploaded: Flag;
  created_at: string;
}

export interface ContactNotesTable {
  id: string;
  customer_id: string;
  text: string;
  promise_date: string | null;
  author_rep_id: string | null;
  created_at: string;
}

export interface NewsTable {
  id: string;
  title: string;
  body: string;
  audience: NewsAudience | null;
  /** JSON of `string[]`. */
  customer_ids: string | null;
  created_at: string;
}

export interface NotificationsTable {
  id: string;
  type: NotificationContent["type"];
  /** JSON of `NotificationContent`. */
  content: string;
  read_at: string | null;
  created_at: string;
}

export interface ChatMessagesTable {
  id: string;
  thread: ChatThread;
  role: ChatRole;
  text: string;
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

export interface RecordTables {
  shops: ShopsTable;
  representatives: RepresentativesTable;
  customers: CustomersTable;
  invoices: InvoicesTable;
  debts: DebtsTable;
  payments: PaymentsTable;
  rejected_payments: RejectedPaymentsTable;
  held_mutations: HeldMutationsTable;
  clearances: ClearancesTable;
  parties: PartiesTable;
  trust_receipts: TrustReceiptsTable;
  ledger_entries: LedgerEntriesTable;
  attachments: AttachmentsTable;
  contact_notes: ContactNotesTable;
  news: NewsTable;
  notifications: NotificationsTable;
  chat_messages: ChatMessagesTable;
  deletions: DeletionsTable;
}
