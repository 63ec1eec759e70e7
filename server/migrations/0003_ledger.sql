-- Every bytea column holds a value encrypted with the shop's key, unless its name ends in _hash.
-- Secondary indexes lead with their selective column, so that the planner never prefers one to
-- the primary key for a query that names only the shop and an id.

ALTER TABLE shops
    ADD COLUMN phone bytea,
    ADD COLUMN address bytea,
    ADD COLUMN footer bytea,
    ADD COLUMN logo bytea,
    ADD COLUMN time_zone text NOT NULL DEFAULT 'Asia/Amman',
    ADD COLUMN reminder_days integer NOT NULL DEFAULT 3,
    ADD COLUMN reminder_template bytea,
    ADD COLUMN invoice_limit_jod numeric(12, 3),
    ADD COLUMN invoice_limit_usd numeric(12, 3),
    ADD COLUMN last_clearance_number integer NOT NULL DEFAULT 0;

CREATE TABLE representatives (
    shop_id uuid NOT NULL REFERENCES shops ON DELETE CASCADE,
    id uuid NOT NULL,
    name bytea NOT NULL,
    phone bytea NOT NULL,
    phone_hash bytea NOT NULL,
    signed_in_at timestamptz,
    removed_at timestamptz,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (shop_id, id)
);
CREATE UNIQUE INDEX representatives_by_phone ON representatives (phone_hash, shop_id)
    WHERE removed_at IS NULL;

CREATE TABLE customers (
    shop_id uuid NOT NULL REFERENCES shops ON DELETE CASCADE,
    id uuid NOT NULL,
    name bytea NOT NULL,
    phone bytea,
    phone_hash bytea,
    notes bytea,
    address bytea,
    national_id bytea,
    guarantor_name bytea,
    guarantor_phone bytea,
    is_blocked boolean NOT NULL,
    rep_id uuid,
    is_phone_holder boolean NOT NULL,
    signed_in_at timestamptz,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (shop_id, id),
    FOREIGN KEY (shop_id, rep_id) REFERENCES representatives
);
CREATE INDEX customers_by_phone ON customers (phone_hash, shop_id) WHERE phone_hash IS NOT NULL;
CREATE INDEX customers_by_rep ON customers (rep_id, shop_id) WHERE rep_id IS NOT NULL;

-- A number stays here after its record is deleted, because it may have been printed.
CREATE TABLE document_numbers (
    shop_id uuid NOT NULL REFERENCES shops ON DELETE CASCADE,
    sequence text NOT NULL,
    number text NOT NULL,
    PRIMARY KEY (shop_id, sequence, number)
);

CREATE TABLE parties (
    shop_id uuid NOT NULL REFERENCES shops ON DELETE CASCADE,
    id uuid NOT NULL,
    kind text NOT NULL,
    name bytea NOT NULL,
    phone bytea,
    notes bytea,
    share_percent numeric(7, 4),
    created_at timestamptz NOT NULL,
    PRIMARY KEY (shop_id, id)
);

CREATE TABLE ledger_entries (
    shop_id uuid NOT NULL REFERENCES shops ON DELETE CASCADE,
    id uuid NOT NULL,
    kind text NOT NULL,
    currency text NOT NULL,
    amount numeric(12, 3) NOT NULL CHECK (amount > 0),
    method text NOT NULL,
    date date NOT NULL,
    is_opening_balance boolean NOT NULL,
    party_id uuid,
    rep_id uuid,
    note bytea,
    period_start date,
    period_end date,
    voided_at timestamptz,
    void_reason bytea,
    void_device_code text,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (shop_id, id),
    FOREIGN KEY (shop_id, party_id) REFERENCES parties,
    FOREIGN KEY (shop_id, rep_id) REFERENCES representatives
);
CREATE INDEX ledger_entries_by_party ON ledger_entries (party_id, shop_id) WHERE party_id IS NOT NULL;

