-- name: UpsertCode :exec
INSERT INTO sign_in_codes (email_hash, code_hash, expires_at)
VALUES (@email_hash, @code_hash, @expires_at)
ON CONFLICT (email_hash) DO UPDATE
SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, attempt_count = 0;

-- name: LockCode :one
SELECT code_hash, attempt_count FROM sign_in_codes WHERE email_hash = @email_hash AND expires_at > @now FOR UPDATE;

-- name: IncrementCodeAttempts :exec
UPDATE sign_in_codes SET attempt_count = attempt_count + 1 WHERE email_hash = @email_hash;

-- name: DeleteCode :exec
DELETE FROM sign_in_codes WHERE email_hash = @email_hash;

-- name: DeleteExpiredCodes :exec
DELETE FROM sign_in_codes WHERE expires_at <= @now;

-- name: IncrementCounter :one
INSERT INTO sign_in_counters AS counter (key_hash, event_count, expires_at)
VALUES (@key_hash, 1, @expires_at)
ON CONFLICT (key_hash) DO UPDATE
SET event_count = CASE WHEN counter.expires_at > @now THEN counter.event_count + 1 ELSE 1 END,
    expires_at = CASE WHEN counter.expires_at > @now THEN counter.expires_at ELSE excluded.expires_at END
RETURNING event_count;

-- name: GetCounter :one
SELECT coalesce(max(event_count), 0)::integer FROM sign_in_counters WHERE key_hash = @key_hash AND expires_at > @now;

-- name: DeleteExpiredCounters :exec
DELETE FROM sign_in_counters WHERE expires_at <= @now;
