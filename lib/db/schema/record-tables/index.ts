/**
 * One table per synced record type. Amounts are integer minor units of the row's currency, dates
 * are `YYYY-MM-DD`, instants (`*_at`) are UTC with milliseconds so that they sort as text, and
 * flags are 0 or 1. `Generated` columns are caches that `refreshBalances` alone writes.
 */
import type { LedgerEntriesTable, TrustReceiptsTable } from "./books";
import type {
  AttachmentsTable,
  ChatMessagesTable,
  ContactNotesTable,
  NewsTable,
  NotificationsTable,
} from "./communication";
import type { HeldMutationsTable, PaymentsTable, RejectedPaymentsTable } from "./payment";
import type { CustomersTable, PartiesTable, RepresentativesTable, ShopsTable } from "./people";
import type { ClearancesTable, DebtsTable, DeletionsTable, InvoicesTable } from "./sales";

export type * from "./columns";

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