CREATE TABLE invoices (
    shop_id uuid NOT NULL REFERENCES shops ON DELETE CASCADE,
    id uuid NOT NULL,
    number text NOT NULL,
    customer_id uuid NOT NULL,
    item bytea NOT NULL,
    currency text NOT NULL,
    price numeric(12, 3) NOT NULL,
    down_payment numeric(12, 3) NOT NULL CHECK (down_payment >= 0 AND down_payment < price),
    down_payment_method text NOT NULL,
    down_payment_receipt_number text,
    interest_percent numeric(7, 4) NOT NULL,
    total_amount numeric(12, 3) NOT NULL CHECK (total_amount > 0),
    sale_date date NOT NULL,
    schedule_history bytea,
    is_existing_contract boolean NOT NULL,
    contract_number bytea,
    cost numeric(12, 3),
    purchase_id uuid,
    notes bytea,
    import_id uuid,
    import_key uuid,
    cancelled_at timestamptz,
    cancellation_date date,
    cancellation_reason bytea,
    cancellation_device_code text,
    refund numeric(12, 3),
    refund_method text,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (shop_id, id),
    FOREIGN KEY (shop_id, customer_id) REFERENCES customers,
    FOREIGN KEY (shop_id, purchase_id) REFERENCES ledger_entries
);
CREATE INDEX invoices_by_customer ON invoices (customer_id, shop_id);
CREATE INDEX invoices_by_purchase ON invoices (purchase_id, shop_id) WHERE purchase_id IS NOT NULL;
CREATE UNIQUE INDEX invoices_by_import_key ON invoices (import_key, shop_id) WHERE import_key IS NOT NULL;

CREATE TABLE installments (
    shop_id uuid NOT NULL,
    invoice_id uuid NOT NULL,
    index integer NOT NULL,
    amount numeric(12, 3) NOT NULL CHECK (amount > 0),
    due_date date NOT NULL,
    PRIMARY KEY (invoice_id, shop_id, index),
    FOREIGN KEY (shop_id, invoice_id) REFERENCES invoices ON DELETE CASCADE
);

CREATE TABLE debts (
    shop_id uuid NOT NULL REFERENCES shops ON DELETE CASCADE,
    id uuid NOT NULL,
    customer_id uuid,
    party_name bytea,
    party_phone bytea,
    currency text NOT NULL,
    amount numeric(12, 3) NOT NULL CHECK (amount > 0),
    date date NOT NULL,
    due_date date,
    note bytea,
    voided_at timestamptz,
    void_reason bytea,
    void_device_code text,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (shop_id, id),
    FOREIGN KEY (shop_id, customer_id) REFERENCES customers
);
CREATE INDEX debts_by_customer ON debts (customer_id, shop_id) WHERE customer_id IS NOT NULL;

CREATE TABLE receipts (
    shop_id uuid NOT NULL REFERENCES shops ON DELETE CASCADE,
    id uuid NOT NULL,
    number text NOT NULL,
    customer_id uuid,
    kind text NOT NULL,
    currency text NOT NULL,
    method text NOT NULL,
    date date NOT NULL,
    rep_id uuid,
    author_rep_id uuid,
    device_code text NOT NULL,
    note bytea,
    voided_at timestamptz,
    void_reason bytea,
    void_device_code text,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (shop_id, id)
);

CREATE TABLE payments (
    shop_id uuid NOT NULL,
    receipt_id uuid NOT NULL,
    index integer NOT NULL,
    target_type text NOT NULL,
    target_id uuid NOT NULL,
    amount numeric(12, 3) NOT NULL CHECK (amount > 0),
    balance_after numeric(12, 3) NOT NULL,
    schedule_version integer NOT NULL,
    installment_index integer,
    PRIMARY KEY (receipt_id, shop_id, index),
    FOREIGN KEY (shop_id, receipt_id) REFERENCES receipts ON DELETE CASCADE
);
CREATE INDEX payments_by_target ON payments (target_id, shop_id);

