const VOID_COLUMNS = "voided_at TEXT, void_reason TEXT, void_device_code TEXT";

/** There are no foreign keys, because a child can arrive a page before its parent. */
export const INITIAL_MIGRATION: readonly string[] = [
  `CREATE TABLE shops (
    id TEXT PRIMARY KEY, name TEXT NOT NULL, owner_name TEXT, phone TEXT, address TEXT,
    footer TEXT, default_currency TEXT NOT NULL, time_zone TEXT NOT NULL,
    reminder_days INTEGER NOT NULL, invoice_limit_jod INTEGER, invoice_limit_usd INTEGER,
    reminder_template TEXT, logo TEXT
  ) STRICT`,
  `CREATE TABLE representatives (
    id TEXT PRIMARY KEY, name TEXT NOT NULL, phone TEXT NOT NULL, signed_in_at TEXT,
    removed_at TEXT, created_at TEXT NOT NULL
  ) STRICT`,
  `CREATE TABLE customers (
    id TEXT PRIMARY KEY, name TEXT NOT NULL, sort_name TEXT NOT NULL, search_text TEXT NOT NULL,
    phone TEXT, is_blocked INTEGER NOT NULL, rep_id TEXT,
    balance_jod INTEGER NOT NULL DEFAULT 0, balance_usd INTEGER NOT NULL DEFAULT 0,
    next_due_date TEXT, active_invoice_count INTEGER NOT NULL DEFAULT 0,
    is_phone_holder INTEGER NOT NULL, signed_in_at TEXT, created_at TEXT NOT NULL, address TEXT,
    national_id TEXT, guarantor_name TEXT, guarantor_phone TEXT, notes TEXT
  ) STRICT`,
  `CREATE TABLE invoices (
    id TEXT PRIMARY KEY, number TEXT NOT NULL, customer_id TEXT NOT NULL, currency TEXT NOT NULL,
    status TEXT NOT NULL DEFAULT 'active', paid_total INTEGER NOT NULL DEFAULT 0,
    remaining_amount INTEGER NOT NULL DEFAULT 0, next_due_date TEXT, next_due_amount INTEGER,
    price INTEGER NOT NULL, down_payment INTEGER NOT NULL, total_amount INTEGER NOT NULL,
    sale_date TEXT NOT NULL, is_existing_contract INTEGER NOT NULL, cost INTEGER,
    item TEXT NOT NULL, search_text TEXT NOT NULL, down_payment_method TEXT NOT NULL,
    down_payment_receipt_number TEXT, interest_percent TEXT NOT NULL, contract_number TEXT,
    purchase_id TEXT, import_id TEXT, import_key TEXT, created_at TEXT NOT NULL,
    cancellation_date TEXT, cancelled_at TEXT, refund INTEGER, refund_method TEXT,
    cancellation_reason TEXT, cancellation_device_code TEXT, installment_count INTEGER NOT NULL,
    schedule_version INTEGER NOT NULL, notes TEXT, installments TEXT NOT NULL,
    schedule_history TEXT NOT NULL
  ) STRICT`,
  `CREATE TABLE debts (
    id TEXT PRIMARY KEY, customer_id TEXT, party_name TEXT, party_phone TEXT,
    currency TEXT NOT NULL, amount INTEGER NOT NULL, date TEXT NOT NULL, due_date TEXT,
    status TEXT NOT NULL DEFAULT 'open', paid_total INTEGER NOT NULL DEFAULT 0,
    remaining_amount INTEGER NOT NULL DEFAULT 0, created_at TEXT NOT NULL, ${VOID_COLUMNS},
    search_text TEXT NOT NULL, note TEXT
  ) STRICT`,
  `CREATE TABLE payments (
    receipt_id TEXT NOT NULL, line_index INTEGER NOT NULL, number TEXT NOT NULL, customer_id TEXT,
    kind TEXT NOT NULL, currency TEXT NOT NULL, method TEXT NOT NULL, date TEXT NOT NULL,
    rep_id TEXT, author_rep_id TEXT, target_type TEXT NOT NULL, target_id TEXT NOT NULL,
    amount INTEGER NOT NULL, balance_after INTEGER NOT NULL, schedule_version INTEGER NOT NULL,
    installment_index INTEGER, created_at TEXT NOT NULL, ${VOID_COLUMNS}, note TEXT,
    PRIMARY KEY (receipt_id, line_index)
  ) STRICT`,
  `CREATE TABLE rejected_payments (
    id TEXT PRIMARY KEY, source TEXT NOT NULL, number TEXT NOT NULL, customer_id TEXT,
    currency TEXT NOT NULL, amount INTEGER NOT NULL, method TEXT NOT NULL, date TEXT NOT NULL,
    rep_id TEXT, author_rep_id TEXT, payments TEXT NOT NULL, rejection TEXT NOT NULL,
    created_at TEXT NOT NULL, resolved_at TEXT, is_retried INTEGER, resolution_date TEXT,
    resolution_receipt_ids TEXT, returned_amount INTEGER, return_method TEXT,
    returned_by_rep_id TEXT, duplicate_amount INTEGER
  ) STRICT`,
  `CREATE TABLE held_mutations (
    id TEXT PRIMARY KEY, device_code TEXT NOT NULL, author_rep_id TEXT, mutation TEXT NOT NULL,
    created_at TEXT NOT NULL
  ) STRICT`,
  `CREATE TABLE clearances (
    id TEXT PRIMARY KEY, invoice_id TEXT NOT NULL, number INTEGER, date TEXT NOT NULL,
    revoked_at TEXT, created_at TEXT NOT NULL
  ) STRICT`,
  `CREATE TABLE parties (
    id TEXT PRIMARY KEY, kind TEXT NOT NULL, name TEXT NOT NULL, phone TEXT, notes TEXT,
    share_percent TEXT, created_at TEXT NOT NULL, sort_name TEXT NOT NULL,
    search_text TEXT NOT NULL
  ) STRICT`,
  `CREATE TABLE trust_receipts (
    id TEXT PRIMARY KEY, number TEXT NOT NULL, depositor TEXT NOT NULL, phone TEXT,
    purpose TEXT NOT NULL, currency TEXT NOT NULL, amount INTEGER NOT NULL, method TEXT NOT NULL,
    date TEXT NOT NULL, is_opening_balance INTEGER NOT NULL, return_date TEXT, return_method TEXT,
    created_at TEXT NOT NULL, ${VOID_COLUMNS}, search_text TEXT NOT NULL
  ) STRICT`,
  `CREATE TABLE ledger_entries (
    id TEXT PRIMARY KEY, kind TEXT NOT NULL, currency TEXT NOT NULL, amount INTEGER NOT NULL,
    method TEXT NOT NULL, date TEXT NOT NULL, is_opening_balance INTEGER NOT NULL, party_id TEXT,
    rep_id TEXT, note TEXT, period_start TEXT, period_end TEXT, created_at TEXT NOT NULL,
    ${VOID_COLUMNS}
  ) STRICT`,
  `CREATE TABLE attachments (
    id TEXT PRIMARY KEY, owner_type TEXT NOT NULL, owner_id TEXT NOT NULL, file_name TEXT NOT NULL,
    content_type TEXT NOT NULL, byte_count INTEGER NOT NULL, is_uploaded INTEGER NOT NULL,
    created_at TEXT NOT NULL
  ) STRICT`,
  `CREATE TABLE contact_notes (
    id TEXT PRIMARY KEY, customer_id TEXT NOT NULL, promise_date TEXT, author_rep_id TEXT,
    created_at TEXT NOT NULL, text TEXT NOT NULL
  ) STRICT`,
  `CREATE TABLE news (
    id TEXT PRIMARY KEY, title TEXT NOT NULL, audience TEXT, created_at TEXT NOT NULL,
    body TEXT NOT NULL, customer_ids TEXT
  ) STRICT`,
  `CREATE TABLE notifications (
    id TEXT PRIMARY KEY, type TEXT NOT NULL, read_at TEXT, created_at TEXT NOT NULL,
    content TEXT NOT NULL
  ) STRICT`,
  `CREATE TABLE chat_messages (
    id TEXT PRIMARY KEY, thread TEXT NOT NULL, role TEXT NOT NULL, created_at TEXT NOT NULL,
    text TEXT NOT NULL
  ) STRICT`,
  `CREATE TABLE deletions (
    id TEXT PRIMARY KEY, target_type TEXT NOT NULL, label TEXT NOT NULL, number TEXT,
    currency TEXT, amount INTEGER, device_code TEXT NOT NULL, created_at TEXT NOT NULL
  ) STRICT`,
  `CREATE TABLE dues (
    target_id TEXT NOT NULL, installment_index INTEGER NOT NULL, target_type TEXT NOT NULL,
    customer_id TEXT, currency TEXT NOT NULL, due_date TEXT, unpaid_amount INTEGER NOT NULL,
    PRIMARY KEY (target_id, installment_index)
  ) STRICT, WITHOUT ROWID`,
  `CREATE TABLE device_state (
    device_code TEXT, server_offset_ms INTEGER NOT NULL DEFAULT 0,
    utc_offset_minutes INTEGER NOT NULL DEFAULT 180, cursor TEXT,
    is_initial_sync_complete INTEGER NOT NULL DEFAULT 0, is_resetting INTEGER NOT NULL DEFAULT 0,
    record_format_version INTEGER NOT NULL DEFAULT 0, last_sync_at TEXT
  ) STRICT`,
  "INSERT INTO device_state DEFAULT VALUES",
  "CREATE TABLE counters (name TEXT PRIMARY KEY, last_value INTEGER NOT NULL) STRICT, WITHOUT ROWID",
  `CREATE TABLE outbox (
    sequence INTEGER PRIMARY KEY, id TEXT NOT NULL, type TEXT NOT NULL, record_id TEXT,
    timestamp TEXT NOT NULL, status TEXT NOT NULL, version INTEGER, rejection TEXT,
    answered_at TEXT, proof TEXT, resend_since TEXT, context TEXT NOT NULL, payload TEXT NOT NULL
  ) STRICT`,
  "CREATE INDEX outbox_by_status ON outbox (status, answered_at)",
  "CREATE INDEX outbox_resends ON outbox (sequence) WHERE resend_since IS NOT NULL",
  `CREATE TABLE outbox_records (
    record_id TEXT NOT NULL, record_type TEXT NOT NULL, sequence INTEGER NOT NULL,
    PRIMARY KEY (record_id, record_type, sequence)
  ) STRICT, WITHOUT ROWID`,
  "CREATE INDEX outbox_records_by_sequence ON outbox_records (sequence)",
  `CREATE TABLE confirmed_records (
    record_id TEXT NOT NULL, record_type TEXT NOT NULL, data TEXT,
    PRIMARY KEY (record_id, record_type)
  ) STRICT`,
  "CREATE TABLE staged_pages (page_index INTEGER PRIMARY KEY, states TEXT NOT NULL) STRICT",
  `CREATE TABLE attachment_uploads (
    attachment_id TEXT PRIMARY KEY, error_code TEXT, bytes BLOB NOT NULL
  ) STRICT`,
];
