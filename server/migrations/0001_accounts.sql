-- Every bytea column holds a ciphertext under the shop's key or, when named *_hash, an HMAC.

CREATE TABLE shops (
    id uuid PRIMARY KEY,
    wrapped_key bytea NOT NULL,
    version bigint NOT NULL DEFAULT 0,
    name bytea NOT NULL,
    owner_name bytea NOT NULL,
    default_currency text NOT NULL CHECK (default_currency IN ('JOD', 'USD')),
    created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE accounts (
    id uuid PRIMARY KEY,
    shop_id uuid NOT NULL REFERENCES shops ON DELETE CASCADE,
    role text NOT NULL CHECK (role IN ('merchant', 'rep', 'customer')),
    -- The representative or customer record. A merchant has none and is named by shops.owner_name.
    record_id uuid CHECK ((record_id IS NULL) = (role = 'merchant')),
    display_name bytea CHECK ((display_name IS NULL) = (role = 'merchant')),
    scope_version bigint NOT NULL DEFAULT 0,
    is_active boolean NOT NULL DEFAULT true,
    created_at timestamptz NOT NULL DEFAULT now(),
    UNIQUE (shop_id, role, record_id)
);

-- One row per link, so that a phone shared by two shops is encrypted under each shop's own key.
CREATE TABLE identities (
    shop_id uuid NOT NULL REFERENCES shops ON DELETE CASCADE,
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    kind text NOT NULL CHECK (kind IN ('phone', 'email')),
    destination_hash bytea NOT NULL,
    destination bytea NOT NULL,
    PRIMARY KEY (account_id, kind)
);
CREATE INDEX ON identities (destination_hash);
CREATE INDEX ON identities (shop_id);

CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    shop_id uuid NOT NULL REFERENCES shops ON DELETE CASCADE,
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    device_name bytea NOT NULL,
    device_code text,
    push_token bytea,
    push_platform text CHECK (push_platform IN ('android', 'ios')),
    language text CHECK (language IN ('ar', 'en')),
    last_sync_at timestamptz,
    revoked_at timestamptz,
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON sessions (account_id);
CREATE INDEX ON sessions (shop_id);

-- The id alone, so that a device that returns later is told to erase its copy.
CREATE TABLE deleted_accounts (id uuid PRIMARY KEY);

CREATE TABLE sign_in_codes (
    destination_hash bytea PRIMARY KEY,
    code_hash bytea,
    expires_at timestamptz NOT NULL,
    failure_count integer NOT NULL DEFAULT 0,
    locked_until timestamptz
);

CREATE TABLE rate_limit_windows (
    key_hash bytea PRIMARY KEY,
    ends_at timestamptz NOT NULL,
    request_count integer NOT NULL
);
