-- name: MarkDeletionRequested :execrows
UPDATE users SET deletion_requested_at = @now::timestamptz WHERE id = @id AND deletion_requested_at IS NULL;

-- name: DeleteSessions :exec
DELETE FROM sessions WHERE user_id = @user_id;

-- name: GetUserIDByEmail :one
SELECT id FROM users WHERE email = @email AND deletion_requested_at IS NULL;

-- name: GetDeletionTime :one
SELECT deletion_requested_at::timestamptz FROM users WHERE id = @id AND deletion_requested_at IS NOT NULL;

-- name: ListDeletedUserIDs :many
SELECT id FROM users WHERE deletion_requested_at IS NOT NULL ORDER BY deletion_requested_at;

-- name: EraseProfile :exec
UPDATE users SET email = '', display_name = '', avatar_url = NULL WHERE id = @id;

-- name: DeleteUser :exec
DELETE FROM users WHERE id = @id;
