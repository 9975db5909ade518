-- +goose Up
-- The moderation queue reads open reports oldest first.
CREATE INDEX reports_queue_index ON reports (created_at, target_id) WHERE NOT is_dismissed;
-- The list of suspended users finds each account by its address.
CREATE INDEX users_email_hash_index ON users (email_hash);
CREATE INDEX suspensions_created_at_index ON suspensions (created_at);

-- +goose Down
DROP INDEX reports_queue_index, users_email_hash_index, suspensions_created_at_index;
