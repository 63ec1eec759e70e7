-- The last date, in the shop's time zone, for which a reminder run was enqueued.
ALTER TABLE shops ADD COLUMN reminder_run_date date;

CREATE TABLE notifications (
    shop_id uuid NOT NULL REFERENCES shops ON DELETE CASCADE,
    id uuid NOT NULL,
    -- NULL addresses the merchant.
    customer_id uuid,
    -- Ids and figures only.
    content jsonb NOT NULL,
    read_at timestamptz,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (shop_id, id)
);

-- The last reminder of each installment or dated debt.
CREATE TABLE reminders (
    shop_id uuid NOT NULL REFERENCES shops ON DELETE CASCADE,
    target_id uuid NOT NULL,
    due_date date NOT NULL,
    sent_date date NOT NULL,
    PRIMARY KEY (shop_id, target_id, due_date)
);

CREATE INDEX sessions_with_push_token ON sessions (shop_id) WHERE push_token IS NOT NULL;
