export const MOVEMENT_TOTALS_MIGRATION: readonly string[] = [
  `CREATE TABLE movement_totals (
    unit TEXT NOT NULL, date TEXT NOT NULL, type TEXT NOT NULL, currency TEXT NOT NULL,
    method TEXT NOT NULL, rep_id TEXT NOT NULL, amount INTEGER NOT NULL, count INTEGER NOT NULL,
    PRIMARY KEY (unit, date, type, currency, method, rep_id)
  ) STRICT, WITHOUT ROWID`,
  "ALTER TABLE invoices DROP COLUMN next_due_amount",
  // A query names it, so it must exist at every stage of a download.
  "CREATE INDEX invoice_items ON invoices (id, item)",
];
