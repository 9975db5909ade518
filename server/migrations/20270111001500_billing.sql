-- +goose Up
-- No row refers to a user: a subscription belongs to a store account, and guests can buy one.
CREATE TABLE store_transactions (
    store text NOT NULL CHECK (store IN ('apple', 'google')),
    transaction_id text NOT NULL,
    subscription_id text NOT NULL,
    product_id text NOT NULL,
    expires_at timestamptz NOT NULL,
    grace_expires_at timestamptz,
    is_revoked boolean NOT NULL,
    reported_at timestamptz NOT NULL,
    PRIMARY KEY (store, transaction_id)
);

CREATE INDEX store_transactions_subscription_index ON store_transactions (store, subscription_id);

-- +goose Down
DROP TABLE store_transactions;
