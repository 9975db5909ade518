-- +goose Up
-- A device belongs to a session, so sign-out, expiry and account deletion remove its token.
CREATE TABLE push_devices (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    session_hash bytea NOT NULL UNIQUE REFERENCES sessions ON DELETE CASCADE,
    provider text NOT NULL CHECK (provider IN ('fcm', 'apns', 'apns_sandbox')),
    token text NOT NULL UNIQUE,
    registered_at timestamptz NOT NULL
);

-- Lets a retried job skip the devices that it has reached. It holds no text.
CREATE TABLE push_deliveries (
    device_id uuid NOT NULL REFERENCES push_devices ON DELETE CASCADE,
    event_key text NOT NULL,
    sent_at timestamptz NOT NULL,
    PRIMARY KEY (device_id, event_key)
);

-- +goose Down
DROP TABLE push_deliveries;
DROP TABLE push_devices;
