-- name: UpsertUser :one
INSERT INTO users (email, email_hash, language, created_at)
VALUES (@email, @email_hash, @language, @now)
ON CONFLICT (email) WHERE deletion_requested_at IS NULL DO UPDATE SET email_hash = excluded.email_hash
RETURNING id;

-- name: GetUser :one
SELECT sqlc.embed(users), EXISTS (SELECT 1 FROM suspensions WHERE suspensions.email_hash = users.email_hash) AS is_suspended
FROM users
WHERE id = @id AND deletion_requested_at IS NULL;

-- name: UpdateProfile :exec
UPDATE users
SET display_name = coalesce(sqlc.narg(display_name), display_name), language = coalesce(sqlc.narg(language), language)
WHERE id = @id;

-- name: UpdateAvatarURL :exec
UPDATE users SET avatar_url = @avatar_url WHERE id = @id;

-- name: UpdateRole :exec
UPDATE users SET role = @role WHERE id = @id;

-- name: InsertSuspension :execrows
INSERT INTO suspensions (email_hash, created_at)
SELECT users.email_hash, @now FROM users WHERE users.id = @user_id
ON CONFLICT (email_hash) DO UPDATE SET created_at = suspensions.created_at;

-- name: DeleteSuspension :exec
DELETE FROM suspensions WHERE email_hash = (SELECT users.email_hash FROM users WHERE users.id = @user_id);
