-- name: InsertSession :exec
INSERT INTO sessions (token_hash, user_id, expires_at, is_renewable) VALUES (@token_hash, @user_id, @expires_at, @is_renewable);

-- name: GetSession :one
SELECT
    sqlc.embed(users),
    sessions.expires_at,
    sessions.is_renewable,
    EXISTS (SELECT 1 FROM suspensions WHERE suspensions.email_hash = users.email_hash) AS is_suspended
FROM sessions
JOIN users ON users.id = sessions.user_id
WHERE sessions.token_hash = @token_hash AND sessions.expires_at > @now AND users.deletion_requested_at IS NULL;

-- name: RenewSession :exec
UPDATE sessions SET expires_at = @expires_at WHERE token_hash = @token_hash;

-- name: DeleteSession :exec
DELETE FROM sessions WHERE token_hash = @token_hash;

-- name: DeleteExpiredSessions :exec
DELETE FROM sessions WHERE expires_at <= @now;
