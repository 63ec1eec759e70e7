-- Every bytea column holds a value encrypted with the shop's key, unless its name ends in _hash.

ALTER TABLE shops
    -- Replaced after a restore from backup, which invalidates every cursor.
    ADD COLUMN epoch uuid NOT NULL DEFAULT gen_random_uuid(),
    ADD COLUMN device_count integer NOT NULL DEFAULT 0;

CREATE INDEX accounts_by_record ON accounts (record_id) WHERE record_id IS NOT NULL;

CREATE TABLE devices (
    shop_id uuid NOT NULL REFERENCES shops ON DELETE CASCADE,
    code text NOT NULL,
    account_id uuid NOT NULL,
    last_mutation_at timestamptz,
    PRIMARY KEY (shop_id, code)
);

CREATE TABLE mutation_results (
    shop_id uuid NOT NULL REFERENCES shops ON DELETE CASCADE,
    id uuid NOT NULL,
    payload_hash bytea NOT NULL,
    version bigint NOT NULL,
    -- NULL for an accepted mutation.
    rejection jsonb,
    PRIMARY KEY (shop_id, id)
);

-- The latest version of every record, with the columns that decide who may read it.
CREATE TABLE record_versions (
    shop_id uuid NOT NULL REFERENCES shops ON DELETE CASCADE,
    record_type text NOT NULL,
    record_id uuid NOT NULL,
    version bigint NOT NULL,
    is_deleted boolean NOT NULL,
    customer_id uuid,
    rep_id uuid,
    author_rep_id uuid,
    PRIMARY KEY (shop_id, record_type, record_id)
);
CREATE INDEX record_versions_by_version ON record_versions (shop_id, version)
    WHERE record_type <> 'notification' OR customer_id IS NULL;
CREATE INDEX record_versions_by_customer ON record_versions (customer_id, shop_id)
    WHERE customer_id IS NOT NULL;

CREATE TABLE field_writes (
    shop_id uuid NOT NULL REFERENCES shops ON DELETE CASCADE,
    record_id uuid NOT NULL,
    field text NOT NULL,
    written_at timestamptz NOT NULL,
    PRIMARY KEY (shop_id, record_id, field)
);

CREATE TABLE held_mutations (
    shop_id uuid NOT NULL REFERENCES shops ON DELETE CASCADE,
    id uuid NOT NULL,
    device_code text NOT NULL,
    author_rep_id uuid,
    mutation bytea NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (shop_id, id)
);