-- Voids that devices resent after a restore, before their receipts came back.
CREATE TABLE pending_voids (
    shop_id uuid NOT NULL REFERENCES shops ON DELETE CASCADE,
    receipt_id uuid NOT NULL,
    voided_at timestamptz NOT NULL,
    void_reason bytea NOT NULL,
    void_device_code text NOT NULL,
    PRIMARY KEY (shop_id, receipt_id)
);

CREATE TABLE rejected_payments (
    shop_id uuid NOT NULL REFERENCES shops ON DELETE CASCADE,
    id uuid NOT NULL,
    source text NOT NULL,
    number text NOT NULL,
    customer_id uuid,
    currency text NOT NULL,
    amount numeric(12, 3) NOT NULL CHECK (amount > 0),
    method text NOT NULL,
    date date NOT NULL,
    rep_id uuid,
    author_rep_id uuid,
    payments jsonb NOT NULL,
    rejection jsonb NOT NULL,
    resolution jsonb,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (shop_id, id)
);

CREATE TABLE clearances (
    shop_id uuid NOT NULL REFERENCES shops ON DELETE CASCADE,
    id uuid NOT NULL,
    invoice_id uuid NOT NULL,
    number integer NOT NULL,
    date date NOT NULL,
    revoked_at timestamptz,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (shop_id, id),
    UNIQUE (number, shop_id),
    FOREIGN KEY (shop_id, invoice_id) REFERENCES invoices
);
CREATE INDEX clearances_by_invoice ON clearances (invoice_id, shop_id);

CREATE TABLE trust_receipts (
    shop_id uuid NOT NULL REFERENCES shops ON DELETE CASCADE,
    id uuid NOT NULL,
    number text NOT NULL,
    depositor bytea NOT NULL,
    phone bytea,
    purpose bytea NOT NULL,
    currency text NOT NULL,
    amount numeric(12, 3) NOT NULL CHECK (amount > 0),
    method text NOT NULL,
    date date NOT NULL,
    is_opening_balance boolean NOT NULL,
    return_date date,
    return_method text,
    voided_at timestamptz,
    void_reason bytea,
    void_device_code text,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (shop_id, id)
);

CREATE TABLE attachments (
    shop_id uuid NOT NULL REFERENCES shops ON DELETE CASCADE,
    id uuid NOT NULL,
    owner_type text NOT NULL,
    owner_id uuid NOT NULL,
    file_name bytea NOT NULL,
    content_type text NOT NULL,
    byte_count integer NOT NULL,
    is_uploaded boolean NOT NULL DEFAULT false,
    -- The owner's audience, as in record_versions.
    customer_id uuid,
    rep_id uuid,
    author_rep_id uuid,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (shop_id, id)
);
CREATE INDEX attachments_by_owner ON attachments (owner_id, shop_id);

CREATE TABLE contact_notes (
    shop_id uuid NOT NULL REFERENCES shops ON DELETE CASCADE,
    id uuid NOT NULL,
    customer_id uuid NOT NULL,
    text bytea NOT NULL,
    promise_date date,
    author_rep_id uuid,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (shop_id, id),
    FOREIGN KEY (shop_id, customer_id) REFERENCES customers
);
CREATE INDEX contact_notes_by_customer ON contact_notes (customer_id, shop_id);

CREATE TABLE news (
    shop_id uuid NOT NULL REFERENCES shops ON DELETE CASCADE,
    id uuid NOT NULL,
    title bytea NOT NULL,
    body bytea NOT NULL,
    audience text NOT NULL,
    customer_ids uuid[] NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (shop_id, id)
);

CREATE TABLE chat_messages (
    shop_id uuid NOT NULL REFERENCES shops ON DELETE CASCADE,
    id uuid NOT NULL,
    thread text NOT NULL,
    role text NOT NULL,
    text bytea NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (shop_id, id)
);

CREATE TABLE deletions (
    shop_id uuid NOT NULL REFERENCES shops ON DELETE CASCADE,
    id uuid NOT NULL,
    target_type text NOT NULL,
    label bytea NOT NULL,
    number text,
    currency text,
    amount numeric(12, 3),
    device_code text NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (shop_id, id)
);
