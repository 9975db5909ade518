-- name: SaveTransaction :exec
INSERT INTO store_transactions AS stored (store, transaction_id, subscription_id, product_id, expires_at, is_revoked, reported_at)
VALUES (@store, @transaction_id, @subscription_id, @product_id, @expires_at, @is_revoked, @reported_at)
ON CONFLICT (store, transaction_id) DO UPDATE
SET product_id = excluded.product_id, expires_at = excluded.expires_at, is_revoked = excluded.is_revoked, reported_at = excluded.reported_at
WHERE stored.reported_at < excluded.reported_at;

-- name: ExtendGracePeriod :exec
UPDATE store_transactions SET grace_expires_at = greatest(grace_expires_at, @grace_expires_at::timestamptz)
WHERE store = @store AND transaction_id = @transaction_id;

-- name: GetLatestPeriod :one
SELECT product_id, is_revoked, greatest(expires_at, grace_expires_at)::timestamptz AS ends_at
FROM store_transactions
WHERE store = @store AND subscription_id = @subscription_id
ORDER BY is_revoked, ends_at DESC
LIMIT 1;
