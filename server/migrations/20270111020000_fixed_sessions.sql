-- +goose Up
-- Use does not extend a session that is not renewable, such as the console's.
ALTER TABLE sessions ADD COLUMN is_renewable boolean NOT NULL DEFAULT true;

-- Existing rows do not record whether the console created them, so every operator's session gets its limit.
UPDATE sessions
SET is_renewable = false, expires_at = least(expires_at, now() + interval '12 hours')
WHERE user_id IN (SELECT id FROM users WHERE role = 'operator');

-- +goose Down
ALTER TABLE sessions DROP COLUMN is_renewable;
