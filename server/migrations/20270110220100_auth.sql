-- +goose Up
CREATE TABLE users (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email text NOT NULL,
    email_hash bytea NOT NULL,
    display_name text NOT NULL DEFAULT '',
    avatar_url text,
    language text NOT NULL CHECK (language IN ('en', 'bn', 'ar', 'tr')),
    role text NOT NULL DEFAULT 'member' CHECK (role IN ('member', 'operator')),
    created_at timestamptz NOT NULL,
    deletion_requested_at timestamptz
);

-- An address can start a new account while its deleted one awaits erasure.
CREATE UNIQUE INDEX users_email_index ON users (email) WHERE deletion_requested_at IS NULL;
CREATE INDEX users_deletion_index ON users (deletion_requested_at) WHERE deletion_requested_at IS NOT NULL;

CREATE TABLE sessions (
    token_hash bytea PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);

CREATE INDEX sessions_user_id_index ON sessions (user_id);

CREATE TABLE sign_in_codes (
    email_hash bytea PRIMARY KEY,
    code_hash bytea NOT NULL,
    expires_at timestamptz NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0
);

-- Fixed-window counters. key_hash is the keyed hash of a limit's name and its email or IP address.
CREATE TABLE sign_in_counters (
    key_hash bytea PRIMARY KEY,
    event_count integer NOT NULL,
    expires_at timestamptz NOT NULL
);

-- Keyed by the address, not the user, so that a suspension outlives the account.
CREATE TABLE suspensions (
    email_hash bytea PRIMARY KEY,
    created_at timestamptz NOT NULL
);

-- +goose Down
DROP TABLE suspensions;
DROP TABLE sign_in_counters;
DROP TABLE sign_in_codes;
DROP TABLE sessions;
DROP TABLE users;
